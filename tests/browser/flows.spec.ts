import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import { TOTP } from "otpauth";
import { daysAfter } from "../../shared/rules/wall-clock";
import { PASSWORD } from "../support/agency";
import { fileForm } from "../support/http";
import {
  agency,
  assignment,
  company,
  fillSignIn,
  openTab,
  signIn,
  tap,
  today,
  typeTimes,
  withPlacedWorker,
  worker,
} from "./steps";

withPlacedWorker();

const ownHours = async () => (await worker.must.get("/hours?limit=500")).items;

test("checks 6 and 7: receipt required, and expense approval", async ({ page, context }) => {
  await signIn(page, worker);
  await openTab(page, "Expenses");
  await tap(page, "New expense");
  await page.getByLabel("Amount").fill("149,50");
  await tap(page, "Submit");
  await expect(page.getByText("Receipt required")).toBeVisible();
  await tap(page, "Photograph the receipt");
  await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  await tap(page, "Take photo");
  await expect(page.getByRole("button", { name: "Retake" })).toBeVisible();
  await tap(page, "Submit");
  await expect(page.getByText("149.50 DKK")).toBeVisible();

  const customer = await signIn(await context.newPage(), company.contact);
  await openTab(customer, "Approvals");
  await customer.getByRole("radio", { name: "Expenses" }).click();
  await tap(customer, "Approve");
  await expect(customer.getByTestId("pending")).toContainText("Approved");
  await expect.poll(async () => (await worker.must.get("/expenses")).items[0].status).toBe("approved");
});

test("check 9: a browser without a share sheet saves the payslip", async ({ page }) => {
  const fields = { workerId: worker.id, periodStart: "2026-01-01", periodEnd: "2026-01-31", netAmount: 100 };
  await agency.office.must.post("/office/payslips", fileForm("%PDF-1.4\n%%EOF\n", "payslip.pdf", fields));
  await signIn(page, worker);
  await openTab(page, "Payslips");
  await page.getByText("Net pay").click();
  const saved = page.waitForEvent("download", (file) => file.suggestedFilename().startsWith("payslip"));
  await tap(page, "Share");
  expect((await saved).suggestedFilename()).toMatch(/\.pdf$/);
});

test("check 10: candidate approval", async ({ page }) => {
  const candidate = await agency.addWorker();
  await company.assign(candidate, "candidate");
  await signIn(page, company.contact);
  await page.getByText("Warehouse").click();
  await page.getByText(candidate.fullName).click();
  await tap(page, "Approve");
  await expect(page.getByText("Approved", { exact: true }).filter({ visible: true })).toBeVisible();
});

test("check 12: data export request", async ({ page }) => {
  await signIn(page, company.contact);
  await openTab(page, "Settings");
  await tap(page, "Privacy");
  for (const shown of ["Requested", "You already have an open request of this kind"]) {
    await tap(page, "Request data export");
    await tap(page, "Send request");
    await expect(page.getByText(shown, { exact: true })).toBeVisible();
  }
});

test("two-factor asks for the code, and a dropped refresh reply signs nobody out", async ({ page }) => {
  const { secret } = await worker.must.post("/auth/2fa/setup", { method: "totp", password: PASSWORD });
  const code = (seconds) => new TOTP({ secret }).generate({ timestamp: Date.now() + seconds * 1000 });
  await worker.must.post("/auth/2fa/confirm", { code: code(0) });
  await signIn(page, worker);
  await page.getByLabel("6-digit code").fill(code(30));
  await expect(page.getByText("No hours registered this month.")).toBeVisible();

  await page.evaluate(() => {
    const key = Object.keys(sessionStorage).find((name) => name.endsWith("tokens"));
    sessionStorage[key] = sessionStorage[key].replace(/"accessToken":"[^"]+"/, '"accessToken":"expired"');
  });
  let refreshes = 0;
  await page.route("**/auth/refresh", async (route) => {
    const response = await route.fetch();
    await (refreshes++ ? route.fulfill({ response }) : route.abort());
  });
  await page.reload();
  await expect.poll(() => refreshes).toBeGreaterThan(1);
  await expect(page.getByText("No hours registered this month.")).toBeVisible();
});

test("an offline draft waits for its owner, unseen by the next user", async ({ page, context }) => {
  const colleague = await agency.addWorker();
  await signIn(page, worker);
  await page.getByTestId(`day-${today}`).click();
  await typeTimes(page, "8", "1315");
  await context.setOffline(true);
  await tap(page, "Save as draft");
  await expect(page.getByText("Not synced yet")).toBeVisible();
  await page.getByLabel(/back/i).click();

  async function handOverTo(user, warning) {
    await openTab(page, "Profile");
    await tap(page, "Settings");
    await tap(page, "Sign out");
    await expect(page.getByRole("dialog")).toContainText(warning);
    await tap(page.getByRole("dialog"), "Sign out");
    await expect(page.getByRole("button", { name: "Sign in" })).toBeDisabled();
    await context.setOffline(false);
    await fillSignIn(page, user);
  }
  await handOverTo(colleague, "1 draft has not synced");
  await expect(page.getByText("No hours registered this month.")).toBeVisible();
  await context.setOffline(true);
  await expect(page.locator("body")).not.toContainText(new RegExp(`5\\.25|${worker.fullName}`));
  expect(await ownHours()).toEqual([]);
  await handOverTo(worker, "Sign out?");
  await expect.poll(ownHours).toMatchObject([{ hours: 5.25, status: "draft" }]);
});

test("a planned shift is submitted in 2 taps", async ({ page }) => {
  const shift = { assignmentId: assignment.id, startsAt: `${today}T07:00:00Z`, endsAt: `${today}T15:00:00Z` };
  await agency.office.must.post("/office/shifts", shift);
  await signIn(page, worker);
  await page.getByTestId(`day-${today}`).click();
  await tap(page, "Submit");
  await expect.poll(ownHours).toMatchObject([{ hours: 8, status: "pending" }]);
});

test("300 unflagged entries are approved in 4 taps", async ({ page }) => {
  const items = [];
  for (let day = 0; day < 300; day++)
    items.push(await worker.draft(assignment, { workDate: daysAfter("2025-01-01", day) }));
  await worker.must.post("/hours/submit", { items });
  await signIn(page, company.contact);
  await openTab(page, "Approvals");
  await tap(page, "Select unflagged");
  expect(await page.locator("*").count()).toBeLessThan(2500);
  await tap(page, "Approve 300");
  await expect(page.getByRole("dialog")).toContainText("2400.00 h");
  await tap(page.getByRole("dialog"), "Approve");
  await expect(page.getByText("300 approved")).toBeVisible();
});

for (const colorScheme of ["light", "dark"]) {
  test(`the main screens meet WCAG AA at 320 px, ${colorScheme}`, async ({ browser }) => {
    await worker.submit(assignment, { workDate: today });
    const context = await browser.newContext({ colorScheme, viewport: { width: 320, height: 640 } });
    async function check(page, shown) {
      await expect(page.getByText(shown).filter({ visible: true }).first()).toBeVisible();
      const { violations } = await new AxeBuilder({ page })
        .withTags(["wcag2a", "wcag2aa", "wcag21aa"])
        .analyze();
      expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
    }
    const phone = await signIn(await context.newPage(), worker);
    await check(phone, "8.00 h");
    await phone.getByTestId(`day-${today}`).click();
    await tap(phone, "Add an entry");
    await check(phone, "New entry");
    const customer = await signIn(await context.newPage(), company.contact);
    await openTab(customer, "Approvals");
    await check(customer, "Registered");
    await context.close();
  });
}
