import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@shared/limits";
import { createAgency, PASSWORD } from "../../support/agency";
import { httpClient } from "../../support/http";
import {
  authenticatorCode,
  createAccount,
  inTurn,
  outcome,
  tally,
  WRONG_PASSWORD,
  wrongCodeFor,
} from "../../support/sign-in";
import { stillClock } from "../../support/still-clock";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
const wait = stillClock();

const WRONG = "401 wrong_code";

async function withAuthenticator(fields) {
  const account = await createAccount(server.url, fields);
  const { secret, recoveryCodes } = await account.turnOnAuthenticator();
  const enter = async (method, code) => (await account.newDevice()).enter(method, code);
  const enterRight = (steps) => enter("totp", authenticatorCode(secret, steps));
  const enterWrong = (times) => inTurn(times, () => enter("totp", wrongCodeFor(secret)));
  return { ...account, secret, recoveryCodes, enter, enterRight, enterWrong };
}

describe("setting up an authenticator", () => {
  test("offers a key, a link and a QR code, and changes nothing until a first code", async () => {
    const { user, signIn, beginSetup, confirm } = await createAccount(server.url, { username: "søren" });
    const { secret, otpauthUrl, qrCodeUrl } = (await beginSetup("totp")).body;
    expect(secret).toMatch(/^[A-Z2-7]{32}$/);
    expect(otpauthUrl).toContain("otpauth://totp/Test%20Vikar:s%C3%B8ren?");
    expect(new URL(otpauthUrl).searchParams.get("secret")).toBe(secret);
    expect(qrCodeUrl).toMatch(/^data:image\/png;base64,iVBOR/);

    expect(outcome(await confirm(wrongCodeFor(secret)))).toBe(WRONG);
    expect((await signIn()).body.twoFactorRequired).toBe(false);
    expect(new Set((await confirm(authenticatorCode(secret))).body.recoveryCodes).size).toBe(10);
    expect((await user.must.get("/me")).twoFactorMethod).toBe("totp");
    expect((await signIn()).body.twoFactorRequired).toBe(true);
  });

  test("the longest names still fit in the QR code", async () => {
    const agency = await createAgency(server.url, { name: "派遣".repeat(100) });
    const user = await agency.addWorker({ username: "ø".repeat(254) });
    expect((await user.post("/auth/2fa/setup", { method: "totp", password: PASSWORD })).status).toBe(200);
  });

  test("needs the password", async () => {
    const { user } = await createAccount(server.url);
    const reply = await user.post("/auth/2fa/setup", { method: "totp", password: WRONG_PASSWORD });
    expect([outcome(reply), reply.body.error.field]).toEqual(["401 wrong_credentials", "password"]);
  });

  test("is finished on the device that began it, within 10 minutes", async () => {
    const { newDevice, beginSetup, confirm } = await createAccount(server.url);
    expect(outcome(await confirm("123456"))).toBe("409 wrong_state");
    const [{ secret }, other] = [(await beginSetup("totp")).body, await newDevice()];
    expect((await other.post("/auth/2fa/confirm", { code: authenticatorCode(secret) })).status).toBe(409);
    wait(10 * MINUTE_MS);
    expect((await confirm(authenticatorCode(secret))).status).toBe(409);
  });

  test("ends the sessions that never gave a code", async () => {
    const { newDevice, turnOnAuthenticator } = await createAccount(server.url);
    const other = await newDevice();
    await turnOnAuthenticator();
    expect(outcome(await other.get("/me"))).toBe("401 session_expired");
  });

  test("a new key takes over from the old one and its recovery codes only when confirmed", async () => {
    const { recoveryCodes, beginSetup, confirm, enter, enterRight } = await withAuthenticator();
    const { secret } = (await beginSetup("totp")).body;
    expect(outcome(await enter("totp", authenticatorCode(secret)))).toBe(WRONG);
    expect((await enterRight()).status).toBe(200);
    expect((await confirm(authenticatorCode(secret))).status).toBe(200);
    expect([await enterRight(1), await enter("recovery", recoveryCodes[0])].map(outcome)).toEqual([
      WRONG,
      WRONG,
    ]);
    expect((await enter("totp", authenticatorCode(secret, 1))).status).toBe(200);
  });
});

