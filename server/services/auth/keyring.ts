import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import { SECOND_MS, SIGN_IN_LIMITS } from "@shared/limits";

export type Keyring = Awaited<ReturnType<typeof openKeyring>>;

export const randomToken = () => randomBytes(32).toString("base64url");

/** For tokens that are too long to guess, and so need no slow hash. */
export const tokenHash = (token: string) => createHash("sha256").update(token).digest("base64url");

export const isSameSecret = (a: string, b: string) =>
  timingSafeEqual(Buffer.from(tokenHash(a)), Buffer.from(tokenHash(b)));

/** Groups of four, without the characters that look alike on paper. */
export function readableCode(groups: number): string {
  const alphabet = "abcdefghjkmnpqrstuvwxyz23456789";
  const group = () => Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join("");
  return Array.from({ length: groups }, group).join("-");
}

/** Everything that depends on SECRET_KEY, with a derived key for each use. */
export async function openKeyring(secretKey: string, operatorKey: string) {
  const derive = (use: string) => Buffer.from(hkdfSync("sha256", secretKey, "", use, 32));
  const [sealKey, macKey] = [derive("seal"), derive("mac")];
  const jwtKey = await crypto.subtle.importKey(
    "raw",
    derive("jwt"),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  );
  // Only the signature check is remembered. The session itself is looked up on every call.
  const verified = new LRUCache<string, { sub: string; exp: number }>({ max: 10_000 });

  async function verify(token: string) {
    const claims = await jwtVerify<{ sub: string; exp: number }>(token, jwtKey, {
      algorithms: ["HS256"],
    }).then(
      ({ payload }) => payload,
      () => undefined,
    );
    verified.set(token, claims);
    return claims;
  }

  return {
    isOperatorKey: (key: string) => isSameSecret(key, operatorKey),

    mac: (...parts: string[]) =>
      createHmac("sha256", macKey).update(JSON.stringify(parts)).digest("base64url"),

    accessToken: (sessionId: string) =>
      new SignJWT()
        .setProtectedHeader({ alg: "HS256" })
        .setSubject(sessionId)
        .setExpirationTime(new Date(Date.now() + SIGN_IN_LIMITS.accessTokenMs))
        .sign(jwtKey),

    async sessionIdIn(accessToken: string): Promise<string | undefined> {
      const claims = verified.get(accessToken) ?? (await verify(accessToken));
      return claims && claims.exp * SECOND_MS > Date.now() ? claims.sub : undefined;
    },

    seal(secret: string, owner: string): string {
      const nonce = randomBytes(12);
      const cipher = createCipheriv("aes-256-gcm", sealKey, nonce).setAAD(Buffer.from(owner));
      const sealed = Buffer.concat([cipher.update(secret), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString("base64url");
    },

    unseal(sealed: string, owner: string): string {
      const bytes = Buffer.from(sealed, "base64url");
      const decipher = createDecipheriv("aes-256-gcm", sealKey, bytes.subarray(0, 12));
      decipher.setAAD(Buffer.from(owner)).setAuthTag(bytes.subarray(12, 28));
      return Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString();
    },
  };
}
