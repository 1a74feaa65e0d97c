import { vi } from "vitest";
import { Unanswered } from "@/lib/api/api";
import { connectHttp } from "@/lib/api/http-api";
import { isRefusal } from "@shared/errors";
import { lineTo } from "../../support/backends";

export class Killed extends Error {}

/** Chance, the clocks and the network, all drawn from one seed. */
export function createWorld(origin, seed) {
  let state = seed;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const world = {
    serverTime: Date.now(),
    isCalm: false,
    delayed: [],
    happened: {},
    note: (event) => void (world.happened[event] = (world.happened[event] ?? 0) + 1),
    below: (limit) => Math.floor(random() * limit),
    pick: (items) => items[world.below(items.length)],
    oneIn: (odds) => world.below(odds) === 0,
    connect,
  };

  /** One process has one Date, so it shows the server's time during a request and the device's otherwise. */
  async function arrive(call, clockError) {
    vi.setSystemTime((world.serverTime += 5));
    return call().finally(() => vi.setSystemTime(world.serverTime + clockError));
  }

  const MISHAPS = {
    "lost request": async () => undefined,
    "lost reply": (send) => send().catch(ignoreRefusal),
    "delayed request": async (send) => void world.delayed.push(() => send().catch(ignoreRefusal)),
  };

  /** The real client on a bad line. `device.tick` runs before a request leaves and after its reply. */
  function connect(device) {
    async function onTokens(tokens) {
      world.note("token renewal");
      device.tokens = tokens;
    }
    const onEnd = () => world.note("signed out");
    device.client ??= connectHttp(lineTo(origin), { tokens: device.tokens, onTokens, onEnd });
    const { tick } = device;

    const unreliable =
      (name) =>
      async (...input) => {
        const send = () => arrive(() => device.client[name](...input), device.clockError);
        await tick?.();
        if (device.isInDeadZone || (!world.isCalm && world.oneIn(4))) {
          const mishap = device.isInDeadZone ? "delayed request" : world.pick(Object.keys(MISHAPS));
          world.note(mishap);
          await MISHAPS[mishap](send);
          throw new Unanswered("failed");
        }
        if (!world.isCalm && world.oneIn(10)) {
          world.note("repeated request");
          await MISHAPS[world.pick(["lost reply", "delayed request"])](send);
        }
        return send().finally(tick);
      };
    return Object.fromEntries(Object.keys(device.client).map((name) => [name, unreliable(name)]));
  }

  return world;
}

function ignoreRefusal(error) {
  if (!isRefusal(error)) throw error;
}

/** What a user is shown as a message. Anything else is a fault, and fails the test. */
export function ignoreExpected(error) {
  if (!(error instanceof Unanswered || error instanceof Killed)) ignoreRefusal(error);
}
