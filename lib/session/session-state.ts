import { create } from "zustand";
import type { Profile } from "@shared/schemas/auth";
import type { Api, SessionEnd } from "../api/api";
import type { Choices } from "./stored-session";

/** `signal` is aborted when the user leaves, and nothing of theirs is stored or shown after that. */
export type SignedIn = {
  phase: "signedIn";
  user: Profile;
  api: Api;
  signal: AbortSignal;
  choices: Choices;
  offersBiometrics: boolean;
};

export type SessionState =
  | { phase: "starting" }
  | {
      phase: "signedOut";
      companyCode: string;
      username?: string;
      notice?: SessionEnd | "biometrics_failed";
      /** Whose session is still stored, and can be unlocked after all. */
      lockedUser?: Profile;
    }
  | { phase: "awaitingCode"; method: "totp" | "sms"; api: Api; companyCode: string; username: string }
  | { phase: "locked"; user: Profile }
  | SignedIn;

export const useSession = create<SessionState>(() => ({ phase: "starting" }));

export const enterPhase = (state: SessionState) => useSession.setState(state, true);

export function amendSession(change: Partial<Pick<SignedIn, "user" | "choices" | "offersBiometrics">>): void {
  const state = useSession.getState();
  if (state.phase === "signedIn") enterPhase({ ...state, ...change });
}
