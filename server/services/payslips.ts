import { and, eq, getTableColumns } from "drizzle-orm";
import { found, Refusal } from "@shared/errors";
import { checkDateOrder } from "@shared/rules/assignments";
import type { Page, Paging } from "@shared/schemas/fields";
import type { PayslipInput } from "@shared/schemas/office";
import type { Payslip } from "@shared/schemas/worker-files";
import type { Context } from "../context";
import { eqIfGiven } from "../db/conditions";
import { only } from "../db/connection";
import { keyset } from "../db/keyset";
import { media, payslips } from "../db/schema";
import type { Office, Worker } from "./callers";
import { mediaUrl, removeUnattached, storeUpload, typeOfContent } from "./media";
import { workerOf } from "./office/users";

const { agencyId, mediaId, ...shownColumns } = getTableColumns(payslips);
const payslipColumns = { ...shownColumns, pdfUrl: mediaUrl(mediaId) };

const newestFirst = keyset({ periodEnd: payslips.periodEnd, id: payslips.id }, "desc");

export function listPayslips(
  { db }: Context,
  caller: Worker | Office,
  filter: Paging & { workerId?: string },
): Promise<Page<Payslip>> {
  const workerId = caller.role === "worker" ? caller.id : filter.workerId;
  const where = and(eq(agencyId, caller.agencyId), eqIfGiven(payslips.workerId, workerId));
  return newestFirst.list(db.select(payslipColumns).from(payslips), where, filter);
}

export async function issuePayslip(
  ctx: Context,
  office: Office,
  input: PayslipInput,
  pdf: Buffer,
): Promise<Payslip> {
  const worker = await workerOf(ctx.db, office, input.workerId);
  checkDateOrder(input.periodStart, input.periodEnd, "periodEnd");
  if ((await typeOfContent(pdf)) !== "application/pdf") {
    throw new Refusal("unsupported_type", { field: "file", message: "A payslip must be a PDF" });
  }
  const payslip = {
    ...input,
    agencyId: office.agencyId,
    currency: input.currency ?? office.defaultCurrency,
    mediaId: (await storeUpload(ctx, worker, pdf)).id,
    issuedAt: new Date().toISOString(),
  };
  return only(await ctx.db.insert(payslips).values(payslip).returning(payslipColumns));
}

export async function withdrawPayslip(ctx: Context, office: Office, id: string): Promise<void> {
  const [withdrawn] = await ctx.db
    .delete(payslips)
    .where(and(eq(agencyId, office.agencyId), eq(payslips.id, id)))
    .returning();
  await removeUnattached(ctx, eq(media.id, found(withdrawn).mediaId));
}
