import { pipeline } from "node:stream/promises";
import { MIMEType } from "node:util";
import type { Request, Response } from "express";
import { chunks } from "@shared/collections";
import { isRefusal, Refusal } from "@shared/errors";
import * as schemas from "@shared/schemas/office";
import { asRefusal, errorBody } from "../../middleware/failures";
import type { ImportJob } from "../../services/imports/job";
import { route } from "../route";

export const PROGRESS_TYPE = "application/x-ndjson";

function charsetOf(request: Request): string | null {
  try {
    return new MIMEType(request.headers["content-type"] ?? "text/csv").params.get("charset");
  } catch {
    throw new Refusal("invalid_input", { message: "Content-Type: Must be text/csv" });
  }
}

/** A file can have hundreds of thousands of problems, too many to hold as one text. */
function* inPieces(refusal: Refusal): Generator<string> {
  const { rows = [], ...error } = errorBody(refusal).error;
  yield `{"error":${JSON.stringify(error).slice(0, -1)},"rows":[`;
  for (const [at, piece] of chunks(rows, 500).entries())
    yield (at ? "," : "") + JSON.stringify(piece).slice(1, -1);
  yield "]}}";
}

/** Answers with the result, or with lines of progress and then the result for a caller who asks for that. */
async function runImport<Result>(
  request: Request,
  response: Response,
  run: (job: ImportJob) => Promise<Result>,
) {
  const wantsLines = request.accepts(["application/json", PROGRESS_TYPE]) === PROGRESS_TYPE;
  function sendLine(line: object) {
    // The second header keeps nginx from holding the lines back.
    if (!response.headersSent) response.type(PROGRESS_TYPE).set("X-Accel-Buffering", "no");
    response.write(`${JSON.stringify(line)}\n`);
  }
  const job: ImportJob = {
    bytes: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
    charset: charsetOf(request),
    report: (progress) => wantsLines && sendLine({ progress }),
    checkWanted() {
      if (!request.socket.writable) throw new Refusal("unavailable");
    },
  };
  try {
    const result = await run(job);
    if (!wantsLines) return result;
    sendLine({ result });
  } catch (error) {
    if (!response.headersSent && isRefusal(error, "import_failed"))
      return pipeline(inPieces(error), response.status(error.status).type("json"));
    if (!response.headersSent) throw error;
    sendLine(errorBody(asRefusal(error, "import")));
  }
  return void response.end();
}

// The importers are loaded when first used, because their tables of encodings are large.
export const officeImportRoutes = [
  route.post(
    "/office/imports/workers",
    "office",
    "Import workers, and issue first passwords to the new ones",
    {
      takes: "csv",
      reply: schemas.workerImportReply,
      async handle({ ctx, caller, request, response }) {
        const { importWorkers } = await import("../../services/imports/workers");
        return runImport(request, response, (job) => importWorkers(ctx, caller, job));
      },
    },
  ),
  route.post(
    "/office/imports/shifts",
    "office",
    "Import shifts, replacing those on the days that the file names",
    {
      takes: "csv",
      query: schemas.shiftImportOptions,
      reply: schemas.shiftImportReply,
      async handle({ ctx, caller, query, request, response }) {
        const { importShifts } = await import("../../services/imports/shifts");
        return runImport(request, response, (job) => importShifts(ctx, caller, job, query.dateOrder));
      },
    },
  ),
];
