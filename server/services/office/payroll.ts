import { randomUUID } from "node:crypto";
import { stringify } from "csv-stringify/sync";
import { and, between, count, eq, inArray, lte, sql, sum, type SQL } from "drizzle-orm";
import { found } from "@shared/errors";
import { paidMinutes, workedMinutes } from "@shared/rules/hours";
import { totalHours } from "@shared/rules/totals";
import { writeDecimal } from "@shared/rules/typed-input";
import type { Paging } from "@shared/schemas/fields";
import type { PayrollRun } from "@shared/schemas/office";
import type { Context } from "../../context";
import { only, prepared, takeTurn, type Database } from "../../db/connection";
import { keyset, mapPage } from "../../db/keyset";
import {
  assignments,
  companies,
  orders,
  payrollLines,
  payrollRuns,
  timeEntries,
  unpaidEntries,
  users,
} from "../../db/schema";
import type { Office } from "../callers";

const toRun = ({ id, through, createdAt, report }: typeof payrollRuns.$inferSelect): PayrollRun => ({
  id,
  through,
  createdAt,
  ...report,
});

export const isUnpaid = sql`${timeEntries.status} = 'approved' and ${timeEntries.reviewedAt} is not null
  and not exists (select from ${payrollLines} paid where paid.entry_id = ${timeEntries.id})`;

const dueIn = (
  table: typeof timeEntries | typeof unpaidEntries,
  db: Database,
  office: Office,
  through: string,
) =>
  and(
    inArray(
      table.companyId,
      db.select({ id: companies.id }).from(companies).where(eq(companies.agencyId, office.agencyId)),
    ),
    lte(table.workDate, through),
  );

async function stillPending(db: Database, due: SQL | undefined) {
  const pending = only(
    await db
      .select({ entries: count(), hours: sum(timeEntries.hours) })
      .from(timeEntries)
      .where(and(due, sql`${timeEntries.status} = 'pending'`)),
  );
  return { entries: pending.entries, hours: Number(pending.hours) };
}

/** Takes the entries, and gives one row for each worker in the run. */
function takeEntries(tx: Database, runId: string, due: SQL | undefined) {
  const waiting = tx
    .$with("waiting", {})
    .as(sql`delete from ${unpaidEntries} where ${due} returning entry_id`);
  const taken = tx.$with("taken", { id: timeEntries.id }).as(sql`
    select ${timeEntries.id}, ${timeEntries.hours}, ${timeEntries.workerId}, ${users.employeeNumber}, ${users.fullName},
      ${companies.name} as customer, ${orders.title},
      row_number() over (order by ${users.employeeNumber}, ${users.id}, ${timeEntries.workDate}, ${timeEntries.startTime}) as position
    from waiting
    join ${timeEntries} on ${timeEntries.id} = waiting.entry_id
    join ${users} on ${users.id} = ${timeEntries.workerId}
    join ${companies} on ${companies.id} = ${timeEntries.companyId}
    join ${assignments} on ${assignments.id} = ${timeEntries.assignmentId}
    join ${orders} on ${orders.id} = ${assignments.orderId}
    where ${isUnpaid}`);
  const stored = tx.$with("stored", {}).as(sql`
    insert into ${payrollLines} (entry_id, run_id, position, employee_number, worker, customer, order_title)
    select id, ${runId}, position, employee_number, full_name, customer, title from taken`);
  return tx
    .with(waiting, taken, stored)
    .select({
      id: sql<string>`worker_id`,
      fullName: sql<string>`full_name`,
      hasNumber: sql<boolean>`employee_number is not null`,
      entries: count(),
      hours: sql`sum(hours)`.mapWith(Number),
    })
    .from(taken)
    .groupBy(sql`1, 2, 3`)
    .orderBy(sql`2`);
}

export function runPayroll({ db }: Context, office: Office, through: string): Promise<PayrollRun> {
  return db.transaction(async (tx) => {
    await takeTurn(tx, `payroll ${office.agencyId}`);
    const id = randomUUID();
    const workers = await takeEntries(tx, id, dueIn(unpaidEntries, tx, office, through));
    const report = {
      entries: workers.reduce((total, worker) => total + worker.entries, 0),
      hours: totalHours(workers),
      stillPending: await stillPending(tx, dueIn(timeEntries, tx, office, through)),
      withoutEmployeeNumber: workers
        .filter((worker) => !worker.hasNumber)
        .map((worker) => ({ id: worker.id, fullName: worker.fullName })),
    };
    const run = { id, agencyId: office.agencyId, through, createdAt: new Date().toISOString(), report };
    return toRun(only(await tx.insert(payrollRuns).values(run).returning()));
  });
}

const ownRuns = (office: Office) => eq(payrollRuns.agencyId, office.agencyId);
const newestFirst = keyset({ createdAt: payrollRuns.createdAt, id: payrollRuns.id }, "desc");

export const listPayrollRuns = async ({ db }: Context, office: Office, paging: Paging) =>
  mapPage(await newestFirst.list(db.select().from(payrollRuns), ownRuns(office), paging), toRun);

export const payrollRunFor = async ({ db }: Context, office: Office, id: string) =>
  toRun(
    found(
      (
        await db
          .select()
          .from(payrollRuns)
          .where(and(ownRuns(office), eq(payrollRuns.id, id)))
      )[0],
    ),
  );

const selectLines = prepared((db) => {
  const { entryId, employeeNumber, worker, customer, orderTitle } = payrollLines;
  const { workDate, startTime, endTime, breakMinutes, hours, clockChangeMinutes, note } = timeEntries;
  const { placeholder } = sql;
  return db
    .select({
      entryId,
      employeeNumber,
      worker,
      customer,
      orderTitle,
      workDate,
      startTime,
      endTime,
      breakMinutes,
      hours,
      clockChangeMinutes,
      note,
    })
    .from(payrollLines)
    .innerJoin(timeEntries, eq(timeEntries.id, entryId))
    .where(
      and(
        eq(payrollLines.runId, placeholder("runId")),
        between(payrollLines.position, placeholder("first"), placeholder("last")),
      ),
    )
    .orderBy(payrollLines.position)
    .prepare("select_payroll_lines");
});

const COLUMNS = [
  "entryId",
  "employeeNumber",
  "worker",
  "customer",
  "order",
  "date",
  "start",
  "end",
  "breakMinutes",
  "hours",
  "minutes",
  "clockChangeMinutes",
  "workedMinutes",
  "note",
];
const FOR_DANISH_EXCEL = {
  columns: COLUMNS,
  delimiter: ";",
  record_delimiter: "windows",
  quoted_match: /[\r\n]/,
  escape_formulas: true,
} as const;
const LINES_PER_READ = 1000;

/** Read in pieces, so that a large run neither fills the memory nor keeps other requests waiting. */
export async function* payrollCsv({ db }: Context, run: PayrollRun): AsyncGenerator<string> {
  yield stringify([], { ...FOR_DANISH_EXCEL, bom: true, header: true });
  for (let first = 1; first <= run.entries; first += LINES_PER_READ) {
    const lines = await selectLines(db).execute({ runId: run.id, first, last: first + LINES_PER_READ - 1 });
    const rows = lines.map((line) => ({
      ...line,
      order: line.orderTitle,
      date: line.workDate,
      start: line.startTime,
      end: line.endTime,
      hours: writeDecimal(line.hours, "da"),
      minutes: paidMinutes(line),
      workedMinutes: workedMinutes(line),
    }));
    yield stringify(rows, FOR_DANISH_EXCEL);
  }
}
