import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { createAgency, createPlacement, seen } from "../../support/agency";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

const setClock = (now) => vi.useFakeTimers({ toFake: ["Date"], now: new Date(now) });

/** "01-04 22:00-06:00" in 2026. */
function times(written, breakMinutes = 0) {
  const [day, startTime, endTime] = written.split(/ |(?<=:\d\d)-/);
  return { workDate: `2026-${day}`, startTime, endTime, breakMinutes };
}

describe("overlap", () => {
  test.each([
    ["01-04 08:00-12:00", "01-04 12:00-16:00"],
    ["01-04 12:00-16:00", "01-04 08:00-12:00"],
    ["01-04 22:00-06:00", "01-04 01:00-05:00"],
    ["01-04 22:00-06:00", "01-05 06:00-13:00"],
    ["01-04 16:00-00:00", "01-05 00:00-04:00"],
  ])("beside %s, %s is accepted", async (existing, added) => {
    const { worker, assignment } = await createPlacement(server.url);
    await worker.draft(assignment, times(existing));
    expect((await worker.save(assignment, times(added))).status).toBe(200);
  });

  test.each([
    ["01-04 08:00-12:00", "01-04 11:59-16:00"],
    ["01-04 08:00-12:00", "01-04 08:00-12:00"],
    ["01-04 08:00-12:00", "01-04 09:00-10:00"],
    ["01-04 22:00-06:00", "01-05 05:00-13:00"],
    ["01-05 05:00-13:00", "01-04 22:00-06:00"],
    ["01-31 22:00-06:00", "02-01 05:00-13:00"],
  ])("beside %s, %s is refused and names the other entry", async (existing, added) => {
    const { worker, assignment } = await createPlacement(server.url);
    const other = await worker.draft(assignment, times(existing));
    const reply = await worker.save(assignment, times(added));
    expect([reply.status, reply.code, reply.body.error.current]).toEqual([409, "overlap", other]);
    expect((await worker.must.get("/hours")).items).toEqual([other]);
  });

  test("holds across assignments and for every status, and not between workers", async () => {
    const { agency, company, customer, worker, assignment } = await createPlacement(server.url);
    const elsewhere = await (await agency.addCompany()).assign(worker);
    const dates = ["2026-01-05", "2026-01-06", "2026-01-07", "2026-01-08"];
    await worker.draft(assignment, { workDate: dates[0] });
    const [, approved, rejected] = await Promise.all(
      dates.slice(1).map((workDate) => worker.submit(assignment, { workDate })),
    );
    await customer.must.post(`/hours/${approved.id}/approve`, seen(approved));
    await customer.must.post(`/hours/${rejected.id}/reject`, { ...seen(rejected), reason: "Wrong site" });

    const replies = await Promise.all(dates.map((workDate) => worker.save(elsewhere, { workDate })));
    expect(replies.map((reply) => reply.body.error.current.status)).toEqual([
      "draft",
      "pending",
      "approved",
      "rejected",
    ]);
    const colleague = await agency.addWorker();
    expect((await colleague.save(await company.assign(colleague))).status).toBe(200);
  });

  test("an entry never overlaps itself or a deleted draft, but cannot be moved onto another", async () => {
    const { worker, assignment } = await createPlacement(server.url);
    const first = await worker.draft(assignment, times("01-05 08:00-12:00"));
    const second = await worker.draft(assignment, times("01-05 13:00-16:00"));
    const longer = await worker.must.put(`/hours/${first.id}`, { ...first, endTime: "13:00" });
    const tooLong = { ...longer, endTime: "13:01" };
    expect((await worker.put(`/hours/${first.id}`, tooLong)).code).toBe("overlap");
    await worker.must.delete(`/hours/${second.id}`);
    expect((await worker.put(`/hours/${first.id}`, tooLong)).status).toBe(200);
  });
});

