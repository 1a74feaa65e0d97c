import { randomUUID } from "node:crypto";
import { and, eq, gt, ne, not, or, sql, type SQL } from "drizzle-orm";
import { found, Refusal } from "@shared/errors";
import { SIGN_IN_LIMITS } from "@shared/limits";
import type { Tokens } from "@shared/schemas/auth";
import type { Paging } from "@shared/schemas/fields";
import type { Context } from "../../context";
import { prepared, type Database } from "../../db/connection";
import { keyset, mapPage } from "../../db/keyset";
import { agencies, refreshTokens, sessions, users } from "../../db/schema";
import type { Member } from "../callers";
import { randomToken, tokenHash } from "./keyring";

const usedSince = (ms: number) => gt(sessions.lastUsedAt, new Date(Date.now() - ms).toISOString());

export const isLive = (): SQL =>
  sql`(${not(sessions.awaitsCode)} and ${usedSince(SIGN_IN_LIMITS.idleSessionMs)})`;

export const isAwaitingCode = (): SQL =>
  sql`(${sessions.awaitsCode} and ${usedSince(SIGN_IN_LIMITS.codeWindowMs)})`;

const { placeholder } = sql;

// The share lock and the hash make a sign-in that races a password change end with the old password.
const insertSession = prepared((db) => {
  const opened = db.$with("opened", { id: sessions.id }).as(sql`
    insert into ${sessions} (id, user_id, device_name, awaits_code, last_refresh_hash, created_at, last_used_at)
    select ${placeholder("id")}, id, ${placeholder("deviceName")}, ${placeholder("awaitsCode")},
      ${placeholder("hash")}, ${placeholder("now")}, ${placeholder("now")}
    from ${users} where id = ${placeholder("userId")} and password_hash = ${placeholder("passwordHash")} for share
    returning id`);
  const issued = db.$with("issued", {}).as(sql`
    insert into ${refreshTokens} (hash, session_id, issued_at)
    select ${placeholder("hash")}, id, ${placeholder("now")} from opened`);
  return db.with(opened, issued).select().from(opened).prepare("insert_session");
});

export async function openSession(
  ctx: Context,
  session: { userId: string; passwordHash: string | null; deviceName: string | null; awaitsCode: boolean },
): Promise<Tokens> {
  const [id, refreshToken] = [randomUUID(), randomToken()];
  const values = { ...session, id, hash: tokenHash(refreshToken), now: new Date().toISOString() };
  const [opened] = await insertSession(ctx.db).execute(values);
  if (!opened) throw new Refusal("wrong_credentials");
  return { accessToken: await ctx.keyring.accessToken(id), refreshToken };
}

const selectSession = prepared((db) =>
  db
    .select({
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
    .where(eq(sessions.id, placeholder("sessionId")))
    .prepare("select_session"),
);

async function liveSession(
  db: Database,
  sessionId: string | undefined,
  stage: "awaitingCode" | "full",
): Promise<Member> {
  const [row] = sessionId ? await selectSession(db).execute({ sessionId }) : [];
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
