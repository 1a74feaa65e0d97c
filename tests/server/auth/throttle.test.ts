import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@shared/limits";
import { PASSWORD } from "../../support/agency";
import {
  atOnce,
  createAccount,
  from,
  inTurn,
  NEW_PASSWORD,
  outcome,
  tally,
  WRONG_PASSWORD,
} from "../../support/sign-in";
import { stillClock } from "../../support/still-clock";
import { startTestServer } from "../../support/test-server";

const environment = { TRUST_PROXY: "1" };
let server;
beforeAll(async () => (server = await startTestServer(environment)));
afterAll(() => server.stop());
const wait = stillClock();

const [HOME, ELSEWHERE] = [from("192.0.2.200"), from("192.0.2.201")];
const guess = (signIn, count, headers = HOME, more = {}) =>
  atOnce(count, () => signIn(WRONG_PASSWORD, more, headers));
const guessFromTenAddresses = async (signIn) =>
  (await inTurn(10, (host) => guess(signIn, 10, from(`198.51.100.${host}`)))).flat();

describe("per account and address", () => {
  test("ten wrong passwords stop even the right one for 15 minutes, across a restart", async () => {
    const { user, signIn } = await createAccount(server.url);
    expect(tally(await guess(signIn, 9))).toEqual({ "401 wrong_credentials": 9 });
    expect((await signIn(PASSWORD, {}, HOME)).status).toBe(200);
    await server.restart();
    expect(tally(await guess(signIn, 1))).toEqual({ "401 wrong_credentials": 1 });
    await server.restart();

    const refused = await signIn(PASSWORD, {}, HOME);
    expect([outcome(refused), refused.headers.get("retry-after")]).toEqual(["429 too_many_attempts", "900"]);
    expect((await signIn(PASSWORD, {}, ELSEWHERE)).status).toBe(200);
    expect((await user.get("/me")).status).toBe(200);

    wait(15 * MINUTE_MS - SECOND_MS);
    expect((await signIn(PASSWORD, {}, HOME)).headers.get("retry-after")).toBe("1");
    wait(SECOND_MS);
    expect((await signIn(PASSWORD, {}, HOME)).status).toBe(200);
  });

  test("every way of writing the account's name shares one count", async () => {
    const { agency } = await createAccount(server.url, { username: "anna", email: "anna@example.test" });
    const names = ["anna", " ANNA", "Anna@Example.test"];
    const replies = await inTurn(11, (turn) => agency.signIn(names[turn % 3], WRONG_PASSWORD));
    expect(tally(replies)).toEqual({ "401 wrong_credentials": 10, "429 too_many_attempts": 1 });
  });

  test("an unknown name is throttled like a real one", async () => {
    const { agency } = await createAccount(server.url);
    const replies = await inTurn(11, () => agency.signIn("nobody"));
    expect(tally(replies)).toEqual({ "401 wrong_credentials": 10, "429 too_many_attempts": 1 });
  });

  test("sixty workers behind one address all sign in, each after a slip", async () => {
    const { agency, office, signIn } = await createAccount(server.url);
    await guess(signIn, 11);
    const replies = await atOnce(60, async (number) => {
      const username = `worker${number}`;
      await office.must.post("/office/users", {
        role: "worker",
        username,
        fullName: "W",
        password: PASSWORD,
      });
      await agency.signIn(username, WRONG_PASSWORD, {}, HOME);
      return agency.signIn(username, PASSWORD, {}, HOME);
    });
    expect(tally(replies)).toEqual({ 200: 60 });
  });

  test("a borrowed phone gets ten guesses at the password, whichever form asks for it", async () => {
    const { user } = await createAccount(server.url);
    const forms = [
      (password) => user.post("/auth/password", { currentPassword: password, newPassword: NEW_PASSWORD }),
      (password) => user.post("/auth/2fa/setup", { method: "totp", password }),
      (password) => user.post("/auth/2fa/disable", { password }),
    ];
    expect(tally(await inTurn(10, (turn) => forms[turn % 3](WRONG_PASSWORD)))).toEqual({
      "401 wrong_credentials": 10,
    });
    expect(tally(await inTurn(3, (turn) => forms[turn](PASSWORD)))).toEqual({ "429 too_many_attempts": 3 });
  });
});

