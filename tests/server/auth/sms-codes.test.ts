import { randomInt } from "node:crypto";
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { Refusal } from "@shared/errors";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@shared/limits";
import { PASSWORD } from "../../support/agency";
import { createAccount, inTurn, newMobileNumber, outcome, smsOutbox, tally } from "../../support/sign-in";
import { stillClock } from "../../support/still-clock";
import { startTestServer } from "../../support/test-server";

vi.mock("node:crypto", async (original) => {
  const crypto = await original();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const outbox = smsOutbox();
let server;
beforeAll(async () => (server = await startTestServer({}, { sms: outbox.send })));
afterEach(() => (server.ctx.sms = outbox.send));
afterAll(() => server.stop());
const wait = stillClock();

const WRONG = "401 wrong_code";

/** An account with SMS codes, a minute after set-up, and a device that waits for its code. */
async function withSms() {
  const account = await createAccount(server.url);
  const { phone, recoveryCodes } = await account.turnOnSms(outbox);
  wait(MINUTE_MS);
  const lastCode = () => outbox.lastCode(phone);
  return { ...account, phone, recoveryCodes, lastCode, waiting: await account.newDevice() };
}

describe("the number", () => {
  test("is the one verified at set-up, whatever the profile says", async () => {
    const { user, phone, waiting, lastCode } = await withSms();
    const edited = newMobileNumber();
    await user.must.patch("/me", { phone: edited });
    expect((await waiting.post("/auth/2fa/sms", { phone: edited })).status).toBe(204);
    expect([outbox.sentTo(phone).length, outbox.sentTo(edited).length]).toEqual([2, 0]);
    expect((await waiting.enter("sms", lastCode())).body.twoFactorRequired).toBe(false);
  });

  test("is proved only by a code that was sent to it", async () => {
    const { waiting, lastCode, beginSetup, confirm } = await withSms();
    const unproved = newMobileNumber();
    await beginSetup("sms", unproved);
    expect(outcome(await waiting.enter("sms", outbox.lastCode(unproved)))).toBe(WRONG);
    wait(MINUTE_MS);
    await waiting.askForSms();
    expect(outcome(await confirm(lastCode()))).toBe(WRONG);
  });

  test.each([undefined, "1234", "ring"])("cannot be %s", async (phone) => {
    const reply = await (await createAccount(server.url)).beginSetup("sms", phone);
    expect([outcome(reply), reply.body.error.field]).toEqual(["400 invalid_input", "phone"]);
  });
});

describe("the code", () => {
  test("keeps its leading zeros, and comes in the user's language", async () => {
    const { user, phone, waiting } = await withSms();
    await user.must.patch("/me", { language: "en" });
    randomInt.mockReturnValueOnce(42);
    await waiting.askForSms();
    expect(outbox.sentTo(phone)).toEqual([
      expect.stringMatching(/^\d{6} er din kode .* 10 minutter/),
      expect.stringMatching(/^000042 is your .* 10 minutes/),
    ]);
    expect(outcome(await waiting.enter("sms", "42"))).toBe(WRONG);
    expect((await waiting.enter("sms", "000042")).status).toBe(200);
  });

  test("works once, and a resend replaces it", async () => {
    const { waiting, lastCode } = await withSms();
    expect(outcome(await waiting.enter("sms", lastCode()))).toBe(WRONG);
    for (const code of [111_111, 222_222]) {
      randomInt.mockReturnValueOnce(code);
      await waiting.askForSms();
      wait(MINUTE_MS);
    }
    const replies = await inTurn(3, (turn) => waiting.enter("sms", turn ? "222222" : "111111"));
    expect(replies.map(outcome)).toEqual([WRONG, "200", WRONG]);
  });

  test.each([
    [599, "200"],
    [600, WRONG],
  ])("entered after %i s gets %s", async (seconds, expected) => {
    const { waiting, newDevice, lastCode } = await withSms();
    await waiting.askForSms();
    wait(seconds * SECOND_MS);
    expect(outcome(await (await newDevice()).enter("sms", lastCode()))).toBe(expected);
  });
});

describe("sending", () => {
  test("a resend is refused at 59 s, also after a new sign-in and a restart, and sent at 60 s", async () => {
    const { phone, waiting, newDevice } = await withSms();
    await waiting.askForSms();
    wait(59 * SECOND_MS);
    await server.restart();
    const early = await (await newDevice()).askForSms();
    expect([outcome(early), early.headers.get("retry-after")]).toEqual(["429 too_many_attempts", "1"]);
    expect(outbox.sentTo(phone)).toHaveLength(2);
    wait(SECOND_MS);
    expect((await waiting.askForSms()).status).toBe(204);
    expect(outbox.sentTo(phone)).toHaveLength(3);
  });

  test("a resend does not reset the wrong codes, and nothing is sent during the lock", async () => {
    const { waiting } = await withSms();
    await inTurn(4, () => waiting.enter("sms", "wrong"));
    await waiting.askForSms();
    expect((await waiting.enter("sms", "wrong")).status).toBe(429);
    wait(MINUTE_MS);
    expect((await waiting.askForSms()).headers.get("retry-after")).toBe("840");
  });

  test("stops at ten a day, even if two-factor is turned off and on", async () => {
    const { user, phone, newDevice, beginSetup } = await withSms();
    const ask = async () => (await newDevice()).askForSms().finally(() => wait(MINUTE_MS));
    expect(tally(await inTurn(10, ask))).toEqual({ 204: 9, "429 too_many_attempts": 1 });
    await user.must.post("/auth/2fa/disable", { password: PASSWORD });
    expect((await beginSetup("sms", newMobileNumber())).status).toBe(429);

    wait(DAY_MS - 11 * MINUTE_MS);
    const setup = await (
      await newDevice()
    ).post("/auth/2fa/setup", { method: "sms", password: PASSWORD, phone });
    expect([setup.status, outbox.sentTo(phone).length]).toEqual([200, 11]);
  });

  test("a gateway that is down costs neither the pause, the daily cap nor the code on its way", async () => {
    const { waiting, lastCode } = await withSms();
    await waiting.askForSms();
    wait(MINUTE_MS);
    server.ctx.sms = () => Promise.reject(new Refusal("unavailable"));
    expect(tally(await inTurn(12, waiting.askForSms))).toEqual({ "503 unavailable": 12 });
    expect((await waiting.enter("sms", lastCode())).status).toBe(200);
    server.ctx.sms = outbox.send;
    expect((await waiting.askForSms()).status).toBe(204);
  });

  test("an account with an authenticator gets no SMS", async () => {
    const { newDevice, turnOnAuthenticator } = await createAccount(server.url, { phone: newMobileNumber() });
    await turnOnAuthenticator();
    expect(outcome(await (await newDevice()).askForSms())).toBe("422 sms_unavailable");
  });

  test("with no gateway, SMS is not offered, and a recovery code still gets the user in", async () => {
    const { user, phone, waiting, recoveryCodes, beginSetup } = await withSms();
    expect((await user.must.get("/me")).agency.offersSms).toBe(true);
    server.ctx.sms = undefined;
    expect((await user.must.get("/me")).agency.offersSms).toBe(false);
    expect(tally([await beginSetup("sms", phone), await waiting.askForSms()])).toEqual({
      "422 sms_unavailable": 2,
    });
    expect((await waiting.enter("recovery", recoveryCodes[0])).status).toBe(200);
  });
});
