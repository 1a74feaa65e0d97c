import { expect } from "@playwright/test";
import { TOTP } from "otpauth";
import { PASSWORD } from "../support/agency";
import { accessFaults } from "./access";
import {
  button,
  choose,
  confirm,
  field,
  fill,
  goBack,
  openSettings,
  server,
  signIn,
  tap,
  test,
  words,
  worker,
} from "./steps";

const HOME = "No hours registered this month.";

const smsCodes = (number) =>
  [...server.output().matchAll(new RegExp(`SMS to \\S*${number}: (\\d{6})`, "g"))].map(([, code]) => code);

async function openTwoFactor(page) {
  await openSettings(page);
  await page.getByRole("button", { name: "Two-factor authentication" }).click();
}

test("an authenticator is set up, signs in, gives way to a recovery code, and is turned off", async ({
  page,
  context,
}) => {
  await signIn(page, worker);
  await openTwoFactor(page);
  await fill(page, { Password: PASSWORD });
  await tap(page, "Continue");
  await expect(page.getByLabel("QR code for the authenticator app")).toBeVisible();
  const secret = (await page.getByText(/^([A-Z2-7]{4} ?){8}$/).innerText()).replaceAll(" ", "");
  const code = (seconds) => new TOTP({ secret }).generate({ timestamp: Date.now() + seconds * 1000 });
  await fill(page, { "6-digit code": code(0) });
  await tap(page, "Verify");

  const [recoveryCode] = (await page.getByTestId("recovery-codes").innerText()).split("\n");
  expect(await accessFaults(page)).toEqual([]);
  await goBack(page);
  await expect(page.getByRole("dialog")).toContainText("They are shown only now");
  await confirm(page, "Cancel");
  await tap(page, "I have saved them");
  await expect(words(page, "Authenticator app")).toBeVisible();

  const second = await signIn(await context.newPage(), worker);
  // Pasted as authenticator apps show it.
  await fill(second, { "6-digit code": code(30).replace(/.../, "$& ") });
  await expect(words(second, HOME)).toBeVisible();

  const third = await signIn(await context.newPage(), worker);
  await tap(third, "Use a recovery code");
  await fill(third, { "Recovery code": recoveryCode });
  await tap(third, "Verify");
  await openTwoFactor(third);
  await fill(third, { Password: PASSWORD });
  await tap(third, "Turn off");
  await expect(words(third, "Off")).toBeVisible();
  await expect(words(await signIn(await context.newPage(), worker), HOME)).toBeVisible();
});

test("SMS is set up with a code sent to the number", async ({ page }) => {
  await signIn(page, worker);
  await openTwoFactor(page);
  await choose(page, "SMS");
  await fill(page, { "Mobile number": "20 00 00 01", Password: PASSWORD });
  await tap(page, "Continue");
  await expect.poll(() => smsCodes("20000001")).toHaveLength(1);
  await fill(page, { "6-digit code": smsCodes("20000001")[0] });
  await tap(page, "Verify");
  await tap(page, "I have saved them");
  await expect(words(page, "SMS")).toBeVisible();
});

test("an SMS sign-in counts down to the resend, and to the end of the lock", async ({ page }) => {
  await worker.must.post("/auth/2fa/setup", { method: "sms", password: PASSWORD, phone: "20000002" });
  await expect.poll(() => smsCodes("20000002")).toHaveLength(1);
  await worker.must.post("/auth/2fa/confirm", { code: smsCodes("20000002")[0] });
  await page.clock.install();
  await signIn(page, worker);
  await expect(page.getByRole("button", { name: /Send a new code in \d:\d\d/ })).toBeDisabled();
  await page.clock.fastForward("01:00");
  await expect(button(page, "Send a new code")).toBeEnabled();

  for (let tries = 0; tries < 5; tries++) {
    await fill(page, { "6-digit code": "abcdef" });
    await expect(field(page, "6-digit code")).toHaveValue("");
  }
  await expect(page.getByRole("timer")).toContainText(/Try again in 1[45]:\d\d/);
  await expect(field(page, "6-digit code")).not.toBeEditable();
  expect(await accessFaults(page)).toEqual([]);
  await page.clock.fastForward("15:00");
  await expect(field(page, "6-digit code")).toBeEditable();
});
