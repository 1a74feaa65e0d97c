import { privacyRequestRecord } from "@shared/schemas/account";
import { byId, pageOf } from "@shared/schemas/fields";
import { privacyFilter, refusalInput } from "@shared/schemas/office";
import { completeRequest, listPrivacyRequests, refuseRequest } from "../../services/privacy/requests";
import { route } from "../route";

export const officePrivacyRoutes = [
  route.get("/office/privacy-requests", "office", "List privacy requests", {
    query: privacyFilter,
    reply: pageOf(privacyRequestRecord),
    handle: ({ ctx, caller, query }) => listPrivacyRequests(ctx, caller, query),
  }),
  route.post("/office/privacy-requests/:id/complete", "office", "Carry out an export or a deletion", {
    params: byId,
    reply: privacyRequestRecord,
    handle: ({ ctx, caller, params }) => completeRequest(ctx, caller, params.id),
  }),
  route.post("/office/privacy-requests/:id/refuse", "office", "Refuse a request", {
    params: byId,
    body: refusalInput,
    reply: privacyRequestRecord,
    handle: ({ ctx, caller, params, body }) => refuseRequest(ctx, caller, params.id, body.reason),
  }),
];
