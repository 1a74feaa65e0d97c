import { and, eq, inArray } from "drizzle-orm";
import { found, isRefusal, Refusal } from "@shared/errors";
import { exportExpiry, isOpenRequest } from "@shared/rules/privacy";
import { checkedReason } from "@shared/rules/review";
import type { PrivacyRequest } from "@shared/schemas/account";
import type { Paging } from "@shared/schemas/fields";
import type { PrivacyKind } from "@shared/vocabulary";
import type { Context } from "../../context";
import { eqIfGiven } from "../../db/conditions";
import type { Database } from "../../db/connection";
import { keyset, mapPage } from "../../db/keyset";
import { privacyRequests } from "../../db/schema";
import type { Caller, Member, Office } from "../callers";
import { changingPlan } from "../office/shift-plan";
import { eraseUser, holdOffWrites, removeFilesOf } from "./erasure";
import { writeExport } from "./export";

type RequestRow = typeof privacyRequests.$inferSelect;

const hasFile = ({ resultExpiresAt }: RequestRow) =>
  resultExpiresAt !== null && Date.parse(resultExpiresAt) > Date.now();

function toRequest(row: RequestRow): PrivacyRequest {
  const { agencyId, ...request } = row;
  return { ...request, resultUrl: hasFile(row) ? `/api/privacy-requests/${row.id}/file` : null };
}

const visibleTo = (caller: Caller) =>
  caller.role === "office"
    ? eq(privacyRequests.agencyId, caller.agencyId)
    : eq(privacyRequests.userId, caller.id);

async function rowFor(db: Database, caller: Caller, id: string): Promise<RequestRow> {
  const wanted = and(visibleTo(caller), eq(privacyRequests.id, id));
  return found((await db.select().from(privacyRequests).where(wanted))[0]);
}

const newestFirst = keyset({ createdAt: privacyRequests.createdAt, id: privacyRequests.id }, "desc");

export async function listPrivacyRequests(
  { db }: Context,
  caller: Caller,
  filter: Paging & { status?: string },
) {
  const where = and(visibleTo(caller), eqIfGiven(privacyRequests.status, filter.status));
  return mapPage(await newestFirst.list(db.select().from(privacyRequests), where, filter), toRequest);
}

export async function requestPrivacy(
  { db }: Context,
  member: Member,
  kind: PrivacyKind,
): Promise<PrivacyRequest> {
  const [created] = await db
    .insert(privacyRequests)
    .values({
      agencyId: member.agencyId,
      userId: member.id,
      kind,
      status: "requested",
      createdAt: new Date().toISOString(),
    })
    .onConflictDoNothing()
    .returning();
  if (created) return toRequest(created);
  const earlier = await db
    .select()
    .from(privacyRequests)
    .where(and(visibleTo(member), eq(privacyRequests.kind, kind)));
  const current = earlier.filter(isOpenRequest).map(toRequest)[0];
  throw new Refusal("duplicate_request", { message: "A request of this kind is already open", current });
}

export async function exportFile({ db, files }: Context, member: Member, id: string) {
  const row = await rowFor(db, member, id);
  if (!hasFile(row)) throw new Refusal("not_found");
  return { path: files.pathOf(row), type: "application/zip", name: "my-data.zip" };
}

async function moveOn(
  db: Database,
  office: Office,
  id: string,
  change: Partial<RequestRow>,
): Promise<RequestRow> {
  const isOpen = inArray(privacyRequests.status, ["requested", "processing"]);
  const [moved] = await db
    .update(privacyRequests)
    .set(change)
    .where(and(visibleTo(office), eq(privacyRequests.id, id), isOpen))
    .returning();
  if (moved) return moved;
  throw new Refusal("wrong_state", { current: toRequest(await rowFor(db, office, id)) });
}

async function completeExport(ctx: Context, office: Office, id: string): Promise<RequestRow> {
  const request = await moveOn(ctx.db, office, id, { status: "processing" });
  await writeExport(ctx, request);
  try {
    const resultExpiresAt = exportExpiry(new Date()).toISOString();
    return await moveOn(ctx.db, office, id, { status: "completed", resultExpiresAt });
  } catch (error) {
    // The request was refused, or its user deleted, while the file was being written.
    if (isRefusal(error) && !hasFile(await rowFor(ctx.db, office, id))) await ctx.files.remove([request]);
    throw error;
  }
}

export async function completeRequest(ctx: Context, office: Office, id: string): Promise<PrivacyRequest> {
  const { kind, userId } = await rowFor(ctx.db, office, id);
  if (kind === "export") return toRequest(await completeExport(ctx, office, id));
  const completed = await changingPlan(ctx, office, async (tx) => {
    await holdOffWrites(tx, userId);
    const request = await moveOn(tx, office, id, { status: "completed" });
    await eraseUser(tx, office, userId);
    return request;
  });
  await removeFilesOf(ctx, userId);
  return toRequest(completed);
}

export const refuseRequest = async (
  { db }: Context,
  office: Office,
  id: string,
  reason: string | null | undefined,
) => toRequest(await moveOn(db, office, id, { status: "refused", refusalReason: checkedReason(reason) }));
