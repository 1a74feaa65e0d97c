import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { asRefusal } from "@/server/middleware/failures";
import { sendSmsCode } from "@/server/services/auth/codes";
import { memberFor } from "@/server/services/auth/sessions";
import { saveCvEntry } from "@/server/services/cv-entries";
import { saveDocument } from "@/server/services/documents";
import { submitExpense } from "@/server/services/expenses";
import { deleteEntry, saveEntry } from "@/server/services/hours/registering";
import { storeUpload } from "@/server/services/media";
import { changePrefs } from "@/server/services/notification-prefs";
import { requestPrivacy } from "@/server/services/privacy/requests";
import { createPlacement, entryValues } from "../support/agency";
import { addSettledWorker, carryOut, everythingStored } from "../support/privacy";
import { shiftTimes } from "../support/pushes";
import { startTestServer } from "../support/test-server";
import { expenseValues, pdf } from "../support/worker-files";

let server, ctx, caller, deleted, office;
beforeAll(async () => {
  server = await startTestServer({}, { sms: async () => undefined });
  const placement = await createPlacement(server.url);
  [ctx, office, deleted] = [server.ctx, placement.office, await addSettledWorker(placement, "late")];
  caller = await memberFor(ctx, deleted.worker.token, "full");
  await carryOut(office, deleted.worker, "deletion");
});
afterAll(() => server.stop());

const stored = async () => (await everythingStored(server)).filter((text) => !text.startsWith("pgboss."));

const WRITES = {
  "a time entry": ({ assignment }) =>
    saveEntry(ctx, caller, randomUUID(), {
      ...entryValues(assignment.id, { workDate: "2026-01-09" }),
      updatedAt: null,
    }),
  "a draft's deletion": () => deleteEntry(ctx, caller, randomUUID(), undefined),
  "an expense": ({ assignment, expense }) =>
    submitExpense(ctx, caller, randomUUID(), expenseValues(assignment, expense.receiptUrl)),
  "an upload": () => storeUpload(ctx, caller, pdf("too late")),
  "a CV entry": () => saveCvEntry(ctx, caller, randomUUID(), { kind: "skill", title: "Too late" }),
  "a document": ({ expense }) =>
    saveDocument(ctx, caller, randomUUID(), { type: "id", name: "Too late", fileUrl: expense.receiptUrl }),
  "a push token": () =>
    changePrefs(ctx, caller, { shiftReminders: true, pushToken: "late", pushPlatform: "ios" }),
  "a second factor": () => sendSmsCode(ctx, { id: caller.id, language: "da" }, "+4520304050"),
  "a privacy request": () => requestPrivacy(ctx, caller, "export"),
};

test.each(Object.keys(WRITES))(
  "%s that passed the access check before a deletion is refused after it",
  async (kind) => {
    const before = await stored();
    const refusal = await WRITES[kind](deleted).catch((error) => asRefusal(error, kind));
    expect(refusal?.code).toBe("not_found");
    expect(await stored()).toEqual(before);
  },
);

test.each(["payslips", "assignments"])(
  "the database takes no more %s for a deleted worker",
  async (table) => {
    const copy = `insert into ${table} select (jsonb_populate_record(kept, jsonb_build_object('id', gen_random_uuid()))).*
    from ${table} kept where worker_id = $1`;
    await expect(server.sql(copy, [caller.id])).rejects.toThrow("has been deleted");
  },
);

test("the agency can plan no shift for a deleted worker", async () => {
  const shift = { assignmentId: deleted.assignment.id, ...shiftTimes(-48) };
  expect((await office.post("/office/shifts", shift)).code).toBe("not_found");
});
