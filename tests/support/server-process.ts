import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

const CLI = resolve("dist/server/cli.mjs");

/**
 * The built server as a process of its own, on a free port unless PORT is given. It inherits no setting.
 * `through` is a command that runs it, such as prlimit with its options.
 */
export async function startServerProcess(settings, through = [], program = CLI) {
  const [command, ...rest] = [...through, process.execPath, program, "serve"];
  const child = spawn(command, rest, { env: { PATH: process.env.PATH, PORT: "0", ...settings } });
  const closed = once(child, "close").then(([code]) => code);
  let output = "";

  const url = await new Promise((started, failed) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text) => {
        output += text;
        const [, address] = /is running at (\S+)\n/.exec(output) ?? [];
        if (address) started(address);
      });
    }
    closed.then((code) => failed(new Error(`The server ended with status ${code}:\n${output}`)), failed);
  });

  /** Gives the exit status, which is null when the signal itself ended the process. */
  const ending = (signal) => () => {
    child.kill(signal);
    return closed;
  };
  return { url, output: () => output, stop: ending("SIGTERM"), kill: ending("SIGKILL") };
}
