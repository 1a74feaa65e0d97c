import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { TOTP } from "otpauth";
import { PASSWORD, seen } from "./agency";
import { addShift, bindDevice, shiftTimes } from "./pushes";
import { addCvEntry, addDocument, addExpense, addPayslip, pdf } from "./worker-files";

export const askFor = (user, kind) => user.must.post("/privacy-requests", { kind });

export const complete = (office, request) => office.post(`/office/privacy-requests/${request.id}/complete`);

export async function carryOut(office, user, kind) {
  return office.must.post(`/office/privacy-requests/${(await askFor(user, kind)).id}/complete`);
}

/** Gives the authenticator's secret. */
export async function turnOnAuthenticator(user) {
  const { secret } = await user.must.post("/auth/2fa/setup", { method: "totp", password: PASSWORD });
  await user.must.post("/auth/2fa/confirm", { code: new TOTP({ secret }).generate() });
  return secret;
}

/**
 * A worker with one of everything and nothing left to settle. Each text that a deletion erases holds
 * `${tag}-erased`, and each that the law has us keep holds `${tag}-kept`.
 */
export async function addSettledWorker({ agency, office, company, customer }, tag, fields = {}) {
  const [erased, kept] = [`${tag}-erased`, `${tag}-kept`];
  const names = { username: erased, email: `${erased}@example.test`, fullName: kept, employeeNumber: kept };
  const worker = await agency.addWorker({ ...names, ...fields });
  const assignment = await company.assign(worker);
  await worker.must.patch("/me", { address: erased, summary: erased });
  await agency.signIn(erased, PASSWORD, { deviceName: erased });
  await agency.signIn(erased, "a wrong password");
  await bindDevice(worker, { pushToken: erased });
  await addCvEntry(worker, { title: erased, organisation: erased });
  await addDocument(worker, { type: "id", name: erased }, pdf(erased));
  const shift = await addShift(office, assignment, shiftTimes(-2));
  await customer.must.put(`/attendance/${shift.id}`, { status: "late", note: erased });

  await worker.draft(assignment, { workDate: "2026-01-02", note: erased });
  const thrownAway = await worker.draft(assignment, { workDate: "2026-01-03", note: erased });
  await worker.must.delete(`/hours/${thrownAway.id}`);
  const first = await worker.draft(assignment, { note: erased });
  const reworded = await worker.must.put(`/hours/${first.id}`, { ...first, note: kept });
  const entry = await worker.must.post(`/hours/${first.id}/submit`, seen(reworded));
  await customer.must.post(`/hours/${entry.id}/approve`, seen(entry));
  const wrong = await worker.submit(assignment, { workDate: "2026-01-06", note: kept });
  const rejected = await customer.must.post(`/hours/${wrong.id}/reject`, { ...seen(wrong), reason: kept });
  await worker.must.put(`/hours/${wrong.id}`, { ...rejected, note: erased });

  const expense = await addExpense(worker, assignment, { description: kept });
  await customer.must.post(`/expenses/${expense.id}/approve`, seen(expense));
  const payslip = await addPayslip(office, worker, {}, pdf(kept));
  const run = await office.must.post("/office/payroll-runs", { through: "2026-01-31" });
  return { worker, assignment, entry, expense, payslip, run, erased, kept };
}

/** The text of every row of every table, the queue's included, and of every stored file. */
export async function everythingStored(server) {
  const tables = await server.sql(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname !~ '^(pg_|information_schema)'",
  );
  const texts = [];
  for (const { name } of tables)
    for (const { text } of await server.sql(`select t::text as text from ${name} t`))
      texts.push(`${name} ${text}`);
  for (const entry of await readdir(server.dataDir, { recursive: true, withFileTypes: true }))
    if (entry.isFile())
      texts.push(`file ${entry.name} ${await readFile(join(entry.parentPath, entry.name), "latin1")}`);
  return texts;
}

export const storedWith = async (server, words) =>
  (await everythingStored(server)).filter((text) => text.includes(words)).sort();
