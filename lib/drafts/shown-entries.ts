import type { ErrorCode } from "@shared/errors";
import { isEditable } from "@shared/rules/entry-states";
import { measure } from "@shared/rules/hours";
import { byStart } from "@shared/rules/wall-clock";
import type { Zone } from "@shared/rules/zone";
import type { TimeEntry } from "@shared/schemas/hours";
import type { LocalDraft } from "./draft-storage";

export type ShownEntry = Omit<TimeEntry, "workerId" | "reviewedBy" | "reviewedAt" | "updatedAt"> & {
  seen: string | null;
  isSynced: boolean;
  problem: ErrorCode | null;
};

/** The server's entries with this phone's edits on top. A submitted entry always shows as the server has it. */
export function shownEntries(
  stored: readonly TimeEntry[],
  drafts: readonly LocalDraft[],
  zone: Zone,
): ShownEntry[] {
  const byId = new Map<string, ShownEntry>(
    stored.map((entry) => [entry.id, { ...entry, seen: entry.updatedAt, isSynced: true, problem: null }]),
  );
  for (const { id, values, seen, problem, isDeleted } of drafts) {
    const { status = "draft", rejectReason = null } = byId.get(id) ?? {};
    if (!isEditable(status)) continue;
    if (isDeleted) byId.delete(id);
    else
      byId.set(id, {
        id,
        status,
        rejectReason,
        ...values,
        ...measure(zone, values),
        seen,
        isSynced: false,
        problem,
      });
  }
  return [...byId.values()].sort(byStart);
}

/** A draft that the server has refused counts for nothing until it is mended. */
export const counted = (entries: readonly ShownEntry[]) => entries.filter((entry) => !entry.problem);
