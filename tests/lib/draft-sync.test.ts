import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { Unanswered } from "@/lib/api/api";
import { Refusal } from "@shared/errors";
import { draftPhone } from "../support/draft-phone";

async function withSyncedDraft() {
  const phone = await draftPhone();
  return { ...phone, entry: await phone.worker.saveEntry(randomUUID(), phone.edit().values) };
}

test("a draft made offline survives a restart, and syncs later", async () => {
  const { store, switches, edit, restart, onServer, disk, onServerEntry } = await draftPhone();
  switches.offline = true;
  await store.save(edit({ note: "Gate 4" }));
  await expect(store.sync()).rejects.toMatchObject({ reason: "offline" });
  switches.offline = false;
  await (await restart()).sync();
  const [entry] = await onServer();
  expect(entry).toMatchObject({ note: "Gate 4", status: "draft" });
  expect(onServerEntry.mock.calls).toEqual([[entry.id, entry]]);
  expect(disk.size).toBe(0);
});

test("Save and then Submit twice on a slow line leaves one pending entry", async () => {
  const { store, switches, edit, onServer, news, worker } = await draftPhone();
  switches.slowMs = 5;
  const form = edit();
  await store.save(form);
  const [, first, second] = await Promise.all([store.sync(), store.submit(form), store.submit(form)]);
  expect(await onServer()).toEqual([first]);
  expect(second).toEqual({ ...first, status: "pending" });
  expect((await worker.entryHistory(form.id, {})).items).toHaveLength(2);
  expect(news).toEqual([]);
});

test("a Submit is on the disk while it waits behind a sync", async () => {
  const { store, api, edit, restart } = await draftPhone();
  await store.save(edit());
  api.saveEntry.mockReturnValueOnce(new Promise(() => undefined));
  void store.sync();
  void store.submit(edit({ workDate: "2026-01-06" }));
  await expect.poll(async () => (await restart()).held().drafts).toHaveLength(2);
});

test("an unacknowledged write goes again before a newer edit, also after a restart", async () => {
  const { store, api, edit, restart, loseNextReply, onServer, news } = await draftPhone();
  const form = edit({ note: "First" });
  await store.save(form);
  loseNextReply("saveEntry");
  await expect(store.sync()).rejects.toBeInstanceOf(Unanswered);
  await store.save(edit({ note: "Second" }, form));
  await (await restart()).sync();
  expect(api.saveEntry.mock.calls.map(([, { note }]) => note)).toEqual(["First", "First", "Second"]);
  expect(await onServer()).toMatchObject([{ note: "Second" }]);
  expect(news).toEqual([]);
});

test("a form left open never conflicts with its own saves", async () => {
  const { store, edit, entry, onServer, news } = await withSyncedDraft();
  for (const note of ["One", "Two", "Three"]) await store.save(edit({ note }, entry)).then(store.sync);
  expect(await onServer()).toMatchObject([{ note: "Three" }]);
  expect(news).toEqual([]);
});

test("when the server wins, the worker is told, and the losing values stay until dismissed", async () => {
  const { store, edit, entry, worker, restart, onServer, news, disk } = await withSyncedDraft();
  await store.save(edit({ note: "This phone" }, entry));
  await worker.saveEntry(entry.id, { ...entry, note: "The other phone" });
  await store.sync();
  expect(await onServer()).toMatchObject([{ note: "The other phone" }]);
  expect(news).toEqual([{ kind: "server_won", id: entry.id, workDate: "2026-01-05" }]);
  const reopened = await restart();
  expect(reopened.held()).toMatchObject({ drafts: [], losses: [{ values: { note: "This phone" } }] });
  await reopened.dismissLoss(reopened.held().losses[0]);
  expect([reopened.held().losses, disk.size]).toEqual([[], 0]);
});

