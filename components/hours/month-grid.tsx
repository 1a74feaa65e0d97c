import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { counted, type ShownEntry } from "@/lib/drafts/shown-entries";
import { showDate, showHours, showNumber } from "@/lib/i18n/format";
import { weeksOfMonth } from "@shared/rules/calendar";
import { mostUrgentStatus, standingHours } from "@shared/rules/totals";
import { monthOf } from "@shared/rules/wall-clock";
import { Icon } from "../ui/icon";
import { StatusDot } from "../ui/status";
import { IN_GRID, Text } from "../ui/text";

type Props = {
  month: string;
  today: string;
  entries: ShownEntry[];
  plannedDates: Set<string>;
  onOpen(date: string): void;
};

function DayCell({ date, month, today, entries, plannedDates, onOpen }: Props & { date: string }) {
  const { t } = useTranslation();
  const own = entries.filter((entry) => entry.workDate === date);
  const [status, hours, isPlanned] = [
    mostUrgentStatus(own),
    standingHours(counted(own)),
    plannedDates.has(date),
  ];
  const spoken = [
    showDate(date, "fullDay"),
    date === today && t("calendar.today"),
    hours && showHours(hours),
    status && t(`status.${status}`),
    isPlanned && t("calendar.planned"),
  ];
  const isInMonth = monthOf(date) === month;
  return (
    <Pressable
      role="button"
      testID={`day-${date}`}
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => onOpen(date)}
      className={clsx(
        // The edge is in the page's colour, so that days stand apart and each is still 44 wide to tap.
        "min-h-[60px] flex-1 items-center gap-0.5 rounded-field border py-1 active:opacity-70",
        date === today ? "border-brand" : "border-page",
        isInMonth && "bg-card",
      )}
    >
      <Text {...IN_GRID} kind="label" tone={isInMonth && date <= today ? "ink" : "quiet"}>
        {Number(date.slice(8))}
      </Text>
      <View className="flex-row items-center gap-0.5">
        {status && <StatusDot status={status} />}
        {isPlanned && <Icon name="plus-circle" colour={date <= today ? "brand" : "quiet"} size={16} />}
      </View>
      {hours > 0 && (
        <Text {...IN_GRID} kind="tiny">
          {showNumber(hours)}
        </Text>
      )}
    </Pressable>
  );
}

export function MonthGrid(props: Props) {
  const { t } = useTranslation();
  const weeks = weeksOfMonth(props.month);
  return (
    <View className="-mx-2.5 gap-1">
      <View aria-hidden className="flex-row border-b border-rule pb-1">
        {weeks[0]?.dates.map((date) => (
          <View key={date} className="flex-1">
            <Text {...IN_GRID} kind="tiny" tone="quiet">
              {showDate(date, "weekday")}
            </Text>
          </View>
        ))}
      </View>
      {weeks.map(({ number, dates }) => {
        const hours = standingHours(counted(props.entries.filter((entry) => dates.includes(entry.workDate))));
        return (
          <View key={number} className="gap-0.5">
            <View className="flex-row justify-between px-2.5">
              <Text kind="tiny" tone="quiet">
                {t("week.number", { number })}
              </Text>
              {hours > 0 && <Text kind="tiny">{showHours(hours)}</Text>}
            </View>
            <View className="flex-row">
              {dates.map((date) => (
                <DayCell key={date} date={date} {...props} />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
