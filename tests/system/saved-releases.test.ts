import { cp, readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { closeContext, listen, openContext } from "@/server";
import { readSettings } from "@/server/config/settings";
import { connectPostgres } from "@/server/db/postgres";
import { runDueJobs } from "@/server/jobs/runner";
import { stopClockAt } from "../support/clock";
import { createDeployment } from "../support/deployment";
import { startFcmStandIn } from "../support/fcm-stand-in";
import { passQueueTime } from "../support/pushes";
import { expectAgencyAsSaved } from "../support/reopened-agency";

// Made by tests/support/save-release.ts. When this fails, mend the migrations and leave the saved data alone.
const RELEASES = "tests/fixtures/releases";

test.each(await readdir(RELEASES))("the database and files of release %s open whole", async (version) => {
  const folder = join(RELEASES, version);
  const saved = JSON.parse(await readFile(join(folder, "agency.json"), "utf8"));
  const fcm = await startFcmStandIn();
  const deployment = await createDeployment({ PORT: "0", ...fcm.settings });
  onTestFinished(() => deployment.remove().then(fcm.stop));
  await deployment.sql(await readFile(join(folder, "database.sql"), "utf8"));
  await cp(join(folder, "files"), join(deployment.dataDir, "files"), { recursive: true });

  // In this process, so that the clock can go back to when the sessions and the export were alive.
  stopClockAt(saved.savedAt);
  const settings = readSettings(deployment.settings);
  const ctx = await openContext(settings, await connectPostgres(settings.DATABASE_URL));
  const server = await listen(ctx, settings);
  onTestFinished(() => server.close().then(() => closeContext(ctx)));

  await expectAgencyAsSaved(server.url, saved);
  await passQueueTime(deployment.sql, "100 years");
  while (await runDueJobs(ctx));
  expect(fcm.pushes.map(({ title }) => title)).toEqual(["Kommende vagt"]);
});
