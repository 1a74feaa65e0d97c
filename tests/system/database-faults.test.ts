import { execFileSync } from "node:child_process";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { connectPostgres } from "@/server/db/postgres";
import { createPlacement } from "../support/agency";
import { createDeployment } from "../support/deployment";
import { startFcmStandIn } from "../support/fcm-stand-in";
import { httpClient } from "../support/http";
import { startPrivateCluster } from "../support/private-cluster";
import { addShift, bindDevice, shiftTimes } from "../support/pushes";
import { startSteadyWrites } from "../support/steady-writes";

let cluster;
beforeAll(async () => (cluster = await startPrivateCluster()));
afterAll(() => cluster.remove());

test("the server outlives PostgreSQL's restarts and crashes, with no acknowledged write lost or doubled", async () => {
  const fcm = await startFcmStandIn();
  const deployment = await createDeployment({ DATABASE_URL: cluster.url, ...fcm.settings });
  onTestFinished(() => deployment.remove().then(fcm.stop));
  const server = await deployment.start();
  const writes = await startSteadyWrites(() => server);
  onTestFinished(writes.abandon);

  for (const mode of ["fast", "immediate", "fast", "immediate"]) {
    await writes.until(40);
    await cluster.stop(mode);
    const health = await httpClient(server.url).get("/health");
    await writes.until(8, "interrupted").finally(cluster.start);
    expect([health.status, health.code]).toEqual([503, "unavailable"]);
  }
  await writes.until(40);
  await writes.expectAllStoredOnce();

  const { office, worker, assignment } = await createPlacement(server.url);
  const token = await bindDevice(worker);
  await addShift(office, assignment, shiftTimes(2));
  await expect.poll(() => fcm.pushesTo(token), { timeout: 30_000 }).toHaveLength(1);
  expect(await server.stop()).toBe(0);
}, 180_000);

test("connections that die just as a transaction begins do not use up the pool", async () => {
  const { db, close } = await connectPostgres(cluster.url);
  const backend = () =>
    db.transaction(async (tx) => (await tx.execute(sql`select pg_backend_pid() as id`)).rows[0].id);
  for (let losses = 0; losses < 12; losses++) {
    // Synchronous, so that the pool hands the connection out before it hears of its end.
    execFileSync("psql", [
      cluster.url,
      "--command",
      `select pg_terminate_backend(${await backend()}, 10000)`,
    ]);
    await expect(backend()).rejects.toThrow();
  }
  expect(await backend()).toBeGreaterThan(0);
  await close();
});
