import { byId, pageOf, paging } from "@shared/schemas/fields";
import * as schemas from "@shared/schemas/worker-files";
import { uploadedBytes } from "../middleware/bodies";
import { sendFile } from "../middleware/downloads";
import { deleteCvEntry, listCvEntries, saveCvEntry } from "../services/cv-entries";
import { deleteDocument, listDocuments, saveDocument } from "../services/documents";
import { mediaFile, storeUpload } from "../services/media";
import { listPayslips } from "../services/payslips";
import { route } from "./route";

export const workerFileRoutes = [
  route.post("/media", "worker", "Upload a receipt or a document", {
    takes: "file",
    creates: true,
    reply: schemas.uploadReply,
    handle: async ({ ctx, caller, request }) => ({
      url: (await storeUpload(ctx, caller, uploadedBytes(request))).url,
    }),
  }),
  route.get("/media/:id", "member", "Download a file", {
    params: byId,
    downloads: "*/*",
    handle: async ({ ctx, caller, params, response }) =>
      sendFile(response, await mediaFile(ctx, caller, params.id)),
  }),
  route.get("/payslips", "worker", "List payslips", {
    query: paging,
    reply: pageOf(schemas.payslipRecord),
    handle: ({ ctx, caller, query }) => listPayslips(ctx, caller, query),
  }),
  route.get("/cv-entries", "worker", "List CV entries", {
    query: paging,
    reply: pageOf(schemas.cvEntryRecord),
    handle: ({ ctx, caller, query }) => listCvEntries(ctx, caller, query),
  }),
  route.put("/cv-entries/:id", "worker", "Save a CV entry", {
    params: byId,
    body: schemas.cvEntryInput,
    reply: schemas.cvEntryRecord,
    handle: ({ ctx, caller, params, body }) => saveCvEntry(ctx, caller, params.id, body),
  }),
  route.delete("/cv-entries/:id", "worker", "Delete a CV entry", {
    params: byId,
    handle: ({ ctx, caller, params }) => deleteCvEntry(ctx, caller, params.id),
  }),
  route.get("/documents", "worker", "List documents", {
    query: paging,
    reply: pageOf(schemas.documentRecord),
    handle: ({ ctx, caller, query }) => listDocuments(ctx, caller, query),
  }),
  route.put("/documents/:id", "worker", "Save a document", {
    params: byId,
    body: schemas.documentInput,
    reply: schemas.documentRecord,
    handle: ({ ctx, caller, params, body }) => saveDocument(ctx, caller, params.id, body),
  }),
  route.delete("/documents/:id", "worker", "Delete a document and its file", {
    params: byId,
    handle: ({ ctx, caller, params }) => deleteDocument(ctx, caller, params.id),
  }),
];
