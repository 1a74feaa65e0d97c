import { afterAll, beforeAll, expect, test } from "vitest";
import { daysAfter } from "@shared/rules/wall-clock";
import { createPlacement, seen } from "../support/agency";
import { signedInAgain } from "../support/clock";
import { startFcmStandIn } from "../support/fcm-stand-in";
import { createPlanningAgency, importCsv } from "../support/imports";
import { addShift, bindDevice, passQueueTime, shiftTimes } from "../support/pushes";
import { startTestServer } from "../support/test-server";
import { addExpense, createNeighbours } from "../support/worker-files";

let server, fcm;
beforeAll(async () => {
  fcm = await startFcmStandIn();
  server = await startTestServer(fcm.settings);
});
afterAll(() => Promise.all([server.stop(), fcm.stop()]));

/** The titles of all that a device has got, once the queue has had this much more time. */
async function titlesAfter(interval, token) {
  await server.runJobs();
  await passQueueTime(server.sql, interval);
  await server.runJobs();
  return fcm.pushesTo(token).map((push) => push.title);
}
const titles = (token) => titlesAfter("0", token);

/** A placement whose worker reads Danish and has shift notifications on. */
async function listening() {
  const placement = await createPlacement(server.url);
  const plan = (inHours) => addShift(placement.office, placement.assignment, shiftTimes(inHours));
  return { ...placement, plan, token: await bindDevice(placement.worker) };
}

test("notifications start off, and a change leaves the other choices as they are", async () => {
  const { worker } = await createPlacement(server.url);
  const off = { userId: worker.id, shiftReminders: false, approvalUpdates: false, pushToken: null };
  expect(await worker.must.get("/notification-prefs")).toEqual(off);
  const pushToken = await bindDevice(worker);
  const on = { ...off, shiftReminders: true, approvalUpdates: true, pushToken };
  expect(await worker.must.put("/notification-prefs", { approvalUpdates: true })).toEqual(on);
  expect(await worker.must.put("/notification-prefs", { pushToken: null })).toEqual({
    ...on,
    pushToken: null,
  });
  for (const bad of [{ pushToken: "abc" }, { pushToken: "../abc", pushPlatform: "ios" }])
    expect((await worker.put("/notification-prefs", bad)).code).toBe("invalid_input");
});

test("a new shift reaches its worker and its customer, each in their language, and nobody else", async () => {
  const { office, worker, customer, assignment, strangers } = await createNeighbours(server.url);
  await customer.must.patch("/me", { language: "en" });
  const [own, theirs, ...others] = await Promise.all(
    [worker, customer, ...strangers].map((user) => bindDevice(user)),
  );
  await addShift(office, assignment, { startsAt: "2098-01-06T23:30:00Z", endsAt: "2098-01-07T07:00:00Z" });
  await server.runJobs();

  const common = {
    target: { screen: "shifts", date: "2098-01-07" },
    channel: "default",
    tag: expect.any(String),
  };
  expect([own, theirs].flatMap(fcm.pushesTo)).toEqual([
    {
      ...common,
      token: own,
      title: "Ny vagt",
      text: "Der er planlagt en vagt tirsdag den 7. januar kl. 00:30.",
    },
    {
      ...common,
      token: theirs,
      title: "New shift",
      text: "A shift is planned for Tuesday 7 January at 00:30.",
    },
  ]);
  expect(others.flatMap(fcm.pushesTo)).toEqual([]);
});

test("the choice is checked when a push is sent, and none is sent while it is off", async () => {
  const { worker, plan, token } = await listening();
  const choose = (shiftReminders) => worker.must.put("/notification-prefs", { shiftReminders });
  await plan(24);
  expect(await titles(token)).toEqual(["Ny vagt"]);
  await plan(48);
  await choose(false);
  expect(await titlesAfter("13 hours", token)).toEqual(["Ny vagt"]);
  await choose(true);
  expect(await titlesAfter("24 hours", token)).toEqual(["Ny vagt", "Kommende vagt"]);
});

test("the reminder comes 12 hours before the shift, once, also after a restart", async () => {
  const { plan, token } = await listening();
  await plan(24);
  expect(await titlesAfter("11 hours 55 minutes", token)).toEqual(["Ny vagt"]);
  await server.restart();
  expect(await titlesAfter("6 minutes", token)).toEqual(["Ny vagt", "Kommende vagt"]);
  expect(await titlesAfter("2 days", token)).toHaveLength(2);
});

