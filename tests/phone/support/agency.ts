import { phone } from "./phone";

export const PASSWORD = "blå hest på natarbejde";

/** Puts freja, a worker, and karen, her customer, on the phone's server. */
export function placeWorker() {
  const { office } = phone.server;
  const { id: customerCompanyId } = office.addCompany({ name: "Nordlager" });
  const addUser = (fields) => office.addUser({ ...fields, password: PASSWORD });
  const worker = addUser({ role: "worker", username: "freja", fullName: "Freja Holm" });
  addUser({ role: "customer", username: "karen", fullName: "Karen Lund", customerCompanyId });
  const order = office.addOrder({
    customerCompanyId,
    title: "Warehouse",
    site: "Køge",
    startDate: "2020-01-01",
  });
  return {
    office,
    worker,
    assignment: office.addAssignment({ orderId: order.id, workerId: worker.id, status: "active" }),
  };
}

export const credentials = (username) => ({
  companyCode: phone.server.companyCode,
  username,
  password: PASSWORD,
});

/** The user's view from another device. */
export const elsewhere = async (username) =>
  phone.server.connect({ tokens: await phone.server.connect().signIn(credentials(username)) });
