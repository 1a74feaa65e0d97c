// Saves an agency in the built server's format, for later releases to open:
//   TEST_DATABASE_URL=… npx tsx tests/support/save-release.ts
import { execFileSync } from "node:child_process";
import { cp, mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createDeployment } from "./deployment";
import { queueSettles } from "./pushes";
import { saveAgency } from "./saved-agency";

async function saveRelease() {
  const { version } = JSON.parse(await readFile("package.json", "utf8"));
  const folder = join("tests/fixtures/releases", version);
  // Fails if the folder is there, because a release that has been saved must never change.
  await mkdir(folder);
  const deployment = await createDeployment();
  try {
    const server = await deployment.start();
    const agency = await saveAgency(server.url);
    await queueSettles(deployment.sql);
    await server.stop();
    const options = ["--no-owner", "--no-privileges", "--inserts", deployment.settings.DATABASE_URL];
    const dump = execFileSync("pg_dump", options, { encoding: "utf8" });
    await writeFile(join(folder, "database.sql"), dump.replace(/^(--.*|\\(un)?restrict .*|)\n/gm, ""));
    await writeFile(join(folder, "agency.json"), JSON.stringify(agency));
    await cp(join(deployment.dataDir, "files"), join(folder, "files"), { recursive: true });
  } finally {
    await deployment.remove();
  }
}

void saveRelease();
