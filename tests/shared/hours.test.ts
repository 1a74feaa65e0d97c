import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  changedFields,
  checkTimes,
  findOverlap,
  leavesShortRest,
  measure,
  paidMinutes,
  sameValues,
} from "@shared/rules/hours";
import { byStart, endsNextDay } from "@shared/rules/wall-clock";
import { entryValues } from "../support/agency";
import { anyDate, clockTime, COPENHAGEN, forAll, verdict, worked } from "../support/rules";

const UTC = { firstOffset: 0, changes: [] };
const [JAN_3, JAN_4, JAN_5] = ["2026-01-03", "2026-01-04", "2026-01-05"];

describe("the formula", () => {
  test.each([
    ["08:00-16:00", 30, 7.5, false],
    ["22:00-06:00", 30, 7.5, true],
    ["21:00-05:00", 30, 7.5, true],
    ["06:00-02:00", 240, 16, true],
    ["16:00-00:00", 0, 8, true],
    ["08:00-15:20", 0, 7.33, false],
    ["08:00-15:40", 0, 7.67, false],
    ["23:59-00:00", 0, 0.02, true],
  ])("%s with a break of %i is %d h", (span, breakMinutes, hours, isOvernight) => {
    const entry = worked("2026-03-31", span, { breakMinutes });
    expect(measure(COPENHAGEN, entry)).toEqual({ hours, clockChangeMinutes: 0 });
    expect([verdict(() => checkTimes(COPENHAGEN, entry)), endsNextDay(entry)]).toEqual([
      "accepted",
      isOvernight,
    ]);
  });

  test.each([
    ["08:00-08:00", 0, "hours_out_of_range"],
    ["06:00-22:01", 0, "hours_out_of_range"],
    ["06:00-02:01", 240, "hours_out_of_range"],
    ["08:00-08:30", 30, "hours_out_of_range"],
    ["08:00-08:30", 31, "hours_out_of_range"],
    ["08:00-16:00", 241, "break_out_of_range"],
    ["08:00-16:00", -1, "break_out_of_range"],
  ])("%s with a break of %i is refused", (span, breakMinutes, code) => {
    expect(verdict(() => checkTimes(COPENHAGEN, worked(JAN_5, span, { breakMinutes })))).toBe(code);
  });

  test("any entry is its length less the break, to the nearest hundredth, and valid up to 16 h", () => {
    forAll(anyDate, fc.nat(1439), fc.nat(1439), fc.nat(240), (date, start, length, breakMinutes) => {
      const entry = worked(date, `${clockTime(start)}-${clockTime(start + length)}`, { breakMinutes });
      const minutes = length - breakMinutes;
      expect(paidMinutes(entry)).toBe(minutes);
      expect(measure(COPENHAGEN, entry).hours).toBe(Number((minutes / 60).toFixed(2)));
      expect(verdict(() => checkTimes(UTC, entry)) === "accepted").toBe(minutes > 0 && minutes <= 960);
    });
  });
});

/** An entry in the first week of January, with the half hours that it fills counted from New Year. */
const anyEntry = fc
  .tuple(fc.nat(4 * 48), fc.integer({ min: 1, max: 40 }), fc.uuid())
  .map(([start, length, id]) => ({
    ...worked(
      `2026-01-0${1 + Math.floor(start / 48)}`,
      `${clockTime(start * 30)}-${clockTime((start + length) * 30)}`,
    ),
    id,
    slots: Array.from({ length }, (_, slot) => start + slot),
  }));

