import { unzipSync } from "fflate";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { DAY_MS } from "@shared/limits";
import { keepHouse } from "@/server/jobs/housekeeping";
import { createPlacement } from "../support/agency";
import { signedInAgain, stopClockAt } from "../support/clock";
import { addSettledWorker, askFor, carryOut, complete, turnOnAuthenticator } from "../support/privacy";
import { startTestServer } from "../support/test-server";
import { createNeighbours, fileId, pdf, storedFiles } from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function exportOf(office, user) {
  const { headers, bytes } = await user.get((await carryOut(office, user, "export")).resultUrl);
  expect(headers.get("content-type")).toBe("application/zip");
  const files = Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [name, Buffer.from(content)]),
  );
  return { files, data: JSON.parse(files["data.json"]), text: Object.values(files).join() };
}

test("a request shows as requested, and a second of its kind is refused while it is open", async () => {
  const { office, worker } = await createPlacement(server.url);
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => worker.post("/privacy-requests", { kind: "export" })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
  const { items } = await worker.must.get("/privacy-requests");
  expect(items).toMatchObject([{ kind: "export", status: "requested", resultUrl: null }]);
  const refused = replies.find(({ status }) => status === 409);
  expect(refused.body.error).toMatchObject({ code: "duplicate_request", current: items[0] });

  expect((await askFor(worker, "deletion")).status).toBe("requested");
  await complete(office, items[0]);
  expect((await askFor(worker, "export")).status).toBe("requested");
});

test("a refusal carries a reason that the user sees, and is final", async () => {
  const { office, worker } = await createPlacement(server.url);
  const request = await askFor(worker, "deletion");
  const refuse = (reason) => office.post(`/office/privacy-requests/${request.id}/refuse`, { reason });
  expect((await refuse(" ")).code).toBe("reason_length");
  await refuse("You are still employed");
  expect((await complete(office, request)).code).toBe("wrong_state");
  expect((await worker.must.get("/privacy-requests")).items).toMatchObject([
    { status: "refused", refusalReason: "You are still employed" },
  ]);
});

test("a worker's export holds their records and files, no credentials, and nobody else's", async () => {
  const placement = await createPlacement(server.url);
  const { worker, expense, payslip, erased, kept } = await addSettledWorker(placement, "own");
  const other = await addSettledWorker(placement, "other");
  const secret = await turnOnAuthenticator(worker);
  const { files, data, text } = await exportOf(placement.office, worker);

  expect(data).toMatchObject({
    profile: { fullName: kept, address: erased, twoFactorMethod: "totp" },
    notifications: { shiftReminders: true },
    assignments: [{ orderTitle: "Warehouse", companyName: placement.company.name }],
    expenses: [{ amount: 149.5, status: "approved", mediaId: fileId(expense.receiptUrl) }],
    payslips: [{ netAmount: 18250.5 }],
    cvEntries: [{ title: erased }],
    documents: [{ name: erased }],
    shifts: [{ site: "Køge" }],
    attendance: [{ status: "late" }],
    privacyRequests: [{ kind: "export" }],
  });
  expect(data.hours.map(({ status }) => status)).toEqual(["draft", "approved", "rejected"]);
  expect(data.hoursHistory.map(({ action }) => action)).toContain("approved");
  expect(files).toEqual({
    "data.json": expect.any(Buffer),
    [`files/${data.documents[0].mediaId}.pdf`]: pdf(erased),
    [`files/${fileId(payslip.pdfUrl)}.pdf`]: pdf(kept),
    [`files/${fileId(expense.receiptUrl)}.jpg`]: (await worker.get(expense.receiptUrl)).bytes,
  });
  for (const foreign of ["other-", other.worker.id, placement.customer.fullName, "$argon2", secret, "Hash"])
    expect(text).not.toContain(foreign);
});

test("a customer's export holds the account and nothing about workers", async () => {
  const placement = await createPlacement(server.url);
  const { worker } = await addSettledWorker(placement, "decided");
  const { files, data, text } = await exportOf(placement.office, placement.customer);
  expect([Object.keys(files), data.profile.id]).toEqual([["data.json"], placement.customer.id]);
  expect(text).not.toMatch(new RegExp(`decided-|${worker.id}`));
});

test("an export can be downloaded for 7 days, and its file is then removed", async () => {
  const { agency, office, worker } = await createPlacement(server.url);
  const completedAt = Date.now();
  stopClockAt(completedAt);
  const { id, resultUrl } = await carryOut(office, worker, "export");
  for (const [age, status, listed, files] of [
    [7 * DAY_MS - 1, 200, resultUrl, [id]],
    [7 * DAY_MS, 404, null, []],
  ]) {
    stopClockAt(completedAt + age);
    const later = await signedInAgain(server.url, agency, worker);
    expect((await later.get(resultUrl)).status).toBe(status);
    expect((await later.must.get("/privacy-requests")).items).toMatchObject([
      { status: "completed", resultUrl: listed },
    ]);
    await keepHouse(server.ctx);
    expect(await storedFiles(server.dataDir, agency)).toEqual(files);
  }
});

test("an export whose user is deleted while it is being written leaves no file", async () => {
  const { agency, office, worker } = await createPlacement(server.url);
  const { write } = server.ctx.files;
  const writing = vi.spyOn(server.ctx.files, "write").mockImplementationOnce(async (...parts) => {
    await carryOut(office, worker, "deletion");
    await write(...parts);
  });
  onTestFinished(() => writing.mockRestore());
  expect((await complete(office, await askFor(worker, "export"))).code).toBe("wrong_state");
  expect(await storedFiles(server.dataDir, agency)).toEqual([]);
});

test("requests and exports are hidden from other users and agencies", async () => {
  const { office, worker, customer, abroad, strangers } = await createNeighbours(server.url);
  const { resultUrl } = await carryOut(office, worker, "export");
  const deletion = await askFor(worker, "deletion");
  for (const other of [customer, ...strangers]) {
    expect((await other.must.get("/privacy-requests")).items).toEqual([]);
    expect((await other.get(resultUrl)).status).toBe(404);
  }
  expect((await abroad.office.must.get("/office/privacy-requests")).items).toEqual([]);
  for (const verb of ["complete", "refuse"]) {
    const path = `/office/privacy-requests/${deletion.id}/${verb}`;
    expect((await abroad.office.post(path, { reason: "Not ours" })).status).toBe(404);
    expect((await worker.post(path, { reason: "My own" })).status).toBe(401);
  }
  expect((await office.must.get("/office/privacy-requests?status=requested")).items).toEqual([deletion]);
});
