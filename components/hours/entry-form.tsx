import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useEntryForm, type OpenEntry } from "@/hooks/use-entry-form";
import { useScreens } from "@/hooks/use-screens";
import { useToday, useZone } from "@/hooks/use-signed-in";
import { counted, type ShownEntry } from "@/lib/drafts/shown-entries";
import { confirm } from "@/lib/feedback";
import { describeFailure } from "@/lib/i18n/failures";
import { dotted, showDate, showHours, showTimes } from "@/lib/i18n/format";
import { LIMITS } from "@shared/limits";
import { covers } from "@shared/rules/assignments";
import { leavesShortRest, measure } from "@shared/rules/hours";
import { id as recordId } from "@shared/schemas/fields";
import { entryValues } from "@shared/schemas/hours";
import type { Assignment } from "@shared/schemas/orders";
import { Button, ButtonRow } from "../ui/button";
import { Card, CardTitle } from "../ui/card";
import { Picker } from "../ui/choices";
import { DateField } from "../ui/date-field";
import { Field, FieldError } from "../ui/field";
import { Failure, Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { EntryRemarks } from "./entry-remarks";

export type FormEntry = OpenEntry &
  Partial<Pick<ShownEntry, "status" | "rejectReason">> & { source?: "shift" | "lastEntry" | null };

type Props = {
  entry: FormEntry;
  known: { assignments: Assignment[]; entries: ShownEntry[] };
  onClose(): void;
};

const entryInTheWay = entryValues.extend({ id: recordId });

const TIME_FIELDS = [
  ["startTime", "day.start"],
  ["endTime", "day.end"],
  ["breakMinutes", "day.break"],
] as const;

export function EntryForm({ entry, known, onClose }: Props) {
  const { t } = useTranslation();
  const [zone, today, screens, form] = [
    useZone(),
    useToday(),
    useScreens(),
    useEntryForm(entry, known, onClose),
  ];
  const { typed, refusal, measurable, runningStep } = form;
  const other = entryInTheWay.safeParse(refusal?.details.current).data;
  const wrongField = refusal?.details.field;
  const measured = measurable && { id: entry.id, ...measurable, ...measure(zone, measurable) };
  const options = known.assignments
    .filter((assignment) => covers(assignment, typed.workDate) || assignment.id === typed.assignmentId)
    .map(({ id, orderTitle, companyName, site }) => ({
      value: id,
      label: orderTitle,
      detail: dotted(companyName, site),
    }));

  function describe() {
    if (other) return t("day.overlap", { entry: dotted(showDate(other.workDate, "day"), showTimes(other)) });
    if (refusal?.code !== "invalid_input") return refusal && describeFailure(refusal);
    return t(
      wrongField === "breakMinutes"
        ? "error.break_out_of_range"
        : wrongField?.endsWith("Time")
          ? "field.time"
          : "error.invalid_input",
    );
  }
  const askToRemove = async () =>
    (await confirm({ title: t("day.deleteTitle"), confirm: t("delete"), isDestructive: true })) &&
    form.remove();

  return (
    <Card testID="entry-form">
      <CardTitle
        title={t(entry.status ? "day.editing" : "day.new")}
        lines={[entry.source && t(`day.from.${entry.source}`)]}
      />
      {entry.rejectReason ? (
        <Notice tone="error" title={t("day.rejected")} text={entry.rejectReason} />
      ) : null}
      <Picker
        label={t("assignment")}
        options={options}
        value={typed.assignmentId}
        onChange={(assignmentId) => form.type({ assignmentId })}
      />
      {entry.status === "rejected" && (
        <DateField
          label={t("date")}
          value={typed.workDate}
          latest={today}
          onChangeText={(workDate) => form.type({ workDate })}
        />
      )}
      <View className="flex-row flex-wrap items-end gap-2">
        {TIME_FIELDS.map(([name, label]) => (
          <View key={name} className="min-w-[4.75rem] flex-1">
            <Field
              label={t(label)}
              value={typed[name]}
              isInvalid={wrongField === name}
              inputMode="decimal"
              selectTextOnFocus
              onChangeText={(text) => form.type({ [name]: text })}
            />
          </View>
        ))}
      </View>
      <FieldError text={describe()} />
      {other && (
        <Button
          look="chip"
          label={t("day.openOverlap")}
          onPress={() => screens.push("DayEntry", { date: other.workDate, entryId: other.id })}
        />
      )}
      <CardTitle title={t("day.total")}>
        <Text kind="figure" tone="brand">
          {measured ? showHours(measured.hours) : "–"}
        </Text>
      </CardTitle>
      {measured && (
        <EntryRemarks
          entry={measured}
          hasShortRest={leavesShortRest(zone, measured, counted(known.entries))}
        />
      )}
      <Field
        label={t("note")}
        value={typed.note}
        maxLength={LIMITS.noteLength}
        onChangeText={(note) => form.type({ note })}
      />
      <Failure error={form.failure} onRetry={form.retry} />
      <ButtonRow>
        <Button
          look="outline"
          className="grow"
          label={t(entry.status === "rejected" ? "save" : "day.saveDraft")}
          disabled={Boolean(runningStep)}
          onPress={() => form.finish("save")}
        />
        <Button
          className="grow"
          label={t(entry.status === "rejected" ? "resubmit" : "submit")}
          busy={Boolean(runningStep)}
          onPress={() => form.finish("submit")}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          look="link"
          className="grow"
          label={t("cancel")}
          onPress={async () => (await form.mayClose()) && onClose()}
        />
        {entry.status === "draft" && (
          <Button look="link" className="grow" icon="trash-2" label={t("delete")} onPress={askToRemove} />
        )}
      </ButtonRow>
    </Card>
  );
}
