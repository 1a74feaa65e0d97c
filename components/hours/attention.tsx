import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDrafts, useDraftStore } from "@/hooks/use-drafts";
import { useRejectedEntries } from "@/hooks/use-hours";
import { useScreens } from "@/hooks/use-screens";
import { showDate } from "@/lib/i18n/format";
import { Button, ButtonRow } from "../ui/button";
import { Notice, Remark } from "../ui/notice";

// A rejected entry cannot be deleted, so over the years they would push the calendar off the screen.
const NEWEST_DAYS = 2;

function DayLinks({ entries }: { entries: { workDate: string }[] }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const [showsAll, setShowsAll] = useState(false);
  const dates = [...new Set(entries.map((entry) => entry.workDate))].sort().reverse();
  const shown = showsAll ? dates : dates.slice(0, NEWEST_DAYS);
  return (
    <ButtonRow>
      {shown.map((date) => (
        <Button
          key={date}
          look="chip"
          label={showDate(date)}
          onPress={() => screens.navigate("DayEntry", { date })}
        />
      ))}
      {shown.length < dates.length && (
        <Button look="link" label={t("showAll")} onPress={() => setShowsAll(true)} />
      )}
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
