import { expect, test } from "vitest";
import { readSettings, StartError } from "@/server/config/settings";
import { kannelGateway } from "@/server/gateways/sms";
import { KEYS } from "../../support/http";

const DATABASE_URL = "postgres://timesheet:database-password@127.0.0.1/timesheet";

function refusalOf(environment) {
  try {
    readSettings(environment);
  } catch (error) {
    return error;
  }
}

const namedIn = ({ message }) => [...message.matchAll(/^ {2}(\w+):/gm)].map(([, name]) => name);

test("by default the server listens on loopback, trusts no proxy and has no SMS gateway", () => {
  const settings = readSettings({});
  expect(settings).toMatchObject({ HOST: "127.0.0.1", PORT: 3000, DATA_DIR: ".data", TRUST_PROXY: 0 });
  expect(kannelGateway(settings)).toBeUndefined();
});

test("an empty or blank setting is one that is not given", () => {
  expect(readSettings({ HOST: "", PORT: " ", DATABASE_URL: "", KANNEL_URL: "" })).toEqual(readSettings({}));
});

test("good settings are taken as given", () => {
  const given = { ...KEYS, DATABASE_URL, HOST: "::1", SECRET_KEY: "k".repeat(32) };
  const settings = readSettings({ ...given, PORT: "8080", TRUST_PROXY: "2" });
  expect(settings).toMatchObject({ ...given, PORT: 8080, TRUST_PROXY: 2 });
});

const KANNEL = { KANNEL_USERNAME: "u", KANNEL_PASSWORD: "p", SMS_SENDER: "s" };

test.each([
  [{ DATABASE_URL }, ["SECRET_KEY", "OPERATOR_KEY"]],
  [{ ...KEYS, DATABASE_URL: "mysql://127.0.0.1/timesheet" }, ["DATABASE_URL"]],
  [{ ...KEYS, DATABASE_URL, SECRET_KEY: "k".repeat(31) }, ["SECRET_KEY"]],
  [{ ...KEYS, DATABASE_URL, SECRET_KEY: " ".repeat(32) }, ["SECRET_KEY"]],
  [{ OPERATOR_KEY: "short" }, ["OPERATOR_KEY"]],
  [{ PORT: "65536", TRUST_PROXY: "true" }, ["PORT", "TRUST_PROXY"]],
  [{ PORT: "http", TRUST_PROXY: "-1" }, ["PORT", "TRUST_PROXY"]],
  [{ TRUST_PROXY: "1.5" }, ["TRUST_PROXY"]],
  [{ KANNEL_URL: "http://127.0.0.1:13013/cgi-bin/sendsms" }, Object.keys(KANNEL)],
  [{ ...KANNEL, KANNEL_URL: "127.0.0.1:13013" }, ["KANNEL_URL"]],
  [{ APNS_KEY_FILE: "key.p8" }, ["APNS_KEY_ID", "APNS_TEAM_ID", "APNS_TOPIC"]],
])("%j stops the start and names %j", (environment, names) => {
  const refusal = refusalOf(environment);
  expect(refusal).toBeInstanceOf(StartError);
  expect(namedIn(refusal)).toEqual(names);
});

test("the message never repeats a value", () => {
  const refusal = refusalOf({ DATABASE_URL: `x${DATABASE_URL}`, SECRET_KEY: "hush", KANNEL_URL: "hush" });
  expect(refusal.message).not.toMatch(/hush|database-password/);
});
