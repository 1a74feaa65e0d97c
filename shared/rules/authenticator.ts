import { Secret, TOTP } from "otpauth";

// Longer names would not fit in a QR code once they are percent-encoded.
const shortened = (name: string) => [...name].slice(0, 64).join("");

export function newAuthenticator(issuer: string, label: string): { secret: string; otpauthUrl: string } {
  const secret = new Secret({ size: 20 });
  const totp = new TOTP({ issuer: shortened(issuer), label: shortened(label), secret });
  return { secret: secret.base32, otpauthUrl: totp.toString() };
}

/** The 30-second step of a right code. One step of drift is allowed, and no step works twice. */
export function authenticatorStep(
  secret: string,
  code: string,
  lastStep: number,
  now: Date,
): number | undefined {
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const drift = /^\d+$/.test(code) ? totp.validate({ token: code, timestamp, window: 1 }) : null;
  const step = drift === null ? 0 : totp.counter({ timestamp }) + drift;
  return step > lastStep ? step : undefined;
}
