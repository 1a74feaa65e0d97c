import { parse } from "csv-parse/sync";
import { afterAll, beforeAll, expect, test } from "vitest";
import { chunks } from "@shared/collections";
import { daysAfter } from "@shared/rules/wall-clock";
import { createPlacement, seen } from "../../support/agency";
import { stopClockAt } from "../../support/clock";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function paying() {
  stopClockAt("2026-11-01T12:00:00Z");
  const placement = await createPlacement(server.url);
  const { office, worker, customer, assignment } = placement;
  const approve = (entry) => customer.must.post(`/hours/${entry.id}/approve`, seen(entry));
  const file = (run) => office.get(`/office/payroll-runs/${run.id}/csv`);
  return {
    ...placement,
    approve,
    file,
    approved: async (values) => approve(await worker.submit(assignment, values)),
    run: (through) => office.must.post("/office/payroll-runs", { through }),
    lines: async (run) => parse((await file(run)).bytes, { bom: true, delimiter: ";", columns: true }),
  };
}

test("a 31 January entry that is approved after January's run is paid by the next, once", async () => {
  const { worker, customer, assignment, approve, approved, run, lines } = await paying();
  const onTime = await approved({ workDate: "2026-01-30" });
  const late = await worker.submit(assignment, {
    workDate: "2026-01-31",
    startTime: "21:00",
    endTime: "05:00",
  });
  const february = await approved({ workDate: "2026-02-01" });
  await worker.draft(assignment, { workDate: "2026-01-28" });
  const rejected = await worker.submit(assignment, { workDate: "2026-01-29" });
  await customer.must.post(`/hours/${rejected.id}/reject`, { ...seen(rejected), reason: "Not here" });

  const first = await run("2026-01-31");
  expect(first).toMatchObject({ entries: 1, hours: 8, stillPending: { entries: 1, hours: 8 } });
  await approve(late);
  const runs = [first, await run("2026-02-28"), await run("2026-02-28")];
  const paid = await Promise.all(runs.map(async (each) => (await lines(each)).map((line) => line.entryId)));
  expect(paid).toEqual([[onTime.id], [late.id, february.id], []]);
});

test("a run names the workers who have no employee number", async () => {
  const { agency, company, worker, approve, approved, run } = await paying();
  const numbered = await agency.addWorker({ employeeNumber: "0007" });
  await approve(await numbered.submit(await company.assign(numbered)));
  await approved();
  expect((await run("2026-01-31")).withoutEmployeeNumber).toEqual([
    { id: worker.id, fullName: worker.fullName },
  ]);
});

test("a run downloads the same after renames and later approvals", async () => {
  const { office, company, worker, approved, run, file } = await paying();
  await approved();
  const january = await run("2026-01-31");
  const before = (await file(january)).bytes;
  await office.must.patch(`/office/users/${worker.id}`, { fullName: "New Name", employeeNumber: "9" });
  await office.must.patch(`/office/companies/${company.id}`, { name: "New Company" });
  await office.must.patch(`/office/orders/${company.order.id}`, { title: "New Title" });
  await approved({ workDate: "2026-01-06" });
  expect((await file(january)).bytes).toEqual(before);
  expect(await office.must.get(`/office/payroll-runs/${january.id}`)).toEqual(january);
});

test("the total is the sum of the rounded lines, and clock changes have columns of their own", async () => {
  const { approved, run, lines } = await paying();
  for (const day of ["05", "06", "07"]) await approved({ workDate: `2026-01-${day}`, endTime: "15:20" });
  const january = await run("2026-01-31");
  expect(january.hours).toBe(21.99);
  expect(await lines(january)).toMatchObject(
    Array(3).fill({ hours: "7,33", minutes: "440", workedMinutes: "440" }),
  );

  const night = { startTime: "22:00", endTime: "06:00", breakMinutes: 30 };
  for (const workDate of ["2026-03-28", "2026-10-24"]) await approved({ workDate, ...night });
  expect(await lines(await run("2026-10-31"))).toMatchObject([
    { date: "2026-03-28", hours: "7,50", minutes: "450", clockChangeMinutes: "-60", workedMinutes: "390" },
    { date: "2026-10-24", hours: "7,50", minutes: "450", clockChangeMinutes: "60", workedMinutes: "510" },
  ]);
});

test("the file opens in Danish Excel, and users' text stays text", async () => {
  const { office, worker, approved, run, file, lines } = await paying();
  await office.must.patch(`/office/users/${worker.id}`, { fullName: "@Åse", employeeNumber: "0007" });
  const notes = ["Rengøring; kælder", "=2+3", "-2+3", 'To "linjer"\n=1+1'];
  for (const [at, note] of notes.entries()) await approved({ workDate: daysAfter("2026-01-05", at), note });
  const january = await run("2026-01-31");
  const { bytes, headers } = await file(january);
  expect(headers.get("content-type")).toBe("text/csv; charset=utf-8");
  expect(bytes.toString().split("\r\n")[0]).toBe(
    "\uFEFFentryId;employeeNumber;worker;customer;order;date;start;end;breakMinutes;hours;minutes;clockChangeMinutes;workedMinutes;note",
  );
  expect(await lines(january)).toMatchObject(
    ["Rengøring; kælder", "'=2+3", "'-2+3", 'To "linjer"\n=1+1'].map((note) => ({
      note,
      worker: "'@Åse",
      employeeNumber: "0007",
    })),
  );
});

test("runs started at once pay no entry twice, and a file of several pieces has every line once", async () => {
  const { worker, customer, assignment, run, lines } = await paying();
  const dates = Array.from({ length: 1001 }, (_, day) => daysAfter("2022-01-01", day));
  const drafts = [];
  for (const batch of chunks(dates, 10)) {
    drafts.push(...(await Promise.all(batch.map((workDate) => worker.draft(assignment, { workDate })))));
  }
  for (const batch of chunks(drafts, 500)) {
    await worker.must.post("/hours/submit", { items: batch.map(seen) });
    const { items } = await customer.must.get("/hours?status=pending&limit=500");
    await customer.must.post("/hours/approve", { items: items.map(seen) });
  }
  const runs = await Promise.all(Array.from({ length: 6 }, () => run("2026-01-31")));
  expect(runs.map((each) => each.entries).sort()).toEqual([0, 0, 0, 0, 0, 1001]);
  expect((await Promise.all(runs.map(lines))).flat().map((line) => line.date)).toEqual(dates);
});
