import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readAmount, readMinutes, readTime, writeDecimal } from "@shared/rules/typed-input";
import { money, time } from "@shared/schemas/fields";
import { LANGUAGES } from "@shared/vocabulary";
import { anyTime, forAll } from "../support/rules";

const keypadText = fc.string({ unit: fc.constantFrom(..."0123456789.,: -"), maxLength: 8 });

describe("times", () => {
  test.each([
    ...["0730", "730", "7.30", "7:30", "7,30", " 07:30 "].map((typed) => [typed, "07:30"]),
    ["15", "15:00"],
    ["7", "07:00"],
    ["0", "00:00"],
    ["24", "00:00"],
    ["2359", "23:59"],
  ])("%j is %s", (typed, read) => expect(readTime(typed)).toBe(read));

  test.each(["0775", "2401", "25", "7.3", "7:", ":30", "07300", "-7", "7 30", "kl 7", "٧", ""])(
    "%j is an error",
    (typed) => expect(readTime(typed)).toBeNull(),
  );

  test("every time reads back with any separator, with or without its leading zero", () => {
    forAll(anyTime, fc.constantFrom(":", ".", ",", ""), (shown, separator) => {
      const typed = shown.replace(":", separator);
      expect([readTime(typed), readTime(typed.replace(/^0/, ""))]).toEqual([shown, shown]);
    });
  });

  test("whatever is read is a time that the server takes", () => {
    forAll(keypadText, (typed) => void expect(time.nullable().safeParse(readTime(typed)).success).toBe(true));
  });
});

test.each([
  ["30", 30],
  [" 045 ", 45],
  ["", 0],
  ["0,5", null],
  ["0.30", null],
  ["-5", null],
  ["1e2", null],
])("a break typed as %j is %s", (typed, minutes) => expect(readMinutes(typed)).toBe(minutes));

describe("amounts", () => {
  test.each([
    ["149,50", 149.5, 149.5],
    ["149.50", 149.5, 149.5],
    [" 149,5 ", 149.5, 149.5],
    ["1249", 1249, 1249],
    ["1.249,50", 1249.5, null],
    ["1,249.50", null, 1249.5],
    ["1.000.000", 1_000_000, null],
    ...["1.249", "1,249", "12.49,50", "0.249,50", "1,2,3", "-5", "1e3", "149 kr", ""].map((typed) => [
      typed,
      null,
      null,
    ]),
  ])("%j is %s in Danish and %s in English", (typed, danish, english) => {
    expect([readAmount(typed, "da"), readAmount(typed, "en")]).toEqual([danish, english]);
  });

  test("Danish shows 7,50 and English 7.50", () => {
    expect([writeDecimal(7.5, "da"), writeDecimal(7.5, "en")]).toEqual(["7,50", "7.50"]);
  });

  test("any amount reads back as we or Intl write it, and the server takes it", () => {
    forAll(fc.nat(1_000_000_000), fc.constantFrom(...LANGUAGES), (hundredths, language) => {
      const amount = hundredths / 100;
      const written = [
        writeDecimal(amount, language),
        amount.toLocaleString(language, { minimumFractionDigits: 2 }),
      ];
      expect(written.map((text) => readAmount(text, language))).toEqual([amount, amount]);
      expect(money.parse(amount)).toBe(amount);
    });
  });

  test("no text is one amount in Danish and another in English", () => {
    forAll(keypadText, (typed) => {
      const readings = LANGUAGES.map((language) => readAmount(typed, language)).filter(
        (read) => read !== null,
      );
      expect(new Set(readings).size).toBeLessThanOrEqual(1);
    });
  });
});
