import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY_MS, HOUR_MS } from "@shared/limits";
import { keepHouse } from "@/server/jobs/housekeeping";
import { startJobs } from "@/server/jobs/runner";
import { createPlacement } from "../support/agency";
import { stopClockAt } from "../support/clock";
import { startTestServer } from "../support/test-server";
import { addDocument, addExpense, addPayslip, fileId, storedFiles, upload } from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("uploads attached to nothing, and files left by a crash, are deleted after a day", async () => {
  const { agency, office, worker, assignment } = await createPlacement(server.url);
  const document = await addDocument(worker);
  const replacement = await worker.must.put(`/documents/${document.id}`, {
    ...document,
    fileUrl: await upload(worker),
  });
  const attached = [
    replacement.fileUrl,
    (await addExpense(worker, assignment)).receiptUrl,
    (await addPayslip(office, worker)).pdfUrl,
  ];
  await upload(worker);
  for (const name of [randomUUID(), `${randomUUID()}.partial`])
    await writeFile(join(server.dataDir, "files", agency.id, name), "left");

  const now = Date.now();
  stopClockAt(now + 23 * HOUR_MS);
  await keepHouse(server.ctx);
  expect(await storedFiles(server.dataDir, agency)).toHaveLength(7);
  stopClockAt(now + 25 * HOUR_MS);
  await keepHouse(server.ctx);
  expect((await storedFiles(server.dataDir, agency)).sort()).toEqual(attached.map(fileId).sort());
  expect(await server.sql("select from media where owner_id = $1", [worker.id])).toHaveLength(3);
});

test("the files of an agency that this database does not know are left alone", async () => {
  const unknown = { id: randomUUID() };
  await mkdir(join(server.dataDir, "files", unknown.id), { recursive: true });
  await writeFile(join(server.dataDir, "files", unknown.id, "payslip"), "theirs");
  stopClockAt(Date.now() + 2 * DAY_MS);
  await keepHouse(server.ctx);
  expect(await storedFiles(server.dataDir, unknown)).toEqual(["payslip"]);
});

test("two sweeps at once do not trip over each other", async () => {
  const { agency, worker } = await createPlacement(server.url);
  await upload(worker);
  for (let count = 0; count < 100; count++)
    await writeFile(join(server.dataDir, "files", agency.id, randomUUID()), "left");
  const sweep = () => server.ctx.files.sweep(agency.id, new Set(), new Date(Date.now() + DAY_MS));
  await Promise.all([sweep(), sweep(), sweep(), sweep()]);
  expect(await storedFiles(server.dataDir, agency)).toEqual([]);
});

test("sessions are forgotten once they have been idle for 30 days, and not before", async () => {
  const { worker } = await createPlacement(server.url);
  const now = Date.now();
  for (const [days, left] of [
    [29, 1],
    [31, 0],
  ]) {
    stopClockAt(now + days * DAY_MS);
    await keepHouse(server.ctx);
    expect(await server.sql("select from sessions where user_id = $1", [worker.id])).toHaveLength(left);
  }
});

test("a running server keeps house by itself", async () => {
  const { agency, worker } = await createPlacement(server.url);
  await upload(worker);
  await server.sql("update media set uploaded_at = uploaded_at - interval '25 hours' where owner_id = $1", [
    worker.id,
  ]);
  const stop = startJobs(server.ctx);
  await expect
    .poll(() => storedFiles(server.dataDir, agency), { timeout: 20_000 })
    .toEqual([])
    .finally(stop);
});