test.each([
  ["pending", ({ worker, entry }) => worker.submitEntry(entry)],
  [
    "approved",
    async ({ worker, customer, entry }) => customer.approve("hours", await worker.submitEntry(entry)),
  ],
  ["deleted", ({ worker, entry }) => worker.deleteEntry(entry)],
])("sync leaves an entry alone that is %s by now", async (_, moveOn) => {
  const phone = await withSyncedDraft();
  await phone.store.save(phone.edit({ endTime: "17:00" }, phone.entry));
  await moveOn(phone);
  const before = await phone.onServer();
  await phone.store.sync();
  expect(await phone.onServer()).toEqual(before);
  expect(phone.store.held()).toMatchObject({ drafts: [], losses: [{ values: { endTime: "17:00" } }] });
});

test("of three offline drafts where the second overlaps, two sync and the second stays, marked", async () => {
  const { store, edit, onServer, news } = await draftPhone();
  const second = edit({ startTime: "15:00", endTime: "18:00" });
  for (const form of [edit(), second, edit({ workDate: "2026-01-06" })]) await store.save(form);
  await store.sync();
  await store.sync();
  expect(await onServer()).toHaveLength(2);
  expect(store.held().drafts).toMatchObject([{ id: second.id, problem: "overlap" }]);
  expect(news).toEqual([{ kind: "refused", id: second.id, workDate: "2026-01-05" }]);

  await store.save(edit({ startTime: "16:00", endTime: "18:00" }, second));
  await store.sync();
  expect(await onServer()).toHaveLength(3);
});

test("a draft takes the place that a later edit gives up, in the same sync", async () => {
  const { store, edit, entry, onServer, news } = await withSyncedDraft();
  await store.save(edit({ note: "In its place" }));
  await store.save(edit({ workDate: "2026-01-06" }, entry));
  await store.sync();
  expect(await onServer()).toMatchObject([{ note: "In its place" }, { id: entry.id }]);
  expect(news).toEqual([]);
});

test("deleting a draft that never left the phone calls nobody", async () => {
  const { store, edit, api, disk } = await draftPhone();
  const form = edit();
  await store.save(form);
  await store.remove(form);
  await store.sync();
  expect([disk.size, api.saveEntry.mock.calls, api.deleteEntry.mock.calls]).toEqual([0, [], []]);
});

test("a deletion reaches a draft whose save had no reply, and is itself safe to repeat", async () => {
  const { store, edit, loseNextReply, onServer, disk, news } = await draftPhone();
  const form = edit();
  await store.save(form);
  loseNextReply("saveEntry");
  await expect(store.sync()).rejects.toThrow();
  await store.remove(form);
  loseNextReply("deleteEntry");
  await expect(store.sync()).rejects.toThrow();
  await store.sync();
  expect([await onServer(), disk.size, news]).toEqual([[], 0, []]);
});

test("a deletion gives way to an edit from another phone", async () => {
  const { store, edit, entry, worker, onServer, news } = await withSyncedDraft();
  await store.remove(edit({}, entry));
  await worker.saveEntry(entry.id, { ...entry, note: "Keep this" });
  await store.sync();
  expect(await onServer()).toMatchObject([{ note: "Keep this" }]);
  expect(news).toMatchObject([{ kind: "server_won" }]);
});

test("a retried Submit does not wipe out a rejection that the worker has not read", async () => {
  const { store, edit, loseNextReply, onServer, customer } = await draftPhone();
  const form = edit();
  loseNextReply("submitEntry");
  await expect(store.submit(form)).rejects.toBeInstanceOf(Unanswered);
  const rejected = await customer.reject("hours", (await onServer())[0], "Wrong site");
  await expect(store.submit(form)).rejects.toMatchObject({ code: "stale" });
  expect(await onServer()).toMatchObject([{ status: "rejected" }]);
  expect(await store.submit(edit({}, rejected))).toMatchObject({ status: "pending" });
});

test.each(["session_expired", "account_inactive", "too_many_attempts"])(
  "%s is no verdict on a draft",
  async (code) => {
    const { store, edit, api } = await draftPhone();
    api.saveEntry.mockRejectedValueOnce(new Refusal(code));
    await expect(store.submit(edit())).rejects.toMatchObject({ code });
    expect(store.held().drafts).toMatchObject([{ problem: null }]);
  },
);
