import { and, eq, getTableColumns, or, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { EntryChange } from "@shared/rules/entry-states";
import { valuesOf } from "@shared/rules/hours";
import { amongIds, jsonParameter } from "../../db/conditions";
import { prepared, takeTurn, type Database } from "../../db/connection";
import { assignments, earlyDeletions, entryEvents, orders, timeEntries } from "../../db/schema";
import { isOwnAssignment, termsColumns } from "../assignments";

const { placeholder } = sql;

/**
 * The worker's assignment, beside the entry with this id, whoever owns it, and the worker's entries that
 * could overlap the date. No row means that the assignment is not the worker's.
 */
export const selectAround = prepared((db) =>
  db
    .select({ entry: timeEntries, assignment: termsColumns })
    .from(assignments)
    .innerJoin(orders, eq(orders.id, assignments.orderId))
    .leftJoin(
      timeEntries,
      or(
        eq(timeEntries.id, placeholder("id")),
        and(
          eq(timeEntries.workerId, placeholder("workerId")),
          sql`${timeEntries.workDate} between ${placeholder("workDate")}::date - 1 and ${placeholder("workDate")}::date + 1`,
        ),
      ),
    )
    .where(isOwnAssignment)
    .prepare("select_entries_around"),
);

export const selectOwn = prepared((db) =>
  db
    .select({ entry: timeEntries, assignment: termsColumns })
    .from(timeEntries)
    .innerJoin(assignments, eq(assignments.id, timeEntries.assignmentId))
    .innerJoin(orders, eq(orders.id, assignments.orderId))
    .where(
      and(amongIds(timeEntries.id, placeholder("ids")), eq(timeEntries.workerId, placeholder("workerId"))),
    )
    .prepare("select_own_entries"),
);

const writeChanges = prepared((db) => {
  const columns = Object.entries(getTableColumns(timeEntries));
  const list = (part: (key: string, type: string) => string, from = columns) =>
    sql.raw(from.map(([key, column]) => part(key, column.getSQLType())).join(", "));
  const changing = columns.filter(([key]) => key !== "id" && key !== "workerId");

  const change = db.$with("change", {}).as(sql`
    select * from json_to_recordset(${jsonParameter(placeholder("changes"))})
    as (${list((key, type) => `"${key}" ${type}`)}, action text, replaces timestamptz, "values" jsonb)`);
  const inserted = db.$with("inserted", {}).as(sql`
    insert into ${timeEntries} (${list(toSnakeCase)})
    select ${list((key) => `"${key}"`)} from change where replaces is null
    on conflict (id) do nothing returning id`);
  const updated = db.$with("updated", {}).as(sql`
    update ${timeEntries} entry set ${list((key) => `${toSnakeCase(key)} = change."${key}"`, changing)}
    from change where entry.id = change.id and entry.updated_at = change.replaces returning entry.id`);
  const logged = db.$with("logged", { id: sql<string>`id`.as("id") }).as(sql`
    insert into ${entryEvents} (entry_id, at, action, actor_id, company_id, "values")
    select id, "updatedAt", action, "workerId", case when action = 'submitted' then "companyId" end, "values"
    from change where id in (table inserted union all table updated) returning entry_id as id`);
  return db.with(change, inserted, updated, logged).select().from(logged).prepare("write_entry_changes");
});

/**
 * Stores a worker's changes and their history in one statement. A change whose entry has moved on since
 * it was read is left out, so the ids returned are those to trust.
 */
export async function storeChanges(db: Database, changes: readonly EntryChange[]): Promise<Set<string>> {
  if (!changes.length) return new Set();
  // In id order, as decisions lock them, so that two bulk requests queue instead of deadlocking.
  const rows = changes
    .toSorted((a, b) => (a.entry.id < b.entry.id ? -1 : 1))
    .map(({ entry, action, replaces }) => ({
      ...entry,
      action,
      replaces,
      values: valuesOf(entry),
    }));
  const written = await writeChanges(db).execute({ changes: JSON.stringify(rows) });
  return new Set(written.map((row) => row.id));
}

/** Takes the turn that the entries' triggers take, so that a save under way ends first or sees the marker. */
export const markEarlyDeletion = (db: Database, workerId: string, entryId: string) =>
  db.transaction(async (tx) => {
    await takeTurn(tx, workerId);
    await tx.insert(earlyDeletions).values({ workerId, entryId }).onConflictDoNothing();
  });
