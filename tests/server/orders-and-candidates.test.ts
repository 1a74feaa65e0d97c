import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement, seen } from "../support/agency";
import { startTestServer } from "../support/test-server";
import { addCvEntry, addDocument, createNeighbours } from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("an order counts its assigned workers and its candidates, and lists each with name and status", async () => {
  const { agency, company, customer } = await createPlacement(server.url);
  for (const status of ["candidate", "approved", "rejected", "ended"])
    await company.assign(await agency.addWorker({ fullName: `Worker ${status}` }), status);
  const order = { ...company.order, workerCount: 2, candidateCount: 1 };
  expect((await customer.must.get("/orders")).items).toEqual([order]);
  expect(await customer.must.get(`/orders/${order.id}`)).toEqual(order);

  const { items } = await customer.must.get(`/assignments?orderId=${order.id}`);
  expect(items).toHaveLength(5);
  expect(items).toContainEqual(
    expect.objectContaining({ workerName: "Worker candidate", status: "candidate" }),
  );
});

test("orders and assignments are hidden from other workers, companies and agencies", async () => {
  const { worker, customer, company, assignment, otherCompany, abroad, strangers } = await createNeighbours(
    server.url,
  );
  for (const other of [otherCompany, abroad.company]) {
    expect((await other.contact.must.get("/orders")).items.map(({ id }) => id)).toEqual([other.order.id]);
    expect((await other.contact.get(`/orders/${company.order.id}`)).status).toBe(404);
  }
  expect((await worker.get("/orders")).status).toBe(403);
  for (const stranger of strangers) {
    expect((await stranger.get(`/assignments/${assignment.id}`)).status).toBe(404);
    for (const filter of [`orderId=${company.order.id}`, `workerId=${worker.id}`])
      expect((await stranger.must.get(`/assignments?${filter}`)).items).toEqual([]);
  }

  await otherCompany.assign(worker);
  await worker.draft(assignment);
  const listed = await customer.must.get(`/assignments?workerId=${worker.id}`);
  expect(listed.items).toMatchObject([{ id: assignment.id, lastEntry: null }]);
});

test("candidate review shows the summary, skills and certificates, and only until the decision", async () => {
  const { company, customer, colleague: worker, otherCompany } = await createNeighbours(server.url);
  await worker.must.patch("/me", { summary: "Used to nights", address: "Hemmeligvej 4", phone: "20304050" });
  await addCvEntry(worker, { title: "Forklift" });
  await addCvEntry(worker, { kind: "experience", title: "Packer", organisation: "Rival ApS" });
  const certificate = await addDocument(worker);
  const others = await Promise.all(["id", "cv", "other"].map((type) => addDocument(worker, { type })));
  await otherCompany.assign(worker);
  const assignment = await company.assign(worker, "candidate");
  const path = `/assignments/${assignment.id}`;

  const review = await customer.must.get(`${path}/candidate`);
  expect(review).toEqual({
    assignment,
    summary: "Used to nights",
    skills: ["Forklift"],
    certificates: [certificate],
  });
  expect(JSON.stringify(review)).not.toMatch(/Hemmeligvej|20304050|Rival/);
  expect((await customer.get(certificate.fileUrl)).status).toBe(200);
  for (const { fileUrl } of others) expect((await customer.get(fileUrl)).status).toBe(404);
  expect((await otherCompany.contact.get(certificate.fileUrl)).status).toBe(404);

  await customer.must.post(`${path}/reject`, { ...seen(assignment), reason: "Filled" });
  expect(await customer.must.get(`${path}/candidate`)).toMatchObject({
    summary: null,
    skills: [],
    certificates: [],
  });
  expect((await customer.get(certificate.fileUrl)).status).toBe(404);
});

test("an approved candidate shows as approved on the order, and can register hours", async () => {
  const { agency, company, customer } = await createPlacement(server.url);
  const worker = await agency.addWorker();
  const candidacy = await company.assign(worker, "candidate");
  expect((await worker.save(candidacy)).code).toBe("assignment_not_active");

  const approve = () => customer.must.post(`/assignments/${candidacy.id}/approve`, seen(candidacy));
  const approved = await approve();
  expect(approved).toMatchObject({
    status: "approved",
    decidedBy: customer.id,
    decidedAt: expect.any(String),
  });
  expect(await approve()).toEqual(approved);
  expect((await customer.must.get(`/assignments?orderId=${company.order.id}`)).items).toContainEqual(
    approved,
  );
  expect((await worker.save(candidacy)).status).toBe(200);
});

test("rejecting a candidate takes a reason, and a later decision is told what happened", async () => {
  const { agency, company, customer, assignment } = await createPlacement(server.url);
  const candidacy = await company.assign(await agency.addWorker(), "candidate");
  const path = `/assignments/${candidacy.id}`;
  expect((await customer.post(`${path}/reject`, seen(candidacy))).code).toBe("reason_length");
  await customer.must.post(`${path}/reject`, { ...seen(candidacy), reason: "No licence" });

  const late = await (await company.addContact()).post(`${path}/approve`, seen(candidacy));
  expect(late.body.error).toMatchObject({
    code: "wrong_state",
    current: { status: "rejected", rejectReason: "No licence" },
  });
  const placed = await customer.post(`/assignments/${assignment.id}/reject`, {
    ...seen(assignment),
    reason: "Enough",
  });
  expect(placed.code).toBe("wrong_state");
});

test("a decision from before the agency proposed a candidate again does not count", async () => {
  const { agency, office, company, customer } = await createPlacement(server.url);
  const candidacy = await company.assign(await agency.addWorker(), "candidate");
  const reject = () =>
    customer.post(`/assignments/${candidacy.id}/reject`, { ...seen(candidacy), reason: "No licence" });
  await reject();
  await office.must.patch(`/office/assignments/${candidacy.id}`, { status: "candidate" });
  expect((await reject()).body.error).toMatchObject({
    code: "stale",
    current: { status: "candidate", rejectReason: null },
  });
});

test("only the order's own company reviews and decides on a candidate", async () => {
  const { company, customer, colleague, otherCompany, abroad } = await createNeighbours(server.url);
  const candidacy = await company.assign(colleague, "candidate");
  const path = `/assignments/${candidacy.id}`;
  const decision = { ...seen(candidacy), reason: "Not ours" };
  for (const [caller, status] of [
    [otherCompany.contact, 404],
    [abroad.customer, 404],
    [colleague, 403],
  ]) {
    expect((await caller.get(`${path}/candidate`)).status).toBe(status);
    for (const verb of ["approve", "reject"])
      expect((await caller.post(`${path}/${verb}`, decision)).status).toBe(status);
  }
  expect(await customer.must.get(path)).toEqual(candidacy);
});
