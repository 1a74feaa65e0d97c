import { expect } from "@playwright/test";
import { daysAfter, monthOf, monthsAfter } from "../../shared/rules/wall-clock";
import { entryValues, seen } from "../support/agency";
import {
  assignment,
  button,
  company,
  confirm,
  failCalls,
  field,
  goBack,
  holdCalls,
  openDay,
  openTab,
  ownHours,
  planShift,
  rejected,
  shown,
  signIn,
  tap,
  test,
  today,
  typeTimes,
  words,
  worker,
} from "./steps";

const EMPTY = "No hours registered this month.";
const LAST_MONTH = monthsAfter(monthOf(today), -1);

const nameOf = (month) =>
  new Date(`${month}-15`).toLocaleDateString("en-GB", { month: "long", year: "numeric" });
const heading = (page, month) => page.getByRole("heading", { name: nameOf(month) });

async function openLastMonth(page) {
  await signIn(page, worker);
  await tap(page, "Previous month");
}

test("a planned shift is marked, and submitted in 2 taps", async ({ page }) => {
  await planShift(today);
  await signIn(page, worker);
  await expect(page.getByTestId(`day-${today}`)).toHaveAccessibleName(/Planned shift, no hours/);
  await openDay(page);
  await tap(page, "Submit");
  await expect.poll(ownHours).toMatchObject([{ hours: 8, status: "pending" }]);
  await goBack(page);
  await expect(page.getByTestId(`day-${today}`)).toHaveAccessibleName(/8\.00 h, Pending$/);
});

test("the second half of a split shift also takes 2 taps", async ({ page }) => {
  const { startTime, endTime } = await planShift(today, "05:00", "08:00");
  await planShift(today, "15:00", "19:00");
  await worker.submit(assignment, { workDate: today, startTime, endTime });
  await signIn(page, worker);
  await openDay(page);
  await tap(page, "Submit");
  await expect.poll(ownHours).toMatchObject([{ hours: 3 }, { hours: 4, status: "pending" }]);
});

test("a day that has not begun shows its planned shift, and takes no hours", async ({ page }) => {
  const date = `${monthsAfter(monthOf(today), 1)}-15`;
  const { startTime, endTime } = await planShift(date);
  await signIn(page, worker);
  await tap(page, "Next month");
  await openDay(page, date);
  await expect(words(page, `Planned: ${startTime}–${endTime}`)).toBeVisible();
  await expect(words(page, "This day has not begun")).toBeVisible();
  await expect(button(page, "Submit")).toHaveCount(0);
});

test("a swipe turns the month, and opens no day", async ({ page }) => {
  await signIn(page, worker);
  await expect(words(page, EMPTY)).toBeVisible();
  for (const [from, to, month] of [
    [60, 300, LAST_MONTH],
    [300, 60, monthOf(today)],
  ]) {
    const { y } = await page.getByTestId(/^day-.*-15$/).boundingBox();
    await page.mouse.move(from, y + 20);
    await page.mouse.down();
    await page.mouse.move(to, y + 20, { steps: 12 });
    await page.mouse.up();
    await expect(heading(page, month)).toBeVisible();
  }
});

test("the month's totals are by status, and a day shows what needs action first", async ({ page }) => {
  const workDate = `${LAST_MONTH}-15`;
  const first = await worker.submit(assignment, { workDate, startTime: "06:00", endTime: "08:00" });
  await company.contact.must.post(`/hours/${first.id}/approve`, seen(first));
  await worker.submit(assignment, { workDate, startTime: "08:00", endTime: "11:00" });
  await rejected({ workDate, startTime: "11:00", endTime: "15:00" });
  await worker.draft(assignment, { workDate, startTime: "15:00", endTime: "15:30" });
  await openLastMonth(page);
  await expect(page.getByTestId("tile")).toHaveText(["Approved2.00", "Pending3.00", "Rejected4.00"]);
  await expect(words(page, "Draft: 0.50 h")).toBeVisible();
  await expect(page.getByTestId(`day-${workDate}`)).toHaveAccessibleName(/5\.50 h, Rejected$/);
  await expect(
    page
      .getByText(/^Week \d+$/)
      .locator("..")
      .filter({ hasText: "5.50 h" }),
  ).toHaveCount(1);
});

