import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { createDeployment } from "../support/deployment";
import { startFcmStandIn } from "../support/fcm-stand-in";
import { passQueueTime, queueSettles } from "../support/pushes";
import { expectAgencyAsSaved } from "../support/reopened-agency";
import { saveAgency } from "../support/saved-agency";

const manual = await readFile("docs/deploying.md", "utf8");

function follow(heading, settings) {
  const [, commands] = new RegExp(`^## ${heading}\n[^]*?\`\`\`sh\n([^]*?)\`\`\``, "m").exec(manual);
  return promisify(execFile)("sh", ["-euc", commands], { env: { PATH: process.env.PATH, ...settings } });
}

test("the manual's commands back up a running server and restore it elsewhere, reminders included", async () => {
  const fcm = await startFcmStandIn();
  const [lost, spare] = await Promise.all([createDeployment(), createDeployment(fcm.settings)]);
  onTestFinished(() => Promise.all([lost.remove(), spare.remove(), fcm.stop()]));
  const server = await lost.start();
  const saved = await saveAgency(server.url);
  await queueSettles(lost.sql);
  const [BACKUP, DATA_DIR] = [join(spare.dataDir, "backup"), join(spare.dataDir, "restored")];

  await follow("Back up", { ...lost.settings, BACKUP });
  await server.kill();
  await follow("Restore", { ...spare.settings, BACKUP, DATA_DIR });

  await expectAgencyAsSaved((await spare.start({ DATA_DIR })).url, saved);
  await passQueueTime(spare.sql, "13 hours");
  await queueSettles(spare.sql);
  expect(fcm.pushes.map(({ title }) => title)).toEqual(["Kommende vagt"]);
});

test("the manual lists every setting, and no other", async () => {
  const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);
  const declared = namesIn(await readFile("server/config/settings.ts", "utf8"), /^ {2}([A-Z_]+): [a-z]/gm);
  expect(namesIn(manual, /^\| `([A-Z_]+)`/gm)).toEqual(declared);
  expect(declared).toContain("DATABASE_URL");
});