test("a moved shift moves its reminder, and one moved back is reminded of once", async () => {
  const { office, plan, token } = await listening();
  const path = `/office/shifts/${(await plan(24)).id}`;
  const later = shiftTimes(48);
  for (const times of [later, shiftTimes(30), later, later]) await office.must.patch(path, times);
  const news = ["Ny vagt", "Vagt ændret", "Vagt ændret", "Vagt ændret"];
  expect((await titlesAfter("35 hours", token)).sort()).toEqual(news);
  expect((await titlesAfter("2 hours", token)).slice(4)).toEqual(["Kommende vagt"]);
});

test("a cancelled shift notifies and has no reminder, and a past one makes no push", async () => {
  const { office, plan, token } = await listening();
  const shift = await plan(24);
  await plan(-48);
  await server.runJobs();
  await office.must.delete(`/office/shifts/${shift.id}`);
  expect(await titlesAfter("1 day", token)).toEqual(["Ny vagt", "Vagt aflyst"]);
});

test("an import makes one push for all that it changes, none for what it leaves, and reminders", async () => {
  const { office, workers } = await createPlanningAgency(server.url);
  const token = await bindDevice(workers[0]);
  async function titlesAfterImport(...shifts) {
    const lines = shifts.map((shift) => `0071,KØL-3,${shift},23:00`);
    await importCsv(office, "shifts", ["employeeNumber,order,date,start,end", ...lines].join("\n"));
    return titles(token);
  }
  const [first, second] = [5, 6].map((days) => daysAfter(new Date().toISOString().slice(0, 10), days));
  const plan = [`${first},15:00`, `${second},15:00`];
  expect(await titlesAfterImport(...plan)).toEqual(["Vagtplan ændret"]);
  expect(await titlesAfterImport(...plan)).toHaveLength(1);
  expect(await titlesAfterImport(`${second},16:00`)).toHaveLength(2);
  expect((await titlesAfter("7 days", token)).slice(2)).toEqual(["Kommende vagt", "Kommende vagt"]);
});

test("a customer with several workers on a shift is reminded once", async () => {
  const { agency, office, company, customer, assignment } = await createPlacement(server.url);
  const times = shiftTimes(24);
  for (const each of [assignment, await company.assign(await agency.addWorker())])
    await addShift(office, each, times);
  await server.runJobs();
  expect(await titlesAfter("13 hours", await bindDevice(customer))).toEqual(["Kommende vagt"]);
});

test("approval updates make one push per batch, with no name or amount", async () => {
  const { worker, customer, assignment, token } = await listening();
  const approve = (path, items) => customer.must.post(`${path}/approve`, { items: items.map(seen) });
  await approve("/hours", [await worker.submit(assignment, { workDate: "2026-01-02" })]);
  expect(await titles(token)).toEqual([]);

  await worker.must.put("/notification-prefs", { approvalUpdates: true, shiftReminders: false });
  const entries = [
    await worker.submit(assignment),
    await worker.submit(assignment, { workDate: "2026-01-06" }),
  ];
  await approve("/hours", entries);
  await approve("/hours", entries);
  await server.runJobs();
  const expense = await addExpense(worker, assignment);
  const rejection = { ...seen(expense), reason: "149,50 is too much" };
  for (let time = 0; time < 2; time++) await customer.must.post(`/expenses/${expense.id}/reject`, rejection);
  await server.runJobs();
  expect(fcm.pushesTo(token).map(({ title, text, target }) => [title, text, target])).toEqual([
    [
      "Timer godkendt",
      "Dine timer er godkendt.",
      { screen: "hours", date: expect.stringMatching(/^2026-01-0[56]$/) },
    ],
    ["Udlæg afvist", "Et udlæg skal rettes.", { screen: "expenses" }],
  ]);
});

test("each device has its own token, which goes when it signs out", async () => {
  const { agency, worker, plan, token } = await listening();
  const tablet = await bindDevice(await signedInAgain(server.url, agency, worker));
  await plan(2);
  await server.runJobs();
  await plan(3);
  await worker.must.post("/auth/logout");
  expect([await titles(token), await titles(tablet)]).toEqual([["Ny vagt"], ["Ny vagt", "Ny vagt"]]);
});

