import { expect, test } from "@playwright/test";
import {
  agency,
  assignment,
  company,
  openTab,
  signIn,
  tap,
  today,
  typeTimes,
  withPlacedWorker,
  worker,
} from "./steps";

withPlacedWorker();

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
  await page.getByTestId(`day-${today}`).click();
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
  await page.getByTestId(`day-${today}`).click();
  await tap(page, "Add an entry");
  await typeTimes(page, "11:00", "14:00");
  await tap(page, "Save as draft");
  await expect(page.getByText(/Overlaps your entry .*08:00–12:00/)).toBeVisible();
  expect((await worker.must.get("/hours")).items).toHaveLength(1);
});

test("check 5: reject and resubmit", async ({ page, context }) => {
  await worker.submit(assignment, { workDate: today });
  await signIn(page, company.contact);
  await openTab(page, "Approvals");
  await tap(page, "Reject");
  await tap(page, "Wrong site");
  await tap(page, "Reject");
  await expect.poll(async () => (await worker.must.get("/hours")).items[0].status).toBe("rejected");

  const phone = await signIn(await context.newPage(), worker);
  await phone.getByTestId(`day-${today}`).getByTestId("dot-rejected").click();
  await expect(phone.getByText("Wrong site")).toBeVisible();
  await tap(phone, "Edit and resubmit");
  await typeTimes(phone, "8", "15");
  await tap(phone, "Resubmit");
  await expect(phone.getByTestId("entry")).toContainText(/7\.00 h\s*Pending/);
});

test("check 8: customer scope, and a bulk approval in four taps", async ({ page }) => {
  await worker.submit(assignment, { note: "for company A" });
  await worker.submit(await (await agency.addCompany()).assign(worker), {
    workDate: "2026-01-07",
    note: "for company B",
  });
  await signIn(page, company.contact);
  await openTab(page, "Approvals");
  await expect(page.getByTestId("pending")).toHaveText([/for company A/]);
  for (const name of ["Select unflagged", "Approve 1"]) await tap(page, name);
  await tap(page.getByRole("dialog"), "Approve");
  await expect(page.getByText("Nothing to approve.")).toBeVisible();
  expect((await worker.must.get("/hours")).items.map(({ status }) => status)).toEqual([
    "approved",
    "pending",
  ]);
});
