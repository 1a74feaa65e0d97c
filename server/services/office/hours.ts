import { and, eq, inArray } from "drizzle-orm";
import type * as z from "zod";
import type { officeEntryFilter } from "@shared/schemas/office";
import type { Context } from "../../context";
import { eqIfGiven } from "../../db/conditions";
import type { Database } from "../../db/connection";
import { keyset } from "../../db/keyset";
import { companies, timeEntries, users } from "../../db/schema";
import type { Office } from "../callers";
import { entryColumns, inMonth, isUndeleted } from "../hours/worker-hours";

export const submittedTo = (db: Database, office: Office) =>
  inArray(
    timeEntries.companyId,
    db.select({ id: companies.id }).from(companies).where(eq(companies.agencyId, office.agencyId)),
  );

const { workerId, workDate, startTime } = timeEntries;
const byWorker = keyset({ workerId, workDate, startTime });

export function listAgencyHours({ db }: Context, office: Office, filter: z.output<typeof officeEntryFilter>) {
  const query = db
    .select({ ...entryColumns, workerName: users.fullName, employeeNumber: users.employeeNumber })
    .from(timeEntries)
    .innerJoin(users, eq(users.id, workerId));
  const wanted = and(
    eqIfGiven(workerId, filter.workerId),
    eqIfGiven(timeEntries.status, filter.status),
    inMonth(filter.month),
  );
  return byWorker.list(query, and(eq(users.agencyId, office.agencyId), isUndeleted, wanted), filter);
}
