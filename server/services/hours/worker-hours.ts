import { and, between, desc, eq, getTableColumns, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { found } from "@shared/errors";
import { datesOfMonth } from "@shared/rules/wall-clock";
import type { Page } from "@shared/schemas/fields";
import type { EntryFilter, MonthTotals, TimeEntry } from "@shared/schemas/hours";
import type { EntryStatus } from "@shared/vocabulary";
import type { Context } from "../../context";
import { eqIfGiven } from "../../db/conditions";
import { prepared } from "../../db/connection";
import { keyset } from "../../db/keyset";
import { timeEntries } from "../../db/schema";
import type { Worker } from "../callers";

const { actedOn, companyId, submission, ...shownColumns } = getTableColumns(timeEntries);

/** For queries that also have `isUndeleted`. */
export const entryColumns = shownColumns as Omit<typeof shownColumns, "status"> & {
  status: AnyPgColumn<{ data: EntryStatus; notNull: true }>;
};

export const isUndeleted = sql`${timeEntries.status} <> 'deleted'`;

export function inMonth(month: string | undefined) {
  const dates = month && datesOfMonth(month);
  return dates ? between(timeEntries.workDate, dates.from, dates.to) : undefined;
}

const chronological = keyset({ workDate: timeEntries.workDate, startTime: timeEntries.startTime });

const { placeholder } = sql;

const selectMonth = prepared((db) =>
  db
    .select(entryColumns)
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.workerId, placeholder("workerId")),
        between(timeEntries.workDate, placeholder("from"), placeholder("to")),
        isUndeleted,
      ),
    )
    .orderBy(...chronological.order)
    .prepare("select_month"),
);

export async function listOwnEntries(
  { db }: Context,
  workerId: string,
  filter: EntryFilter,
): Promise<Page<TimeEntry>> {
  const { month, status, cursor, limit } = filter;
  if (month && !status && !cursor) {
    return chronological.page(await selectMonth(db).execute({ workerId, ...datesOfMonth(month) }), limit);
  }
  const where = and(
    eq(timeEntries.workerId, workerId),
    isUndeleted,
    inMonth(month),
    eqIfGiven(timeEntries.status, status),
  );
  return chronological.list(db.select(entryColumns).from(timeEntries), where, filter);
}

export async function ownEntry({ db }: Context, worker: Worker, id: string): Promise<TimeEntry> {
  const own = and(eq(timeEntries.id, id), eq(timeEntries.workerId, worker.id), isUndeleted);
  return found((await db.select(entryColumns).from(timeEntries).where(own))[0]);
}

const selectMonthTotals = prepared((db) => {
  const month = sql`date_trunc('month', ${timeEntries.workDate}::timestamp)`;
  const total = (status: EntryStatus) =>
    sql`coalesce(sum(${timeEntries.hours}) filter (where ${timeEntries.status} = ${status}), 0)`.mapWith(
      Number,
    );
  return db
    .select({
      month: sql<string>`to_char(${month}, 'YYYY-MM')`,
      draft: total("draft"),
      pending: total("pending"),
      approved: total("approved"),
      rejected: total("rejected"),
    })
    .from(timeEntries)
    .where(and(eq(timeEntries.workerId, placeholder("workerId")), isUndeleted))
    .groupBy(month)
    .orderBy(desc(month))
    .prepare("select_month_totals");
});

/** Every month that the worker has hours in, newest first. */
export const monthTotals = async ({ db }: Context, worker: Worker): Promise<Page<MonthTotals>> => ({
  items: await selectMonthTotals(db).execute({ workerId: worker.id }),
  nextCursor: null,
});
