import { randomUUID } from "node:crypto";
import DataLoader from "dataloader";
import { and, eq, gt, ne, not, or, sql, type SQL } from "drizzle-orm";
import { found, Refusal } from "@shared/errors";
import { SIGN_IN_LIMITS } from "@shared/limits";
import { tooManyAttempts } from "@shared/rules/sign-in";
import type { Tokens } from "@shared/schemas/auth";
import type { Paging } from "@shared/schemas/fields";
import type { Context } from "../../context";
import { amongIds } from "../../db/conditions";
import { only, prepared, type Database } from "../../db/connection";
import { keyset, mapPage } from "../../db/keyset";
import { agencies, refreshTokens, sessions, users } from "../../db/schema";
import type { Member } from "../callers";
import { randomToken, tokenHash } from "./keyring";
import { spentUntil, type Attempt } from "./throttle";

const usedSince = (ms: number) => gt(sessions.lastUsedAt, new Date(Date.now() - ms).toISOString());

export const isLive = (): SQL =>
  sql`(${not(sessions.awaitsCode)} and ${usedSince(SIGN_IN_LIMITS.idleSessionMs)})`;

export const isAwaitingCode = (): SQL =>
  sql`(${sessions.awaitsCode} and ${usedSince(SIGN_IN_LIMITS.codeWindowMs)})`;

const { placeholder } = sql;

// With the share lock, a sign-in that races a change of password or of two-factor either fails or is
// among the sessions that the change ends.
const insertSession = prepared((db) => {
  const end = spentUntil({
    account: placeholder("account"),
    ofSource: placeholder("ofSource"),
    ofAccount: placeholder("ofAccount"),
  });
  const throttle = db.$with("throttle", {}).as(sql`
    select greatest(${end} - ${placeholder("nowMs")}, 0) as wait_ms`);
  const opened = db.$with("opened", {}).as(sql`
    insert into ${sessions} (id, user_id, device_name, awaits_code, last_refresh_hash, created_at, last_used_at)
    select ${placeholder("id")}, id, ${placeholder("deviceName")}, ${placeholder("awaitsCode")},
      ${placeholder("hash")}, ${placeholder("now")}, ${placeholder("now")}
    from ${users} where id = ${placeholder("userId")} and password_hash = ${placeholder("passwordHash")}
      and two_factor_method = ${placeholder("twoFactorMethod")} and (table throttle) = 0 for share
    returning id`);
  const issued = db.$with("issued", {}).as(sql`
    insert into ${refreshTokens} (hash, session_id, issued_at)
    select ${placeholder("hash")}, id, ${placeholder("now")} from opened`);
  return db
    .with(throttle, opened, issued)
    .select({ waitMs: sql<number>`wait_ms`, isOpen: sql<boolean>`exists (table opened)` })
    .from(sql`throttle`)
    .prepare("insert_session");
});

const NO_ATTEMPT = { account: null, ofSource: null, ofAccount: null };

/** Given the attempt that had the right password, this is also the throttle's second look at it. */
export async function openSession(
  ctx: Context,
  session: {
    userId: string;
    passwordHash: string | null;
    twoFactorMethod: string;
    deviceName: string | null;
    awaitsCode: boolean;
  },
  attempt?: Attempt,
): Promise<Tokens> {
  const [id, refreshToken, now] = [randomUUID(), randomToken(), new Date()];
  const values = { id, hash: tokenHash(refreshToken), now: now.toISOString(), nowMs: now.getTime() };
  const { waitMs, isOpen } = only(
    await insertSession(ctx.db).execute(Object.assign(values, session, attempt ?? NO_ATTEMPT)),
  );
  if (waitMs) throw tooManyAttempts(waitMs);
  if (!isOpen) throw new Refusal("wrong_credentials");
  return { accessToken: await ctx.keyring.accessToken(id), refreshToken };
}

/**
 * Calls that arrive in one turn of the event loop share a query. Nothing is remembered, and the query
 * starts after each of them arrived, so an ended session is refused at its very next call.
 */
