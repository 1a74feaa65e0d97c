import { orRefusal, Refusal } from "../errors";
import type { AssignmentStatus } from "../vocabulary";

export type AssignmentTerms = {
  status: AssignmentStatus;
  startDate: string;
  endDate: string | null;
  endedOn: string | null;
};

/** A worker is placed once the customer has said yes, and stays so for the days before an ending. */
export const PLACED_STATUSES: readonly AssignmentStatus[] = ["approved", "active", "ended"];

export const isPlaced = (status: AssignmentStatus) => PLACED_STATUSES.includes(status);

export function checkCovers(terms: AssignmentTerms, date: string, field: string): void {
  if (!isPlaced(terms.status)) throw new Refusal("assignment_not_active", { field: "assignmentId" });
  const isOver = [terms.endDate, terms.endedOn].some((lastDate) => lastDate !== null && date > lastDate);
  if (date < terms.startDate || isOver) throw new Refusal("date_outside_order", { field });
}

export const covers = (terms: AssignmentTerms, date: string) =>
  !orRefusal(() => checkCovers(terms, date, "date"));

/** Hours and expenses are claimed for a day of the assignment that has begun. */
export function checkClaimDate(terms: AssignmentTerms, date: string, today: string, field: string): void {
  if (date > today) throw new Refusal("date_in_future", { field });
  checkCovers(terms, date, field);
}

export function checkDateOrder(first: string | null, last: string | null, field: string): void {
  if (first && last && last < first) throw new Refusal("dates_reversed", { field });
}
