import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { addShift, bindDevice, shiftTimes } from "../support/pushes";
import { addPayslip, pdf } from "../support/worker-files";
import {
  agency,
  assignment,
  choose,
  company,
  confirm,
  fcm,
  fill,
  openDay,
  openInbox,
  openTab,
  ownHours,
  photographReceipt,
  signIn,
  tap,
  test,
  today,
  typeTimes,
  words,
  worker,
} from "./steps";

test("check 1: sign-in with company code", async ({ page }) => {
  await signIn(page, worker);
  await expect(page.getByRole("tab", { name: "Hours" })).toHaveAttribute("aria-selected", "true");
  await expect(page.getByText("No hours registered this month.")).toBeVisible();
});

test("check 2: unknown company code", async ({ page }) => {
  await signIn(page, worker, "NOSUCH");
  await expect(page.getByText("Unknown company code")).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

test("check 3: hours calculation", async ({ page }) => {
  await signIn(page, worker);
  await openDay(page);
  await typeTimes(page, "22", "0600", "30");
  await tap(page, "Submit");
  await expect(page.getByTestId("entry")).toContainText(/7\.50 h\s*Pending/);
  await page.reload();
  await expect(page.getByTestId(`day-${today}`).getByTestId("dot-pending")).toHaveCSS(
    "background-color",
    "rgb(180, 83, 9)",
  );
});

test("check 4: overlap rejected", async ({ page }) => {
  await worker.draft(assignment, { workDate: today, endTime: "12:00" });
  await signIn(page, worker);
  await openDay(page);
  await tap(page, "Add an entry");
  await typeTimes(page, "11:00", "14:00");
  await tap(page, "Save as draft");
  await expect(page.getByText(/Overlaps your entry .*08:00–12:00/)).toBeVisible();
  expect(await ownHours()).toHaveLength(1);
});

test("check 5: reject and resubmit", async ({ page, context }) => {
  await worker.submit(assignment, { workDate: today });
  await openInbox(page);
  await tap(page, "Reject");
  await tap(page, "Wrong site");
  await tap(page, "Reject");
  await expect.poll(ownHours).toMatchObject([{ status: "rejected" }]);

  const phone = await signIn(await context.newPage(), worker);
  await phone.getByTestId(`day-${today}`).getByTestId("dot-rejected").click();
  await expect(phone.getByText("Wrong site")).toBeVisible();
  await tap(phone, "Edit and resubmit");
  await typeTimes(phone, "8", "15");
  await tap(phone, "Resubmit");
  await expect(phone.getByTestId("entry")).toContainText(/7\.00 h\s*Pending/);
});

async function beginExpense(page) {
  await signIn(page, worker);
  await openTab(page, "Expenses");
  await tap(page, "New expense");
  await fill(page, { Amount: "149,50" });
}

test("check 6: receipt required", async ({ page }) => {
  await beginExpense(page);
  await tap(page, "Submit");
  await expect(page.getByText("Receipt required")).toBeVisible();
  expect((await worker.must.get("/expenses")).items).toEqual([]);
});

test("check 7: expense approval", async ({ page, context }) => {
  await beginExpense(page);
  await photographReceipt(page);
  await tap(page, "Submit");
  await expect(page.getByTestId("expense")).toContainText(/149\.50 DKK\s*Pending/);

  const customer = await openInbox(await context.newPage());
  await choose(customer, "Expenses");
  const approved = customer.waitForResponse("**/approve");
  await tap(customer, "Approve");
  await approved;
  await expect(customer.getByTestId("pending")).toContainText("Approved");
  await page.reload();
  await openTab(page, "Expenses");
  await expect(page.getByTestId("expense")).toContainText(/149\.50 DKK\s*Approved/);
});

test("check 8: customer scope", async ({ page }) => {
  await worker.submit(assignment, { note: "for company A" });
  await worker.submit(await (await agency.addCompany()).assign(worker), {
    workDate: "2026-01-07",
    note: "for company B",
  });
  await openInbox(page);
  await expect(page.getByTestId("pending")).toHaveText([/for company A/]);
  for (const name of ["Select all", "Approve 1"]) await tap(page, name);
  await confirm(page, "Approve");
  await expect(page.getByText("Nothing to approve.")).toBeVisible();
  expect(await ownHours()).toMatchObject([{ status: "approved" }, { status: "pending" }]);
});

// The phone's share sheet is in tests/phone/files.test.tsx.
test("check 9: share payslip, which a browser without a share sheet saves", async ({ page }) => {
  await addPayslip(agency.office, worker, {}, pdf("January"));
  await signIn(page, worker);
  await openTab(page, "Payslips");
  await page.getByText("Net pay").click();
  const saving = page.waitForEvent("download", (file) => file.suggestedFilename().startsWith("payslip"));
  await tap(page, "Share");
  const saved = await saving;
  expect(saved.suggestedFilename()).toBe("payslip-2026-01-31.pdf");
  expect(await readFile(await saved.path())).toEqual(pdf("January"));
});

test("check 10: candidate approval", async ({ page }) => {
  const candidate = await agency.addWorker();
  await company.assign(candidate, "candidate");
  await signIn(page, company.contact);
  await page.getByText("Warehouse").click();
  await page.getByText(candidate.fullName).click();
  await tap(page, "Approve");
  await expect(words(page, "Workers")).toBeVisible();
  await expect(words(page, "Approved")).toBeVisible();
});

test("check 11: shift notifications off", async ({ page }) => {
  const token = await bindDevice(worker, { shiftReminders: false });
  await signIn(page, worker);
  await openTab(page, "Shifts");
  const bell = page.getByRole("switch", { name: "Shift notifications" });

  await bell.click();
  await expect(page.getByText("Shift notifications are on")).toBeVisible();
  await addShift(agency.office, assignment, shiftTimes(48));
  await expect.poll(() => fcm.pushesTo(token)).toHaveLength(1);

  await bell.click();
  await expect(page.getByText("Shift notifications are off")).toBeVisible();
  // The customer hears of the same shifts, which shows that the queue has come past the first.
  const witness = await bindDevice(company.contact);
  for (const count of [1, 2]) {
    await addShift(agency.office, assignment, shiftTimes(48 + 24 * count));
    await expect.poll(() => fcm.pushesTo(witness).length).toBeGreaterThanOrEqual(count);
  }
  expect(fcm.pushesTo(token)).toHaveLength(1);
});

test("check 12: data export request", async ({ page }) => {
  await signIn(page, company.contact);
  await openTab(page, "Settings");
  await tap(page, "Privacy");
  for (const outcome of ["Requested", "You already have an open request of this kind"]) {
    await tap(page, "Request data export");
    await confirm(page, "Send request");
    await expect(words(page, outcome)).toBeVisible();
  }
});
