import { sql } from "drizzle-orm";
import { date, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { ASSIGNMENT_STATUSES, ATTENDANCE_STATUSES, ORDER_STATUSES } from "@shared/vocabulary";
import { agencyId, companies, userId, users } from "./accounts";
import { clockTime, moment, primaryId } from "./columns";

export const companyId = () =>
  uuid()
    .notNull()
    .references(() => companies.id);

export const orders = pgTable(
  "orders",
  {
    id: primaryId(),
    agencyId: agencyId(),
    customerCompanyId: companyId(),
    title: text().notNull(),
    site: text().notNull(),
    reference: text(),
    startDate: date().notNull(),
    endDate: date(),
    status: text({ enum: ORDER_STATUSES }).notNull().default("open"),
  },
  (t) => [
    uniqueIndex("orders_reference").on(t.agencyId, sql`lower(${t.reference})`),
    index("orders_by_company").on(t.customerCompanyId, t.startDate, t.id),
    index("orders_by_agency").on(t.agencyId, t.startDate, t.id),
  ],
);

/** What everything that a customer decides on has in common. */
export const reviewColumns = () => ({
  rejectReason: text(),
  reviewedBy: uuid().references(() => users.id),
  reviewedAt: moment(),
  actedOn: moment(),
  updatedAt: moment().notNull(),
});

export const assignments = pgTable(
  "assignments",
  {
    id: primaryId(),
    agencyId: agencyId(),
    companyId: companyId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    workerId: userId(),
    status: text({ enum: ASSIGNMENT_STATUSES }).notNull(),
    endedOn: date(),
    ...reviewColumns(),
  },
  (t) => [
    uniqueIndex("assignments_open")
      .on(t.orderId, t.workerId)
      .where(sql`${t.status} not in ('rejected', 'ended')`),
    index("assignments_by_order").on(t.orderId),
    index("assignments_by_worker").on(t.workerId),
    index("assignments_by_company").on(t.companyId, t.id),
    index("assignments_by_agency").on(t.agencyId, t.id),
  ],
);

export const assignmentId = () =>
  uuid()
    .notNull()
    .references(() => assignments.id);

export const shifts = pgTable(
  "shifts",
  {
    id: primaryId(),
    agencyId: uuid().notNull(),
    companyId: uuid().notNull(),
    orderId: uuid().notNull(),
    workerId: uuid().notNull(),
    assignmentId: assignmentId(),
    startsAt: moment().notNull(),
    endsAt: moment().notNull(),
    workDate: date().notNull(),
    startTime: clockTime().notNull(),
    endTime: clockTime().notNull(),
    site: text().notNull(),
  },
  (t) => [
    uniqueIndex("shifts_start").on(t.assignmentId, t.workDate, t.startsAt),
    index("shifts_by_worker").on(t.workerId, t.workDate),
    index("shifts_by_company").on(t.companyId, t.workDate, t.startsAt, t.id),
    index("shifts_by_agency").on(t.agencyId, t.workDate, t.startsAt, t.id),
  ],
);

export const attendance = pgTable("attendance", {
  id: primaryId(),
  shiftId: uuid()
    .notNull()
    .unique("attendance_shift")
    .references(() => shifts.id, { onDelete: "cascade" }),
  status: text({ enum: ATTENDANCE_STATUSES }).notNull(),
  note: text(),
  reportedBy: userId(),
  reportedAt: moment().notNull(),
});
