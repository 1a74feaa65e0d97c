import { dictionary } from "@zxcvbn-ts/language-common";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { isRefusal, orRefusal } from "@shared/errors";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@shared/limits";
import { authenticatorStep, newAuthenticator } from "@shared/rules/authenticator";
import { checkNewPassword } from "@shared/rules/passwords";
import {
  checkedMobileNumber,
  checkUnlocked,
  countSms,
  countWrongCode,
  NO_CODE_ATTEMPTS,
} from "@shared/rules/sign-in";
import { forAll, verdict } from "../support/rules";

describe("a new password", () => {
  const judged = (password) => verdict(() => checkNewPassword(password, "password"));
  const ofLength = (length) => "blå hest på vej ".repeat(9).slice(0, length);

  test("is 8 to 128 characters, however they are encoded", () => {
    for (const form of ["NFC", "NFD"]) {
      const verdicts = [7, 8, 128, 129].map((length) => judged(ofLength(length).normalize(form)));
      expect(verdicts).toEqual(["password_length", "accepted", "accepted", "password_length"]);
    }
    expect(judged("🐴🚜🌙🔑")).toBe("password_length");
  });

  test.each([
    "password",
    "PASSWORD1",
    "qwertyuiop",
    "Adgangskode",
    "aaaaaaaa",
    "abcabcabc",
    "23456789",
    "87654321",
    "        ",
  ])("cannot be %j", (password) => expect(judged(password)).toBe("password_common"));

  test("is checked against more than 3,000 common ones that are long enough", () => {
    const longEnough = dictionary["passwords-common"].filter(({ length }) => length >= 8);
    expect(longEnough.length).toBeGreaterThan(3000);
    expect(new Set(longEnough.map(judged))).toEqual(new Set(["password_common"]));
  });

  test.each(["hestetraktor", "90417263", "ÆØÅ ÆØÅ 7"])("needs no mix of characters: %j", (password) =>
    expect(judged(password)).toBe("accepted"),
  );
});

describe("a mobile number", () => {
  test.each([
    ["20 30 40 50", "+4520304050"],
    ["+45 20-30-40-50", "+4520304050"],
    ["0045 20304050", "+4520304050"],
    ["(+48) 512 345 678", "+48512345678"],
  ])("%s is %s", (typed, number) => expect(checkedMobileNumber(typed)).toBe(number));

  test.each([
    null,
    "",
    "2030405",
    "512345678",
    "+0 20304050",
    "+4520304050 +4520304051",
    "+45 20304050&to=1",
  ])("%j is refused", (typed) => expect(verdict(() => checkedMobileNumber(typed))).toBe("invalid_input"));
});

describe("an authenticator", () => {
  // The SHA-1 key of RFC 6238's test vectors, "12345678901234567890".
  const SECRET = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ";
  const stepOf = (code, seconds, lastStep = 0) =>
    authenticatorStep(SECRET, code, lastStep, new Date(seconds * 1000));

  test.each([
    [59, "287082"],
    [1_111_111_109, "081804"],
    [1_234_567_890, "005924"],
    [2_000_000_000, "279037"],
  ])("at %i s takes %s, once", (seconds, code) => {
    const step = Math.floor(seconds / 30);
    expect([stepOf(code, seconds), stepOf(code, seconds + 30)]).toEqual([step, step]);
    expect([stepOf(code, seconds, step), stepOf(code, seconds + 60)]).toEqual([undefined, undefined]);
  });

  test.each(["5924", "0005924", "", "００５９２４", "00592æ"])("refuses %j for 005924", (code) => {
    expect(stepOf(code, 1_234_567_890)).toBeUndefined();
  });

  test("gets a link in which names stay names", () => {
    const { secret, otpauthUrl } = newAuthenticator("A&B?secret=X", "søren#1");
    const { searchParams, pathname } = new URL(otpauthUrl);
    expect([searchParams.getAll("secret"), searchParams.get("issuer")]).toEqual([[secret], "A&B?secret=X"]);
    expect(decodeURIComponent(pathname)).toBe("/A&B?secret=X:søren#1");
  });
});

/** The moments of tries that come after pauses of any length, with the boundaries well covered. */
const triesWithPauses = (...pauses) =>
  fc.array(fc.constantFrom(...pauses), { minLength: 10, maxLength: 60, size: "max" }).map((list) => {
    let now = Date.UTC(2026, 0, 5);
    return list.map((pause) => new Date((now += pause)));
  });

test("however wrong codes are timed, each fifth is followed by 15 minutes with no guess", () => {
  forAll(triesWithPauses(0, 1, MINUTE_MS, 15 * MINUTE_MS - 1), (tries) => {
    let attempts = NO_CODE_ATTEMPTS;
    const guesses = [];
    for (const now of tries) {
      const isLocked = guesses.length % 5 === 0 && now - guesses.at(-1) < 15 * MINUTE_MS;
      expect(verdict(() => checkUnlocked(attempts, now))).toBe(isLocked ? "too_many_attempts" : "accepted");
      if (isLocked) continue;
      [attempts] = countWrongCode(attempts, now);
      guesses.push(now);
    }
  });
});

test("however SMS requests are timed, they are 60 s apart, ten a day, and told the true wait", () => {
  forAll(triesWithPauses(1, MINUTE_MS - 1, MINUTE_MS, 4 * HOUR_MS), (tries) => {
    let [stored, sent] = [[], []];
    for (const now of tries) {
      const within = (ms) => sent.filter((earlier) => now - earlier < ms).length;
      const result = orRefusal(() => countSms(stored, now));
      expect(isRefusal(result)).toBe(within(MINUTE_MS) > 0 || within(DAY_MS) >= 10);
      if (!isRefusal(result)) [stored, sent] = [result, [...sent, now]];
      else {
        const retryAt = now.getTime() + result.details.retryAfterSeconds * 1000;
        const retries = [retryAt - 1000, retryAt].map((ms) => verdict(() => countSms(stored, new Date(ms))));
        expect(retries).toEqual(["too_many_attempts", "accepted"]);
      }
    }
  });
});
