import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { jwtVerify } from "jose";
import * as z from "zod";

const PROJECT = "timesheet-test";
const ACCOUNT = `push@${PROJECT}.example.test`;

/** FCM's error codes, each with its HTTP status and Google's general name for that. */
const ERRORS = {
  INVALID_ARGUMENT: [400, "INVALID_ARGUMENT"],
  SENDER_ID_MISMATCH: [403, "PERMISSION_DENIED"],
  UNREGISTERED: [404, "NOT_FOUND"],
  QUOTA_EXCEEDED: [429, "RESOURCE_EXHAUSTED"],
  INTERNAL: [500, "INTERNAL"],
  UNAVAILABLE: [503, "UNAVAILABLE"],
};

const sendRequest = z.strictObject({
  message: z.strictObject({
    token: z.string().min(1),
    data: z.record(z.string(), z.string()).refine((data) => Buffer.byteLength(JSON.stringify(data)) <= 4096),
    android: z.strictObject({ priority: z.enum(["NORMAL", "HIGH"]), ttl: z.string().regex(/^\d+s$/) }),
  }),
});

function failure(errorCode, retryAfter) {
  const [code, status] = ERRORS[errorCode];
  const details = [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }];
  return [
    code,
    { error: { code, message: errorCode, status, details } },
    retryAfter && { "retry-after": retryAfter },
  ];
}

/** FCM HTTP v1 and its OAuth endpoint on loopback. `settings` points a server at it. */
export async function startFcmStandIn() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const [pushes, triedTags, grants, plannedFailures] = [[], [], [], new Map()];

  async function grant(body) {
    const form = new URLSearchParams(body);
    const expected = { algorithms: ["RS256"], issuer: ACCOUNT, audience: tokenUri, maxTokenAge: "1h" };
    const { payload } = await jwtVerify(form.get("assertion"), publicKey, expected).catch(() => ({}));
    const isValid =
      form.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
      payload?.scope === "https://www.googleapis.com/auth/firebase.messaging" &&
      payload.exp - payload.iat <= 3600;
    if (!isValid) return [400, { error: "invalid_grant" }];
    grants.push(randomUUID());
    return [200, { access_token: grants.at(-1), token_type: "Bearer", expires_in: 3599 }];
  }

  function send(headers, body) {
    if (!grants.some((token) => headers.authorization === `Bearer ${token}`))
      return [401, { error: { code: 401, message: "Invalid credentials", status: "UNAUTHENTICATED" } }];
    const message =
      headers["content-type"] === "application/json" && sendRequest.safeParse(JSON.parse(body)).data?.message;
    if (!message) return failure("INVALID_ARGUMENT");
    const { token, data } = message;
    const planned = plannedFailures.get(token)?.shift();
    triedTags.push(data.tag);
    if (planned) return planned;
    // Read as expo-notifications reads it.
    pushes.push({
      token,
      title: data.title,
      text: data.message,
      target: JSON.parse(data.body),
      channel: data.channelId,
      tag: data.tag,
    });
    return [200, { name: `projects/${PROJECT}/messages/${pushes.length}` }];
  }

  const server = createServer(async (request, response) => {
    const routes = {
      "POST /token": grant,
      [`POST /v1/projects/${PROJECT}/messages:send`]: (body) => send(request.headers, body),
    };
    const answer = routes[`${request.method} ${request.url}`] ?? (() => [404, {}]);
    const [status, body, headers] = await text(request)
      .then(answer)
      .catch(() => failure("INVALID_ARGUMENT"));
    response.writeHead(status, { "content-type": "application/json", ...headers }).end(JSON.stringify(body));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${server.address().port}`;
  const tokenUri = `${origin}/token`;

  const folder = await mkdtemp(join(tmpdir(), "timesheet-fcm-"));
  const accountFile = join(folder, "service-account.json");
  const private_key = privateKey.export({ type: "pkcs8", format: "pem" });
  await writeFile(
    accountFile,
    JSON.stringify({ project_id: PROJECT, client_email: ACCOUNT, private_key, token_uri: tokenUri }),
  );

  return {
    settings: { FCM_SERVICE_ACCOUNT_FILE: accountFile, FCM_URL: origin },
    /** What reached a device, oldest first: token, title, text, target, channel and tag. */
    pushes,
    pushesTo: (token) => pushes.filter((push) => push.token === token),
    /** The tag of every send, whether it got through or not. */
    triedTags,
    /** The access tokens that work. Emptying the list revokes them. */
    grants,
    /** Answers the next sends to the token with these error codes, one each. */
    failNext: (token, errorCodes, retryAfter) =>
      plannedFailures.set(
        token,
        errorCodes.map((code) => failure(code, retryAfter)),
      ),
    async stop() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
