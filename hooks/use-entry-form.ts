import { useState } from "react";
import { tapSuccess } from "@/lib/device/haptics";
import { now } from "@/lib/clock";
import { counted, type ShownEntry } from "@/lib/drafts/shown-entries";
import { toast } from "@/lib/feedback";
import { t } from "@/lib/i18n";
import { showHours } from "@/lib/i18n/format";
import { onlineManager } from "@tanstack/react-query";
import { Unanswered } from "@/lib/api/api";
import { isRefusal, orRefusal, type Refusal } from "@shared/errors";
import { checkEntry } from "@shared/rules/entry-states";
import { checkTimes } from "@shared/rules/hours";
import { readMinutes, readTime } from "@shared/rules/typed-input";
import { parsed } from "@shared/schemas/fields";
import { entryInput, type EntryValues } from "@shared/schemas/hours";
import type { Assignment } from "@shared/schemas/orders";
import { useAction } from "./use-action";
import { syncSoon, useDraftStore } from "./use-drafts";
import { useLeaveGuard } from "./use-leave-guard";
import { useZone } from "./use-signed-in";

export type OpenEntry = EntryValues & { id: string; seen: string | null };

type Typed = Record<keyof EntryValues, string>;

const typedOf = ({ assignmentId, workDate, startTime, endTime, breakMinutes, note }: EntryValues): Typed => ({
  ...{ assignmentId, workDate, startTime, endTime },
  breakMinutes: String(breakMinutes),
  note: note ?? "",
});

function readTyped(typed: Typed): EntryValues {
  const times = {
    startTime: readTime(typed.startTime),
    endTime: readTime(typed.endTime),
    breakMinutes: readMinutes(typed.breakMinutes),
  };
  const { updatedAt, ...values } = parsed(entryInput, { ...typed, ...times });
  return values;
}

/** Checks an entry by the shared rules as it is typed, and saves or submits it. */
export function useEntryForm(
  entry: OpenEntry,
  known: { assignments: Assignment[]; entries: ShownEntry[] },
  onClose: () => void,
) {
  const [zone, store] = [useZone(), useDraftStore()];
  const [typed, setTyped] = useState(() => typedOf(entry));
  const [wasTried, setTried] = useState(false);
  const isDirty = JSON.stringify(typed) !== JSON.stringify(typedOf(entry));
  const guard = useLeaveGuard(isDirty);

  const read = orRefusal(() => readTyped(typed));
  const values = isRefusal(read) ? undefined : read;
  const assignment = known.assignments.find(({ id }) => id === typed.assignmentId);
  const broken = values
    ? orRefusal(() =>
        checkEntry({ id: entry.id, ...values }, counted(known.entries), { assignment, zone, now: now() }),
      )
    : read;

  const action = useAction(
    async (step: "save" | "submit" | "remove") => {
      const edit = { id: entry.id, seen: entry.seen, values: values ?? readTyped(typedOf(entry)) };
      if (step !== "submit") {
        await store[step](edit);
        if (step === "save") toast(t("day.draftSaved"));
        return syncSoon(store);
      }
      if (!onlineManager.isOnline()) throw new Unanswered("offline");
      const submitted = await store.submit(edit);
      tapSuccess();
      toast(t("day.submitted", { hours: showHours(submitted.hours) }));
    },
    // When the server wins, the day shows its version and the losing values.
    { onDone: onClose, onError: (error) => isRefusal(error, "stale", "wrong_state") && onClose() },
  );

  // Half a time is not yet a wrong one.
  const ownRefusal = isRefusal(broken) && (values || wasTried) ? broken : undefined;
  const refusal: Refusal | undefined =
    ownRefusal ?? (isRefusal(action.error) && action.error.details.field ? action.error : undefined);

  return {
    typed,
    refusal,
    /** The values, once they make a length that an entry can have. */
    measurable: values && !orRefusal(() => checkTimes(zone, values)) ? values : undefined,
    failure: action.error === refusal ? null : action.error,
    runningStep: action.isPending ? action.input : undefined,
    retry: action.retry,
    remove: () => action.run("remove"),
    mayClose: guard.mayDiscard,
    type(change: Partial<Typed>) {
      setTyped((before) => ({ ...before, ...change }));
      if (action.error) action.reset();
    },
    finish(step: "save" | "submit") {
      setTried(true);
      if (!broken) action.run(step);
    },
  };
}
