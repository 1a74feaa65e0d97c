import { and, eq, inArray, isNull, notInArray, or, sql, type SQL } from "drizzle-orm";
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

const { users, timeEntries, entryEvents, expenses, assignments, privacyRequests, payrollRuns } = tables;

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
  for (const table of [entryEvents, tables.payrollLines])
    await tx.delete(table).where(amongIds(table.entryId, ids));
}

const entryIdsOf = (tx: Database, userId: string) =>
  tx.select({ id: timeEntries.id }).from(timeEntries).where(eq(timeEntries.workerId, userId));

/** What a worker typed and never sent is a draft too: earlier versions, and edits after a rejection. */
async function eraseDrafts(tx: Database, userId: string): Promise<void> {
  await deleteEntries(tx, userId, inArray(timeEntries.status, ["draft", "deleted"]));
  await tx
    .update(timeEntries)
    .set({
      note: sql`${timeEntries.submission} ->> 'note'`,
      updatedAt: sql`${timeEntries.updatedAt} + interval '1 ms'`,
    })
    .where(and(eq(timeEntries.workerId, userId), eq(timeEntries.status, "rejected")));
  await tx
    .delete(entryEvents)
    .where(and(inArray(entryEvents.entryId, entryIdsOf(tx, userId)), isNull(entryEvents.companyId)));
}

/** An assignment stays only for the hours and expenses that point at it. */
async function endAssignments(tx: Database, userId: string, today: string): Promise<void> {
  const own = eq(assignments.workerId, userId);
  const unused = [timeEntries, expenses].map((table) =>
    notInArray(
      assignments.id,
      tx.select({ id: table.assignmentId }).from(table).where(eq(table.workerId, userId)),
    ),
  );
  await tx.delete(assignments).where(and(own, ...unused));
  await tx
    .update(assignments)
    .set({ status: "ended", endedOn: sql`least(${assignments.endedOn}, ${today})`, rejectReason: null })
    .where(own);
}

async function withdrawExports(tx: Database, userId: string): Promise<void> {
  const own = and(eq(privacyRequests.userId, userId), eq(privacyRequests.kind, "export"));
  await tx
    .update(privacyRequests)
    .set({ status: "refused", refusalReason: "The account was deleted" })
    .where(and(own, inArray(privacyRequests.status, ["requested", "processing"])));
  await tx.update(privacyRequests).set({ resultExpiresAt: null }).where(own);
}

function isNamedInRecords(userId: string) {
  const { payslips } = tables;
  const naming = [timeEntries.workerId, expenses.workerId, payslips.workerId, expenses.reviewedBy];
  return or(
    ...naming.map((column) => sql`exists (select from ${column.table} where ${column} = ${userId})`),
    // Only decisions are indexed by who made them. A worker's own events go with their entries.
    sql`exists (select from ${entryEvents}
      where ${entryEvents.actorId} = ${userId} and ${tables.isDecision(entryEvents.action)})`,
  );
}

const WITHOUT_DETAILS = {
  email: null,
  phone: null,
  address: null,
  summary: null,
  passwordHash: null,
  twoFactorMethod: "none",
  active: false,
  biometricsEnabled: false,
  shiftReminders: false,
  approvalUpdates: false,
} as const;

const NAMELESS = { fullName: "", employeeNumber: null, purgeOn: null };

/** Waits for the inserts under way for the user. Later ones wait for this, and a trigger then refuses them. */
export const holdOffWrites = (tx: Database, userId: string) =>
  tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");

/** Leaves the decided hours, expenses and payslips, with the name and number that say whose they are. */
export async function eraseUser(tx: Database, office: Office, userId: string): Promise<void> {
  const today = todayIn(office.timeZone);
  const erased = {
    username: `deleted-${userId}`,
    erasedAt: new Date().toISOString(),
    purgeOn: purgeDate(today),
  };
  await tx
    .update(users)
    .set({ ...WITHOUT_DETAILS, ...erased })
    .where(eq(users.id, userId));
  // Drafts go first: a submission that races this waits for their rows, and is then counted or refused.
  await eraseDrafts(tx, userId);
  await checkSettled(tx, userId);

  for (const table of [tables.sessions, tables.twoFactor, tables.signInNames])
    await tx.delete(table).where(eq(table.userId, userId));
  for (const table of [tables.cvEntries, tables.documents, tables.shifts, tables.earlyDeletions])
    await tx.delete(table).where(eq(table.workerId, userId));
  await clearWrongPasswords(tx, userId);
  await endAssignments(tx, userId, today);
  await withdrawExports(tx, userId);
  await tx
    .update(users)
    .set(NAMELESS)
    .where(and(eq(users.id, userId), sql`not ${isNamedInRecords(userId)}`));
}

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
    await tx.update(privacyRequests).set({ refusalReason: null }).where(eq(privacyRequests.userId, userId));
    await tx.update(users).set(NAMELESS).where(eq(users.id, userId));
  });
  await removeFilesOf(ctx, userId);
}
