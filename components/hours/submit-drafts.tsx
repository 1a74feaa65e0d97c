import { useTranslation } from "react-i18next";
import { useSubmitDrafts } from "@/hooks/use-hours";
import type { ShownEntry } from "@/lib/drafts/shown-entries";
import { confirm } from "@/lib/feedback";
import { dotted, showDate, showHours, showTimes } from "@/lib/i18n/format";
import { totalHours } from "@shared/rules/totals";
import { Button } from "../ui/button";
import { Failure, Notice, Remark } from "../ui/notice";

export function SubmitDrafts({ drafts }: { drafts: ShownEntry[] }) {
  const { t } = useTranslation();
  const { run, data, error, retry, isPending, reset } = useSubmitDrafts();
  const label = t("calendar.submitAll", { count: drafts.length });
  async function ask() {
    if (
      await confirm({
        title: `${label}?`,
        body: t("calendar.submitAllBody", { hours: showHours(totalHours(drafts)) }),
        confirm: t("submit"),
      })
    )
      run(drafts);
  }
  return (
    <>
      {drafts.length > 0 && <Button icon="send" label={label} onPress={ask} busy={isPending} />}
      <Failure error={error} onRetry={retry} />
      {data && (
        <Notice
          role="alert"
          text={t("calendar.submitResult", {
            done: data.filter(({ code }) => !code).length,
            total: data.length,
          })}
        >
          {data.map(({ entry, code }) => (
            <Remark
              key={entry.id}
              icon={code ? "x" : "check"}
              tone={code ? "rejected" : "approved"}
              text={dotted(showDate(entry.workDate, "day"), showTimes(entry), code && t(`error.${code}`))}
            />
          ))}
          <Button look="chip" label={t("close")} onPress={reset} />
        </Notice>
      )}
    </>
  );
}
