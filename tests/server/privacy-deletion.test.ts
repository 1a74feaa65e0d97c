import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { keepHouse } from "@/server/jobs/housekeeping";
import { createPlacement, seen } from "../support/agency";
import { stopClockAt } from "../support/clock";
import {
  addSettledWorker,
  askFor,
  carryOut,
  complete,
  storedWith,
  turnOnAuthenticator,
} from "../support/privacy";
import { startTestServer } from "../support/test-server";
import { addExpense, fileId, pdf, storedFiles } from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const placesOf = async (words) => [
  ...new Set((await storedWith(server, words)).map((text) => text.split(" ")[0])),
];

test("after a deletion no table or file holds the erased details, and other users are untouched", async () => {
  const placement = await createPlacement(server.url);
  const { agency, office } = placement;
  const { worker, expense, payslip, erased } = await addSettledWorker(placement, "gone", {
    phone: "+45 71 82 93 04",
  });
  const other = await addSettledWorker(placement, "stays");
  await turnOnAuthenticator(worker);
  await worker.delete(`/hours/${randomUUID()}`);
  await carryOut(office, worker, "export");
  await askFor(worker, "export");
  const [{ password_hash }] = await server.sql("select password_hash from users where id = $1", [worker.id]);
  const details = [erased, "71 82 93 04", password_hash];
  for (const detail of details) expect(await placesOf(detail)).toContain("public.users");
  expect(await placesOf(erased)).toEqual(
    expect.arrayContaining(["file", "public.sessions", "public.entry_events"]),
  );
  const ofOther = async () => [await storedWith(server, "stays-"), await storedWith(server, other.worker.id)];
  const [otherBefore, filesBefore] = [await ofOther(), await storedFiles(server.dataDir, agency)];

  expect((await carryOut(office, worker, "deletion")).status).toBe("completed");

  for (const detail of details) expect(await storedWith(server, detail)).toEqual([]);
  expect((await placesOf(worker.id)).filter((place) => !place.startsWith("pgboss."))).toEqual(
    [
      "assignments",
      "entry_events",
      "expenses",
      "media",
      "payslips",
      "privacy_requests",
      "time_entries",
      "users",
    ].map((table) => `public.${table}`),
  );
  expect(await ofOther()).toEqual(otherBefore);
  const files = await storedFiles(server.dataDir, agency);
  expect(files).toEqual(expect.arrayContaining([expense.receiptUrl, payslip.pdfUrl].map(fileId)));
  expect(files, "the document and the export are gone").toHaveLength(filesBefore.length - 2);
});

test("a completed deletion signs the user out for good, and frees the username", async () => {
  const { agency, office, worker } = await createPlacement(server.url);
  await carryOut(office, worker, "deletion");
  expect((await worker.get("/me")).status).toBe(401);
  expect((await worker.post("/auth/refresh", { refreshToken: worker.refreshToken })).status).toBe(401);
  expect((await agency.signIn(worker.username)).code).toBe("wrong_credentials");
  expect((await office.patch(`/office/users/${worker.id}`, { active: true })).status).toBe(404);
  expect(await storedWith(server, worker.fullName), "no record needs the name").toEqual([]);
  expect((await agency.addWorker({ username: worker.username })).token).toBeDefined();
});

test("decided hours, expenses and payslips stay, open to the agency alone", async () => {
  const placement = await createPlacement(server.url);
  const { office, customer } = placement;
  const { worker, assignment, entry, expense, payslip, run, kept } = await addSettledWorker(
    placement,
    "left",
  );
  const payroll = async () => (await office.get(`/office/payroll-runs/${run.id}/csv`)).bytes.toString();
  const before = await payroll();
  await carryOut(office, worker, "deletion");

  expect((await office.must.get(`/office/hours?workerId=${worker.id}`)).items).toMatchObject([
    { status: "approved", workerName: kept, employeeNumber: kept, note: kept },
    { status: "rejected", note: kept },
  ]);
  expect((await office.must.get("/office/expenses")).items).toMatchObject([{ id: expense.id }]);
  expect((await office.get(`/office/media/${fileId(payslip.pdfUrl)}`)).bytes).toEqual(pdf(kept));
  expect(await payroll()).toBe(before);

  const records = [`/hours/${entry.id}`, `/hours/${entry.id}/history`, `/expenses/${expense.id}`];
  for (const path of [...records, expense.receiptUrl, `/assignments/${assignment.id}`])
    expect((await customer.get(path)).status, path).toBe(404);
  for (const path of [
    "/hours?status=approved",
    "/hours?status=rejected",
    "/expenses",
    "/shifts",
    `/assignments?workerId=${worker.id}`,
  ])
    expect((await customer.must.get(path)).items, path).toEqual([]);
});

