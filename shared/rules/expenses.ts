import { found, Refusal } from "../errors";
import { LIMITS } from "../limits";
import type { Expense, ExpenseInput } from "../schemas/expenses";
import { checkClaimDate, type AssignmentTerms } from "./assignments";

const EXPENSE_FIELDS = [
  "assignmentId",
  "expenseDate",
  "amount",
  "currency",
  "category",
  "description",
  "receiptUrl",
] as const;

export function checkAmount(amount: number): void {
  if (amount <= 0 || amount > LIMITS.expenseAmount)
    throw new Refusal("amount_out_of_range", { field: "amount" });
}

export function requiredReceipt<T>(receipt: T | null | undefined): T {
  if (!receipt) throw new Refusal("receipt_required", { field: "receiptUrl" });
  return receipt;
}

/** True when the expense is to be stored as pending, and false when the request is a repeat. */
export function needsSubmitting(
  input: ExpenseInput & { currency: string },
  stored: Expense | undefined,
  assignment: AssignmentTerms | undefined,
  today: string,
): boolean {
  if (stored) {
    const isCurrent = stored.updatedAt === input.updatedAt;
    const isResubmission = stored.status === "rejected" && isCurrent;
    if (!isResubmission && EXPENSE_FIELDS.every((field) => stored[field] === input[field])) return false;
    if (stored.status !== "rejected") throw new Refusal("wrong_state", { current: stored });
    if (!isCurrent) throw new Refusal("stale", { current: stored });
  }
  requiredReceipt(input.receiptUrl);
  checkAmount(input.amount);
  checkClaimDate(found(assignment, "assignmentId"), input.expenseDate, today, "expenseDate");
  return true;
}
