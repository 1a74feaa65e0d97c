import { verify } from "@node-rs/argon2";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { signInReply } from "@shared/schemas/auth";
import { createAgency, PASSWORD } from "../../support/agency";
import { httpClient } from "../../support/http";
import { createAccount, NEW_PASSWORD, outcome, WRONG_PASSWORD } from "../../support/sign-in";
import { startTestServer } from "../../support/test-server";

vi.mock("@node-rs/argon2", async (original) => {
  const argon2 = await original();
  return { hash: argon2.hash, verify: vi.fn(argon2.verify) };
});

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const sessionCount = async () => (await server.sql("select count(*)::int as n from sessions"))[0].n;

describe("signing in", () => {
  test("gives tokens and the profile, and nothing that the contract does not name", async () => {
    const { agency, user, signIn } = await createAccount(server.url);
    const { body, headers } = await signIn();
    expect(body).toMatchObject({
      twoFactorRequired: false,
      user: { id: user.id, role: "worker", fullName: user.fullName, agencyId: agency.id },
    });
    expect(signInReply.parse(body)).toEqual(body);
    expect(headers.get("cache-control")).toBe("no-store");
    expect(await httpClient(server.url, body.accessToken).must.get("/me")).toEqual(body.user);
  });

  test("trims the company code and the name, ignores their case, and takes the e-mail", async () => {
    const agency = await createAgency(server.url, { companyCode: "DEMO1" });
    await agency.addWorker({ username: "Åse", email: "vikar01@example.test" });
    for (const name of ["Vikar01@Example.test ", " ÅSE", "åse".normalize("NFD")]) {
      expect((await agency.signIn(name, PASSWORD, { companyCode: " demo1 " })).status).toBe(200);
    }
  });

  test("an unknown company code gets 404 and makes no session", async () => {
    const { signIn } = await createAccount(server.url);
    const before = await sessionCount();
    const reply = await signIn(PASSWORD, { companyCode: "NOSUCH" });
    expect([outcome(reply), reply.body.error.message]).toEqual([
      "404 unknown_company",
      "Unknown company code",
    ]);
    expect(await sessionCount()).toBe(before);
  });

  test("the same username in two agencies is two accounts", async () => {
    const first = await createAccount(server.url, { username: "anna" });
    const second = await createAccount(server.url, { username: "anna", password: NEW_PASSWORD });
    expect(outcome(await first.signIn(NEW_PASSWORD))).toBe("401 wrong_credentials");
    expect((await second.signIn(NEW_PASSWORD)).body.user.id).toBe(second.user.id);
  });

  test.each([
    ["username", { username: "ANNA" }],
    ["username", { username: "Anna@example.test" }],
    ["email", { email: "ANNA@example.test" }],
    ["employeeNumber", { employeeNumber: "17" }],
  ])("a second user cannot share the first one's %s: %o", async (field, clash) => {
    const first = { username: "anna", email: "anna@example.test", employeeNumber: "17" };
    const { office } = await createAccount(server.url, first);
    const reply = await office.post("/office/users", {
      role: "worker",
      username: "bo",
      fullName: "Bo",
      ...clash,
    });
    expect([reply.status, reply.body.error.field]).toEqual([409, field]);
  });

  test("an unknown name and a wrong password get the same answer, for the same hashing", async () => {
    const { agency, signIn } = await createAccount(server.url);
    verify.mockClear();
    const [wrong, unknown] = [await signIn(WRONG_PASSWORD), await agency.signIn("nobody")];
    expect(outcome(wrong)).toBe("401 wrong_credentials");
    expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
    const costs = verify.mock.calls.map(([hash]) => hash.split("$").slice(1, 4).join(" "));
    expect(costs).toEqual(Array(2).fill("argon2id v=19 m=19456,t=2,p=1"));
  });

  test("an inactive account is told so only after the right password", async () => {
    const { office, user, signIn } = await createAccount(server.url);
    await office.must.patch(`/office/users/${user.id}`, { active: false });
    expect(outcome(await signIn(WRONG_PASSWORD))).toBe("401 wrong_credentials");
    expect(outcome(await signIn())).toBe("403 account_inactive");
  });

  test("a password is never trimmed or folded, and is compared in NFC", async () => {
    const password = " Blåbær på Ærø ";
    const { signIn } = await createAccount(server.url, { password: password.normalize("NFD") });
    expect((await signIn(password.normalize("NFC"))).status).toBe(200);
    expect((await signIn(password.normalize("NFD"))).status).toBe(200);
    expect((await signIn(password.trim())).status).toBe(401);
    expect((await signIn(password.toLowerCase())).status).toBe(401);
  });

  test.each([
    ["companyCode", "A"],
    ["companyCode", "A".repeat(21)],
    ["companyCode", "DE MO"],
    ["username", " "],
    ["username", "a\0b"],
    ["username", { $ne: null }],
    ["password", ""],
    ["password", null],
    ["password", "x".repeat(1025)],
  ])("a malformed %s gets 400 (%#)", async (field, value) => {
    const body = { companyCode: "NOSUCH", username: "anna", password: PASSWORD, [field]: value };
    const reply = await httpClient(server.url).post("/auth/login", body);
    expect([outcome(reply), reply.body.error.field]).toEqual(["400 invalid_input", field]);
  });
});

