import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { closeContext, listen, openContext } from "@/server";
import { readSettings } from "@/server/config/settings";
import { runDueJobs } from "@/server/jobs/runner";
import { createTestDatabase } from "./databases";
import { KEYS } from "./http";

/**
 * The real server in this process, on a database and folder of its own. Jobs run when a test says so,
 * and `overrides` replaces parts of the context, such as the SMS gateway.
 */
export async function startTestServer(environment = {}, overrides = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "timesheet-"));
  const database = await createTestDatabase();

  async function boot(PORT = "0") {
    const settings = readSettings({ ...KEYS, PORT, DATA_DIR: dataDir, ...environment });
    const ctx = { ...(await openContext(settings, await database.connect())), ...overrides };
    const { url, close } = await listen(ctx, settings);
    return { url, ctx, halt: () => close().then(() => closeContext(ctx)) };
  }

  const server = {
    ...(await boot()),
    dataDir,
    databaseUrl: database.url,
    sql: async (text, values) => (await server.ctx.connection.query({ text, values })).rows,
    async runJobs() {
      while (await runDueJobs(server.ctx));
    },
    async restart() {
      await server.halt();
      Object.assign(server, await boot(new URL(server.url).port));
    },
    async stop() {
      await server.halt();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  return server;
}
