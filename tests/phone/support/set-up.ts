import { beforeEach, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { resetPhone } from "./phone";

const mockLibrary = (name) => jest.requireActual("./libraries")[name];
const mockSize = (height) => () => ({ x: 0, y: 0, width: 400, height });

jest.mock("@/lib/api/backend", () => ({
  connect: (link) => jest.requireActual("./phone").phone.server.connect(link),
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@react-native-community/netinfo", () => mockLibrary("netInfo"));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: mockSize(900),
  measureFirstChildLayout: mockSize(900),
  measureItemLayout: mockSize(100),
}));
jest.mock("expo-camera", () => mockLibrary("camera"));
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { serverOrigin: "https://hours.example.test" } },
}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => mockLibrary("fileSystem"));
jest.mock("expo-haptics", () => ({
  notificationAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Success: "success" },
}));
jest.mock("expo-image-manipulator", () => mockLibrary("imageManipulator"));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => undefined), openURL: jest.fn() }));
jest.mock("expo-local-authentication", () => mockLibrary("localAuthentication"));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));
jest.mock("expo-notifications", () => mockLibrary("notifications"));
jest.mock("expo-secure-store", () => mockLibrary("secureStore"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("react-native-pdf", () => mockLibrary("PdfView"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// With a cold cache, React Native is compiled while a test waits for it.
configure({ asyncUtilTimeout: 60_000 });

// The cache is written up to a second late, which would put one test's lists on the next one's phone.
const timers = [];
timeoutManager.setTimeoutProvider({
  setTimeout(work, delay) {
    timers.push(setTimeout(work, delay));
    return timers.at(-1);
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (work, delay) => setInterval(work, delay),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  for (const timer of timers.splice(0)) clearTimeout(timer);
  jest.clearAllMocks();
  resetPhone();
  await AsyncStorage.clear();
});
