import { expect } from "@playwright/test";
import { LIMITS } from "../../shared/limits";
import { daysAfter } from "../../shared/rules/wall-clock";
import { seen } from "../support/agency";
import { addShift, shiftTimes } from "../support/pushes";
import { addCvEntry, addDocument, addExpense, pdf } from "../support/worker-files";
import {
  agency,
  assignment,
  button,
  choose,
  company,
  confirm,
  failCalls,
  field,
  fill,
  goBack,
  openInbox,
  openSettings,
  openTab,
  photographReceipt,
  planShift,
  signIn,
  tap,
  test,
  today,
  words,
  worker,
} from "./steps";

const listed = async (path) => (await worker.must.get(path)).items;

async function openWorkerTab(page, name) {
  await signIn(page, worker);
  await openTab(page, name);
}

test("a failed expense keeps what was typed and its photo, and is saved once", async ({ page }) => {
  await openWorkerTab(page, "Expenses");
  await tap(page, "New expense");
  await photographReceipt(page);
  await fill(page, { Amount: "100000.01", Description: "Taxi" });
  await tap(page, "Submit");
  await expect(page.getByText("at most 100,000")).toBeVisible();
  await fill(page, { Amount: "286" });

  const mend = await failCalls(page, "**/api/media");
  await tap(page, "Submit");
  await expect(words(page, "The server did not answer")).toBeVisible();
  expect(await listed("/expenses")).toEqual([]);
  await mend();
  await tap(page, "Try again");
  await expect(page.getByTestId("expense")).toHaveText([/286\.00 DKK.*Taxi/]);
});

test("a rejected expense is found by its status, edited and resubmitted", async ({ page }) => {
  await addExpense(worker, assignment, { amount: 20 });
  const expense = await addExpense(worker, assignment);
  await company.contact.must.post(`/expenses/${expense.id}/reject`, { ...seen(expense), reason: "Too much" });
  await openWorkerTab(page, "Expenses");
  await choose(page, "Rejected");
  await expect(page.getByTestId("expense")).toHaveText([/149\.50 DKK.*Too much/]);
  await tap(page, "Edit expense");
  await fill(page, { Amount: "99" });
  await tap(page, "Resubmit");
  await expect(words(page, "No expenses here.")).toBeVisible();
  expect(await worker.must.get(`/expenses/${expense.id}`)).toMatchObject({ amount: 99, status: "pending" });
});

test("a customer opens a receipt, and approves expenses together, with each currency apart", async ({
  page,
}) => {
  await addExpense(worker, assignment);
  await addExpense(worker, assignment, { amount: 20, currency: "EUR" });
  await openInbox(page);
  await choose(page, "Expenses");
  await button(page, "View receipt").first().click();
  await expect(page.getByRole("img", { name: "Receipt" })).toHaveJSProperty("naturalWidth", 40);
  await goBack(page);
  for (const name of ["Select all", "Approve 2"]) await tap(page, name);
  await expect(page.getByRole("dialog")).toContainText(/149\.50 DKK \+ 20\.00 EUR|20\.00 EUR \+ 149\.50 DKK/);
  await confirm(page, "Approve");
  await expect(words(page, "Nothing to approve.")).toBeVisible();
});

test("details and work history are edited, and show on going back", async ({ page }) => {
  await openWorkerTab(page, "Profile");
  await tap(page, "Edit details");
  await fill(page, { Name: "Søren <b>Ø</b>", Phone: "not a number", Summary: "Nights and weekends" });
  await tap(page, "Save");
  await expect(page.getByText("Type a number such as")).toBeVisible();
  await fill(page, { Phone: "20 00 00 00" });
  await tap(page, "Save");
  await expect(words(page, "Søren <b>Ø</b>").last()).toBeVisible();

  await tap(page, "Add a job");
  await fill(page, { Title: "Picker", "From (optional)": "2024-05-01", "To (optional)": "2023-05-01" });
  await tap(page, "Save");
  await expect(words(page, "The end is before the start")).toBeVisible();
  await fill(page, { "To (optional)": "" });
  await tap(page, "Save");
  await words(page, "From 1 May 2024").click();
  await tap(page, "Delete");
  await confirm(page, "Delete");
  await expect(words(page, "Nothing added yet.")).toHaveCount(4);
});

