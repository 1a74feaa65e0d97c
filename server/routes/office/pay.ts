import { expenseFilter, expenseRecord } from "@shared/schemas/expenses";
import { byId, pageOf, paging } from "@shared/schemas/fields";
import * as schemas from "@shared/schemas/office";
import { payslipRecord } from "@shared/schemas/worker-files";
import { uploadedBytes } from "../../middleware/bodies";
import { sendFile, sendStream } from "../../middleware/downloads";
import { listExpenses } from "../../services/expenses";
import { mediaFile } from "../../services/media";
import { listAgencyHours } from "../../services/office/hours";
import { listPayrollRuns, payrollCsv, payrollRunFor, runPayroll } from "../../services/office/payroll";
import { issuePayslip, listPayslips, withdrawPayslip } from "../../services/payslips";
import { route } from "../route";

export const officePayRoutes = [
  route.get("/office/hours", "office", "List time entries", {
    query: schemas.officeEntryFilter,
    reply: pageOf(schemas.officeEntryRecord),
    handle: ({ ctx, caller, query }) => listAgencyHours(ctx, caller, query),
  }),
  route.get("/office/expenses", "office", "List expenses", {
    query: expenseFilter,
    reply: pageOf(expenseRecord),
    handle: ({ ctx, caller, query }) => listExpenses(ctx, caller, query),
  }),
  route.get("/office/media/:id", "office", "Download a receipt or a payslip", {
    params: byId,
    downloads: "*/*",
    handle: async ({ ctx, caller, params, response }) =>
      sendFile(response, await mediaFile(ctx, caller, params.id)),
  }),
  route.get("/office/payroll-runs", "office", "List payroll runs", {
    query: paging,
    reply: pageOf(schemas.payrollRunRecord),
    handle: ({ ctx, caller, query }) => listPayrollRuns(ctx, caller, query),
  }),
  route.post("/office/payroll-runs", "office", "Take every approved entry that no earlier run took", {
    body: schemas.payrollRunInput,
    creates: true,
    reply: schemas.payrollRunRecord,
    handle: ({ ctx, caller, body }) => runPayroll(ctx, caller, body.through),
  }),
  route.get("/office/payroll-runs/:id", "office", "Read a payroll run's report", {
    params: byId,
    reply: schemas.payrollRunRecord,
    handle: ({ ctx, caller, params }) => payrollRunFor(ctx, caller, params.id),
  }),
  route.get("/office/payroll-runs/:id/csv", "office", "Download a payroll run", {
    params: byId,
    downloads: "text/csv",
    async handle({ ctx, caller, params, response }) {
      const run = await payrollRunFor(ctx, caller, params.id);
      await sendStream(
        response,
        { name: `payroll-${run.through}.csv`, type: "text/csv" },
        payrollCsv(ctx, run),
      );
    },
  }),
  route.get("/office/payslips", "office", "List payslips", {
    query: schemas.workerFilter,
    reply: pageOf(payslipRecord),
    handle: ({ ctx, caller, query }) => listPayslips(ctx, caller, query),
  }),
  route.post("/office/payslips", "office", "Upload a payslip", {
    takes: "file",
    body: schemas.payslipInput,
    creates: true,
    reply: payslipRecord,
    handle: ({ ctx, caller, body, request }) => issuePayslip(ctx, caller, body, uploadedBytes(request)),
  }),
  route.delete("/office/payslips/:id", "office", "Withdraw a payslip", {
    params: byId,
    handle: ({ ctx, caller, params }) => withdrawPayslip(ctx, caller, params.id),
  }),
];
