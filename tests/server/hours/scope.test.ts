import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createPlacement, seen } from "../../support/agency";
import { actionsOf, approve, edit, historyOf, january, reject, submit } from "../../support/decisions";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const NOT_FOUND = { error: { code: "not_found", message: "Not found" } };

function expectAbsent(replies) {
  for (const reply of replies) expect([reply.status, reply.body]).toEqual([404, NOT_FOUND]);
}

const readsOf = (user, { id }) => Promise.all([user.get(`/hours/${id}`), user.get(`/hours/${id}/history`)]);

async function expectHiddenFrom(customer, entry) {
  expectAbsent([
    ...(await readsOf(customer, entry)),
    await approve(customer, entry),
    await reject(customer, entry),
  ]);
  expect((await customer.must.post("/hours/approve", { items: [seen(entry)] })).results).toEqual([
    { id: entry.id, ok: false, code: "not_found" },
  ]);
  for (const status of ["draft", "pending", "approved", "rejected"])
    expect((await customer.must.get(`/hours?status=${status}`)).items).toEqual([]);
  expect(await customer.must.get("/inbox")).toEqual({ entries: 0, hours: 0, workers: 0, expenses: 0 });
}

/** A worker who is placed with a second company too. */
async function twoCompanies() {
  const placement = await createPlacement(server.url);
  const second = await placement.agency.addCompany("Second", { title: "Kitchen" });
  return {
    ...placement,
    otherCustomer: second.contact,
    otherAssignment: await second.assign(placement.worker),
  };
}

describe.each([
  [
    "a colleague",
    async ({ agency, company }) => {
      const worker = await agency.addWorker();
      return { worker, assignment: await company.assign(worker) };
    },
  ],
  ["a worker at another agency", () => createPlacement(server.url)],
])("%s", (_who, outsiderTo) => {
  test("cannot read, change, submit or delete a worker's entry", async () => {
    const owner = await createPlacement(server.url);
    const { worker, assignment } = await outsiderTo(owner);
    const entry = await owner.worker.draft(owner.assignment);
    expectAbsent([
      ...(await readsOf(worker, entry)),
      await edit(worker, entry, { assignmentId: assignment.id }),
      await worker.save(assignment, {}, entry.id),
      await submit(worker, entry),
      await worker.delete(`/hours/${entry.id}`),
    ]);
    expect((await worker.must.post("/hours/submit", { items: [seen(entry)] })).results).toEqual([
      { id: entry.id, ok: false, code: "not_found" },
    ]);
    for (const path of [
      "/hours",
      "/hours?month=2026-01",
      `/hours?workerId=${owner.worker.id}`,
      "/hours/months",
    ])
      expect((await worker.must.get(path)).items).toEqual([]);
    expect(await owner.worker.must.get(`/hours/${entry.id}`)).toEqual(entry);
  });

  test("cannot read a worker's assignment or register on it", async () => {
    const owner = await createPlacement(server.url);
    const { worker, assignment } = await outsiderTo(owner);
    expectAbsent([await worker.get(`/assignments/${owner.assignment.id}`)]);
    expect((await worker.must.get(`/assignments?workerId=${owner.worker.id}`)).items).toEqual([]);
    const own = await worker.draft(assignment);
    for (const reply of [
      await worker.save(owner.assignment, january(9)),
      await edit(worker, own, { assignmentId: owner.assignment.id }),
    ])
      expect([reply.status, reply.body.error.field]).toEqual([404, "assignmentId"]);
  });
});

test.each([
  ["another company", async ({ agency }) => (await agency.addCompany()).contact],
  ["another agency", async () => (await createPlacement(server.url)).customer],
])("a customer at %s finds no entry, history or assignment", async (_who, outsiderTo) => {
  const placement = await createPlacement(server.url);
  const { worker, customer, assignment } = placement;
  const outsider = await outsiderTo(placement);
  const [pending, approved, rejected] = await Promise.all(
    [5, 6, 7].map((day) => worker.submit(assignment, january(day))),
  );
  await Promise.all([approve(customer, approved), reject(customer, rejected)]);
  for (const entry of [pending, approved, rejected]) await expectHiddenFrom(outsider, entry);
  expectAbsent([
    await outsider.get(`/assignments/${assignment.id}`),
    await outsider.get(`/assignments/${assignment.id}/candidate`),
  ]);
  for (const filter of [`?orderId=${assignment.orderId}`, `?workerId=${worker.id}`])
    expect((await outsider.must.get(`/assignments${filter}`)).items).toEqual([]);
  expect(JSON.stringify(await outsider.must.get("/assignments"))).not.toContain(worker.id);
  expect(await worker.must.get(`/hours/${pending.id}`)).toEqual(pending);
});

