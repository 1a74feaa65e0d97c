import { beforeEach, expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { authenticateAsync } from "expo-local-authentication";
import { getItemAsync } from "expo-secure-store";
import { placeWorker } from "./support/agency";
import { launch, launchAs, signInAs, tap } from "./support/app";
import { phone, setConnected } from "./support/phone";

const OFFER = "Unlock with face or fingerprint?";
const home = () => screen.findByText("No hours registered this month.");
const tokenReads = () => getItemAsync.mock.calls.filter(([key]) => key.endsWith("tokens"));

beforeEach(() => void placeWorker());

async function turnOn() {
  phone.enrolled = "BIOMETRIC_STRONG";
  await launchAs("freja");
  await screen.findByText(OFFER);
  await tap("Turn on");
  await home();
  authenticateAsync.mockClear();
  getItemAsync.mockClear();
}

test("biometrics unlock the app offline, with the passcode and weak sensors turned off", async () => {
  await turnOn();
  act(() => setConnected(false));
  await launch();
  await screen.findByLabelText("Previous month");
  expect(authenticateAsync.mock.calls).toMatchObject([
    [{ disableDeviceFallback: true, fallbackLabel: "", biometricsSecurityLevel: "strong" }],
  ]);
});

test.each(["authentication_failed", "not_enrolled"])(
  "%s falls back to the password, and releases no token",
  async (error) => {
    await turnOn();
    phone.biometricError = error;
    await launch();
    await screen.findByText("Biometric unlock did not work. Use your password.");
    expect(tokenReads()).toEqual([]);
    await signInAs("freja");
    await home();
  },
);

test("offline, a failed unlock can be tried again from the password form", async () => {
  await turnOn();
  act(() => setConnected(false));
  phone.biometricError = "authentication_failed";
  await launch();
  await screen.findByText("You are offline");
  phone.biometricError = undefined;
  await tap("Unlock with face or fingerprint");
  await screen.findByLabelText("Previous month");
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
});

test("a cancelled prompt leaves the app locked, with another try", async () => {
  await turnOn();
  phone.biometricError = "user_cancel";
  await launch();
  await screen.findByText("Use password");
  expect(tokenReads()).toEqual([]);
  phone.biometricError = undefined;
  await tap("Unlock");
  await home();
});

test("a declined offer is not made again, and nothing is locked", async () => {
  phone.enrolled = "BIOMETRIC_STRONG";
  await launchAs("freja");
  await tap("Not now");
  await launch();
  await home();
  expect(screen.queryByText(OFFER)).toBeNull();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each(["NONE", "SECRET", "BIOMETRIC_WEAK"])(
  "a phone whose security is %s gets no offer",
  async (enrolled) => {
    phone.enrolled = enrolled;
    await launchAs("freja");
    await home();
    expect(screen.queryByText(OFFER)).toBeNull();
  },
);
