import { byId, pageOf, paging } from "@shared/schemas/fields";
import * as schemas from "@shared/schemas/office";
import { assignmentFilter, assignmentRecord, orderRecord } from "@shared/schemas/orders";
import { shiftFilter, shiftRecord } from "@shared/schemas/shifts";
import { listAssignments } from "../../services/assignments";
import {
  changeAssignment,
  changeOrder,
  createAssignment,
  createOrder,
} from "../../services/office/placements";
import { cancelShift, changeShift, createShift } from "../../services/office/shift-plan";
import { listOrders } from "../../services/orders";
import { listShifts } from "../../services/shifts";
import { route } from "../route";

export const officePlanningRoutes = [
  route.get("/office/orders", "office", "List orders", {
    query: paging,
    reply: pageOf(orderRecord),
    handle: ({ ctx, caller, query }) => listOrders(ctx, caller, query),
  }),
  route.post("/office/orders", "office", "Create an order", {
    body: schemas.orderInput,
    creates: true,
    reply: orderRecord,
    handle: ({ ctx, caller, body }) => createOrder(ctx, caller, body),
  }),
  route.patch("/office/orders/:id", "office", "Change an order", {
    params: byId,
    body: schemas.orderChange,
    reply: orderRecord,
    handle: ({ ctx, caller, params, body }) => changeOrder(ctx, caller, params.id, body),
  }),
  route.get("/office/assignments", "office", "List assignments", {
    query: assignmentFilter,
    reply: pageOf(assignmentRecord),
    handle: ({ ctx, caller, query }) => listAssignments(ctx, caller, query),
  }),
  route.post("/office/assignments", "office", "Put a worker on an order", {
    body: schemas.assignmentInput,
    creates: true,
    reply: assignmentRecord,
    handle: ({ ctx, caller, body }) => createAssignment(ctx, caller, body),
  }),
  route.patch("/office/assignments/:id", "office", "Change an assignment's status, or end it", {
    params: byId,
    body: schemas.assignmentChange,
    reply: assignmentRecord,
    handle: ({ ctx, caller, params, body }) => changeAssignment(ctx, caller, params.id, body),
  }),
  route.get("/office/shifts", "office", "List shifts", {
    query: shiftFilter,
    reply: pageOf(shiftRecord),
    handle: ({ ctx, caller, query }) => listShifts(ctx, caller, query),
  }),
  route.post("/office/shifts", "office", "Plan a shift", {
    body: schemas.shiftInput,
    creates: true,
    reply: shiftRecord,
    handle: ({ ctx, caller, body }) => createShift(ctx, caller, body),
  }),
  route.patch("/office/shifts/:id", "office", "Move a shift", {
    params: byId,
    body: schemas.shiftChange,
    reply: shiftRecord,
    handle: ({ ctx, caller, params, body }) => changeShift(ctx, caller, params.id, body),
  }),
  route.delete("/office/shifts/:id", "office", "Cancel a shift", {
    params: byId,
    handle: ({ ctx, caller, params }) => cancelShift(ctx, caller, params.id),
  }),
];
