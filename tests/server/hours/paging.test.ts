import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement, seen } from "../../support/agency";
import { approve, edit, january, reject } from "../../support/decisions";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function pagesOf(user, path, limit, betweenPages = (_items) => undefined) {
  const pages = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await user.must.get(`${path}&limit=${limit}${cursor && `&cursor=${cursor}`}`);
    pages.push(page.items);
    await betweenPages(page.items);
    cursor = page.nextCursor;
  }
  return pages;
}

const idsOf = (entries) => entries.map((entry) => entry.id);

/** Three entries from each of these workers, in the inbox's order. */
async function submittedBy(...names) {
  const { agency, company, customer } = await createPlacement(server.url);
  const entries = [];
  for (const fullName of names) {
    const worker = await agency.addWorker({ fullName });
    const assignment = await company.assign(worker);
    for (const values of [
      january(5),
      { ...january(5), startTime: "17:00", endTime: "18:00" },
      { workDate: "2026-02-02" },
    ])
      entries.push(await worker.submit(assignment, values));
  }
  return { customer, entries };
}

test("a worker's entries page in order, with no empty last page", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  const evening = await worker.draft(assignment, { ...january(1), startTime: "18:00", endTime: "20:00" });
  const [last, middle, first] = await Promise.all(
    [31, 15, 1].map((day) => worker.draft(assignment, january(day))),
  );
  const february = await worker.submit(assignment, { workDate: "2026-02-01" });
  expect(await pagesOf(worker, "/hours?month=2026-01", 2)).toEqual([
    [first, evening],
    [middle, last],
  ]);
  expect((await pagesOf(worker, "/hours?", 1)).flat()).toEqual([first, evening, middle, last, february]);
  expect(await pagesOf(worker, "/hours?status=pending", 1)).toEqual([[february]]);
});

test("the inbox keeps each worker's entries together, also for workers of one name", async () => {
  const { customer, entries } = await submittedBy("Bo Berg", "Anna Ask", "Bo Berg");
  const listed = (await pagesOf(customer, "/hours?status=pending", 2)).flat();
  const namesakes = [entries.slice(0, 3), entries.slice(6)].sort((a, b) =>
    a[0].workerId < b[0].workerId ? -1 : 1,
  );
  expect(idsOf(listed)).toEqual(idsOf([entries.slice(3, 6), ...namesakes].flat()));
});

test("approving each page before reading the next skips nothing", async () => {
  const { customer, entries } = await submittedBy("Anna Ask", "Bo Berg");
  const approvePage = (items) => customer.must.post("/hours/approve", { items: items.map(seen) });
  expect(idsOf((await pagesOf(customer, "/hours?status=pending", 4, approvePage)).flat())).toEqual(
    idsOf(entries),
  );
  expect((await customer.must.get("/inbox")).entries).toBe(0);
});

test("decided entries page latest first, and are found by month and by part of a name", async () => {
  const { customer, entries } = await submittedBy("Anna Ask", "Bo 100% Berg");
  const [rejected, latest, ...together] = entries;
  await reject(customer, rejected);
  await customer.must.post("/hours/approve", { items: together.map(seen) });
  await approve(customer, latest);
  const found = async (filter) => (await pagesOf(customer, `/hours?${filter}`, 1)).flat();

  const approved = await found("status=approved");
  expect(idsOf(approved)).toEqual([latest.id, ...idsOf(together).sort().reverse()]);
  expect(approved[0].reviewerName).toBe(customer.fullName);
  expect(idsOf(await found("status=rejected"))).toEqual([rejected.id]);
  expect(idsOf(await found("status=approved&month=2026-02")).sort()).toEqual(
    idsOf([entries[2], entries[5]]).sort(),
  );
  expect(idsOf(await found("status=approved&worker=NNA&month=2026-01"))).toEqual([latest.id]);
  expect(idsOf(await found("status=approved&worker=%25")).sort()).toEqual(idsOf(entries.slice(3)).sort());
});

test("a history pages oldest first", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  let entry = await worker.draft(assignment, { note: "0" });
  for (const note of ["1", "2", "3", "4"]) entry = (await edit(worker, entry, { note })).body;
  const pages = await pagesOf(worker, `/hours/${entry.id}/history?`, 2);
  expect(pages.map((page) => page.map((event) => event.values.note))).toEqual([
    ["0", "1"],
    ["2", "3"],
    ["4"],
  ]);
});
