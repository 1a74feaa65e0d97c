import { PassThrough } from "node:stream";
import { format } from "node:util";
import { Secret } from "otpauth";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import winston from "winston";
import { log } from "@/server/config/log";
import { MINUTE_MS } from "@shared/limits";
import { PASSWORD } from "../../support/agency";
import { KEYS } from "../../support/http";
import {
  authenticatorCode,
  createAccount,
  from,
  NEW_PASSWORD,
  outcome,
  smsOutbox,
  WRONG_PASSWORD,
} from "../../support/sign-in";
import { stillClock } from "../../support/still-clock";
import { startTestServer } from "../../support/test-server";

const outbox = smsOutbox();
const environment = { TRUST_PROXY: "1" };
let server;
beforeAll(async () => (server = await startTestServer(environment, { sms: outbox.send })));
afterAll(() => server.stop());
const wait = stillClock();

async function everyRow() {
  const tables = await server.sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const rows = [];
  for (const { name } of tables) rows.push(...(await server.sql(`select t::text as text from ${name} t`)));
  return rows.map(({ text }) => text.toLowerCase()).join("\n");
}

test("no table holds a password, token, key, code, guessed name or network address", async () => {
  const { agency, user, refresh, beginSetup, turnOnAuthenticator } = await createAccount(server.url);
  const issued = await agency.office.must.post("/office/users", {
    role: "worker",
    username: "bo",
    fullName: "Bo",
  });
  const { secret, recoveryCodes } = await turnOnAuthenticator();
  const unconfirmed = (await beginSetup("totp")).body.secret;
  const renewed = (await refresh(user.refreshToken)).body;
  await agency.signIn("a-password-in-the-name-field", WRONG_PASSWORD, {}, from("192.0.2.77"));
  const texted = await createAccount(server.url);
  const { phone } = await texted.turnOnSms(outbox);
  wait(MINUTE_MS);
  await (await texted.newDevice()).askForSms();

  const stored = await everyRow();
  expect(stored).toContain(user.username);
  const secrets = [
    ...[PASSWORD, WRONG_PASSWORD, issued.initialPassword, agency.officeKey, ...Object.values(KEYS)],
    ...[user.token, user.refreshToken, user.deviceToken, renewed.refreshToken],
    ...[secret, unconfirmed].flatMap((base32) => [base32, Secret.fromBase32(base32).hex]),
    ...recoveryCodes.flatMap((code) => [code, code.replaceAll("-", "")]),
    ...["a-password-in-the-name-field", "192.0.2.77"],
  ];
  expect(secrets.filter((text) => stored.includes(text.toLowerCase()))).toEqual([]);
  expect(stored).not.toMatch(new RegExp(`\\b${outbox.lastCode(phone)}\\b`));

  const hashes = await server.sql("select password_hash as hash from users where id = $1 or id = $2", [
    user.id,
    texted.user.id,
  ]);
  for (const { hash } of hashes) expect(hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(hashes[0].hash).not.toBe(hashes[1].hash);
});

test("a sealed authenticator key opens only for its owner", async () => {
  const { user, turnOnAuthenticator } = await createAccount(server.url);
  const { secret } = await turnOnAuthenticator();
  const [{ factor }] = await server.sql("select factor from two_factor where user_id = $1", [user.id]);
  expect(server.ctx.keyring.unseal(factor.sealedSecret, user.id)).toBe(secret);
  expect(() => server.ctx.keyring.unseal(factor.sealedSecret, "somebody else")).toThrow();
});

function listenToLogs() {
  const [stream, lines] = [new PassThrough(), []];
  stream.on("data", (line) => lines.push(String(line)));
  const { transports } = log;
  log.configure({ format: log.format, transports: [new winston.transports.Stream({ stream })] });
  for (const level of ["log", "info", "warn", "error"]) {
    vi.spyOn(console, level).mockImplementation((...parts) => lines.push(format(...parts)));
  }
  onTestFinished(() => {
    log.configure({ format: log.format, transports });
    vi.restoreAllMocks();
  });
  return lines;
}

test("logs and replies hold nothing personal, also when the database refuses a row", async () => {
  const lines = listenToLogs();
  const person = {
    username: "gunhild",
    fullName: "Gunhild Ravn",
    email: "ravn@example.test",
    phone: "29384756",
  };
  const { user, signIn, newDevice, turnOnAuthenticator } = await createAccount(server.url, person);
  await signIn(WRONG_PASSWORD, {}, from("192.0.2.78"));
  await server.sql("alter table users add constraint faulty check (address is null) not valid");
  await server.sql("alter table sessions add constraint faulty check (device_name is null) not valid");
  const failures = [
    await user.patch("/me", { address: "Ravnevej 3\n    at Ravnevej 4" }),
    await signIn(PASSWORD, { deviceName: "Gunhilds telefon" }),
  ];
  for (const table of ["users", "sessions"]) await server.sql(`alter table ${table} drop constraint faulty`);
  const { secret } = await turnOnAuthenticator();
  await (await newDevice()).enter("totp", authenticatorCode(secret));
  await user.must.post("/auth/password", { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

  expect(failures.map(outcome)).toEqual(["500 server_error", "500 server_error"]);
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { message: "PATCH /api/me", code: "23514" },
    { message: "POST /api/auth/login", code: "23514" },
  ]);
  const written = [...lines, ...failures.map(({ bytes }) => bytes)].join("\n");
  const details = [
    ...Object.values(person),
    user.id,
    user.token,
    "Ravnevej",
    "Gunhilds",
    "argon2id",
    "192.0.2.78",
  ];
  expect(details.filter((detail) => written.includes(detail))).toEqual([]);
});

test("under another SECRET_KEY no authenticator code passes, until the agency resets two-factor", async () => {
  const { office, user, signIn, newDevice, turnOnAuthenticator } = await createAccount(server.url);
  const { secret } = await turnOnAuthenticator();
  environment.SECRET_KEY = "another-secret-key-for-tests-0123456789";
  await server.restart();
  const lines = listenToLogs();
  expect(outcome(await user.get("/me"))).toBe("401 session_expired");
  expect(outcome(await (await newDevice()).enter("totp", authenticatorCode(secret)))).toBe(
    "500 server_error",
  );
  expect(lines).toHaveLength(1);
  await office.must.post(`/office/users/${user.id}/reset-two-factor`);
  expect((await signIn()).body.twoFactorRequired).toBe(false);
});
