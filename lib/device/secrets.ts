import * as SecureStore from "expo-secure-store";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Its keys allow only letters, digits, ".", "-" and "_".
const keyFor = (name: string) => name.replace(/[^a-z\d.-]/gi, (character) => `_${character.charCodeAt(0)}_`);

export const secrets = {
  getItem: (name: string) => SecureStore.getItemAsync(keyFor(name), OPTIONS),
  setItem: (name: string, value: string) => SecureStore.setItemAsync(keyFor(name), value, OPTIONS),
  removeItem: (name: string) => SecureStore.deleteItemAsync(keyFor(name), OPTIONS),
};
