import { and, eq, sql } from "drizzle-orm";
import { found } from "@shared/errors";
import type { Page } from "@shared/schemas/fields";
import type { Assignment, AssignmentFilter, Candidate } from "@shared/schemas/orders";
import type { Context } from "../context";
import { eqIfGiven } from "../db/conditions";
import { only, prepared, type Database } from "../db/connection";
import { keyset } from "../db/keyset";
import { assignments, companies, cvEntries, documents, orders, timeEntries, users } from "../db/schema";
import { scopeOf, type Caller, type Customer, type Worker } from "./callers";
import { selectDocuments } from "./documents";
import type { ReviewSubject } from "./review";

export const termsColumns = {
  status: assignments.status,
  endedOn: assignments.endedOn,
  companyId: assignments.companyId,
  startDate: orders.startDate,
  endDate: orders.endDate,
};

export const isOwnAssignment = and(
  eq(assignments.id, sql.placeholder("assignmentId")),
  eq(assignments.workerId, sql.placeholder("workerId")),
);

const selectOwnTerms = prepared((db) =>
  db
    .select(termsColumns)
    .from(assignments)
    .innerJoin(orders, eq(orders.id, assignments.orderId))
    .where(isOwnAssignment)
    .prepare("select_own_terms"),
);

export const ownTerms = async (db: Database, worker: Worker, assignmentId: string) =>
  (await selectOwnTerms(db).execute({ assignmentId, workerId: worker.id }))[0];

const lastEntry = sql<Assignment["lastEntry"]>`(
  select json_build_object('workDate', e.work_date, 'startTime', left(e.start_time::text, 5),
    'endTime', left(e.end_time::text, 5), 'breakMinutes', e.break_minutes)
  from ${timeEntries} e
  where e.assignment_id = ${assignments.id} and e.status <> 'deleted'
  order by e.work_date desc, e.start_time desc limit 1)`;

function selectAssignments(db: Database, caller: Caller) {
  const { id, orderId, workerId, status, rejectReason, endedOn, updatedAt } = assignments;
  return db
    .select({
      ...{ id, orderId, workerId, status, rejectReason, endedOn, updatedAt },
      decidedBy: assignments.reviewedBy,
      decidedAt: assignments.reviewedAt,
      workerName: users.fullName,
      orderTitle: orders.title,
      companyName: companies.name,
      site: orders.site,
      startDate: orders.startDate,
      endDate: orders.endDate,
      lastEntry: caller.role === "worker" ? lastEntry : sql<null>`null`,
    })
    .from(assignments)
    .innerJoin(orders, eq(orders.id, orderId))
    .innerJoin(companies, eq(companies.id, assignments.companyId))
    .innerJoin(users, eq(users.id, workerId));
}

const inIdOrder = keyset({ id: assignments.id });

export function listAssignments(
  { db }: Context,
  caller: Caller,
  filter: AssignmentFilter,
): Promise<Page<Assignment>> {
  const wanted = and(
    eqIfGiven(assignments.orderId, filter.orderId),
    eqIfGiven(assignments.workerId, filter.workerId),
  );
  return inIdOrder.list(selectAssignments(db, caller), and(scopeOf(caller, assignments), wanted), filter);
}

export async function assignmentFor(
  db: Database,
  caller: Caller,
  id: string,
  field?: string,
): Promise<Assignment> {
  const [assignment] = await selectAssignments(db, caller).where(
    and(scopeOf(caller, assignments), eq(assignments.id, id)),
  );
  return found(assignment, field);
}

/** A customer reads a worker's profile only while deciding on them. */
export async function candidateFor({ db }: Context, customer: Customer, id: string): Promise<Candidate> {
  const assignment = await assignmentFor(db, customer, id);
  const { workerId } = assignment;
  if (assignment.status !== "candidate") return { assignment, summary: null, skills: [], certificates: [] };
  const { summary } = only(
    await db.select({ summary: users.summary }).from(users).where(eq(users.id, workerId)),
  );
  const skills = await db
    .select()
    .from(cvEntries)
    .where(and(eq(cvEntries.workerId, workerId), eq(cvEntries.kind, "skill")))
    .orderBy(cvEntries.title);
  const certificates = await selectDocuments(db)
    .where(and(eq(documents.workerId, workerId), eq(documents.type, "certificate")))
    .orderBy(documents.name);
  return { assignment, summary, skills: skills.map((skill) => skill.title), certificates };
}

export const candidateReview: ReviewSubject<Assignment> = {
  table: assignments,
  view: ({ db }, customer, id) => assignmentFor(db, customer, id),
};
