import { open } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import { failureCode } from "../config/log";

type Download = { name: string; type: string };

export async function sendStream(
  response: Response,
  { name, type }: Download,
  content: AsyncIterable<string | Buffer>,
) {
  response.attachment(name).type(type);
  await pipeline(content, response).catch((error: unknown) => {
    // A phone that loses its connection halfway is no fault of the server's.
    if (failureCode(error) !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
}

export async function sendFile(response: Response, file: Download & { path: string }): Promise<void> {
  const handle = await open(file.path);
  response.set("Content-Length", String((await handle.stat()).size));
  await sendStream(response, file, handle.createReadStream());
}
