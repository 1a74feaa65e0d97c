import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement } from "../support/agency";
import { startTestServer } from "../support/test-server";
import {
  addCvEntry,
  addDocument,
  addExpense,
  createNeighbours,
  storedFiles,
  upload,
} from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("a worker edits name, phone, address and summary, and cannot edit their role", async () => {
  const { worker } = await createPlacement(server.url);
  const details = {
    fullName: "Łucja Søgård",
    phone: "+45 20 30 40 50",
    address: "Åvej 1",
    summary: "Nights",
  };
  await worker.must.patch("/me", { ...details, role: "customer", employeeNumber: "1" });
  await worker.must.patch("/me", { language: "en" });
  expect(await worker.must.get("/me")).toMatchObject({ ...details, role: "worker", employeeNumber: null });
});

test("a CV entry is added once however often it is sent, and can be edited and deleted", async () => {
  const { worker } = await createPlacement(server.url);
  const job = { kind: "experience", title: "Picker", organisation: "Lager ApS", fromDate: "2023-01-01" };
  const entry = await addCvEntry(worker, job);
  const path = `/cv-entries/${entry.id}`;
  expect(await worker.must.put(path, job)).toEqual({
    ...job,
    id: entry.id,
    workerId: worker.id,
    toDate: null,
  });

  const reversed = await worker.put(path, { ...job, toDate: "2022-12-31" });
  expect(reversed.body.error).toMatchObject({ code: "dates_reversed", field: "toDate" });
  expect((await worker.put(path, { ...job, title: " " })).body.error.field).toBe("title");
  await worker.must.put(path, { ...job, organisation: "", toDate: "2024-06-30" });
  expect((await worker.must.get("/cv-entries")).items).toEqual([
    { ...entry, organisation: null, toDate: "2024-06-30" },
  ]);

  await worker.must.delete(path);
  expect((await worker.must.get("/cv-entries")).items).toEqual([]);
});

test("a document has a type and an expiry date, and deleting it deletes its file", async () => {
  const { agency, worker } = await createPlacement(server.url);
  const document = await addDocument(worker, { expiresOn: "2030-05-01" });
  const path = `/documents/${document.id}`;
  expect(document).toMatchObject({
    type: "certificate",
    expiresOn: "2030-05-01",
    fileType: "application/pdf",
  });
  await worker.must.put(path, { ...document, type: "other", expiresOn: null });
  expect((await worker.must.get("/documents")).items).toEqual([
    { ...document, type: "other", expiresOn: null },
  ]);

  await worker.must.delete(path);
  expect((await worker.must.get("/documents")).items).toEqual([]);
  expect((await worker.get(document.fileUrl)).status).toBe(404);
  expect(await storedFiles(server.dataDir, agency)).toEqual([]);
});

test("deleting a document keeps a file that is also a receipt", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const { receiptUrl } = await addExpense(worker, assignment);
  const document = await addDocument(worker, { fileUrl: receiptUrl });
  await worker.must.delete(`/documents/${document.id}`);
  expect((await customer.get(receiptUrl)).status).toBe(200);
});

test.each([
  ["cv-entries", addCvEntry],
  ["documents", addDocument],
])("%s are their worker's alone", async (resource, add) => {
  const { worker, customer, colleague, abroad } = await createNeighbours(server.url);
  const record = await add(worker);
  const path = `/${resource}/${record.id}`;
  for (const other of [colleague, abroad.worker]) {
    const theirs = { ...record, title: "Taken", name: "Taken", fileUrl: await upload(other) };
    expect((await other.must.get(`/${resource}`)).items).toEqual([]);
    expect([(await other.put(path, theirs)).status, (await other.delete(path)).status]).toEqual([404, 404]);
    expect((await other.must.put(`/${resource}/${randomUUID()}`, theirs)).workerId).toBe(other.id);
  }
  expect((await customer.get(`/${resource}`)).status).toBe(403);
  expect((await worker.must.get(`/${resource}`)).items).toEqual([record]);
});
