import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { connectHttp } from "@/lib/api/http-api";
import { MINUTE_MS } from "@shared/limits";
import { createPlacement, entryValues, PASSWORD } from "../support/agency";
import { lineTo } from "../support/backends";
import { stillClock } from "../support/still-clock";
import { startServerInJune } from "../support/server-in-june";

let server;
beforeAll(async () => (server = await startServerInJune()));
afterAll(() => server.stop());
const wait = stillClock();

const REFRESH = "/api/auth/refresh";

/** A signed-in client behind a proxy. `meddle` replaces the server's reply to the next call to a path. */
async function behindProxy() {
  const placement = await createPlacement(server.url);
  const [paths, meddlers] = [[], new Map()];
  const proxy = createServer((request, response) => {
    const { url, method, headers } = request;
    paths.push(url);
    const upstream = forward(server.url + url, { method, headers }, (reply) => {
      const pass = () => reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      const meddler = meddlers.get(url);
      meddlers.delete(url);
      if (meddler) meddler(response, pass);
      else pass();
    });
    request.pipe(upstream);
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  onTestFinished(() => void proxy.close().closeAllConnections());

  const { token: accessToken, refreshToken } = placement.worker;
  const presence = new AbortController();
  const link = {
    tokens: { accessToken, refreshToken },
    onTokens: vi.fn(),
    onEnd: vi.fn(),
    signal: presence.signal,
  };
  const line = lineTo(`http://127.0.0.1:${proxy.address().port}`, { onServerTime: vi.fn() });
  const meddle = (path, meddler) => meddlers.set(path, meddler);
  return { ...placement, paths, meddle, presence, link, line, api: connectHttp(line, link) };
}

const answering = (status, type, body) => (response) =>
  response.writeHead(status, { "content-type": type }).end(body);

test("four calls on an expired token make one refresh and four successes", async () => {
  const { api, paths, link, worker } = await behindProxy();
  wait(16 * MINUTE_MS);
  const profiles = await Promise.all([1, 2, 3, 4].map(() => api.profile()));
  expect(profiles.map(({ id }) => id)).toEqual(Array(4).fill(worker.id));
  expect(paths.filter((path) => path === REFRESH)).toHaveLength(1);
  expect(link.onTokens).toHaveBeenCalledOnce();
});

test.each([
  ["is dropped", (response) => response.destroy()],
  ["is a proxy's 502", answering(502, "text/html", "Bad gateway")],
  ["is our own 500", answering(500, "application/json", '{"error":{"code":"server_error"}}')],
  ["is a proxy's 401", answering(401, "application/json", '{"error":"Unauthorized"}')],
  ["is a Wi-Fi sign-in page", answering(200, "text/html", "<h1>Welcome</h1>")],
])("a refresh whose reply %s signs nobody out", async (_, meddler) => {
  const { api, meddle, link, worker } = await behindProxy();
  wait(16 * MINUTE_MS);
  meddle(REFRESH, meddler);
  await expect(api.profile()).rejects.toMatchObject({ reason: "failed" });
  expect(link.onTokens).not.toHaveBeenCalled();
  expect((await api.profile()).id).toBe(worker.id);
  expect(link.onEnd).not.toHaveBeenCalled();
});

test("a timeout signs nobody out", async () => {
  const { api, meddle, link, line, worker } = await behindProxy();
  meddle("/api/hours/months", () => undefined);
  await expect(connectHttp({ ...line, timeoutMs: 100 }, link).listMonthTotals()).rejects.toMatchObject({
    reason: "failed",
  });
  expect((await api.profile()).id).toBe(worker.id);
  expect(link.onEnd).not.toHaveBeenCalled();
});

test("tokens that could not be stored are not used, and the old ones still work", async () => {
  const { api, link, line, worker } = await behindProxy();
  wait(16 * MINUTE_MS);
  link.onTokens.mockRejectedValueOnce(new Error("The keychain is locked"));
  await expect(api.profile()).rejects.toThrow("The keychain is locked");
  expect((await connectHttp(line, link).profile()).id).toBe(worker.id);
});

test.each([
  ["text/html", "Not found"],
  ["application/json", '{"error":{"code":"no_route"}}'],
])("a proxy's 404 in %s is not an unknown company", async (type, body) => {
  const { line, meddle, agency, worker } = await behindProxy();
  meddle("/api/auth/login", answering(404, type, body));
  const signIn = connectHttp(line).signIn({
    companyCode: agency.companyCode,
    username: worker.username,
    password: PASSWORD,
  });
  await expect(signIn).rejects.toMatchObject({ reason: "failed" });
});

test.each([
  ["text/html", "<h1>Welcome</h1>"],
  ["text/plain", "OK"],
  ["application/json", '{"id":'],
])("a stranger's 200 in %s does not pass for a saved entry", async (type, body) => {
  const { api, meddle, assignment } = await behindProxy();
  const id = randomUUID();
  meddle(`/api/hours/${id}`, answering(200, type, body));
  await expect(api.saveEntry(id, entryValues(assignment.id))).rejects.toMatchObject({ reason: "failed" });
});

test.each([0, 16])("a deactivation ends the session, %i minutes after the last call", async (minutes) => {
  const { api, link, office, worker } = await behindProxy();
  await office.must.patch(`/office/users/${worker.id}`, { active: false });
  wait(minutes * MINUTE_MS);
  await expect(api.profile()).rejects.toMatchObject({ code: "account_inactive" });
  expect(link.onEnd.mock.calls).toEqual([["account_inactive"]]);
});

test.each(["/api/me", REFRESH])("a reply to %s after a change of user is dropped", async (path) => {
  const { api, meddle, presence, link } = await behindProxy();
  wait(16 * MINUTE_MS);
  meddle(path, (_, pass) => (presence.abort(), pass()));
  await expect(api.profile()).rejects.toMatchObject({ reason: "dropped" });
  expect([link.onTokens.mock.calls, link.onEnd.mock.calls]).toEqual([[], []]);
});

test("a download renews its token, and never takes it to another origin", async () => {
  const { api, paths, link } = await behindProxy();
  const { url } = await api.upload(new Blob(["%PDF-1.4\n"]));
  wait(16 * MINUTE_MS);
  expect(await api.download(url)).toHaveLength(9);
  expect(link.onTokens).toHaveBeenCalledOnce();
  await expect(api.download(server.url + url)).rejects.toThrow();
  expect(paths.at(-1)).toBe(`/${server.url}${url}`);
});

test("the server's time is passed on", async () => {
  const { api, line, meddle } = await behindProxy();
  meddle("/api/me", (response) =>
    response.writeHead(200, { date: "Thu, 04 Jun 2026 10:00:00 GMT" }).end("{}"),
  );
  await api.profile();
  expect(line.onServerTime.mock.calls).toEqual([[Date.parse("2026-06-04T10:00:00Z")]]);
});
