import fc from "fast-check";
import { expect, test } from "vitest";
import { chunks, groupBy } from "@shared/collections";
import { minutesToHours } from "@shared/rules/hours";
import {
  addUp,
  hoursByStatus,
  mostUrgentStatus,
  standingHours,
  totalHours,
  totalsByCurrency,
} from "@shared/rules/totals";
import { ENTRY_STATUSES } from "@shared/vocabulary";
import { forAll } from "../support/rules";

const linesOf = (...statuses) => statuses.map((status, at) => ({ status, hours: 2 ** at }));

test("three days of 08:00 to 15:20 are 21.99", () => {
  expect(totalHours(Array(3).fill({ hours: minutesToHours(440) }))).toBe(21.99);
});

test("a total is exactly the sum of the figures as they are shown", () => {
  forAll(fc.array(fc.nat(10_000_000), { maxLength: 400, size: "max" }), (hundredths) => {
    const exact = hundredths.reduce((sum, figure) => sum + figure, 0);
    expect(addUp(hundredths.map((figure) => figure / 100))).toBe(Number(`${exact}e-2`));
  });
});

test("a day's total leaves out rejected hours, and the month's header shows each status", () => {
  const lines = linesOf("draft", "pending", "approved", "rejected", "draft");
  expect(standingHours(lines)).toBe(23);
  expect(hoursByStatus(lines)).toEqual({ draft: 17, pending: 2, approved: 4, rejected: 8 });
  expect(hoursByStatus([])).toEqual({ draft: 0, pending: 0, approved: 0, rejected: 0 });
});

test("the totals by status lose and double nothing", () => {
  const line = fc.record({
    hours: fc.nat(960).map(minutesToHours),
    status: fc.constantFrom(...ENTRY_STATUSES),
  });
  forAll(fc.array(line, { maxLength: 60 }), (lines) => {
    const byStatus = hoursByStatus(lines);
    expect(addUp(Object.values(byStatus))).toBe(totalHours(lines));
    expect(addUp([standingHours(lines), byStatus.rejected])).toBe(totalHours(lines));
  });
});

test.each([
  [["approved", "pending", "draft", "rejected"], "rejected"],
  [["approved", "draft", "pending"], "draft"],
  [["pending", "approved"], "pending"],
  [["approved"], "approved"],
  [[], undefined],
])("a day with %j shows %s", (statuses, shown) => {
  expect(mostUrgentStatus(linesOf(...statuses))).toBe(shown);
});

test("currencies are never added together", () => {
  const lines = [
    { amount: 10, currency: "EUR" },
    { amount: 0.1, currency: "DKK" },
    { amount: 0.2, currency: "DKK" },
  ];
  expect(totalsByCurrency(lines)).toEqual([{ amount: 0.3, currency: "DKK" }, lines[0]]);
});

test("grouping and chunking keep every item, in order", () => {
  forAll(fc.array(fc.nat()), fc.integer({ min: 1, max: 5 }), (items, size) => {
    expect(chunks(items, size).flat()).toEqual(items);
    expect(chunks(items, size).every(({ length }) => length > 0 && length <= size)).toBe(true);
    const groups = groupBy(items, (item) => item % size);
    for (let key = 0; key < size; key++)
      expect(groups.get(key) ?? []).toEqual(items.filter((item) => item % size === key));
  });
});
