import { MINUTE_MS } from "../limits";

// Dates are "YYYY-MM-DD" and times "HH:MM" on the agency's wall clock. They are counted here in
// minutes as if that clock were UTC, so that the device's own zone never moves a day.

export const DAY_MINUTES = 24 * 60;

export type Span = { start: number; end: number };
export type LocalTimes = { workDate: string; startTime: string; endTime: string };

const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const wallMinutes = (date: string, time = "00:00") => Date.parse(date) / MINUTE_MS + minuteOfDay(time);

export const dateAt = (minutes: number) => new Date(minutes * MINUTE_MS).toISOString().slice(0, 10);

export const timeAt = (minutes: number) => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

export const daysAfter = (date: string, days: number) => dateAt(wallMinutes(date) + days * DAY_MINUTES);

export const monthOf = (date: string) => date.slice(0, 7);

export function monthsAfter(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export const datesOfMonth = (month: string) => ({
  from: `${month}-01`,
  to: daysAfter(`${monthsAfter(month, 1)}-01`, -1),
});

export const endsNextDay = ({ startTime, endTime }: Omit<LocalTimes, "workDate">) => endTime < startTime;

export function wallSpan(times: LocalTimes): Span {
  const midnight = wallMinutes(times.workDate);
  return {
    start: midnight + minuteOfDay(times.startTime),
    end: midnight + minuteOfDay(times.endTime) + (endsNextDay(times) ? DAY_MINUTES : 0),
  };
}

/** Zero when the spans touch, and negative when there is a gap between them. */
export const sharedMinutes = (a: Span, b: Span) => Math.min(a.end, b.end) - Math.max(a.start, b.start);

export const byStart = (a: LocalTimes, b: LocalTimes) => wallSpan(a).start - wallSpan(b).start;
