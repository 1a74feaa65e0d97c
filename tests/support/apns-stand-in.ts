import { execFileSync } from "node:child_process";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { createSecureServer } from "node:http2";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { jwtVerify } from "jose";

const [KEY_ID, TEAM_ID, TOPIC] = ["TESTKEY123", "TESTTEAM12", "test.example.timesheet"];

/** APNs' reasons, each with its HTTP status. */
const STATUSES = {
  BadCollapseId: 400,
  BadDeviceToken: 400,
  BadExpirationDate: 400,
  InvalidPushType: 400,
  TopicDisallowed: 400,
  ExpiredProviderToken: 403,
  InvalidProviderToken: 403,
  BadPath: 404,
  MethodNotAllowed: 405,
  Unregistered: 410,
  PayloadTooLarge: 413,
  TooManyRequests: 429,
  InternalServerError: 500,
  ServiceUnavailable: 503,
};

/** APNs on loopback, as HTTP/2 over TLS. Node reads NODE_EXTRA_CA_CERTS at start, so this serves processes. */
export async function startApnsStandIn() {
  const folder = await mkdtemp(join(tmpdir(), "timesheet-apns-"));
  const making =
    "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -keyout tls.key -out tls.crt";
  const naming = "-subj /CN=apns-stand-in -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", `${making} ${naming}`.split(" "), { cwd: folder, stdio: "pipe" });
  const [key, cert] = await Promise.all(["tls.key", "tls.crt"].map((name) => readFile(join(folder, name))));
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  await writeFile(join(folder, "key.p8"), privateKey.export({ type: "pkcs8", format: "pem" }));
  const [pushes, refusals, plannedFailures, connections] = [[], [], new Map(), new Set()];

  async function isSigned(authorization = "") {
    const expected = { algorithms: ["ES256"], issuer: TEAM_ID, maxTokenAge: "1h" };
    const verified = await jwtVerify(authorization.replace(/^bearer /, ""), publicKey, expected).catch(
      () => null,
    );
    return verified?.protectedHeader.kid === KEY_ID;
  }

  async function reasonToRefuse({ method, headers }, token, body) {
    if (method !== "POST") return "MethodNotAllowed";
    if (!token) return "BadPath";
    if (!(await isSigned(headers.authorization))) return "InvalidProviderToken";
    if (headers["apns-topic"] !== TOPIC) return "TopicDisallowed";
    if (headers["apns-push-type"] !== "alert") return "InvalidPushType";
    if (!/^\d{10}$/.test(headers["apns-expiration"])) return "BadExpirationDate";
    if (headers["apns-collapse-id"]?.length > 64) return "BadCollapseId";
    if (!/^[0-9a-f]{64}$/.test(token)) return "BadDeviceToken";
    if (Buffer.byteLength(body) > 4096) return "PayloadTooLarge";
    return plannedFailures.get(token)?.shift();
  }

  const server = createSecureServer({ key, cert }, async (request, response) => {
    const [, token] = /^\/3\/device\/(.+)$/.exec(request.url) ?? [];
    const body = await text(request);
    const reason = await reasonToRefuse(request, token, body);
    if (reason) {
      refusals.push({ token, reason });
      return response.writeHead(STATUSES[reason]).end(JSON.stringify({ reason }));
    }
    // Read as expo-notifications reads it.
    const { aps, body: target } = JSON.parse(body);
    const collapseId = request.headers["apns-collapse-id"];
    pushes.push({ token, title: aps.alert.title, text: aps.alert.body, target, collapseId });
    response.writeHead(200, { "apns-id": randomUUID() }).end();
  });
  server.on("session", (session) => connections.add(session)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const dropConnections = () => connections.forEach((session) => session.destroy());

  return {
    settings: {
      APNS_URL: `https://127.0.0.1:${server.address().port}`,
      APNS_KEY_FILE: join(folder, "key.p8"),
      APNS_KEY_ID: KEY_ID,
      APNS_TEAM_ID: TEAM_ID,
      APNS_TOPIC: TOPIC,
      NODE_EXTRA_CA_CERTS: join(folder, "tls.crt"),
    },
    pushesTo: (token) => pushes.filter((push) => push.token === token),
    refusalsOf: (token) => refusals.filter((refusal) => refusal.token === token).map(({ reason }) => reason),
    /** Answers the next sends to the token with these reasons, one each. */
    failNext: (token, reasons) => plannedFailures.set(token, [...reasons]),
    dropConnections,
    async stop() {
      server.close();
      dropConnections();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
