import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement } from "../support/agency";
import { startTestServer } from "../support/test-server";
import { addPayslip, createNeighbours, payslipForm, pdf, photo, storedFiles } from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("a worker lists payslips newest first, and gets the PDF that the office uploaded", async () => {
  const { office, worker } = await createPlacement(server.url);
  expect(await worker.must.get("/payslips")).toEqual({ items: [], nextCursor: null });
  const february = { periodStart: "2026-02-01", periodEnd: "2026-02-28", currency: "EUR" };
  await addPayslip(office, worker, { ...february, netAmount: "2100,05" }, pdf("February"));
  await addPayslip(office, worker);

  const { items } = await worker.must.get("/payslips");
  expect(items).toMatchObject([
    { ...february, netAmount: 2100.05 },
    { periodEnd: "2026-01-31", netAmount: 18250.5, currency: "DKK" },
  ]);
  expect((await worker.get(items[0].pdfUrl)).bytes).toEqual(pdf("February"));
});

test("a payslip that is not right is refused, and leaves no file", async () => {
  const { agency, office, worker, customer, abroad } = await createNeighbours(server.url);
  for (const [form, code, field] of [
    [payslipForm(worker, {}, await photo()), "unsupported_type", "file"],
    [payslipForm(worker, { periodEnd: "2025-12-31" }), "dates_reversed", "periodEnd"],
    [payslipForm(worker, { netAmount: "18.250" }), "invalid_input", "netAmount"],
    [payslipForm(customer), "not_found", "workerId"],
    [payslipForm(abroad.worker), "not_found", "workerId"],
  ])
    expect((await office.post("/office/payslips", form)).body.error).toMatchObject({ code, field });
  expect(await storedFiles(server.dataDir, agency)).toEqual([]);
});

test("a payslip is listed for its worker and its agency alone", async () => {
  const { office, worker, customer, colleague, abroad } = await createNeighbours(server.url);
  const payslip = await addPayslip(office, worker);
  const ofWorker = `payslips?workerId=${worker.id}`;
  expect((await office.must.get(`/office/${ofWorker}`)).items).toEqual([payslip]);
  expect((await office.must.get(`/office/payslips?workerId=${colleague.id}`)).items).toEqual([]);
  expect((await abroad.office.must.get(`/office/${ofWorker}`)).items).toEqual([]);
  for (const other of [colleague, abroad.worker])
    expect((await other.must.get(`/${ofWorker}`)).items).toEqual([]);
  expect((await customer.get("/payslips")).status).toBe(403);
});

test("a payslip withdrawn by its agency is gone, with its file", async () => {
  const { agency, office, worker, abroad } = await createNeighbours(server.url);
  const { id, pdfUrl } = await addPayslip(office, worker);
  expect((await abroad.office.delete(`/office/payslips/${id}`)).status).toBe(404);
  expect((await office.delete(`/office/payslips/${id}`)).status).toBe(204);
  expect((await worker.must.get("/payslips")).items).toEqual([]);
  expect((await worker.get(pdfUrl)).status).toBe(404);
  expect(await storedFiles(server.dataDir, agency)).toEqual([]);
});
