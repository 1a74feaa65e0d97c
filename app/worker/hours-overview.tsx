import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardTitle, Figures, LinkCard } from "@/components/ui/card";
import { ListPage } from "@/components/ui/list-page";
import { useMonthTotals } from "@/hooks/use-hours";
import type { ScreenProps } from "@/hooks/use-screens";
import { useToday } from "@/hooks/use-signed-in";
import { showDate, showNumber } from "@/lib/i18n/format";
import { monthOf, monthsAfter } from "@shared/rules/wall-clock";

const PARTS = [
  ["approved", "bg-approved"],
  ["pending", "bg-pending"],
  ["rejected", "bg-rejected"],
] as const;

/** The last 12 months, and every earlier one with hours. */
export function HoursOverview({ navigation }: ScreenProps<"HoursOverview">) {
  const { t } = useTranslation();
  const [query, thisMonth] = [useMonthTotals(), monthOf(useToday())];
  const totals = query.data ?? [];
  const months = new Set([
    ...Array.from({ length: 12 }, (_, back) => monthsAfter(thisMonth, -back)),
    ...totals.map(({ month }) => month),
  ]);
  const rows = [...months].map((id) => ({
    id,
    approved: 0,
    pending: 0,
    rejected: 0,
    ...totals.find(({ month }) => month === id),
  }));
  const longest = Math.max(1, ...rows.map((row) => row.approved + row.pending + row.rejected));
  return (
    <ListPage
      list={{ ...query, data: query.data && rows }}
      renderRow={(row) => (
        <LinkCard onPress={() => navigation.popTo("Home", { screen: "hours", params: { month: row.id } })}>
          <CardTitle title={showDate(row.id, "month")} />
          <View className="h-2.5 flex-row overflow-hidden rounded-full bg-rule">
            {PARTS.map(([status, fill]) => (
              <View key={status} className={fill} style={{ width: `${(100 * row[status]) / longest}%` }} />
            ))}
          </View>
          <Figures figures={PARTS.map(([status]) => [t(`status.${status}`), showNumber(row[status])])} />
        </LinkCard>
      )}
    />
  );
}