describe("per account", () => {
  test("a hundred wrong passwords stop new devices for an hour, and nobody who has signed in", async () => {
    const { agency, user, signIn, refresh } = await createAccount(server.url);
    const colleague = await agency.addWorker();
    expect(tally(await guessFromTenAddresses(signIn))).toEqual({ "401 wrong_credentials": 100 });
    await server.restart();

    for (const headers of [HOME, from("198.51.100.0")]) {
      const refused = await signIn(PASSWORD, {}, headers);
      expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "3600"]);
    }
    for (const deviceToken of [colleague.deviceToken, `x${user.deviceToken}`, "."]) {
      expect((await signIn(PASSWORD, { deviceToken }, HOME)).status).toBe(429);
    }
    const known = await signIn(PASSWORD, { deviceToken: user.deviceToken }, from("198.51.100.0"));
    expect([known.status, known.body.deviceToken]).toEqual([200, user.deviceToken]);
    expect((await refresh(user.refreshToken)).status).toBe(200);

    wait(60 * MINUTE_MS - SECOND_MS);
    expect((await signIn(PASSWORD, {}, HOME)).status).toBe(429);
    wait(SECOND_MS);
    expect((await signIn(PASSWORD, {}, HOME)).status).toBe(200);
  });

  test("a known device has ten guesses of its own, whatever its address", async () => {
    const { user, signIn } = await createAccount(server.url);
    const known = { deviceToken: user.deviceToken };
    await guess(signIn, 10, HOME, known);
    expect((await signIn(PASSWORD, known, ELSEWHERE)).status).toBe(429);
    expect((await signIn(PASSWORD, {}, HOME)).status).toBe(200);
  });

  test("device tokens gathered with an old password do not buy endless guesses at the new", async () => {
    const { user, signIn, newDevice } = await createAccount(server.url);
    const gathered = await atOnce(11, () => newDevice());
    await user.must.post("/auth/password", { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
    const replies = await inTurn(11, (at) =>
      guess(signIn, 10, HOME, { deviceToken: gathered[at].deviceToken }),
    );
    expect(tally(replies.flat())).toEqual({ "401 wrong_credentials": 100, "429 too_many_attempts": 10 });
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test("the agency's reset clears both counts, for that account alone", async () => {
    const { agency, office, user, signIn } = await createAccount(server.url);
    const colleague = await agency.addWorker();
    await atOnce(10, () => agency.signIn(colleague.username, WRONG_PASSWORD));
    await guessFromTenAddresses(signIn);
    const { initialPassword } = await office.must.post(`/office/users/${user.id}/reset-password`);
    expect((await signIn(initialPassword, {}, from("198.51.100.0"))).status).toBe(200);
    expect((await agency.signIn(colleague.username)).status).toBe(429);
  });
});

describe("TRUST_PROXY", () => {
  test.each([
    ["0", "192.0.2.1", "192.0.2.2", 429],
    ["2", "192.0.2.1, 10.0.0.1", "192.0.2.1, 10.0.0.2", 429],
    ["2", "192.0.2.1, 10.0.0.1", "192.0.2.2, 10.0.0.1", 200],
    ["1", "192.0.2.1", "192.0.2.2", 200],
    ["1", "192.0.2.1", "203.0.113.9, 192.0.2.1", 429],
  ])("at %s, ten guesses from [%s] leave [%s] with %i", async (proxies, guesser, next, status) => {
    environment.TRUST_PROXY = proxies;
    await server.restart();
    const { signIn } = await createAccount(server.url);
    await guess(signIn, 10, from(guesser));
    expect((await signIn(PASSWORD, {}, from(next))).status).toBe(status);
  });
});
