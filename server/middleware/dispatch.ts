import { gzipSync } from "node:zlib";
import type { Request, RequestHandler, Response } from "express";
import type { StorageEngine } from "multer";
import { parsed } from "@shared/schemas/fields";
import type { Context } from "../context";
import type { Route } from "../routes/route";
import { guardFor } from "./access";
import { readBody } from "./bodies";
import { withUpload } from "./uploads";

const GZIP_FROM_BYTES = 4096;

/** The quickest level shrinks a month sevenfold. It runs here, since Node's threads may be busy hashing. */
function sendJson(request: Request, response: Response, value: unknown): void {
  const json = JSON.stringify(value);
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  if (json.length < GZIP_FROM_BYTES || !request.acceptsEncodings("gzip")) response.end(json);
  else response.setHeader("Content-Encoding", "gzip").end(gzipSync(json, { level: 1 }));
}

/** Checks the caller, then the input, and only then runs the route. */
export function dispatch(ctx: Context, route: Route): RequestHandler {
  const guard = guardFor(route.access);
  return async (request, response) => {
    response.setHeader("Cache-Control", "no-store");
    const caller = await guard(ctx, request);
    const params = route.params && parsed(route.params, request.params);
    const query = route.query && parsed(route.query, request.query);
    const receive = (storage?: StorageEngine) => readBody(route.takes ?? "json", request, response, storage);
    function handle() {
      const body = route.body && parsed(route.body, request.body);
      return route.handle({ ctx, caller, params, query, body, request, response });
    }

    const isUpload = route.takes === "file" && caller;
    if (!isUpload && (route.body || route.takes)) await receive();
    const result = await (isUpload
      ? withUpload(ctx.files, { request, agencyId: caller.agencyId, receive, handle })
      : handle());
    if (response.headersSent) return;
    if (route.reply) sendJson(request, response.status(route.creates ? 201 : 200), result);
    else response.status(204).end();
  };
}
