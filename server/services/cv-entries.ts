import { and, eq } from "drizzle-orm";
import { found } from "@shared/errors";
import { checkDateOrder } from "@shared/rules/assignments";
import type { Page, Paging } from "@shared/schemas/fields";
import type { CvEntry, CvEntryInput } from "@shared/schemas/worker-files";
import type { Context } from "../context";
import { keyset } from "../db/keyset";
import { cvEntries } from "../db/schema";
import type { Worker } from "./callers";

const own = (worker: Worker) => eq(cvEntries.workerId, worker.id);
const byTitle = keyset({ title: cvEntries.title, id: cvEntries.id });

export const listCvEntries = ({ db }: Context, worker: Worker, paging: Paging): Promise<Page<CvEntry>> =>
  byTitle.list(db.select().from(cvEntries), own(worker), paging);

export async function saveCvEntry(
  { db }: Context,
  worker: Worker,
  id: string,
  input: CvEntryInput,
): Promise<CvEntry> {
  checkDateOrder(input.fromDate, input.toDate, "toDate");
  const [saved] = await db
    .insert(cvEntries)
    .values({ ...input, id, workerId: worker.id })
    .onConflictDoUpdate({ target: cvEntries.id, set: input, setWhere: own(worker) })
    .returning();
  return found(saved);
}

export async function deleteCvEntry({ db }: Context, worker: Worker, id: string): Promise<void> {
  const [deleted] = await db
    .delete(cvEntries)
    .where(and(own(worker), eq(cvEntries.id, id)))
    .returning();
  found(deleted);
}
