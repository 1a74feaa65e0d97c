import { randomUUID } from "node:crypto";
import { inspect } from "node:util";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { daysAfter } from "@shared/rules/wall-clock";
import { log } from "@/server/config/log";
import { createPlacement, entryValues, PASSWORD } from "../support/agency";
import { badRequest, seededChoices } from "../support/bad-requests";
import { httpClient, KEYS } from "../support/http";
import { addSettledWorker, carryOut, turnOnAuthenticator } from "../support/privacy";
import { addShift, shiftTimes } from "../support/pushes";
import { startTestServer } from "../support/test-server";
import { addExpense, expenseValues, fileId, pdf } from "../support/worker-files";

const [AGENCIES, REQUESTS_EACH] = [10, 500];
const CSV_COLUMNS = {
  workers: ["employeeNumber", "username", "fullName", "email", "phone"],
  shifts: ["employeeNumber", "order", "date", "start", "end", "site"],
};

let server;
beforeAll(async () => (server = await startTestServer({}, { sms: async () => undefined })));
afterAll(() => server.stop());

/** An agency with one of everything, its callers, and a value that it would accept for each field. */
async function furnishAgency() {
  const placement = await createPlacement(server.url);
  const { agency, office, company, customer } = placement;
  const { worker, assignment, expense, payslip, kept } = await addSettledWorker(placement, "input");
  await office.must.patch(`/office/orders/${company.order.id}`, { reference: "LAGER-7" });
  for (let day = 10; day < 16; day++) {
    await worker.submit(assignment, { workDate: `2026-01-${day}` });
    await addExpense(worker, assignment);
  }
  await company.assign(await agency.addWorker(), "candidate");
  await carryOut(office, worker, "export");
  const guarded = await agency.addWorker();
  await turnOnAuthenticator(guarded);
  const shift = await addShift(office, assignment, shiftTimes(-30));

  const signIn = async (user) =>
    httpClient(server.url, (await agency.signIn(user.username)).body.accessToken);
  const operator = httpClient(server.url, KEYS.OPERATOR_KEY);
  const callers = {
    worker,
    customer,
    office,
    operator,
    anyone: httpClient(server.url),
    code: await signIn(guarded),
  };
  return {
    callers,
    ownIds: [worker.id, customer.id, guarded.id],
    ids: [agency, company, company.order, worker, customer, assignment, expense, payslip, shift].map(
      ({ id }) => id,
    ),
    media: [expense.receiptUrl, payslip.pdfUrl].map((url) => ({ id: fileId(url) })),

    /** Some requests end the caller's session, or change their key or password. */
    async readmit(role) {
      const { officeKey } = await operator.must.post(`/office/agencies/${agency.companyCode}/key`);
      callers.office = httpClient(server.url, officeKey);
      const user = { worker, customer, code: guarded }[role];
      if (!user) return;
      await callers.office.patch(`/office/users/${user.id}`, { password: PASSWORD });
      callers[role] = await signIn(user);
    },

    values: (count, path) => ({
      ...entryValues(assignment.id, { workDate: daysAfter("2021-01-01", count) }),
      ...expenseValues(assignment, expense.receiptUrl),
      ...shiftTimes(count),
      ...{ id: randomUUID(), workerId: placement.worker.id, orderId: company.order.id, shiftId: shift.id },
      ...{ password: PASSWORD, currentPassword: PASSWORD, newPassword: PASSWORD, code: "123456" },
      ...{
        name: "Name",
        fullName: "Name",
        title: "Title",
        site: "Site",
        reason: "A reason",
        phone: "+45 20 30 40 50",
      },
      ...{
        startDate: "2020-01-01",
        periodStart: "2026-01-01",
        periodEnd: "2026-01-31",
        through: "2026-01-31",
      },
      ...{ order: "LAGER-7", date: "2026-02-02", start: "07:00", end: "15:00", netAmount: "100", limit: 2 },
      ...{ file: pdf(), fileUrl: expense.receiptUrl, refreshToken: customer.refreshToken },
      ...{ customerCompanyId: company.id, email: `${count}@example.test` },
      companyCode: path === "/office/agencies" ? `N${randomUUID().slice(0, 8)}` : agency.companyCode,
      username: path === "/auth/login" ? placement.worker.username : `user${count}`,
      employeeNumber: path.endsWith("shifts") ? kept : `${count}`,
    }),
  };
}

function rolesFor({ description, security }) {
  const [scheme] = Object.keys(security?.[0] ?? {});
  const members = ["worker", "customer"].filter((role) => description.includes(role));
  return (
    { officeKey: ["office"], operatorKey: ["operator"], accessToken: members.length ? members : ["code"] }[
      scheme
    ] ?? ["anyone"]
  );
}

/** The records that a route is about, from the list that it lies under. */
async function recordsFor(path, caller, agency) {
  const [, list] = /^(.*?)\/({id}|approve$|submit$)/.exec(path) ?? [];
  if (list?.endsWith("/media")) return agency.media;
  const items = list && (await caller.get(list === "/attendance" ? "/shifts" : list)).body?.items;
  // The callers' own accounts are left alone, or most requests would stop at the access check.
  return (items || []).filter(
    ({ id, userId, kind }) => !agency.ownIds.includes(kind === "deletion" ? userId : id),
  );
}

test("5,000 seeded bad requests, over every route of the OpenAPI document, get no 5xx", async () => {
  const { paths } = await httpClient(server.url).must.get("/openapi.json");
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
  );
  // An operation gets a turn for each field that it takes, up to a point.
  const turns = operations.flatMap((operation) => {
    const fields = JSON.stringify([operation.parameters, operation.requestBody]).split('"type"').length;
    return Array(Math.min(fields, 6)).fill(operation);
  });
  const pick = seededChoices(7);
  const logged = vi.spyOn(log, "error");
  const [failures, statuses, succeeded] = [[], {}, new Set()];

  for (let round = 0, strangeIds = []; round < AGENCIES; round++) {
    const agency = await furnishAgency();
    for (let count = 0; count < REQUESTS_EACH; count++) {
      const operation = pick(turns);
      const { method, path } = operation;
      const role = pick(rolesFor(operation));
      const caller = agency.callers[role];
      const record = pick([
        ...(await recordsFor(path, caller, agency)),
        ...(method === "PUT" ? [{}, {}] : []),
      ]);
      const known = { ...agency.values(count, path), ...record };
      const holdings = {
        known,
        ids: [...agency.ids, ...strangeIds],
        csvColumns: CSV_COLUMNS[path.split("/").at(-1)],
      };
      const { address, body, headers } = badRequest(operation, holdings, pick);

      const reply = await caller.send(method, address, body, headers);
      statuses[reply.status] = (statuses[reply.status] ?? 0) + 1;
      if (reply.status < 300) succeeded.add(operation);
      else if (reply.status >= 500 || !reply.code)
        failures.push(inspect([reply.status, method, address, body, headers]));
      if (
        reply.status === 401 ||
        reply.status === 429 ||
        (reply.status < 300 && /(key|logout|password|sessions\/{id})$/.test(path))
      )
        await agency.readmit(role);
    }
    strangeIds = agency.ids.slice(2);
  }
  await server.runJobs();
  expect(failures).toEqual([]);
  expect(logged).not.toHaveBeenCalled();
  expect(
    succeeded.size / operations.length,
    "routes that some request got all the way through",
  ).toBeGreaterThan(0.85);
  expect(statuses[401], "requests stopped at the door").toBeLessThan(500);
}, 600_000);
