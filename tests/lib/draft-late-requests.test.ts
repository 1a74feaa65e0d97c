import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { Unanswered } from "@/lib/api/api";
import { draftPhone } from "../support/draft-phone";

/** A save that hangs on the line, and whose resend is refused for an overlap that then goes away. */
async function withSaveStillOnItsWay(isOnServer) {
  const phone = await draftPhone();
  const { worker, edit, store, api } = phone;
  const inTheWay = await worker.saveEntry(randomUUID(), edit().values);
  const entry = isOnServer
    ? await worker.saveEntry(randomUUID(), edit({ workDate: "2026-01-02" }).values)
    : undefined;
  const form = edit({ note: "Late" }, entry);
  await store.save(form);
  api.saveEntry.mockRejectedValueOnce(new Unanswered("failed"));
  await expect(store.sync()).rejects.toThrow();
  await store.sync();
  await worker.deleteEntry(inTheWay);
  phone.news.length = 0;
  const arrive = () => worker.saveEntry(...api.saveEntry.mock.calls[0]).catch(() => undefined);
  return { ...phone, form, arrive, store: await phone.restart() };
}

test.each([
  ["a new", "after", false],
  ["a new", "before", false],
  ["a synced", "after", true],
  ["a synced", "before", true],
])("%s draft stays deleted when a late save arrives %s the deletion", async (_, when, isOnServer) => {
  const { store, form, arrive, onServer, news, disk } = await withSaveStillOnItsWay(isOnServer);
  await store.remove(form);
  if (when === "before") await arrive();
  await store.sync();
  await arrive();
  expect([await onServer(), news, disk.size]).toEqual([[], [], 0]);
});

test.each([false, true])("an edit never loses to the phone's own late save (synced: %s)", async (synced) => {
  const { store, form, arrive, onServer, news, disk } = await withSaveStillOnItsWay(synced);
  await store.save({ ...form, values: { ...form.values, note: "Newer" } });
  await arrive();
  await store.sync();
  expect(await onServer()).toMatchObject([{ note: "Newer" }]);
  expect([news, disk.size]).toEqual([[], 0]);
});

test("the deletion of a late save gives way to an edit from another phone", async () => {
  const { store, form, arrive, worker, onServer, news } = await withSaveStillOnItsWay(false);
  await store.remove(form);
  await worker.saveEntry(form.id, { ...(await arrive()), note: "Keep this" });
  await store.sync();
  expect(await onServer()).toMatchObject([{ note: "Keep this" }]);
  expect(news).toMatchObject([{ kind: "server_won" }]);
});
