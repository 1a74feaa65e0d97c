import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { drawReceipt } from "@/server/demo/drawings";
import { ROUTES } from "@/server/routes";
import { createAgency, createPlacement, seen } from "../../support/agency";
import { fileForm, httpClient, KEYS } from "../../support/http";
import { importCsv } from "../../support/imports";
import { startTestServer } from "../../support/test-server";

const OFFICE_ROUTES = ROUTES.filter((route) => route.path.startsWith("/office/"));
const OWN_ROUTES = OFFICE_ROUTES.filter((route) => route.access === "office");
const LISTS = OWN_ROUTES.filter((route) => route.method === "get" && !route.params).map(
  (route) => route.path,
);
const SHIFT = { startsAt: "2026-01-05T07:00:00Z", endsAt: "2026-01-05T15:00:00Z" };

const payslipFor = (workerId) =>
  fileForm("%PDF-1.4\n%%EOF\n", "pay.pdf", {
    workerId,
    periodStart: "2026-01-01",
    periodEnd: "2026-01-31",
    netAmount: 1,
  });

const everythingOf = (office, query = "") =>
  Promise.all(LISTS.map(async (path) => [path, (await office.must.get(path + query)).items])).then(
    Object.fromEntries,
  );

let server, owner, owned;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createPlacement(server.url);
  const { office, worker, customer, company, assignment } = owner;
  await office.must.patch(`/office/users/${worker.id}`, { employeeNumber: "1" });
  await office.must.patch(`/office/orders/${company.order.id}`, { reference: "R" });
  await office.must.post("/office/shifts", { assignmentId: assignment.id, ...SHIFT });
  await office.must.post("/office/payslips", payslipFor(worker.id));
  await office.must.post("/office/payroll-runs", { through: "2025-12-31" });
  const entry = await worker.submit(assignment);
  await customer.must.post(`/hours/${entry.id}/approve`, seen(entry));
  await worker.submit(assignment, { workDate: "2026-01-06" });
  const receipt = await drawReceipt({ title: "Shop", subtitle: "", lines: [] });
  const { url: receiptUrl } = await worker.must.post("/media", fileForm(receipt, "receipt.jpg"));
  const expense = {
    assignmentId: assignment.id,
    expenseDate: "2026-01-05",
    amount: 1,
    category: "other",
    receiptUrl,
  };
  await worker.must.put(`/expenses/${randomUUID()}`, expense);
  await worker.must.post("/privacy-requests", { kind: "export" });
  owned = await everythingOf(office);
});
afterAll(() => server.stop());

test("another agency's lists are empty, also when they ask for the owner's worker", async () => {
  const { office } = await createAgency(server.url);
  expect(LISTS.filter((path) => !owned[path].length)).toEqual([]);
  for (const query of ["", `?workerId=${owner.worker.id}&username=${owner.worker.username}`]) {
    expect(Object.values(await everythingOf(office, query)).flat()).toEqual([]);
  }
});

test("every route that takes an id answers 404 for another agency's record, and changes nothing", async () => {
  const { office } = await createAgency(server.url);
  const fileUrls = [owned["/office/expenses"][0].receiptUrl, owned["/office/payslips"][0].pdfUrl];
  const fileIds = fileUrls.map((url) => url.split("/").at(-1));
  const bodies = {
    companies: { name: "X" },
    assignments: { status: "ended" },
    "privacy-requests": { reason: "No way" },
  };
  for (const { method, path } of OWN_ROUTES.filter((route) => route.params)) {
    const resource = path.split("/")[2];
    for (const id of resource === "media"
      ? fileIds
      : owned[`/office/${resource}`].map((record) => record.id)) {
      const reply = await office[method](
        path.replace(":id", id),
        method === "get" ? undefined : (bodies[resource] ?? {}),
      );
      expect(reply.code, `${method} ${path}`).toBe("not_found");
    }
  }
  for (const id of fileIds) expect((await owner.office.get(`/office/media/${id}`)).status).toBe(200);
  expect(await everythingOf(owner.office)).toEqual(owned);
});

test("another agency's ids, numbers and references mean nothing in a body or a file", async () => {
  const { office, worker, company, customer } = await createPlacement(server.url);
  const customerCompanyId = owner.company.id;
  const replies = await Promise.all([
    office.post("/office/users", { role: "customer", username: "x", fullName: "X", customerCompanyId }),
    office.patch(`/office/users/${customer.id}`, { customerCompanyId }),
    office.post("/office/orders", { ...company.order, customerCompanyId }),
    office.post("/office/assignments", {
      orderId: owner.company.order.id,
      workerId: worker.id,
      status: "active",
    }),
    office.post("/office/assignments", {
      orderId: company.order.id,
      workerId: owner.worker.id,
      status: "active",
    }),
    office.post("/office/shifts", { assignmentId: owner.assignment.id, ...SHIFT }),
    office.post("/office/payslips", payslipFor(owner.worker.id)),
  ]);
  expect(replies.map((reply) => reply.code)).toEqual(replies.map(() => "not_found"));

  const plan = await importCsv(office, "shifts", "employeeNumber,order,date,start,end\n1,R,2026-01-05,9,17");
  expect(plan.body.error.rows.map((row) => row.field)).toEqual(["employeeNumber", "order"]);
  const list = await importCsv(
    office,
    "workers",
    `employeeNumber,username,name\n1,${owner.worker.username},X`,
  );
  expect(list.body.created).toHaveLength(1);
  const run = await office.must.post("/office/payroll-runs", { through: "2026-01-31" });
  expect(run).toMatchObject({ entries: 0, stillPending: { entries: 0 } });
  await office.must.post("/office/key");
  expect(await everythingOf(owner.office)).toEqual(owned);
});

test("an office route opens to its own kind of key alone", async () => {
  const keys = {
    office: owner.office.token,
    operator: KEYS.OPERATOR_KEY,
    worker: owner.worker.token,
    customer: owner.customer.token,
    none: undefined,
  };
  for (const { method, path, access } of OFFICE_ROUTES) {
    for (const [kind, key] of Object.entries(keys).filter(([name]) => name !== access)) {
      const reply = await httpClient(server.url, key)[method](path.replace(/:\w+/, randomUUID()));
      expect(reply.status, `${kind} on ${method} ${path}`).toBe(401);
    }
  }
});
