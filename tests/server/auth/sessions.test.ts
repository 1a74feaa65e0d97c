import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { keepHouse } from "@/server/jobs/housekeeping";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@shared/limits";
import { PASSWORD } from "../../support/agency";
import { httpClient } from "../../support/http";
import { createAccount, outcome } from "../../support/sign-in";
import { stillClock } from "../../support/still-clock";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
const wait = stillClock();

const EXPIRED = "401 session_expired";
const readProfile = async (token) => outcome(await httpClient(server.url, token).get("/me"));

describe("access tokens", () => {
  test("last 15 minutes, and a refresh gives a new one", async () => {
    const { user, refresh } = await createAccount(server.url);
    wait(15 * MINUTE_MS - SECOND_MS);
    expect(await readProfile(user.token)).toBe("200");
    wait(SECOND_MS);
    expect(await readProfile(user.token)).toBe(EXPIRED);
    const { body } = await refresh(user.refreshToken);
    expect(body.refreshToken).not.toBe(user.refreshToken);
    expect(await readProfile(body.accessToken)).toBe("200");
  });

  test("are refused when altered or unsigned, and neither kind of token works as the other", async () => {
    const { user, newDevice, refresh } = await createAccount(server.url);
    const [header, claims, signature] = user.token.split(".");
    const otherClaims = (await newDevice()).token.split(".")[1];
    const unsigned = Buffer.from('{"alg":"none"}').toString("base64url");
    const tokens = [`${header}.${otherClaims}.${signature}`, `${unsigned}.${claims}.`, user.refreshToken];
    for (const token of tokens) expect(await readProfile(token)).toBe(EXPIRED);
    expect(outcome(await refresh(user.token))).toBe(EXPIRED);
  });

  test("outlive a restart", async () => {
    const { user, refresh } = await createAccount(server.url);
    await server.restart();
    expect([await readProfile(user.token), outcome(await refresh(user.refreshToken))]).toEqual([
      "200",
      "200",
    ]);
  });
});

describe("refreshing", () => {
  test.each([0, 1, 2])("after three tries with one token, reply %i works", async (arrived) => {
    const { user, refresh } = await createAccount(server.url);
    const replies = [];
    for (const pause of [0, MINUTE_MS, 20 * DAY_MS]) {
      wait(pause);
      replies.push((await refresh(user.refreshToken)).body);
    }
    const next = await refresh(replies[arrived].refreshToken);
    expect(await readProfile(next.body.accessToken)).toBe("200");
  });

  test.each(["the first token", "its unused successor"])(
    "once a successor is used, %s ends that session and no other",
    async (copied) => {
      const { user, newDevice, refresh } = await createAccount(server.url);
      const other = await newDevice();
      const [lost, kept] = [(await refresh(user.refreshToken)).body, (await refresh(user.refreshToken)).body];
      const current = (await refresh(kept.refreshToken)).body;

      expect(outcome(await refresh((copied === "the first token" ? user : lost).refreshToken))).toBe(EXPIRED);
      expect(await readProfile(current.accessToken)).toBe(EXPIRED);
      expect(outcome(await refresh(current.refreshToken))).toBe(EXPIRED);
      expect(await readProfile(other.token)).toBe("200");
    },
  );

  test.each([
    [29, "200"],
    [31, EXPIRED],
  ])("a session idle for %i days gets %s", async (days, expected) => {
    const { user, refresh } = await createAccount(server.url);
    wait(days * DAY_MS);
    expect(outcome(await refresh(user.refreshToken))).toBe(expected);
  });

  test("a session used every 29 days lives on, through housekeeping and lost replies", async () => {
    const { user, refresh } = await createAccount(server.url);
    let { refreshToken } = user;
    for (const isReplyLost of [false, true, true, true, false, false]) {
      wait(29 * DAY_MS);
      await keepHouse(server.ctx);
      const reply = await refresh(refreshToken);
      expect(reply.status).toBe(200);
      if (!isReplyLost) ({ refreshToken } = reply.body);
    }
  });
});

describe("deactivation", () => {
  test("the next call and the next refresh say that the account is inactive", async () => {
    const { office, user, refresh } = await createAccount(server.url);
    expect(await readProfile(user.token)).toBe("200");
    await office.must.patch(`/office/users/${user.id}`, { active: false });
    const inactive = [401, { error: { code: "account_inactive", message: "Account inactive" } }];
    const call = await user.get("/me");
    expect([call.status, call.body]).toEqual(inactive);
    wait(5 * DAY_MS);
    const renewal = await refresh(user.refreshToken);
    expect([renewal.status, renewal.body]).toEqual(inactive);
  });

  test("reactivation lets the user sign in, and brings no old session back", async () => {
    const { office, user, signIn, refresh } = await createAccount(server.url);
    for (const active of [false, true]) await office.must.patch(`/office/users/${user.id}`, { active });
    expect([await readProfile(user.token), outcome(await refresh(user.refreshToken))]).toEqual([
      EXPIRED,
      EXPIRED,
    ]);
    expect((await signIn()).status).toBe(200);
  });
});

describe("devices", () => {
  test("signing out ends both tokens of that device alone", async () => {
    const { user, newDevice, refresh } = await createAccount(server.url);
    const other = await newDevice();
    expect((await user.post("/auth/logout")).status).toBe(204);
    expect([await readProfile(user.token), outcome(await refresh(user.refreshToken))]).toEqual([
      EXPIRED,
      EXPIRED,
    ]);
    expect(await readProfile(other.token)).toBe("200");
  });

  test("the list holds the user's live devices, newest first, and each can be ended", async () => {
    const { newDevice } = await createAccount(server.url);
    wait(31 * DAY_MS);
    const tablet = await newDevice(PASSWORD, { deviceName: "Tablet" });
    wait(MINUTE_MS);
    const phone = await newDevice(PASSWORD, { deviceName: "Sørens telefon" });
    const { items } = await phone.must.get("/auth/sessions");
    expect(items).toMatchObject([
      { deviceName: "Sørens telefon", current: true, lastUsedAt: new Date().toISOString() },
      { deviceName: "Tablet", current: false },
    ]);
    expect((await phone.delete(`/auth/sessions/${items[1].id}`)).status).toBe(204);
    expect(await readProfile(tablet.token)).toBe(EXPIRED);
    expect((await phone.must.get("/auth/sessions")).items).toEqual([items[0]]);
  });

  test("a colleague neither sees nor ends them", async () => {
    const { agency, user } = await createAccount(server.url);
    const colleague = await agency.addWorker();
    const [{ id }] = (await user.must.get("/auth/sessions")).items;
    expect((await colleague.must.get("/auth/sessions")).items).toMatchObject([{ current: true }]);
    expect(outcome(await colleague.delete(`/auth/sessions/${id}`))).toBe("404 not_found");
    expect(await readProfile(user.token)).toBe("200");
  });
});
