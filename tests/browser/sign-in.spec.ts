import { expect, test } from "@playwright/test";
import { PASSWORD } from "../support/agency";
import { company, server, signIn, tap, withPlacedWorker, worker } from "./steps";

withPlacedWorker();

const lastSmsCode = () => [...server.output().matchAll(/SMS to \S+ (\d{6})/g)].at(-1)?.[1];

test("an SMS sign-in counts down to the resend, and to the end of the lock", async ({ page }) => {
  await worker.must.post("/auth/2fa/setup", { method: "sms", password: PASSWORD, phone: "20000000" });
  await expect.poll(lastSmsCode).toBeDefined();
  await worker.must.post("/auth/2fa/confirm", { code: lastSmsCode() });
  await signIn(page, worker);
  await expect(page.getByRole("button", { name: /Send a new code in \d:\d\d/ })).toBeDisabled();
  for (let tries = 0; tries < 5; tries++) {
    await page.getByLabel("6-digit code").fill("abcdef");
    await expect(page.getByLabel("6-digit code")).toHaveValue("");
  }
  await expect(page.getByRole("timer")).toContainText(/Try again in 1[45]:\d\d/);
});

test("a customer with an issued password is led to choose their own", async ({ page }) => {
  await signIn(page, company.contact);
  await tap(page, "Choose your own password");
  await page.getByLabel("Current password").fill(PASSWORD);
  await page.getByLabel("New password").fill("en helt ny sætning");
  await page.getByRole("button", { name: /^(Save|Change password)$/ }).click();
  await expect(page.getByText("Password changed")).toBeVisible();
  await expect(page.getByText("Choose your own password")).toHaveCount(0);
});