describe("the hours of an entry", () => {
  test.each([
    ["01-05 06:00-02:00", 240, 16, 0],
    ["01-05 06:00-22:00", 0, 16, 0],
    ["01-05 08:00-08:01", 0, 0.02, 0],
    ["10-24 22:00-06:00", 30, 7.5, 60],
    ["03-28 22:00-06:00", 30, 7.5, -60],
    ["10-25 02:30-04:00", 0, 1.5, 60],
    ["03-29 02:30-06:00", 0, 3.5, -60],
  ])(
    "%s with a break of %d is %d h and %d minutes of clock change",
    async (written, pause, hours, change) => {
      setClock("2026-12-01T12:00:00Z");
      const { worker, customer, office, assignment } = await createPlacement(server.url);
      const entry = await worker.submit(assignment, times(written, pause));
      for (const list of [
        worker.must.get("/hours"),
        customer.must.get("/hours"),
        office.must.get("/office/hours"),
      ])
        expect((await list).items).toMatchObject([{ id: entry.id, hours, clockChangeMinutes: change }]);
    },
  );

  test.each([
    ["01-05 08:00-08:00", 0, "hours_out_of_range"],
    ["01-05 06:00-22:01", 0, "hours_out_of_range"],
    ["01-05 08:00-08:30", 30, "hours_out_of_range"],
    ["03-29 02:00-03:00", 0, "hours_out_of_range"],
    ["01-05 08:00-16:00", 241, "break_out_of_range"],
    ["01-05 08:00-16:00", -1, "break_out_of_range"],
    ["01-05 08:00-16:00", 2 ** 40, "break_out_of_range"],
  ])("%s with a break of %d is refused", async (written, pause, code) => {
    const { worker, assignment } = await createPlacement(server.url);
    expect(await worker.save(assignment, times(written, pause))).toMatchObject({ status: 422, code });
  });

  test("the server works out hours, status and owner whatever the request says", async () => {
    const { worker, customer, assignment } = await createPlacement(server.url);
    const claimed = { hours: 99, status: "approved", workerId: customer.id, reviewedBy: customer.id };
    const entry = await worker.draft(assignment, { ...claimed, clockChangeMinutes: 60, role: "customer" });
    expect(await worker.must.get(`/hours/${entry.id}`)).toMatchObject({
      hours: 8,
      status: "draft",
      workerId: worker.id,
      reviewedBy: null,
      clockChangeMinutes: 0,
    });
  });

  test("a night belongs to the month in which it starts", async () => {
    const { worker, assignment } = await createPlacement(server.url);
    const entry = await worker.draft(assignment, times("03-31 21:00-05:00", 30));
    expect((await worker.must.get("/hours?month=2026-03")).items).toEqual([{ ...entry, hours: 7.5 }]);
    expect((await worker.must.get("/hours?month=2026-04")).items).toEqual([]);
  });

  test("a total is the sum of its rounded lines, for every month ever worked", async () => {
    const { worker, customer, assignment } = await createPlacement(server.url);
    for (const day of ["05", "06", "07"]) await worker.submit(assignment, times(`01-${day} 08:00-15:20`));
    await worker.must.delete(`/hours/${(await worker.draft(assignment, { workDate: "2025-06-02" })).id}`);
    await worker.draft(assignment, { workDate: "2021-02-01" });
    expect((await customer.must.get("/inbox")).hours).toBe(21.99);
    expect((await worker.must.get("/hours/months")).items).toEqual([
      { month: "2026-01", draft: 0, pending: 21.99, approved: 0, rejected: 0 },
      { month: "2021-02", draft: 8, pending: 0, approved: 0, rejected: 0 },
    ]);
  });
});

describe("the date of an entry", () => {
  test.each([
    ["Europe/Copenhagen", "2026-07-01", "2026-07-02"],
    ["America/Nuuk", "2026-06-30", "2026-07-01"],
  ])("at 22:30 UTC on 30 June, today in %s is %s", async (timeZone, today, tomorrow) => {
    setClock("2026-06-30T22:30:00Z");
    const agency = await createAgency(server.url, { timeZone });
    const worker = await agency.addWorker();
    const assignment = await (await agency.addCompany()).assign(worker);
    expect((await worker.save(assignment, { workDate: today })).status).toBe(200);
    expect((await worker.save(assignment, { workDate: tomorrow })).code).toBe("date_in_future");
  });

  test("an approved assignment takes hours from its order's first day to its last", async () => {
    const { agency, worker } = await createPlacement(server.url);
    const company = await agency.addCompany("Short order", {
      startDate: "2026-01-05",
      endDate: "2026-01-09",
    });
    const assignment = await company.assign(worker, "approved");
    const codeOn = async (day) => (await worker.save(assignment, { workDate: `2026-01-${day}` })).code;
    expect(await Promise.all(["04", "05", "09", "10"].map(codeOn))).toEqual([
      "date_outside_order",
      undefined,
      undefined,
      "date_outside_order",
    ]);
  });

  test.each(["candidate", "rejected"])("a %s assignment takes no hours", async (status) => {
    const { agency, worker } = await createPlacement(server.url);
    const assignment = await (await agency.addCompany()).assign(worker, status);
    expect(await worker.save(assignment)).toMatchObject({ status: 422, code: "assignment_not_active" });
  });

  test("an ended assignment takes hours up to its last day, at saving and at submitting", async () => {
    const { office, worker, assignment } = await createPlacement(server.url);
    const saturday = await worker.draft(assignment, { workDate: "2026-01-10" });
    await office.must.patch(`/office/assignments/${assignment.id}`, {
      status: "ended",
      endedOn: "2026-01-09",
    });
    expect((await worker.submit(assignment, { workDate: "2026-01-09" })).status).toBe("pending");
    expect((await worker.save(assignment, { workDate: "2026-01-11" })).code).toBe("date_outside_order");
    expect((await worker.post(`/hours/${saturday.id}/submit`, seen(saturday))).code).toBe(
      "date_outside_order",
    );
  });
});

test("an assignment tells its worker the latest entry on it", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  await worker.draft(assignment, times("01-06 07:00-15:00", 45));
  await worker.draft(assignment, times("01-05 08:00-16:00", 30));
  const deleted = await worker.draft(assignment, times("01-07 09:00-10:00"));
  await worker.must.delete(`/hours/${deleted.id}`);
  const { items } = await worker.must.get("/assignments");
  expect(items.map((item) => item.lastEntry)).toEqual([times("01-06 07:00-15:00", 45)]);
});
