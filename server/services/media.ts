import { randomUUID } from "node:crypto";
import { and, eq, exists, notExists, or, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { fileTypeFromBuffer } from "file-type";
import { found, isRefusal } from "@shared/errors";
import { checkedFileType, FILE_EXTENSIONS, MEDIA_PATH } from "@shared/rules/documents";
import { id as idSchema } from "@shared/schemas/fields";
import type { FileType } from "@shared/vocabulary";
import type { Context } from "../context";
import type { Database } from "../db/connection";
import { assignments, documents, expenses, media, payslips } from "../db/schema";
import { scopeOf, type Caller, type Worker } from "./callers";
import { withoutMetadata } from "./photos";
import { writingFor } from "./privacy/unerased";

export const mediaUrl = (mediaId: PgColumn) => sql<string>`${MEDIA_PATH} || ${mediaId}`;

export async function typeOfContent(bytes: Buffer): Promise<FileType> {
  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined);
  return checkedFileType(detected?.mime, bytes.length);
}

export async function storeUpload(ctx: Context, owner: { id: string; agencyId: string }, bytes: Buffer) {
  const type = await typeOfContent(bytes);
  const file = { id: randomUUID(), agencyId: owner.agencyId };
  await ctx.files.write(file, type === "application/pdf" ? bytes : await withoutMetadata(bytes, type));
  const record = { ...file, ownerId: owner.id, type, uploadedAt: new Date().toISOString() };
  try {
    await writingFor(ctx.db, owner, (tx) => tx.insert(media).values(record));
  } catch (error) {
    // After any other failure the record may have been written, so the file is left to the sweep.
    if (isRefusal(error)) await ctx.files.remove([file]);
    throw error;
  }
  return { id: file.id, url: MEDIA_PATH + file.id };
}

const attaching = (db: Database, table: typeof expenses | typeof documents | typeof payslips, where?: SQL) =>
  db
    .select({ one: sql`1` })
    .from(table)
    .where(and(eq(table.mediaId, media.id), where));

/** A worker may attach their own uploads. A payslip is theirs to read, but it is the agency's upload. */
export async function ownUpload(db: Database, worker: Worker, url: string, field: string) {
  const id = found(
    url.startsWith(MEDIA_PATH) ? idSchema.safeParse(url.slice(MEDIA_PATH.length)).data : undefined,
    field,
  );
  const own = and(eq(media.id, id), eq(media.ownerId, worker.id), notExists(attaching(db, payslips)));
  return found((await db.select().from(media).where(own))[0], field);
}

/** A file has the scope of the record that it is attached to. */
function readableBy(db: Database, caller: Caller): SQL | undefined {
  if (caller.role === "worker") return eq(media.ownerId, caller.id);
  const asReceipt = exists(attaching(db, expenses, scopeOf(caller, expenses)));
  if (caller.role === "office")
    return or(asReceipt, exists(attaching(db, payslips, eq(payslips.agencyId, caller.agencyId))));
  const candidacy = and(
    scopeOf(caller, assignments),
    eq(assignments.workerId, media.ownerId),
    eq(assignments.status, "candidate"),
  );
  const asCertificate = exists(attaching(db, documents, eq(documents.type, "certificate")));
  return or(asReceipt, and(asCertificate, exists(db.select().from(assignments).where(candidacy))));
}

export async function mediaFile({ db, files }: Context, caller: Caller, id: string) {
  const wanted = and(eq(media.id, id), readableBy(db, caller));
  const file = found((await db.select().from(media).where(wanted))[0]);
  return { path: files.pathOf(file), type: file.type, name: `${file.id}.${FILE_EXTENSIONS[file.type]}` };
}

/** The record goes first, so that a crash leaves at most a file that the sweep finds. */
export async function removeUnattached({ db, files }: Context, which: SQL): Promise<void> {
  const unattached = [expenses, documents, payslips].map((table) => notExists(attaching(db, table)));
  await files.remove(
    await db
      .delete(media)
      .where(and(which, ...unattached))
      .returning(),
  );
}
