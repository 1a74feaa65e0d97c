import AsyncStorage from "@react-native-async-storage/async-storage";
import { SERVER_ORIGIN } from "@/constants/server";
import { normalCompanyCode, normalSignInName } from "@shared/rules/sign-in";
import type { Profile, Tokens } from "@shared/schemas/auth";
import type { Language } from "@shared/vocabulary";
import { secrets } from "../device/secrets";
import { sessionData } from "../device/session-data";

type Storage = Pick<typeof secrets, "getItem" | "setItem" | "removeItem">;

const VERSION = 1;

/** One versioned value. What cannot be read counts as absent: at worst the user signs in again. */
function slot<Value>(storage: Storage, key: string) {
  return {
    async read(): Promise<Value | undefined> {
      try {
        const stored = JSON.parse((await storage.getItem(key)) ?? "") as { version: number; value: Value };
        return stored.version === VERSION ? stored.value : undefined;
      } catch {
        return undefined;
      }
    },
    write: (value: Value) => storage.setItem(key, JSON.stringify({ version: VERSION, value })),
    erase: () => storage.removeItem(key),
  };
}

/** Begins the key of everything that is stored for a user. */
export const scopeFor = (user: { id: string }) => `${SERVER_ORIGIN} ${user.id}`;

export const cacheKeyFor = (user: { id: string }) => `${scopeFor(user)} lists`;

export type Choices = { language?: Language; biometrics?: boolean };

export const stored = {
  companyCode: slot<string>(AsyncStorage, `${SERVER_ORIGIN} company code`),
  profile: slot<Profile>(sessionData, `${SERVER_ORIGIN} profile`),
  /** The refresh tokens of sessions that the server has yet to hear are over. */
  signOuts: slot<string[]>(secrets, `${SERVER_ORIGIN} sign-outs`),
  tokens: (user: { id: string }) => slot<Tokens>(secrets, `${scopeFor(user)} tokens`),
  choices: (user: { id: string }) => slot<Choices>(AsyncStorage, `${scopeFor(user)} choices`),
  deviceToken: (companyCode: string, name: string) =>
    slot<string>(
      secrets,
      `${SERVER_ORIGIN} ${normalCompanyCode(companyCode)} ${normalSignInName(name)} device`,
    ),
};
