import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { vi } from "vitest";

const [HOST, USERNAME, PASSWORD] = ["127.0.0.1", "timesheet", "gate&way+pass=1"];
const PATIENCE = { timeout: 20_000 };

async function freePorts(count) {
  const holders = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(holders.map((holder) => once(holder, "listening")));
  const ports = holders.map((holder) => holder.address().port);
  await Promise.all(holders.map((holder) => once(holder.close(), "close")));
  return ports;
}

const configuration = ([admin, box, carrier, sendsms]) => `
group = core
admin-interface = ${HOST}
admin-port = ${admin}
admin-password = "${PASSWORD}"
smsbox-interface = ${HOST}
smsbox-port = ${box}

group = smsc
smsc = fake
our-host = ${HOST}
port = ${carrier}

group = smsbox
bearerbox-host = ${HOST}
sendsms-interface = ${HOST}
sendsms-port = ${sendsms}

group = sendsms-user
username = ${USERNAME}
password = "${PASSWORD}"
`;

/** Debian's Kannel on loopback, with its fake carrier. `settings` points a server at it. */
export async function startKannel() {
  const [folder, ports] = [await mkdtemp(join(tmpdir(), "timesheet-kannel-")), await freePorts(4)];
  const [admin, , carrier, sendsms] = ports;
  const file = join(folder, "kannel.conf");
  await writeFile(file, configuration(ports));
  const programs = [];
  let output = "";

  async function run(command, ...options) {
    const child = spawn(command, options);
    await once(child, "spawn");
    programs.push({ child, closed: once(child, "close") });
    child.stderr.setEncoding("utf8").on("data", (text) => (output += text));
  }

  const statusShows = (pattern) =>
    vi.waitFor(async () => {
      const status = await fetch(`http://${HOST}:${admin}/status.txt`).then((reply) => reply.text());
      if (!pattern.test(status)) throw new Error(`Kannel is not ready:\n${status}\n${output}`);
    }, PATIENCE);

  async function stop() {
    for (const { child } of programs) child.kill("SIGKILL");
    await Promise.all(programs.map(({ closed }) => closed));
    await rm(folder, { recursive: true, force: true });
  }

  try {
    await run("/usr/sbin/bearerbox", "-v", "1", file);
    await vi.waitUntil(() => output.includes("Start-up done"), PATIENCE);
    await statusShows(/Status: running/);
    await run("/usr/sbin/smsbox", "-v", "1", file);
    await run(
      "/usr/lib/kannel/test/fakesmsc",
      "-H",
      HOST,
      "-r",
      String(carrier),
      "-m",
      "0",
      "1 2 text unused",
    );
    await statusShows(/smsbox:.*on-line[^]*FAKE.*online/);
  } catch (error) {
    await stop();
    throw error;
  }

  const delivered = (phone) =>
    [...output.matchAll(/Got message \d+: <(\S+) (\S+) text (.*)>\n/g)]
      .filter(([, , to]) => to === phone)
      .map(([, sender, , text]) => ({ sender, text }));

  return {
    settings: {
      KANNEL_URL: `http://${HOST}:${sendsms}/cgi-bin/sendsms`,
      KANNEL_USERNAME: USERNAME,
      KANNEL_PASSWORD: PASSWORD,
      SMS_SENDER: "Vikartimer",
    },
    delivered,
    /** The message with that place among those that the carrier gets for the number. */
    arrival: (phone, place) => vi.waitUntil(() => delivered(phone)[place], PATIENCE),
    stop,
  };
}
