import { jest } from "@jest/globals";
import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";
import { phone } from "./phone";

// Stand-ins for the libraries with native code. They read and write `phone`, and our own code runs on them.

const subscribe = (listeners, listener) => (
  listeners.add(listener),
  { remove: () => void listeners.delete(listener) }
);
const permission = (granted) => ({ granted, status: granted ? "granted" : "denied", canAskAgain: false });

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  getItemAsync: jest.fn(async (key) => phone.keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key) || value.length > 2048) throw new Error("The keychain takes no such item");
    phone.keychain.set(key, value);
  }),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => localAuthentication.SecurityLevel[phone.enrolled],
  authenticateAsync: jest.fn(async () =>
    phone.biometricError ? { success: false, error: phone.biometricError } : { success: true },
  ),
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    listener({ isConnected: phone.isConnected });
    return subscribe(phone.networkListeners, listener).remove;
  },
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get inside() {
    return [...phone.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.inside.length > 0;
  }
  get size() {
    return phone.files.get(this.uri).length;
  }
  create = () => this.write(new Uint8Array());
  write = (bytes) => void phone.files.set(this.uri, bytes);
  delete = () => this.inside.forEach((uri) => phone.files.delete(uri));
}
export const fileSystem = { File: Entry, Directory: Entry, Paths: { cache: "file:///cache" } };

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => permission((phone.hasPush = phone.allowsPush))),
  getPermissionsAsync: async () => permission(phone.hasPush),
  getDevicePushTokenAsync: async () => ({ data: "token-from-the-platform" }),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener: (listener) => subscribe(phone.tapListeners, listener),
  addNotificationReceivedListener: (listener) => subscribe(new Set(), listener),
  addPushTokenListener: (listener) => subscribe(new Set(), listener),
};

export const camera = {
  Camera: { requestCameraPermissionsAsync: async () => permission(phone.allowsCamera) },
  CameraView: function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({
        uri: `file:///cache/Camera/${++phone.photos}.heic`,
        width: 3024,
        height: 4032,
      }),
    }));
    useEffect(() => void onCameraReady?.(), [onCameraReady]);
    return <View testID="camera" />;
  },
};

/** The name of the result tells what was done to the picture. */
export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(source) {
      let size = "whole";
      const saveAsync = async ({ format }) => ({ uri: `${source}.${size}.${format}` });
      return {
        resize: (to) => (size = Object.entries(to).flat().join("-")),
        renderAsync: async () => ({ saveAsync }),
      };
    },
  },
};

export const PdfView = ({ source }) => <View testID="pdf" source={source} />;
