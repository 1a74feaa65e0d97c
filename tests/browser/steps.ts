import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as plainTest } from "@playwright/test";
import { PASSWORD, createAgency } from "../support/agency";
import { startFcmStandIn } from "../support/fcm-stand-in";
import { startServerProcess } from "../support/server-process";
import { DEMO } from "./tour";

export const today = new Date().toLocaleDateString("sv", { timeZone: "Europe/Copenhagen" });
export let server, fcm, agency, company, worker, assignment;

/** Runs against the built server as the demo, where each test gets a company and a placed worker of its own. */
export const test = plainTest.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, run) => {
      const DATA_DIR = mkdtempSync(join(tmpdir(), "timesheet-"));
      fcm = await startFcmStandIn();
      server = await startServerProcess({ DATA_DIR, ...fcm.settings });
      const officeKey = /office_\S+/.exec(server.output())[0];
      agency = await createAgency(server.url, {}, { companyCode: DEMO.companyCode, officeKey });
      await run();
      await server.stop();
      await fcm.stop();
      rmSync(DATA_DIR, { recursive: true });
    },
    { scope: "worker", auto: true, timeout: 180_000 },
  ],
  placement: [
    async ({ demo: _started }, run) => {
      [company, worker] = await Promise.all([agency.addCompany(), agency.addWorker()]);
      assignment = await company.assign(worker);
      await run();
    },
    { auto: true },
  ],
});

/** Screens behind the one in front stay in the page. */
export const shown = (locator) => locator.filter({ visible: true });
export const words = (page, text) => shown(page.getByText(text, { exact: true }));
export const field = (page, label) => shown(page.getByLabel(label, { exact: true }));
export const button = (page, name) => page.getByRole("button", { name, exact: true });

export const tap = (page, name) => button(page, name).click();
export const confirm = (page, name) => tap(page.getByRole("dialog"), name);
export const choose = (page, name) => page.getByRole("radio", { name }).click();
export const openTab = (page, name) => page.getByRole("tab", { name }).click();
export const openDay = (page, date = today) => page.getByTestId(`day-${date}`).click();
export const goBack = (page) => shown(page.getByLabel(/back$/i)).click();

export async function fill(page, fields) {
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
}

export async function signIn(page, user, companyCode) {
  await page.goto(server.url);
  return fillSignIn(page, user, companyCode);
}

export async function fillSignIn(page, user, companyCode = agency.companyCode) {
  await fill(page, { "Company code": companyCode, "Username or e-mail": user.username, Password: PASSWORD });
  await tap(page, "Sign in");
  return page;
}

export async function openSettings(page) {
  await openTab(page, "Profile");
  await tap(page, "Settings");
}

export async function openInbox(page, user = company.contact) {
  await signIn(page, user);
  await openTab(page, "Approvals");
  return page;
}

export const typeTimes = (page, Start, End, pause = "0") => fill(page, { Start, End, "Break (min)": pause });

export async function photographReceipt(page) {
  await tap(page, "Photograph the receipt");
  await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  await tap(page, "Take photo");
  await button(page, "Retake").waitFor();
}

export const ownHours = async () => (await worker.must.get("/hours?limit=500")).items;

export async function rejected(values, reason = "Wrong site") {
  const { id, updatedAt } = await worker.submit(assignment, values);
  return company.contact.must.post(`/hours/${id}/reject`, { updatedAt, reason });
}

/** Winter or summer, these hours in UTC fall within the day in Copenhagen. */
export const planShift = (date, from = "07:00", to = "15:00") =>
  agency.office.must.post("/office/shifts", {
    assignmentId: assignment.id,
    startsAt: `${date}T${from}:00Z`,
    endsAt: `${date}T${to}:00Z`,
  });

/** Keeps calls from the server until `release`, which may answer them itself. */
export async function holdCalls(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    const reply = await released;
    await (reply ? route.fulfill(reply) : route.continue());
  });
  return release;
}

/** Answers calls with a proxy's 502 until the function that it gives is called. */
export async function failCalls(page, url) {
  await page.route(url, (route) => route.fulfill({ status: 502, body: "Bad gateway" }));
  return () => page.unroute(url);
}
