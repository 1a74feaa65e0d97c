import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EntryCard } from "@/components/hours/entry-card";
import { EntryForm, type FormEntry } from "@/components/hours/entry-form";
import { describeValues } from "@/components/hours/entry-remarks";
import { Button } from "@/components/ui/button";
import { Card, CardTitle } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { EmptyState, LoadState } from "@/components/ui/states";
import { useDrafts, useDraftStore } from "@/hooks/use-drafts";
import { useDayHours } from "@/hooks/use-hours";
import { useOwnAssignments } from "@/hooks/use-orders";
import type { ScreenProps, Screens } from "@/hooks/use-screens";
import { useMonthShifts } from "@/hooks/use-shifts";
import { useToday } from "@/hooks/use-signed-in";
import type { ShownEntry } from "@/lib/drafts/shown-entries";
import { suggestEntry } from "@/lib/drafts/suggestion";
import { dotted, showTimes } from "@/lib/i18n/format";
import { isEditable } from "@shared/rules/entry-states";
import { monthOf } from "@shared/rules/wall-clock";
import type { Assignment } from "@shared/schemas/orders";
import type { Shift } from "@shared/schemas/shifts";

type Props = Screens["DayEntry"] & {
  known: { assignments: Assignment[]; shifts: Shift[]; entries: ShownEntry[] };
};

function Day({ date, entryId, known }: Props) {
  const { t } = useTranslation();
  const [isFuture, { losses }, store] = [date > useToday(), useDrafts(), useDraftStore()];
  const own = known.entries.filter((entry) => entry.workDate === date);
  const suggestion = isFuture ? undefined : suggestEntry(date, known);
  const newEntry = () => suggestion && { ...suggestion, id: randomUUID(), seen: null };
  const [open, setOpen] = useState<FormEntry | undefined>(() => {
    const editable = own.filter(({ status }) => isEditable(status));
    if (entryId) return editable.find(({ id }) => id === entryId);
    // The second half of a split shift is as quick to register as the first.
    const isDue = !own.length || (suggestion?.source === "shift" && !editable.length);
    return isDue ? newEntry() : undefined;
  });
  const planned = isFuture ? known.shifts.filter((shift) => shift.workDate === date) : [];
  return (
    <>
      {losses
        .filter(({ values }) => values.workDate === date)
        .map((loss) => (
          <Notice key={loss.id} tone="warning" title={t("sync.lost")} text={describeValues(loss.values)}>
            <Button look="chip" label={t("dismiss")} onPress={() => store.dismissLoss(loss)} />
          </Notice>
        ))}
      {open && <EntryForm key={open.id} entry={open} known={known} onClose={() => setOpen(undefined)} />}
      {own
        .filter(({ id }) => id !== open?.id)
        .map((entry) => (
          <EntryCard
            key={entry.id}
            entry={entry}
            orderTitle={known.assignments.find(({ id }) => id === entry.assignmentId)?.orderTitle}
            onEdit={open ? undefined : () => setOpen(entry)}
          />
        ))}
      {!open && suggestion && (
        <Button look="outline" icon="plus" label={t("day.add")} onPress={() => setOpen(newEntry())} />
      )}
      {planned.map((shift) => (
        <Card key={shift.id}>
          <CardTitle
            title={t("day.planned", { times: showTimes(shift) })}
            lines={[dotted(shift.orderTitle, shift.site)]}
          />
        </Card>
      ))}
      {!suggestion && !own.length && (
        <EmptyState
          icon="calendar"
          title={t(isFuture ? "day.future" : "day.noAssignment")}
          hint={t(isFuture ? "day.futureHint" : "day.noAssignmentHint")}
        />
      )}
    </>
  );
}

export function DayEntry({ route }: ScreenProps<"DayEntry">) {
  const { t } = useTranslation();
  const { date } = route.params;
  const [{ query, entries }, assignments, shifts] = [
    useDayHours(date),
    useOwnAssignments(),
    useMonthShifts(monthOf(date)),
  ];
  // The form is filled in once, so it waits for the first try at each list and no longer.
  const isWaiting = [query, shifts].some((list) => list.isLoading && !list.isFetched && !list.failureCount);
  // A later fetch must not take an open form away.
  const [isReady, setReady] = useState(false);
  if (!isReady && !isWaiting) setReady(true);
  return (
    <Page>
      <LoadState query={assignments.data && !query.isPaused ? query : assignments} />
      {query.isPaused && !query.data && (
        <Notice tone="warning" icon="cloud-off" text={t("calendar.notCached")} />
      )}
      {assignments.data && isReady && (
        <Day
          key={date}
          {...route.params}
          known={{ assignments: assignments.data, shifts: shifts.data ?? [], entries }}
        />
      )}
    </Page>
  );
}
