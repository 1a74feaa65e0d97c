import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement, seen } from "../../support/agency";
import { actionsOf, approve, edit, historyOf, january, reject, submit } from "../../support/decisions";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const noticesTo = (worker) =>
  server.sql(
    `select notice ->> 'kind' as kind from pgboss.job, jsonb_array_elements(data -> 'notices') notice
     where notice ->> 'to' = $1`,
    [worker.id],
  );

test("a rejected entry shows the reason, stays rejected when edited, and returns to pending", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const first = await worker.submit(assignment);
  await reject(customer, first, "  Wrong site ");
  const rejected = await worker.must.get(`/hours/${first.id}`);
  expect(rejected).toMatchObject({ status: "rejected", rejectReason: "Wrong site", reviewedBy: customer.id });

  const edited = (await edit(worker, rejected, { endTime: "15:00" })).body;
  expect(edited).toMatchObject({ status: "rejected", rejectReason: "Wrong site", hours: 7 });
  const resubmitted = (await submit(worker, edited)).body;
  expect(resubmitted).toMatchObject({ status: "pending", rejectReason: null, reviewedBy: null });
  expect((await customer.must.get("/hours")).items).toMatchObject([
    { ...resubmitted, flags: ["resubmitted"], previous: { endTime: "16:00" } },
  ]);
  expect(await historyOf(worker, first)).toMatchObject([
    { action: "created", actorId: worker.id, values: { endTime: "16:00" } },
    { action: "submitted", at: first.updatedAt },
    { action: "rejected", at: rejected.reviewedAt, actorName: customer.fullName, reason: "Wrong site" },
    { action: "edited", at: edited.updatedAt, values: { endTime: "15:00" } },
    { action: "submitted", at: resubmitted.updatedAt, values: { endTime: "15:00" } },
  ]);
});

test("a reason is 3 to 500 characters", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const entry = await worker.submit(assignment);
  for (const reason of [null, "", "no", "  no  ", "x".repeat(501)])
    expect(await reject(customer, entry, reason)).toMatchObject({ status: 422, code: "reason_length" });
  expect((await reject(customer, entry, "🙂".repeat(500))).body.status).toBe("rejected");
});

test("nobody approves values that they did not see", async () => {
  const { company, worker, customer, assignment } = await createPlacement(server.url);
  const entry = await worker.submit(assignment);
  const rejected = (await reject(await company.addContact(), entry)).body;
  await submit(worker, (await edit(worker, rejected, { endTime: "20:00" })).body);
  for (const reply of [await approve(customer, entry), await reject(customer, entry)]) {
    expect(reply).toMatchObject({ status: 409, code: "stale" });
    expect(reply.body.error.current).toMatchObject({ status: "pending", hours: 12 });
  }
});

test("a colleague's decision stands, and the refusal says whose it was", async () => {
  const { company, worker, customer, assignment } = await createPlacement(server.url);
  const colleague = await company.addContact();
  const entry = await worker.submit(assignment);
  await approve(colleague, entry);
  for (const reply of [await approve(customer, entry), await reject(customer, entry)]) {
    expect(reply).toMatchObject({ status: 409, code: "wrong_state" });
    expect(reply.body.error.current).toMatchObject({ status: "approved", reviewerName: colleague.fullName });
  }
});

test.each([
  ["approved", approve],
  ["rejected", reject],
])("repeating one's own decision leaves the entry %s once", async (status, decide) => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const entry = await worker.submit(assignment);
  const first = await decide(customer, entry);
  expect(await decide(customer, entry)).toMatchObject({ status: 200, body: first.body });
  expect(await actionsOf(customer, entry)).toEqual(["submitted", status]);
  expect(await noticesTo(worker)).toEqual([{ kind: `hours_${status}` }]);
});

test("a late repeat of a rejection does not reject the resubmission", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const entry = await worker.submit(assignment);
  await submit(worker, (await reject(customer, entry)).body);
  expect((await reject(customer, entry)).code).toBe("stale");
  expect((await worker.must.get(`/hours/${entry.id}`)).status).toBe("pending");
});

