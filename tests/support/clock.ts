import { onTestFinished, vi } from "vitest";
import { httpClient } from "./http";

/** Stops the server's clock at a moment, until the test ends. */
export function stopClockAt(moment) {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date(moment) });
  onTestFinished(() => void vi.useRealTimers());
}

/** Another session, for a second device or for after the clock has moved past a token's life. */
export const signedInAgain = async (origin, agency, user) =>
  httpClient(origin, (await agency.signIn(user.username)).body.accessToken);
