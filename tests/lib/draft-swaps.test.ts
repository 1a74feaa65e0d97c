import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { Unanswered } from "@/lib/api/api";
import { draftPhone } from "../support/draft-phone";

const at = (start, end) => ({ startTime: `${start}:00`, endTime: `${end}:00` });

/** Synced drafts, each of which is then moved on the phone, unless it has no new times. */
async function moving(...moves) {
  const phone = await draftPhone();
  const entries = [];
  for (const [index, [before, after]] of moves.entries()) {
    const note = `Draft ${index}`;
    entries.push(await phone.worker.saveEntry(randomUUID(), phone.edit({ ...before, note }).values));
    if (after) await phone.store.save(phone.edit({ ...after, note }, entries[index]));
  }
  const order = async () => (await phone.onServer()).map(({ note }) => Number(note.at(-1)));
  return { ...phone, entries, order };
}

const SWAP = [
  [at(10, 12), at(12, 14)],
  [at(12, 14), at(10, 12)],
];

test.each([
  ["two drafts swap their times", SWAP, [1, 0]],
  ["three drafts move round", [SWAP[0], [at(12, 14), at(14, 16)], [at(14, 16), at(10, 12)]], [2, 0, 1]],
  [
    "one draft swaps with two",
    [
      [at(10, 14), at(14, 18)],
      [at(14, 16), at(10, 12)],
      [at(16, 18), at(12, 14)],
    ],
    [1, 2, 0],
  ],
])("%s in one sync", async (_, moves, expected) => {
  const { store, order, news, disk } = await moving(...moves);
  await store.sync();
  expect([await order(), news, disk.size]).toEqual([expected, [], 0]);
});

test("any reshuffle of a day's drafts syncs", async () => {
  const places = [10, 12, 14, 16, 18, 20].map((start) => at(start, start + 2));
  const reshuffles = fc.shuffledSubarray(places, { minLength: 2 });
  const syncs = fc.asyncProperty(reshuffles, async (targets) => {
    const { store, disk, news } = await moving(...targets.map((target, index) => [places[index], target]));
    await store.sync();
    expect([disk.size, news]).toEqual([0, []]);
  });
  await fc.assert(syncs, { seed: 20_260_105, numRuns: 60 });
});

test("a swap is not held up by a draft that really overlaps", async () => {
  const { store, order, entries } = await moving([at(20, 22), at(11, 13)], ...SWAP);
  await store.sync();
  expect(await order()).toEqual([2, 1, 0]);
  expect(store.held().drafts).toMatchObject([{ id: entries[0].id, problem: "overlap" }]);
});

test("a swap that runs into a third entry changes nothing, and both stay marked", async () => {
  const { store, order } = await moving([at(10, 12), at(12, 15)], SWAP[1], [at(14, 16)]);
  await store.sync();
  expect(await order()).toEqual([0, 1, 2]);
  expect(store.held().drafts).toMatchObject([{ problem: "overlap" }, { problem: "overlap" }]);
});

test("an edit after a swap whose reply was lost conflicts with nothing", async () => {
  const { store, api, worker, edit, entries, restart, onServer } = await moving(...SWAP);
  api.saveEntry.mockImplementation(async (id, input) => {
    const saved = await worker.saveEntry(id, input);
    if (input.together) throw new Unanswered("failed");
    return saved;
  });
  await expect(store.sync()).rejects.toBeInstanceOf(Unanswered);
  const reopened = await restart();
  await reopened.save(edit({ ...at(10, 11), note: "Shorter" }, entries[1]));
  await reopened.sync();
  expect(await onServer()).toMatchObject([{ note: "Shorter" }, { note: "Draft 0" }]);
  expect(reopened.held()).toMatchObject({ drafts: [], losses: [] });
});
