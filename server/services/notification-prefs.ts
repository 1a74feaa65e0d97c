import { eq } from "drizzle-orm";
import { found } from "@shared/errors";
import type { NotificationPrefs, NotificationPrefsInput } from "@shared/schemas/account";
import type { Context } from "../context";
import { takeTurn } from "../db/connection";
import { sessions, users } from "../db/schema";
import type { Member } from "./callers";
import { writingFor } from "./privacy/unerased";

export async function prefsOf({ db }: Context, member: Member): Promise<NotificationPrefs> {
  const { shiftReminders, approvalUpdates } = users;
  const [prefs] = await db
    .select({ userId: users.id, shiftReminders, approvalUpdates, pushToken: sessions.pushToken })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, member.sessionId));
  return found(prefs);
}

/** A token lives on the session, so that it goes when the session does, and has one owner at a time. */
export async function changePrefs(
  ctx: Context,
  member: Member,
  input: NotificationPrefsInput,
): Promise<NotificationPrefs> {
  const { pushToken, pushPlatform, ...choices } = input;
  await writingFor(ctx.db, member, async (tx) => {
    if (Object.keys(choices).length) await tx.update(users).set(choices).where(eq(users.id, member.id));
    if (pushToken) {
      await takeTurn(tx, pushToken);
      await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
    }
    if (pushToken !== undefined)
      await tx.update(sessions).set({ pushToken, pushPlatform }).where(eq(sessions.id, member.sessionId));
  });
  return prefsOf(ctx, member);
}
