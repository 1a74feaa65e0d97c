import { afterEach, expect, test, vi } from "vitest";
import { DEMO_CODE, DEMO_PASSWORD, seedDemo } from "@/server/demo/seed";
import { expiryOf } from "@shared/rules/documents";
import { daysAfter, monthOf } from "@shared/rules/wall-clock";
import { httpClient } from "../support/http";
import { startTestServer } from "../support/test-server";

let server;
afterEach(async () => {
  vi.useRealTimers();
  await server.stop();
});

async function signIn(username) {
  const credentials = { companyCode: DEMO_CODE, username, password: DEMO_PASSWORD };
  const { accessToken, user } = await httpClient(server.url).must.post("/auth/login", credentials);
  const client = httpClient(server.url, accessToken);
  return { ...client, user, list: async (path) => (await client.must.get(path)).items };
}

const distinct = (items, field) => [...new Set(items.flatMap((item) => item[field]))].sort();

test.each([
  [
    "just after midnight on the 1st, the night after the clocks went forward",
    "2024-03-31T22:05:00Z",
    "2024-04-01",
  ],
  ["in the repeated hour", "2026-10-25T01:30:00Z", "2026-10-25"],
])("the demo agency fills every screen %s", async (_name, now, today) => {
  server = await startTestServer();
  vi.useFakeTimers({ toFake: ["Date"], now: new Date(now) });
  await seedDemo(server.ctx, "demo-office-key");
  const [worker, customer, other] = await Promise.all(
    ["vikar01@example.test", "kunde01", "kunde02"].map(signIn),
  );
  expect([worker, customer, other].map(({ user }) => user.hasIssuedPassword)).toEqual([false, false, false]);

  const entries = (await httpClient(server.url, "demo-office-key").must.get("/office/hours?limit=500")).items;
  const own = entries.filter((entry) => entry.workerId === worker.user.id);
  const yesterday = daysAfter(today, -1);
  expect(distinct(own, "status")).toEqual(["approved", "draft", "pending", "rejected"]);
  expect(new Set(own.map((entry) => monthOf(entry.workDate))).size).toBeGreaterThanOrEqual(4);
  expect(own.filter((entry) => entry.workDate >= yesterday)).toEqual([]);
  expect(await worker.list(`/shifts?from=${yesterday}&to=${today}`)).toMatchObject([
    { workDate: yesterday, startTime: "22:00", endTime: "06:00" },
  ]);
  const rejected = entries.filter((entry) => entry.status === "rejected");
  expect(new Set(rejected.map((entry) => monthOf(entry.workDate) === monthOf(today))).size).toBe(2);

  expect(distinct(await customer.list("/hours?status=pending"), "flags")).toEqual(
    expect.arrayContaining(["absent", "off_plan", "resubmitted", "short_rest", "unplanned"]),
  );
  expect((await other.must.get("/inbox")).entries).toBeGreaterThan(0);
  const upcoming = await customer.list(`/shifts?from=${daysAfter(today, 7)}`);
  expect(distinct(upcoming, "startsAt").length).toBeLessThan(upcoming.length);

  const expenses = await worker.list("/expenses");
  expect(distinct(expenses, "status")).toEqual(["approved", "pending", "rejected"]);
  expect((await worker.get(expenses[0].receiptUrl)).headers.get("content-type")).toBe("image/jpeg");
  const payslips = await worker.list("/payslips");
  expect(payslips.map((payslip) => payslip.netAmount > 0)).toEqual([true, true, true]);
  expect((await worker.get(payslips[0].pdfUrl)).bytes.toString("latin1", 0, 5)).toBe("%PDF-");
  const badges = (await worker.list("/documents")).map(({ expiresOn }) => expiryOf(expiresOn, today));
  expect(badges).toEqual(["expiring", "expired", null]);
  expect(distinct(await worker.list("/cv-entries"), "kind")).toEqual(["education", "experience", "skill"]);
  for (const contact of [customer, other]) {
    expect(distinct(await contact.list("/assignments"), "status")).toContain("candidate");
  }
});
