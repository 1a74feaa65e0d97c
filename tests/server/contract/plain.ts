import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { LIMITS } from "@shared/limits";
import { seen } from "../../support/agency";
import { expenseValues, pdf, photo } from "../../support/worker-files";
import { refused } from "./replies";

const upload = async (worker, bytes, type) => (await worker.upload(new Blob([bytes], { type }))).url;

export function plainContract(open) {
  test("takes an expense with its receipt through rejection and approval", async () => {
    const { worker, customer, assignment, addCompany } = await open();
    const [id, receiptUrl] = [randomUUID(), await upload(worker, await photo(), "image/jpeg")];
    await refused(worker.submitExpense(id, expenseValues(assignment, null)), "receipt_required");
    await refused(customer.download(receiptUrl), "not_found");
    const expense = await worker.submitExpense(id, expenseValues(assignment, receiptUrl));
    expect(expense).toMatchObject({ status: "pending", currency: "DKK", workerName: "Freja Holm" });
    expect(await customer.download(receiptUrl)).toEqual(await worker.download(receiptUrl));
    await refused((await addCompany("Hotel Syd")).customer.download(receiptUrl), "not_found");

    const rejected = await customer.reject("expenses", expense, "Wrong amount");
    const resubmitted = await worker.submitExpense(id, { ...rejected, amount: 49.5 });
    expect((await customer.listExpenses({ status: "pending" })).items).toEqual([resubmitted]);
    await customer.approveMany("expenses", [seen(resubmitted)]);
    expect((await worker.listExpenses({})).items).toMatchObject([{ status: "approved", amount: 49.5 }]);
  });

  test("refuses a file that is too large or of another type", async () => {
    const { worker } = await open();
    await refused(upload(worker, pdf("Long", LIMITS.fileBytes + 1), "application/pdf"), "too_large");
    await refused(upload(worker, "Plain words", "text/plain"), "unsupported_type");
  });

  test("gives a payslip to its worker alone", async () => {
    const { worker, customer, office } = await open();
    const period = { periodStart: "2026-01-01", periodEnd: "2026-01-31" };
    await office.addPayslip({ ...period, workerId: worker.id, netAmount: "18250,50" }, pdf("January"));
    const [payslip] = (await worker.listPayslips({})).items;
    expect(payslip).toMatchObject({ ...period, netAmount: 18250.5, currency: "DKK" });
    expect(Buffer.from(await worker.download(payslip.pdfUrl))).toEqual(pdf("January"));
    await refused(customer.download(payslip.pdfUrl), "not_found");
    await refused(customer.listPayslips({}), "forbidden");
  });

  test("shows a candidate's summary, skills and certificates until the decision", async () => {
    const { customer, addUser, assign, order } = await open();
    const anders = await addUser("worker", "Anders Bak");
    const { id } = await assign(anders, "candidate");
    await anders.changeProfile({ summary: "Ten years in cold stores" });
    await anders.saveCvEntry(randomUUID(), { kind: "skill", title: "Forklift" });
    const addDocument = async (type) =>
      anders.saveDocument(randomUUID(), {
        type,
        name: type,
        fileUrl: await upload(anders, pdf(), "application/pdf"),
      });
    const [certificate, passport] = [await addDocument("certificate"), await addDocument("id")];

    const candidate = await customer.candidate(id);
    expect(candidate).toMatchObject({
      summary: "Ten years in cold stores",
      skills: ["Forklift"],
      certificates: [certificate],
    });
    await customer.download(certificate.fileUrl);
    await refused(customer.download(passport.fileUrl), "not_found");
    expect((await customer.listOrders({})).items).toMatchObject([
      { status: "open", workerCount: 1, candidateCount: 1 },
    ]);

    const approved = await customer.approve("assignments", candidate.assignment);
    expect(approved).toMatchObject({ status: "approved", decidedBy: customer.id });
    expect((await customer.listAssignments({ orderId: order.id })).items).toContainEqual(approved);
    expect((await customer.candidate(id)).certificates).toEqual([]);
  });

  test("keeps and deletes CV entries and documents", async () => {
    const { worker, addUser } = await open();
    const job = { kind: "experience", title: "Packer", fromDate: "2024-01-01" };
    await refused(worker.saveCvEntry(randomUUID(), { ...job, toDate: "2023-01-01" }), "dates_reversed");
    const cvEntry = await worker.saveCvEntry(randomUUID(), job);
    const fileUrl = await upload(worker, pdf(), "application/pdf");
    const document = await worker.saveDocument(randomUUID(), { type: "cv", name: "CV", fileUrl });
    await refused((await addUser("worker", "Anders Bak")).saveCvEntry(cvEntry.id, job), "not_found");
    const both = async () => [
      ...(await worker.listCvEntries({})).items,
      ...(await worker.listDocuments({})).items,
    ];
    expect(await both()).toEqual([cvEntry, document]);
    await Promise.all([worker.deleteCvEntry(cvEntry.id), worker.deleteDocument(document.id)]);
    expect(await both()).toEqual([]);
    await refused(worker.download(fileUrl), "not_found");
  });

  test("lists shifts, and takes attendance from a shift's start", async () => {
    const { worker, customer, office, assignment } = await open();
    const plan = (day) =>
      office.addShift({
        assignmentId: assignment.id,
        startsAt: `${day}T05:00:00Z`,
        endsAt: `${day}T13:00:00Z`,
      });
    const [today, tomorrow] = [await plan("2026-06-01"), await plan("2026-06-02")];
    const { items } = await worker.listShifts({ from: "2026-05-25", to: "2026-06-01" });
    expect(items).toMatchObject([{ id: today.id, startTime: "07:00", site: "Køge" }]);
    await refused(customer.reportAttendance(tomorrow.id, { status: "present" }), "attendance_closed");
    await customer.reportAttendance(today.id, { status: "absent" });
    const attendance = await customer.reportAttendance(today.id, { status: "late", note: "Bus" });
    expect((await customer.listCrew({ shiftId: today.id })).items).toEqual([{ ...items[0], attendance }]);
  });

  test("gives a push token one owner", async () => {
    const { worker, customer } = await open();
    expect(await worker.notificationPrefs()).toMatchObject({ shiftReminders: false, approvalUpdates: false });
    const address = { pushToken: randomUUID(), pushPlatform: "ios" };
    await worker.changeNotificationPrefs({ ...address, shiftReminders: true });
    expect((await customer.changeNotificationPrefs(address)).pushToken).toBe(address.pushToken);
    expect(await worker.notificationPrefs()).toMatchObject({ shiftReminders: true, pushToken: null });
  });

  test("allows one open privacy request of each kind", async () => {
    const { worker, customer } = await open();
    const current = await worker.requestPrivacy("export");
    await refused(worker.requestPrivacy("export"), "duplicate_request", { current });
    await worker.requestPrivacy("deletion");
    expect((await worker.listPrivacyRequests({})).items).toHaveLength(2);
    expect((await customer.listPrivacyRequests({})).items).toEqual([]);
  });
}
