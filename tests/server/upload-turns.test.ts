import { request } from "node:http";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { createPlacement } from "../support/agency";
import { fileForm } from "../support/http";
import { startTestServer } from "../support/test-server";
import { pdf, storedFiles } from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("uploads sent at once are each stored whole, and nothing else stays on disk", async () => {
  const { agency, worker } = await createPlacement(server.url);
  const sent = Array.from({ length: 6 }, (_, at) => pdf(`Paper ${at}`, 200_000));
  const send = (bytes) => worker.post("/media", fileForm(bytes, "paper.pdf"));
  const [refused, ...replies] = await Promise.all([Buffer.from("plain words"), ...sent].map(send));
  expect(refused.code).toBe("unsupported_type");
  for (const [at, { body }] of replies.entries())
    expect((await worker.get(body.url.replace("/api", ""))).bytes.equals(sent[at])).toBe(true);
  expect(await storedFiles(server.dataDir, agency)).toHaveLength(6);
});

test("a stalled upload keeps no other waiting, and leaves nothing once its sender is gone", async () => {
  const { agency, worker } = await createPlacement(server.url);
  const expectFiles = (count) =>
    vi.waitFor(async () => expect(await storedFiles(server.dataDir, agency)).toHaveLength(count), 10_000);
  const stalled = request(`${server.url}/api/media`, {
    method: "POST",
    headers: { authorization: `Bearer ${worker.token}`, "content-type": "multipart/form-data; boundary=cut" },
  }).on("error", () => undefined);
  stalled.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="slow.pdf"\r\n\r\n%PDF-1.4');
  await expectFiles(1);

  expect((await worker.post("/media", fileForm(pdf(), "quick.pdf"))).status).toBe(201);
  await expectFiles(2);
  stalled.destroy();
  await expectFiles(1);
});
