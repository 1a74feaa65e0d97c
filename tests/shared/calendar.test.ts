import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { DAY_MS } from "@shared/limits";
import { weekOf, weeksOfMonth } from "@shared/rules/calendar";
import { datesOfMonth, daysAfter, monthOf, monthsAfter } from "@shared/rules/wall-clock";
import { anyDate, forAll } from "../support/rules";

afterEach(() => void vi.unstubAllEnvs());

describe.each(["UTC", "America/Los_Angeles", "Pacific/Auckland"])("on a device in %s", (deviceZone) => {
  beforeEach(() => {
    vi.stubEnv("TZ", deviceZone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(deviceZone);
  });

  test.each([
    ["2027-01-03", 53, "2026-12-28", "2027-01-03"],
    ["2027-01-04", 1, "2027-01-04", "2027-01-10"],
    ["2025-12-29", 1, "2025-12-29", "2026-01-04"],
    ["2026-03-29", 13, "2026-03-23", "2026-03-29"],
  ])("%s is in week %i, %s to %s", (date, number, monday, sunday) => {
    expect(weekOf(date)).toMatchObject({ number, monday, sunday });
  });

  test("every week starts on Monday, and is numbered by its Thursday's place in the year", () => {
    forAll(anyDate, (date) => {
      const { number, dates } = weekOf(date);
      const daysIntoYear = (Date.parse(dates[3]) - Date.parse(dates[3].slice(0, 4))) / DAY_MS;
      expect(dates).toContain(date);
      expect(dates.map((day) => new Date(day).getUTCDay())).toEqual([1, 2, 3, 4, 5, 6, 0]);
      expect(number).toBe(Math.floor(daysIntoYear / 7) + 1);
    });
  });
});

test.each([
  ["2026-02", "2026-02-28", 5],
  ["2027-02", "2027-02-28", 4],
  ["2028-02", "2028-02-29", 5],
  ["2026-03", "2026-03-31", 6],
  ["2026-12", "2026-12-31", 5],
])("%s ends on %s and takes %i rows", (month, to, rows) => {
  expect(datesOfMonth(month)).toEqual({ from: `${month}-01`, to });
  expect(weeksOfMonth(month)).toHaveLength(rows);
});

test("a month's grid holds each of its days once, in order, and no week without one", () => {
  forAll(anyDate.map(monthOf), (month) => {
    const rows = weeksOfMonth(month).map(({ dates }) => dates.filter((date) => monthOf(date) === month));
    const length = new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0)).getUTCDate();
    expect(rows.flat().map((date) => Number(date.slice(8)))).toEqual(
      Array.from({ length }, (_, day) => day + 1),
    );
    expect(rows).not.toContainEqual([]);
  });
});

test("moving by days or months crosses years, and can be undone", () => {
  expect([daysAfter("2026-12-31", 1), monthsAfter("2026-01", -1)]).toEqual(["2027-01-01", "2025-12"]);
  forAll(anyDate, fc.integer({ min: -500, max: 500 }), (date, steps) => {
    expect(daysAfter(daysAfter(date, steps), -steps)).toBe(date);
    expect(monthsAfter(monthsAfter(monthOf(date), steps), -steps)).toBe(monthOf(date));
  });
});
