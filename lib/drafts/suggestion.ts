import { covers } from "@shared/rules/assignments";
import { matchShift } from "@shared/rules/customer-view";
import type { EntryValues } from "@shared/schemas/hours";
import type { Assignment } from "@shared/schemas/orders";
import type { Shift } from "@shared/schemas/shifts";

export type Suggestion = EntryValues & { source: "shift" | "lastEntry" | null };

type LastEntry = NonNullable<Assignment["lastEntry"]>;

/** The shifts that no entry answers to. */
export function unregisteredShifts(shifts: readonly Shift[], entries: readonly EntryValues[]): Shift[] {
  const registered = new Set(
    entries.map((entry) =>
      matchShift(
        entry,
        shifts.filter((shift) => shift.assignmentId === entry.assignmentId),
      ),
    ),
  );
  return shifts.filter((shift) => !registered.has(shift));
}

const startOf = (entry: LastEntry | undefined) => (entry ? `${entry.workDate} ${entry.startTime}` : "");

/** The phone may hold newer entries than the server knew of when it listed the assignment. */
const lastEntryOn = (assignment: Assignment, entries: readonly EntryValues[]): LastEntry | undefined =>
  [
    ...entries.filter((entry) => entry.assignmentId === assignment.id),
    ...(assignment.lastEntry ? [assignment.lastEntry] : []),
  ].sort((a, b) => startOf(b).localeCompare(startOf(a)))[0];

/** Fills a new entry in from the day's planned shift, or else from the last entry. */
export function suggestEntry(
  workDate: string,
  known: { assignments: readonly Assignment[]; shifts: readonly Shift[]; entries: readonly EntryValues[] },
): Suggestion | undefined {
  const usable = known.assignments
    .filter((assignment) => covers(assignment, workDate))
    .map((assignment) => ({ id: assignment.id, last: lastEntryOn(assignment, known.entries) }))
    .sort((a, b) => startOf(b.last).localeCompare(startOf(a.last)));
  const shift = unregisteredShifts(known.shifts, known.entries).find(
    (planned) => planned.workDate === workDate && usable.some(({ id }) => id === planned.assignmentId),
  );
  const assignment = usable.find(({ id }) => id === shift?.assignmentId) ?? usable[0];
  if (!assignment) return undefined;
  // A second entry on a day cannot have the times of the first.
  const isFirst = !known.entries.some((entry) => entry.workDate === workDate);
  const times = shift ?? (isFirst ? assignment.last : undefined);
  return {
    source: shift ? "shift" : times ? "lastEntry" : null,
    assignmentId: assignment.id,
    workDate,
    startTime: times?.startTime ?? "",
    endTime: times?.endTime ?? "",
    breakMinutes: times ? (assignment.last?.breakMinutes ?? 0) : 0,
    note: null,
  };
}
