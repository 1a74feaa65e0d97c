import * as DocumentPicker from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { checkedFileType } from "@shared/rules/documents";
import { FILE_TYPES } from "@shared/vocabulary";
import type { LocalFile } from "./files";

const LONGEST_SIDE = 2000;

/** A camera's picture is too large for bad reception, and an iPhone's can be HEIC. */
export async function asSmallJpeg(photo: { uri: string; width: number; height: number }): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > LONGEST_SIDE) {
    context.resize(photo.width > photo.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const { uri } = await (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return { uri, name: "photo.jpg", type: "image/jpeg" };
}

export async function pickPhoto(): Promise<LocalFile | undefined> {
  const photo = (await ImagePicker.launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
  return photo && asSmallJpeg(photo);
}

export async function pickDocument(): Promise<LocalFile | undefined> {
  const file = (await DocumentPicker.getDocumentAsync({ type: [...FILE_TYPES], base64: false })).assets?.[0];
  return file && { uri: file.uri, name: file.name, type: checkedFileType(file.mimeType, file.size ?? 0) };
}
