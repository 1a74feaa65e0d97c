import { Refusal } from "../errors";
import { DAY_MS, HOUR_MS, LIMITS } from "../limits";
import { checkCovers, type AssignmentTerms } from "./assignments";
import { localTimes, type Zone } from "./zone";

export function isAttendanceOpen(startsAt: string, now: Date): boolean {
  const sinceStart = now.getTime() - Date.parse(startsAt);
  return sinceStart >= 0 && sinceStart <= LIMITS.attendanceDays * DAY_MS;
}

export function checkAttendanceOpen(startsAt: string, now: Date): void {
  if (!isAttendanceOpen(startsAt, now)) throw new Refusal("attendance_closed");
}

/** Checks a shift against its assignment, and gives its date and times on the agency's clock. */
export function placeShift(zone: Zone, terms: AssignmentTerms, startsAt: string, endsAt: string) {
  const length = Date.parse(endsAt) - Date.parse(startsAt);
  if (length < 0) throw new Refusal("dates_reversed", { field: "endsAt" });
  if (length === 0 || length >= LIMITS.shiftHours * HOUR_MS) {
    throw new Refusal("shift_too_long", { field: "endsAt" });
  }
  const times = localTimes(zone, new Date(startsAt), new Date(endsAt));
  checkCovers(terms, times.workDate, "startsAt");
  return times;
}
