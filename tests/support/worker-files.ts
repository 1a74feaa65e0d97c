import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { createPlacement } from "./agency";
import { fileForm } from "./http";

export const picture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: "#c58a24" } });

export const photo = () => picture().jpeg().toBuffer();

/** Enough of a PDF to be typed as one, padded with spaces to `size` bytes. */
export const pdf = (words = "A page", size = 0) => Buffer.from(`%PDF-1.4\n% ${words}\n%%EOF\n`.padEnd(size));

export const upload = async (worker, bytes) =>
  (await worker.must.post("/media", fileForm(bytes ?? (await photo()), "upload"))).url;

export const expenseValues = (assignment, receiptUrl, values = {}) => ({
  assignmentId: assignment.id,
  expenseDate: "2026-01-05",
  amount: 149.5,
  category: "travel",
  description: "Train to Køge",
  receiptUrl,
  ...values,
});

export const addExpense = async (worker, assignment, values) =>
  worker.must.put(`/expenses/${randomUUID()}`, expenseValues(assignment, await upload(worker), values));

export const addDocument = async (worker, values = {}, bytes = pdf()) =>
  worker.must.put(`/documents/${randomUUID()}`, {
    type: "certificate",
    name: "Forklift licence",
    fileUrl: await upload(worker, bytes),
    ...values,
  });

export const addCvEntry = (worker, values = {}) =>
  worker.must.put(`/cv-entries/${randomUUID()}`, { kind: "skill", title: "Forklift", ...values });

export const payslipForm = (worker, values = {}, bytes = pdf("Payslip")) =>
  fileForm(bytes, "løn.pdf", {
    workerId: worker.id,
    periodStart: "2026-01-01",
    periodEnd: "2026-01-31",
    netAmount: "18250.50",
    ...values,
  });

export const addPayslip = (office, worker, values, bytes) =>
  office.must.post("/office/payslips", payslipForm(worker, values, bytes));

export const storedFiles = (dataDir, agency) => readdir(join(dataDir, "files", agency.id)).catch(() => []);

export const fileId = (url) => url.split("/").at(-1);

/** A placement, and those who must not see into it: a colleague, a second customer and another agency. */
export async function createNeighbours(origin) {
  const [own, abroad] = await Promise.all([createPlacement(origin), createPlacement(origin)]);
  const [colleague, otherCompany] = await Promise.all([own.agency.addWorker(), own.agency.addCompany()]);
  const strangers = [colleague, otherCompany.contact, abroad.worker, abroad.customer];
  return { ...own, colleague, otherCompany, abroad, strangers };
}
