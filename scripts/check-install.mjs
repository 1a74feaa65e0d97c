// Installs the package outside the checkout, as a deployer would, and runs the main job on its demo.
// Run it with tsx. It installs the tarball, or with `git` the last commit by its URL, which takes minutes.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { createAgency, seen } from "../tests/support/agency";
import { startServerProcess } from "../tests/support/server-process";

const checkout = fileURLToPath(new URL("..", import.meta.url));
const folder = mkdtempSync(join(tmpdir(), "timesheet-install-"));
const program = join(folder, "node_modules/.bin/temp-worker-timesheet");

const npm = (cwd, ...args) => execFileSync("npm", [...args, "--loglevel=error"], { cwd, stdio: "inherit" });

const SOURCES = {
  tarball() {
    npm(checkout, "pack", "--pack-destination", folder);
    return join(folder, readdirSync(folder)[0]);
  },
  git: () => `git+${pathToFileURL(checkout)}`,
};

/** Fonts and pictures count too: they lie under a folder named node_modules, which packing may leave out. */
async function checkWebBuild(origin) {
  const built = join(folder, "node_modules/temp-worker-timesheet/dist/web");
  const scripts = readdirSync(built, { recursive: true }).filter((name) => name.endsWith(".js"));
  const texts = [
    await (await fetch(origin)).text(),
    ...scripts.map((name) => readFileSync(join(built, name))),
  ];
  const named = texts.join().match(/(?<=")\/(_expo|assets)\/[^"]+\.\w+(?=")/g) ?? [];
  for (const ending of [".js", ".css", ".ttf"])
    assert(
      named.some((path) => path.endsWith(ending)),
      `The web build names no ${ending} file`,
    );
  for (const path of new Set(named))
    assert.equal((await fetch(origin + path, { method: "HEAD" })).status, 200, path);
}

async function checkMainJob({ url, output }) {
  const [, companyCode, officeKey] = /Company code +(\S+).*Office key +(\S+)/s.exec(output());
  const agency = await createAgency(url, {}, { companyCode, officeKey });
  const [company, worker] = [await agency.addCompany(), await agency.addWorker()];
  const night = { workDate: "2020-01-06", startTime: "22:00", endTime: "06:00", breakMinutes: 30 };
  const entry = await worker.submit(await company.assign(worker), night);
  await company.contact.must.post(`/hours/${entry.id}/approve`, seen(entry));

  const env = { PATH: process.env.PATH, TIMESHEET_URL: url, OFFICE_KEY: officeKey };
  const office = (...args) => execFileSync(program, ["office", ...args], { env, encoding: "utf8" });
  const run = JSON.parse(office("payroll-runs", "create", "--through", night.workDate, "--json"));
  const payroll = await agency.office.get(`/office/payroll-runs/${run.id}/csv`);
  assert.match(payroll.bytes.toString(), /2020-01-06;22:00;06:00;30;7,50;/);
}

const [source = "tarball"] = process.argv.slice(2);
assert(source in SOURCES, `Name one of: ${Object.keys(SOURCES).join(", ")}`);
let server;
try {
  npm(folder, "install", "--prefix", folder, "--no-audit", "--no-fund", SOURCES[source]());
  for (const name of ["expo", "react-native"])
    assert(!existsSync(join(folder, "node_modules", name)), `The package pulls in ${name}`);
  server = await startServerProcess({ DATA_DIR: join(folder, "data") }, [], program);
  await checkWebBuild(server.url);
  await checkMainJob(server);
  console.log(`Install from ${source}: passed`);
} finally {
  await server?.stop();
  rmSync(folder, { recursive: true, force: true });
}
