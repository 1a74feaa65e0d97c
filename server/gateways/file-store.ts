import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { Refusal } from "@shared/errors";
import { failureCode } from "../config/log";

/** Files are named by the id of their record, and never by anything that a user typed. */
export type StoredFile = { agencyId: string; id: string };

export type FileStore = ReturnType<typeof fileStore>;

const NO_ROOM = ["ENOSPC", "EDQUOT", "EFBIG"];

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export function fileStore(dataDir: string) {
  const folderOf = (agencyId: string) => resolve(dataDir, "files", agencyId);
  const pathOf = ({ agencyId, id }: StoredFile) => resolve(folderOf(agencyId), id);

  async function remove(files: readonly StoredFile[]): Promise<void> {
    for (const file of files) await rm(pathOf(file), { force: true });
  }

  return {
    pathOf,
    remove,

    /** Returns once the whole file is on disk under its name, and leaves nothing when it fails. */
    async write(file: StoredFile, content: Uint8Array | AsyncIterable<string | Uint8Array>): Promise<void> {
      const folder = folderOf(file.agencyId);
      const partial = resolve(folder, `${randomUUID()}.partial`);
      try {
        const isNewFolder = await mkdir(folder, { recursive: true, mode: 0o700 });
        await writeFile(partial, content, { mode: 0o600 });
        await flush(partial, "r+");
        await rename(partial, pathOf(file));
        // Windows cannot sync a folder.
        if (process.platform === "win32") return;
        await flush(folder, "r");
        if (isNewFolder) await flush(dirname(folder), "r");
      } catch (error) {
        await rm(partial, { force: true });
        throw NO_ROOM.includes(failureCode(error) ?? "") ? new Refusal("storage_full") : error;
      }
    },

    /** Works within one agency's folder, so that starting on another database never sweeps these files. */
    async sweep(agencyId: string, keptIds: ReadonlySet<string>, writtenBefore: Date): Promise<void> {
      if (!existsSync(folderOf(agencyId))) return;
      for (const id of await readdir(folderOf(agencyId))) {
        const file = { agencyId, id };
        if (!keptIds.has(id) && (await stat(pathOf(file))).mtime < writtenBefore) await remove([file]);
      }
    },
  };
}
