import { PassThrough } from "node:stream";
import { and, eq, getTableColumns, inArray } from "drizzle-orm";
import { ZipFile } from "yazl";
import { FILE_EXTENSIONS } from "@shared/rules/documents";
import type { Context } from "../../context";
import type { Database } from "../../db/connection";
import * as tables from "../../db/schema";
import { entryColumns, isUndeleted } from "../hours/worker-hours";
import { accountOf, toUser } from "../profiles";

/** A customer's decisions are about other people, so a customer's export holds only the account. */
async function recordsOf(db: Database, userId: string) {
  const { timeEntries, entryEvents, shifts, attendance, sessions, privacyRequests, twoFactor } = tables;
  const { assignments, orders, companies } = tables;
  const own = (table: (typeof tables)["expenses" | "payslips" | "cvEntries" | "documents" | "shifts"]) =>
    db.select().from(table).where(eq(table.workerId, userId));
  const ownIds = (table: typeof timeEntries | typeof shifts) =>
    db.select({ id: table.id }).from(table).where(eq(table.workerId, userId));
  const { deviceName, createdAt, lastUsedAt } = sessions;
  const [{ factor } = { factor: null }] = await db
    .select()
    .from(twoFactor)
    .where(eq(twoFactor.userId, userId));
  return {
    twoFactorPhone: factor?.method === "sms" ? factor.phone : null,
    devices: await db
      .select({ deviceName, createdAt, lastUsedAt })
      .from(sessions)
      .where(eq(sessions.userId, userId)),
    assignments: await db
      .select({ ...getTableColumns(assignments), orderTitle: orders.title, companyName: companies.name })
      .from(assignments)
      .innerJoin(orders, eq(orders.id, assignments.orderId))
      .innerJoin(companies, eq(companies.id, assignments.companyId))
      .where(eq(assignments.workerId, userId)),
    hours: await db
      .select(entryColumns)
      .from(timeEntries)
      .where(and(eq(timeEntries.workerId, userId), isUndeleted))
      .orderBy(timeEntries.workDate, timeEntries.startTime),
    hoursHistory: await db
      .select()
      .from(entryEvents)
      .where(inArray(entryEvents.entryId, ownIds(timeEntries)))
      .orderBy(entryEvents.id),
    expenses: await own(tables.expenses),
    payslips: await own(tables.payslips),
    cvEntries: await own(tables.cvEntries),
    documents: await own(tables.documents),
    shifts: await own(shifts),
    attendance: await db
      .select()
      .from(attendance)
      .where(inArray(attendance.shiftId, ownIds(shifts))),
    privacyRequests: await db.select().from(privacyRequests).where(eq(privacyRequests.userId, userId)),
  };
}

/** The zip holds data.json, and each file under the `mediaId` that its record gives. */
export async function writeExport(ctx: Context, request: { id: string; agencyId: string; userId: string }) {
  const { user } = await accountOf(ctx, request.userId);
  const { shiftReminders, approvalUpdates } = user;
  const data = {
    profile: toUser(user),
    notifications: { shiftReminders, approvalUpdates },
    ...(await recordsOf(ctx.db, user.id)),
  };
  const files = await ctx.db.select().from(tables.media).where(eq(tables.media.ownerId, user.id));

  const zip = new ZipFile();
  const content = zip.outputStream.pipe(new PassThrough());
  // The failure reaches the writer when it reads. Until then the stream needs a listener of its own.
  content.on("error", () => undefined);
  zip.on("error", (error: Error) => content.destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), "data.json");
  for (const file of files)
    zip.addFile(ctx.files.pathOf(file), `files/${file.id}.${FILE_EXTENSIONS[file.type]}`, {
      compress: false,
    });
  zip.end();
  await ctx.files.write(request, content);
}
