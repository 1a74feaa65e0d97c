import { randomUUID } from "node:crypto";
import { httpClient, KEYS } from "./http";

export const PASSWORD = "blå hest på natarbejde";

const unique = () => randomUUID().slice(0, 8);

export const entryValues = (assignmentId, values = {}) => ({
  assignmentId,
  workDate: "2026-01-05",
  startTime: "08:00",
  endTime: "16:00",
  breakMinutes: 0,
  note: null,
  ...values,
});

export const seen = ({ id, updatedAt }) => ({ id, updatedAt });

/** A new agency, set up through the back-office routes alone. */
export async function createAgency(origin, fields = {}, existing) {
  const agency =
    existing ??
    (await httpClient(origin, KEYS.OPERATOR_KEY).must.post("/office/agencies", {
      companyCode: `T${unique()}`,
      name: "Test Vikar",
      ...fields,
    }));
  const office = httpClient(origin, agency.officeKey);

  const signIn = (username, password = PASSWORD, more = {}, headers = {}) =>
    httpClient(origin).post(
      "/auth/login",
      { companyCode: agency.companyCode, username, password, ...more },
      headers,
    );

  /** A signed-in user: their record, their tokens, and the verbs of `httpClient`. */
  async function addUser(role, more) {
    const name = unique();
    const user = await office.must.post("/office/users", {
      role,
      username: `${role}-${name}`,
      fullName: `Test ${name}`,
      password: PASSWORD,
      ...more,
    });
    const { refreshToken, accessToken, deviceToken } = (await signIn(user.username, more?.password)).body;
    return { ...user, refreshToken, deviceToken, ...httpClient(origin, accessToken) };
  }

  async function addWorker(more) {
    const worker = await addUser("worker", more);
    const save = (assignment, values, id = randomUUID()) =>
      worker.put(`/hours/${id}`, { updatedAt: null, ...entryValues(assignment.id, values) });
    const draft = (assignment, values) =>
      worker.must.put(`/hours/${randomUUID()}`, entryValues(assignment.id, values));
    async function submit(assignment, values) {
      const entry = await draft(assignment, values);
      return worker.must.post(`/hours/${entry.id}/submit`, seen(entry));
    }
    return { ...worker, save, draft, submit };
  }

  /** A customer company with one order and one signed-in contact. */
  async function addCompany(name = `Company ${unique()}`, orderFields = {}) {
    const company = await office.must.post("/office/companies", { name });
    const order = await office.must.post("/office/orders", {
      customerCompanyId: company.id,
      title: "Warehouse",
      site: "Køge",
      startDate: "2020-01-01",
      ...orderFields,
    });
    const addContact = (more) => addUser("customer", { customerCompanyId: company.id, ...more });
    const assign = (worker, status = "active") =>
      office.must.post("/office/assignments", { orderId: order.id, workerId: worker.id, status });
    return { ...company, order, contact: await addContact(), addContact, assign };
  }

  return { ...agency, office, signIn, addWorker, addCompany };
}

/** The smallest useful agency: one worker, placed with one company. */
export async function createPlacement(origin) {
  const agency = await createAgency(origin);
  const [company, worker] = await Promise.all([agency.addCompany(), agency.addWorker()]);
  return {
    agency,
    office: agency.office,
    company,
    customer: company.contact,
    worker,
    assignment: await company.assign(worker),
  };
}
