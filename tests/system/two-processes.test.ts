import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement, entryValues, PASSWORD } from "../support/agency";
import { createDeployment } from "../support/deployment";
import { startFcmStandIn } from "../support/fcm-stand-in";
import { httpClient } from "../support/http";
import { addShift, bindDevice, passQueueTime, queueSettles, shiftTimes } from "../support/pushes";
import { pdf, upload } from "../support/worker-files";

let fcm, deployment, servers;
const startBoth = async () => (servers = await Promise.all([deployment.start(), deployment.start()]));

beforeAll(async () => {
  fcm = await startFcmStandIn();
  deployment = await createDeployment(fcm.settings);
  await startBoth();
});
afterAll(() => deployment.remove().then(fcm.stop));

const onBoth = (user) => servers.map(({ url }) => httpClient(url, user?.token));

test("started at once on an empty database, they apply each migration once and log no failure", async () => {
  const { entries } = JSON.parse(await readFile("drizzle/meta/_journal.json", "utf8"));
  expect(await deployment.sql("select from drizzle.__drizzle_migrations")).toHaveLength(entries.length);
  for (const client of onBoth()) expect((await client.get("/health")).status).toBe(200);
  for (const server of servers) expect(server.output()).not.toContain("error");
});

test("a session and a file made on one hold on the other, and so does signing out", async () => {
  const { worker } = await createPlacement(servers[0].url);
  const [first, second] = onBoth(worker);
  expect((await second.get(await upload(first, pdf("Shared")))).bytes).toEqual(pdf("Shared"));
  const { accessToken } = await second.must.post("/auth/refresh", { refreshToken: worker.refreshToken });
  await httpClient(servers[0].url, accessToken).must.post("/auth/logout");
  expect((await second.get("/me")).code).toBe("session_expired");
});

test("wrong passwords are counted together", async () => {
  const { agency, worker } = await createPlacement(servers[0].url);
  const signIn = (at, password) =>
    onBoth()[at % 2].post("/auth/login", {
      companyCode: agency.companyCode,
      username: worker.username,
      password,
    });
  for (let tries = 0; tries < 10; tries++) await signIn(tries, "not the password");
  expect([(await signIn(0, PASSWORD)).status, (await signIn(1, PASSWORD)).status]).toEqual([429, 429]);
});

test("the same hours sent to both at once are stored once", async () => {
  const { worker, assignment } = await createPlacement(servers[0].url);
  const save = (_, at) => onBoth(worker)[at % 2].put(`/hours/${randomUUID()}`, entryValues(assignment.id));
  const replies = await Promise.all(Array.from({ length: 20 }, save));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
});

test("reminders survive both being killed, and the two then send each once", async () => {
  const { office, worker, assignment } = await createPlacement(servers[0].url);
  for (let day = 1; day <= 60; day++) await addShift(office, assignment, shiftTimes(24 * day));
  await queueSettles(deployment.sql);
  const token = await bindDevice(worker);

  await Promise.all(servers.map((server) => server.kill()));
  await startBoth();
  await passQueueTime(deployment.sql, "60 days");
  await queueSettles(deployment.sql);

  const pushes = fcm.pushesTo(token);
  expect(pushes.map(({ title }) => title)).toEqual(Array(60).fill("Kommende vagt"));
  expect(new Set(pushes.map(({ target, text }) => target.date + text)).size).toBe(60);
});
