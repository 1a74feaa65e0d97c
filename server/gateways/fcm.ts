import { readFile } from "node:fs/promises";
import { importPKCS8, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import * as z from "zod";
import { LIMITS, MINUTE_MS, SECOND_MS } from "@shared/limits";
import { PUSH_CHANNEL } from "@shared/vocabulary";
import { log } from "../config/log";
import { StartError } from "../config/settings";
import { isPassingFailure, type PushGateway } from "./push";

const SCOPE = "https://www.googleapis.com/auth/firebase.messaging";

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const grant = z.object({ access_token: z.string() });
const failure = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

async function readAccount(file: string) {
  try {
    const account = serviceAccount.parse(JSON.parse(await readFile(file, "utf8")));
    return { ...account, key: await importPKCS8(account.private_key, "RS256") };
  } catch {
    throw new StartError("FCM_SERVICE_ACCOUNT_FILE: must be the path of a service account's JSON key");
  }
}

const post = (url: string | URL, body: string | URLSearchParams, headers?: Record<string, string>) =>
  fetch(url, { method: "POST", body, headers, signal: AbortSignal.timeout(10_000) });

/** Retry-After is a number of seconds or a date. */
function secondsToWait(reply: Response): number | undefined {
  const given = reply.headers.get("retry-after") ?? "";
  return Number(given) || (Date.parse(given) - Date.now()) / SECOND_MS || undefined;
}

export async function fcmGateway(accountFile: string, origin: string): Promise<PushGateway> {
  const account = await readAccount(accountFile);
  const sendUrl = new URL(`/v1/projects/${account.project_id}/messages:send`, origin);

  // Google's tokens last an hour. The cache also makes simultaneous sends share one request.
  const bearer = new LRUCache<"token", string>({
    max: 1,
    ttl: 50 * MINUTE_MS,
    async fetchMethod() {
      const assertion = await new SignJWT({ scope: SCOPE })
        .setProtectedHeader({ alg: "RS256", typ: "JWT" })
        .setIssuer(account.client_email)
        .setAudience(account.token_uri)
        .setIssuedAt()
        .setExpirationTime("1h")
        .sign(account.key);
      const form = new URLSearchParams({
        grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        assertion,
      });
      const reply = await post(account.token_uri, form);
      if (!reply.ok)
        log.error("FCM_SERVICE_ACCOUNT_FILE: the key got no access token", { status: reply.status });
      return grant.parse(await reply.json()).access_token;
    },
  });

  return {
    async send(token, { id, title, text, target }) {
      // These are the names that expo-notifications reads.
      const data = { title, message: text, body: JSON.stringify(target), channelId: PUSH_CHANNEL, tag: id };
      const android = { priority: "HIGH", ttl: `${LIMITS.reminderHours * 3600}s` };
      const reply = await post(sendUrl, JSON.stringify({ message: { token, data, android } }), {
        authorization: `Bearer ${await bearer.fetch("token")}`,
        "content-type": "application/json",
      });
      const body = await reply.text();
      if (reply.ok) return { result: "sent" };
      if (reply.status === 401) bearer.clear();
      if (reply.status === 401 || isPassingFailure(reply.status)) {
        return { result: "retry", afterSeconds: secondsToWait(reply) };
      }
      const { status, details } = failure.parse(JSON.parse(body)).error;
      const reason = details.find(({ errorCode }) => errorCode)?.errorCode ?? status;
      return reason === "UNREGISTERED" ? { result: "unregistered" } : { result: "refused", reason };
    },
  };
}
