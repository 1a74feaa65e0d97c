import { once } from "node:events";
import { closeContext, listen, openContext } from "..";
import { logFailure } from "../config/log";
import { readSettings, type Settings } from "../config/settings";
import { connectPostgres } from "../db/postgres";
import { startJobs } from "../jobs/runner";

async function open(settings: Settings) {
  const { DATABASE_URL } = settings;
  if (!DATABASE_URL) return (await import("../demo")).openDemo(settings);
  return { ctx: await openContext(settings, await connectPostgres(DATABASE_URL)), greeting: "" };
}

export async function serve(): Promise<void> {
  // Node would print a crash whole, and a database error holds its query's parameters.
  process.on("uncaughtException", (error) => {
    logFailure("uncaught", error);
    process.exit(1);
  });
  const settings = readSettings(process.env);
  const { ctx, greeting } = await open(settings);
  try {
    const server = await listen(ctx, settings);
    const stopJobs = startJobs(ctx);
    console.log(`Temp Worker Timesheet is running at ${server.url}${greeting}`);
    await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
    await Promise.all([server.close(), stopJobs()]);
  } finally {
    await closeContext(ctx);
  }
}
