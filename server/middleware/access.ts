import type { Request } from "express";
import { Refusal } from "@shared/errors";
import type { Context } from "../context";
import type { Access, Callers } from "../routes/route";
import { memberFor } from "../services/auth/sessions";
import { officeFor } from "../services/office/agencies";

function forbid(): never {
  throw new Refusal("forbidden");
}

const GUARDS: { [Who in Access]: (ctx: Context, bearer: string) => Promise<Callers[Who]> } = {
  anyone: async () => undefined,
  awaitingCode: (ctx, bearer) => memberFor(ctx, bearer, "awaitingCode"),
  member: (ctx, bearer) => memberFor(ctx, bearer, "full"),
  async worker(ctx, bearer) {
    const member = await memberFor(ctx, bearer, "full");
    return member.role === "worker" ? member : forbid();
  },
  async customer(ctx, bearer) {
    const member = await memberFor(ctx, bearer, "full");
    return member.role === "customer" ? member : forbid();
  },
  office: officeFor,
  async operator(ctx, bearer) {
    if (ctx.keyring.isOperatorKey(bearer)) return undefined;
    throw new Refusal("wrong_credentials", { message: "The operator key is missing or wrong" });
  },
};

/** A route that names no callers stops the server from starting. */
export function guardFor(access: Access): (ctx: Context, request: Request) => Promise<Callers[Access]> {
  if (!Object.hasOwn(GUARDS, access)) throw new Error("Every route must declare who may call it");
  const guard = GUARDS[access];
  return (ctx, request) => guard(ctx, /^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "");
}
