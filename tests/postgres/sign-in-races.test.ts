import { verify } from "@node-rs/argon2";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { closeContext, listen, openContext } from "@/server";
import { readSettings } from "@/server/config/settings";
import { connectPostgres } from "@/server/db/postgres";
import { hashPassword, matchesPassword } from "@/server/services/auth/passwords";
import { MINUTE_MS } from "@shared/limits";
import { PASSWORD } from "../support/agency";
import { httpClient, KEYS } from "../support/http";
import {
  atOnce,
  authenticatorCode,
  createAccount,
  from,
  NEW_PASSWORD,
  outcome,
  smsOutbox,
  tally,
  WRONG_PASSWORD,
  wrongCodeFor,
} from "../support/sign-in";
import { stillClock } from "../support/still-clock";
import { startTestServer } from "../support/test-server";

vi.mock("@node-rs/argon2", async (original) => {
  const argon2 = await original();
  return { hash: argon2.hash, verify: vi.fn(argon2.verify) };
});

// Two servers that share nothing but the database.
const outbox = smsOutbox();
let server, twin, twinContext;
beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY: "1" }, { sms: outbox.send });
  const settings = readSettings({ ...KEYS, PORT: "0", TRUST_PROXY: "1", DATA_DIR: server.dataDir });
  twinContext = {
    ...(await openContext(settings, await connectPostgres(server.databaseUrl))),
    sms: outbox.send,
  };
  twin = await listen(twinContext, settings);
});
afterAll(async () => {
  await twin.close();
  await closeContext(twinContext);
  await server.stop();
});
const wait = stillClock();

const postAtOnce = (count, token, path, body, headersOf = () => ({})) =>
  atOnce(count, (at) => httpClient([server, twin][at % 2].url, token).post(path, body, headersOf(at)));

describe("codes sent at once", () => {
  test("20 wrong ones get five guesses", async () => {
    const { newDevice, turnOnAuthenticator } = await createAccount(server.url);
    const [{ secret }, waiting] = [await turnOnAuthenticator(), await newDevice()];
    const judged = [server.ctx, twinContext].map(({ keyring }) => vi.spyOn(keyring, "unseal"));
    const replies = await postAtOnce(20, waiting.token, "/auth/2fa", {
      method: "totp",
      code: wrongCodeFor(secret),
    });
    expect(tally(replies)).toEqual({ "401 wrong_code": 4, "429 too_many_attempts": 16 });
    expect(judged.flatMap((spy) => spy.mock.calls)).toHaveLength(5);
    expect((await waiting.enter("totp", authenticatorCode(secret))).status).toBe(429);
  });

  test.each(["totp", "sms", "recovery"])("one right %s code, twice, works once", async (method) => {
    const account = await createAccount(server.url);
    const factor = await (method === "sms" ? account.turnOnSms(outbox) : account.turnOnAuthenticator());
    for (let round = 0; round < 8; round++) {
      wait(MINUTE_MS);
      const waiting = await account.newDevice();
      if (method === "sms") await waiting.askForSms();
      const code = {
        totp: () => authenticatorCode(factor.secret),
        sms: () => outbox.lastCode(factor.phone),
        recovery: () => factor.recoveryCodes[round],
      }[method]();
      const replies = await postAtOnce(2, waiting.token, "/auth/2fa", { method, code });
      expect(tally(replies)).toEqual({ 200: 1, "401 wrong_code": 1 });
    }
  });

  test("ten requests for an SMS send one", async () => {
    const { newDevice, turnOnSms } = await createAccount(server.url);
    const { phone } = await turnOnSms(outbox);
    wait(MINUTE_MS);
    const replies = await postAtOnce(10, (await newDevice()).token, "/auth/2fa/sms");
    expect(tally(replies)).toEqual({ 204: 1, "429 too_many_attempts": 9 });
    expect(outbox.sentTo(phone)).toHaveLength(2);
  });
});

describe("passwords sent at once", () => {
  const signInAtOnce = ({ agency, user }, count, password, headersOf) => {
    const body = { companyCode: agency.companyCode, username: user.username, password };
    return postAtOnce(count, undefined, "/auth/login", body, headersOf);
  };

  test("40 wrong ones from one address get ten answers", async () => {
    const replies = await signInAtOnce(await createAccount(server.url), 40, WRONG_PASSWORD);
    expect(tally(replies)).toEqual({ "401 wrong_credentials": 10, "429 too_many_attempts": 30 });
  });

  test("120 wrong ones from as many addresses get a hundred answers", async () => {
    const account = await createAccount(server.url);
    const replies = await signInAtOnce(account, 120, WRONG_PASSWORD, (host) => from(`192.0.2.${host}`));
    expect(tally(replies)).toEqual({ "401 wrong_credentials": 100, "429 too_many_attempts": 20 });
  });

  test("20 right ones all sign in", async () => {
    expect(tally(await signInAtOnce(await createAccount(server.url), 20, PASSWORD))).toEqual({ 200: 20 });
  });
});

describe("a right password gets no session if, while it is hashed,", () => {
  test.each([
    ["ten wrong ones arrive", ({ signIn }) => atOnce(10, () => signIn(WRONG_PASSWORD)), 429],
    [
      "the user changes it",
      ({ user }) =>
        user.must.post("/auth/password", { currentPassword: PASSWORD, newPassword: NEW_PASSWORD }),
      401,
    ],
    [
      "the agency resets it",
      ({ office, user }) => office.must.post(`/office/users/${user.id}/reset-password`),
      401,
    ],
    ["the user turns two-factor on", (account) => account.turnOnAuthenticator(), 401],
  ])("%s", async (_name, meanwhile, status) => {
    const account = await createAccount(server.url);
    verify.mockImplementationOnce(async (...check) => {
      await meanwhile(account);
      return verify(...check);
    });
    expect((await account.signIn()).status).toBe(status);
  });
});

test("an inactive account is not given away to a right password that ten wrong ones overtake", async () => {
  const { office, user, signIn } = await createAccount(server.url);
  await office.must.patch(`/office/users/${user.id}`, { active: false });
  verify.mockImplementationOnce(async (...check) => {
    await atOnce(10, () => signIn(WRONG_PASSWORD));
    return verify(...check);
  });
  expect(outcome(await signIn())).toBe("429 too_many_attempts");
});

test("a password that is over the limit is not hashed", async () => {
  const { signIn } = await createAccount(server.url);
  await atOnce(10, () => signIn(WRONG_PASSWORD));
  verify.mockClear();
  expect(outcome(await signIn())).toBe("429 too_many_attempts");
  expect(verify).not.toHaveBeenCalled();
});

test("in a rush, each check keeps its own result, and one that fails holds up no other", async () => {
  const hash = await hashPassword(PASSWORD);
  const guesses = Array.from({ length: 30 }, (_, at) => (at % 3 ? PASSWORD : WRONG_PASSWORD));
  const damaged = matchesPassword("not a hash", PASSWORD).catch(() => "failed");
  const results = await Promise.all(guesses.map((guess) => matchesPassword(hash, guess)));
  expect(results).toEqual(guesses.map((guess) => guess === PASSWORD));
  expect(await damaged).toBe("failed");
});

test("eight refreshes at once with one token sign nobody out", async () => {
  const { user, refresh } = await createAccount(server.url);
  const replies = await postAtOnce(8, undefined, "/auth/refresh", { refreshToken: user.refreshToken });
  expect(tally(replies)).toEqual({ 200: 8 });
  expect(outcome(await refresh(replies[5].body.refreshToken))).toBe("200");
});
