import { beforeEach, expect, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { keepFile } from "@/lib/device/files";
import { signIn, signOut, startSession } from "@/lib/session/session";
import { useSession } from "@/lib/session/session-state";
import { credentials, elsewhere, placeWorker } from "./support/agency";
import { phone, setConnected } from "./support/phone";

const session = useSession.getState;
const keychainText = () => [...phone.keychain.values()].join();
const storageText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

let agency, refreshToken;
beforeEach(async () => {
  agency = placeWorker();
  await startSession();
  await signIn(credentials("freja"));
  [, refreshToken] = keychainText().match(/"refreshToken":"(.+?)"/);
});

test("tokens are kept in the secure store alone, and never move to another device", async () => {
  expect(await storageText()).toContain("Freja Holm");
  expect(await storageText()).not.toContain(refreshToken);
  for (const [, , options] of SecureStore.setItemAsync.mock.calls)
    expect(options).toEqual({ keychainAccessible: "this device only" });
});

test("a restart resumes the session, also offline", async () => {
  setConnected(false);
  useSession.setState({ phase: "starting" }, true);
  await startSession();
  expect(session()).toMatchObject({ phase: "signedIn", user: { username: "freja" } });
});

test("tokens that the keychain kept over a reinstall are ignored", async () => {
  await AsyncStorage.clear();
  await startSession();
  expect(session()).toMatchObject({ phase: "signedOut", companyCode: "" });
});

test("an offline sign-out wipes the phone at once, and reaches the server when it can", async () => {
  const tablet = await elsewhere("freja");
  keepFile("january", "payslip.pdf", "application/pdf", new Uint8Array(1));
  setConnected(false);
  await signOut();
  expect(session()).toMatchObject({ phase: "signedOut", companyCode: "FAKE1" });
  expect(await storageText()).not.toContain("Freja Holm");
  expect(phone.files.size).toBe(0);

  await startSession();
  expect(session().phase).toBe("signedOut");
  setConnected(true);
  await waitFor(async () => expect((await tablet.listDevices({})).items).toHaveLength(1));
  await waitFor(() => expect(keychainText()).not.toContain(`"${refreshToken}"`));
});

test("a slow reply to the last user is dropped", async () => {
  phone.server.switches.slowMs = 50;
  const profile = session()
    .api.profile()
    .catch((error) => error);
  await signOut();
  expect(await profile).toMatchObject({ reason: "dropped" });
});

test("a deactivation signs the user out at the next call, with the reason", async () => {
  agency.office.deactivate(agency.worker.id);
  await expect(session().api.profile()).rejects.toThrow("Account inactive");
  await waitFor(() => expect(session()).toMatchObject({ phase: "signedOut", notice: "account_inactive" }));
});

test("the connection is probed at our own server", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe("https://hours.example.test/api/health");
});
