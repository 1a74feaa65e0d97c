import { LIMITS, MINUTE_MS } from "../limits";
import type { ReviewedEntry, TimeEntry } from "../schemas/hours";
import { ENTRY_FLAGS, type EntryFlag } from "../vocabulary";
import type { StoredEntry } from "./entry-states";
import { leavesShortRest, measure, valuesOf } from "./hours";
import { sharedMinutes, wallSpan, type LocalTimes } from "./wall-clock";
import { realSpan, type Zone } from "./zone";

export type PlannedShift = LocalTimes & { absent: boolean };

/** All of it must come from the customer's own company: flags would otherwise tell of work elsewhere. */
export type ReviewContext = {
  zone: Zone;
  nearbyShifts: readonly PlannedShift[];
  assignmentHasShifts: boolean;
  nearbyEntries: readonly (LocalTimes & { id: string; status: string })[];
};

/** The shift that shares the most time with the entry, or else the nearest one on its date. */
export function matchShift<T extends LocalTimes>(entry: LocalTimes, shifts: readonly T[]): T | undefined {
  const span = wallSpan(entry);
  return shifts
    .map((shift) => ({ shift, shared: sharedMinutes(span, wallSpan(shift)) }))
    .filter(({ shift, shared }) => shared > 0 || shift.workDate === entry.workDate)
    .sort((a, b) => b.shared - a.shared)[0]?.shift;
}

function isOffPlan(entry: LocalTimes, shift: LocalTimes): boolean {
  const [worked, planned] = [wallSpan(entry), wallSpan(shift)];
  const furthest = Math.max(Math.abs(worked.start - planned.start), Math.abs(worked.end - planned.end));
  return furthest > LIMITS.planToleranceMinutes;
}

/** The entry as it was submitted: edits to a rejected entry are the worker's own until resubmitted. */
export function customerView(
  stored: StoredEntry,
  context: ReviewContext,
): TimeEntry & Pick<ReviewedEntry, "flags" | "planned" | "previous"> {
  const { submission, status } = stored;
  if (!submission || status === "deleted") throw new Error("Only submitted entries reach a customer");
  const entry = {
    id: stored.id,
    workerId: stored.workerId,
    ...valuesOf(submission),
    ...measure(context.zone, submission),
    status,
    rejectReason: stored.rejectReason,
    reviewedBy: stored.reviewedBy,
    reviewedAt: stored.reviewedAt,
    updatedAt: stored.reviewedAt ?? stored.updatedAt,
  };
  const shift = matchShift(entry, context.nearbyShifts);
  const raised: Record<EntryFlag, boolean> = {
    off_plan: shift !== undefined && isOffPlan(entry, shift),
    unplanned: !shift && context.assignmentHasShifts,
    absent: shift?.absent ?? false,
    resubmitted: submission.previous !== null,
    clock_change: entry.clockChangeMinutes !== 0,
    short_rest: leavesShortRest(context.zone, entry, context.nearbyEntries),
    submitted_early: Date.parse(submission.at) < realSpan(context.zone, entry).end * MINUTE_MS,
  };
  return {
    ...entry,
    flags: ENTRY_FLAGS.filter((flag) => raised[flag]),
    planned: shift ? { startTime: shift.startTime, endTime: shift.endTime } : null,
    previous: submission.previous,
  };
}
