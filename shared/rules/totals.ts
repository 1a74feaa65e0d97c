import type { EntryStatus } from "../vocabulary";

type Line = { hours: number; status: EntryStatus };

/** Adds two-decimal figures as whole hundredths, so that a total is the sum of its rounded lines. */
export const addUp = (figures: readonly number[]) =>
  figures.reduce((sum, figure) => sum + Math.round(figure * 100), 0) / 100;

export const totalHours = (lines: readonly { hours: number }[]) => addUp(lines.map((line) => line.hours));

/** A day's or a week's total leaves out rejected hours. */
export const standingHours = (lines: readonly Line[]) =>
  totalHours(lines.filter((line) => line.status !== "rejected"));

export function hoursByStatus(lines: readonly Line[]): Record<EntryStatus, number> {
  const total = (status: EntryStatus) => totalHours(lines.filter((line) => line.status === status));
  return {
    draft: total("draft"),
    pending: total("pending"),
    approved: total("approved"),
    rejected: total("rejected"),
  };
}

const MOST_URGENT_FIRST = ["rejected", "draft", "pending", "approved"] as const;

export const mostUrgentStatus = (lines: readonly Pick<Line, "status">[]) =>
  MOST_URGENT_FIRST.find((status) => lines.some((line) => line.status === status));

export function totalsByCurrency(lines: readonly { amount: number; currency: string }[]) {
  return [...new Set(lines.map((line) => line.currency))].sort().map((currency) => ({
    currency,
    amount: addUp(lines.filter((line) => line.currency === currency).map((line) => line.amount)),
  }));
}
