import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/button";
import { Card, CardTitle, LinkCard } from "@/components/ui/card";
import { ListPage } from "@/components/ui/list-page";
import { PageTitle, Stepper } from "@/components/ui/page";
import { useNotificationSwitch } from "@/hooks/use-notifications";
import { useScreens, type Tabs } from "@/hooks/use-screens";
import { useWeekShifts } from "@/hooks/use-shifts";
import { useSignedIn, useToday } from "@/hooks/use-signed-in";
import { toast } from "@/lib/feedback";
import { dotted, showDate, showPeriod, showTimes } from "@/lib/i18n/format";
import { weekOf } from "@shared/rules/calendar";
import { daysAfter } from "@shared/rules/wall-clock";

export function Shifts({ route, navigation }: BottomTabScreenProps<Tabs, "shifts">) {
  const { t } = useTranslation();
  const screens = useScreens();
  const isCustomer = useSignedIn().user.role === "customer";
  const today = useToday();
  const week = weekOf(route.params?.date ?? today);
  const shifts = useWeekShifts(week);
  const bell = useNotificationSwitch("shiftReminders", (isOn) =>
    toast(t(isOn ? "shifts.bellOn" : "shifts.bellOff")),
  );

  const header = (
    <>
      <PageTitle title={t("tab.shifts")}>
        <IconButton
          label={t("shifts.bell")}
          icon={bell.isOn ? "bell" : "bell-off"}
          isOn={bell.isOn}
          onPress={() => bell.onChange(!bell.isOn)}
        />
      </PageTitle>
      <Stepper
        title={t("week.number", { number: week.number })}
        subtitle={showPeriod(week.monday, week.sunday)}
        labels={[t("week.previous"), t("week.next")]}
        onStep={(step) => navigation.setParams({ date: daysAfter(week.monday, step * 7) })}
      />
    </>
  );

  return (
    <ListPage
      list={shifts}
      header={header}
      empty={{ icon: "calendar", title: t("shifts.empty"), hint: t("shifts.emptyHint") }}
      renderRow={(shift) => {
        const title = (
          <CardTitle
            title={dotted(showDate(shift.workDate, "day"), showTimes(shift))}
            lines={[isCustomer && shift.workerName, dotted(shift.orderTitle, shift.site)]}
          />
        );
        return isCustomer ? (
          <LinkCard onPress={() => screens.navigate("Attendance", { shiftId: shift.id })}>{title}</LinkCard>
        ) : (
          <Card isSelected={shift.workDate === today}>{title}</Card>
        );
      }}
    />
  );
}
