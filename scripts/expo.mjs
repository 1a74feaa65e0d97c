import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

/** Runs Expo's command line without its network calls, and gives what it printed when asked to. */
export function expo(args, settings = {}, stdio = ["ignore", process.stderr, "inherit"]) {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, ...args], {
    env,
    stdio,
    encoding: "utf8",
  });
  if (status !== 0) throw new Error(`expo ${args[0]} failed\n${stderr ?? ""}`);
  return stdout;
}
