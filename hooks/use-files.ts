import { useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import type { Api } from "@/lib/api/api";
import { keepFile, keptFile, uploadPart, type LocalFile } from "@/lib/device/files";
import { useApi } from "./use-signed-in";

export type RemoteFile = { url: string; name: string; type: string };

/** What an address holds never changes, so a file that is on the phone is not fetched again. */
export async function fetchFile(api: Api, { url, name, type }: RemoteFile): Promise<LocalFile> {
  const [id, safeName] = [url.replace(/\W/g, ""), name.replace(/[^\p{L}\d.-]+/gu, "-")];
  return keptFile(id, safeName, type) ?? keepFile(id, safeName, type, await api.download(url));
}

export function useFile(file: RemoteFile) {
  const api = useApi();
  return useQuery({
    queryKey: ["file", file.url],
    queryFn: () => fetchFile(api, file),
    networkMode: "offlineFirst",
    meta: { isStored: false },
  });
}

/** Uploads a file once, however often saving its record is tried. */
export function useUpload() {
  const api = useApi();
  const last = useRef<{ file: LocalFile; url: string }>(undefined);
  return async (file: LocalFile): Promise<string> => {
    if (last.current?.file !== file) last.current = { file, ...(await api.upload(await uploadPart(file))) };
    return last.current.url;
  };
}
