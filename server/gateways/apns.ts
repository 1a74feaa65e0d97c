import apn from "@parse/node-apn";
import { HOUR_MS, LIMITS, SECOND_MS } from "@shared/limits";
import { StartError, type Settings } from "../config/settings";
import { isPassingFailure, type PushGateway } from "./push";

function openProvider(keyFile: string, settings: Settings) {
  const { hostname, port } = new URL(settings.APNS_URL);
  try {
    return new apn.Provider({
      token: { key: keyFile, keyId: settings.APNS_KEY_ID, teamId: settings.APNS_TEAM_ID },
      address: hostname,
      port: Number(port || 443),
      // The library retries without a pause. The queue backs off instead.
      connectionRetryLimit: 0,
    });
  } catch {
    throw new StartError("APNS_KEY_FILE: must be the path of a .p8 key");
  }
}

export function apnsGateway(keyFile: string, settings: Settings): PushGateway {
  const provider = openProvider(keyFile, settings);
  return {
    async send(token, { id, title, text, target }) {
      const notification = new apn.Notification({
        topic: settings.APNS_TOPIC,
        pushType: "alert",
        collapseId: id,
        alert: { title, body: text },
        sound: "default",
        expiry: Math.floor((Date.now() + LIMITS.reminderHours * HOUR_MS) / SECOND_MS),
        // expo-notifications reads the app's data from "body".
        payload: { body: target },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return { result: "sent" };
      const [status, reason] = [Number(failure.status), failure.response?.reason];
      if (status === 410) return { result: "unregistered" };
      // A lost connection has no reason, nor has an expired token, which the library has by now renewed.
      if (!reason || isPassingFailure(status)) return { result: "retry" };
      return { result: "refused", reason };
    },
    close: () => provider.shutdown(),
  };
}
