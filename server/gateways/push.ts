import type { PushTarget } from "@shared/schemas/account";
import type { PushPlatform } from "@shared/vocabulary";
import type { Settings } from "../config/settings";

/** A phone shows one push for each `id`, so one that is sent again replaces itself. */
export type Push = { id: string; title: string; text: string; target: PushTarget };

export type PushOutcome =
  | { result: "sent" | "unregistered" }
  | { result: "refused"; reason: string }
  | { result: "retry"; afterSeconds?: number };

export type PushGateway = { send(token: string, push: Push): Promise<PushOutcome>; close?(): Promise<void> };

export type PushGateways = Partial<Record<PushPlatform, PushGateway>>;

export const isPassingFailure = (status: number) => status === 429 || status >= 500;

/** A platform without keys gets no pushes, and its library is never loaded. */
export async function openPushGateways(settings: Settings): Promise<PushGateways> {
  const { APNS_KEY_FILE: keyFile, FCM_SERVICE_ACCOUNT_FILE: accountFile } = settings;
  return {
    ios: keyFile ? (await import("./apns")).apnsGateway(keyFile, settings) : undefined,
    android: accountFile
      ? await (await import("./fcm")).fcmGateway(accountFile, settings.FCM_URL)
      : undefined,
  };
}
