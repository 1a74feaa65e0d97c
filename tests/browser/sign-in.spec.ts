import { expect } from "@playwright/test";
import { PASSWORD } from "../support/agency";
import {
  agency,
  button,
  choose,
  company,
  confirm,
  field,
  fill,
  fillSignIn,
  openDay,
  openSettings,
  openTab,
  goBack,
  ownHours,
  server,
  signIn,
  tap,
  test,
  typeTimes,
  words,
  worker,
} from "./steps";

const HOME = "No hours registered this month.";

const setActive = (active) => agency.office.must.patch(`/office/users/${worker.id}`, { active });

async function signOut(page, warning = "Sign out?") {
  await tap(page, "Sign out");
  await expect(page.getByRole("dialog")).toContainText(warning);
  await confirm(page, "Sign out");
}

test("the form names each refusal, and keeps what was typed", async ({ page }) => {
  await signIn(page, { username: "nobody" });
  await expect(words(page, "Wrong credentials")).toBeVisible();
  await setActive(false);
  await fill(page, { "Username or e-mail": worker.username });
  await field(page, "Password").press("Enter");
  await expect(words(page, "Account inactive – contact your agency")).toBeVisible();

  await page.route("**/auth/login", (route) => route.fulfill({ status: 404, body: "nginx" }), { times: 1 });
  await tap(page, "Sign in");
  await expect(words(page, "The server did not answer")).toBeVisible();
  await setActive(true);
  await tap(page, "Try again");
  await expect(words(page, HOME)).toBeVisible();
});

test("Enter leads through the form, Show reveals the password, and both links point to the agency", async ({
  page,
}) => {
  await page.goto(server.url);
  await field(page, "Company code").press("Enter");
  await expect(field(page, "Username or e-mail")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(field(page, "Password")).toBeFocused();
  for (const [toggle, type] of [
    ["Show", "text"],
    ["Hide", "password"],
  ]) {
    await tap(page, toggle);
    await expect(field(page, "Password")).toHaveJSProperty("type", type);
  }
  await tap(page, "No account?");
  await expect(page.getByRole("alert")).toContainText("Contact your agency to get a company code");
  await tap(page, "Forgot password?");
  await expect(page.getByRole("alert")).toContainText(
    "Contact your agency. They can give you a new password",
  );
});

test("offline, the form has a banner and no button, until the connection is back", async ({
  page,
  context,
}) => {
  await page.goto(server.url);
  await expect(button(page, "Sign in")).toBeEnabled();
  await context.setOffline(true);
  await expect(words(page, "You are offline")).toBeVisible();
  await expect(button(page, "Sign in")).toBeDisabled();
  await context.setOffline(false);
  await expect(words(page, "You are offline")).toHaveCount(0);
  await expect(button(page, "Sign in")).toBeEnabled();
});

test("a chosen language beats the device's, and only the company code outlasts sign-out", async ({
  page,
}) => {
  await signIn(page, worker, " demo1 ");
  await openSettings(page);
  await choose(page, "Dansk");
  await expect.poll(() => worker.must.get("/me")).toMatchObject({ language: "da" });
  await page.reload();
  await expect(words(page, "Ingen timer registreret i denne måned.")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "da");

  await openTab(page, "Profil");
  await tap(page, "Indstillinger");
  await tap(page, "Log ud");
  await confirm(page, "Log ud");
  await expect(field(page, "Company code")).toHaveValue("DEMO1");
  await expect(field(page, "Username or e-mail")).toHaveValue("");
});

test("a customer with an issued password is led to choose their own", async ({ page }) => {
  await signIn(page, company.contact);
  await tap(page, "Choose your own password");
  for (const [current, chosen, outcome] of [
    ["not my password", "en helt ny sætning", "Wrong password"],
    [PASSWORD, "password123", "That password is too common. Choose another."],
    [PASSWORD, "en helt ny sætning", "Password changed"],
  ]) {
    await fill(page, { "Current password": current, "New password": chosen });
    await tap(page, "Change password");
    await expect(words(page, outcome)).toBeVisible();
  }
  await expect(page.getByText("Choose your own password")).toHaveCount(0);
  expect((await company.contact.get("/me")).code).toBe("session_expired");
});

test("the device list ends another session, and leaves this one", async ({ page }) => {
  await signIn(page, worker);
  await openSettings(page);
  await tap(page, "Signed-in devices");
  await expect(page.getByTestId("device")).toHaveCount(2);
  await signOut(page);
  await expect(page.getByTestId("device")).toHaveText([/This device/]);
  expect((await worker.get("/me")).code).toBe("session_expired");
});

test("a deactivation signs the user out at the next call, and wipes their lists", async ({ page }) => {
  await signIn(page, worker);
  await expect(words(page, HOME)).toBeVisible();
  await page.waitForLoadState("networkidle");
  await setActive(false);
  await page.reload();
  await expect(words(page, "Account inactive – contact your agency")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(worker.id);
});

test("a refresh whose reply is dropped signs nobody out", async ({ page }) => {
  await signIn(page, worker);
  await expect(words(page, HOME)).toBeVisible();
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
  await openTab(page, "Payslips");
  await expect(words(page, "No payslips yet.")).toBeVisible();
});

test("an offline draft waits for its owner, unseen by the next user", async ({ page, context }) => {
  const colleague = await agency.addWorker();
  await signIn(page, worker);
  await openDay(page);
  await typeTimes(page, "8", "1315");
  await context.setOffline(true);
  await tap(page, "Save as draft");
  await expect(words(page, "Not synced yet")).toBeVisible();
  await goBack(page);

  async function handOverTo(user, warning) {
    await openSettings(page);
    await signOut(page, warning);
    await expect(button(page, "Sign in")).toBeDisabled();
    await context.setOffline(false);
    await fillSignIn(page, user);
  }
  await handOverTo(colleague, "1 draft has not synced");
  await expect(words(page, HOME)).toBeVisible();
  await context.setOffline(true);
  await expect(page.locator("body")).not.toContainText(new RegExp(`5\\.25|${worker.fullName}`));
  expect(await ownHours()).toEqual([]);
  await handOverTo(worker);
  await expect.poll(ownHours).toMatchObject([{ hours: 5.25, status: "draft" }]);
});
