import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement, seen } from "../support/agency";
import { actionsOf, approve, edit, january, reject, submit } from "../support/decisions";
import { startTestServer } from "../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const atOnce = (length, act) => Promise.all(Array.from({ length }, (_, at) => act(at)));
const outcomes = (replies) => replies.map((reply) => reply.code ?? "ok").sort();
const DAYS = [1, 3, 5, 7, 9, 11, 13, 15, 17, 19];

test("of 20 overlapping saves at once, one is stored and the others are told of it", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  for (const day of DAYS) {
    const replies = await atOnce(20, (at) =>
      at % 2
        ? worker.save(assignment, { ...january(day), startTime: `22:${10 + at}`, endTime: "06:00" })
        : worker.save(assignment, { ...january(day + 1), startTime: `05:${10 + at}`, endTime: "13:00" }),
    );
    expect(outcomes(replies)).toEqual(["ok", ...Array(19).fill("overlap")]);
    expect(new Set(replies.map(({ body }) => body.id ?? body.error.current.id)).size).toBe(1);
  }
  expect((await worker.must.get("/hours")).items).toHaveLength(DAYS.length);
});

test("a first save and its deletion at once leave nothing", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  for (let round = 0; round < 10; round++)
    await atOnce(8, (at) => {
      const id = randomUUID();
      return Promise.all([worker.save(assignment, january(at + 1), id), worker.delete(`/hours/${id}`)]);
    });
  expect((await worker.must.get("/hours")).items).toEqual([]);
});

test("the same save and submission, 20 at once, all succeed and count once", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  const id = randomUUID();
  const saves = await atOnce(20, () => worker.save(assignment, {}, id));
  const submissions = await atOnce(20, (at) => submit(worker, saves[at].body));
  expect(outcomes([...saves, ...submissions])).toEqual(Array(40).fill("ok"));
  expect(await actionsOf(worker, { id })).toEqual(["created", "submitted"]);
});

test("of different edits to one version, one wins", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  const draft = await worker.draft(assignment);
  const replies = await atOnce(20, (at) => edit(worker, draft, { breakMinutes: at + 1 }));
  expect(outcomes(replies)).toEqual(["ok", ...Array(19).fill("stale")]);
  expect(await worker.must.get(`/hours/${draft.id}`)).toEqual(replies.find((reply) => !reply.code).body);
});

test("two drafts moved onto the same hours at once do not both get there", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  for (const day of DAYS) {
    const drafts = await atOnce(2, (at) => worker.draft(assignment, january(day + at)));
    const evening = { ...january(day), startTime: "18:00", endTime: "20:00" };
    expect(outcomes(await atOnce(2, (at) => edit(worker, drafts[at], evening)))).toEqual(["ok", "overlap"]);
  }
});

test("an approval and a rejection at once have one winner", async () => {
  const { company, worker, customer, assignment } = await createPlacement(server.url);
  const colleague = await company.addContact();
  for (const day of DAYS) {
    const entry = await worker.submit(assignment, january(day));
    const replies = await Promise.all([approve(customer, entry), reject(colleague, entry)]);
    expect(outcomes(replies)).toEqual(["ok", "wrong_state"]);
    const { status } = replies.find((reply) => !reply.code).body;
    expect(replies.find((reply) => reply.code).body.error.current.status).toBe(status);
    expect(await actionsOf(worker, entry)).toEqual(["created", "submitted", status]);
  }
});

test("two swaps of the same drafts at once, from either side, both succeed", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  for (const day of DAYS) {
    const drafts = await atOnce(2, (at) => worker.draft(assignment, january(day + at)));
    const swapped = drafts.map((draft, at) => ({ ...draft, ...january(day + 1 - at) }));
    const replies = await atOnce(2, (at) =>
      worker.put(`/hours/${drafts[at].id}`, { ...swapped[at], together: [swapped[1 - at]] }),
    );
    expect(replies.map(({ body }) => body.workDate)).toEqual(swapped.map(({ workDate }) => workDate));
    expect(await actionsOf(worker, drafts[0])).toEqual(["created", "edited"]);
  }
});

test("bulk requests for the same entries in opposite orders change each once", async () => {
  const { company, worker, customer, assignment } = await createPlacement(server.url);
  const customers = [customer, await company.addContact()];
  const inOrder = (entries, at) => ({ items: (at % 2 ? entries.toReversed() : entries).map(seen) });
  const drafts = await atOnce(30, (at) => worker.draft(assignment, january(at + 1)));

  const submissions = await atOnce(6, (at) => worker.must.post("/hours/submit", inOrder(drafts, at)));
  expect(submissions.flatMap(({ results }) => results.filter(({ ok }) => !ok))).toEqual([]);
  const { items } = await customer.must.get("/hours");
  const approvals = await atOnce(2, (at) => customers[at].must.post("/hours/approve", inOrder(items, at)));
  expect(approvals.flatMap(({ results }) => results.filter(({ ok }) => ok))).toHaveLength(30);
  for (const entry of items)
    expect(await actionsOf(worker, entry)).toEqual(["created", "submitted", "approved"]);
});
