import * as schemas from "@shared/schemas/account";
import { profileChange, profileRecord } from "@shared/schemas/auth";
import { byId, pageOf, paging } from "@shared/schemas/fields";
import { sendFile } from "../middleware/downloads";
import { changePrefs, prefsOf } from "../services/notification-prefs";
import { exportFile, listPrivacyRequests, requestPrivacy } from "../services/privacy/requests";
import { changeProfile, profileOf } from "../services/profiles";
import { route } from "./route";

export const accountRoutes = [
  route.get("/me", "member", "Read the profile", {
    reply: profileRecord,
    handle: ({ ctx, caller }) => profileOf(ctx, caller.id),
  }),
  route.patch("/me", "member", "Change the profile", {
    body: profileChange,
    reply: profileRecord,
    handle: ({ ctx, caller, body }) => changeProfile(ctx, caller.id, body),
  }),
  route.get("/notification-prefs", "member", "Read the notification choices", {
    reply: schemas.notificationPrefsRecord,
    handle: ({ ctx, caller }) => prefsOf(ctx, caller),
  }),
  route.put(
    "/notification-prefs",
    "member",
    "Change the choices that are given, or this device's push token",
    {
      body: schemas.notificationPrefsInput,
      reply: schemas.notificationPrefsRecord,
      handle: ({ ctx, caller, body }) => changePrefs(ctx, caller, body),
    },
  ),
  route.get("/privacy-requests", "member", "List privacy requests", {
    query: paging,
    reply: pageOf(schemas.privacyRequestRecord),
    handle: ({ ctx, caller, query }) => listPrivacyRequests(ctx, caller, query),
  }),
  route.post("/privacy-requests", "member", "Request an export or a deletion", {
    body: schemas.privacyRequestInput,
    creates: true,
    reply: schemas.privacyRequestRecord,
    handle: ({ ctx, caller, body }) => requestPrivacy(ctx, caller, body.kind),
  }),
  route.get("/privacy-requests/:id/file", "member", "Download a completed export", {
    params: byId,
    downloads: "application/zip",
    handle: async ({ ctx, caller, params, response }) =>
      sendFile(response, await exportFile(ctx, caller, params.id)),
  }),
];
