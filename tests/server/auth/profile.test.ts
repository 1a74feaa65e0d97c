import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { changeProfile } from "@/server/services/profiles";
import { createAccount, outcome } from "../../support/sign-in";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("a change touches only the fields that it names, and a blank clears one", async () => {
  const { user } = await createAccount(server.url);
  const before = await user.must.patch("/me", { phone: "20 00 00 00", address: "Åvej 1" });
  expect(await user.must.patch("/me", {})).toEqual(before);
  expect(await user.must.patch("/me", { language: "en" })).toEqual({ ...before, language: "en" });
  expect(await user.must.patch("/me", { address: " " })).toMatchObject({
    address: null,
    phone: before.phone,
  });
});

test("a user cannot change who they are or how they sign in", async () => {
  const { user } = await createAccount(server.url);
  const before = await user.must.get("/me");
  const ids = { id: randomUUID(), agencyId: randomUUID(), customerCompanyId: randomUUID() };
  const rights = { role: "customer", active: false, twoFactorMethod: "sms", hasIssuedPassword: false };
  const names = { username: "other", email: "other@example.test", employeeNumber: "1", passwordHash: "x" };
  expect(await user.must.patch("/me", { ...ids, ...rights, ...names })).toEqual(before);
});

test.each([{ fullName: " " }, { phone: "ring til mig" }, { language: "sv" }])(
  "%o is refused",
  async (change) => {
    const { user } = await createAccount(server.url);
    const reply = await user.patch("/me", change);
    expect([outcome(reply), reply.body.error.field]).toEqual(["400 invalid_input", ...Object.keys(change)]);
  },
);

test("a change that was let in just before a deletion puts nothing back", async () => {
  const { user } = await createAccount(server.url);
  await server.sql("update users set erased_at = now(), active = false where id = $1", [user.id]);
  await expect(changeProfile(server.ctx, user.id, { address: "Åvej 1" })).rejects.toMatchObject({
    code: "account_inactive",
  });
  expect(await server.sql("select address from users where id = $1", [user.id])).toEqual([{ address: null }]);
});
