import type { PdfViewProps } from "./pdf-view";

export function PdfView({ uri, title }: PdfViewProps) {
  return <iframe src={uri} title={title} className="w-full flex-1 border-0" />;
}
