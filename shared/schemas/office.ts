import * as z from "zod";
import { LIMITS } from "../limits";
import { ASSIGNMENT_STATUSES, LANGUAGES, ORDER_STATUSES, PRIVACY_STATUSES, ROLES } from "../vocabulary";
import { companyCode, password, userRecord } from "./auth";
import {
  anyText,
  currency,
  date,
  id,
  moment,
  money,
  optionalText,
  orNone,
  paging,
  phone,
  text,
  timestamp,
} from "./fields";
import { entryFilter, entryRecord } from "./hours";

export const agencyInput = z.object({
  companyCode,
  name: text(),
  defaultCurrency: currency.default("DKK"),
  timeZone: text(64).default("Europe/Copenhagen"),
});
export type AgencyInput = z.output<typeof agencyInput>;

export const agencyRecord = z.object({
  id,
  companyCode: z.string(),
  name: z.string(),
  defaultCurrency: z.string(),
  timeZone: z.string(),
});
export const keyedAgencyRecord = agencyRecord.extend({ officeKey: z.string() });
export const agencyByCode = z.object({ companyCode });

export const companyInput = z.object({ name: text() });
export const companyRecord = companyInput.extend({ id, agencyId: id });

export const employeeNumber = text(50);

export const userInput = z.object({
  role: z.enum(ROLES),
  username: text(254).regex(/^\S+$/, "Must not contain spaces"),
  fullName: text(),
  email: orNone(text(254).regex(z.regexes.unicodeEmail, "Must be an e-mail address")),
  phone: orNone(phone),
  employeeNumber: orNone(employeeNumber),
  customerCompanyId: orNone(id),
  language: z.enum(LANGUAGES).optional(),
  password: password.optional(),
});
export type UserInput = z.output<typeof userInput>;

export const userChange = userInput.extend({ active: z.boolean() }).partial();
export type UserChange = z.output<typeof userChange>;

export const userFilter = paging.extend({ role: z.enum(ROLES).optional(), username: text(254).optional() });

export const officeUserRecord = userRecord.extend({
  initialPassword: z.string().optional(),
  /** On deactivation: the hours that the worker can no longer send in. */
  unsubmitted: z.object({ drafts: z.int(), rejected: z.int() }).optional(),
  /** After a deletion: when the records that the law has us keep are purged. */
  purgeOn: date.nullable(),
});

export const orderInput = z.object({
  customerCompanyId: id,
  title: text(),
  site: text(),
  startDate: date,
  endDate: orNone(date),
  reference: optionalText(50),
  status: z.enum(ORDER_STATUSES).optional(),
});
export type OrderInput = z.output<typeof orderInput>;

/** An order never changes company, or its hours would show to another customer. */
export const orderChange = z.strictObject(orderInput.omit({ customerCompanyId: true }).shape).partial();
export type OrderChange = z.output<typeof orderChange>;

const assignmentStatus = z.enum(ASSIGNMENT_STATUSES);
export const assignmentChange = z.object({ status: assignmentStatus, endedOn: orNone(date) });
export type AssignmentChange = z.output<typeof assignmentChange>;
export const assignmentInput = assignmentChange.extend({ orderId: id, workerId: id });
export type AssignmentInput = z.output<typeof assignmentInput>;

export const shiftInput = z.object({
  assignmentId: id,
  startsAt: timestamp,
  endsAt: timestamp,
  site: optionalText(),
});
export type ShiftInput = z.output<typeof shiftInput>;
export const shiftChange = z.strictObject(shiftInput.omit({ assignmentId: true }).shape).partial();
export type ShiftChange = z.output<typeof shiftChange>;

export const payslipInput = z.object({
  workerId: id,
  periodStart: date,
  periodEnd: date,
  netAmount: z
    .string()
    .regex(/^-?\d{1,9}([.,]\d{1,2})?$/, "Must be an amount such as 18250.50")
    .transform((amount) => Number(amount.replace(",", ".")))
    .pipe(money),
  currency: currency.optional(),
});
export type PayslipInput = z.output<typeof payslipInput>;

export const workerFilter = paging.extend({ workerId: id.optional() });

export const officeEntryFilter = entryFilter.omit({ worker: true }).extend({ workerId: id.optional() });
export const officeEntryRecord = entryRecord.extend({
  workerName: z.string(),
  employeeNumber: z.string().nullable(),
});

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export const shiftImportOptions = z.object({ dateOrder: z.enum(DATE_ORDERS).optional() });

export const importedWorker = userInput
  .pick({ username: true, fullName: true, email: true, phone: true })
  .extend({ employeeNumber });

export const importProgress = z.object({ done: z.int(), total: z.int() });
export type ImportProgress = z.output<typeof importProgress>;

export const workerImportReply = z.object({
  created: z.array(
    z.object({ id, employeeNumber, username: z.string(), fullName: z.string(), initialPassword: z.string() }),
  ),
  known: z.int(),
  ignoredColumns: z.array(z.string()),
});
export type WorkerImport = z.output<typeof workerImportReply>;

export const shiftImportReply = z.object({
  created: z.int(),
  changed: z.int(),
  removed: z.int(),
  unchanged: z.int(),
  ignoredColumns: z.array(z.string()),
});
export type ShiftImport = z.output<typeof shiftImportReply>;

export const payrollRunInput = z.object({ through: date });
export const payrollRunRecord = payrollRunInput.extend({
  id,
  createdAt: moment,
  entries: z.int(),
  hours: z.number(),
  stillPending: z.object({ entries: z.int(), hours: z.number() }),
  withoutEmployeeNumber: z.array(z.object({ id, fullName: z.string() })),
});
export type PayrollRun = z.output<typeof payrollRunRecord>;

export const privacyFilter = paging.extend({ status: z.enum(PRIVACY_STATUSES).optional() });
export const refusalInput = z.object({ reason: anyText(LIMITS.jsonBytes).nullish() });
