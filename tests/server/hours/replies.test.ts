import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement } from "../../support/agency";
import { january } from "../../support/decisions";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("a long reply is gzipped for a caller who accepts that, and a short one for nobody", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  for (let day = 1; day <= 20; day++)
    await worker.draft(assignment, { ...january(day), note: "Rengøring på 2. sal" });
  const read = (path, accepted) => worker.get(path, undefined, { "accept-encoding": accepted });

  const gzipped = await read("/hours?month=2026-01", "gzip, br");
  expect(gzipped.headers.get("content-encoding")).toBe("gzip");
  expect(Number(gzipped.headers.get("content-length"))).toBeLessThan(gzipped.bytes.length / 4);
  expect(gzipped.headers.get("cache-control")).toBe("no-store");
  for (const accepted of ["identity", "br", "gzip;q=0"]) {
    const plain = await read("/hours?month=2026-01", accepted);
    expect([plain.headers.get("content-encoding"), plain.body]).toEqual([null, gzipped.body]);
  }
  expect((await read("/hours?limit=1", "gzip")).headers.get("content-encoding")).toBeNull();
});

test("calls that arrive together are each answered as their own caller, or refused", async () => {
  const { agency, office, company } = await createPlacement(server.url);
  const workers = await Promise.all([1, 2, 3, 4].map(() => agency.addWorker()));
  const entries = await Promise.all(
    workers.map(async (worker) => worker.draft(await company.assign(worker))),
  );
  await workers[1].must.post("/auth/logout");
  await office.must.patch(`/office/users/${workers[2].id}`, { active: false });

  const five = (items) => Array(5).fill(items).flat();
  const replies = await Promise.all(five(workers).map((worker) => worker.get("/hours")));
  expect(replies.map((reply) => reply.code ?? reply.body.items[0].id)).toEqual(
    five([entries[0].id, "session_expired", "account_inactive", entries[3].id]),
  );
});
