import type { Request, Response } from "express";
import type * as z from "zod";
import type { Context } from "../context";
import type { Customer, Member, Office, Worker } from "../services/callers";

/** Who may call a route, and what its handler learns about them. */
export type Callers = {
  anyone: undefined;
  awaitingCode: Member;
  member: Member;
  worker: Worker;
  customer: Customer;
  office: Office;
  operator: undefined;
};
export type Access = keyof Callers;

export type Call<Caller, Params, Query, Body> = {
  ctx: Context;
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
};

/** One declaration serves the router, the access check, validation and the OpenAPI document. */
export type Route<Who extends Access = Access, Params = unknown, Query = unknown, Body = unknown> = {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  summary: string;
  access: Who;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Other than JSON: a multipart form with a `file`, or a CSV file's bytes. */
  takes?: "file" | "csv";
  /** The JSON that it answers with, or the type of a download. Neither means 204. */
  reply?: z.ZodType;
  downloads?: string;
  creates?: true;
  handle(call: Call<Callers[Who], Params, Query, Body>): unknown;
};

type Spec<Who extends Access, Params, Query, Body> = Omit<
  Route<Who, Params, Query, Body>,
  "method" | "path" | "access" | "summary"
>;

const declare =
  (method: Route["method"]) =>
  <Who extends Access, Params, Query, Body>(
    path: string,
    access: Who,
    summary: string,
    spec: Spec<Who, Params, Query, Body>,
  ): Route => ({
    method,
    path,
    access,
    summary,
    ...spec,
  });

export const route = {
  get: declare("get"),
  post: declare("post"),
  put: declare("put"),
  patch: declare("patch"),
  delete: declare("delete"),
};