describe("signing in with a code", () => {
  test("until it passes, the profile is blank and the tokens open nothing", async () => {
    const personal = { email: "anna@example.test", phone: "20304050", employeeNumber: "E-4711" };
    const { user, secret, newDevice, refresh } = await withAuthenticator(personal);
    await user.must.patch("/me", { address: "Åvej 1", summary: "Truckfører" });
    const waiting = await newDevice();
    expect(waiting).toMatchObject({
      twoFactorRequired: true,
      deviceToken: null,
      user: { twoFactorMethod: "totp" },
    });
    for (const detail of [...Object.values(personal), user.username, user.fullName, "Åvej", "Truckfører"]) {
      expect(JSON.stringify(waiting.user)).not.toContain(detail);
    }
    expect((await user.must.get("/auth/sessions")).items).toHaveLength(1);

    const { body } = await waiting.enter("totp", authenticatorCode(secret).replace(/^.../, "$& "));
    expect(body).toMatchObject({ twoFactorRequired: false, user: personal, deviceToken: expect.any(String) });
    expect((await httpClient(server.url, body.accessToken).get("/me")).status).toBe(200);
    expect(outcome(await waiting.get("/me"))).toBe("401 two_factor_required");
    expect(outcome(await refresh(waiting.refreshToken))).toBe("401 two_factor_required");
  });

  test("the code must come within 10 minutes of the password", async () => {
    const { secret, newDevice } = await withAuthenticator();
    const [early, late] = [await newDevice(), await newDevice()];
    wait(10 * MINUTE_MS - SECOND_MS);
    expect((await early.enter("totp", authenticatorCode(secret))).status).toBe(200);
    wait(SECOND_MS);
    expect(outcome(await late.enter("totp", authenticatorCode(secret, 1)))).toBe("401 session_expired");
  });

  test.each([
    [-2, WRONG],
    [-1, "200"],
    [0, "200"],
    [1, "200"],
    [2, WRONG],
  ])("a phone %i steps off gets %s, at set-up too", async (steps, expected) => {
    const { beginSetup, confirm, enterRight } = await withAuthenticator();
    wait(5 * MINUTE_MS);
    expect(outcome(await enterRight(steps))).toBe(expected);
    const { secret } = (await beginSetup("totp")).body;
    expect(outcome(await confirm(authenticatorCode(secret, steps)))).toBe(expected);
  });

  test("an authenticator code works once, also the one from set-up, and across a restart", async () => {
    const { enterRight } = await withAuthenticator();
    expect([await enterRight(-1), await enterRight()].map(outcome)).toEqual([WRONG, "200"]);
    await server.restart();
    expect([await enterRight(), await enterRight(1)].map(outcome)).toEqual([WRONG, "200"]);
  });

  test("a recovery code works once, however it is written, and only for its owner", async () => {
    const [{ recoveryCodes, enter }, other] = [await withAuthenticator(), await withAuthenticator()];
    const [first, second] = recoveryCodes;
    expect(outcome(await other.enter("recovery", first))).toBe(WRONG);
    expect((await enter("recovery", first.toUpperCase().replaceAll("-", " "))).status).toBe(200);
    expect(outcome(await enter("recovery", first))).toBe(WRONG);
    expect((await enter("recovery", second)).status).toBe(200);
  });
});

describe("wrong codes", () => {
  test("the fifth locks for 15 minutes, across sign-ins and restarts", async () => {
    const { recoveryCodes, enter, enterRight, enterWrong } = await withAuthenticator();
    expect(tally(await enterWrong(4))).toEqual({ [WRONG]: 4 });
    await server.restart();
    const [fifth] = await enterWrong(1);
    expect([outcome(fifth), fifth.headers.get("retry-after")]).toEqual(["429 too_many_attempts", "900"]);
    await server.restart();
    expect((await enter("recovery", recoveryCodes[0])).status).toBe(429);

    wait(15 * MINUTE_MS - SECOND_MS);
    const early = await enterRight();
    expect([early.status, early.headers.get("retry-after")]).toEqual([429, "1"]);
    wait(SECOND_MS);
    expect((await enterRight()).status).toBe(200);
    expect((await enter("recovery", recoveryCodes[0])).status).toBe(200);
  });

  test("a right code resets the count, and so does the end of a lock", async () => {
    const { enterRight, enterWrong } = await withAuthenticator();
    await enterWrong(4);
    await enterRight();
    expect(tally(await enterWrong(5))).toEqual({ [WRONG]: 4, "429 too_many_attempts": 1 });
    wait(15 * MINUTE_MS);
    expect(tally(await enterWrong(5))).toEqual({ [WRONG]: 4, "429 too_many_attempts": 1 });
  });

  test("count together whatever their method or shape, and leave live sessions alone", async () => {
    const { user, secret, enter } = await withAuthenticator();
    const right = authenticatorCode(secret);
    const tries = [
      ["sms", right],
      ["recovery", right],
      ["totp", "æøå123"],
      ["totp", "1"],
      ["totp", "-"],
    ];
    const replies = await inTurn(5, (turn) => enter(...tries[turn]));
    expect(replies.map(({ status }) => status)).toEqual([401, 401, 401, 401, 429]);
    expect((await user.get("/me")).status).toBe(200);
  });
});

describe("turning it off", () => {
  test("needs the password, and spends the key and the recovery codes", async () => {
    const { user, secret, recoveryCodes, signIn, newDevice } = await withAuthenticator();
    expect((await user.post("/auth/2fa/disable", { password: WRONG_PASSWORD })).status).toBe(401);
    const waiting = await newDevice();
    expect(waiting.twoFactorRequired).toBe(true);
    expect((await user.post("/auth/2fa/disable", { password: PASSWORD })).status).toBe(204);
    expect((await signIn()).body.twoFactorRequired).toBe(false);
    expect((await waiting.enter("totp", authenticatorCode(secret))).status).toBe(401);
    expect((await waiting.enter("recovery", recoveryCodes[0])).status).toBe(401);
  });

  test("the agency's reset ends the sessions and the lock", async () => {
    const { office, user, newDevice, enterWrong } = await withAuthenticator();
    await enterWrong(5);
    await office.must.post(`/office/users/${user.id}/reset-two-factor`);
    expect(outcome(await user.get("/me"))).toBe("401 session_expired");

    const device = await newDevice();
    const { secret } = await device.must.post("/auth/2fa/setup", { method: "totp", password: PASSWORD });
    expect((await device.post("/auth/2fa/confirm", { code: authenticatorCode(secret) })).status).toBe(200);
  });
});
