import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement } from "../support/agency";
import { startApnsStandIn } from "../support/apns-stand-in";
import { createDeployment } from "../support/deployment";
import { addShift, bindDevice, passQueueTime, queueSettles } from "../support/pushes";

let apns, deployment, server;
beforeAll(async () => {
  apns = await startApnsStandIn();
  deployment = await createDeployment(apns.settings);
  server = await deployment.start();
});
afterAll(() => deployment.remove().then(apns.stop));

/** Plans a shift for a worker with an iPhone, whose first pushes APNs refuses for these reasons. */
async function pushToIphone(reasons = []) {
  const { office, worker, assignment } = await createPlacement(server.url);
  const token = await bindDevice(worker, { pushPlatform: "ios" });
  apns.failNext(token, reasons);
  await addShift(office, assignment, { startsAt: "2098-01-07T06:00:00Z", endsAt: "2098-01-07T14:00:00Z" });
  await queueSettles(deployment.sql);
  return { token, isKept: (await worker.must.get("/notification-prefs")).pushToken === token };
}

async function anHourLater() {
  await passQueueTime(deployment.sql, "1 hour");
  await queueSettles(deployment.sql);
}

test("a push reaches an iPhone, signed, with what a tap opens", async () => {
  const { token } = await pushToIphone();
  expect(apns.refusalsOf(token)).toEqual([]);
  expect(apns.pushesTo(token)).toEqual([
    {
      token,
      title: "Ny vagt",
      text: "Der er planlagt en vagt tirsdag den 7. januar kl. 07:00.",
      target: { screen: "shifts", date: "2098-01-07" },
      collapseId: expect.stringMatching(/^[0-9a-f-]{36}$/),
    },
  ]);
});

test("Unregistered drops the token and BadDeviceToken keeps it, and neither is retried", async () => {
  const [gone, doubted] = await Promise.all([
    pushToIphone(["Unregistered"]),
    pushToIphone(["BadDeviceToken"]),
  ]);
  await anHourLater();
  expect([gone.isKept, doubted.isKept]).toEqual([false, true]);
  expect([gone.token, doubted.token].flatMap(apns.pushesTo)).toEqual([]);
  expect(server.output()).toContain("BadDeviceToken");
  expect(server.output()).not.toContain(doubted.token);
});

test.each(["TooManyRequests", "InternalServerError", "ServiceUnavailable", "ExpiredProviderToken"])(
  "%s is tried again after a wait",
  async (reason) => {
    const { token } = await pushToIphone([reason]);
    expect([apns.refusalsOf(token), apns.pushesTo(token)]).toEqual([[reason], []]);
    await anHourLater();
    expect(apns.pushesTo(token)).toHaveLength(1);
  },
);

test("a dropped connection is made again, and an open one does not keep the server from stopping", async () => {
  await pushToIphone();
  apns.dropConnections();
  const { token } = await pushToIphone();
  await anHourLater();
  expect(apns.pushesTo(token)).toHaveLength(1);
  expect(await server.stop()).toBe(0);
});

test("nothing is sent over a certificate that is not trusted", async () => {
  await server.stop();
  server = await deployment.start({ NODE_EXTRA_CA_CERTS: undefined });
  const { token, isKept } = await pushToIphone();
  expect([apns.pushesTo(token), apns.refusalsOf(token), isKept]).toEqual([[], [], true]);
  expect(await server.stop()).toBe(0);
});
