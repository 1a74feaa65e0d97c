import { and, eq, isNotNull, sql } from "drizzle-orm";
import { groupBy } from "@shared/collections";
import { isRefusal, orRefusal, type RowProblem } from "@shared/errors";
import { LIMITS } from "@shared/limits";
import { covers } from "@shared/rules/assignments";
import { wallSpan } from "@shared/rules/wall-clock";
import { instantAt } from "@shared/rules/zone";
import type { DateOrder, ShiftImport } from "@shared/schemas/office";
import { oneAtATime } from "@shared/turns";
import type { Context } from "../../context";
import { amongIds, jsonParameter } from "../../db/conditions";
import type { Database } from "../../db/connection";
import { assignments, orders, shifts } from "../../db/schema";
import type { Office } from "../callers";
import {
  changingPlan,
  isSameShift,
  planShift,
  selectPlacements,
  storePlan,
  type PlanChanges,
  type ShiftRow,
} from "../office/shift-plan";
import { zoneOf } from "../zones";
import { readClockTime, readDate, settleDateOrder, whyNotDate } from "./dates";
import { EMPLOYEE_NUMBER_COLUMN, employeeNumbersOf } from "./employee-numbers";
import type { Columns } from "./header";
import { forEachInTurns, importFailure, sharing, type ImportJob } from "./job";
import { readTable, type Row, type Table } from "./table";

type Field = "employeeNumber" | "order" | "date" | "start" | "end" | "site";

const COLUMNS: Columns<Field> = {
  employeeNumber: EMPLOYEE_NUMBER_COLUMN,
  order: { headings: ["Ordre", "Ordrenummer", "Ordrenr", "Reference", "Order reference", "Order number"] },
  date: { headings: ["Dato", "Work date"] },
  start: { headings: ["Starttid", "Fra", "Start time", "From"] },
  end: { headings: ["Slut", "Sluttid", "Til", "End time", "To"] },
  site: { headings: ["Sted", "Arbejdssted", "Location"], optional: true },
};

/** Looks up all that the rows refer to, and gives the function that turns one into a shift. */
async function shiftReader(tx: Database, office: Office, rows: Row<Field>[], dateOrder: DateOrder) {
  const numbers = await employeeNumbersOf(tx, office);
  const references = await tx
    .select({ id: orders.id, reference: orders.reference })
    .from(orders)
    .where(and(eq(orders.agencyId, office.agencyId), isNotNull(orders.reference)));
  const orderIds = new Map(references.map(({ id, reference }) => [reference?.toLowerCase(), id]));
  const workerIds = new Set(rows.flatMap(({ cells }) => numbers.workerId(cells.employeeNumber) ?? []));
  // A worker can be put on an order again, and then a date belongs to the assignment that ended first.
  const inOrderOfEnding = await selectPlacements(tx)
    .where(amongIds(assignments.workerId, [...workerIds]))
    .orderBy(assignments.endedOn);
  const placements = groupBy(inOrderOfEnding, ({ workerId, orderId }) => workerId + orderId);
  const zone = zoneOf(office.timeZone);
  const shared = sharing((message) => message);

  return ({ line, cells }: Row<Field>, problems: RowProblem[]): ShiftRow | undefined => {
    const refuse = (field: Field, message: string) =>
      void problems.push({ line, field, message: cells[field] ? shared(message) : "The cell is empty" });
    const timeIn = (field: Field) =>
      readClockTime(cells[field]) ?? refuse(field, `"${cells[field]}" is not a time such as 07:30`);

    const { employeeNumber, order, date, site } = cells;
    const objection = numbers.objection(employeeNumber);
    const workerId =
      (objection ? undefined : numbers.workerId(employeeNumber)) ??
      refuse("employeeNumber", objection ?? `No worker has the number ${employeeNumber}`);
    const orderId =
      orderIds.get(order.toLowerCase()) ?? refuse("order", `No order has the reference ${order}`);
    const workDate = readDate(date, dateOrder) ?? refuse("date", whyNotDate(date));
    const [startTime, endTime] = [timeIn("start"), timeIn("end")];
    if (site.length > LIMITS.nameLength) return refuse("site", `At most ${LIMITS.nameLength} characters`);
    if (!workerId || !orderId || !workDate || !startTime || !endTime) return undefined;

    const onOrder = placements.get(workerId + orderId) ?? [];
    const placement = onOrder.find((terms) => covers(terms, workDate)) ?? onOrder.at(-1);
    if (!placement) return refuse("order", `Worker ${employeeNumber} has no assignment on ${order}`);
    const { start, end } = wallSpan({ workDate, startTime, endTime });
    const times = {
      startsAt: instantAt(zone, start).toISOString(),
      endsAt: instantAt(zone, end).toISOString(),
    };
    const shift = orRefusal(() => planShift(office, placement, { ...times, site: site || null }));
    if (!isRefusal(shift)) return shift;
    const blamed = shift.code === "assignment_not_active" ? "order" : "date";
    return refuse(shift.details.field === "endsAt" ? "end" : blamed, shift.message);
  };
}

