import type * as z from "zod";
import { found, isRefusal, orRefusal, Refusal } from "@shared/errors";
import {
  planDelete,
  planSave,
  planSubmit,
  workerView,
  type EntryChange,
  type StoredEntry,
} from "@shared/rules/entry-states";
import type { Seen } from "@shared/schemas/fields";
import type { entryInput, TimeEntry } from "@shared/schemas/hours";
import { failureCode } from "../../config/log";
import type { Context } from "../../context";
import type { Worker } from "../callers";
import { zoneOf } from "../zones";
import { selectAround, selectOwn, storeChanges } from "./entry-store";

const EXCLUSION_VIOLATION = "23P01";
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
      if (failureCode(error) !== EXCLUSION_VIOLATION) throw error;
    }
  }
  throw new Refusal("unavailable");
}

const shown = (entry: StoredEntry | undefined) => found(entry && workerView(entry));

export function saveEntry(
  ctx: Context,
  worker: Worker,
  id: string,
  input: z.output<typeof entryInput>,
  now = new Date(),
) {
  const { updatedAt: seen, ...values } = input;
  const { assignmentId, workDate } = values;
  return carryOut<TimeEntry>(ctx, async () => {
    const rows = await selectAround(ctx.db).execute({ id, workerId: worker.id, assignmentId, workDate });
    const { assignment } = found(rows[0], "assignmentId");
    const around = rows.flatMap((row) => row.entry ?? []);
    const stored = around.find((entry) => entry.id === id);
    const setting = { assignment, zone: zoneOf(worker.timeZone), now };
    const change = planSave({ id, workerId: worker.id, values, seen }, stored, around, setting);
    return { changes: change ? [change] : [], result: shown(change?.entry ?? stored) };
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
  return carryOut(ctx, async () => {
    const [row] = await selectOwn(ctx.db).execute({ ids: [id], workerId: worker.id });
    const change = planDelete(found(row).entry, seen, new Date());
    return { changes: change ? [change] : [], result: undefined };
  });
}
