import { and, eq, sql } from "drizzle-orm";
import type * as z from "zod";
import type { officeEntryFilter } from "@shared/schemas/office";
import type { Context } from "../../context";
import { eqIfGiven } from "../../db/conditions";
import { keyset } from "../../db/keyset";
import { timeEntries, users } from "../../db/schema";
import type { Office } from "../callers";
import { entryColumns, inMonth, isUndeleted } from "../hours/worker-hours";

type EntryField = keyof typeof entryColumns;

const { workerId, workDate, startTime } = timeEntries;
const byWorker = keyset({ workerId, workDate, startTime });

/**
 * Walks the agency's workers, and looks up each one's entries. As a plain join, a page with a month and a
 * rare status is planned as a scan of the whole index.
 */
export async function listAgencyHours(
  { db }: Context,
  office: Office,
  filter: z.output<typeof officeEntryFilter>,
) {
  const last = filter.cursor ? byWorker.keyIn(filter.cursor) : undefined;
  const own = db
    .select(entryColumns)
    .from(timeEntries)
    .where(
      and(
        eq(workerId, users.id),
        isUndeleted,
        eqIfGiven(timeEntries.status, filter.status),
        inMonth(filter.month),
        last && sql`(${users.id} > ${last[0]} or ${[workDate, startTime]} > ${last.slice(1)})`,
      ),
    )
    .orderBy(workDate, startTime)
    .limit(filter.limit + 1)
    .as("own");
  const shown = Object.fromEntries(Object.keys(entryColumns).map((key) => [key, own[key as EntryField]]));
  const rows = await db
    .select({
      ...(shown as Pick<typeof own, EntryField>),
      workerName: users.fullName,
      employeeNumber: users.employeeNumber,
    })
    .from(users)
    .crossJoinLateral(own)
    .where(
      and(
        eq(users.agencyId, office.agencyId),
        eqIfGiven(users.id, filter.workerId),
        last && sql`${users.id} >= ${last[0]}`,
      ),
    )
    .orderBy(users.id, own.workDate, own.startTime)
    .limit(filter.limit + 1);
  return byWorker.page(rows, filter.limit);
}
