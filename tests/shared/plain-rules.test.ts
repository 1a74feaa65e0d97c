import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DAY_MS } from "@shared/limits";
import { checkDateOrder } from "@shared/rules/assignments";
import { checkedFileType, checkReceiptType, expiryOf } from "@shared/rules/documents";
import { needsSubmitting } from "@shared/rules/expenses";
import { exportExpiry, isOpenRequest, purgeDate } from "@shared/rules/privacy";
import { checkAttendanceOpen, placeShift } from "@shared/rules/shifts";
import { PRIVACY_STATUSES } from "@shared/vocabulary";
import { anyDate, COPENHAGEN, forAll, verdict } from "../support/rules";
import { TERMS } from "../support/stored-entries";

describe("documents", () => {
  test.each([
    [null, null],
    ["2026-01-30", "expired"],
    ["2026-01-31", "expiring"],
    ["2026-03-02", "expiring"],
    ["2026-03-03", null],
  ])("on 31 January, one that expires %s shows %s", (expiresOn, badge) => {
    expect(expiryOf(expiresOn, "2026-01-31")).toBe(badge);
  });

  test("on any day, the warning covers the next 30", () => {
    forAll(anyDate, fc.integer({ min: -40, max: 40 }), (today, days) => {
      const expiresOn = new Date(Date.parse(today) + days * DAY_MS).toISOString().slice(0, 10);
      const badge = expiryOf(expiresOn, today);
      expect([badge === "expired", badge === null]).toEqual([days < 0, days > 30]);
    });
  });

  test.each([
    ["image/jpeg", 10_485_760, "accepted"],
    ["image/png", 1, "accepted"],
    ["application/pdf", 10_485_761, "too_large"],
    ["image/heic", 1, "unsupported_type"],
    [undefined, 0, "unsupported_type"],
  ])("%s of %i bytes: %s", (type, size, expected) =>
    expect(verdict(() => checkedFileType(type, size))).toBe(expected),
  );

  test("a receipt is a photo", () => {
    const verdicts = ["image/png", "application/pdf"].map((type) => verdict(() => checkReceiptType(type)));
    expect(verdicts).toEqual(["accepted", "unsupported_type"]);
  });
});

describe("expenses", () => {
  const input = {
    assignmentId: "assignment",
    expenseDate: "2026-01-05",
    amount: 149.5,
    currency: "DKK",
    category: "travel",
    description: "Bus",
    receiptUrl: "/api/media/receipt",
    updatedAt: null,
  };
  function outcomeOf(change, status) {
    let isWritten;
    const stored = status && { ...input, status, updatedAt: "current" };
    const code = verdict(
      () => (isWritten = needsSubmitting({ ...input, ...change }, stored, TERMS, "2026-01-05")),
    );
    return isWritten === false ? "repeat" : code;
  }

  test.each([
    [{ amount: 0.01 }, "accepted"],
    [{ amount: 100_000 }, "accepted"],
    [{ amount: 100_000.01 }, "amount_out_of_range"],
    [{ amount: 0 }, "amount_out_of_range"],
    [{ amount: -1 }, "amount_out_of_range"],
    [{ receiptUrl: null }, "receipt_required"],
    [{ expenseDate: "2026-01-06" }, "date_in_future"],
    [{ expenseDate: "2025-12-31" }, "date_outside_order"],
  ])("a new one with %j: %s", (change, expected) => expect(outcomeOf(change)).toBe(expected));

  test.each([
    ["pending", {}, "repeat"],
    ["approved", {}, "repeat"],
    ["rejected", {}, "repeat"],
    ["pending", { amount: 1, updatedAt: "current" }, "wrong_state"],
    ["approved", { amount: 1, updatedAt: "current" }, "wrong_state"],
    ["rejected", { amount: 1, updatedAt: "current" }, "accepted"],
    ["rejected", { updatedAt: "current" }, "accepted"],
    ["rejected", { amount: 1, updatedAt: "older" }, "stale"],
  ])("one that is %s, sent with %j: %s", (status, change, expected) =>
    expect(outcomeOf(change, status)).toBe(expected),
  );
});

describe("shifts", () => {
  test.each([
    ["2026-01-05T06:59:59.999Z", "attendance_closed"],
    ["2026-01-05T07:00:00.000Z", "accepted"],
    ["2026-01-12T07:00:00.000Z", "accepted"],
    ["2026-01-12T07:00:00.001Z", "attendance_closed"],
  ])("attendance for 5 January at 07:00, reported at %s: %s", (now, expected) => {
    expect(verdict(() => checkAttendanceOpen("2026-01-05T07:00:00.000Z", new Date(now)))).toBe(expected);
  });

  test("a shift is placed on the agency's clock", () => {
    const times = placeShift(COPENHAGEN, TERMS, "2025-12-31T23:30:00Z", "2026-01-01T07:00:00Z");
    expect(times).toEqual({ workDate: "2026-01-01", startTime: "00:30", endTime: "08:00" });
  });

  test.each([
    ["2026-01-05T07:00Z", "2026-01-06T06:59Z", "accepted"],
    ["2026-01-05T07:00Z", "2026-01-06T07:00Z", "shift_too_long"],
    ["2026-01-05T07:00Z", "2026-01-05T07:00Z", "shift_too_long"],
    ["2026-03-28T07:00Z", "2026-03-29T05:59Z", "accepted"],
    ["2026-03-28T07:00Z", "2026-03-29T06:30Z", "shift_too_long"],
    ["2026-01-05T07:00Z", "2026-01-05T06:59Z", "dates_reversed"],
    ["2025-12-31T22:59Z", "2026-01-01T06:00Z", "date_outside_order"],
  ])("%s to %s: %s", (startsAt, endsAt, expected) => {
    expect(verdict(() => placeShift(COPENHAGEN, TERMS, startsAt, endsAt))).toBe(expected);
  });
});

test.each([
  ["2026-01-05", "2026-01-05", "accepted"],
  ["2026-01-05", null, "accepted"],
  [null, "2026-01-05", "accepted"],
  ["2026-01-05", "2026-01-04", "dates_reversed"],
])("a period from %s to %s: %s", (first, last, expected) => {
  expect(verdict(() => checkDateOrder(first, last, "endDate"))).toBe(expected);
});

describe("privacy", () => {
  test("a request is open until it is completed or refused", () => {
    expect(PRIVACY_STATUSES.filter((status) => isOpenRequest({ status }))).toEqual([
      "requested",
      "processing",
    ]);
  });

  test("an export lasts 7 days", () => {
    expect(exportExpiry(new Date("2026-03-25T10:00:00Z"))).toEqual(new Date("2026-04-01T10:00:00Z"));
  });

  test("kept records are purged five years after the end of the year", () => {
    expect(["2026-01-01", "2026-12-31"].map(purgeDate)).toEqual(["2032-01-01", "2032-01-01"]);
  });
});
