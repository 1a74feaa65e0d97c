import { and, eq, getTableColumns, gte, lte } from "drizzle-orm";
import { found } from "@shared/errors";
import { checkAttendanceOpen } from "@shared/rules/shifts";
import type { Page, Paging } from "@shared/schemas/fields";
import type { Attendance, AttendanceInput, CrewMember, Shift, ShiftFilter } from "@shared/schemas/shifts";
import type { Context } from "../context";
import { amongIds } from "../db/conditions";
import { only, type Database } from "../db/connection";
import { keyset, mapPage } from "../db/keyset";
import { attendance, orders, shifts, users } from "../db/schema";
import { scopeOf, type Caller, type Customer } from "./callers";

const { agencyId, companyId, ...shiftColumns } = getTableColumns(shifts);

const selectShifts = (db: Database) =>
  db
    .select({ ...shiftColumns, workerName: users.fullName, orderTitle: orders.title })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.workerId))
    .innerJoin(orders, eq(orders.id, shifts.orderId));

const chronological = keyset({ workDate: shifts.workDate, startsAt: shifts.startsAt, id: shifts.id });
const byName = keyset({ workerName: users.fullName, id: shifts.id });

export function listShifts({ db }: Context, caller: Caller, filter: ShiftFilter): Promise<Page<Shift>> {
  const { from, to } = filter;
  const inRange = and(
    from ? gte(shifts.workDate, from) : undefined,
    to ? lte(shifts.workDate, to) : undefined,
  );
  return chronological.list(selectShifts(db), and(scopeOf(caller, shifts), inRange), filter);
}

export const shiftFor = async (db: Database, caller: Caller, id: string): Promise<Shift> =>
  found((await selectShifts(db).where(and(scopeOf(caller, shifts), eq(shifts.id, id))))[0]);

/** The workers who share the shift's order, site and time. */
export async function listCrew(
  { db }: Context,
  customer: Customer,
  shiftId: string,
  paging: Paging,
): Promise<Page<CrewMember>> {
  const shift = await shiftFor(db, customer, shiftId);
  const shared = (["orderId", "site", "workDate", "startsAt", "endsAt"] as const).map((key) =>
    eq(shifts[key], shift[key]),
  );
  const page = await byName.list(selectShifts(db), and(scopeOf(customer, shifts), ...shared), paging);
  const reports = await db
    .select()
    .from(attendance)
    .where(
      amongIds(
        attendance.shiftId,
        page.items.map(({ id }) => id),
      ),
    );
  return mapPage(page, (member) => ({
    ...member,
    attendance: reports.find((report) => report.shiftId === member.id) ?? null,
  }));
}

export async function reportAttendance(
  { db }: Context,
  customer: Customer,
  shiftId: string,
  input: AttendanceInput,
): Promise<Attendance> {
  const now = new Date();
  checkAttendanceOpen((await shiftFor(db, customer, shiftId)).startsAt, now);
  const report = { ...input, reportedBy: customer.id, reportedAt: now.toISOString() };
  return only(
    await db
      .insert(attendance)
      .values({ shiftId, ...report })
      .onConflictDoUpdate({ target: attendance.shiftId, set: report })
      .returning(),
  );
}
