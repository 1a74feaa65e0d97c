import { focusManager, onlineManager } from "@tanstack/react-query";
import type { Profile, SignInReply, Tokens } from "@shared/schemas/auth";
import { oneAtATime } from "@shared/turns";
import type { Api, SessionEnd } from "../api/api";
import { connect } from "../api/backend";
import { hasBiometrics } from "../device/biometrics";
import { deviceName } from "../device/device-name";
import { wipeFiles } from "../device/files";
import { watchNetwork } from "../device/network";
import { sessionData } from "../device/session-data";
import { speak } from "../i18n";
import { amendSession, enterPhase, useSession, type SessionState } from "./session-state";
import { queueSignOut, sendSignOuts } from "./sign-outs";
import { cacheKeyFor, stored, type Choices } from "./stored-session";

type SignedOut = Omit<Extract<SessionState, { phase: "signedOut" }>, "phase" | "companyCode">;

// One user's leaving is finished before the next one's arrival is stored.
const inTurn = oneAtATime();
let presence = new AbortController();

export async function showSignIn(details: SignedOut = {}): Promise<void> {
  enterPhase({ phase: "signedOut", companyCode: (await stored.companyCode.read()) ?? "", ...details });
}

/** Wipes all but the unsynced drafts and the choices, which wait for their owner. */
async function forgetUser(tellServer: boolean): Promise<void> {
  presence.abort();
  const user = await stored.profile.read();
  if (!user) return;
  const tokens = await stored.tokens(user).read();
  if (tokens && tellServer) await queueSignOut(tokens.refreshToken);
  await stored.tokens(user).erase();
  await sessionData.removeItem(cacheKeyFor(user));
  wipeFiles();
  await stored.profile.erase();
  void sendSignOuts();
}

export const signOut = (reason?: SessionEnd) =>
  inTurn(async () => {
    await forgetUser(reason === undefined);
    speak();
    await showSignIn({ notice: reason });
  });

async function enter(user: Profile, tokens: Tokens, isAfterPassword: boolean): Promise<void> {
  presence = new AbortController();
  const { signal } = presence;
  const api = connect({
    tokens,
    signal,
    onTokens: (renewed) =>
      inTurn(async () => (signal.aborted ? undefined : stored.tokens(user).write(renewed))),
    onEnd(reason) {
      if (signal.aborted) return;
      presence.abort();
      void signOut(reason);
    },
  });
  const choices = (await stored.choices(user).read()) ?? {};
  const offersBiometrics = isAfterPassword && choices.biometrics === undefined && (await hasBiometrics());
  speak(choices.language);
  enterPhase({ phase: "signedIn", user, api, signal, choices, offersBiometrics });
}

export const admit = ({ user, accessToken, refreshToken, deviceToken }: SignInReply) =>
  inTurn(async () => {
    // After a failed unlock, an earlier session is still stored here.
    await forgetUser(true);
    const tokens = { accessToken, refreshToken };
    await stored.tokens(user).write(tokens);
    await stored.profile.write(user);
    for (const name of [user.username, user.email]) {
      if (name && deviceToken) await stored.deviceToken(user.agency.companyCode, name).write(deviceToken);
    }
    await enter(user, tokens, true);
  });

export async function signIn(credentials: {
  companyCode: string;
  username: string;
  password: string;
}): Promise<void> {
  const { username } = credentials;
  const deviceToken = await stored.deviceToken(credentials.companyCode, username).read();
  const reply = await connect().signIn({
    ...credentials,
    deviceToken,
    deviceName: deviceName().slice(0, 100),
  });
  const { companyCode } = reply.user.agency;
  await stored.companyCode.write(companyCode);
  if (!reply.twoFactorRequired) return admit(reply);

  // These tokens are worth ten minutes, and are never stored.
  const api: Api = connect({ tokens: reply, onEnd: (notice) => void showSignIn({ username, notice }) });
  enterPhase({
    phase: "awaitingCode",
    method: reply.user.twoFactorMethod === "sms" ? "sms" : "totp",
    api,
    companyCode,
    username,
  });
}

/** Reads the stored tokens, which nothing does before an unlock has passed. */
export async function resume(user: Profile): Promise<void> {
  const tokens = await stored.tokens(user).read();
  await (tokens ? enter(user, tokens, false) : signOut());
}

export async function startSession(): Promise<void> {
  watchNetwork();
  for (const manager of [onlineManager, focusManager]) manager.subscribe(() => void sendSignOuts());
  void sendSignOuts();
  // iOS keeps the keychain over a reinstall. The profile goes, and without it no token is ever read.
  const user = await stored.profile.read();
  if (!user) return showSignIn();
  const choices = await stored.choices(user).read();
  if (!choices?.biometrics) return resume(user);
  speak(choices.language);
  enterPhase({ phase: "locked", user });
}

export const keepProfile = (user: Profile) =>
  inTurn(async () => {
    const state = useSession.getState();
    if (state.phase !== "signedIn" || state.user.id !== user.id) return;
    amendSession({ user });
    await stored.profile.write(user);
  });

export async function choose(change: Choices): Promise<void> {
  const state = useSession.getState();
  if (state.phase !== "signedIn") return;
  const choices = { ...state.choices, ...change };
  await stored.choices(state.user).write(choices);
  amendSession({ choices, offersBiometrics: false });
  speak(choices.language);
}
