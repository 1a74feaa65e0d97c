import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
  type BottomTabNavigationProp,
} from "@react-navigation/bottom-tabs";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { usePush } from "@/hooks/use-notifications";
import { useInboxCounts } from "@/hooks/use-review";
import type { ScreenProps, Tabs } from "@/hooks/use-screens";
import { useSignedIn } from "@/hooks/use-signed-in";
import { monthOf } from "@shared/rules/wall-clock";
import type { PushTarget } from "@shared/schemas/account";
import { Settings } from "./common/settings";
import { Shifts } from "./common/shifts";
import { Approvals } from "./customer/approvals";
import { Orders } from "./customer/orders";
import { Expenses } from "./worker/expenses";
import { HoursCalendar } from "./worker/hours-calendar";
import { Payslips } from "./worker/payslips";
import { Profile } from "./worker/profile";

const Tab = createBottomTabNavigator<Tabs>();

const ICONS: Record<keyof Tabs, IconName> = {
  hours: "clock",
  expenses: "credit-card",
  payslips: "file-text",
  shifts: "calendar",
  profile: "user",
  orders: "briefcase",
  approvals: "check-square",
  settings: "settings",
};

function useTabOptions() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return ({ route }: { route: { name: keyof Tabs } }): BottomTabNavigationOptions => ({
    headerShown: false,
    title: t(`tab.${route.name}`),
    sceneStyle: { paddingTop: top },
    tabBarStyle: { height: 62 + bottom },
    // On web, a long label in a wide font takes room from the others.
    tabBarItemStyle: { minWidth: "auto" },
    tabBarLabelPosition: "below-icon",
    tabBarAccessibilityLabel: t(`tab.${route.name}`),
    tabBarBadgeStyle: { fontFamily: "System", fontSize: 12, fontWeight: "700", top: -4, end: -12 },
    // The bar cannot grow, so its labels follow the reader's setting only as far as they fit.
    tabBarLabel: ({ focused, children }) => (
      <Text
        kind="tiny"
        tone={focused ? "brand" : "quiet"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.25}
        className="web:max-w-none web:text-[12px]"
      >
        {children}
      </Text>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon name={ICONS[route.name]} colour={focused ? "brand" : "quiet"} size={22} />
    ),
  });
}

/** A tap on the tab that is open goes back to this month or week. */
const backToToday = ({ navigation }: { navigation: BottomTabNavigationProp<Tabs> }) => ({
  tabPress: () => navigation.isFocused() && navigation.replaceParams(undefined),
});

const WorkerTabs = () => (
  <Tab.Navigator screenOptions={useTabOptions()} screenListeners={backToToday}>
    <Tab.Screen name="hours" component={HoursCalendar} />
    <Tab.Screen name="expenses" component={Expenses} />
    <Tab.Screen name="payslips" component={Payslips} />
    <Tab.Screen name="shifts" component={Shifts} />
    <Tab.Screen name="profile" component={Profile} />
  </Tab.Navigator>
);

function CustomerTabs() {
  const { t } = useTranslation();
  const { data } = useInboxCounts();
  const count = data ? data.entries + data.expenses : 0;
  const waiting = {
    tabBarBadge: count,
    tabBarAccessibilityLabel: t("tab.waiting", { name: t("tab.approvals"), count }),
  };
  return (
    <Tab.Navigator screenOptions={useTabOptions()} screenListeners={backToToday}>
      <Tab.Screen name="orders" component={Orders} />
      <Tab.Screen name="approvals" component={Approvals} options={count ? waiting : {}} />
      <Tab.Screen name="shifts" component={Shifts} />
      <Tab.Screen name="settings">{() => <Settings isTab />}</Tab.Screen>
    </Tab.Navigator>
  );
}

export function HomeTabs({ navigation }: ScreenProps<"Home">) {
  const open = useCallback(
    (target: PushTarget) => {
      if (target.screen === "expenses") navigation.popTo("Home", { screen: "expenses" });
      else if (target.screen === "shifts")
        navigation.popTo("Home", { screen: "shifts", params: { date: target.date } });
      else navigation.popTo("Home", { screen: "hours", params: { month: monthOf(target.date) } });
    },
    [navigation],
  );
  usePush(open);
  return useSignedIn().user.role === "worker" ? <WorkerTabs /> : <CustomerTabs />;
}
