import { Refusal } from "../errors";
import { LIMITS } from "../limits";
import type { EntryValues } from "../schemas/hours";
import { DAY_MINUTES, sharedMinutes, wallSpan, type LocalTimes } from "./wall-clock";
import { realSpan, type Zone } from "./zone";

type WorkedTimes = LocalTimes & { breakMinutes: number };
type Placed = LocalTimes & { id: string };

export const ENTRY_FIELDS = [
  "assignmentId",
  "workDate",
  "startTime",
  "endTime",
  "breakMinutes",
  "note",
] as const;

export function valuesOf(entry: EntryValues): EntryValues {
  const { assignmentId, workDate, startTime, endTime, breakMinutes, note } = entry;
  return { assignmentId, workDate, startTime, endTime, breakMinutes, note };
}

export const changedFields = (a: EntryValues, b: EntryValues) =>
  ENTRY_FIELDS.filter((field) => a[field] !== b[field]);

export const sameValues = (a: EntryValues, b: EntryValues) => changedFields(a, b).length === 0;

export const minutesToHours = (minutes: number) => Math.round((minutes * 100) / 60) / 100;

export function paidMinutes(times: WorkedTimes): number {
  const { start, end } = wallSpan(times);
  return end - start - times.breakMinutes;
}

export function measure(zone: Zone, times: WorkedTimes): { hours: number; clockChangeMinutes: number } {
  const minutes = paidMinutes(times);
  const real = realSpan(zone, times);
  return {
    hours: minutesToHours(minutes),
    clockChangeMinutes: real.end - real.start - times.breakMinutes - minutes,
  };
}

/** The time really worked, which differs from `hours` on the two nights when the clocks change. */
export const workedMinutes = (entry: WorkedTimes & { clockChangeMinutes: number }) =>
  paidMinutes(entry) + entry.clockChangeMinutes;

export function checkTimes(zone: Zone, times: WorkedTimes): void {
  if (times.breakMinutes < 0 || times.breakMinutes > LIMITS.breakMinutes) {
    throw new Refusal("break_out_of_range", { field: "breakMinutes" });
  }
  const minutes = paidMinutes(times);
  const realMinutes = minutes + measure(zone, times).clockChangeMinutes;
  if (minutes <= 0 || minutes > LIMITS.entryMinutes || realMinutes <= 0) {
    throw new Refusal("hours_out_of_range", { field: "endTime" });
  }
}

export function findOverlap<T extends Placed>(entry: Placed, others: readonly T[]): T | undefined {
  const span = wallSpan(entry);
  return others.find((other) => other.id !== entry.id && sharedMinutes(span, wallSpan(other)) > 0);
}

/** How many days before an entry another may start and still cut into its rest. */
export const REST_LOOKBACK_DAYS = 2;

/** True when the 24 hours up to the entry's end hold no unbroken 11 hours free. */
export function leavesShortRest(
  zone: Zone,
  entry: Placed,
  others: readonly (Placed & { status: string })[],
): boolean {
  const own = realSpan(zone, entry);
  const worked = others
    .filter((other) => other.id !== entry.id && other.status !== "rejected")
    .map((other) => realSpan(zone, other))
    .filter((span) => span.start < own.start)
    .sort((a, b) => a.start - b.start);
  let freeSince = own.end - DAY_MINUTES;
  for (const span of [...worked, own]) {
    if (span.start - freeSince >= LIMITS.restMinutes) return false;
    freeSince = Math.max(freeSince, span.end);
  }
  return true;
}
