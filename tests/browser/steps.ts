import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "@playwright/test";
import { PASSWORD, createAgency } from "../support/agency";
import { connectBrowserServer } from "./server";

export const today = new Date().toLocaleDateString("sv", { timeZone: "Europe/Copenhagen" });
export let server, agency, company, worker, assignment;

export function withPlacedWorker() {
  const dataDir = mkdtempSync(join(tmpdir(), "timesheet-"));
  test.beforeAll(async () => {
    server = await connectBrowserServer(dataDir);
  });
  test.afterAll(async () => {
    await server.stop();
    rmSync(dataDir, { recursive: true });
  });
  test.beforeEach(async () => {
    agency = await createAgency(server.url, {}, server.agency);
    [company, worker] = await Promise.all([agency.addCompany(), agency.addWorker()]);
    assignment = await company.assign(worker);
  });
}

export const tap = (page, name) => page.getByRole("button", { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export async function signIn(page, user, companyCode = agency.companyCode) {
  await page.goto(server.url);
  return fillSignIn(page, user, companyCode);
}

export async function fillSignIn(page, user, companyCode = agency.companyCode) {
  await page.getByLabel("Company code").fill(companyCode);
  await page.getByLabel("Username or e-mail").fill(user.username);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await tap(page, "Sign in");
  return page;
}

export async function typeTimes(page, start, end, pause = "0") {
  await page.getByLabel("Start", { exact: true }).fill(start);
  await page.getByLabel("End", { exact: true }).fill(end);
  await page.getByLabel("Break (min)").fill(pause);
}
