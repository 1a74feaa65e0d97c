import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { createPlacement } from "../../support/agency";
import { approve, january, reject } from "../../support/decisions";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"], now: new Date("2026-01-09T12:00:00+01:00") }));
afterEach(() => vi.useRealTimers());

async function placed() {
  const placement = await createPlacement(server.url);
  const { office, worker, customer, assignment } = placement;
  return {
    ...placement,
    plan: (from, to, { id } = assignment) =>
      office.must.post("/office/shifts", {
        assignmentId: id,
        startsAt: `2026-01-${from}:00+01:00`,
        endsAt: `2026-01-${to}:00+01:00`,
      }),
    reviewed: async (values) => customer.must.get(`/hours/${(await worker.submit(assignment, values)).id}`),
  };
}

test.each([
  ["08:00", "16:00", []],
  ["07:45", "16:15", []],
  ["07:44", "16:00", ["off_plan"]],
  ["08:16", "16:00", ["off_plan"]],
  ["08:00", "16:16", ["off_plan"]],
  ["17:00", "20:00", ["off_plan"]],
])("%s–%s beside a shift of 08:00–16:00 is flagged %j", async (startTime, endTime, flags) => {
  const { plan, reviewed } = await placed();
  await plan("05T08:00", "05T16:00");
  const planned = { startTime: "08:00", endTime: "16:00" };
  expect(await reviewed({ startTime, endTime })).toMatchObject({ flags, planned });
});

test("an entry that starts just after midnight is matched with the shift from just before", async () => {
  const { plan, reviewed } = await placed();
  await plan("04T23:55", "05T06:00");
  expect(await reviewed({ startTime: "00:05", endTime: "06:00" })).toMatchObject({
    flags: [],
    planned: { startTime: "23:55" },
  });
});

test("a day is unplanned only where the assignment itself has shifts", async () => {
  const { agency, worker, plan, reviewed } = await placed();
  await plan("05T08:00", "05T16:00", await (await agency.addCompany()).assign(worker));
  expect(await reviewed(january(5))).toMatchObject({ flags: [], planned: null });
  await plan("20T08:00", "20T16:00");
  expect(await reviewed(january(6))).toMatchObject({ flags: ["unplanned"], planned: null });
});

test.each([
  ["absent", ["absent"]],
  ["late", []],
])("a worker marked %s is flagged %j", async (status, flags) => {
  const { customer, plan, reviewed } = await placed();
  await customer.must.put(`/attendance/${(await plan("05T08:00", "05T16:00")).id}`, { status });
  expect((await reviewed()).flags).toEqual(flags);
});

test("a night when the clocks change is flagged", async () => {
  const { reviewed } = await placed();
  expect((await reviewed({ workDate: "2025-10-25", startTime: "22:00", endTime: "06:00" })).flags).toEqual([
    "clock_change",
  ]);
});

test("an entry submitted before it ends is flagged", async () => {
  const { reviewed } = await placed();
  expect((await reviewed({ ...january(9), endTime: "12:00" })).flags).toEqual([]);
  expect((await reviewed({ ...january(9), startTime: "12:00", endTime: "12:01" })).flags).toEqual([
    "submitted_early",
  ]);
});

test.each([
  ["21:00", approve, []],
  ["21:01", approve, ["short_rest"]],
  ["21:01", reject, []],
])(
  "short rest before 08:00 after work until %s is a flag and no block (%#)",
  async (endTime, decide, flags) => {
    const { customer, reviewed } = await placed();
    await decide(customer, await reviewed({ ...january(4), startTime: "13:00", endTime }));
    expect((await reviewed(january(5))).flags).toEqual(flags);
  },
);