test("a candidacy goes with the worker, and does not turn into a placement", async () => {
  const { agency, office, company } = await createPlacement(server.url);
  const worker = await agency.addWorker();
  await Promise.all([company.assign(worker, "candidate"), company.assign(worker, "rejected")]);
  await carryOut(office, worker, "deletion");
  expect((await office.must.get(`/office/assignments?workerId=${worker.id}`)).items).toEqual([]);
});

test("a deletion waits for what is pending or unpaid, and changes nothing meanwhile", async () => {
  const { office, worker, customer, assignment } = await createPlacement(server.url);
  const [entry, expense] = [await worker.submit(assignment), await addExpense(worker, assignment)];
  const draft = await worker.draft(assignment, { workDate: "2026-01-06" });
  const request = await askFor(worker, "deletion");
  const obstacle = async () => (await complete(office, request)).body.error;

  expect(await obstacle()).toEqual({
    code: "unsettled_records",
    message: "Settle these first: pending entries (1), pending expenses (1)",
  });
  await customer.must.post(`/hours/${entry.id}/approve`, seen(entry));
  await customer.must.post(`/expenses/${expense.id}/approve`, seen(expense));
  expect((await obstacle()).message).toBe("Settle these first: approved entries in no payroll run (1)");
  expect(await worker.must.get(`/hours/${draft.id}`)).toEqual(draft);
  expect((await worker.must.get("/privacy-requests")).items).toEqual([request]);

  await office.must.post("/office/payroll-runs", { through: "2026-01-31" });
  expect((await complete(office, request)).body.status).toBe("completed");
});

test("a deleted customer's decisions stand, without their name in the app", async () => {
  const placement = await createPlacement(server.url);
  const { worker, entry, expense } = await addSettledWorker(placement, "approved");
  await carryOut(placement.office, placement.customer, "deletion");
  expect(await storedWith(server, placement.customer.username)).toEqual([]);
  expect(await worker.must.get(`/expenses/${expense.id}`)).toMatchObject({
    status: "approved",
    reviewerName: null,
  });
  expect((await worker.must.get(`/hours/${entry.id}/history`)).items.at(-1)).toMatchObject({
    action: "approved",
    actorName: "",
  });
});

test("the purge removes what was kept, five years after the end of the year", async () => {
  stopClockAt("2026-12-31T12:00:00Z");
  const placement = await createPlacement(server.url);
  const { agency, office } = placement;
  const { worker, kept } = await addSettledWorker(placement, "purged", { employeeNumber: null });
  await addSettledWorker(placement, "working");
  const refused = await askFor(worker, "export");
  await office.must.post(`/office/privacy-requests/${refused.id}/refuse`, {
    reason: `Sent to ${kept} by post`,
  });
  await carryOut(office, worker, "deletion");
  expect((await office.must.get("/office/users")).items.find(({ id }) => id === worker.id).purgeOn).toBe(
    "2032-01-01",
  );

  stopClockAt("2031-12-31T12:00:00Z");
  await keepHouse(server.ctx);
  expect(await placesOf(kept)).toEqual(
    expect.arrayContaining(["file", "public.payroll_runs", "public.time_entries"]),
  );
  const ofOther = await storedWith(server, "working-");

  stopClockAt("2032-01-01T12:00:00Z");
  await keepHouse(server.ctx);
  expect(await storedWith(server, kept)).toEqual([]);
  expect(await storedWith(server, "working-")).toEqual(ofOther);
  expect(await storedFiles(server.dataDir, agency), "the other worker's three").toHaveLength(3);
});
