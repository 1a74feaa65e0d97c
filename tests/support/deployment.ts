import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { createPostgresDatabase } from "./databases";
import { KEYS } from "./http";
import { startServerProcess } from "./server-process";

/** An empty database and a data folder. `remove` also ends the processes that were started on them. */
export async function createDeployment(more = {}) {
  const database = await createPostgresDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), "timesheet-"));
  const settings = { ...KEYS, DATABASE_URL: database.url, DATA_DIR: dataDir, ...more };
  const client = new pg.Client(database.url);
  await client.connect();
  const starts = [];
  return {
    settings,
    dataDir,
    sql: async (text, values) => (await client.query(text, values)).rows,
    start(changed = {}, through = []) {
      starts.push(startServerProcess({ ...settings, ...changed }, through));
      return starts.at(-1);
    },
    async remove() {
      await Promise.allSettled(starts.map(async (server) => (await server).kill()));
      await client.end();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
