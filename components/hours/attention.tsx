import { useTranslation } from "react-i18next";
import { useDrafts, useDraftStore } from "@/hooks/use-drafts";
import { useRejectedEntries, useSubmitDrafts } from "@/hooks/use-hours";
import { useScreens } from "@/hooks/use-screens";
import type { ShownEntry } from "@/lib/drafts/shown-entries";
import { confirm } from "@/lib/feedback";
import { dotted, showDate, showHours, showTimes } from "@/lib/i18n/format";
import { totalHours } from "@shared/rules/totals";
import { Button, ButtonRow } from "../ui/button";
import { Failure, Notice, Remark } from "../ui/notice";

function DayLinks({ entries }: { entries: { workDate: string }[] }) {
  const screens = useScreens();
  const dates = [...new Set(entries.map((entry) => entry.workDate))];
  return (
    <ButtonRow>
      {dates.map((date) => (
        <Button
          key={date}
          look="chip"
          label={showDate(date)}
          onPress={() => screens.navigate("DayEntry", { date })}
        />
      ))}
    </ButtonRow>
  );
}

/** What needs the worker, in whichever month it lies. */
export function Attention() {
  const { t } = useTranslation();
  const [{ drafts, losses, damagedKeys }, store, { data: rejected = [] }] = [
    useDrafts(),
    useDraftStore(),
    useRejectedEntries(),
  ];
  const troubled = [...losses, ...drafts.filter((draft) => draft.problem)].map(({ values }) => values);
  return (
    <>
      {rejected.length > 0 && (
        <Notice tone="error" text={t("calendar.rejected", { count: rejected.length })}>
          <DayLinks entries={rejected} />
        </Notice>
      )}
      {troubled.length > 0 && (
        <Notice tone="warning" text={t("sync.attention")}>
          <DayLinks entries={troubled} />
        </Notice>
      )}
      {damagedKeys.length > 0 && (
        <Notice tone="error" text={t("sync.damaged", { count: damagedKeys.length })}>
          <Button look="chip" label={t("dismiss")} onPress={store.dismissDamage} />
        </Notice>
      )}
      {drafts.length > 0 && <Remark icon="upload-cloud" text={t("sync.count", { count: drafts.length })} />}
    </>
  );
}

export function SubmitDrafts({ drafts }: { drafts: ShownEntry[] }) {
  const { t } = useTranslation();
  const { run, data, error, retry, isPending } = useSubmitDrafts();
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
        </Notice>
      )}
    </>
  );
}
