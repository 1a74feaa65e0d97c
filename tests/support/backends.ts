import { randomUUID } from "node:crypto";
import { createFake } from "@/lib/api/fake";
import { connectHttp } from "@/lib/api/http-api";
import { createAgency, PASSWORD } from "./agency";
import { fileForm } from "./http";
import { COPENHAGEN } from "./rules";

export const lineTo = (origin, more = {}) => ({ origin, timeoutMs: 30_000, isOnline: () => true, ...more });

export function fakeBackend() {
  const fake = createFake({ zone: COPENHAGEN });
  return { ...fake, lastSmsCode: () => fake.textMessages.at(-1).code };
}

/** A new agency on the real server, in the shape of the fake. */
export async function realBackend(origin) {
  const { companyCode, office } = await createAgency(origin);
  const adding = (resource) => (input) => office.must.post(`/office/${resource}`, input);
  const switches = { offline: false };
  return {
    companyCode,
    switches,
    connect: (link) => connectHttp(lineTo(origin, { isOnline: () => !switches.offline }), link),
    office: {
      addCompany: adding("companies"),
      addUser: adding("users"),
      addOrder: adding("orders"),
      addAssignment: adding("assignments"),
      addShift: adding("shifts"),
      addPayslip: (input, pdf) => adding("payslips")(fileForm(pdf, "løn.pdf", input)),
      deactivate: (id) => office.must.patch(`/office/users/${id}`, { active: false }),
    },
  };
}

/** Fills a backend with one placed worker and their customer, both signed in. */
export async function staffed(backend) {
  const { office, companyCode, connect } = backend;
  const signIn = (username, more = {}) =>
    connect().signIn({ companyCode, username, password: PASSWORD, ...more });

  async function addUser(role, fullName, more = {}) {
    const username = `${role}-${randomUUID().slice(0, 8)}`;
    const { id } = await office.addUser({ role, fullName, username, password: PASSWORD, ...more });
    const tokens = await signIn(username);
    return { id, username, tokens, ...connect({ tokens }) };
  }

  async function addCompany(name) {
    const { id: customerCompanyId } = await office.addCompany({ name });
    const order = await office.addOrder({
      customerCompanyId,
      title: "Warehouse",
      site: "Køge",
      startDate: "2020-01-01",
    });
    const addContact = (fullName) => addUser("customer", fullName, { customerCompanyId });
    const assign = ({ id }, status = "active") =>
      office.addAssignment({ orderId: order.id, workerId: id, status });
    return { order, assign, addContact, customer: await addContact(`Contact at ${name}`) };
  }

  const [company, worker] = await Promise.all([addCompany("Nordlager"), addUser("worker", "Freja Holm")]);
  const assignment = await company.assign(worker);
  return { ...backend, ...company, signIn, addUser, addCompany, worker, assignment };
}
