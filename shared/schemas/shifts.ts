import * as z from "zod";
import { LIMITS } from "../limits";
import { ATTENDANCE_STATUSES } from "../vocabulary";
import { date, id, moment, optionalText, paging, time } from "./fields";

export const shiftFilter = paging.extend({ from: date.optional(), to: date.optional() });
export type ShiftFilter = z.output<typeof shiftFilter>;

export const shiftRecord = z.object({
  id,
  orderId: id,
  assignmentId: id,
  workerId: id,
  startsAt: moment,
  endsAt: moment,
  workDate: date,
  startTime: time,
  endTime: time,
  site: z.string(),
  workerName: z.string(),
  orderTitle: z.string(),
});
export type Shift = z.output<typeof shiftRecord>;

export const attendanceFilter = paging.extend({ shiftId: id });

export const attendanceInput = z.object({
  status: z.enum(ATTENDANCE_STATUSES),
  note: optionalText(LIMITS.noteLength),
});
export type AttendanceInput = z.output<typeof attendanceInput>;

export const attendanceRecord = z.object({
  id,
  shiftId: id,
  status: z.enum(ATTENDANCE_STATUSES),
  note: z.string().nullable(),
  reportedBy: id,
  reportedAt: moment,
});
export type Attendance = z.output<typeof attendanceRecord>;

export const crewMemberRecord = shiftRecord.extend({ attendance: attendanceRecord.nullable() });
export type CrewMember = z.output<typeof crewMemberRecord>;
