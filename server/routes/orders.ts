import { byId, pageOf, paging } from "@shared/schemas/fields";
import { assignmentFilter, assignmentRecord, candidateRecord, orderRecord } from "@shared/schemas/orders";
import { assignmentFor, candidateFor, candidateReview, listAssignments } from "../services/assignments";
import { listOrders, orderFor } from "../services/orders";
import { decisionRoutes } from "./decisions";
import { route } from "./route";

export const orderRoutes = [
  route.get("/orders", "customer", "List orders", {
    query: paging,
    reply: pageOf(orderRecord),
    handle: ({ ctx, caller, query }) => listOrders(ctx, caller, query),
  }),
  route.get("/orders/:id", "customer", "Read an order", {
    params: byId,
    reply: orderRecord,
    handle: ({ ctx, caller, params }) => orderFor(ctx.db, caller, params.id),
  }),
  route.get("/assignments", "member", "List assignments", {
    query: assignmentFilter,
    reply: pageOf(assignmentRecord),
    handle: ({ ctx, caller, query }) => listAssignments(ctx, caller, query),
  }),
  route.get("/assignments/:id", "member", "Read an assignment", {
    params: byId,
    reply: assignmentRecord,
    handle: ({ ctx, caller, params }) => assignmentFor(ctx.db, caller, params.id),
  }),
  route.get("/assignments/:id/candidate", "customer", "Read a candidate's summary, skills and certificates", {
    params: byId,
    reply: candidateRecord,
    handle: ({ ctx, caller, params }) => candidateFor(ctx, caller, params.id),
  }),
  ...decisionRoutes("/assignments", "a candidate", candidateReview, assignmentRecord),
];
