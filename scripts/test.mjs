// Runs every check, the quickest first, and stops at the first that fails.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

process.chdir(fileURLToPath(new URL("..", import.meta.url)));

function run(command) {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(`npx --no -- ${command}`, { stdio: "inherit", shell: true });
  if (status !== 0) process.exit(status ?? 1);
}

function installedChromium() {
  const folders = (process.env.PATH ?? "").split(delimiter).filter(Boolean);
  return ["chromium", "chromium-browser", "google-chrome"]
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
}

run("prettier --check .");
run("eslint .");
run("tsc --noEmit");

if (!process.env.TEST_DATABASE_URL) {
  console.log("\nThe PostgreSQL and system tests are left out, because TEST_DATABASE_URL is not set.");
}
run("vitest run --maxWorkers=2");
run("jest");

const chromium = process.env.CHROMIUM_PATH || installedChromium();
if (chromium) process.env.CHROMIUM_PATH = chromium;
else run("playwright install chromium");
run("playwright test");
