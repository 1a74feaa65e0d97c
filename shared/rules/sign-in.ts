import { Refusal } from "../errors";
import { DAY_MS, LIMITS, SECOND_MS, SIGN_IN_LIMITS } from "../limits";
import type { Profile } from "../schemas/auth";

export const COMPANY_CODE = /^[A-Z0-9]{2,20}$/;

export const normalCompanyCode = (typed: string) => typed.trim().toUpperCase();

export const normalSignInName = (typed: string) => typed.trim().normalize("NFC").toLowerCase();

export const normalPassword = (typed: string) => typed.normalize("NFC");

/** Codes are pasted with spaces, and recovery codes are written with dashes. */
export const normalCode = (typed: string) => typed.replace(/[\s-]/g, "").toUpperCase();

export function checkPasswordLength(password: string, field: string): void {
  const { length } = [...normalPassword(password)];
  if (length < LIMITS.passwordLength.min || length > LIMITS.passwordLength.max) {
    throw new Refusal("password_length", { field });
  }
}

/** The number in international form. Eight digits alone are Danish. */
export function checkedMobileNumber(typed: string | null | undefined): string {
  const compact = (typed ?? "").replace(/[\s()-]/g, "").replace(/^00/, "+");
  const number = /^\d{8}$/.test(compact) ? `+45${compact}` : compact;
  if (/^\+[1-9]\d{7,14}$/.test(number)) return number;
  throw new Refusal("invalid_input", {
    field: "phone",
    message: "phone: Must be a number such as +45 20 00 00 00",
  });
}

export const tooManyAttempts = (waitMs: number) =>
  new Refusal("too_many_attempts", { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / SECOND_MS)) });

/** What a sign-in shows of the profile until the two-factor code has passed. */
export const withoutPersonalFields = (profile: Profile): Profile => ({
  ...profile,
  username: "",
  fullName: "",
  email: null,
  phone: null,
  address: null,
  summary: null,
  employeeNumber: null,
  customerCompanyId: null,
  companyName: null,
});

export type CodeAttempts = { wrongCodes: number; lockedUntil: string | null };

export const NO_CODE_ATTEMPTS: CodeAttempts = { wrongCodes: 0, lockedUntil: null };

export function checkUnlocked({ lockedUntil }: CodeAttempts, now: Date): void {
  const waitMs = lockedUntil ? Date.parse(lockedUntil) - now.getTime() : 0;
  if (waitMs > 0) throw tooManyAttempts(waitMs);
}

/** Counts a wrong code. The fifth locks the account, and the count starts over after the lock. */
export function countWrongCode(attempts: CodeAttempts, now: Date): [CodeAttempts, Refusal] {
  const wrongCodes = attempts.wrongCodes + 1;
  if (wrongCodes < SIGN_IN_LIMITS.wrongCodes) {
    return [{ wrongCodes, lockedUntil: null }, new Refusal("wrong_code", { field: "code" })];
  }
  const lockedUntil = new Date(now.getTime() + SIGN_IN_LIMITS.codeLockMs).toISOString();
  return [{ wrongCodes: 0, lockedUntil }, tooManyAttempts(SIGN_IN_LIMITS.codeLockMs)];
}

/** Adds an SMS to the times of those sent in the last day, if the pause and the daily cap allow it. */
export function countSms(sentAt: readonly number[], now: Date): number[] {
  const recent = sentAt.filter((time) => time > now.getTime() - DAY_MS);
  const pauseEnds = (recent.at(-1) ?? 0) + SIGN_IN_LIMITS.smsResendMs;
  const capEnds = (recent.at(-SIGN_IN_LIMITS.smsPerDay) ?? 0) + DAY_MS;
  const waitMs = Math.max(pauseEnds, capEnds) - now.getTime();
  if (waitMs > 0) throw tooManyAttempts(waitMs);
  return [...recent, now.getTime()];
}
