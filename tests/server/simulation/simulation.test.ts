import { afterAll, beforeAll, expect, test } from "vitest";
import { MINUTE_MS } from "@shared/limits";
import { daysAfter } from "@shared/rules/wall-clock";
import { realBackend, staffed } from "../../support/backends";
import { stopClockAt } from "../../support/clock";
import { startServerInJune } from "../../support/server-in-june";
import { createLedger } from "./ledger";
import { createApprover, createPhone } from "./people";
import { createWorld, ignoreExpected } from "./world";

const SEED = Number(process.env.SIMULATION_SEED ?? 20_260_105);
const STEPS = 2500;

const EVENTS = [
  ...["lost request", "lost reply", "delayed request", "repeated request", "late arrival", "token renewal"],
  ...["restart during a sync", "edit during a sync", "restart with a wrong clock", "server clock set back"],
  ...["server_won", "refused", "decision refused as stale", "decision refused as wrong_state"],
];

let server;
beforeAll(async () => (server = await startServerInJune()));
afterAll(() => server.stop());

test("two phones and two approvers on a bad line lose, double and slip past nothing", async ({
  annotate,
}) => {
  stopClockAt("2026-06-01T10:00:00Z");
  const { worker, customer, assignment, signIn, addContact } = await staffed(await realBackend(server.url));
  const [world, ledger] = [createWorld(server.url, SEED), createLedger(server.sql)];
  const phone = async (name) =>
    createPhone(world, ledger, { name, tokens: await signIn(worker.username), assignmentId: assignment.id });
  const phones = [await phone("aaaaaaaa"), await phone("bbbbbbbb")];
  const approvers = [customer, await addContact("A colleague")].map((user) =>
    createApprover(world, ledger, user),
  );

  const fate = {
    actions: [
      async function deliverLate() {
        const arrivals = world.delayed.splice(world.below(world.delayed.length), 4);
        if (arrivals.length) world.note("late arrival");
        for (const arrive of arrivals) await arrive();
      },
      async function moveServerClock() {
        const minutes = world.pick([-3, 1, 8]);
        if (minutes < 0) world.note("server clock set back");
        world.serverTime += minutes * MINUTE_MS;
      },
    ],
  };

  for (let step = 0; step < STEPS; step++) {
    world.today = daysAfter("2026-01-05", Math.floor(step / 40));
    const { actions } = world.pick([...phones, ...phones, ...phones, ...approvers, fate]);
    await world.pick(actions)().catch(ignoreExpected);
    await ledger.check(phones, step % 25 === 0);
  }

  world.isCalm = true;
  for (const arrive of world.delayed) await arrive();
  for (const { sync } of phones) await sync();
  await ledger.check(phones, true);

  await annotate(JSON.stringify({ ...world.happened, ...ledger.actions }));
  expect(phones.flatMap(({ held }) => held().drafts.filter(({ problem }) => !problem))).toEqual([]);
  expect(ledger.revived()).toEqual([]);
  expect(Object.keys(world.happened).sort()).toEqual(EVENTS.sort());
  for (const action of ["created", "edited", "deleted", "submitted", "approved", "rejected"])
    expect(ledger.actions[action], action).toBeGreaterThan(10);
}, 600_000);