test("an agency lists its own hours alone", async () => {
  const [own, other] = await Promise.all([createPlacement(server.url), createPlacement(server.url)]);
  const entry = await own.worker.submit(own.assignment);
  expect((await own.office.must.get("/office/hours")).items).toMatchObject([entry]);
  expect((await other.office.must.get(`/office/hours?workerId=${own.worker.id}`)).items).toEqual([]);
});

test("a customer sees nothing of a draft on its own assignment", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  await expectHiddenFrom(customer, await worker.draft(assignment));
  expect((await customer.must.get("/assignments")).items).toMatchObject([{ lastEntry: null }]);
});

test("a customer's history starts at the submission", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const draft = await worker.draft(assignment, { note: "Ask about the bonus" });
  const entry = (await submit(worker, (await edit(worker, draft, { note: null })).body)).body;
  await approve(customer, entry);
  expect(await actionsOf(worker, entry)).toEqual(["created", "edited", "submitted", "approved"]);
  expect(await historyOf(customer, entry)).toMatchObject([
    { action: "submitted", values: { note: null } },
    { action: "approved", actorName: customer.fullName },
  ]);
});

test("hours elsewhere, and drafts, show in no total or flag", async () => {
  const { worker, customer, assignment, otherAssignment } = await twoCompanies();
  await worker.submit(otherAssignment, { ...january(4), startTime: "14:00", endTime: "06:00" });
  await worker.draft(assignment, { ...january(6), startTime: "14:00", endTime: "06:00" });
  const entries = [await worker.submit(assignment, january(5)), await worker.submit(assignment, january(7))];
  expect((await customer.must.get("/hours")).items).toMatchObject(
    entries.map(({ id }) => ({ id, flags: [] })),
  );
  expect(await customer.must.get("/inbox")).toMatchObject({ entries: 2, hours: 16 });
  expect((await customer.must.get("/assignments")).items).toMatchObject([{ id: assignment.id }]);
});

describe("a rejected entry", () => {
  const allSeenBy = (customer, { id }) =>
    Promise.all(
      [
        `/hours/${id}`,
        `/hours/${id}/history`,
        "/hours?status=rejected",
        "/hours?status=rejected&month=2026-01",
        "/hours?status=rejected&month=2026-02",
      ].map((path) => customer.must.get(path)),
    );

  async function movedAfterRejection() {
    const placement = await twoCompanies();
    const { worker, customer, assignment, otherAssignment } = placement;
    const submitted = await worker.submit(assignment, { note: "For the first company" });
    const rejected = (await reject(customer, submitted, "Not with us")).body;
    const before = await allSeenBy(customer, rejected);
    const values = {
      assignmentId: otherAssignment.id,
      workDate: "2026-02-02",
      endTime: "12:00",
      note: "Second",
    };
    return { ...placement, before, submitted, moved: (await edit(worker, rejected, values)).body };
  }

  test("shows its customer what was submitted, however it has been edited since", async () => {
    const { customer, otherCustomer, before, submitted, moved } = await movedAfterRejection();
    expect(moved).toMatchObject({ status: "rejected", hours: 4 });
    expect(before[3].items).toMatchObject([{ hours: 8, orderTitle: "Warehouse" }]);
    expect(await allSeenBy(customer, moved)).toEqual(before);
    expect((await approve(customer, submitted)).body.error.current).toEqual(before[0]);
    expect((await reject(customer, submitted, "Not with us")).body).toEqual(before[0]);
    await expectHiddenFrom(otherCustomer, moved);
  });

  test("submitted to another company leaves the first, and tells the second nothing of it", async () => {
    const { worker, customer, otherCustomer, moved } = await movedAfterRejection();
    const entry = (await submit(worker, moved)).body;
    await expectHiddenFrom(customer, entry);
    expect((await otherCustomer.must.get("/hours")).items).toMatchObject([
      { ...entry, orderTitle: "Kitchen", flags: [], previous: null, rejectReason: null, reviewerName: null },
    ]);
    expect(await historyOf(otherCustomer, entry)).toMatchObject([{ values: { note: "Second" } }]);
    expect(await actionsOf(worker, entry)).toEqual([
      "created",
      "submitted",
      "rejected",
      "edited",
      "submitted",
    ]);
  });

  test("that comes back from another company carries nothing from there", async () => {
    const { worker, customer, otherCustomer, assignment, moved } = await movedAfterRejection();
    const rejected = (await reject(otherCustomer, (await submit(worker, moved)).body, "Nor with us")).body;
    const back = await edit(worker, rejected, { assignmentId: assignment.id, note: null });
    const entry = (await submit(worker, back.body)).body;
    expect(await actionsOf(customer, entry)).toEqual(["submitted", "rejected", "submitted"]);
    expect(JSON.stringify(await allSeenBy(customer, entry))).not.toMatch(/Second|Nor with us|Kitchen/);
  });
});