test("bulk approval reports each entry, and tells the worker once", async () => {
  const { company, worker, customer, assignment } = await createPlacement(server.url);
  const [first, second, taken, changed, unlisted] = await Promise.all(
    [5, 6, 7, 8, 9].map((day) => worker.submit(assignment, january(day))),
  );
  await reject(await company.addContact(), taken);
  const outdated = { id: changed.id, updatedAt: "2026-01-01T00:00:00.000Z" };
  const items = [first, second, first, taken, outdated, { ...first, id: randomUUID() }].map(seen);
  for (let time = 0; time < 2; time++) {
    const { results } = await customer.must.post("/hours/approve", { items });
    expect(results.map(({ id }) => id)).toEqual(items.map(({ id }) => id));
    expect(results.map(({ ok, code }) => code ?? ok)).toEqual([
      true,
      true,
      true,
      "wrong_state",
      "stale",
      "not_found",
    ]);
  }
  expect((await customer.must.get("/hours")).items.map(seen)).toEqual([changed, unlisted].map(seen));
  expect(await actionsOf(customer, first)).toEqual(["submitted", "approved"]);
  expect((await noticesTo(worker)).map(({ kind }) => kind).sort()).toEqual([
    "hours_approved",
    "hours_rejected",
  ]);
});

test("a bulk request takes none to 1,000 entries", async () => {
  const { worker, customer } = await createPlacement(server.url);
  const items = (length) =>
    Array.from({ length }, () => ({ id: randomUUID(), updatedAt: "2026-01-05T12:00:00Z" }));
  for (const [user, path] of [
    [worker, "/hours/submit"],
    [customer, "/hours/approve"],
  ]) {
    expect((await user.must.post(path, { items: [] })).results).toEqual([]);
    expect((await user.must.post(path, { items: items(1000) })).results).toHaveLength(1000);
    expect((await user.post(path, { items: items(1001) })).body.error.field).toBe("items");
  }
});

test("pending and approved entries are read-only, and only drafts can be deleted", async () => {
  const { office, worker, customer, assignment } = await createPlacement(server.url);
  const [pending, ...decided] = await Promise.all(
    [5, 6, 7].map((day) => worker.submit(assignment, january(day))),
  );
  const approved = (await approve(customer, decided[0])).body;
  const rejected = (await reject(customer, decided[1])).body;
  const before = await worker.must.get("/hours");
  for (const reply of [
    await edit(worker, pending, { endTime: "17:00" }),
    await edit(worker, approved, { note: "One more thing" }),
    await submit(worker, approved),
    await reject(customer, approved),
    await approve(customer, rejected),
    ...(await Promise.all([pending, approved, rejected].map(({ id }) => worker.delete(`/hours/${id}`)))),
  ])
    expect(reply).toMatchObject({ status: 409, code: "wrong_state" });
  for (const method of ["PUT", "PATCH", "DELETE"])
    expect((await office.send(method, `/office/hours/${approved.id}`, { endTime: "17:00" })).status).toBe(
      404,
    );
  expect(await worker.must.get("/hours")).toEqual(before);
});

test("a deactivated worker's pending hours can be decided, and the agency hears what is left", async () => {
  const { office, worker, customer, assignment } = await createPlacement(server.url);
  const pending = await worker.submit(assignment, january(5));
  await reject(customer, await worker.submit(assignment, january(6)));
  await Promise.all([7, 8].map((day) => worker.draft(assignment, january(day))));
  const deactivated = await office.must.patch(`/office/users/${worker.id}`, { active: false });
  expect(deactivated.unsubmitted).toEqual({ drafts: 2, rejected: 1 });
  expect((await customer.must.get("/hours")).items.map(seen)).toEqual([seen(pending)]);
  expect((await approve(customer, pending)).body.status).toBe("approved");
});
