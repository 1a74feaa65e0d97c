import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement } from "../../support/agency";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("the office's hours page by worker and time, whatever the filter and the size of a page", async () => {
  const { agency, company, office } = await createPlacement(server.url);
  const entries = [];
  for (let count = 0; count < 3; count++) {
    const worker = await agency.addWorker();
    const assignment = await company.assign(worker);
    entries.push(
      await worker.submit(assignment, { workDate: "2026-02-02" }),
      await worker.submit(assignment, { workDate: "2026-01-05", startTime: "18:00", endTime: "20:00" }),
      await worker.draft(assignment, { workDate: "2026-01-05" }),
      await worker.submit(assignment, { workDate: "2026-01-06" }),
    );
  }
  const keyOf = (entry) => entry.workerId + entry.workDate + entry.startTime;
  entries.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  const { workerId } = entries[5];
  const filters = {
    "": () => true,
    "month=2026-01&status=pending": (entry) => entry.workDate < "2026-02" && entry.status === "pending",
    [`workerId=${workerId}`]: (entry) => entry.workerId === workerId,
  };

  for (const [filter, isWanted] of Object.entries(filters)) {
    for (const limit of [1, 3, 4]) {
      const listed = [];
      let cursor = "";
      do {
        const page = await office.must.get(`/office/hours?${filter}&limit=${limit}${cursor}`);
        listed.push(...page.items);
        cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
      } while (cursor);
      expect(listed).toMatchObject(entries.filter(isWanted));
    }
  }
});
