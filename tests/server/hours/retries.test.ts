import { randomUUID } from "node:crypto";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { createPlacement, seen } from "../../support/agency";
import { actionsOf, approve, edit, january, reject, submit } from "../../support/decisions";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

test("saving and submitting twice leaves one pending entry", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  const id = randomUUID();
  const draft = (await worker.save(assignment, {}, id)).body;
  expect((await worker.save(assignment, {}, id.toUpperCase())).body).toEqual(draft);
  const pending = (await submit(worker, draft)).body;
  expect((await submit(worker, draft)).body).toEqual(pending);
  expect((await worker.save(assignment, {}, id)).body).toEqual(pending);
  expect((await submit(worker, pending)).body).toEqual(pending);
  expect((await worker.must.get("/hours")).items).toEqual([{ ...pending, status: "pending" }]);
  expect(await actionsOf(worker, draft)).toEqual(["created", "submitted"]);
});

test("a repeated edit succeeds, also when its note was trimmed on the way in", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  const draft = await worker.draft(assignment);
  const note = ' Lager "øst" \\ {1,2}\n🙂 ';
  const edited = await edit(worker, draft, { note });
  expect(edited.body.note).toBe(note.trim());
  expect(await edit(worker, draft, { note })).toMatchObject({ status: 200, body: edited.body });
});

test("a write on an older version loses, and gets what the server has", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  const draft = await worker.draft(assignment);
  const current = (await edit(worker, draft, { endTime: "17:00" })).body;
  for (const reply of [
    await edit(worker, draft, { endTime: "18:00" }),
    await worker.save(assignment, {}, draft.id),
    await edit(worker, { ...draft, updatedAt: "2099-01-01T00:00:00Z" }, { endTime: "18:00" }),
    await submit(worker, draft),
    await worker.delete(`/hours/${draft.id}?updatedAt=${draft.updatedAt}`),
  ])
    expect([reply.status, reply.code, reply.body.error.current]).toEqual([409, "stale", current]);
  expect(await worker.must.get(`/hours/${draft.id}`)).toEqual(current);
});

test("the version rises while the server's clock stands still or steps back", async () => {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date("2026-02-01T12:00:00Z") });
  const { worker, customer, assignment } = await createPlacement(server.url);
  const versions = [await worker.draft(assignment)];
  const step = async (act) => versions.push((await act(versions.at(-1))).body);
  await step((entry) => edit(worker, entry, { note: "Still" }));
  vi.setSystemTime(new Date("2026-02-01T11:00:00Z"));
  await step((entry) => submit(worker, entry));
  await step((entry) => reject(customer, entry));
  await step((entry) => submit(worker, entry));
  await step((entry) => approve(customer, entry));
  expect(versions.map((entry) => entry.updatedAt)).toEqual(
    [0, 1, 2, 3, 4, 5].map((ms) => `2026-02-01T12:00:00.00${ms}Z`),
  );
});

test("a late repeat of a submission does not undo a rejection", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const draft = await worker.draft(assignment);
  await reject(customer, (await submit(worker, draft)).body);
  expect((await submit(worker, draft)).body.error).toMatchObject({
    code: "stale",
    current: { status: "rejected" },
  });
});

test("a deleted draft stays deleted, whatever arrives late", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  const draft = await worker.draft(assignment);
  for (let time = 0; time < 2; time++)
    expect((await worker.delete(`/hours/${draft.id}?updatedAt=${draft.updatedAt}`)).status).toBe(204);
  expect((await worker.save(assignment, {}, draft.id)).code).toBe("stale");
  expect((await edit(worker, draft, { endTime: "17:00" })).code).toBe("stale");
  expect((await submit(worker, draft)).code).toBe("not_found");
  expect((await worker.get(`/hours/${draft.id}`)).code).toBe("not_found");
  expect((await worker.must.get("/hours?month=2026-01")).items).toEqual([]);
});

test("submitting a month gives a result for each draft, and can be repeated", async () => {
  const { office, worker, assignment } = await createPlacement(server.url);
  const drafts = await Promise.all([5, 6, 7, 8].map((day) => worker.draft(assignment, january(day))));
  await edit(worker, drafts[1], { note: "Changed on another phone" });
  await office.must.patch(`/office/assignments/${assignment.id}`, { status: "ended", endedOn: "2026-01-07" });
  for (let time = 0; time < 2; time++) {
    const { results } = await worker.must.post("/hours/submit", { items: [...drafts, drafts[0]].map(seen) });
    expect(results.map(({ ok, code }) => code ?? ok)).toEqual([
      true,
      "stale",
      true,
      "date_outside_order",
      true,
    ]);
  }
  const { items } = await worker.must.get("/hours");
  expect(items.map((entry) => entry.status)).toEqual(["pending", "draft", "pending", "draft"]);
  expect(await actionsOf(worker, drafts[0])).toEqual(["created", "submitted"]);
});
