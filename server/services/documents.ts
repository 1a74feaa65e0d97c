import { and, eq, getTableColumns } from "drizzle-orm";
import { found } from "@shared/errors";
import type { Page, Paging } from "@shared/schemas/fields";
import type { DocumentInput, WorkerDocument } from "@shared/schemas/worker-files";
import type { Context } from "../context";
import type { Database } from "../db/connection";
import { keyset } from "../db/keyset";
import { documents, media } from "../db/schema";
import type { Worker } from "./callers";
import { mediaUrl, ownUpload, removeUnattached } from "./media";

const { mediaId, ...shownColumns } = getTableColumns(documents);

export const selectDocuments = (db: Database) =>
  db
    .select({
      ...shownColumns,
      fileUrl: mediaUrl(mediaId),
      fileType: media.type,
      uploadedAt: media.uploadedAt,
    })
    .from(documents)
    .innerJoin(media, eq(media.id, mediaId));

const own = (worker: Worker) => eq(documents.workerId, worker.id);
const byName = keyset({ name: documents.name, id: documents.id });

export const listDocuments = (
  { db }: Context,
  worker: Worker,
  paging: Paging,
): Promise<Page<WorkerDocument>> => byName.list(selectDocuments(db), own(worker), paging);

export function saveDocument(
  { db }: Context,
  worker: Worker,
  id: string,
  input: DocumentInput,
): Promise<WorkerDocument> {
  const { fileUrl, ...details } = input;
  return db.transaction(async (tx) => {
    const values = { ...details, mediaId: (await ownUpload(tx, worker, fileUrl, "fileUrl")).id };
    await tx
      .insert(documents)
      .values({ ...values, id, workerId: worker.id })
      .onConflictDoUpdate({ target: documents.id, set: values, setWhere: own(worker) });
    return found((await selectDocuments(tx).where(and(own(worker), eq(documents.id, id))))[0]);
  });
}

export async function deleteDocument(ctx: Context, worker: Worker, id: string): Promise<void> {
  const [deleted] = await ctx.db
    .delete(documents)
    .where(and(own(worker), eq(documents.id, id)))
    .returning();
  await removeUnattached(ctx, eq(media.id, found(deleted).mediaId));
}
