import { bulkInput, bulkReply, byId, pageOf, paging, seenVersion } from "@shared/schemas/fields";
import * as schemas from "@shared/schemas/hours";
import { entryFor, entryHistory } from "../services/hours/history";
import { entryReview, inboxCounts, listForReview } from "../services/hours/inbox";
import { deleteEntry, saveEntry, submitEntries, submitEntry } from "../services/hours/registering";
import { listOwnEntries, monthTotals } from "../services/hours/worker-hours";
import { bulkResults } from "../services/review";
import { bulkApprovalRoute, decisionRoutes } from "./decisions";
import { route } from "./route";

const eitherView = schemas.reviewedEntryRecord.or(schemas.entryRecord);

export const hoursRoutes = [
  route.get(
    "/hours",
    "member",
    "List a worker's own entries, or a customer's by status (pending by default)",
    {
      query: schemas.entryFilter,
      reply: pageOf(eitherView),
      handle: ({ ctx, caller, query }) =>
        caller.role === "worker" ? listOwnEntries(ctx, caller.id, query) : listForReview(ctx, caller, query),
    },
  ),
  route.put("/hours/:id", "worker", "Save an entry under an id that the caller makes", {
    params: byId,
    body: schemas.entrySave,
    reply: schemas.entryRecord,
    handle: ({ ctx, caller, params, body }) => saveEntry(ctx, caller, params.id, body),
  }),
  route.delete("/hours/:id", "worker", "Delete a draft", {
    params: byId,
    query: schemas.entryDeletion,
    handle: ({ ctx, caller, params, query }) => deleteEntry(ctx, caller, params.id, query.updatedAt),
  }),
  route.post("/hours/:id/submit", "worker", "Submit an entry", {
    params: byId,
    body: seenVersion,
    reply: schemas.entryRecord,
    handle: ({ ctx, caller, params, body }) => submitEntry(ctx, caller, { ...params, ...body }),
  }),
  route.post("/hours/submit", "worker", "Submit several, with a result for each", {
    body: bulkInput,
    reply: bulkReply,
    handle: async ({ ctx, caller, body }) => bulkResults(await submitEntries(ctx, caller, body.items)),
  }),
  ...decisionRoutes("/hours", "an entry", entryReview, schemas.reviewedEntryRecord),
  bulkApprovalRoute("/hours", entryReview),
  route.get("/hours/months", "worker", "List the totals of every month worked", {
    reply: pageOf(schemas.monthTotalsRecord),
    handle: ({ ctx, caller }) => monthTotals(ctx, caller),
  }),
  route.get("/hours/:id", "member", "Read an entry", {
    params: byId,
    reply: eitherView,
    handle: ({ ctx, caller, params }) => entryFor(ctx, caller, params.id),
  }),
  route.get("/hours/:id/history", "member", "List an entry's history, oldest first", {
    params: byId,
    query: paging,
    reply: pageOf(schemas.entryEventRecord),
    handle: ({ ctx, caller, params, query }) => entryHistory(ctx, caller, params.id, query),
  }),
  route.get("/inbox", "customer", "Count what waits for a decision", {
    reply: schemas.inboxCountsRecord,
    handle: ({ ctx, caller }) => inboxCounts(ctx, caller),
  }),
];
