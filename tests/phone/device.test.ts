import { expect, jest, test } from "@jest/globals";
import { notificationAsync } from "expo-haptics";
import { authenticateAsync } from "expo-local-authentication";
import * as Notifications from "expo-notifications";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { askBiometrics, hasBiometrics } from "@/lib/device/biometrics";
import { keepFile, keptFile, shareFile, wipeFiles } from "@/lib/device/files";
import { tapSuccess } from "@/lib/device/haptics";
import { askForPush, listenToPush, pushAddress } from "@/lib/device/push";
import { phone } from "./support/phone";

test.each([
  [undefined, "passed"],
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["lockout", "failed"],
  ["not_available", "failed"],
])("a biometric prompt that ends with %s has %s, and never offers the passcode", async (error, outcome) => {
  phone.biometricError = error;
  expect(await askBiometrics("Unlock", "Cancel")).toBe(outcome);
  expect(authenticateAsync.mock.lastCall).toMatchObject([
    { disableDeviceFallback: true, biometricsSecurityLevel: "strong" },
  ]);
});

test.each(["NONE", "SECRET", "BIOMETRIC_WEAK", "BIOMETRIC_STRONG"])(
  "only strong biometrics count: %s",
  async (level) => {
    phone.enrolled = level;
    expect(await hasBiometrics()).toBe(level === "BIOMETRIC_STRONG");
  },
);

test("there is no push address before permission, and then it is the platform's", async () => {
  expect(await pushAddress()).toBeUndefined();
  await askForPush("Shifts");
  expect(await pushAddress()).toEqual({ pushToken: "token-from-the-platform", pushPlatform: Platform.OS });
  expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

test("a tap on a push that names no known screen opens nothing", () => {
  const onTap = jest.fn();
  const stop = listenToPush({ onTap, onArrival: jest.fn(), onAddress: jest.fn() });
  for (const data of [null, { screen: "payroll" }, { screen: "hours", date: "soon" }, { screen: "expenses" }])
    phone.tapListeners.forEach((listener) => listener({ notification: { request: { content: { data } } } }));
  stop();
  expect(onTap.mock.calls).toEqual([[{ screen: "expenses" }]]);
  expect(phone.tapListeners.size).toBe(0);
});

test("a downloaded file is shared from the cache, and goes with the camera's copies in a wipe", async () => {
  const name = ["january", "payslip.pdf", "application/pdf"];
  keepFile(...name, new Uint8Array(1));
  await shareFile(keptFile(...name));
  expect(shareAsync.mock.lastCall).toMatchObject([
    "file:///cache/downloads/january/payslip.pdf",
    { mimeType: "application/pdf" },
  ]);
  phone.files.set("file:///cache/Camera/1.jpg", new Uint8Array(1));
  wipeFiles();
  expect([keptFile(...name), phone.files.size]).toEqual([undefined, 0]);
});

test("a phone without haptics fails nothing", async () => {
  notificationAsync.mockRejectedValueOnce(new Error("No engine"));
  tapSuccess();
  await new Promise(setImmediate);
  expect(notificationAsync.mock.calls).toEqual([["success"]]);
});
