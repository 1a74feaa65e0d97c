import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement } from "../../support/agency";
import { stopClockAt } from "../../support/clock";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const dayShift = (date) => ({ startsAt: `${date}T07:00:00+01:00`, endsAt: `${date}T15:00:00+01:00` });

/** On 10 February, with one shift past and two to come. */
async function planned() {
  stopClockAt("2026-02-10T12:00:00Z");
  const placement = await createPlacement(server.url);
  const { office, assignment } = placement;
  const plan = (fields) => office.post("/office/shifts", { assignmentId: assignment.id, ...fields });
  for (const date of ["2026-02-09", "2026-02-11", "2026-02-12"]) await plan(dayShift(date));
  const shifts = async () => (await office.must.get("/office/shifts")).items;
  return { ...placement, plan, shifts, dates: async () => (await shifts()).map((shift) => shift.workDate) };
}

test("a shift is checked against its assignment, and can be moved and cancelled", async () => {
  const { office, plan, shifts, dates } = await planned();
  const ending = (endsAt) => plan({ ...dayShift("2026-02-20"), endsAt });
  expect((await plan(dayShift("2026-02-11"))).code).toBe("duplicate_request");
  expect((await plan(dayShift("2019-02-11"))).code).toBe("date_outside_order");
  expect((await ending("2026-02-20T05:00:00Z")).code).toBe("dates_reversed");
  expect((await ending("2026-02-21T06:00:00Z")).code).toBe("shift_too_long");

  const [first, second] = await shifts();
  await office.must.patch(`/office/shifts/${second.id}`, { site: "Gate 4" });
  const moved = await office.must.patch(`/office/shifts/${second.id}`, dayShift("2026-02-13"));
  expect(moved).toMatchObject({ id: second.id, workDate: "2026-02-13", startTime: "07:00", site: "Gate 4" });
  await office.must.delete(`/office/shifts/${first.id}`);
  expect(await dates()).toEqual(["2026-02-12", "2026-02-13"]);
});

test.each([
  ["its assignment ends today", "assignments", { status: "ended" }, ["2026-02-09"]],
  [
    "its assignment ends earlier",
    "assignments",
    { status: "ended", endedOn: "2026-02-11" },
    ["2026-02-09", "2026-02-11"],
  ],
  ["its worker is turned down", "assignments", { status: "rejected" }, ["2026-02-09"]],
  ["its order ends earlier", "orders", { endDate: "2026-02-11" }, ["2026-02-09", "2026-02-11"]],
  ["its order starts later", "orders", { startDate: "2026-02-12" }, ["2026-02-09", "2026-02-12"]],
])("a shift still to come is cancelled when %s", async (_name, resource, change, left) => {
  const { office, assignment, dates } = await planned();
  await office.must.patch(
    `/office/${resource}/${resource === "orders" ? assignment.orderId : assignment.id}`,
    change,
  );
  expect(await dates()).toEqual(left);
});

test("an order keeps what a change leaves out, its company, and a reference of its own", async () => {
  const { office, company } = await createPlacement(server.url);
  const change = (fields) => office.patch(`/office/orders/${company.order.id}`, fields);
  await change({ reference: "A-1", endDate: "2030-01-01" });
  await change({ title: "Packing" });
  expect((await office.must.get("/office/orders")).items).toMatchObject([
    { title: "Packing", reference: "A-1", endDate: "2030-01-01", workerCount: 1 },
  ]);
  expect((await change({ startDate: "2030-01-02" })).code).toBe("dates_reversed");
  expect((await change({ customerCompanyId: company.id })).code).toBe("invalid_input");
  expect((await office.post("/office/orders", { ...company.order, reference: "a-1" })).code).toBe(
    "duplicate_request",
  );
});

test("only a worker is assigned, and only once at a time to an order", async () => {
  const { office, company, worker, customer } = await createPlacement(server.url);
  const assign = ({ id }) =>
    office.post("/office/assignments", { orderId: company.order.id, workerId: id, status: "active" });
  expect([(await assign(worker)).code, (await assign(customer)).code]).toEqual([
    "duplicate_request",
    "not_found",
  ]);
});
