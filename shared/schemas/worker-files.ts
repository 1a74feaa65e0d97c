import * as z from "zod";
import { CV_KINDS, DOCUMENT_TYPES, FILE_TYPES } from "../vocabulary";
import { date, id, moment, optionalText, orNone, text } from "./fields";

export const uploadReply = z.object({ url: z.string() });

export const cvEntryInput = z.object({
  kind: z.enum(CV_KINDS),
  title: text(),
  organisation: optionalText(),
  fromDate: orNone(date),
  toDate: orNone(date),
});
export type CvEntryInput = z.output<typeof cvEntryInput>;

export const cvEntryRecord = z.object({
  id,
  workerId: id,
  kind: z.enum(CV_KINDS),
  title: z.string(),
  organisation: z.string().nullable(),
  fromDate: date.nullable(),
  toDate: date.nullable(),
});
export type CvEntry = z.output<typeof cvEntryRecord>;

export const documentInput = z.object({
  type: z.enum(DOCUMENT_TYPES),
  name: text(),
  fileUrl: text(),
  expiresOn: orNone(date),
});
export type DocumentInput = z.output<typeof documentInput>;

export const documentRecord = documentInput.extend({
  id,
  workerId: id,
  expiresOn: date.nullable(),
  fileType: z.enum(FILE_TYPES),
  uploadedAt: moment,
});
export type WorkerDocument = z.output<typeof documentRecord>;

export const payslipRecord = z.object({
  id,
  workerId: id,
  periodStart: date,
  periodEnd: date,
  netAmount: z.number(),
  currency: z.string(),
  pdfUrl: z.string(),
  issuedAt: moment,
});
export type Payslip = z.output<typeof payslipRecord>;