test("a new entry is filled in from the last, and says what is wrong or worth knowing as one types", async ({
  page,
}) => {
  const workDate = `${LAST_MONTH}-14`;
  await worker.draft(assignment, { workDate, startTime: "14:00", endTime: "23:00", breakMinutes: 45 });
  await openLastMonth(page);
  await openDay(page, daysAfter(workDate, 1));
  const form = page.getByTestId("entry-form");
  await expect(form).toContainText(/Filled in from your last entry.*8\.25 h/);
  await expect(field(page, "Break (min)")).toHaveValue("45");

  for (const [times, remark] of [
    [["5", "13.30"], /8\.50 h.*less than 11 hours of rest/],
    [["06:00", "02:00", "240"], /16\.00 h.*Ends the next day/],
    [["6", "2201"], /at most 16 hours/],
    [["8", "16", "241"], /A break is 0 to 240 minutes/],
  ]) {
    await typeTimes(page, ...times);
    await expect(form).toContainText(remark);
  }
  await typeTimes(page, "0775", "16");
  await tap(page, "Save as draft");
  await expect(form).toContainText("Type a time such as 07:30");
  await expect(field(page, "Start")).toHaveAttribute("aria-invalid", "true");

  await goBack(page);
  await confirm(page, "Keep editing");
  await expect(field(page, "Start")).toHaveValue("0775");
});

test("an overlap opens the other entry, and clears once that is mended", async ({ page }) => {
  await worker.draft(assignment, { workDate: `${LAST_MONTH}-14`, startTime: "22:00", endTime: "06:00" });
  await openLastMonth(page);
  await openDay(page, `${LAST_MONTH}-15`);
  await typeTimes(page, "5", "13");
  await tap(page, "Open that entry");
  await expect(field(page, "Start")).toHaveValue("22:00");
  await typeTimes(page, "22", "5");
  await tap(page, "Save as draft");
  await expect(words(page, "Synced")).toBeVisible();
  await goBack(page);
  await tap(page, "Save as draft");
  await expect.poll(ownHours).toMatchObject([{ endTime: "05:00" }, { startTime: "05:00" }]);
});

test("rejected entries are a tap away in any month, with their real time and their history", async ({
  page,
}) => {
  await rejected({ workDate: "2025-10-25", startTime: "22:00", endTime: "06:00", breakMinutes: 30 });
  for (const workDate of ["2025-11-03", "2025-12-01"]) await rejected({ workDate });
  await signIn(page, worker);
  await expect(words(page, "3 entries were rejected")).toBeVisible();
  await tap(page, "Show all");
  await tap(page, "25 Oct 2025");
  await expect(page.getByTestId("entry")).toContainText(/7\.50 h.*The clocks change: 8\.50 h really worked/);
  await tap(page, "History");
  await expect(shown(page.getByText(/^(Created|Submitted|Rejected)$/))).toHaveText([
    "Created",
    "Submitted",
    "Rejected",
  ]);
  await expect(shown(page.getByText(company.contact.fullName))).toBeVisible();
});

test("the overview reaches back past 12 months, opens a month, and the tab leads back to this one", async ({
  page,
}) => {
  const month = monthsAfter(monthOf(today), -20);
  await worker.submit(assignment, { workDate: `${month}-10` });
  await signIn(page, worker);
  await tap(page, "Hours overview");
  const row = page.getByRole("button", { name: nameOf(month) });
  await page.getByRole("button", { name: nameOf(LAST_MONTH) }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(row).toContainText(/Pending\s*8\.00/, { timeout: 500 });
  }).toPass();
  await row.click();
  await expect(heading(page, month)).toBeVisible();
  await openTab(page, "Hours");
  await expect(heading(page, monthOf(today))).toBeVisible();
});

test("a month's drafts are submitted at once, each with its result", async ({ page }) => {
  const drafts = [];
  for (const day of [10, 11, 12])
    drafts.push(await worker.draft(assignment, { workDate: `${LAST_MONTH}-${day}` }));
  await openLastMonth(page);
  await tap(page, "Submit 3 drafts");
  await expect(page.getByRole("dialog")).toContainText("24.00 h in all");
  await worker.must.put(`/hours/${drafts[1].id}`, { ...drafts[1], endTime: "17:00" });
  await confirm(page, "Submit");
  await expect(words(page, "2 of 3 submitted")).toBeVisible();
  await expect(page.getByText(/ 11 .*It was changed in the meantime/)).toBeVisible();
  await expect(button(page, "Submit 1 draft")).toBeVisible();
  expect((await ownHours()).map(({ status }) => status)).toEqual(["pending", "draft", "pending"]);
});

