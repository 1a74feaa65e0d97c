import { and, eq, inArray, or, sql, type SQL } from "drizzle-orm";
import { Refusal } from "@shared/errors";
import { purgeDate } from "@shared/rules/privacy";
import type { Context } from "../../context";
import { amongIds } from "../../db/conditions";
import type { Database } from "../../db/connection";
import * as tables from "../../db/schema";
import { clearWrongPasswords } from "../auth/throttle";
import type { Office } from "../callers";
import { removeUnattached } from "../media";
import { isUnpaid } from "../office/payroll";
import { todayIn } from "../zones";

const { users, timeEntries, expenses, assignments, privacyRequests, payrollRuns } = tables;

async function checkSettled(tx: Database, userId: string): Promise<void> {
  const entries = (which: SQL) => tx.$count(timeEntries, and(eq(timeEntries.workerId, userId), which));
  const open = {
    "pending entries": await entries(eq(timeEntries.status, "pending")),
    "pending expenses": await tx.$count(
      expenses,
      and(eq(expenses.workerId, userId), eq(expenses.status, "pending")),
    ),
    "approved entries in no payroll run": await entries(isUnpaid),
  };
  const left = Object.entries(open).filter(([, count]) => count);
  if (!left.length) return;
  throw new Refusal("unsettled_records", {
    message: `Settle these first: ${left.map(([what, count]) => `${what} (${count})`).join(", ")}`,
  });
}

async function deleteEntries(tx: Database, userId: string, which?: SQL): Promise<void> {
  const deleted = await tx
    .delete(timeEntries)
    .where(and(eq(timeEntries.workerId, userId), which))
    .returning({ id: timeEntries.id });
  const ids = deleted.map(({ id }) => id);
  for (const table of [tables.entryEvents, tables.payrollLines])
    await tx.delete(table).where(amongIds(table.entryId, ids));
}

/** Leaves the decided hours, expenses and payslips, with the name and number that say whose they are. */
export async function eraseUser(tx: Database, office: Office, userId: string): Promise<void> {
  const today = todayIn(office.timeZone);
  await tx
    .update(users)
    .set({
      ...{
        email: null,
        phone: null,
        address: null,
        summary: null,
        passwordHash: null,
        twoFactorMethod: "none",
      },
      ...{ active: false, biometricsEnabled: false, shiftReminders: false, approvalUpdates: false },
      username: `deleted-${userId}`,
      erasedAt: new Date().toISOString(),
      purgeOn: purgeDate(today),
    })
    .where(eq(users.id, userId));
  // Drafts go first: a submission that races this waits for their rows, and is then counted or refused.
  await deleteEntries(tx, userId, inArray(timeEntries.status, ["draft", "deleted"]));
  await checkSettled(tx, userId);

  for (const table of [tables.sessions, tables.twoFactor, tables.signInNames])
    await tx.delete(table).where(eq(table.userId, userId));
  for (const table of [tables.cvEntries, tables.documents, tables.shifts])
    await tx.delete(table).where(eq(table.workerId, userId));
  await clearWrongPasswords(tx, userId);
  await tx
    .update(assignments)
    .set({ status: "ended", endedOn: sql`least(${assignments.endedOn}, ${today})`, rejectReason: null })
    .where(eq(assignments.workerId, userId));

  const ownExports = and(eq(privacyRequests.userId, userId), eq(privacyRequests.kind, "export"));
  await tx.update(privacyRequests).set({ resultExpiresAt: null }).where(ownExports);
  await tx
    .update(privacyRequests)
    .set({ status: "refused", refusalReason: "The account was deleted" })
    .where(and(ownExports, inArray(privacyRequests.status, ["requested", "processing"])));

  const kept = [
    ...[timeEntries, expenses, tables.payslips].map((table) => [table, eq(table.workerId, userId)] as const),
    [tables.entryEvents, eq(tables.entryEvents.actorId, userId)] as const,
    [expenses, eq(expenses.reviewedBy, userId)] as const,
  ];
  const isNamedInRecords = or(
    ...kept.map(([table, where]) => sql`exists (select from ${table} where ${where})`),
  );
  await tx
    .update(users)
    .set(NAMELESS)
    .where(and(eq(users.id, userId), sql`not ${isNamedInRecords}`));
}

const NAMELESS = { fullName: "", employeeNumber: null, purgeOn: null };

export async function removeFilesOf(ctx: Context, userId: string): Promise<void> {
  await removeUnattached(ctx, eq(tables.media.ownerId, userId));
  await ctx.files.remove(
    await ctx.db.select().from(privacyRequests).where(eq(privacyRequests.userId, userId)),
  );
}

/** Removes what `eraseUser` had to keep. An id without a name stays, for others' records to point at. */
export async function purgeRecords(ctx: Context, userId: string): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    await deleteEntries(tx, userId);
    for (const table of [expenses, tables.payslips, assignments])
      await tx.delete(table).where(eq(table.workerId, userId));
    const named = sql`${payrollRuns.report} -> 'withoutEmployeeNumber'`;
    const others = sql`(select coalesce(jsonb_agg(worker), '[]') from jsonb_array_elements(${named}) worker where worker ->> 'id' <> ${userId})`;
    await tx
      .update(payrollRuns)
      .set({ report: sql`jsonb_set(${payrollRuns.report}, '{withoutEmployeeNumber}', ${others})` })
      .where(sql`${named} @> jsonb_build_array(jsonb_build_object('id', ${userId}::text))`);
    await tx.update(users).set(NAMELESS).where(eq(users.id, userId));
  });
  await removeFilesOf(ctx, userId);
}
