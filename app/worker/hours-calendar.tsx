import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Attention } from "@/components/hours/attention";
import { MonthGrid } from "@/components/hours/month-grid";
import { SubmitDrafts } from "@/components/hours/submit-drafts";
import { IssuedPasswordLink } from "@/components/settings/issued-password-link";
import { IconButton } from "@/components/ui/button";
import { Notice, Remark } from "@/components/ui/notice";
import { Page, PageTitle, Stepper } from "@/components/ui/page";
import { EmptyState, LoadState } from "@/components/ui/states";
import { Tiles } from "@/components/ui/tiles";
import { useMonthHours } from "@/hooks/use-hours";
import { useOwnAssignments } from "@/hooks/use-orders";
import { useScreens, type Tabs } from "@/hooks/use-screens";
import { useMonthShifts } from "@/hooks/use-shifts";
import { useSignedIn, useToday } from "@/hooks/use-signed-in";
import { counted } from "@/lib/drafts/shown-entries";
import { unregisteredShifts } from "@/lib/drafts/suggestion";
import { showDate, showHours, showNumber } from "@/lib/i18n/format";
import { hoursByStatus } from "@shared/rules/totals";
import { monthOf, monthsAfter } from "@shared/rules/wall-clock";

export function HoursCalendar({ route, navigation }: BottomTabScreenProps<Tabs, "hours">) {
  const { t } = useTranslation();
  const [{ user }, today, screens, client] = [useSignedIn(), useToday(), useScreens(), useQueryClient()];
  const month = route.params?.month ?? monthOf(today);
  const [{ query, entries }, { data: shifts = [] }] = [useMonthHours(month), useMonthShifts(month)];
  // Fetched here, so that a day opens at once and offline.
  useOwnAssignments();

  const own = entries.filter((entry) => monthOf(entry.workDate) === month);
  const totals = hoursByStatus(counted(own));
  const plannedDates = new Set(unregisteredShifts(shifts, entries).map((shift) => shift.workDate));
  const step = (by: number) => navigation.setParams({ month: monthsAfter(month, by) });
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-40, 40])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }, isCompleted) => isCompleted && step(translationX < 0 ? 1 : -1));

  return (
    <Page
      onRefresh={() => client.invalidateQueries()}
      header={
        <PageTitle title={t("tab.hours")} subtitle={user.fullName}>
          <IconButton
            icon="bar-chart-2"
            label={t("overview.title")}
            onPress={() => screens.navigate("HoursOverview")}
          />
        </PageTitle>
      }
    >
      <IssuedPasswordLink />
      <Stepper
        title={showDate(month, "month")}
        subtitle={totals.draft ? `${t("status.draft")}: ${showHours(totals.draft)}` : undefined}
        labels={[t("calendar.previous"), t("calendar.next")]}
        onStep={step}
      />
      <Tiles
        tiles={(["approved", "pending", "rejected"] as const).map((status) => ({
          label: t(`status.${status}`),
          figure: query.data ? showNumber(totals[status]) : "–",
        }))}
      />
      <Attention />
      <SubmitDrafts key={month} drafts={own.filter((entry) => entry.status === "draft")} />
      {query.isPaused && !query.data ? (
        <Notice tone="warning" icon="cloud-off" text={t("calendar.notCached")} />
      ) : (
        <LoadState query={query} />
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <MonthGrid
            month={month}
            today={today}
            entries={entries}
            plannedDates={plannedDates}
            onOpen={(date) => screens.navigate("DayEntry", { date })}
          />
        </View>
      </GestureDetector>
      {plannedDates.size > 0 && <Remark icon="plus-circle" tone="quiet" text={t("calendar.planned")} />}
      {query.data && !own.length && (
        <EmptyState icon="clock" title={t("calendar.empty")} hint={t("calendar.emptyHint")} />
      )}
    </Page>
  );
}
