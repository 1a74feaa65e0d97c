import { MINUTE_MS } from "../limits";
import { dateAt, timeAt, wallSpan, type LocalTimes, type Span } from "./wall-clock";

/**
 * A time zone as a table of UTC offsets in minutes. The server works it out and the phone only looks
 * things up in it, because Hermes cannot be trusted with zones.
 */
export type Zone = { firstOffset: number; changes: { at: number; offset: number }[] };

/** The offset after the last change that has passed, found by bisection. */
function offsetAfter(zone: Zone, hasPassed: (at: number, before: number, after: number) => boolean): number {
  const offsetBefore = (index: number) => zone.changes[index - 1]?.offset ?? zone.firstOffset;
  let [low, high] = [0, zone.changes.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const change = zone.changes[middle];
    if (change && hasPassed(change.at, offsetBefore(middle), change.offset)) low = middle + 1;
    else high = middle;
  }
  return offsetBefore(low);
}

/** A repeated time is its first occurrence, and a skipped one is read as if the clocks had not moved. */
const utcMinutes = (zone: Zone, wall: number) =>
  wall - offsetAfter(zone, (at, before, after) => wall >= at + Math.max(before, after));

export function wallMinutesAt(zone: Zone, instant: Date): number {
  const minutes = Math.floor(instant.getTime() / MINUTE_MS);
  return minutes + offsetAfter(zone, (at) => minutes >= at);
}

export const instantAt = (zone: Zone, wall: number) => new Date(utcMinutes(zone, wall) * MINUTE_MS);

export const localDate = (zone: Zone, instant: Date) => dateAt(wallMinutesAt(zone, instant));

export const localTime = (zone: Zone, instant: Date) => timeAt(wallMinutesAt(zone, instant));

export const localTimes = (zone: Zone, startsAt: Date, endsAt: Date): LocalTimes => ({
  workDate: localDate(zone, startsAt),
  startTime: localTime(zone, startsAt),
  endTime: localTime(zone, endsAt),
});

/** The span in minutes of real time. */
export function realSpan(zone: Zone, times: LocalTimes): Span {
  const { start, end } = wallSpan(times);
  return { start: utcMinutes(zone, start), end: utcMinutes(zone, end) };
}
