import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { afterEach, beforeEach, expect, onTestFinished, test } from "vitest";
import { createPlacement, seen } from "../support/agency";
import { createDeployment } from "../support/deployment";
import { fileForm, httpClient } from "../support/http";
import { askFor, complete } from "../support/privacy";
import { startSteadyWrites } from "../support/steady-writes";
import { addDocument, fileId, payslipForm, pdf, storedFiles } from "../support/worker-files";

const MEBIBYTE = 1024 * 1024;
const SIZE_LIMIT = ["prlimit", `--fsize=${MEBIBYTE}`];

let deployment;
beforeEach(async () => (deployment = await createDeployment()));
afterEach(() => deployment.remove());

test("killed 20 times under writes, the server loses and doubles nothing that it acknowledged", async () => {
  let serving = deployment.start();
  const writes = await startSteadyWrites(() => serving);
  onTestFinished(writes.abandon);
  for (let kills = 0; kills < 20; kills++) {
    // A different count each time, so that the kills fall on different steps.
    await writes.until(20 + kills);
    serving = (await serving).kill().then(() => deployment.start());
  }
  await writes.expectAllStoredOnce();
  expect(writes.tally.interrupted).toBeGreaterThanOrEqual(20);
}, 240_000);

test("SIGTERM, also sent twice, lets an approval and a half-sent upload finish", async () => {
  const server = await deployment.start();
  const { worker, customer, assignment } = await createPlacement(server.url);
  const entry = await worker.submit(assignment);
  await deployment.sql("begin; select from time_entries for update");
  const approval = customer.post(`/hours/${entry.id}/approve`, seen(entry));
  const waiting = () =>
    deployment.sql("select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))");
  await expect.poll(waiting, { timeout: 20_000 }).not.toEqual([]);

  const form = new Response(fileForm(pdf("Slow", 5000), "slow.pdf"));
  const headers = {
    authorization: `Bearer ${worker.token}`,
    expect: "100-continue",
    ...Object.fromEntries(form.headers),
  };
  const bytes = Buffer.from(await form.arrayBuffer());
  const upload = request(`${server.url}/api/media`, { method: "POST", headers });
  await once(upload, "continue");
  upload.write(bytes.subarray(0, 2500));

  void server.stop();
  await expect.poll(server.output, { timeout: 20_000 }).toContain("Stopping");
  const status = server.stop();
  await expect(httpClient(server.url).get("/health")).rejects.toThrow();
  const [uploaded] = await once(upload.end(bytes.subarray(2500)), "response");
  await deployment.sql("commit");
  expect([uploaded.resume().statusCode, (await approval).status, await status]).toEqual([201, 200, 0]);
  expect(await deployment.sql("select status from time_entries")).toEqual([{ status: "approved" }]);
});

/** A disk of one mebibyte. Mounting takes privileges, and without them a limit on file size stands in. */
function startOnSmallDisk() {
  const { dataDir, remove } = deployment;
  if (spawnSync("mount", ["-t", "tmpfs", "-o", `size=${MEBIBYTE}`, "tmpfs", dataDir]).status !== 0)
    return deployment.start({}, SIZE_LIMIT);
  deployment.remove = () => {
    spawnSync("umount", ["--lazy", dataDir]);
    return remove();
  };
  return deployment.start();
}

test("a full disk gives a clear error and no half record, and the server carries on", async () => {
  const server = await startOnSmallDisk();
  const { agency, office, worker, assignment } = await createPlacement(server.url);
  const big = pdf("Big", 2 * MEBIBYTE);
  const full = [507, { error: { code: "storage_full", message: "The server has no room for the file" } }];
  for (const reply of [
    await worker.post("/media", fileForm(big, "big.pdf")),
    await office.post("/office/payslips", payslipForm(worker, {}, big)),
  ])
    expect([reply.status, reply.body]).toEqual(full);
  expect(await deployment.sql("select id from media union all select id from payslips")).toEqual([]);
  expect(await storedFiles(deployment.dataDir, agency)).toEqual([]);
  expect(server.output()).toMatch(/ENOSPC|EFBIG/);
  expect((await worker.submit(assignment)).status).toBe("pending");
  expect((await worker.post("/media", fileForm(pdf(), "small.pdf"))).status).toBe(201);
});

test("an export that does not fit leaves no file, and can be completed once there is room", async () => {
  const roomy = await deployment.start();
  const { agency, office, worker } = await createPlacement(roomy.url);
  const document = await addDocument(worker, {}, pdf("Big", 2 * MEBIBYTE));
  const exporting = await askFor(worker, "export");
  const cramped = await deployment.start({}, SIZE_LIMIT);

  expect((await complete(httpClient(cramped.url, office.token), exporting)).code).toBe("storage_full");
  expect(await storedFiles(deployment.dataDir, agency)).toEqual([fileId(document.fileUrl)]);
  expect((await worker.must.get("/privacy-requests")).items).toMatchObject([
    { status: "processing", resultUrl: null },
  ]);
  expect((await complete(office, exporting)).body.status).toBe("completed");
});

test.each([
  [{ DATA_DIR: "/dev/null" }, /DATA_DIR: cannot write to \/dev\/null\/files/],
  [{ SECRET_KEY: "short" }, /SECRET_KEY: must be 32 characters or more/],
  [
    { FCM_SERVICE_ACCOUNT_FILE: "/dev/null", FCM_URL: "http://127.0.0.1" },
    /FCM_SERVICE_ACCOUNT_FILE: must be/,
  ],
  [
    {
      APNS_KEY_FILE: "/dev/null",
      APNS_KEY_ID: "K",
      APNS_TEAM_ID: "T",
      APNS_TOPIC: "t",
      APNS_URL: "https://127.0.0.1",
    },
    /APNS_KEY_FILE: must be/,
  ],
])("the server does not start with %j, and says why", async (settings, message) => {
  await expect(deployment.start(settings)).rejects.toThrow(message);
});
