import { found, isRefusal, orRefusal, Refusal } from "@shared/errors";
import { and, sql, type SQL } from "drizzle-orm";
import { decidedFields, needsDecision, type Decision } from "@shared/rules/review";
import type { BulkResult, Seen } from "@shared/schemas/fields";
import type { Context } from "../context";
import { amongIds, jsonParameter } from "../db/conditions";
import type { Database } from "../db/connection";
import type { assignments, expenses, timeEntries } from "../db/schema";
import { noticeJobs } from "../jobs/notices";
import { isUnerased, type Customer } from "./callers";

/** What differs between deciding on hours, on expenses and on candidates. */
export type ReviewSubject<View> = {
  table: typeof timeEntries | typeof expenses | typeof assignments;
  /** What the worker's push is about, and the date that a tap on it opens. */
  news?: { topic: "hours" | "expenses"; date: SQL<string> };
  /** A statement that records the rows of "decided", run together with the change. */
  history?: SQL;
  view(ctx: Context, customer: Customer, id: string): Promise<View>;
};

type Outcome = { id: string; refusal?: Refusal };

export const bulkResults = (outcomes: readonly Outcome[]): { results: BulkResult[] } => ({
  results: outcomes.map(({ id, refusal }) =>
    refusal ? { id, ok: false, code: refusal.code } : { id, ok: true },
  ),
});

/** Locks in id order, so that two approvers with the same items queue instead of deadlocking. */
function lockRecords(
  tx: Database,
  { table, news }: ReviewSubject<unknown>,
  customer: Customer,
  ids: string[],
) {
  const { id, workerId, status, reviewedBy, actedOn, updatedAt } = table;
  const date = news?.date ?? sql<string>`''`;
  // A locked row stays in its place, so the update needs no second search of the index.
  const place = sql<string>`ctid::text`;
  return tx
    .select({ id, workerId, status, reviewedBy, actedOn, updatedAt, date, place })
    .from(table)
    .where(and(amongIds(id, ids), sql`${table.companyId} = ${customer.companyId}`, isUnerased(workerId)))
    .orderBy(id)
    .for("no key update");
}

export function decideMany(
  ctx: Context,
  subject: ReviewSubject<unknown>,
  customer: Customer,
  items: readonly Seen[],
  decision: Decision,
  now = new Date(),
) {
  return ctx.db.transaction(async (tx): Promise<Outcome[]> => {
    const locked = await lockRecords(
      tx,
      subject,
      customer,
      items.map((item) => item.id),
    );
    const records = new Map(locked.map((record) => [record.id, record]));
    const due = new Set<(typeof locked)[number]>();
    const outcomes = items.map(({ id, updatedAt }) => {
      const refusal = orRefusal(() => {
        const record = found(records.get(id));
        if (needsDecision(record, decision, customer.id, updatedAt)) due.add(record);
      });
      return { id, refusal: refusal ?? undefined };
    });
    if (!due.size) return outcomes;

    const versions = [...due].map((record) => ({
      place: record.place,
      at: decidedFields(record, decision, customer.id, now).updatedAt,
    }));
    await tx.execute(sql`
      with decided as (
        update ${subject.table} record
        set status = ${decision.status}, reject_reason = ${decision.reason}, reviewed_by = ${customer.id},
          reviewed_at = version.at, acted_on = record.updated_at, updated_at = version.at
        from json_to_recordset(${jsonParameter(JSON.stringify(versions))}) version(place tid, at timestamptz)
        where record.ctid = version.place
        returning record.id, status, reject_reason, reviewed_by, reviewed_at, company_id
      ) ${subject.history ?? sql`select`}`);

    if (subject.news) {
      const kind = `${subject.news.topic}_${decision.status}` as const;
      const dateByWorker = new Map([...due].map((record) => [record.workerId, record.date]));
      await ctx.queue.add(noticeJobs([...dateByWorker].map(([to, date]) => ({ to, kind, date }))), tx);
    }
    return outcomes;
  });
}

export async function decideOne<View>(
  ctx: Context,
  subject: ReviewSubject<View>,
  customer: Customer,
  seen: Seen,
  decision: Decision,
): Promise<View> {
  const [outcome] = await decideMany(ctx, subject, customer, [seen], decision);
  const current = await subject.view(ctx, customer, seen.id);
  if (isRefusal(outcome?.refusal)) throw new Refusal(outcome.refusal.code, { current });
  return current;
}
