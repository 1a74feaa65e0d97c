import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement, seen } from "../support/agency";
import { january } from "../support/decisions";
import { askFor, complete, storedWith } from "../support/privacy";
import { shiftTimes } from "../support/pushes";
import { startTestServer } from "../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

/** A worker who has asked for deletion, and whose rejected entry keeps the assignment alive. */
async function leaving({ agency, company, customer }) {
  const worker = await agency.addWorker();
  const assignment = await company.assign(worker);
  const entry = await worker.submit(assignment, { workDate: "2025-12-01" });
  const rejected = await customer.must.post(`/hours/${entry.id}/reject`, { ...seen(entry), reason: "Wrong" });
  return { worker, assignment, rejected, request: await askFor(worker, "deletion") };
}

test("nothing that is written during a deletion outlives it", async () => {
  const placement = await createPlacement(server.url);
  const { office } = placement;
  for (let round = 0; round < 5; round++) {
    const { worker, assignment, rejected, request } = await leaving(placement);
    const note = "written-meanwhile";
    const writes = [
      (turn) => worker.save(assignment, { ...january((turn % 28) + 1), note }),
      (turn) => worker.save(assignment, { workDate: `2025-11-1${turn % 10}`, note }),
      () => worker.put(`/hours/${rejected.id}`, { ...rejected, note }),
      () => worker.put(`/cv-entries/${randomUUID()}`, { kind: "skill", title: note }),
      () => worker.put("/notification-prefs", { pushToken: note, pushPlatform: "ios" }),
      () => worker.post("/privacy-requests", { kind: "deletion" }),
      (turn) =>
        office.post("/office/shifts", { assignmentId: assignment.id, ...shiftTimes(-48 - turn), site: note }),
    ];
    let isDone = false;
    const writing = writes.map(async (write) => {
      for (let turn = 0; !isDone; turn++) expect((await write(turn)).status).toBeLessThan(500);
    });
    await pause(10 * round);
    const completion = await complete(office, request).finally(() => (isDone = true));
    await Promise.all(writing);
    expect(completion.status).toBe(200);
    expect(await storedWith(server, note)).toEqual([]);
  }
});

test("a submission during a deletion either holds it up or is refused", async () => {
  const placement = await createPlacement(server.url);
  for (let round = 0; round < 10; round++) {
    const { worker, assignment, rejected, request } = await leaving(placement);
    const entry = round % 2 ? rejected : await worker.draft(assignment);
    const [completion, submission] = await Promise.all([
      complete(placement.office, request),
      pause(2 * round).then(() => worker.post(`/hours/${entry.id}/submit`, seen(entry))),
    ]);
    expect(completion.code).toBe(submission.status === 200 ? "unsettled_records" : undefined);
  }
});
