import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement, seen } from "../support/agency";
import { startTestServer } from "../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("a new agency's worker submits a night shift, the customer approves it, and payroll takes it", async () => {
  const { office, worker, customer, assignment } = await createPlacement(server.url);
  const entry = await worker.submit(assignment, { startTime: "22:00", endTime: "06:00", breakMinutes: 30 });
  expect(entry).toMatchObject({ hours: 7.5, status: "pending" });

  const inbox = await customer.must.get("/hours?status=pending");
  expect(inbox.items).toMatchObject([
    { ...entry, workerName: worker.fullName, orderTitle: "Warehouse", flags: [] },
  ]);
  expect(await customer.must.get("/inbox")).toEqual({ entries: 1, hours: 7.5, workers: 1, expenses: 0 });

  await customer.must.post(`/hours/${entry.id}/approve`, seen(entry));
  const month = await worker.must.get("/hours?month=2026-01");
  expect(month.items).toMatchObject([{ id: entry.id, status: "approved", reviewedBy: customer.id }]);
  const history = await worker.must.get(`/hours/${entry.id}/history`);
  expect(history.items.map((event) => [event.action, event.actorName])).toEqual([
    ["created", worker.fullName],
    ["submitted", worker.fullName],
    ["approved", customer.fullName],
  ]);
  await server.runJobs();

  const run = await office.must.post("/office/payroll-runs", { through: "2026-01-31" });
  expect(run).toMatchObject({ entries: 1, hours: 7.5 });
  const file = await office.get(`/office/payroll-runs/${run.id}/csv`);
  expect(file.bytes.toString()).toContain("2026-01-05;22:00;06:00;30;7,50;450;0;450;");
});
