import { execFileSync } from "node:child_process";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { log } from "@/server/config/log";
import { MINUTE_MS } from "@shared/limits";
import { startKannel } from "../support/kannel";
import { createAccount, newMobileNumber, outcome } from "../support/sign-in";
import { stillClock } from "../support/still-clock";
import { startTestServer } from "../support/test-server";

const environment = {};
let kannel, server;
beforeAll(async () => {
  kannel = await startKannel();
  server = await startTestServer(Object.assign(environment, kannel.settings));
});
afterAll(() => Promise.all([server?.stop(), kannel?.stop()]));
const wait = stillClock();

/** Reads the link as an authenticator app does, and lets oathtool work out the code. */
function oathtoolCode(otpauthUrl, secondsOff = 0) {
  const { algorithm, digits, period, secret } = Object.fromEntries(new URL(otpauthUrl).searchParams);
  const options = [`--totp=${algorithm}`, `--digits=${digits}`, `--time-step-size=${period}s`, "--base32"];
  const now = `--now=@${Date.now() / 1000 + secondsOff}`;
  return execFileSync("oathtool", [...options, now, secret], { encoding: "utf8" }).trim();
}

test("codes from oathtool turn two-factor on and sign in, each once and up to a step off", async () => {
  const { beginSetup, confirm, newDevice } = await createAccount(server.url);
  const { otpauthUrl } = (await beginSetup("totp")).body;
  expect((await confirm(oathtoolCode(otpauthUrl))).status).toBe(200);

  wait(5 * MINUTE_MS);
  const statuses = [];
  for (const secondsOff of [-60, 60, -30, 0, 0, 30]) {
    statuses.push((await (await newDevice()).enter("totp", oathtoolCode(otpauthUrl, secondsOff))).status);
  }
  expect(statuses).toEqual([401, 401, 200, 200, 401, 200]);
});

test("SMS codes reach the carrier through Kannel, with their Danish letters, and sign in", async () => {
  const { beginSetup, confirm, newDevice } = await createAccount(server.url);
  await beginSetup("sms", "20 30 40 50");
  const first = await kannel.arrival("+4520304050", 0);
  expect(first).toEqual({
    sender: "Vikartimer",
    text: expect.stringMatching(/^\d{6} .* Den gælder .* nogen\.$/),
  });
  expect((await confirm(first.text.slice(0, 6))).status).toBe(200);

  wait(MINUTE_MS);
  const waiting = await newDevice();
  expect((await waiting.askForSms()).status).toBe(204);
  const second = await kannel.arrival("+4520304050", 1);
  expect((await waiting.enter("sms", second.text.slice(0, 6))).body.twoFactorRequired).toBe(false);
});

test("all six Danish letters, and the marks that mean something in an address, arrive as sent", async () => {
  const [phone, text] = [newMobileNumber(), "æøå ÆØÅ 1+1=2 & 50% #3?"];
  await server.ctx.sms(phone, text);
  expect((await kannel.arrival(phone, 0)).text).toBe(text);
});

test("a wrong gateway password gives 503 and logs only the status, and a retry works once it is mended", async () => {
  const logged = vi.spyOn(log, "error").mockReturnValue(log);
  onTestFinished(() => logged.mockRestore());
  const [{ beginSetup }, phone] = [await createAccount(server.url), newMobileNumber()];
  environment.KANNEL_PASSWORD = "not the password";
  await server.restart();
  expect(outcome(await beginSetup("sms", phone))).toBe("503 unavailable");
  expect(logged.mock.calls).toEqual([["The SMS gateway did not take the message", { status: 403 }]]);

  Object.assign(environment, kannel.settings);
  await server.restart();
  expect((await beginSetup("sms", phone)).status).toBe(200);
  await kannel.arrival(phone, 0);
  expect(kannel.delivered(phone)).toHaveLength(1);
});
