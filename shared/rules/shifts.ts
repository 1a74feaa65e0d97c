import { Refusal } from "../errors";
import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from "../limits";
import { checkCovers, type AssignmentTerms } from "./assignments";
import { localTimes, wallMinutesAt, type Zone } from "./zone";

export function isAttendanceOpen(startsAt: string, now: Date): boolean {
  const sinceStart = now.getTime() - Date.parse(startsAt);
  return sinceStart >= 0 && sinceStart <= LIMITS.attendanceDays * DAY_MS;
}

export function checkAttendanceOpen(startsAt: string, now: Date): void {
  if (!isAttendanceOpen(startsAt, now)) throw new Refusal("attendance_closed");
}

/** Checks a shift against its assignment, and gives its date and times on the agency's clock. */
export function placeShift(zone: Zone, terms: AssignmentTerms, startsAt: string, endsAt: string) {
  const [start, end] = [new Date(startsAt), new Date(endsAt)];
  if (end < start) throw new Refusal("dates_reversed", { field: "endsAt" });
  // When the clocks change the two differ, and a pair of times cannot show a whole day or more.
  const realLength = end.getTime() - start.getTime();
  const shownLength = (wallMinutesAt(zone, end) - wallMinutesAt(zone, start)) * MINUTE_MS;
  if ([realLength, shownLength].some((length) => length <= 0 || length >= LIMITS.shiftHours * HOUR_MS)) {
    throw new Refusal("shift_too_long", { field: "endsAt" });
  }
  const times = localTimes(zone, start, end);
  checkCovers(terms, times.workDate, "startsAt");
  return times;
}
