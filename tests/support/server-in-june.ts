import { vi } from "vitest";
import { startTestServer } from "./test-server";

/** For tests that stop the clock in June 2026. PGlite's timer spins if the clock goes months back after its start. */
export function startServerInJune(...settings) {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date("2026-06-01T10:00:00Z") });
  return startTestServer(...settings).finally(() => vi.useRealTimers());
}
