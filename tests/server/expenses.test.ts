import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createAgency, createPlacement, seen } from "../support/agency";
import { startTestServer } from "../support/test-server";
import { addExpense, createNeighbours, expenseValues, pdf, upload } from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const idsIn = async (user, path) => (await user.must.get(path)).items.map(({ id }) => id);

test("an expense that the customer approves is approved on both sides", async () => {
  const { office, worker, customer, assignment } = await createPlacement(server.url);
  const expense = await addExpense(worker, assignment);
  expect(expense).toMatchObject({
    amount: 149.5,
    currency: "DKK",
    status: "pending",
    workerName: worker.fullName,
  });
  expect((await customer.must.get("/expenses?status=pending")).items).toEqual([expense]);

  await customer.must.post(`/expenses/${expense.id}/approve`, seen(expense));
  const approved = { status: "approved", reviewedBy: customer.id, reviewerName: customer.fullName };
  for (const side of [worker, customer]) {
    expect(await side.must.get(`/expenses/${expense.id}`)).toMatchObject(approved);
    expect(await idsIn(side, "/expenses?status=pending")).toEqual([]);
    expect(await idsIn(side, "/expenses?status=approved")).toEqual([expense.id]);
  }
  expect((await office.must.get("/office/expenses")).items).toMatchObject([approved]);
});

test("an expense that breaks a rule is refused with its field, and nothing is stored", async () => {
  const { worker, company, assignment, agency } = await createPlacement(server.url);
  const candidacy = await (await agency.addCompany()).assign(worker, "candidate");
  const receiptUrl = await upload(worker);
  for (const [values, status, code, field] of [
    [{ receiptUrl: undefined }, 422, "receipt_required", "receiptUrl"],
    [{ receiptUrl: " " }, 422, "receipt_required", "receiptUrl"],
    [{ receiptUrl: await upload(worker, pdf()) }, 415, "unsupported_type", "receiptUrl"],
    [{ amount: 0 }, 422, "amount_out_of_range", "amount"],
    [{ amount: -5 }, 422, "amount_out_of_range", "amount"],
    [{ amount: 100_000.01 }, 422, "amount_out_of_range", "amount"],
    [{ amount: 1.005 }, 400, "invalid_input", "amount"],
    [{ amount: "149,50" }, 400, "invalid_input", "amount"],
    [{ currency: "kroner" }, 400, "invalid_input", "currency"],
    [{ category: "gifts" }, 400, "invalid_input", "category"],
    [{ expenseDate: "2099-01-01" }, 422, "date_in_future", "expenseDate"],
    [{ expenseDate: "2019-12-31" }, 422, "date_outside_order", "expenseDate"],
    [{ assignmentId: candidacy.id }, 422, "assignment_not_active", "assignmentId"],
  ]) {
    const reply = await worker.put(
      `/expenses/${randomUUID()}`,
      expenseValues(assignment, receiptUrl, values),
    );
    expect([reply.status, reply.code, reply.body.error?.field], JSON.stringify(values)).toEqual([
      status,
      code,
      field,
    ]);
  }
  expect(await idsIn(worker, "/expenses")).toEqual([]);
  for (const amount of [0.01, 100_000]) {
    const expenseDate = company.order.startDate;
    expect(await addExpense(worker, assignment, { amount, expenseDate })).toMatchObject({ amount });
  }
});

test("the currency is the agency's unless another is given", async () => {
  const agency = await createAgency(server.url, { defaultCurrency: "SEK" });
  const worker = await agency.addWorker();
  const assignment = await (await agency.addCompany()).assign(worker);
  expect((await addExpense(worker, assignment)).currency).toBe("SEK");
  expect((await addExpense(worker, assignment, { currency: "eur" })).currency).toBe("EUR");
});

test("a status, owner or reviewer in the request is ignored", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const claimed = { status: "approved", workerId: customer.id, reviewedBy: customer.id };
  const stored = { status: "pending", workerId: worker.id, reviewedBy: null };
  expect(await addExpense(worker, assignment, claimed)).toMatchObject(stored);
});

test("sending an expense many times leaves one, and a late repeat does not undo its rejection", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const [path, values] = [`/expenses/${randomUUID()}`, expenseValues(assignment, await upload(worker))];
  const replies = await Promise.all(Array.from({ length: 8 }, () => worker.must.put(path, values)));
  expect(replies).toEqual(Array(8).fill(replies[0]));
  await customer.must.post(`${path}/reject`, { ...seen(replies[0]), reason: "Not agreed" });
  expect(await worker.must.put(path, values)).toMatchObject({ status: "rejected" });
  expect(await idsIn(worker, "/expenses")).toHaveLength(1);
});

