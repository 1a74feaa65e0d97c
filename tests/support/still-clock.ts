import { beforeEach, vi } from "vitest";
import { stopClockAt } from "./clock";

/** Stops the clock in each test of the file, 10 s into an authenticator step. Gives the way to move it. */
export function stillClock() {
  beforeEach(() => stopClockAt("2026-06-01T10:00:10Z"));
  return (ms) => void vi.setSystemTime(Date.now() + ms);
}
