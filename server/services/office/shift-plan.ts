import { randomUUID } from "node:crypto";
import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import { chunks } from "@shared/collections";
import { found } from "@shared/errors";
import { HOUR_MS, LIMITS } from "@shared/limits";
import { covers } from "@shared/rules/assignments";
import { placeShift } from "@shared/rules/shifts";
import type { ShiftChange, ShiftInput } from "@shared/schemas/office";
import type { Context } from "../../context";
import { amongIds, jsonParameter } from "../../db/conditions";
import { takeTurn, type Database } from "../../db/connection";
import { assignments, orders, shifts } from "../../db/schema";
import { noticeJobs, type Notice } from "../../jobs/notices";
import type { NewJob } from "../../jobs/queue";
import { termsColumns } from "../assignments";
import type { Office } from "../callers";
import { shiftFor } from "../shifts";
import { zoneOf } from "../zones";

export type ShiftRow = typeof shifts.$inferSelect;
export type PlanChanges = Partial<Record<"created" | "changed" | "cancelled", ShiftRow[]>>;

const placementColumns = {
  ...termsColumns,
  id: assignments.id,
  orderId: assignments.orderId,
  workerId: assignments.workerId,
  site: orders.site,
};

export const selectPlacements = (db: Database) =>
  db.select(placementColumns).from(assignments).innerJoin(orders, eq(orders.id, assignments.orderId));

type Placement = Awaited<ReturnType<typeof selectPlacements>>[number];

export function planShift(
  office: Office,
  placement: Placement,
  shift: Omit<ShiftInput, "assignmentId">,
): ShiftRow {
  const { companyId, orderId, workerId } = placement;
  const { startsAt, endsAt } = shift;
  const { workDate, startTime, endTime } = placeShift(zoneOf(office.timeZone), placement, startsAt, endsAt);
  return {
    id: randomUUID(),
    agencyId: office.agencyId,
    companyId,
    orderId,
    workerId,
    startsAt,
    endsAt,
    workDate,
    startTime,
    endTime,
    assignmentId: placement.id,
    site: shift.site ?? placement.site,
  };
}

export const isSameShift = (a: ShiftRow, b: ShiftRow) =>
  a.startsAt === b.startsAt && a.endsAt === b.endsAt && a.site === b.site;

/** One notice for each worker and company, however many of their shifts the change touches. */
function addNotices(notices: Map<string, Notice>, changes: PlanChanges): void {
  const now = new Date().toISOString();
  for (const event of ["created", "changed", "cancelled"] as const) {
    for (const { workerId, companyId, workDate: date, startTime: time, endsAt } of changes[event] ?? []) {
      if (endsAt <= now) continue;
      for (const to of [workerId, companyId]) {
        const earlier = notices.get(to);
        const first = earlier && earlier.date <= date ? earlier : { date, time };
        const kind = earlier ? "shifts_changed" : (`shift_${event}` as const);
        notices.set(to, { to, kind, date: first.date, time: first.time });
      }
    }
  }
}

function reminderOf({ id: shiftId, startsAt }: ShiftRow): NewJob[] {
  const startAfter = new Date(Date.parse(startsAt) - LIMITS.reminderHours * HOUR_MS);
  return startAfter > new Date() ? [{ name: "reminder", data: { shiftId, startsAt }, startAfter }] : [];
}

async function writeShifts(ctx: Context, tx: Database, changes: PlanChanges): Promise<void> {
  const { created = [], changed = [], cancelled = [] } = changes;
  if (cancelled.length)
    await tx.delete(shifts).where(
      amongIds(
        shifts.id,
        cancelled.map((shift) => shift.id),
      ),
    );
  for (const batch of chunks([...changed, ...created], 1000)) {
    await tx.execute(sql`
      insert into ${shifts} (id, agency_id, company_id, order_id, worker_id, assignment_id,
        starts_at, ends_at, work_date, start_time, end_time, site)
      select * from json_to_recordset(${jsonParameter(JSON.stringify(batch))}) as (
        id uuid, "agencyId" uuid, "companyId" uuid, "orderId" uuid, "workerId" uuid, "assignmentId" uuid,
        "startsAt" timestamptz, "endsAt" timestamptz, "workDate" date, "startTime" time, "endTime" time, site text)
      on conflict (id) do update set starts_at = excluded.starts_at, ends_at = excluded.ends_at, site = excluded.site,
        work_date = excluded.work_date, start_time = excluded.start_time, end_time = excluded.end_time`);
    await ctx.queue.add(batch.flatMap(reminderOf), tx);
  }
}

/** The one way to write shifts, so that every change brings its pushes. A large one comes in pieces. */
export async function storePlan(
  ctx: Context,
  tx: Database,
  changes: PlanChanges | AsyncIterable<PlanChanges>,
) {
  const notices = new Map<string, Notice>();
  for await (const piece of Symbol.asyncIterator in changes ? changes : [changes]) {
    await writeShifts(ctx, tx, piece);
    addNotices(notices, piece);
  }
  await ctx.queue.add(noticeJobs([...notices.values()]), tx);
}

/** An agency's plan is changed by one request at a time, so that an import and an edit cannot cross. */
export const changingPlan = <Result>(
  { db }: Context,
  office: Office,
  change: (tx: Database) => Promise<Result>,
) =>
  db.transaction(async (tx) => {
    await takeTurn(tx, `plan ${office.agencyId}`);
    return change(tx);
  });

export const placementOf = async (db: Database, office: Office, id: string) =>
  found(
    (
      await selectPlacements(db).where(and(eq(assignments.agencyId, office.agencyId), eq(assignments.id, id)))
    )[0],
    "assignmentId",
  );

const rowOf = async (db: Database, office: Office, id: string) =>
  found(
    (
      await db
        .select()
        .from(shifts)
        .where(and(eq(shifts.agencyId, office.agencyId), eq(shifts.id, id)))
    )[0],
  );

export const createShift = (ctx: Context, office: Office, input: ShiftInput) =>
  changingPlan(ctx, office, async (tx) => {
    const shift = planShift(office, await placementOf(tx, office, input.assignmentId), input);
    await storePlan(ctx, tx, { created: [shift] });
    return shiftFor(tx, office, shift.id);
  });

export const changeShift = (ctx: Context, office: Office, id: string, change: ShiftChange) =>
  changingPlan(ctx, office, async (tx) => {
    const before = await rowOf(tx, office, id);
    const after = {
      ...planShift(office, await placementOf(tx, office, before.assignmentId), { ...before, ...change }),
      id,
    };
    if (!isSameShift(before, after)) await storePlan(ctx, tx, { changed: [after] });
    return shiftFor(tx, office, id);
  });

export const cancelShift = (ctx: Context, office: Office, id: string) =>
  changingPlan(ctx, office, async (tx) => storePlan(ctx, tx, { cancelled: [await rowOf(tx, office, id)] }));

/** A shift still to come that its assignment no longer covers would call the worker in for nothing. */
export async function cancelUncovered(ctx: Context, tx: Database, placements: SQL): Promise<void> {
  const toCome = await tx
    .select({ shift: shifts, terms: termsColumns })
    .from(shifts)
    .innerJoin(assignments, eq(assignments.id, shifts.assignmentId))
    .innerJoin(orders, eq(orders.id, assignments.orderId))
    .where(and(placements, gt(shifts.startsAt, new Date().toISOString())));
  const cancelled = toCome.flatMap(({ shift, terms }) => (covers(terms, shift.workDate) ? [] : shift));
  await storePlan(ctx, tx, { cancelled });
}
