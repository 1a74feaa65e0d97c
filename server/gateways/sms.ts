import { Refusal } from "@shared/errors";
import { MINUTE_MS, SIGN_IN_LIMITS } from "@shared/limits";
import { log } from "../config/log";
import type { Settings } from "../config/settings";

export type SmsGateway = (to: string, text: string) => Promise<void>;

export function kannelGateway(settings: Settings): SmsGateway | undefined {
  const { KANNEL_URL } = settings;
  if (!KANNEL_URL) return undefined;
  return async (to, text) => {
    const url = new URL(KANNEL_URL);
    const query = {
      username: settings.KANNEL_USERNAME,
      password: settings.KANNEL_PASSWORD,
      from: settings.SMS_SENDER,
      to,
      text,
      charset: "UTF-8",
      validity: String(SIGN_IN_LIMITS.codeWindowMs / MINUTE_MS),
    };
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    const reply = await fetch(url, { signal: AbortSignal.timeout(8000) }).catch(() => undefined);
    await reply?.body?.cancel();
    if (reply?.status === 202) return;
    log.error("The SMS gateway did not take the message", { status: reply?.status ?? "no answer" });
    throw new Refusal("unavailable", { message: "The SMS could not be sent; try again" });
  };
}
