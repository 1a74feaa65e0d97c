import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import * as z from "zod";
import { ERRORS } from "@shared/errors";
import { importProgress } from "@shared/schemas/office";
import { description, version } from "../package.json";
import { PROGRESS_TYPE } from "./routes/office/imports";
import type { Access, Route } from "./routes/route";

const CALLERS: Record<Access, { scheme?: string; description: string }> = {
  anyone: { description: "Open to anyone." },
  awaitingCode: { scheme: "accessToken", description: "For a user who has yet to give the two-factor code." },
  member: { scheme: "accessToken", description: "For a worker or a customer." },
  worker: { scheme: "accessToken", description: "For a worker." },
  customer: { scheme: "accessToken", description: "For a customer." },
  office: { scheme: "officeKey", description: "For an agency's back office." },
  operator: { scheme: "operatorKey", description: "For whoever runs the server." },
};

const errorReply = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERRORS)),
      message: z.string(),
      field: z.string().optional(),
      current: z.unknown().optional(),
      retryAfterSeconds: z.int().optional(),
      rows: z
        .array(z.object({ line: z.int(), field: z.string().optional(), message: z.string() }))
        .optional(),
    }),
  })
  .meta({ id: "Error" });

const bytes = z.string().meta({ format: "binary" });

/** Parameters are named one by one in the document, so their schema has to be an object. */
function fieldsOf(schema: z.ZodType | undefined) {
  if (!schema || schema instanceof z.ZodObject) return schema;
  throw new Error("A route's parameters must be a zod object");
}

function requestContent({ takes, body }: Route) {
  if (takes === "csv") return { "text/csv": { schema: bytes } };
  if (takes === "file") {
    return { "multipart/form-data": { schema: z.object({ ...fieldsOf(body)?.shape, file: bytes }) } };
  }
  return body && { "application/json": { schema: body } };
}

function success({ reply, downloads, creates, takes }: Route): RouteConfig["responses"] {
  if (downloads) return { 200: { description: "The file", content: { [downloads]: { schema: bytes } } } };
  if (!reply) return { 204: { description: "Done" } };
  const line = z.union([z.object({ progress: importProgress }), z.object({ result: reply }), errorReply]);
  const content = {
    "application/json": { schema: reply },
    ...(takes === "csv" && { [PROGRESS_TYPE]: { schema: line } }),
  };
  return { [creates ? 201 : 200]: { description: "The result", content } };
}

function operationOf(route: Route): RouteConfig {
  const { scheme, description: audience } = CALLERS[route.access];
  const content = requestContent(route);
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    operationId: `${route.method}${route.path.replace(/\W+(\w)/g, (_, letter: string) => letter.toUpperCase())}`,
    summary: route.summary,
    description: audience,
    tags: route.path.split("/").slice(1, 2),
    security: scheme ? [{ [scheme]: [] }] : [],
    request: {
      params: fieldsOf(route.params),
      query: fieldsOf(route.query),
      body: content && { required: true, content },
    },
    responses: {
      ...success(route),
      default: { description: "A refusal", content: { "application/json": { schema: errorReply } } },
    },
  };
}

function generate(routes: readonly Route[]) {
  const schemes = new Set(Object.values(CALLERS).flatMap(({ scheme }) => scheme ?? []));
  return new OpenApiGeneratorV31([
    ...[...schemes].map((name) => ({
      type: "component" as const,
      componentType: "securitySchemes" as const,
      name,
      component: { type: "http" as const, scheme: "bearer" },
    })),
    ...routes.map((route) => ({ type: "route" as const, route: operationOf(route) })),
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Temp Worker Timesheet", description, version },
    servers: [{ url: "/api" }],
  });
}

let document: ReturnType<typeof generate> | undefined;

/** Made from the schemas that check each request, so it cannot drift from them. */
export const openApiDocument = (routes: readonly Route[]) => (document ??= generate(routes));
