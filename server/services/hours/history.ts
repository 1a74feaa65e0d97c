import { and, eq, sql } from "drizzle-orm";
import type { Page, Paging } from "@shared/schemas/fields";
import type { EntryEvent } from "@shared/schemas/hours";
import type { Context } from "../../context";
import { keyset } from "../../db/keyset";
import { entryEvents } from "../../db/schema";
import { shownName, type Member } from "../callers";
import { entryReview } from "./inbox";
import { ownEntry } from "./worker-hours";

export const entryFor = (ctx: Context, member: Member, id: string) =>
  member.role === "worker" ? ownEntry(ctx, member, id) : entryReview.view(ctx, member, id);

const oldestFirst = keyset({ id: entryEvents.id });

export async function entryHistory(
  ctx: Context,
  member: Member,
  entryId: string,
  paging: Paging,
): Promise<Page<EntryEvent>> {
  await entryFor(ctx, member, entryId);
  const { id, at, action, actorId, values, reason } = entryEvents;
  const actorName = sql<string>`coalesce(${shownName(actorId)}, '')`;
  const visible = member.role === "customer" ? eq(entryEvents.companyId, member.companyId) : undefined;
  const query = ctx.db.select({ id, at, action, actorId, actorName, values, reason }).from(entryEvents);
  return oldestFirst.list(query, and(eq(entryEvents.entryId, entryId), visible), paging);
}
