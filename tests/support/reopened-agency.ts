import { randomUUID } from "node:crypto";
import { TOTP } from "otpauth";
import { expect } from "vitest";
import { entryValues } from "./agency";
import { httpClient } from "./http";
import { read } from "./saved-agency";

/** Sessions carry on, every record and file reads as it did, and signing in and the main job still work. */
export async function expectAgencyAsSaved(origin, saved) {
  const anyone = httpClient(origin);
  const clients = { office: httpClient(origin, saved.officeKey) };
  for (const [who, refreshToken] of Object.entries(saved.refreshTokens))
    clients[who] = httpClient(
      origin,
      (await anyone.must.post("/auth/refresh", { refreshToken })).accessToken,
    );
  for (const { who, path, reply } of saved.replies)
    expect(await read(clients[who], path), path).toMatchObject(reply);

  const first = await anyone.must.post("/auth/login", saved.signIn);
  expect(first.twoFactorRequired).toBe(true);
  // The next step's code, because this one's may have been used at set-up.
  const code = new TOTP({ secret: saved.authenticator }).generate({ timestamp: Date.now() + 30_000 });
  const { accessToken } = await httpClient(origin, first.accessToken).must.post("/auth/2fa", {
    method: "totp",
    code,
  });
  const save = (startTime) =>
    httpClient(origin, accessToken).put(
      `/hours/${randomUUID()}`,
      entryValues(saved.assignmentId, { workDate: "2026-01-08", startTime }),
    );
  expect([(await save("05:00")).code, (await save("06:00")).status]).toEqual(["overlap", 200]);

  const { items } = await clients.customer.must.get("/hours?status=pending");
  await clients.customer.must.post("/hours/approve", { items });
  const run = await clients.office.must.post("/office/payroll-runs", { through: "2026-01-31" });
  expect(run, "only the entry that the saved run had not taken").toMatchObject({ entries: 1, hours: 8 });
}
