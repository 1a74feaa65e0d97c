import type { LocalFile } from "./files";

const kept = new Map<string, LocalFile>();

export const keptFile = (id: string) => kept.get(id);

export function keepFile(id: string, name: string, type: string, bytes: Uint8Array<ArrayBuffer>): LocalFile {
  const file = { uri: URL.createObjectURL(new Blob([bytes], { type })), name, type };
  kept.set(id, file);
  return file;
}

export function wipeFiles(): void {
  for (const { uri } of kept.values()) URL.revokeObjectURL(uri);
  kept.clear();
}

export const uploadPart = async ({ uri, name, type }: LocalFile) =>
  new File([await (await fetch(uri)).blob()], name, { type });

/** A browser without a share sheet saves the file instead. */
export async function shareFile(file: LocalFile): Promise<void> {
  const files = [await uploadPart(file)];
  if (!navigator.canShare?.({ files })) {
    return Object.assign(document.createElement("a"), { href: file.uri, download: file.name }).click();
  }
  await navigator.share({ files }).catch((error: unknown) => {
    if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
  });
}
