import { useTranslation } from "react-i18next";
import { useScreens } from "@/hooks/use-screens";
import type { ShownEntry } from "@/lib/drafts/shown-entries";
import { showHours } from "@/lib/i18n/format";
import { isEditable } from "@shared/rules/entry-states";
import { Button, ButtonRow } from "../ui/button";
import { Card, CardTitle } from "../ui/card";
import { Notice, Remark } from "../ui/notice";
import { StatusPill } from "../ui/status";
import { describeValues, EntryRemarks } from "./entry-remarks";

export function EntryCard({
  entry,
  orderTitle,
  onEdit,
}: {
  entry: ShownEntry;
  orderTitle?: string;
  onEdit?(): void;
}) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { status, problem, isSynced, rejectReason } = entry;
  return (
    <Card testID="entry">
      <CardTitle title={showHours(entry.hours)} lines={[describeValues(entry), orderTitle]}>
        <StatusPill status={status} />
      </CardTitle>
      <EntryRemarks entry={entry} />
      {rejectReason ? <Notice tone="error" title={t("day.rejected")} text={rejectReason} /> : null}
      {problem && <Remark tone="rejected" text={t("sync.refused", { reason: t(`error.${problem}`) })} />}
      {!problem && (status === "draft" || !isSynced) && (
        <Remark
          icon="cloud"
          tone={isSynced ? "quiet" : "pending"}
          text={t(isSynced ? "sync.done" : "sync.waiting")}
        />
      )}
      <ButtonRow>
        {onEdit && isEditable(status) && (
          <Button className="grow" label={t(status === "rejected" ? "day.fix" : "edit")} onPress={onEdit} />
        )}
        {entry.seen ? (
          <Button
            look="link"
            icon="list"
            label={t("history.title")}
            onPress={() => screens.navigate("EntryHistory", { id: entry.id })}
          />
        ) : null}
      </ButtonRow>
    </Card>
  );
}
