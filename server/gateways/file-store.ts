import { randomUUID } from "node:crypto";
import { constants, existsSync, statSync } from "node:fs";
import { access, mkdir, open, readdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { Refusal } from "@shared/errors";
import { failureCode, logFailure } from "../config/log";
import { StartError } from "../config/settings";

/** Files are named by the id of their record, and never by anything that a user typed. */
export type StoredFile = { agencyId: string; id: string };

export type FileStore = Awaited<ReturnType<typeof openFileStore>>;

const NO_ROOM = ["ENOSPC", "EDQUOT", "EFBIG"];

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export async function openFileStore(dataDir: string) {
  const root = resolve(dataDir, "files");
  try {
    await mkdir(root, { recursive: true, mode: 0o700 });
    await access(root, constants.W_OK);
  } catch (error) {
    throw new StartError(`DATA_DIR: cannot write to ${root} (${failureCode(error)})`);
  }
  const folderOf = (agencyId: string) => resolve(root, agencyId);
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
        if (!NO_ROOM.includes(failureCode(error) ?? "")) throw error;
        logFailure("storing a file", error);
        throw new Refusal("storage_full");
      }
    },

    /** Works within one agency's folder, so that starting on another database never sweeps these files. */
    async sweep(agencyId: string, keptIds: ReadonlySet<string>, writtenBefore: Date): Promise<void> {
      if (!existsSync(folderOf(agencyId))) return;
      for (const id of await readdir(folderOf(agencyId))) {
        const file = { agencyId, id };
        // An upload that has finished since the listing is no longer there under that name.
        const stray = !keptIds.has(id) && statSync(pathOf(file), { throwIfNoEntry: false });
        if (stray && stray.mtime < writtenBefore) await remove([file]);
      }
    },
  };
}
