import { afterAll, beforeAll, expect, test } from "vitest";
import { createAgency, createPlacement, PASSWORD, seen } from "../../support/agency";
import { httpClient, KEYS } from "../../support/http";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const operator = () => httpClient(server.url, KEYS.OPERATOR_KEY);
const statusWith = async (key) => (await httpClient(server.url, key).get("/office/users")).status;
const refusal = ({ status, body }) => [status, body.error?.field];

test("an agency gets the defaults, and needs a free code and a real time zone", async () => {
  const create = (fields) => operator().post("/office/agencies", { name: "Nord", ...fields });
  expect((await create({ companyCode: " nord1 " })).body).toMatchObject({
    companyCode: "NORD1",
    defaultCurrency: "DKK",
    timeZone: "Europe/Copenhagen",
  });
  expect(refusal(await create({ companyCode: "Nord1" }))).toEqual([409, "companyCode"]);
  expect(refusal(await create({ companyCode: "NORD2", timeZone: "Køge" }))).toEqual([400, "timeZone"]);
});

test("an office key is stored hashed, and stops working when it is rotated or replaced", async () => {
  const { office, officeKey, companyCode } = await createAgency(server.url);
  expect(JSON.stringify(await server.sql("select * from agencies"))).not.toContain(officeKey.slice(-20));
  const rotated = (await office.must.post("/office/key")).officeKey;
  expect([await statusWith(officeKey), await statusWith(rotated)]).toEqual([401, 200]);
  const replaced = (await operator().must.post(`/office/agencies/${companyCode.toLowerCase()}/key`))
    .officeKey;
  expect([await statusWith(rotated), await statusWith(replaced)]).toEqual([401, 200]);
});

test("a user without a password is issued one, which is shown once", async () => {
  const { office, signIn } = await createAgency(server.url);
  const user = await office.must.post("/office/users", { role: "worker", username: "ida", fullName: "Ida" });
  expect((await signIn("ida", user.initialPassword)).body.user).toMatchObject({ id: user.id });
  const { initialPassword, ...record } = user;
  expect((await office.must.get("/office/users?username=IDA")).items).toEqual([record]);
  expect(JSON.stringify(record)).not.toContain("argon2");
});

test("usernames and e-mails are unique together, and so are employee numbers, within one agency", async () => {
  const [own, other] = [await createAgency(server.url), await createAgency(server.url)];
  const create = ({ office }, fields) =>
    office.post("/office/users", { role: "worker", fullName: "A", ...fields });
  const first = { username: "ida", email: "ida@example.test", employeeNumber: "a1" };
  expect([(await create(own, first)).status, (await create(other, first)).status]).toEqual([201, 201]);
  expect(refusal(await create(own, { username: "IDA@example.test" }))).toEqual([409, "username"]);
  expect(refusal(await create(own, { username: "bo", email: "Ida@Example.test" }))).toEqual([409, "email"]);
  expect(refusal(await create(own, { username: "bo", employeeNumber: "A1" }))).toEqual([
    409,
    "employeeNumber",
  ]);
  expect(refusal(await create(own, { username: "bo", role: "customer" }))).toEqual([
    400,
    "customerCompanyId",
  ]);
  expect((await own.office.must.get("/office/users")).items).toHaveLength(1);
});

test("a change touches only the fields that it names", async () => {
  const agency = await createAgency(server.url);
  const details = { email: "bo@example.test", phone: "20000000", employeeNumber: "7" };
  const company = await agency.addCompany();
  const contact = await company.addContact(details);
  const change = (fields) => agency.office.must.patch(`/office/users/${contact.id}`, fields);
  const kept = { ...details, customerCompanyId: company.id };
  expect(await change({ username: "bo" })).toMatchObject({ ...kept, username: "bo" });
  expect(await change({ phone: null })).toMatchObject({ ...kept, phone: null });
  expect(await change({})).toMatchObject({ username: "bo" });
  expect([(await agency.signIn(contact.username)).status, (await agency.signIn("bo")).status]).toEqual([
    401, 200,
  ]);
});

test("deactivation reports the drafts and rejected entries left, and pending hours can still be decided", async () => {
  const { agency, office, worker, customer, assignment } = await createPlacement(server.url);
  for (const workDate of ["2026-01-05", "2026-01-06"]) await worker.draft(assignment, { workDate });
  const rejected = await worker.submit(assignment, { workDate: "2026-01-07" });
  await customer.must.post(`/hours/${rejected.id}/reject`, { ...seen(rejected), reason: "Wrong site" });
  const pending = await worker.submit(assignment, { workDate: "2026-01-08" });

  const setActive = (active) => office.must.patch(`/office/users/${worker.id}`, { active });
  expect(await setActive(false)).toMatchObject({ active: false, unsubmitted: { drafts: 2, rejected: 1 } });
  expect((await worker.get("/me")).code).toBe("account_inactive");
  await customer.must.post(`/hours/${pending.id}/approve`, seen(pending));
  expect(await office.must.post("/office/payroll-runs", { through: "2026-01-31" })).toMatchObject({
    entries: 1,
  });

  await setActive(true);
  expect((await worker.get("/me")).code).toBe("session_expired");
  expect((await agency.signIn(worker.username)).status).toBe(200);
});

test("a password reset ends the sessions, and only the new password works", async () => {
  const { office, addWorker, signIn } = await createAgency(server.url);
  const worker = await addWorker();
  const { initialPassword } = await office.must.post(`/office/users/${worker.id}/reset-password`);
  expect((await worker.get("/me")).status).toBe(401);
  expect((await signIn(worker.username, PASSWORD)).status).toBe(401);
  expect((await signIn(worker.username, initialPassword)).body.user.hasIssuedPassword).toBe(true);
});

test("a contact who is moved to another company is signed out, and a placed worker stays a worker", async () => {
  const { agency, office, worker, customer } = await createPlacement(server.url);
  const { id: customerCompanyId } = await agency.addCompany();
  await office.must.patch(`/office/users/${customer.id}`, { customerCompanyId });
  expect((await customer.get("/orders")).status).toBe(401);
  const promotion = await office.patch(`/office/users/${worker.id}`, { role: "customer", customerCompanyId });
  expect(refusal(promotion)).toEqual([409, "role"]);
});