const dayOf = (shift: ShiftRow) => shift.workerId + shift.orderId + shift.workDate;

type Reader = Awaited<ReturnType<typeof shiftReader>>;
type Day = { row: Row<Field>; start: number }[];

/**
 * The file's rows, by worker, order and date. Refuses the file if any row has a problem. A shift takes
 * many times the memory of its row, so none is kept, and each is read again when it is stored.
 */
async function checkedDays({ rows, problems }: Table<Field>, read: Reader): Promise<Iterable<Day>> {
  const days = new Map<string, Day>();
  await forEachInTurns(rows, (row) => {
    const shift = read(row, problems);
    if (!shift) return;
    const [key, start] = [dayOf(shift), Date.parse(shift.startsAt)];
    const day = days.get(key) ?? [];
    const earlier = day.find((other) => other.start === start)?.row.line;
    if (earlier) problems.push({ line: row.line, field: "start", message: `Repeats line ${earlier}` });
    else days.set(key, day.concat({ row, start }));
  });
  if (problems.length) throw importFailure(problems);
  return days.values();
}

const SHIFTS_PER_PIECE = 500;

/** Whole days, since a day is replaced as one. */
function* piecesOf(days: Iterable<Day>, read: Reader): Generator<ShiftRow[]> {
  let piece: ShiftRow[] = [];
  for (const day of days) {
    piece.push(...day.flatMap(({ row }) => read(row, []) ?? []));
    if (piece.length < SHIFTS_PER_PIECE) continue;
    yield piece;
    piece = [];
  }
  if (piece.length) yield piece;
}

async function storedOn(tx: Database, wanted: ShiftRow[]): Promise<Map<string, ShiftRow[]>> {
  const days = JSON.stringify(wanted, ["workerId", "orderId", "workDate"]);
  const rows = await tx
    .select()
    .from(shifts)
    .where(
      sql`(${shifts.workerId}, ${shifts.orderId}, ${shifts.workDate}) in (
        select * from json_to_recordset(${jsonParameter(days)}) as ("workerId" uuid, "orderId" uuid, "workDate" date))`,
    )
    .orderBy(shifts.startsAt);
  return groupBy(rows, dayOf);
}

/** A shift that the file moves keeps its id, and with it any attendance report. */
function replaceDay(stored: ShiftRow[], wanted: ShiftRow[], changes: Required<PlanChanges>): void {
  const spare = stored.filter((old) => !wanted.some((shift) => shift.startsAt === old.startsAt));
  for (const shift of wanted) {
    const old = stored.find(({ startsAt }) => startsAt === shift.startsAt) ?? spare.shift();
    if (!old) changes.created.push(shift);
    else if (!isSameShift(old, shift)) changes.changed.push({ ...shift, id: old.id });
  }
  changes.cancelled.push(...spare);
}

async function importAlone(
  ctx: Context,
  office: Office,
  job: ImportJob,
  givenOrder: DateOrder | undefined,
): Promise<ShiftImport> {
  const table = await readTable(job, COLUMNS, LIMITS.importedShifts);
  const dateOrder = givenOrder ?? settleDateOrder(table.rows);
  const total = table.rows.length;

  return changingPlan(ctx, office, async (tx) => {
    const read = await shiftReader(tx, office, table.rows, dateOrder);
    const days = await checkedDays(table, read);
    let [done, created, changed, removed] = [0, 0, 0, 0];

    async function* replacements() {
      for (const piece of piecesOf(days, read)) {
        const stored = await storedOn(tx, piece);
        const changes: Required<PlanChanges> = { created: [], changed: [], cancelled: [] };
        for (const [day, wanted] of groupBy(piece, dayOf)) replaceDay(stored.get(day) ?? [], wanted, changes);
        yield changes;
        created += changes.created.length;
        changed += changes.changed.length;
        removed += changes.cancelled.length;
        job.report({ done: (done += piece.length), total });
        job.checkWanted();
      }
    }
    await storePlan(ctx, tx, replacements());
    job.checkWanted();
    const { ignoredColumns } = table;
    return { created, changed, removed, unchanged: total - created - changed, ignoredColumns };
  });
}

const inTurn = oneAtATime();

/** One file at a time, since two of the largest would fill the memory. */
export const importShifts: typeof importAlone = (...given) => inTurn(() => importAlone(...given));
