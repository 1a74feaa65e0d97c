import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { log, logFailure } from "@/server/config/log";
import { asRefusal } from "@/server/middleware/failures";
import { createPlacement } from "../support/agency";
import { startTestServer } from "../support/test-server";
import { addCvEntry } from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

afterEach(() => vi.restoreAllMocks());

function catchLog() {
  const { mock } = vi.spyOn(log, "error").mockReturnValue(log);
  return () => JSON.stringify(mock.calls);
}

test("a failed query is logged by route and code, and what the user typed is in neither log nor reply", async () => {
  const { worker } = await createPlacement(server.url);
  const entry = await addCvEntry(worker);
  await server.sql("alter table cv_entries add check (title not like 'Private%')");
  const logged = catchLog();
  const reply = await worker.put(`/cv-entries/${entry.id}`, {
    kind: "skill",
    title: "Private\n    at Private (home:1:1)",
  });
  expect([reply.status, reply.body]).toEqual([
    500,
    { error: { code: "server_error", message: "The server failed" } },
  ]);
  expect(logged()).toMatch(/PUT \/api\/cv-entries\/:id.*23514.*"frames":\["at /);
  expect(logged()).not.toMatch(new RegExp(`Private|${entry.id}|${worker.id}`));
});

test("a message that was reworded after the throw stays out of the log", () => {
  const error = new Error("first line\nPrivate");
  expect(error.stack).toContain("Private");
  error.message = "reworded";
  const logged = catchLog();
  logFailure("test", error);
  expect(logged()).toContain("failures.test.ts");
  expect(logged()).not.toContain("Private");
});

test.each([
  ["Connection terminated unexpectedly", undefined, "unavailable"],
  ["Client has encountered a connection error and is not queryable", undefined, "unavailable"],
  ["timeout exceeded when trying to connect", undefined, "unavailable"],
  ["the database system is starting up", "57P03", "unavailable"],
  ["connect ENOENT /run/postgresql/.s.PGSQL.5432", "ENOENT", "unavailable"],
  ["ENOENT: no such file or directory", "ENOENT", "server_error"],
  ["getaddrinfo failed", "EAI_AGAIN", "unavailable"],
  ["could not extend file", "53100", "storage_full"],
  ["violates foreign key constraint", "23503", "not_found"],
  ["syntax error", "42601", "server_error"],
])("the database's failure %j (%s) is told as %s", (message, code, expected) => {
  catchLog();
  const cause = Object.assign(new Error(message), { code });
  for (const error of [cause, new Error("Failed query", { cause })])
    expect(asRefusal(error, "test").code).toBe(expected);
});

test("a JSON body of 262,144 bytes is read, one more gets 413, and a broken one gets 400", async () => {
  const { worker } = await createPlacement(server.url);
  const send = (text) => worker.patch("/me", Buffer.from(text), { "content-type": "application/json" });
  expect((await send("{}".padEnd(262_144))).status).toBe(200);
  expect((await send("{}".padEnd(262_145))).code).toBe("too_large");
  expect((await send('{"summary":')).code).toBe("invalid_input");
  expect((await worker.get("/expenses/%E0%A4%A")).code).toBe("invalid_input");
});
