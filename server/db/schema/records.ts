import { sql } from "drizzle-orm";
import { date, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import {
  CV_KINDS,
  DOCUMENT_TYPES,
  EXPENSE_CATEGORIES,
  FILE_TYPES,
  PRIVACY_KINDS,
  PRIVACY_STATUSES,
  REVIEW_STATUSES,
} from "@shared/vocabulary";
import { agencyId, userId } from "./accounts";
import { moment, primaryId, twoDecimals } from "./columns";
import { assignmentId, companyId, reviewColumns } from "./orders";

export const media = pgTable(
  "media",
  {
    id: uuid().primaryKey(),
    agencyId: agencyId(),
    ownerId: userId(),
    type: text({ enum: FILE_TYPES }).notNull(),
    uploadedAt: moment().notNull(),
  },
  (t) => [index("media_by_owner").on(t.ownerId)],
);

const mediaId = () =>
  uuid()
    .notNull()
    .references(() => media.id);

export const expenses = pgTable(
  "expenses",
  {
    id: uuid().primaryKey(),
    agencyId: agencyId(),
    companyId: companyId(),
    workerId: userId(),
    assignmentId: assignmentId(),
    expenseDate: date().notNull(),
    amount: twoDecimals(10).notNull(),
    currency: text().notNull(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    description: text().notNull(),
    mediaId: mediaId(),
    status: text({ enum: REVIEW_STATUSES }).notNull(),
    ...reviewColumns(),
  },
  (t) => [
    index("expenses_by_worker").on(t.workerId, t.expenseDate, t.id),
    index("expenses_by_company").on(t.companyId, t.status, t.expenseDate, t.id),
    index("expenses_by_company_date").on(t.companyId, t.expenseDate, t.id),
    index("expenses_by_agency").on(t.agencyId, t.expenseDate, t.id),
    index("expenses_by_media").on(t.mediaId),
  ],
);

export const payslips = pgTable(
  "payslips",
  {
    id: primaryId(),
    agencyId: agencyId(),
    workerId: userId(),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    netAmount: twoDecimals(12).notNull(),
    currency: text().notNull(),
    mediaId: mediaId(),
    issuedAt: moment().notNull(),
  },
  (t) => [
    index("payslips_by_worker").on(t.workerId, t.periodEnd, t.id),
    index("payslips_by_agency").on(t.agencyId, t.periodEnd, t.id),
    index("payslips_by_media").on(t.mediaId),
  ],
);

export const cvEntries = pgTable(
  "cv_entries",
  {
    id: uuid().primaryKey(),
    workerId: userId(),
    kind: text({ enum: CV_KINDS }).notNull(),
    title: text().notNull(),
    organisation: text(),
    fromDate: date(),
    toDate: date(),
  },
  (t) => [index("cv_entries_by_worker").on(t.workerId)],
);

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey(),
    workerId: userId(),
    type: text({ enum: DOCUMENT_TYPES }).notNull(),
    name: text().notNull(),
    mediaId: mediaId(),
    expiresOn: date(),
  },
  (t) => [index("documents_by_worker").on(t.workerId), index("documents_by_media").on(t.mediaId)],
);

export const privacyRequests = pgTable(
  "privacy_requests",
  {
    id: primaryId(),
    agencyId: agencyId(),
    userId: userId(),
    kind: text({ enum: PRIVACY_KINDS }).notNull(),
    status: text({ enum: PRIVACY_STATUSES }).notNull(),
    createdAt: moment().notNull(),
    refusalReason: text(),
    resultExpiresAt: moment(),
  },
  (t) => [
    uniqueIndex("privacy_requests_open")
      .on(t.userId, t.kind)
      .where(sql`${t.status} in ('requested', 'processing')`),
    index("privacy_requests_by_user").on(t.userId),
    index("privacy_requests_by_agency").on(t.agencyId, t.createdAt, t.id),
  ],
);