test("a token has one owner, and a deactivated user gets nothing", async () => {
  const [first, second] = [await listening(), await listening()];
  await bindDevice(second.worker, { pushToken: first.token });
  expect((await first.worker.must.get("/notification-prefs")).pushToken).toBeNull();
  await first.plan(2);
  expect(await titles(first.token)).toEqual([]);
  await second.plan(24);
  expect(await titles(first.token)).toEqual(["Ny vagt"]);
  await second.office.must.patch(`/office/users/${second.worker.id}`, { active: false });
  expect(await titlesAfter("13 hours", first.token)).toEqual(["Ny vagt"]);
});

test.each([
  ["UNREGISTERED", "drops"],
  ["INVALID_ARGUMENT", "keeps"],
  ["SENDER_ID_MISMATCH", "keeps"],
])("FCM's %s %s the token, and is not retried", async (code, effect) => {
  const { worker, plan, token } = await listening();
  fcm.failNext(token, [code]);
  await plan(2);
  expect(await titlesAfter("1 hour", token)).toEqual([]);
  expect((await worker.must.get("/notification-prefs")).pushToken).toBe(effect === "keeps" ? token : null);
});

test("a busy FCM is tried again after a wait, without repeating the push on another device", async () => {
  const { agency, worker, plan, token } = await listening();
  const tablet = await bindDevice(await signedInAgain(server.url, agency, worker));
  fcm.failNext(token, ["UNAVAILABLE", "INTERNAL"]);
  await plan(2);
  expect(await titlesAfter("1 minute", token)).toEqual([]);
  expect([await titlesAfter("1 minute", token), await titles(tablet)]).toEqual([["Ny vagt"], ["Ny vagt"]]);
});

test("a push that is sent again has the same tag, so that it replaces itself and no other", async () => {
  const { plan, token } = await listening();
  fcm.failNext(token, ["INTERNAL"]);
  await plan(2);
  await titlesAfter("1 minute", token);
  // As when the process dies between the send and the end of the job.
  await server.sql(`update pgboss.job set state = 'retry' where id = (
    select id from pgboss.job where name = 'delivery' order by created_on desc limit 1)`);
  await server.runJobs();
  await plan(3);
  await server.runJobs();
  const [first, repeat, next] = fcm.pushesTo(token).map(({ tag }) => tag);
  expect(fcm.triedTags.filter((tag) => tag === first)).toHaveLength(3);
  expect([repeat === first, next === first]).toEqual([true, false]);
});

test.each([
  ["seconds", () => "1800"],
  ["a date", () => new Date(Date.now() + 1_800_000).toUTCString()],
])("Retry-After is honoured as %s", async (_form, inHalfAnHour) => {
  const { plan, token } = await listening();
  fcm.failNext(token, ["QUOTA_EXCEEDED"], inHalfAnHour());
  await plan(2);
  expect(await titlesAfter("25 minutes", token)).toEqual([]);
  expect(await titlesAfter("6 minutes", token)).toEqual(["Ny vagt"]);
});

test("a push that keeps failing is given up after nine tries", async () => {
  const { plan, token } = await listening();
  fcm.failNext(token, Array(9).fill("UNAVAILABLE"));
  await plan(2);
  for (let round = 0; round < 10; round++) expect(await titlesAfter("1 hour", token)).toEqual([]);
  await plan(3);
  expect(await titles(token)).toEqual(["Ny vagt"]);
});

test("a reminder that had to wait is dropped when its shift is cancelled meanwhile", async () => {
  const { office, plan, token } = await listening();
  const shift = await plan(24);
  await server.runJobs();
  fcm.failNext(token, ["UNAVAILABLE"], "1800");
  await titlesAfter("13 hours", token);
  await office.must.delete(`/office/shifts/${shift.id}`);
  expect(await titlesAfter("1 hour", token)).toEqual(["Ny vagt", "Vagt aflyst"]);
});

test("one access token serves many pushes, and a revoked one is replaced", async () => {
  const { plan, token } = await listening();
  await plan(2);
  await server.runJobs();
  fcm.grants.length = 0;
  await Promise.all([plan(3), plan(4), plan(5)]);
  expect(await titlesAfter("1 minute", token)).toHaveLength(4);
  expect(fcm.grants).toHaveLength(1);
});