describe("passwords", () => {
  const change = (device, currentPassword, newPassword) =>
    device.post("/auth/password", { currentPassword, newPassword });

  test("the agency's first password signs in, with a notice until the user chooses another", async () => {
    const agency = await createAgency(server.url);
    const fields = { role: "worker", username: "anna", fullName: "Anna" };
    const { initialPassword } = await agency.office.must.post("/office/users", fields);
    const { body } = await agency.signIn("anna", initialPassword);
    const device = httpClient(server.url, body.accessToken);
    expect(body.user.hasIssuedPassword).toBe(true);
    expect((await device.get("/hours?month=2026-01")).status).toBe(200);

    await change(device, initialPassword, initialPassword);
    expect((await device.must.get("/me")).hasIssuedPassword).toBe(true);
    await change(device, initialPassword, NEW_PASSWORD);
    expect((await device.must.get("/me")).hasIssuedPassword).toBe(false);
  });

  test("a change ends the other sessions and the old password", async () => {
    const { user, signIn, newDevice, refresh } = await createAccount(server.url);
    const other = await newDevice();
    expect((await change(user, PASSWORD, NEW_PASSWORD)).status).toBe(204);
    expect(outcome(await other.get("/me"))).toBe("401 session_expired");
    expect(outcome(await refresh(other.refreshToken))).toBe("401 session_expired");
    expect((await user.get("/me")).status).toBe(200);
    expect([(await signIn()).status, (await signIn(NEW_PASSWORD)).status]).toEqual([401, 200]);
  });

  test.each([
    [WRONG_PASSWORD, NEW_PASSWORD, "401 wrong_credentials", "currentPassword"],
    [PASSWORD, "syv tgn", "422 password_length", "newPassword"],
    [PASSWORD, "Password1", "422 password_common", "newPassword"],
  ])("a refused change leaves all as it was (%#)", async (current, next, refusal, field) => {
    const { user, signIn, newDevice } = await createAccount(server.url);
    const other = await newDevice();
    const reply = await change(user, current, next);
    expect([outcome(reply), reply.body.error.field]).toEqual([refusal, field]);
    expect([(await other.get("/me")).status, (await signIn()).status]).toEqual([200, 200]);
  });

  test("all 128 characters of the longest password count", async () => {
    const password = `${"ø".repeat(126)}ab`;
    const { signIn } = await createAccount(server.url, { password });
    expect((await signIn(password)).status).toBe(200);
    expect((await signIn(`${password.slice(0, -1)}c`)).status).toBe(401);
  });

  test("the agency cannot issue a common password either", async () => {
    const { office, user } = await createAccount(server.url);
    const reply = await office.patch(`/office/users/${user.id}`, { password: "12345678" });
    expect(outcome(reply)).toBe("422 password_common");
  });

  test("the agency's reset ends every session, and leaves two-factor on", async () => {
    const { office, user, signIn, turnOnAuthenticator } = await createAccount(server.url);
    await change(user, PASSWORD, PASSWORD);
    await turnOnAuthenticator();
    const { initialPassword } = await office.must.post(`/office/users/${user.id}/reset-password`);
    expect(outcome(await user.get("/me"))).toBe("401 session_expired");
    expect((await signIn()).status).toBe(401);
    expect((await signIn(initialPassword)).body).toMatchObject({
      twoFactorRequired: true,
      user: { hasIssuedPassword: true },
    });
  });

  test.each(["reset-password", "reset-two-factor"])("another agency's %s gets 404", async (reset) => {
    const [{ user }, other] = [await createAccount(server.url), await createAgency(server.url)];
    expect(outcome(await other.office.post(`/office/users/${user.id}/${reset}`))).toBe("404 not_found");
    expect((await user.get("/me")).status).toBe(200);
  });
});
