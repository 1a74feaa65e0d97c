import { randomUUID } from "node:crypto";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { createPlacement, entryValues } from "../../support/agency";
import { january, reject } from "../../support/decisions";
import { startTestServer } from "../../support/test-server";

let server, worker, customer, assignment, draft, pending, stored;
const everything = () =>
  Promise.all(
    ["time_entries", "entry_events"].map((table) => server.sql(`select * from ${table} order by id`)),
  );

beforeAll(async () => {
  server = await startTestServer();
  ({ worker, customer, assignment } = await createPlacement(server.url));
  draft = await worker.draft(assignment, january(6));
  pending = await worker.submit(assignment, january(7));
  stored = await everything();
});
afterEach(async () => expect(await everything()).toEqual(stored));
afterAll(() => server.stop());

function expectInvalid(reply, field) {
  expect([reply.status, reply.code, reply.body.error.field]).toEqual([400, "invalid_input", field]);
  expect(reply.body.error.message).toContain(field ?? "body");
}

const writes = () => [
  [worker, "PUT", `/hours/${randomUUID()}`],
  [worker, "PUT", `/hours/${draft.id}`],
  [worker, "POST", `/hours/${draft.id}/submit`],
  [worker, "POST", "/hours/submit"],
  [customer, "POST", `/hours/${pending.id}/approve`],
  [customer, "POST", `/hours/${pending.id}/reject`],
  [customer, "POST", "/hours/approve"],
];

test.each([
  ["malformed JSON", Buffer.from('{"updatedAt": '), "application/json"],
  ["JSON that is no object", Buffer.from("null"), "application/json"],
  ["a list", Buffer.from("[]"), "application/json"],
  ["a form", Buffer.from("updatedAt=now"), "application/x-www-form-urlencoded"],
  ["an unknown character set", Buffer.from("{}"), "application/json; charset=klingon"],
  ["no body", undefined, "text/plain"],
])("every write refuses %s", async (_what, body, type) => {
  for (const [user, method, path] of writes())
    expectInvalid(await user.send(method, path, body, { "content-type": type }), undefined);
});

test("every write refuses an empty object, and a body past the limit", async () => {
  for (const [user, method, path] of writes()) {
    expect((await user.send(method, path, {})).body.error.field).toMatch(/assignmentId|updatedAt|items/);
    expect((await user.send(method, path, { note: "x".repeat(300_000) })).code).toBe("too_large");
  }
});

test.each([
  ["workDate", "2026-02-30"],
  ["workDate", "2025-02-29"],
  ["workDate", "0000-01-01"],
  ["workDate", "5.1.2026"],
  ["startTime", "24:00"],
  ["startTime", "8:00"],
  ["endTime", "16:00:30"],
  ["breakMinutes", 7.5],
  ["breakMinutes", "30"],
  ["note", "before\0after"],
  ["note", "half a pair \ud83d"],
  ["note", "x".repeat(501)],
  ["note", { text: "nested" }],
  ["assignmentId", "7"],
  ["updatedAt", "2026-02-30T00:00:00Z"],
  ["updatedAt", "yesterday"],
])("a bad %s is named (%#)", async (field, value) => {
  expectInvalid(
    await worker.put(`/hours/${randomUUID()}`, entryValues(assignment.id, { [field]: value })),
    field,
  );
  expectInvalid(await worker.put(`/hours/${draft.id}`, { ...draft, [field]: value }), field);
});

test("a reason cannot hold NUL", async () => {
  expectInvalid(await reject(customer, pending, "Wrong\0site"), "reason");
});

const cursorOf = (parts) => Buffer.from(JSON.stringify(parts)).toString("base64url");

test.each([
  ["month", "2026-13"],
  ["month", "0000-01"],
  ["month", "2026-01&month=2026-02"],
  ["status", "deleted"],
  ["worker", "a%00b"],
  ["limit", "0"],
  ["limit", "501"],
  ["limit", "many"],
  ["cursor", "nonsense"],
  ["cursor", cursorOf(["2026-02-30", "08:00"])],
  ["cursor", cursorOf(["\0", randomUUID(), "2026-01-05", "08:00"])],
])("a list refuses a bad %s (%#)", async (field, value) => {
  for (const user of [worker, customer]) expectInvalid(await user.get(`/hours?${field}=${value}`), field);
});

test.each(["7", "%00", "%E0%A4%A"])("the id %s is refused", async (id) => {
  for (const reply of [await worker.get(`/hours/${id}`), await worker.delete(`/hours/${id}`)])
    expect([reply.status, reply.code]).toEqual([400, "invalid_input"]);
});
