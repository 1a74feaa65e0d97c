import { beforeEach, expect, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { signOut } from "@/lib/session/session";
import { elsewhere, PASSWORD, placeWorker } from "./support/agency";
import { fillIn, launch, launchAs, openTab, signInAs, tap } from "./support/app";
import { setConnected } from "./support/phone";

const NIGHT_SHIFT = { Start: "2200", End: "6", "Break (min)": "30" };
const onServer = async () => (await (await elsewhere("freja")).listOwnHours({})).items;

beforeEach(() => void placeWorker());

test("a worker submits a night shift and the customer approves it, each with a haptic tap", async () => {
  await launchAs("freja");
  await tap(/Today/);
  await fillIn(NIGHT_SHIFT);
  await screen.findByText("Ends the next day");
  await tap("Submit");
  await screen.findByText("7.50 h submitted");
  expect(notificationAsync.mock.calls).toEqual([["success"]]);

  await act(() => signOut());
  await signInAs("karen");
  await openTab("Approvals");
  await tap(/^Approve/);
  await screen.findByText("Approved");
  await waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(2));
  expect(await onServer()).toMatchObject([{ hours: 7.5, status: "approved" }]);
});

test("a draft saved offline survives a restart, and syncs when the connection is back", async () => {
  await launchAs("freja");
  await tap(/Today/);
  await fillIn(NIGHT_SHIFT);
  act(() => setConnected(false));
  await tap("Save as draft");
  await launch();
  await screen.findByText("1 change is only on this device");
  act(() => setConnected(true));
  await waitFor(() => expect(screen.queryByText("1 change is only on this device")).toBeNull());
  expect(await onServer()).toMatchObject([{ hours: 7.5, status: "draft" }]);
});

test("the sign-in form has autofill hints, and its keyboard's keys lead through it", async () => {
  await launch();
  await fillIn({ "Company code": "fake1", "Username or e-mail": "freja", Password: PASSWORD });
  const field = screen.getByLabelText;
  expect(field("Company code").props).toMatchObject({
    autoCapitalize: "characters",
    autoCorrect: false,
    returnKeyType: "next",
  });
  expect(field("Username or e-mail").props).toMatchObject({
    autoComplete: "username",
    autoCapitalize: "none",
    returnKeyType: "next",
  });
  expect(field("Password").props).toMatchObject({
    autoComplete: "current-password",
    secureTextEntry: true,
    returnKeyType: "go",
  });
  fireEvent(field("Password"), "submitEditing");
  await screen.findByText("No hours registered this month.");
});
