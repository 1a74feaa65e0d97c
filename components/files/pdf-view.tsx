import Pdf from "react-native-pdf";

export type PdfViewProps = { uri: string; title: string; onError(error: unknown): void };

export function PdfView({ uri, onError }: PdfViewProps) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={{ flex: 1 }} />;
}
