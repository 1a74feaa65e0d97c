import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAction } from "@/hooks/use-action";
import type { PagedList } from "@/hooks/use-list";
import { useReview } from "@/hooks/use-review";
import { confirm, toast } from "@/lib/feedback";
import { dotted } from "@/lib/i18n/format";
import { describeBulk, versionOf } from "@/lib/review";
import { groupBy } from "@shared/collections";
import type { Seen } from "@shared/schemas/fields";
import { Button, ButtonRow } from "../ui/button";
import { Card, CardTitle } from "../ui/card";
import { Checkbox } from "../ui/choices";
import { ListPage } from "../ui/list-page";
import { Failure } from "../ui/notice";
import { DecisionControls } from "./decision";

type Pending = Seen & { workerId: string; workerName: string; flags?: string[] };

type Props<Item extends Pending> = {
  kind: "hours" | "expenses";
  list: PagedList<Item>;
  header: ReactNode;
  commonReasons?: string[];
  total(items: Item[]): string;
  nameOf(item: Item): string;
  renderItem(item: Item, checkbox: ReactNode): ReactNode;
};

/** Pending items under their workers, to decide one by one or approve together. */
export function ReviewList<Item extends Pending>({
  kind,
  list,
  header,
  commonReasons,
  total,
  nameOf,
  renderItem,
}: Props<Item>) {
  const { t } = useTranslation();
  const review = useReview(kind);
  const selected = useStore(review.state, (state) => state.selected);
  const bulk = useAction(review.approveAll, {
    onDone: (results) => toast(describeBulk(results), results.every(({ ok }) => ok) ? "done" : "warning"),
  });
  const items = list.data ?? [];
  const rows = useMemo(
    () =>
      list.data &&
      [...groupBy(list.data, (item) => item.workerId)].flatMap(([id, group]) => [{ id, group }, ...group]),
    [list.data],
  );
  const isSelected = (item: Item) => selected.has(versionOf(item));
  const chosen = items.filter(isSelected);
  const count = (some: Item[]) => t(`inbox.count.${kind}`, { count: some.length });

  async function approveChosen() {
    const question = {
      title: t("inbox.confirm", { items: count(chosen) }),
      body: t("inbox.confirmBody", { total: total(chosen) }),
      confirm: t("review.approve"),
    };
    if (await confirm(question)) bulk.run(chosen);
  }

  function renderRow(row: Item | { id: string; group: Item[] }) {
    if (!("group" in row)) {
      const checkbox = (
        <Checkbox
          label={t("inbox.selectOne", { name: nameOf(row) })}
          isOn={isSelected(row)}
          onChange={() => review.toggle([row])}
        />
      );
      return (
        <Card testID="pending" isSelected={isSelected(row)}>
          {renderItem(row, checkbox)}
          <DecisionControls review={review} item={row} commonReasons={commonReasons} />
        </Card>
      );
    }
    const { group } = row;
    const name = group[0]?.workerName ?? "";
    const selectedCount = group.filter(isSelected).length;
    // Part of a worker's entries would pass for their total.
    const summary = list.isComplete && dotted(count(group), total(group));
    return (
      <View className="flex-row items-center gap-3 pr-4 pt-2">
        <View className="flex-1">
          <CardTitle title={name} lines={[summary || t("inbox.partial")]} />
        </View>
        <Checkbox
          label={t("inbox.selectWorker", { name })}
          disabled={!list.isComplete}
          isOn={selectedCount === group.length}
          isMixed={selectedCount > 0}
          onChange={() => review.toggle(group)}
        />
      </View>
    );
  }

  const selectors = items.length > 0 && (
    <ButtonRow>
      <Button
        look="chip"
        className="grow"
        label={t("inbox.selectAll")}
        disabled={!list.isComplete}
        onPress={() => review.selectOnly(items)}
      />
      {kind === "hours" && (
        <Button
          look="chip"
          className="grow"
          label={t("inbox.selectUnflagged")}
          disabled={!list.isComplete}
          onPress={() => review.selectOnly(items.filter((item) => !item.flags?.length))}
        />
      )}
    </ButtonRow>
  );
  return (
    <>
      <ListPage
        list={{ ...list, data: rows }}
        header={
          <>
            {header}
            {selectors}
          </>
        }
        empty={{ icon: "check-circle", title: t("inbox.empty"), hint: t("inbox.emptyHint") }}
        renderRow={renderRow}
        kindOf={(row) => ("group" in row ? "worker" : "item")}
      />
      {chosen.length > 0 && (
        <View className="gap-2 border-t border-rule bg-page p-3">
          <Failure error={bulk.error} onRetry={approveChosen} />
          <ButtonRow>
            <Button
              look="outline"
              className="grow"
              label={t("inbox.clear")}
              onPress={() => review.selectOnly([])}
            />
            <Button
              look="approve"
              className="grow-[4]"
              label={t("inbox.approveSelected", { count: chosen.length })}
              busy={bulk.isPending}
              onPress={approveChosen}
            />
          </ButtonRow>
        </View>
      )}
    </>
  );
}
