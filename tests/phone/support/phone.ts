import { createFake } from "@/lib/api/fake";

const asBought = () => ({
  server: createFake(),
  keychain: new Map(),
  files: new Map(),
  isConnected: true,
  enrolled: "NONE",
  biometricError: undefined,
  allowsCamera: true,
  allowsPush: true,
  hasPush: false,
  lastTap: null,
  photos: 0,
});

/** The phone under the app, and the server that it reaches. Each test gets new ones. */
export const phone = { ...asBought(), networkListeners: new Set(), tapListeners: new Set() };

export function setConnected(isConnected) {
  phone.isConnected = isConnected;
  phone.server.switches.offline = !isConnected;
  for (const listener of phone.networkListeners) listener({ isConnected });
}

export function resetPhone() {
  Object.assign(phone, asBought());
  setConnected(true);
}
