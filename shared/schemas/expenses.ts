import * as z from "zod";
import { LIMITS } from "../limits";
import { EXPENSE_CATEGORIES, REVIEW_STATUSES } from "../vocabulary";
import { anyText, currency, date, id, money, optionalText, paging, timestamp } from "./fields";
import { reviewFields, reviewNames } from "./hours";

export const expenseInput = z.object({
  assignmentId: id,
  expenseDate: date,
  amount: money,
  /** The agency's default when left out. */
  currency: currency.optional(),
  category: z.enum(EXPENSE_CATEGORIES),
  description: anyText(LIMITS.noteLength).trim().default(""),
  receiptUrl: optionalText(),
  updatedAt: timestamp.nullable().default(null),
});
export type ExpenseInput = z.output<typeof expenseInput>;

export const expenseFilter = paging.extend({ status: z.enum(REVIEW_STATUSES).optional() });
export type ExpenseFilter = z.output<typeof expenseFilter>;

export const expenseRecord = z.object({
  id,
  workerId: id,
  assignmentId: id,
  expenseDate: date,
  amount: z.number(),
  currency: z.string(),
  category: z.enum(EXPENSE_CATEGORIES),
  description: z.string(),
  receiptUrl: z.string(),
  status: z.enum(REVIEW_STATUSES),
  ...reviewFields,
  ...reviewNames,
});
export type Expense = z.output<typeof expenseRecord>;
