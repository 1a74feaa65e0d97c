import * as z from "zod";
import { ASSIGNMENT_STATUSES, ORDER_STATUSES } from "../vocabulary";
import { date, id, moment, paging, time } from "./fields";
import { documentRecord } from "./worker-files";

export const orderRecord = z.object({
  id,
  customerCompanyId: id,
  title: z.string(),
  site: z.string(),
  reference: z.string().nullable(),
  startDate: date,
  endDate: date.nullable(),
  status: z.enum(ORDER_STATUSES),
  workerCount: z.int(),
  candidateCount: z.int(),
});
export type Order = z.output<typeof orderRecord>;

export const assignmentFilter = paging.extend({ orderId: id.optional(), workerId: id.optional() });
export type AssignmentFilter = z.output<typeof assignmentFilter>;

export const assignmentRecord = z.object({
  id,
  orderId: id,
  workerId: id,
  status: z.enum(ASSIGNMENT_STATUSES),
  rejectReason: z.string().nullable(),
  decidedBy: id.nullable(),
  decidedAt: moment.nullable(),
  endedOn: date.nullable(),
  updatedAt: moment,
  workerName: z.string(),
  orderTitle: z.string(),
  companyName: z.string(),
  site: z.string(),
  startDate: date,
  endDate: date.nullable(),
  /** The worker's latest entry on it, shown to that worker alone. */
  lastEntry: z.object({ workDate: date, startTime: time, endTime: time, breakMinutes: z.int() }).nullable(),
});
export type Assignment = z.output<typeof assignmentRecord>;

export const candidateRecord = z.object({
  assignment: assignmentRecord,
  summary: z.string().nullable(),
  skills: z.array(z.string()),
  certificates: z.array(documentRecord),
});
export type Candidate = z.output<typeof candidateRecord>;
