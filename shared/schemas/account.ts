import * as z from "zod";
import { PRIVACY_KINDS, PRIVACY_STATUSES, PUSH_PLATFORMS } from "../vocabulary";
import { date, id, moment } from "./fields";

export const notificationPrefsInput = z
  .object({
    shiftReminders: z.boolean(),
    approvalUpdates: z.boolean(),
    /** The token of the device that holds this session, or null to unbind it. */
    pushToken: z
      .string()
      .regex(/^[\w:-]{1,1024}$/, "Must be an APNs or FCM device token")
      .nullable(),
    pushPlatform: z.enum(PUSH_PLATFORMS),
  })
  .partial()
  .refine((prefs) => !prefs.pushToken || prefs.pushPlatform, {
    path: ["pushPlatform"],
    message: "Needed with a token",
  });
export type NotificationPrefsInput = z.output<typeof notificationPrefsInput>;

export const notificationPrefsRecord = z.object({
  userId: id,
  shiftReminders: z.boolean(),
  approvalUpdates: z.boolean(),
  pushToken: z.string().nullable(),
});
export type NotificationPrefs = z.output<typeof notificationPrefsRecord>;

/** The app data in a push: what a tap on it opens. */
export const pushTarget = z.discriminatedUnion("screen", [
  z.object({ screen: z.enum(["shifts", "hours"]), date }),
  z.object({ screen: z.literal("expenses") }),
]);
export type PushTarget = z.output<typeof pushTarget>;

export const privacyRequestInput = z.object({ kind: z.enum(PRIVACY_KINDS) });

export const privacyRequestRecord = privacyRequestInput.extend({
  id,
  userId: id,
  status: z.enum(PRIVACY_STATUSES),
  createdAt: moment,
  refusalReason: z.string().nullable(),
  resultUrl: z.string().nullable(),
  resultExpiresAt: moment.nullable(),
});
export type PrivacyRequest = z.output<typeof privacyRequestRecord>;