const sessionLoader = prepared((db) => {
  const selectSessions = db
    .select({
      sessionId: sessions.id,
      id: users.id,
      agencyId: users.agencyId,
      companyId: users.customerCompanyId,
      active: users.active,
      timeZone: agencies.timeZone,
      defaultCurrency: agencies.defaultCurrency,
      awaitsCode: sessions.awaitsCode,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(agencies, eq(agencies.id, users.agencyId))
    .where(amongIds(sessions.id, placeholder("ids")))
    .prepare("select_sessions");
  return new DataLoader(
    async (ids: readonly string[]) => {
      const byId = new Map((await selectSessions.execute({ ids })).map((row) => [row.sessionId, row]));
      return ids.map((id) => byId.get(id));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
});

async function liveSession(
  db: Database,
  sessionId: string | undefined,
  stage: "awaitingCode" | "full",
): Promise<Member> {
  const row = sessionId && (await sessionLoader(db).load(sessionId));
  if (!row || !sessionId) throw new Refusal("session_expired");
  const { id, agencyId, companyId, timeZone, defaultCurrency, awaitsCode } = row;
  if (!row.active) throw new Refusal("account_inactive");
  const lifetime = awaitsCode ? SIGN_IN_LIMITS.codeWindowMs : SIGN_IN_LIMITS.idleSessionMs;
  if (Date.now() - Date.parse(row.lastUsedAt) >= lifetime) throw new Refusal("session_expired");
  if (awaitsCode !== (stage === "awaitingCode"))
    throw new Refusal(awaitsCode ? "two_factor_required" : "forbidden");
  const member = { id, sessionId, agencyId, timeZone, defaultCurrency };
  return companyId ? { ...member, role: "customer", companyId } : { ...member, role: "worker" };
}

export const memberFor = async (ctx: Context, accessToken: string, stage: "awaitingCode" | "full") =>
  liveSession(ctx.db, await ctx.keyring.sessionIdIn(accessToken), stage);

/**
 * A token and its successors all work until one of the successors is used, so a lost reply signs nobody
 * out. Any older token can only be a copy, and ends the session.
 */
export async function refreshSession(ctx: Context, presented: string): Promise<Tokens> {
  const hash = tokenHash(presented);
  const [token] = await ctx.db.select().from(refreshTokens).where(eq(refreshTokens.hash, hash));
  const { sessionId } = await liveSession(ctx.db, token?.sessionId, "full");
  const [refreshToken, now] = [randomToken(), new Date().toISOString()];
  const isCurrent = or(
    eq(sessions.lastRefreshHash, hash),
    eq(sessions.lastRefreshHash, token?.parentHash ?? hash),
  );

  const isRotated = await ctx.db.transaction(async (tx) => {
    const [session] = await tx
      .update(sessions)
      .set({ lastRefreshHash: hash, lastUsedAt: now })
      .where(and(eq(sessions.id, sessionId), isCurrent))
      .returning({ id: sessions.id });
    if (session)
      await tx
        .insert(refreshTokens)
        .values({ hash: tokenHash(refreshToken), sessionId, parentHash: hash, issuedAt: now });
    else await tx.delete(sessions).where(eq(sessions.id, sessionId));
    return Boolean(session);
  });
  if (!isRotated) throw new Refusal("session_expired");
  return { accessToken: await ctx.keyring.accessToken(sessionId), refreshToken };
}

const newestFirst = keyset({ createdAt: sessions.createdAt, id: sessions.id }, "desc");

export async function listDevices({ db }: Context, member: Member, paging: Paging) {
  const { id, deviceName, createdAt, lastUsedAt } = sessions;
  const query = db.select({ id, deviceName, createdAt, lastUsedAt }).from(sessions);
  const page = await newestFirst.list(query, and(eq(sessions.userId, member.id), isLive()), paging);
  return mapPage(page, (device) => ({ ...device, current: device.id === member.sessionId }));
}

export async function endSession({ db }: Context, member: Member, sessionId: string): Promise<void> {
  const own = and(eq(sessions.id, sessionId), eq(sessions.userId, member.id));
  found((await db.delete(sessions).where(own).returning({ id: sessions.id }))[0]);
}

export const endSessionsOf = (db: Database, userId: string, except?: string) =>
  db.delete(sessions).where(and(eq(sessions.userId, userId), except ? ne(sessions.id, except) : undefined));
