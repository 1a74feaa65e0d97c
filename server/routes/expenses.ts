import { expenseFilter, expenseInput, expenseRecord } from "@shared/schemas/expenses";
import { byId, pageOf } from "@shared/schemas/fields";
import { expenseFor, expenseReview, listExpenses, submitExpense } from "../services/expenses";
import { bulkApprovalRoute, decisionRoutes } from "./decisions";
import { route } from "./route";

export const expenseRoutes = [
  route.get("/expenses", "member", "List expenses", {
    query: expenseFilter,
    reply: pageOf(expenseRecord),
    handle: ({ ctx, caller, query }) => listExpenses(ctx, caller, query),
  }),
  route.get("/expenses/:id", "member", "Read an expense", {
    params: byId,
    reply: expenseRecord,
    handle: ({ ctx, caller, params }) => expenseFor(ctx.db, caller, params.id),
  }),
  route.put("/expenses/:id", "worker", "Submit an expense, or resubmit a rejected one", {
    params: byId,
    body: expenseInput,
    reply: expenseRecord,
    handle: ({ ctx, caller, params, body }) => submitExpense(ctx, caller, params.id, body),
  }),
  ...decisionRoutes("/expenses", "an expense", expenseReview, expenseRecord),
  bulkApprovalRoute("/expenses", expenseReview),
];
