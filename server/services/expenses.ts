import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { found, Refusal } from "@shared/errors";
import { checkReceiptType } from "@shared/rules/documents";
import { needsSubmitting, requiredReceipt } from "@shared/rules/expenses";
import { nextVersion, UNDECIDED } from "@shared/rules/review";
import type { Expense, ExpenseFilter, ExpenseInput } from "@shared/schemas/expenses";
import type { Page } from "@shared/schemas/fields";
import type { Context } from "../context";
import { eqIfGiven } from "../db/conditions";
import { takeTurn, type Database } from "../db/connection";
import { keyset } from "../db/keyset";
import { assignments, expenses, orders, users } from "../db/schema";
import { ownTerms } from "./assignments";
import { scopeOf, shownName, type Caller, type Worker } from "./callers";
import { mediaUrl, ownUpload } from "./media";
import type { ReviewSubject } from "./review";
import { todayIn } from "./zones";

const { agencyId, companyId, mediaId, actedOn, ...shownColumns } = getTableColumns(expenses);

const selectExpenses = (db: Database) =>
  db
    .select({
      ...shownColumns,
      receiptUrl: mediaUrl(mediaId),
      workerName: users.fullName,
      orderTitle: orders.title,
      reviewerName: shownName(expenses.reviewedBy),
    })
    .from(expenses)
    .innerJoin(users, eq(users.id, expenses.workerId))
    .innerJoin(assignments, eq(assignments.id, expenses.assignmentId))
    .innerJoin(orders, eq(orders.id, assignments.orderId));

const { id, workerId, expenseDate } = expenses;
const newestFirst = keyset({ expenseDate, id }, "desc");
const byWorker = keyset({ workerName: users.fullName, workerId, expenseDate, id });

export function listExpenses({ db }: Context, caller: Caller, filter: ExpenseFilter): Promise<Page<Expense>> {
  const where = and(scopeOf(caller, expenses), eqIfGiven(expenses.status, filter.status));
  const isInbox = caller.role === "customer" && filter.status === "pending";
  return isInbox
    ? byWorker.list(selectExpenses(db), where, filter)
    : newestFirst.list(selectExpenses(db), where, filter);
}

export const expenseFor = async (db: Database, caller: Caller, expenseId: string): Promise<Expense> =>
  found((await selectExpenses(db).where(and(scopeOf(caller, expenses), eq(id, expenseId))))[0]);

export function submitExpense(
  ctx: Context,
  worker: Worker,
  expenseId: string,
  given: ExpenseInput,
): Promise<Expense> {
  const input = { ...given, currency: given.currency ?? worker.defaultCurrency };
  return ctx.db.transaction(async (tx) => {
    await takeTurn(tx, `expense ${expenseId}`);
    const [stored] = await selectExpenses(tx).where(eq(id, expenseId));
    if (stored && stored.workerId !== worker.id) throw new Refusal("not_found");
    const terms = await ownTerms(tx, worker, input.assignmentId);
    if (needsSubmitting(input, stored, terms, todayIn(worker.timeZone))) {
      const { receiptUrl, updatedAt, ...values } = input;
      const receipt = await ownUpload(tx, worker, requiredReceipt(receiptUrl), "receiptUrl");
      checkReceiptType(receipt.type);
      const submitted = {
        ...values,
        ...UNDECIDED,
        status: "pending" as const,
        companyId: found(terms).companyId,
        mediaId: receipt.id,
        actedOn: updatedAt,
        updatedAt: nextVersion(stored?.updatedAt, new Date()),
      };
      await tx
        .insert(expenses)
        .values({ ...submitted, id: expenseId, workerId: worker.id, agencyId: worker.agencyId })
        .onConflictDoUpdate({ target: id, set: submitted });
    }
    return expenseFor(tx, worker, expenseId);
  });
}

export const expenseReview: ReviewSubject<Expense> = {
  table: expenses,
  news: { topic: "expenses", date: sql<string>`${expenseDate}::text` },
  view: ({ db }, customer, expenseId) => expenseFor(db, customer, expenseId),
};
