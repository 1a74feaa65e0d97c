import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY_MS } from "@shared/limits";
import { createPlacement } from "../support/agency";
import { signedInAgain, stopClockAt } from "../support/clock";
import { addShift, shiftTimes } from "../support/pushes";
import { startTestServer } from "../support/test-server";
import { createNeighbours } from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("a week holds the shifts that start in it on the agency's clock, in order", async () => {
  const { office, worker, customer, assignment } = await createPlacement(server.url);
  for (const [startsAt, endsAt] of [
    ["2026-01-11T22:30:00Z", "2026-01-12T06:00:00Z"],
    ["2026-01-04T23:30:00Z", "2026-01-05T07:00:00Z"],
    ["2026-01-04T13:00:00Z", "2026-01-04T21:00:00Z"],
    ["2026-01-12T23:00:00Z", "2026-01-13T07:00:00Z"],
  ])
    await addShift(office, assignment, { startsAt, endsAt });
  const shown = { site: "Køge", orderTitle: "Warehouse", workerName: worker.fullName };
  for (const side of [worker, customer]) {
    expect((await side.must.get("/shifts?from=2026-01-05&to=2026-01-11")).items).toMatchObject([
      { ...shown, workDate: "2026-01-05", startTime: "00:30", endTime: "08:00" },
      { ...shown, workDate: "2026-01-11", startTime: "23:30", endTime: "07:00" },
    ]);
  }
});

test("attendance lists the workers who share the order, site and time", async () => {
  const { agency, office, company, customer, otherCompany } = await createNeighbours(server.url);
  const times = shiftTimes(-2);
  const plan = async (fullName, values, at = company) =>
    addShift(office, await at.assign(await agency.addWorker({ fullName })), { ...times, ...values });
  const [bo, anna] = [await plan("Bo"), await plan("Anna")];
  await plan("Other site", { site: "Greve" });
  await plan("Other start", { startsAt: shiftTimes(-1).startsAt });
  await plan("Other end", { endsAt: shiftTimes(-1).endsAt });
  await plan("Other order", {}, otherCompany);

  const report = await customer.must.put(`/attendance/${bo.id}`, { status: "late", note: "Bus" });
  expect((await customer.must.get(`/attendance?shiftId=${bo.id}`)).items).toEqual([
    { ...anna, attendance: null },
    { ...bo, attendance: report },
  ]);
});

test("a later report overwrites the earlier one", async () => {
  const { office, company, customer, assignment } = await createPlacement(server.url);
  const [shift, colleague] = [await addShift(office, assignment, shiftTimes(-2)), await company.addContact()];
  await customer.must.put(`/attendance/${shift.id}`, { status: "absent", note: "Not seen" });
  await colleague.must.put(`/attendance/${shift.id}`, { status: "present", reportedBy: customer.id });
  expect((await customer.put(`/attendance/${shift.id}`, { status: "ill" })).code).toBe("invalid_input");
  expect((await customer.must.get(`/attendance?shiftId=${shift.id}`)).items).toMatchObject([
    { attendance: { status: "present", note: null, reportedBy: colleague.id } },
  ]);
});

test("attendance is reported from the shift's start until 7 days after it", async () => {
  const { agency, office, customer, assignment } = await createPlacement(server.url);
  const shift = await addShift(office, assignment, shiftTimes(1));
  for (const [sinceStart, status] of [
    [-1, 422],
    [0, 200],
    [7 * DAY_MS, 200],
    [7 * DAY_MS + 1, 422],
  ]) {
    stopClockAt(Date.parse(shift.startsAt) + sinceStart);
    const contact = await signedInAgain(server.url, agency, customer);
    const reply = await contact.put(`/attendance/${shift.id}`, { status: "present" });
    expect([reply.status, reply.code]).toEqual([status, status === 422 ? "attendance_closed" : undefined]);
  }
});

test("shifts and attendance are hidden from other workers, companies and agencies", async () => {
  const { office, worker, company, assignment, colleague, otherCompany, abroad, strangers } =
    await createNeighbours(server.url);
  await Promise.all([company.assign(colleague), otherCompany.assign(worker)]);
  const shift = await addShift(office, assignment, shiftTimes(-2));
  for (const stranger of strangers) expect((await stranger.must.get("/shifts")).items).toEqual([]);
  for (const [caller, status] of [
    [otherCompany.contact, 404],
    [abroad.customer, 404],
    [worker, 403],
  ]) {
    expect((await caller.get(`/attendance?shiftId=${shift.id}`)).status).toBe(status);
    expect((await caller.put(`/attendance/${shift.id}`, { status: "present" })).status).toBe(status);
  }
});
