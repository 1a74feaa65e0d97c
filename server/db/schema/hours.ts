import { sql, type SQLWrapper } from "drizzle-orm";
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { Submission } from "@shared/rules/entry-states";
import type { EntryValues } from "@shared/schemas/hours";
import type { PayrollRun } from "@shared/schemas/office";
import { ENTRY_ACTIONS, ENTRY_STATUSES } from "@shared/vocabulary";
import { agencyId, userId } from "./accounts";
import { clockTime, moment, primaryId, twoDecimals } from "./columns";
import { assignmentId, reviewColumns } from "./orders";

export const submittedMonth = (submission: SQLWrapper) => sql`left(${submission} ->> 'workDate', 7)`;

export const isDecision = (action: SQLWrapper) => sql`${action} in ('approved', 'rejected')`;

// Triggers refuse an overlap and any change to an approved entry: see the migrations in drizzle/.
export const timeEntries = pgTable(
  "time_entries",
  {
    id: uuid().primaryKey(),
    workerId: userId(),
    assignmentId: assignmentId(),
    workDate: date().notNull(),
    startTime: clockTime().notNull(),
    endTime: clockTime().notNull(),
    breakMinutes: smallint().notNull(),
    note: text(),
    hours: twoDecimals(5).notNull(),
    clockChangeMinutes: smallint().notNull(),
    status: text({ enum: [...ENTRY_STATUSES, "deleted"] }).notNull(),
    companyId: uuid(),
    submission: jsonb().$type<Submission>(),
    ...reviewColumns(),
  },
  (t) => [
    // Status and hours let totals and filters read the index alone: a worker's rows lie far apart.
    index("time_entries_by_worker").on(t.workerId, t.workDate, t.startTime, t.status, t.hours),
    index("time_entries_by_assignment").on(t.assignmentId, t.workDate, t.startTime),
    index("time_entries_pending")
      .on(t.companyId, t.workerId, t.workDate)
      .where(sql`${t.status} = 'pending'`),
    index("time_entries_decided")
      .on(t.companyId, t.status, t.reviewedAt, t.id)
      .where(sql`${t.reviewedAt} is not null`),
    index("time_entries_decided_by_month")
      .on(t.companyId, t.status, submittedMonth(t.submission), t.reviewedAt, t.id)
      .where(sql`${t.reviewedAt} is not null`),
  ],
);

/** Written only in the statement or transaction that changes the entry, and removed with it. */
export const entryEvents = pgTable(
  "entry_events",
  {
    id: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    entryId: uuid().notNull(),
    at: moment().notNull(),
    action: text({ enum: ENTRY_ACTIONS }).notNull(),
    actorId: uuid().notNull(),
    /** The company that may see the event. The worker's own edits have none. */
    companyId: uuid(),
    values: jsonb().$type<EntryValues>(),
    reason: text(),
  },
  (t) => [
    uniqueIndex("entry_events_by_entry").on(t.entryId, t.id),
    index("entry_events_decisions").on(t.actorId).where(isDecision(t.action)),
  ],
);

/** Triggers add each entry as it is approved, and a payroll run takes it out, so no run reads the past. */
export const unpaidEntries = pgTable(
  "unpaid_entries",
  { entryId: uuid().notNull(), companyId: uuid().notNull(), workDate: date().notNull() },
  (t) => [index("unpaid_entries_by_company").on(t.companyId, t.workDate)],
);

/** Ids that a worker deleted before their first save arrived. A trigger refuses that save. */
export const earlyDeletions = pgTable(
  "early_deletions",
  { workerId: userId(), entryId: uuid().notNull() },
  (t) => [primaryKey({ columns: [t.workerId, t.entryId] })],
);

export const payrollRuns = pgTable(
  "payroll_runs",
  {
    id: primaryId(),
    agencyId: agencyId(),
    through: date().notNull(),
    createdAt: moment().notNull(),
    report: jsonb().$type<Omit<PayrollRun, "id" | "through" | "createdAt">>().notNull(),
  },
  (t) => [index("payroll_runs_by_agency").on(t.agencyId, t.createdAt, t.id)],
);

/** The key pays an entry once. Names are copied, so that a run downloads the same after a rename. */
export const payrollLines = pgTable(
  "payroll_lines",
  {
    entryId: uuid().primaryKey(),
    runId: uuid().notNull(),
    position: integer().notNull(),
    employeeNumber: text(),
    worker: text().notNull(),
    customer: text().notNull(),
    orderTitle: text().notNull(),
  },
  (t) => [uniqueIndex("payroll_lines_by_run").on(t.runId, t.position)],
);
