import { expect } from "@playwright/test";
import { daysAfter } from "../../shared/rules/wall-clock";
import { seen } from "../support/agency";
import {
  agency,
  assignment,
  button,
  choose,
  company,
  confirm,
  field,
  fill,
  goBack,
  holdCalls,
  openInbox,
  openTab,
  ownHours,
  planShift,
  rejected,
  shown,
  tap,
  test,
  words,
  worker,
} from "./steps";

const cards = (page) => page.getByTestId("pending");

async function submitDays(count) {
  const items = [];
  for (let day = 0; day < count; day++)
    items.push(await worker.draft(assignment, { workDate: daysAfter("2025-01-01", day) }));
  await worker.must.post("/hours/submit", { items });
}

test("300 unflagged entries are approved in 4 taps", async ({ page }) => {
  await submitDays(300);
  await openInbox(page);
  await tap(page, "Select unflagged");
  expect(await page.locator("*").count()).toBeLessThan(2500);
  await tap(page, "Approve 300");
  await expect(page.getByRole("dialog")).toContainText(/300 entries.*2400\.00 h/);
  await confirm(page, "Approve");
  await expect(page.getByRole("status")).toContainText("300 approved");
  await expect(words(page, "Nothing to approve.")).toBeVisible();
});

test("a long inbox draws few rows, also behind another screen or tab", async ({ page }) => {
  await submitDays(200);
  await openInbox(page);
  await expect(button(page, "Select all")).toBeEnabled();
  await tap(page, "Decided");
  await expect(words(page, "Nothing found.")).toBeVisible();
  expect(await cards(page).count()).toBeLessThan(20);
  await goBack(page);
  await openTab(page, "Shifts");
  await expect(words(page, "No shifts this week.")).toBeVisible();
  expect(await cards(page).count()).toBeLessThan(20);
});

test("flagged entries are left for a look, with the plan and what changed", async ({ page }) => {
  const { startTime, endTime } = await planShift("2026-01-05");
  for (const date of ["2026-01-06", "2026-01-07"]) await planShift(date);
  await worker.submit(assignment, { startTime, endTime });
  await worker.submit(assignment, { workDate: "2026-01-06", startTime, endTime: "18:00" });
  const first = await rejected({ workDate: "2026-01-07", startTime, endTime });
  const mended = await worker.must.put(`/hours/${first.id}`, { ...first, breakMinutes: 30 });
  await worker.must.post(`/hours/${first.id}/submit`, seen(mended));

  await openInbox(page);
  await expect(page.getByRole("tab", { name: "Approvals, 3 waiting" })).toContainText("3");
  await expect(words(page, "3 entries · 25.50 h")).toBeVisible();
  for (const name of ["Select unflagged", "Approve 1"]) await tap(page, name);
  await confirm(page, "Approve");
  await expect(cards(page)).toHaveCount(2);
  await expect(cards(page).filter({ hasText: "6 Jan" })).toContainText(
    /Registered08:00–18:00Planned08:00–16:00.*Over 15 minutes off the plan/,
  );
  await expect(cards(page).filter({ hasText: "7 Jan" })).toContainText("Resubmitted: break was 0 min");
  await expect(page.getByRole("tab", { name: "Approvals, 2 waiting" })).toBeVisible();
});

test("a worker's box selects all of theirs and nobody else's, and shows a partial choice", async ({
  page,
}) => {
  await submitDays(2);
  const colleague = await agency.addWorker({ fullName: "Åse Sidst" });
  await colleague.submit(await company.assign(colleague));
  await openInbox(page);
  const box = page.getByRole("checkbox", { name: `Select all from ${worker.fullName}` });
  await page.getByRole("checkbox", { name: "Select Wed 1 Jan" }).click();
  await expect(box).toHaveAttribute("aria-checked", "mixed");
  await box.click();
  await expect(button(page, "Approve 2")).toBeVisible();
  await box.click();
  await expect(button(page, "Clear")).toHaveCount(0);
});