test("a draft is deleted after a question", async ({ page }) => {
  await worker.draft(assignment, { workDate: today });
  await signIn(page, worker);
  await openDay(page);
  for (const name of ["Edit", "Delete"]) await tap(page, name);
  await confirm(page, "Delete");
  await expect(page.getByTestId("entry")).toHaveCount(0);
  await expect.poll(ownHours).toEqual([]);
});

test("submitting says so offline, and after a lost reply a retry leaves one pending entry", async ({
  page,
  context,
}) => {
  await signIn(page, worker);
  await openDay(page);
  await typeTimes(page, "8", "16");
  await context.setOffline(true);
  await tap(page, "Submit");
  await expect(page.getByTestId("entry-form")).toContainText("You are offline");
  await context.setOffline(false);

  await page.route("**/submit", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, "Submit");
  await tap(page.getByTestId("entry-form"), "Try again");
  await expect(page.getByTestId("entry")).toContainText(/8\.00 h\s*Pending/);
  expect(await ownHours()).toMatchObject([{ status: "pending" }]);
});

test("when the server wins, a toast says so, and the losing values stay until dismissed", async ({
  page,
  context,
}) => {
  const draft = await worker.draft(assignment, { workDate: today });
  await signIn(page, worker);
  await openDay(page);
  await tap(page, "Edit");
  await context.setOffline(true);
  await typeTimes(page, "9", "14");
  await tap(page, "Save as draft");
  await worker.must.put(`/hours/${draft.id}`, { ...draft, endTime: "18:00" });
  await context.setOffline(false);
  await expect(page.getByRole("status")).toContainText("was changed elsewhere, and that version was kept");
  await expect(page.getByTestId("entry")).toContainText("08:00–18:00");

  await page.reload();
  await expect(words(page, "These days need a look")).toBeVisible();
  await openDay(page);
  await expect(page.getByText("09:00–14:00")).toBeVisible();
  await tap(page, "Dismiss");
  await expect(page.getByText("09:00–14:00")).toHaveCount(0);
});

test("an offline draft that turns out to overlap stays, marked with its reason", async ({
  page,
  context,
}) => {
  await signIn(page, worker);
  await openDay(page);
  await typeTimes(page, "9", "14");
  await context.setOffline(true);
  await tap(page, "Save as draft");
  await worker.must.put(`/hours/${crypto.randomUUID()}`, entryValues(assignment.id, { workDate: today }));
  await context.setOffline(false);
  await expect(page.getByTestId("entry").filter({ hasText: "09:00–14:00" })).toContainText(
    "Not synced: Overlaps another entry",
  );
});

test("a cached month opens while the network is silent, and one that isn't cached says so", async ({
  page,
  context,
}) => {
  await worker.submit(assignment, { workDate: today });
  await signIn(page, worker);
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes("breakMinutes"));
  const release = await holdCalls(page, "**/api/**");
  await page.reload();
  await expect(page.getByTestId(`day-${today}`)).toHaveAccessibleName(/8\.00 h, Pending/);

  await context.setOffline(true);
  release();
  for (let step = 0; step < 3; step++) await tap(page, "Previous month");
  await expect(page.getByText("This month is not saved on this device")).toBeVisible();
  await expect(words(page, EMPTY)).toHaveCount(0);
});

test("a 5xx gives the retry banner, and never an empty month", async ({ page }) => {
  const mend = await failCalls(page, "**/api/hours?month=*");
  await signIn(page, worker);
  await expect(words(page, "The server did not answer")).toBeVisible();
  await expect(words(page, EMPTY)).toHaveCount(0);
  await mend();
  await tap(page, "Try again");
  await expect(words(page, EMPTY)).toBeVisible();
});

test("a decision shows on returning to the tab", async ({ page }) => {
  const entry = await worker.submit(assignment, { workDate: today });
  await page.clock.install();
  await signIn(page, worker);
  await expect(page.getByTestId(`day-${today}`)).toHaveAccessibleName(/Pending/);
  await openTab(page, "Payslips");
  await expect(words(page, "No payslips yet.")).toBeVisible();
  await company.contact.must.post(`/hours/${entry.id}/approve`, seen(entry));
  await page.clock.fastForward("00:20");
  await openTab(page, "Hours");
  await expect(page.getByTestId(`day-${today}`)).toHaveAccessibleName(/Approved/);
});