test("only a rejected expense can be edited, and that resubmits it", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const expense = await addExpense(worker, assignment);
  const path = `/expenses/${expense.id}`;
  const edit = (version, amount) => worker.put(path, { ...expense, amount, updatedAt: version.updatedAt });
  expect((await edit(expense, 99)).code).toBe("wrong_state");

  for (const reason of [undefined, " no ", "x".repeat(501)])
    expect((await customer.post(`${path}/reject`, { ...seen(expense), reason })).code).toBe("reason_length");
  const rejected = await customer.must.post(`${path}/reject`, { ...seen(expense), reason: "Too much" });
  expect(await worker.must.get(path)).toMatchObject({ status: "rejected", rejectReason: "Too much" });
  expect((await edit(expense, 99)).body.error).toMatchObject({ code: "stale", current: rejected });

  const again = (await edit(rejected, 99)).body;
  expect(again).toMatchObject({ amount: 99, status: "pending", rejectReason: null, reviewedBy: null });
  expect((await customer.post(`${path}/approve`, seen(expense))).code).toBe("stale");
  const approved = await customer.must.post(`${path}/approve`, seen(again));
  expect((await edit(approved, 999)).body.error).toMatchObject({
    code: "wrong_state",
    current: { amount: 99 },
  });
});

test("bulk approval reports each expense, and a colleague's decision stands", async () => {
  const { worker, customer, company, assignment, otherCompany } = await createNeighbours(server.url);
  const [open, taken] = [await addExpense(worker, assignment), await addExpense(worker, assignment)];
  const foreign = await addExpense(worker, await otherCompany.assign(worker));
  await (
    await company.addContact()
  ).must.post(`/expenses/${taken.id}/reject`, { ...seen(taken), reason: "Private" });

  const approve = () => customer.must.post("/expenses/approve", { items: [open, taken, foreign].map(seen) });
  const results = [
    { id: open.id, ok: true },
    { id: taken.id, ok: false, code: "wrong_state" },
    { id: foreign.id, ok: false, code: "not_found" },
  ];
  expect([await approve(), await approve()]).toEqual([{ results }, { results }]);
  expect(await idsIn(worker, "/expenses?status=pending")).toEqual([foreign.id]);
});

test("a worker's list is newest first, and the inbox keeps a worker's expenses together across pages", async () => {
  const { agency, company, customer } = await createPlacement(server.url);
  for (const fullName of ["Bo", "Anna"]) {
    const worker = await agency.addWorker({ fullName });
    const assignment = await company.assign(worker);
    for (const expenseDate of ["2026-01-05", "2026-01-06"])
      await addExpense(worker, assignment, { expenseDate });
    expect((await worker.must.get("/expenses")).items[0].expenseDate).toBe("2026-01-06");
  }
  const first = await customer.must.get("/expenses?status=pending&limit=3");
  const second = await customer.must.get(`/expenses?status=pending&limit=3&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((item) => item.workerName)).toEqual([
    "Anna",
    "Anna",
    "Bo",
    "Bo",
  ]);
  expect(second.nextCursor).toBeNull();
});

test("another worker, company or agency can neither see, change nor decide an expense", async () => {
  const { worker, company, assignment, colleague, otherCompany, abroad, strangers } = await createNeighbours(
    server.url,
  );
  const expense = await addExpense(worker, assignment);
  const path = `/expenses/${expense.id}`;
  for (const stranger of strangers) {
    expect((await stranger.get(path)).status).toBe(404);
    expect(await idsIn(stranger, "/expenses")).toEqual([]);
  }
  expect(await idsIn(abroad.office, "/office/expenses")).toEqual([]);

  const decision = { ...seen(expense), reason: "Not ours" };
  for (const verb of ["approve", "reject"]) {
    for (const customer of [otherCompany.contact, abroad.customer])
      expect((await customer.post(`${path}/${verb}`, decision)).body).toEqual({
        error: { code: "not_found", message: "Not found" },
      });
    expect((await worker.post(`${path}/${verb}`, decision)).status).toBe(403);
  }
  const theirs = expenseValues(await company.assign(colleague), await upload(colleague));
  expect((await colleague.put(path, theirs)).body).toEqual({
    error: { code: "not_found", message: "Not found" },
  });
  const borrowed = await colleague.put(`/expenses/${randomUUID()}`, {
    ...theirs,
    assignmentId: assignment.id,
  });
  expect(borrowed.body.error).toMatchObject({ code: "not_found", field: "assignmentId" });
  expect((await company.contact.put(path, theirs)).status).toBe(403);
  expect(await worker.must.get(path)).toEqual(expense);
});

test("an expense resubmitted to another company leaves the first one's sight, receipt included", async () => {
  const { worker, customer, assignment, otherCompany } = await createNeighbours(server.url);
  const expense = await addExpense(worker, assignment);
  const path = `/expenses/${expense.id}`;
  const rejected = await customer.must.post(`${path}/reject`, { ...seen(expense), reason: "Not ours" });
  await worker.must.put(path, { ...rejected, assignmentId: (await otherCompany.assign(worker)).id });
  for (const address of [path, expense.receiptUrl]) {
    expect((await customer.get(address)).status).toBe(404);
    expect((await otherCompany.contact.get(address)).status).toBe(200);
  }
});
