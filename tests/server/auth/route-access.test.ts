import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { buildApp } from "@/server/app";
import { readSettings } from "@/server/config/settings";
import { ROUTES } from "@/server/routes";
import { httpClient, KEYS } from "../../support/http";
import { createAccount, outcome } from "../../support/sign-in";
import { stillClock } from "../../support/still-clock";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
stillClock();

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;
const routesFor = (access) => ROUTES.filter((route) => route.access === access);
const layers = () => buildApp(server.ctx, readSettings(KEYS)).router.stack;

test("Express holds exactly the declared routes, each once", () => {
  const registered = layers().flatMap(({ route }) =>
    (route?.stack ?? []).map(({ method }) => nameOf({ method, path: route.path })),
  );
  expect(registered).toEqual(ROUTES.map(({ method, path }) => nameOf({ method, path: `/api${path}` })));
  expect(new Set(registered).size).toBe(ROUTES.length);
});

test("nothing else in Express can answer but the web build, the 404 and the failure handler", () => {
  const others = layers().filter((layer) => !layer.route);
  expect(others.map((layer) => layer.name)).toEqual([
    "helmetMiddleware",
    "expressStaticGzip",
    "<anonymous>",
    "answerFailure",
  ]);
});

test("the routes open before a full sign-in are these and no others", () => {
  expect(routesFor("anyone").map(nameOf).sort()).toEqual([
    "GET /health",
    "GET /openapi.json",
    "POST /auth/login",
    "POST /auth/refresh",
  ]);
  expect(routesFor("awaitingCode").map(nameOf)).toEqual(["POST /auth/2fa", "POST /auth/2fa/sms"]);
});

test("the back office takes keys alone, and keys open nothing else", () => {
  const keyed = ROUTES.filter(({ access }) => access === "office" || access === "operator");
  expect(keyed.map(nameOf)).toEqual(ROUTES.filter(({ path }) => path.startsWith("/office/")).map(nameOf));
});

test.each([undefined, "", "everyone", "toString"])(
  "a route whose callers are %j stops the server",
  (access) => {
    ROUTES.push({ method: "get", path: "/forgotten", summary: "", access, handle: () => "open" });
    onTestFinished(() => void ROUTES.pop());
    expect(layers).toThrow("Every route must declare who may call it");
  },
);

async function everyKindOfCaller() {
  const { agency, office, user, newDevice, turnOnAuthenticator } = await createAccount(server.url);
  const company = await agency.addCompany();
  await turnOnAuthenticator();
  const [signedOut, formerWorker, formerCustomer] = [
    await agency.addWorker(),
    await agency.addWorker(),
    await company.addContact(),
  ];
  const stopped = await createAccount(server.url);
  await stopped.turnOnAuthenticator();
  const stoppedWaiting = await stopped.newDevice();
  await stopped.office.must.patch(`/office/users/${stopped.user.id}`, { active: false });
  await signedOut.must.post("/auth/logout");
  for (const { id } of [formerWorker, formerCustomer])
    await office.must.patch(`/office/users/${id}`, { active: false });
  return {
    "no token": httpClient(server.url),
    "a made-up token": httpClient(server.url, "made-up"),
    "signed out": signedOut,
    "waiting for a code": await newDevice(),
    worker: user,
    customer: company.contact,
    "deactivated worker": formerWorker,
    "deactivated customer": formerCustomer,
    "deactivated while waiting": stoppedWaiting,
    office,
    operator: httpClient(server.url, KEYS.OPERATOR_KEY),
  };
}

const ADMITTED = {
  awaitingCode: ["waiting for a code"],
  member: ["worker", "customer"],
  worker: ["worker"],
  customer: ["customer"],
  office: ["office"],
  operator: ["operator"],
};

function refusalFor(access, kind) {
  if (access === "office" || access === "operator") return "401 wrong_credentials";
  if (kind.startsWith("deactivated")) return "401 account_inactive";
  if (kind === "waiting for a code") return "401 two_factor_required";
  return kind === "worker" || kind === "customer" ? "403 forbidden" : "401 session_expired";
}

const guarded = ROUTES.filter(({ access }) => access !== "anyone");
const call = (caller, { method, path }) => caller[method](path.replace(/:\w+/g, randomUUID()));

test("every route refuses every kind of caller that it does not name", async () => {
  const callers = Object.entries(await everyKindOfCaller());
  for (const route of guarded) {
    for (const [kind, caller] of callers.filter(([name]) => !ADMITTED[route.access].includes(name))) {
      expect(outcome(await call(caller, route)), `${nameOf(route)} as ${kind}`).toBe(
        refusalFor(route.access, kind),
      );
    }
  }
});

test("every route lets in those that it names, and answers an empty request without a 5xx", async () => {
  const callers = await everyKindOfCaller();
  const endsTheCaller = ({ path }) => path === "/auth/logout" || path === "/office/key";
  for (const route of guarded.toSorted((a, b) => endsTheCaller(a) - endsTheCaller(b))) {
    for (const kind of ADMITTED[route.access]) {
      expect(outcome(await call(callers[kind], route)), `${nameOf(route)} as ${kind}`).not.toMatch(
        /^(401|403|5)/,
      );
    }
  }
});
