import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { Request } from "express";
import type { StorageEngine } from "multer";
import { Refusal } from "@shared/errors";
import { oneAtATime } from "@shared/turns";
import type { FileStore } from "../gateways/file-store";

type Upload<Result> = {
  request: Request;
  /** It waits in this agency's folder, which is swept of what a crash leaves. */
  agencyId: string;
  receive(storage: StorageEngine): Promise<void>;
  /** Runs with `request.file.buffer` filled in. */
  handle(): Result;
};

const inTurn = oneAtATime();

/**
 * Uploads arrive on disk, and one at a time is brought into memory and handled. So many at once do not
 * fill the memory, and a slow sender keeps nobody waiting.
 */
export async function withUpload<Result>(files: FileStore, upload: Upload<Result>): Promise<Result> {
  const { request, agencyId, receive, handle } = upload;
  const waiting = { agencyId, id: randomUUID() };
  let writing: Promise<void> | undefined;
  try {
    await receive({
      _handleFile(_request, { stream }, done) {
        // The stream can fail before the store has begun to read it.
        stream.on("error", () => undefined);
        writing = files.write(waiting, stream.iterator({ destroyOnReturn: false }));
        writing.then(() => done(null, {}), done);
      },
      _removeFile: (_request, _file, done) => done(null),
    });
    return await inTurn(async () => {
      if (!request.socket.writable) throw new Refusal("unavailable");
      if (request.file) request.file.buffer = await readFile(files.pathOf(waiting));
      return handle();
    });
  } finally {
    // A connection that is kept alive would keep the bytes.
    request.file = undefined;
    await Promise.allSettled([writing]);
    await files.remove([waiting]);
  }
}