test("an oversized or mistyped document is refused, and the form keeps its contents", async ({ page }) => {
  async function pick(buffer) {
    const choosing = page.waitForEvent("filechooser");
    await tap(page, "Choose a file");
    await (await choosing).setFiles({ name: "Truckbevis.pdf", mimeType: "application/pdf", buffer });
  }
  await openWorkerTab(page, "Profile");
  await tap(page, "Add a document");
  await fill(page, { "Expiry date (optional)": daysAfter(today, 30) });
  await pick(pdf("Large", LIMITS.fileBytes + 1));
  await expect(words(page, "The file is larger than 10 MB")).toBeVisible();

  await pick(Buffer.from("Only named as a PDF"));
  await expect(field(page, "Name")).toHaveValue("Truckbevis");
  await tap(page, "Save");
  await expect(words(page, "The file must be a JPEG, PNG or PDF")).toBeVisible();

  await pick(pdf("Largest", LIMITS.fileBytes));
  await tap(page, "Save");
  await page.getByRole("button", { name: /Truckbevis.*Expires soon/ }).click();
  await tap(page, "Delete");
  await confirm(page, "Delete");
  await expect.poll(() => listed("/documents")).toEqual([]);
});

test("a candidate shows skills and certificates but no ID, and is rejected with a reason", async ({
  page,
}) => {
  const candidate = await agency.addWorker();
  await company.assign(candidate, "candidate");
  await addCvEntry(candidate);
  await addDocument(candidate, { expiresOn: "2025-01-01" });
  await addDocument(candidate, { type: "id", name: "Passport" });
  await signIn(page, company.contact);
  await page.getByText("1 candidate to review").click();
  await page.getByText(candidate.fullName).click();
  await expect(words(page, "Forklift")).toBeVisible();
  await expect(page.getByRole("button", { name: /Forklift licence.*Expired/ })).toBeVisible();
  await expect(page.getByText("Passport")).toHaveCount(0);

  await tap(page, "Reject");
  await fill(page, { "Reason for rejecting": "The licence has expired" });
  await tap(page, "Reject");
  await expect(words(page, "Workers")).toBeVisible();
  await expect(words(page, "The licence has expired")).toBeVisible();
});

test("attendance is reported with a note and overwritten, but not before the shift", async ({ page }) => {
  const shift = await addShift(agency.office, assignment, shiftTimes(0));
  await planShift(daysAfter(today, 7));
  const reported = async () =>
    (await company.contact.must.get(`/attendance?shiftId=${shift.id}`)).items[0].attendance;
  await signIn(page, company.contact);
  await openTab(page, "Shifts");
  await words(page, worker.fullName).click();
  await choose(page, "Absent");
  await expect.poll(reported).toMatchObject({ status: "absent", note: null });
  await fill(page, { "Note (optional)": "Came at ten" });
  await choose(page, "Late");
  await expect.poll(reported).toMatchObject({ status: "late", note: "Came at ten" });
  await expect(button(page, "Save the note")).toHaveCount(0);

  await goBack(page);
  await tap(page, "Next week");
  await words(page, worker.fullName).click();
  await expect(page.getByText("Attendance can be reported from the shift's start")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Present" })).toBeDisabled();
});

test("a completed export downloads, and a completed deletion signs the user out", async ({ page }) => {
  const complete = ({ id }) => agency.office.must.post(`/office/privacy-requests/${id}/complete`);
  await complete(await worker.must.post("/privacy-requests", { kind: "export" }));
  await signIn(page, worker);
  await openSettings(page);
  await tap(page, "Privacy");
  const saving = page.waitForEvent("download");
  await tap(page, "Download");
  expect((await saving).suggestedFilename()).toMatch(/\.zip$/);

  await tap(page, "Request deletion");
  await expect(page.getByRole("dialog")).toContainText(
    "keep decided hours, expenses and payslips for five years",
  );
  await confirm(page, "Send request");
  await expect(words(page, "Requested")).toBeVisible();
  await complete((await listed("/privacy-requests")).find(({ kind }) => kind === "deletion"));
  await page.reload();
  await expect(button(page, "Sign in")).toBeVisible();
});
