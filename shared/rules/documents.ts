import { Refusal } from "../errors";
import { LIMITS } from "../limits";
import { FILE_TYPES, type FileType } from "../vocabulary";
import { daysAfter } from "./wall-clock";

export function expiryOf(expiresOn: string | null, today: string): "expired" | "expiring" | null {
  if (!expiresOn) return null;
  if (expiresOn < today) return "expired";
  return expiresOn <= daysAfter(today, LIMITS.expiryWarningDays) ? "expiring" : null;
}

export const fileTooLarge = () =>
  new Refusal("too_large", { field: "file", message: `A file is at most ${LIMITS.fileBytes} bytes` });

export function checkedFileType(type: string | undefined, size: number): FileType {
  if (size > LIMITS.fileBytes) throw fileTooLarge();
  const accepted = FILE_TYPES.find((fileType) => fileType === type);
  if (!accepted) throw new Refusal("unsupported_type", { field: "file" });
  return accepted;
}

export function checkReceiptType(type: FileType): void {
  if (type !== "application/pdf") return;
  throw new Refusal("unsupported_type", { field: "receiptUrl", message: "A receipt is a JPEG or PNG photo" });
}

export const MEDIA_PATH = "/api/media/";

export const FILE_EXTENSIONS: Record<FileType, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "application/pdf": "pdf",
};
