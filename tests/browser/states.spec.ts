import { expect } from "@playwright/test";
import { addPayslip } from "../support/worker-files";
import {
  agency,
  button,
  choose,
  company,
  failCalls,
  holdCalls,
  openSettings,
  openTab,
  shown,
  signIn,
  tap,
  test,
  words,
  worker,
} from "./steps";

const inTab = (name) => (page) => openTab(page, name);
const after = (first, name) => async (page) => {
  await first(page);
  await tap(page, name);
};

async function openOrder(page) {
  await page.getByText("Warehouse").click();
}

async function openExpenseInbox(page) {
  await openTab(page, "Approvals");
  await choose(page, "Expenses");
}

// Who opens it, how, the call that fills it, and what it says once it has its answer.
const LISTS = {
  overview: ["worker", (page) => tap(page, "Hours overview"), "hours/months", "Pending"],
  expenses: ["worker", inTab("Expenses"), "expenses", "No expenses here."],
  payslips: ["worker", inTab("Payslips"), "payslips", "No payslips yet."],
  shifts: ["worker", inTab("Shifts"), "shifts", "No shifts this week."],
  documents: ["worker", inTab("Profile"), "documents", "Nothing added yet."],
  devices: ["worker", after(openSettings, "Signed-in devices"), "auth/sessions", "This device"],
  privacy: ["worker", after(openSettings, "Privacy"), "privacy-requests", "No requests."],
  order: ["customer", openOrder, "assignments", "Active"],
  inbox: ["customer", inTab("Approvals"), "hours", "Nothing to approve."],
  "expense inbox": ["customer", openExpenseInbox, "expenses", "Nothing to approve."],
  decided: ["customer", after(inTab("Approvals"), "Decided"), "hours", "Nothing found."],
};

async function openHome(page, role) {
  await signIn(page, role === "worker" ? worker : company.contact);
  await expect(
    words(page, role === "worker" ? "No hours registered this month." : "Warehouse"),
  ).toBeVisible();
}

// Tabs that are not in front are hidden from roles, and so a role finds only the screen in front.
const inFront = (page, text) =>
  page.locator(`:text-is("${text}"):not([aria-hidden=true] *)`).filter({ visible: true }).last();

for (const [name, [role, open, path, loaded]] of Object.entries(LISTS)) {
  test(`${name}: offline and not cached, loading, failed, and then loaded`, async ({ page, context }) => {
    await openHome(page, role);
    await context.setOffline(true);
    await open(page);
    await expect(inFront(page, "You are offline")).toBeVisible();
    await expect(inFront(page, "Not saved on this device")).toBeVisible();

    const calls = (url) => url.pathname === `/api/${path}`;
    const release = await holdCalls(page, calls);
    await context.setOffline(false);
    await expect(page.getByRole("progressbar")).toHaveCount(1);
    release({ status: 500 });
    await expect(inFront(page, "The server did not answer")).toBeVisible();

    await page.unroute(calls);
    await tap(page, "Try again");
    await expect(button(page, "Try again")).toHaveCount(0);
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await expect(inFront(page, loaded)).toBeVisible();
  });
}

test("a cached list stays readable offline, and when its refresh fails", async ({ page, context }) => {
  await addPayslip(agency.office, worker);
  await signIn(page, worker);
  await openTab(page, "Payslips");
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes("netAmount"));

  await failCalls(page, "**/api/**");
  await page.reload();
  await openTab(page, "Payslips");
  const payslip = shown(page.getByText("Net pay 18,250.50 DKK"));
  await expect(button(page, "Try again")).toBeVisible();
  await expect(payslip).toBeVisible();
  await context.setOffline(true);
  await expect(inFront(page, "You are offline")).toBeVisible();
  await expect(payslip).toBeVisible();
});
