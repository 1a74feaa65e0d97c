import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { dotted, showDate, showHours, showTimes } from "@/lib/i18n/format";
import { changedFields } from "@shared/rules/hours";
import type { ReviewedEntry } from "@shared/schemas/hours";
import { EntryRemarks } from "../hours/entry-remarks";
import { CardTitle, Figures } from "../ui/card";
import { Remark } from "../ui/notice";

export const nameEntry = (entry: ReviewedEntry) =>
  dotted(showDate(entry.workDate, "day"), showHours(entry.hours));

export function ReviewedHours({ entry, children }: PropsWithChildren<{ entry: ReviewedEntry }>) {
  const { t } = useTranslation();
  const { previous, planned } = entry;
  const changes =
    previous &&
    changedFields(previous, entry)
      .map((field) => t(`changed.${field}`, { was: String(previous[field]) }))
      .join(", ");
  return (
    <>
      <CardTitle title={nameEntry(entry)} lines={[dotted(entry.workerName, entry.orderTitle), entry.note]}>
        {children}
      </CardTitle>
      <Figures
        figures={[
          [t("review.registered"), showTimes(entry)],
          [t("review.planned"), planned ? showTimes(planned) : "–"],
          [t("review.break"), t("review.minutes", { minutes: entry.breakMinutes })],
        ]}
      />
      <EntryRemarks entry={entry} />
      {entry.flags
        .filter((flag) => flag !== "clock_change")
        .map((flag) => (
          <Remark
            key={flag}
            icon="flag"
            text={
              flag === "resubmitted" && changes ? t("flag.resubmittedWith", { changes }) : t(`flag.${flag}`)
            }
          />
        ))}
    </>
  );
}
