import { found, Refusal } from "../errors";
import type { EntrySave, EntryValues, TimeEntry } from "../schemas/hours";
import type { EntryAction, EntryStatus } from "../vocabulary";
import { checkClaimDate, type AssignmentTerms } from "./assignments";
import { checkTimes, findOverlap, measure, sameValues, valuesOf } from "./hours";
import { isRepeat, nextVersion, UNDECIDED, type Versioned } from "./review";
import type { LocalTimes } from "./wall-clock";
import { localDate, type Zone } from "./zone";

// What a worker may do to an entry. Each rule returns the change to store, or null when the request
// is a repeat of one that is already stored.

export type Submission = EntryValues & {
  at: string;
  /** What the same company rejected before this submission. */
  previous: EntryValues | null;
};

export type StoredEntry = Omit<TimeEntry, "status"> &
  Versioned & {
    /** A deleted draft leaves a marker, so that a late retry cannot bring it back. */
    status: EntryStatus | "deleted";
    /** The company it was last submitted to, which is the only one that may see it. */
    companyId: string | null;
    submission: Submission | null;
  };

export type EntryChange = { action: EntryAction; entry: StoredEntry; replaces: string | null };

export type EntrySetting = { assignment: AssignmentTerms | undefined; zone: Zone; now: Date };

export const isEditable = (status: string) => status === "draft" || status === "rejected";

export function workerView(stored: StoredEntry): TimeEntry | undefined {
  const { actedOn, companyId, submission, status, ...entry } = stored;
  return status === "deleted" ? undefined : { ...entry, status };
}

function checkDate(values: EntryValues, { assignment, zone, now }: EntrySetting): void {
  checkClaimDate(found(assignment, "assignmentId"), values.workDate, localDate(zone, now), "workDate");
}

export function checkEntry(
  entry: EntryValues & { id: string },
  neighbours: readonly (LocalTimes & { id: string })[],
  setting: EntrySetting,
): void {
  checkTimes(setting.zone, entry);
  checkDate(entry, setting);
  const current = findOverlap(entry, neighbours);
  if (current) throw new Refusal("overlap", { field: "startTime", current });
}

function checkChangeable(stored: StoredEntry, allowed: boolean, seen: string | null): void {
  if (!allowed) throw new Refusal("wrong_state", { current: workerView(stored) });
  if (stored.updatedAt !== seen) throw new Refusal("stale", { current: workerView(stored) });
}

export const alreadyDeleted = () => new Refusal("stale", { message: "The entry has been deleted" });

type SaveRequest = { id: string; workerId: string; values: EntryValues; seen: string | null };

export function planSave(
  request: SaveRequest,
  stored: StoredEntry | undefined,
  neighbours: readonly StoredEntry[],
  setting: EntrySetting,
): EntryChange | null {
  const { id, workerId, values, seen } = request;
  if (stored && stored.workerId !== workerId) throw new Refusal("not_found");
  if (stored?.status === "deleted" || (!stored && seen !== null)) throw alreadyDeleted();
  if (stored && sameValues(stored, values)) return null;
  if (stored) checkChangeable(stored, isEditable(stored.status), seen);
  const visible = neighbours.flatMap((neighbour) => workerView(neighbour) ?? []);
  checkEntry({ id, ...values }, visible, setting);
  const blank = { id, workerId, ...UNDECIDED, actedOn: null, companyId: null, submission: null };
  return {
    action: stored ? "edited" : "created",
    replaces: seen,
    entry: {
      ...(stored ?? { ...blank, status: "draft" }),
      ...valuesOf(values),
      ...measure(setting.zone, values),
      updatedAt: nextVersion(seen, setting.now),
    },
  };
}

export function saveRequests(workerId: string, id: string, input: EntrySave): SaveRequest[] {
  const entries = [{ ...input, id }, ...(input.together ?? [])];
  if (new Set(entries.map((entry) => entry.id)).size < entries.length)
    throw new Refusal("invalid_input", { field: "together", message: "together: An entry is named twice" });
  return entries.map((entry) => ({ id: entry.id, workerId, values: valuesOf(entry), seen: entry.updatedAt }));
}

/** Checks each entry against the others' new times. `around` holds them as stored, and their neighbours. */
export function planSaves(
  requests: readonly (SaveRequest & { setting: EntrySetting })[],
  around: readonly StoredEntry[],
): EntryChange[] {
  const moved = around.map((entry) => ({ ...entry, ...requests.find(({ id }) => id === entry.id)?.values }));
  return requests.flatMap((request) => {
    const stored = around.find(({ id }) => id === request.id);
    const neighbours = moved.filter(({ workerId }) => workerId === request.workerId);
    return planSave(request, stored, neighbours, request.setting) ?? [];
  });
}

export function planSubmit(
  stored: StoredEntry,
  seen: string,
  companyId: string,
  setting: EntrySetting,
): EntryChange | null {
  if (stored.status === "deleted") throw new Refusal("not_found");
  if (stored.status === "pending" && isRepeat(stored, seen)) return null;
  checkChangeable(stored, isEditable(stored.status), seen);
  checkDate(stored, setting);
  const updatedAt = nextVersion(seen, setting.now);
  const previous = stored.submission && stored.companyId === companyId ? valuesOf(stored.submission) : null;
  const submission = { ...valuesOf(stored), at: updatedAt, previous };
  return {
    action: "submitted",
    replaces: seen,
    entry: { ...stored, ...UNDECIDED, status: "pending", companyId, submission, actedOn: seen, updatedAt },
  };
}

export function planDelete(stored: StoredEntry, seen: string | undefined, now: Date): EntryChange | null {
  if (stored.status === "deleted") return null;
  checkChangeable(stored, stored.status === "draft", seen ?? stored.updatedAt);
  return {
    action: "deleted",
    replaces: stored.updatedAt,
    entry: { ...stored, status: "deleted", note: null, updatedAt: nextVersion(stored.updatedAt, now) },
  };
}
