import { execFile, execFileSync } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const outputOf = (command, ...options) => execFileSync(command, options, { encoding: "utf8" }).trim();

/** A PostgreSQL server that a test may stop, reached only through a socket in its own folder. */
export async function startPrivateCluster() {
  const folder = await mkdtemp(join(tmpdir(), "timesheet-pg-"));
  // initdb refuses to run as root.
  const [uid, gid] =
    process.getuid() === 0 ? ["-u", "-g"].map((part) => Number(outputOf("id", part, "postgres"))) : [];
  if (uid) await chown(folder, uid, gid);
  const programs = outputOf("pg_config", "--bindir");
  const run = (program, ...options) =>
    promisify(execFile)(join(programs, program), ["--pgdata=data", ...options], {
      cwd: folder,
      uid,
      gid,
      env: {},
    });

  const start = () => run("pg_ctl", "start", "--log=log", `--options=-h '' -k ${folder}`);
  const stop = (mode) => run("pg_ctl", "stop", `--mode=${mode}`);
  await run("initdb", "--username=timesheet", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync");
  await start();
  return {
    url: `postgres://timesheet@localhost/postgres?host=${folder}`,
    start,
    stop,
    async remove() {
      await stop("immediate").finally(() => rm(folder, { recursive: true, force: true }));
    },
  };
}
