import { and, eq, gt, lt, lte, not, notExists } from "drizzle-orm";
import { DAY_MS, SIGN_IN_LIMITS } from "@shared/limits";
import type { Context } from "../context";
import {
  agencies,
  media,
  privacyRequests,
  refreshTokens,
  sessions,
  users,
  wrongPasswords,
} from "../db/schema";
import { isAwaitingCode, isLive } from "../services/auth/sessions";
import { removeUnattached } from "../services/media";
import { purgeRecords } from "../services/privacy/erasure";

const ago = (ms: number) => new Date(Date.now() - ms);

async function forgetSignIns({ db }: Context): Promise<void> {
  await db.delete(sessions).where(and(not(isLive()), not(isAwaitingCode())));
  const stillWorks = db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, refreshTokens.sessionId), eq(sessions.lastRefreshHash, refreshTokens.hash)));
  await db
    .delete(refreshTokens)
    .where(
      and(
        lt(refreshTokens.issuedAt, ago(2 * SIGN_IN_LIMITS.idleSessionMs).toISOString()),
        notExists(stillWorks),
      ),
    );
  await db.delete(wrongPasswords).where(lt(wrongPasswords.expire, Date.now()));
}

/** Removes expired exports, and files whose record a crash kept from being written. */
async function sweepFiles(ctx: Context): Promise<void> {
  await removeUnattached(ctx, lt(media.uploadedAt, ago(DAY_MS).toISOString()));
  for (const { id: agencyId } of await ctx.db.select({ id: agencies.id }).from(agencies)) {
    const uploads = await ctx.db.select({ id: media.id }).from(media).where(eq(media.agencyId, agencyId));
    const exports = await ctx.db
      .select({ id: privacyRequests.id })
      .from(privacyRequests)
      .where(
        and(
          eq(privacyRequests.agencyId, agencyId),
          gt(privacyRequests.resultExpiresAt, new Date().toISOString()),
        ),
      );
    await ctx.files.sweep(agencyId, new Set([...uploads, ...exports].map(({ id }) => id)), ago(DAY_MS));
  }
}

export async function keepHouse(ctx: Context): Promise<void> {
  await forgetSignIns(ctx);
  const due = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.purgeOn, new Date().toISOString().slice(0, 10)));
  for (const { id } of due) await purgeRecords(ctx, id);
  await sweepFiles(ctx);
}