test("Approve shows before the server replies, and is put back when it fails", async ({ page }) => {
  await worker.submit(assignment);
  const release = await holdCalls(page, "**/approve");
  await openInbox(page);
  await tap(page, "Approve");
  await expect(cards(page)).toContainText("Approved");

  release({ status: 503 });
  await expect(page.getByRole("status")).toContainText("Not saved. The server did not answer.");
  await expect(button(cards(page), "Approve")).toBeVisible();
  expect(await ownHours()).toMatchObject([{ status: "pending" }]);

  await page.unroute("**/approve");
  await tap(cards(page), "Try again");
  await expect.poll(ownHours).toMatchObject([{ status: "approved" }]);
});

test("a rejection needs a reason, which outlasts being offline", async ({ page, context }) => {
  await worker.submit(assignment);
  await openInbox(page);
  await tap(page, "Reject");
  await tap(page, "Reject");
  await expect(words(page, "Give a reason of 3 to 500 characters")).toBeVisible();
  await fill(page, { "Reason for rejecting": "Went home at noon" });
  await context.setOffline(true);
  await tap(page, "Reject");
  await expect(cards(page)).toContainText("You are offline");

  await context.setOffline(false);
  await tap(page, "Reject");
  await expect(field(page, "Reason for rejecting")).toHaveValue("Went home at noon");
  await tap(page, "Reject");
  await expect.poll(ownHours).toMatchObject([{ rejectReason: "Went home at noon" }]);
});

test("selecting all leaves out an entry that is being rejected", async ({ page }) => {
  await submitDays(2);
  await openInbox(page);
  await tap(cards(page).filter({ hasText: "Wed 1 Jan" }), "Reject");
  for (const name of ["Select all", "Approve 1"]) await tap(page, name);
  await confirm(page, "Approve");
  await expect.poll(ownHours).toMatchObject([{ status: "pending" }, { status: "approved" }]);
});

test("a colleague who decided first is named, alone and in a bulk's count", async ({ page }) => {
  await submitDays(3);
  const colleague = await company.addContact({ fullName: "Karen Lund" });
  await openInbox(page);
  await expect(words(page, "3 entries · 24.00 h")).toBeVisible();
  for (const entry of (await ownHours()).slice(0, 2))
    await colleague.must.post(`/hours/${entry.id}/reject`, { ...seen(entry), reason: "Wrong site" });

  const first = cards(page).filter({ hasText: "Wed 1 Jan" });
  await tap(first, "Approve");
  await expect(first).toContainText("Already decided. Rejected by Karen Lund.");
  for (const name of ["Select all", "Approve 2"]) await tap(page, name);
  await confirm(page, "Approve");
  await expect(page.getByRole("status")).toContainText("1 approved, 1 already decided");
});

test("values that changed since the customer looked are shown, and not approved", async ({ page }) => {
  const entry = await worker.submit(assignment);
  await openInbox(page);
  await expect(cards(page)).toContainText("08:00–16:00");
  const path = `/hours/${entry.id}`;
  const refused = await company.contact.must.post(`${path}/reject`, {
    ...seen(entry),
    reason: "Wrong times",
  });
  await worker.must.post(
    `${path}/submit`,
    seen(await worker.must.put(path, { ...refused, endTime: "20:00" })),
  );

  await tap(page, "Approve");
  await expect(page.getByRole("status")).toContainText("This changed after you saw it");
  await expect(cards(page)).toContainText("08:00–20:00");
  expect(await ownHours()).toMatchObject([{ status: "pending" }]);
});

test("decided entries are looked up by worker, with who decided and their history", async ({ page }) => {
  await rejected({}, "Not at our site");
  await openInbox(page);
  await tap(page, "Decided");
  await choose(page, "Rejected");
  await fill(page, { "Worker's name": "Nobody" });
  await expect(words(page, "Nothing found.")).toBeVisible();
  await fill(page, { "Worker's name": worker.fullName.slice(-6) });
  await words(page, `Rejected by ${company.contact.fullName} · Not at our site`).click();
  await expect(shown(page.getByText(/^(Created|Submitted|Rejected)$/))).toHaveText(["Submitted", "Rejected"]);
});