describe("overlap", () => {
  test.each([
    [JAN_4, "08:00-12:00", JAN_4, "12:00-16:00", false],
    [JAN_4, "08:00-12:00", JAN_4, "11:59-16:00", true],
    [JAN_4, "08:00-12:00", JAN_4, "11:00-14:00", true],
    [JAN_4, "08:00-12:00", JAN_4, "09:00-10:00", true],
    [JAN_4, "08:00-12:00", JAN_5, "08:00-12:00", false],
    [JAN_4, "22:00-06:00", JAN_5, "05:00-13:00", true],
    [JAN_4, "22:00-06:00", JAN_5, "06:00-13:00", false],
    [JAN_4, "22:00-06:00", JAN_4, "01:00-05:00", false],
    ["2025-12-31", "22:00-06:00", "2026-01-01", "05:59-07:00", true],
  ])("%s %s and %s %s: %s", (firstDate, firstSpan, secondDate, secondSpan, overlaps) => {
    const [first, second] = [worked(firstDate, firstSpan), worked(secondDate, secondSpan)];
    expect([findOverlap(second, [first]), findOverlap(first, [second])]).toEqual(
      overlaps ? [first, second] : [undefined, undefined],
    );
  });

  test("two entries overlap when they fill the same half hour, and none overlaps itself", () => {
    forAll(anyEntry, anyEntry, (a, b) => {
      fc.pre(a.id !== b.id);
      expect(Boolean(findOverlap(a, [b]))).toBe(a.slots.some((slot) => b.slots.includes(slot)));
      expect(findOverlap(a, [{ ...b, id: a.id }])).toBeUndefined();
      expect(Math.sign(byStart(a, b))).toBe(Math.sign(a.slots[0] - b.slots[0]));
    });
  });
});

describe("short rest", () => {
  test.each([
    ["11 hours free", [worked(JAN_4, "14:00-21:00")], worked(JAN_5, "08:00-16:00"), false],
    ["a minute less", [worked(JAN_4, "14:00-21:01")], worked(JAN_5, "08:00-16:00"), true],
    [
      "a rejected evening",
      [worked(JAN_4, "14:00-23:00", { status: "rejected" })],
      worked(JAN_5, "08:00-16:00"),
      false,
    ],
    ["a split day after a free night", [worked(JAN_5, "08:00-12:00")], worked(JAN_5, "14:00-18:00"), false],
    ["13 hours in one go", [], worked(JAN_5, "06:00-19:00"), false],
    ["longer in one go", [], worked(JAN_5, "06:00-19:01"), true],
    ["a night begun two dates earlier", [worked(JAN_3, "23:00-14:00")], worked(JAN_5, "00:30-03:00"), true],
    ["work that comes later", [worked(JAN_5, "17:00-23:00")], worked(JAN_5, "08:00-16:00"), false],
    [
      "the night that loses an hour",
      [worked("2026-03-28", "14:00-21:00")],
      worked("2026-03-29", "08:00-16:00"),
      true,
    ],
    [
      "the night that gains an hour",
      [worked("2026-10-24", "14:00-22:00")],
      worked("2026-10-25", "08:00-16:00"),
      false,
    ],
  ])("%s", (_name, others, entry, isShort) => {
    expect(leavesShortRest(COPENHAGEN, entry, [...others, entry])).toBe(isShort);
  });

  test("agrees with a search of the last 24 hours for 22 free half hours in a row", () => {
    forAll(anyEntry, fc.array(anyEntry, { maxLength: 6 }), (entry, candidates) => {
      const others = candidates.filter((other) => other.id !== entry.id && !findOverlap(other, [entry]));
      const busy = new Set([entry, ...others].flatMap(({ slots }) => slots));
      const day = Array.from({ length: 48 }, (_, back) => (busy.has(entry.slots.at(-1) - back) ? "#" : "."));
      expect(leavesShortRest(COPENHAGEN, entry, others)).toBe(!day.join("").includes(".".repeat(22)));
    });
  });
});

test("entries differ by what the worker typed, and by nothing else", () => {
  const values = entryValues("a");
  expect(sameValues(values, { ...values, status: "pending", hours: 99 })).toBe(true);
  for (const field of Object.keys(values))
    expect(changedFields(values, { ...values, [field]: "other" })).toEqual([field]);
});
