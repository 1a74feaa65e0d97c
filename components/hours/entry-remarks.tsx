import { useTranslation } from "react-i18next";
import { t } from "@/lib/i18n";
import { dotted, showHours, showTimes } from "@/lib/i18n/format";
import { minutesToHours, workedMinutes } from "@shared/rules/hours";
import { endsNextDay } from "@shared/rules/wall-clock";
import type { EntryValues } from "@shared/schemas/hours";
import { Remark } from "../ui/notice";

export const describeValues = (values: EntryValues) =>
  dotted(
    showTimes(values),
    values.breakMinutes ? t("hours.break", { minutes: values.breakMinutes }) : t("hours.noBreak"),
    values.note,
  );

export function EntryRemarks({
  entry,
  hasShortRest,
}: {
  entry: EntryValues & { clockChangeMinutes: number };
  hasShortRest?: boolean;
}) {
  useTranslation();
  return (
    <>
      {endsNextDay(entry) && <Remark icon="moon" tone="quiet" text={t("hours.endsNextDay")} />}
      {entry.clockChangeMinutes !== 0 && (
        <Remark text={t("hours.clockChange", { hours: showHours(minutesToHours(workedMinutes(entry))) })} />
      )}
      {hasShortRest && <Remark text={t("hours.shortRest")} />}
    </>
  );
}
