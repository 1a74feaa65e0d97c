import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

export type LocalFile = { uri: string; name: string; type: string };

const folderFor = (id: string) => new Directory(Paths.cache, "downloads", id);

export function keptFile(id: string, name: string, type: string): LocalFile | undefined {
  const file = new File(folderFor(id), name);
  return file.exists && file.size > 0 ? { uri: file.uri, name, type } : undefined;
}

/** The name is what the share sheet shows, so each file has a folder of its own. */
export function keepFile(id: string, name: string, type: string, bytes: Uint8Array<ArrayBuffer>): LocalFile {
  const file = new File(folderFor(id), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return { uri: file.uri, name, type };
}

// The last four are where the camera, the pickers and the resizer leave their copies.
const FOLDERS = ["downloads", "Camera", "ImagePicker", "DocumentPicker", "ImageManipulator"];

export function wipeFiles(): void {
  for (const folder of FOLDERS.map((name) => new Directory(Paths.cache, name)))
    if (folder.exists) folder.delete();
}

export const shareFile = ({ uri, name, type }: LocalFile) =>
  Sharing.shareAsync(uri, {
    mimeType: type,
    dialogTitle: name,
    UTI: type === "application/pdf" ? "com.adobe.pdf" : undefined,
  });

export const uploadPart = async (file: LocalFile): Promise<Blob | LocalFile> => file;
