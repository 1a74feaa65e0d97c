import { found, isRefusal, orRefusal, Refusal } from "@shared/errors";
import {
  alreadyDeleted,
  planDelete,
  planSaves,
  planSubmit,
  saveRequests,
  workerView,
  type EntryChange,
  type StoredEntry,
} from "@shared/rules/entry-states";
import type { Seen } from "@shared/schemas/fields";
import type { EntrySave, TimeEntry } from "@shared/schemas/hours";
import { failureCode } from "../../config/log";
import type { Context } from "../../context";
import { GUARD_CODES } from "../../db/guards";
import type { Worker } from "../callers";
import { zoneOf } from "../zones";
import { markEarlyDeletion, selectAround, selectOwn, storeChanges } from "./entry-store";

const MOST_TRIES = 5;

type Plan<Result> = { changes: EntryChange[]; result: Result };

/** Reads, applies the rules and writes. A write that loses a race is planned again on what is there now. */
async function carryOut<Result>({ db }: Context, plan: () => Promise<Plan<Result>>): Promise<Result> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const { changes, result } = await plan();
    try {
      const stored = await storeChanges(db, changes);
      if (changes.every(({ entry }) => stored.has(entry.id))) return result;
    } catch (error) {
      if (failureCode(error) === GUARD_CODES.deletedEarly) throw alreadyDeleted();
      if (failureCode(error) !== GUARD_CODES.overlap) throw error;
    }
  }
  throw new Refusal("unavailable");
}

const shown = (entry: StoredEntry | undefined) => found(entry && workerView(entry));

export function saveEntry(ctx: Context, worker: Worker, id: string, input: EntrySave, now = new Date()) {
  return carryOut<TimeEntry>(ctx, async () => {
    const requests = [];
    const around: StoredEntry[] = [];
    for (const request of saveRequests(worker.id, id, input)) {
      const rows = await selectAround(ctx.db).execute({ ...request, ...request.values });
      const { assignment } = found(rows[0], "assignmentId");
      around.push(...rows.flatMap((row) => row.entry ?? []));
      requests.push({ ...request, setting: { assignment, zone: zoneOf(worker.timeZone), now } });
    }
    const changes = planSaves(requests, around);
    const newestFirst = [...changes.map(({ entry }) => entry), ...around];
    return { changes, result: shown(newestFirst.find((entry) => entry.id === id)) };
  });
}

export function submitEntries(ctx: Context, worker: Worker, items: readonly Seen[], now = new Date()) {
  return carryOut(ctx, async () => {
    const rows = await selectOwn(ctx.db).execute({ ids: items.map((item) => item.id), workerId: worker.id });
    const byId = new Map(rows.map((row) => [row.entry.id, row]));
    const changes = new Map<string, EntryChange>();
    const result = items.map(({ id, updatedAt }) => {
      const outcome = orRefusal(() => {
        const { entry, assignment } = found(byId.get(id));
        const change = planSubmit(entry, updatedAt, assignment.companyId, {
          assignment,
          zone: zoneOf(worker.timeZone),
          now,
        });
        if (change) changes.set(id, change);
        return shown(change?.entry ?? entry);
      });
      return isRefusal(outcome) ? { id, refusal: outcome } : { id, entry: outcome };
    });
    return { changes: [...changes.values()], result };
  });
}

export async function submitEntry(ctx: Context, worker: Worker, seen: Seen): Promise<TimeEntry> {
  const [outcome] = await submitEntries(ctx, worker, [seen]);
  if (outcome?.refusal) throw outcome.refusal;
  return found(outcome?.entry);
}

export function deleteEntry(
  ctx: Context,
  worker: Worker,
  id: string,
  seen: string | undefined,
): Promise<void> {
  const read = async () => (await selectOwn(ctx.db).execute({ ids: [id], workerId: worker.id }))[0];
  return carryOut(ctx, async () => {
    // The first save may still be on its way. Once the marker is there, it has either landed or never will.
    const row = (await read()) ?? (await markEarlyDeletion(ctx.db, worker.id, id).then(read));
    const change = planDelete(found(row).entry, seen, new Date());
    return { changes: change ? [change] : [], result: undefined };
  });
}
