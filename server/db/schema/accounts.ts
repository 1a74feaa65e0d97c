import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";
import { LANGUAGES, PUSH_PLATFORMS, ROLES, TWO_FACTOR_METHODS } from "@shared/vocabulary";
import { moment, primaryId } from "./columns";

export const agencies = pgTable("agencies", {
  id: primaryId(),
  companyCode: text().notNull().unique("agencies_company_code"),
  name: text().notNull(),
  defaultCurrency: text().notNull(),
  timeZone: text().notNull(),
  officeKeyHash: text().notNull().unique("agencies_office_key"),
});

export const agencyId = () =>
  uuid()
    .notNull()
    .references(() => agencies.id);

export const companies = pgTable(
  "companies",
  { id: primaryId(), agencyId: agencyId(), name: text().notNull() },
  (t) => [index("companies_by_agency").on(t.agencyId, t.name, t.id)],
);

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    agencyId: agencyId(),
    role: text({ enum: ROLES }).notNull(),
    customerCompanyId: uuid().references(() => companies.id),
    username: text().notNull(),
    email: text(),
    employeeNumber: text(),
    fullName: text().notNull(),
    phone: text(),
    address: text(),
    summary: text(),
    language: text({ enum: LANGUAGES }).notNull().default("da"),
    passwordHash: text(),
    hasIssuedPassword: boolean().notNull().default(true),
    biometricsEnabled: boolean().notNull().default(false),
    twoFactorMethod: text({ enum: TWO_FACTOR_METHODS }).notNull().default("none"),
    shiftReminders: boolean().notNull().default(false),
    approvalUpdates: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    erasedAt: moment(),
    purgeOn: date(),
  },
  (t) => [
    uniqueIndex("users_employee_number").on(t.agencyId, sql`lower(${t.employeeNumber})`),
    index("users_by_agency").on(t.agencyId, t.username, t.id),
    index("users_by_company").on(t.customerCompanyId),
    check("users_company", sql`(${t.role} = 'customer') = (${t.customerCompanyId} is not null)`),
  ],
);

export const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** Usernames and e-mails in one table, so that they are unique together. */
export const signInNames = pgTable(
  "sign_in_names",
  { agencyId: agencyId(), name: text().notNull(), userId: userId() },
  (t) => [
    primaryKey({ name: "sign_in_names_name", columns: [t.agencyId, t.name] }),
    index("sign_in_names_by_user").on(t.userId),
  ],
);

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    userId: userId(),
    deviceName: text(),
    awaitsCode: boolean().notNull(),
    /** The hash of the refresh token used last. It and its successors work, and no other does. */
    lastRefreshHash: text().notNull(),
    pushToken: text().unique("sessions_push_token"),
    pushPlatform: text({ enum: PUSH_PLATFORMS }),
    createdAt: moment().notNull(),
    lastUsedAt: moment().notNull(),
  },
  (t) => [index("sessions_by_user").on(t.userId)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    parentHash: text(),
    issuedAt: moment().notNull(),
  },
  (t) => [index("refresh_tokens_by_session").on(t.sessionId)],
);

/** A second factor: a sealed authenticator secret, or a number for SMS. */
export type Factor = { method: "totp"; sealedSecret: string } | { method: "sms"; phone: string };

/** The hash covers the number too, so that a code proves only the number that it was sent to. */
export type SmsCode = { hash: string; expiresAt: number };

export const twoFactor = pgTable("two_factor", {
  userId: userId().primaryKey(),
  factor: jsonb().$type<Factor>(),
  unconfirmed: jsonb().$type<{ factor: Factor; sessionId: string; expiresAt: number }>(),
  lastTotpStep: integer().notNull().default(0),
  smsCode: jsonb().$type<SmsCode>(),
  smsSentAt: jsonb().$type<number[]>().notNull().default([]),
  recoveryHashes: jsonb().$type<string[]>().notNull().default([]),
  wrongCodes: integer().notNull().default(0),
  lockedUntil: moment(),
});

/** In the shape that rate-limiter-flexible reads and writes. */
export const wrongPasswords = pgTable("wrong_passwords", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
