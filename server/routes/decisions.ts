import type * as z from "zod";
import { APPROVAL, rejection } from "@shared/rules/review";
import { bulkInput, bulkReply, byId, rejectionInput, seenVersion } from "@shared/schemas/fields";
import { bulkResults, decideMany, decideOne, type ReviewSubject } from "../services/review";
import { route } from "./route";

export const decisionRoutes = <View>(
  path: string,
  noun: string,
  subject: ReviewSubject<View>,
  reply: z.ZodType<View>,
) => [
  route.post(`${path}/:id/approve`, "customer", `Approve ${noun}`, {
    params: byId,
    body: seenVersion,
    reply,
    handle: ({ ctx, caller, params, body }) =>
      decideOne(ctx, subject, caller, { ...params, ...body }, APPROVAL),
  }),
  route.post(`${path}/:id/reject`, "customer", `Reject ${noun}`, {
    params: byId,
    body: rejectionInput,
    reply,
    handle: ({ ctx, caller, params, body }) =>
      decideOne(ctx, subject, caller, { ...params, ...body }, rejection(body.reason)),
  }),
];

export const bulkApprovalRoute = (path: string, subject: ReviewSubject<unknown>) =>
  route.post(`${path}/approve`, "customer", "Approve several, with a result for each", {
    body: bulkInput,
    reply: bulkReply,
    handle: async ({ ctx, caller, body }) =>
      bulkResults(await decideMany(ctx, subject, caller, body.items, APPROVAL)),
  });
