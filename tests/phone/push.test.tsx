import { beforeEach, expect, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { useSession } from "@/lib/session/session-state";
import { placeWorker } from "./support/agency";
import { launch, launchAs, openTab, tap } from "./support/app";
import { phone } from "./support/phone";

const prefs = () => useSession.getState().api.notificationPrefs();
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(async () => {
  placeWorker();
  await launchAs("freja");
  await screen.findByText("No hours registered this month.");
});

async function ringBell() {
  await openTab("Shifts");
  await tap("Shift notifications", "switch");
}

test("the bell asks for permission, and gives the server the platform's own token, never Expo's", async () => {
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await ringBell();
  await waitFor(async () =>
    expect(await prefs()).toMatchObject({ shiftReminders: true, pushToken: "token-from-the-platform" }),
  );
  expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
  expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === "android");
});

test("a denied permission leaves the bell off, and links to the system's settings", async () => {
  phone.allowsPush = false;
  await ringBell();
  await tap("Open system settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(await prefs()).toMatchObject({ shiftReminders: false, pushToken: null });
});

test.each([
  [{ screen: "shifts", date: "2026-03-04" }, "Week 10"],
  [{ screen: "hours", date: "2026-03-04" }, /4 March|March 2026/],
  [{ screen: "expenses" }, "No expenses here."],
])("a tap on a push about %j opens it", async (data, text) => {
  act(() => phone.tapListeners.forEach((listener) => listener(tapOn(data))));
  expect(await screen.findAllByText(text)).not.toEqual([]);
});

test("a tap that starts the app opens its screen, once", async () => {
  phone.lastTap = tapOn({ screen: "shifts", date: "2026-03-04" });
  await launch();
  await screen.findByText("Week 10");
  expect(phone.lastTap).toBeNull();
});

test("the month that a push opens has ISO weeks, so January 2027 begins in week 53", async () => {
  act(() =>
    phone.tapListeners.forEach((listener) => listener(tapOn({ screen: "hours", date: "2027-01-03" }))),
  );
  await screen.findByText("January 2027");
  const weeks = screen.getAllByText(/^Week/).map((label) => label.props.children);
  expect(weeks).toEqual(["Week 53", "Week 1", "Week 2", "Week 3", "Week 4"]);
});
