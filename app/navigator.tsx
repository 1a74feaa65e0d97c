import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/hooks/use-palette";
import type { Screens } from "@/hooks/use-screens";
import { showDate } from "@/lib/i18n/format";
import { HomeTabs } from "./home-tabs";
import { Devices } from "./common/devices";
import { EntryHistory } from "./common/entry-history";
import { FileViewer } from "./common/file-viewer";
import { Password } from "./common/password";
import { Privacy } from "./common/privacy";
import { Settings } from "./common/settings";
import { TwoFactor } from "./common/two-factor";
import { Attendance } from "./customer/attendance";
import { CandidateReview } from "./customer/candidate-review";
import { Decided } from "./customer/decided";
import { OrderDetail } from "./customer/order-detail";
import { CvEntryForm } from "./worker/cv-entry-form";
import { DayEntry } from "./worker/day-entry";
import { DocumentForm } from "./worker/document-form";
import { ExpenseForm } from "./worker/expense-form";
import { HoursOverview } from "./worker/hours-overview";
import { ProfileForm } from "./worker/profile-form";

const Stack = createNativeStackNavigator<Screens>();

export function Navigator() {
  const { t } = useTranslation();
  const [{ brand, page, ink, rule, rejected }, { bottom }] = [usePalette(), useSafeAreaInsets()];
  const colors = {
    primary: brand,
    background: page,
    card: page,
    text: ink,
    border: rule,
    notification: rejected,
  };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, dark: useColorScheme() === "dark", colors }}>
      <Stack.Navigator
        screenOptions={{
          headerBackTitle: t("back"),
          headerTitleStyle: { fontFamily: "System", fontWeight: "800" },
          contentStyle: { paddingBottom: bottom },
        }}
      >
        <Stack.Screen
          name="Home"
          component={HomeTabs}
          options={{ title: t("appName"), headerShown: false, contentStyle: {} }}
        />
        <Stack.Screen
          name="DayEntry"
          component={DayEntry}
          options={({ route }) => ({ title: showDate(route.params.date, "fullDay") })}
        />
        <Stack.Screen name="EntryHistory" component={EntryHistory} options={{ title: t("history.title") }} />
        <Stack.Screen
          name="HoursOverview"
          component={HoursOverview}
          options={{ title: t("overview.title") }}
        />
        <Stack.Screen
          name="ExpenseForm"
          component={ExpenseForm}
          options={({ route }) => ({ title: t(route.params.expense ? "expenses.edit" : "expenses.add") })}
        />
        <Stack.Screen
          name="FileViewer"
          component={FileViewer}
          options={({ route }) => ({ title: route.params.title })}
        />
        <Stack.Screen name="ProfileForm" component={ProfileForm} options={{ title: t("profile.details") }} />
        <Stack.Screen
          name="CvEntryForm"
          component={CvEntryForm}
          options={({ route }) => ({ title: t(`cv.${route.params.kind}`) })}
        />
        <Stack.Screen name="DocumentForm" component={DocumentForm} options={{ title: t("documents.one") }} />
        <Stack.Screen name="Decided" component={Decided} options={{ title: t("decided.title") }} />
        <Stack.Screen name="OrderDetail" component={OrderDetail} options={{ title: t("orders.one") }} />
        <Stack.Screen
          name="CandidateReview"
          component={CandidateReview}
          options={{ title: t("status.candidate") }}
        />
        <Stack.Screen name="Attendance" component={Attendance} options={{ title: t("attendance.title") }} />
        <Stack.Screen name="Settings" options={{ title: t("tab.settings") }}>
          {() => <Settings />}
        </Stack.Screen>
        <Stack.Screen name="Password" component={Password} options={{ title: t("password.title") }} />
        <Stack.Screen name="TwoFactor" component={TwoFactor} options={{ title: t("twoFactor.heading") }} />
        <Stack.Screen name="Devices" component={Devices} options={{ title: t("devices.title") }} />
        <Stack.Screen name="Privacy" component={Privacy} options={{ title: t("privacy.title") }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
