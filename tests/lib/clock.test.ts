import { expect, test } from "vitest";
import { noteServerTime, now } from "@/lib/clock";
import { stopClockAt } from "../support/clock";

test.each([
  ["follows the server when the phone is days off", "2026-06-04T10:00:00.000Z", "2026-06-04T10:00:00.000Z"],
  ["leaves a difference of seconds alone", "2026-06-01T10:00:30.000Z", "2026-06-01T10:00:00.000Z"],
  ["ignores a date that cannot be read", "soon", "2026-06-01T10:00:00.000Z"],
])("the app's clock %s", (_, serverTime, shown) => {
  stopClockAt("2026-06-01T10:00:00Z");
  noteServerTime(Date.parse(serverTime));
  expect(now().toISOString()).toBe(shown);
});
