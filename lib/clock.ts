import { MINUTE_MS } from "@shared/limits";

let correctionMs = 0;

/** A phone whose clock is days off would otherwise refuse today's hours. */
export function noteServerTime(time: number): void {
  const difference = time - Date.now();
  correctionMs = Math.abs(difference) > MINUTE_MS ? difference : 0;
}

export const now = () => new Date(Date.now() + correctionMs);
