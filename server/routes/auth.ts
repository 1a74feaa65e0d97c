import * as schemas from "@shared/schemas/auth";
import { byId, pageOf, paging } from "@shared/schemas/fields";
import { endSession, listDevices, refreshSession } from "../services/auth/sessions";
import { changePassword, signIn } from "../services/auth/sign-in";
import {
  beginSetup,
  confirmSetup,
  passCode,
  sendSignInSms,
  turnOffTwoFactor,
} from "../services/auth/two-factor";
import { route } from "./route";

export const authRoutes = [
  route.post("/auth/login", "anyone", "Sign in", {
    body: schemas.signInInput,
    reply: schemas.signInReply,
    handle: ({ ctx, body, request }) => signIn(ctx, body, request.ip ?? ""),
  }),
  route.post("/auth/refresh", "anyone", "Trade a refresh token for new tokens", {
    body: schemas.refreshInput,
    reply: schemas.tokensReply,
    handle: ({ ctx, body }) => refreshSession(ctx, body.refreshToken),
  }),
  route.post("/auth/2fa", "awaitingCode", "Finish signing in with a code", {
    body: schemas.codeInput,
    reply: schemas.signInReply,
    handle: ({ ctx, caller, body }) => passCode(ctx, caller, body),
  }),
  route.post("/auth/2fa/sms", "awaitingCode", "Send a code by SMS", {
    handle: ({ ctx, caller }) => sendSignInSms(ctx, caller),
  }),
  route.post("/auth/2fa/setup", "member", "Begin setting up two-factor", {
    body: schemas.twoFactorSetupInput,
    reply: schemas.twoFactorSetupReply,
    handle: ({ ctx, caller, body }) => beginSetup(ctx, caller, body),
  }),
  route.post("/auth/2fa/confirm", "member", "Turn two-factor on with a first code", {
    body: schemas.confirmInput,
    reply: schemas.recoveryCodesReply,
    handle: ({ ctx, caller, body }) => confirmSetup(ctx, caller, body.code),
  }),
  route.post("/auth/2fa/disable", "member", "Turn two-factor off", {
    body: schemas.passwordInput,
    handle: ({ ctx, caller, body }) => turnOffTwoFactor(ctx, caller, body.password),
  }),
  route.post("/auth/password", "member", "Change the password, and end the other sessions", {
    body: schemas.passwordChangeInput,
    handle: ({ ctx, caller, body }) => changePassword(ctx, caller, body),
  }),
  route.post("/auth/logout", "member", "End this session", {
    handle: ({ ctx, caller }) => endSession(ctx, caller, caller.sessionId),
  }),
  route.get("/auth/sessions", "member", "List signed-in devices", {
    query: paging,
    reply: pageOf(schemas.deviceRecord),
    handle: ({ ctx, caller, query }) => listDevices(ctx, caller, query),
  }),
  route.delete("/auth/sessions/:id", "member", "Sign a device out", {
    params: byId,
    handle: ({ ctx, caller, params }) => endSession(ctx, caller, params.id),
  }),
];
