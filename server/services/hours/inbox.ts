import { and, count, countDistinct, eq, getTableColumns, isNotNull, isNull, sql, sum } from "drizzle-orm";
import { found } from "@shared/errors";
import { customerView, type PlannedShift, type ReviewContext } from "@shared/rules/customer-view";
import { REST_LOOKBACK_DAYS } from "@shared/rules/hours";
import type { Page } from "@shared/schemas/fields";
import type { EntryFilter, InboxCounts, ReviewedEntry } from "@shared/schemas/hours";
import type { Context } from "../../context";
import { amongIds } from "../../db/conditions";
import { only, prepared, type Database } from "../../db/connection";
import { keyset } from "../../db/keyset";
import {
  assignments,
  attendance,
  entryEvents,
  expenses,
  orders,
  shifts,
  submittedMonth,
  timeEntries,
  users,
} from "../../db/schema";
import { scopeOf, shownName, type Customer } from "../callers";
import type { ReviewSubject } from "../review";
import { zoneOf } from "../zones";

// A customer's view is built on what was submitted, because the worker may since have edited a rejected entry.
const submittedDate = sql`(${timeEntries.submission} ->> 'workDate')::date`;
const submittedAssignment = sql`(${timeEntries.submission} ->> 'assignmentId')::uuid`;

const localTimes = (alias: string) =>
  sql.raw(
    `'workDate', ${alias}.work_date, 'startTime', left(${alias}.start_time::text, 5), 'endTime', left(${alias}.end_time::text, 5)`,
  );

const selectForReview = prepared((db) =>
  db
    .select({
      ...getTableColumns(timeEntries),
      workerName: users.fullName,
      reviewerName: shownName(timeEntries.reviewedBy),
      orderTitle: sql<string>`(
        select o.title from ${assignments} a join ${orders} o on o.id = a.order_id where a.id = ${submittedAssignment})`,
      assignmentHasShifts: sql<boolean>`coalesce((
        select true from ${shifts} s where s.assignment_id = ${submittedAssignment} order by s.work_date limit 1), false)`,
      nearbyShifts: sql<PlannedShift[]>`(
        select coalesce(json_agg(json_build_object(${localTimes("s")}, 'absent',
          coalesce((select a.status = 'absent' from ${attendance} a where a.shift_id = s.id), false))), '[]')
        from ${shifts} s
        where s.assignment_id = ${submittedAssignment} and s.work_date between ${submittedDate} - 1 and ${submittedDate} + 1)`,
      nearbyEntries: sql<ReviewContext["nearbyEntries"]>`(
        select coalesce(json_agg(json_build_object('id', e.id, 'status', e.status, ${localTimes("e")})), '[]')
        from ${timeEntries} e
        where e.worker_id = ${timeEntries.workerId} and e.company_id = ${timeEntries.companyId} and e.id <> ${timeEntries.id}
          and e.work_date between ${submittedDate} - ${sql.raw(String(REST_LOOKBACK_DAYS))} and ${submittedDate})`,
    })
    .from(timeEntries)
    .innerJoin(users, and(eq(users.id, timeEntries.workerId), isNull(users.erasedAt)))
    .where(
      and(
        amongIds(timeEntries.id, sql.placeholder("ids")),
        eq(timeEntries.companyId, sql.placeholder("companyId")),
      ),
    )
    .prepare("select_entries_for_review"),
);

async function forReview(db: Database, customer: Customer, ids: string[]): Promise<ReviewedEntry[]> {
  const zone = zoneOf(customer.timeZone);
  const rows = await selectForReview(db).execute({ ids, companyId: customer.companyId });
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = byId.get(id);
    if (!row) return [];
    const { workerName, orderTitle, reviewerName, nearbyShifts, assignmentHasShifts, nearbyEntries } = row;
    const view = customerView(row, { zone, nearbyShifts, assignmentHasShifts, nearbyEntries });
    return { workerName, orderTitle, reviewerName, ...view };
  });
}

const { id, workerId, workDate, startTime, reviewedAt } = timeEntries;
const byWorker = keyset({ workerName: users.fullName, workerId, workDate, startTime });
const latestDecided = keyset({ reviewedAt, id }, "desc");

const ownCompany = (customer: Customer) =>
  and(eq(timeEntries.companyId, customer.companyId), isNull(users.erasedAt));

// Written out, so that the partial index is chosen.
const isPending = sql`${timeEntries.status} = 'pending'`;

export async function listForReview(
  { db }: Context,
  customer: Customer,
  filter: EntryFilter,
): Promise<Page<ReviewedEntry>> {
  const { status = "pending", month, worker } = filter;
  const query = db
    .select({ id, workerId, workDate, startTime, reviewedAt, workerName: users.fullName })
    .from(timeEntries)
    .innerJoin(users, eq(users.id, workerId));
  const wanted = and(
    ownCompany(customer),
    month ? eq(submittedMonth(timeEntries.submission), month) : undefined,
    worker
      ? and(
          eq(users.agencyId, customer.agencyId),
          sql`strpos(lower(${users.fullName}), lower(${worker})) > 0`,
        )
      : undefined,
  );
  const page =
    status === "pending"
      ? await byWorker.list(query, and(wanted, isPending), filter)
      : await latestDecided.list(
          query,
          and(wanted, eq(timeEntries.status, status), isNotNull(reviewedAt)),
          filter,
        );
  const entries = await forReview(
    db,
    customer,
    page.items.map((item) => item.id),
  );
  // An entry can be decided between the two queries.
  return { items: entries.filter((entry) => entry.status === status), nextCursor: page.nextCursor };
}

export async function inboxCounts({ db }: Context, customer: Customer): Promise<InboxCounts> {
  const totals = only(
    await db
      .select({
        entries: count(),
        hours: sum(timeEntries.hours),
        workers: countDistinct(workerId),
        expenses: db.$count(expenses, and(scopeOf(customer, expenses), eq(expenses.status, "pending"))),
      })
      .from(timeEntries)
      .innerJoin(users, eq(users.id, workerId))
      .where(and(ownCompany(customer), isPending)),
  );
  return { ...totals, hours: Number(totals.hours) };
}

export const entryReview: ReviewSubject<ReviewedEntry> = {
  table: timeEntries,
  news: { topic: "hours", date: sql<string>`${workDate}::text` },
  history: sql`
    insert into ${entryEvents} (entry_id, at, action, actor_id, company_id, reason)
    select id, reviewed_at, status, reviewed_by, company_id, reject_reason from decided`,
  view: async ({ db }, customer, entryId) => found((await forReview(db, customer, [entryId]))[0]),
};
