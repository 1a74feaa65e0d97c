import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { checkedTimeZone, todayIn, zoneForPhone, zoneOf } from "@/server/services/zones";
import { DAY_MS, MINUTE_MS } from "@shared/limits";
import { checkTimes, measure, workedMinutes } from "@shared/rules/hours";
import { daysAfter, wallMinutes } from "@shared/rules/wall-clock";
import { instantAt, localDate, localTime } from "@shared/rules/zone";
import { stopClockAt } from "../support/clock";
import { anyTime, COPENHAGEN, forAll, verdict, worked } from "../support/rules";

describe("the nights when Copenhagen's clocks change", () => {
  test.each([
    ["2026-10-24", "22:00-06:00", 30, 7.5, 60, 510],
    ["2026-03-28", "22:00-06:00", 30, 7.5, -60, 390],
    ["2026-10-25", "22:00-06:00", 30, 7.5, 0, 450],
    ["2026-10-24", "22:00-02:30", 0, 4.5, 0, 270],
    ["2026-10-25", "02:30-06:00", 0, 3.5, 60, 270],
    ["2026-10-25", "03:00-06:00", 0, 3, 0, 180],
    ["2026-03-28", "22:00-02:30", 0, 4.5, 0, 270],
    ["2026-03-28", "22:00-03:00", 0, 5, -60, 240],
    ["2026-03-29", "02:30-06:00", 0, 3.5, -60, 150],
  ])(
    "%s %s, break %i, is %d h and %i minutes",
    (date, span, breakMinutes, hours, clockChangeMinutes, real) => {
      const entry = worked(date, span, { breakMinutes });
      expect(measure(COPENHAGEN, entry)).toEqual({ hours, clockChangeMinutes });
      expect(workedMinutes({ ...entry, clockChangeMinutes })).toBe(real);
    },
  );

  test.each([
    ["2026-03-29", "02:00-03:00", 0, "hours_out_of_range"],
    ["2026-03-29", "02:30-03:15", 0, "hours_out_of_range"],
    ["2026-03-29", "01:30-03:00", 30, "hours_out_of_range"],
    ["2026-03-29", "01:59-03:00", 0, "accepted"],
    ["2026-10-24", "18:00-10:00", 0, "accepted"],
  ])("%s %s, break %i: %s", (date, span, breakMinutes, expected) => {
    expect(verdict(() => checkTimes(COPENHAGEN, worked(date, span, { breakMinutes })))).toBe(expected);
  });
});

// Changes at midnight, at a minute past it, on the half hour, by half an hour, around Ramadan, and none.
describe.each([
  "Europe/Copenhagen",
  "America/Nuuk",
  "America/Santiago",
  "America/St_Johns",
  "Australia/Adelaide",
  "Australia/Lord_Howe",
  "Africa/Casablanca",
  "Asia/Kathmandu",
])("%s", (timeZone) => {
  const zone = zoneOf(timeZone);
  const shown = (ms) => format(new TZDate(ms, timeZone), "yyyy-MM-dd HH:mm");
  const ours = (ms) => `${localDate(zone, new Date(ms))} ${localTime(zone, new Date(ms))}`;

  /** The first instant at which the clock shows that time, or for a skipped one, would have. */
  function firstShowing(date, time) {
    const asIfUtc = Date.parse(`${date}T${time}Z`);
    const [early, late] = [-DAY_MS, DAY_MS].map(
      (away) => asIfUtc + new TZDate(asIfUtc + away, timeZone).getTimezoneOffset() * MINUTE_MS,
    );
    return [early, late].find((ms) => shown(ms) === `${date} ${time}`) ?? early;
  }

  test("shows the same clock as @date-fns/tz in the minute before and after every change", () => {
    const edges = zone.changes.flatMap(({ at }) => [at * MINUTE_MS - 1, at * MINUTE_MS]);
    expect(edges.map(ours)).toEqual(edges.map(shown));
  });

  test("shows the same clock at any other instant", () => {
    forAll(fc.integer({ min: Date.UTC(1980, 1), max: Date.UTC(2099, 11) }), (ms) => {
      expect(ours(ms)).toBe(shown(ms));
    });
  });

  test("counts the real time of any entry around a change", () => {
    const changeDates = zone.changes.map(({ at }) => shown(at * MINUTE_MS).slice(0, 10));
    forAll(fc.constantFrom(...changeDates), fc.nat(1), anyTime, anyTime, (changeDate, back, start, end) => {
      const date = daysAfter(changeDate, -back);
      const entry = worked(date, `${start}-${end}`);
      const [from, to] = [firstShowing(date, start), firstShowing(daysAfter(date, end < start ? 1 : 0), end)];
      expect(instantAt(zone, wallMinutes(date, start)).getTime()).toBe(from);
      expect(workedMinutes({ ...entry, ...measure(zone, entry) })).toBe((to - from) / MINUTE_MS);
    });
  });
});

test("the agency's zone decides what day it is", () => {
  stopClockAt("2026-06-30T22:30:00Z");
  expect(["Europe/Copenhagen", "UTC", "America/Nuuk"].map(todayIn)).toEqual([
    "2026-07-01",
    "2026-06-30",
    "2026-06-30",
  ]);
});

test("a phone gets the same changes as the server, from five years back to two ahead", () => {
  stopClockAt("2026-06-30T22:30:00Z");
  const inReach = ({ at }) => at >= wallMinutes("2021-01-01") && at < wallMinutes("2029-01-01");
  expect(zoneForPhone("Europe/Copenhagen")).toEqual({
    firstOffset: 60,
    changes: COPENHAGEN.changes.filter(inReach),
  });
});

test("a zone's name is checked and tidied", () => {
  expect(checkedTimeZone("europe/copenhagen")).toBe("Europe/Copenhagen");
  expect(verdict(() => checkedTimeZone("Europe/Køge"))).toBe("invalid_input");
});
