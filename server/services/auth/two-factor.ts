import { eq } from "drizzle-orm";
import { toDataURL } from "qrcode";
import { Refusal } from "@shared/errors";
import { SIGN_IN_LIMITS } from "@shared/limits";
import { newAuthenticator } from "@shared/rules/authenticator";
import { checkedMobileNumber, normalCode } from "@shared/rules/sign-in";
import type { TwoFactorSetup, TwoFactorSetupInput } from "@shared/schemas/auth";
import type { CodeMethod } from "@shared/vocabulary";
import type { Context } from "../../context";
import type { Database } from "../../db/connection";
import { sessions, twoFactor, users, type Factor } from "../../db/schema";
import type { Member } from "../callers";
import { accountOf } from "../profiles";
import { changeFactorState, judgeCode, sendSmsCode, spendCode } from "./codes";
import { readableCode } from "./keyring";
import { endSessionsOf } from "./sessions";
import { admit, confirmPassword } from "./sign-in";

const recoveryHash = (ctx: Context, userId: string, code: string) =>
  ctx.keyring.mac("recovery", userId, normalCode(code));

export async function passCode(
  ctx: Context,
  member: Member,
  { method, code }: { method: CodeMethod; code: string },
) {
  const account = await accountOf(ctx, member.id);
  await spendCode(ctx, member.id, (state) => {
    if (method !== "recovery")
      return state.factor?.method === method ? judgeCode(ctx, state, state.factor, code) : undefined;
    const recoveryHashes = state.recoveryHashes.filter((hash) => hash !== recoveryHash(ctx, member.id, code));
    return recoveryHashes.length < state.recoveryHashes.length ? { recoveryHashes } : undefined;
  });
  const [waiting] = await ctx.db.select().from(sessions).where(eq(sessions.id, member.sessionId));
  if (!waiting) throw new Refusal("session_expired");
  // A new session, so that the tokens from before the code never gain more rights.
  return admit(ctx, account, { deviceName: waiting.deviceName, awaitsCode: false });
}

export async function sendSignInSms(ctx: Context, member: Member): Promise<void> {
  const [state] = await ctx.db.select().from(twoFactor).where(eq(twoFactor.userId, member.id));
  if (state?.factor?.method !== "sms") throw new Refusal("sms_unavailable");
  await sendSmsCode(ctx, (await accountOf(ctx, member.id)).user, state.factor.phone);
}

export async function beginSetup(
  ctx: Context,
  member: Member,
  input: TwoFactorSetupInput,
): Promise<TwoFactorSetup> {
  const { user, agency } = await confirmPassword(ctx, member, input.password, "password");
  const propose = (factor: Factor) =>
    changeFactorState(ctx, user.id, () => ({
      unconfirmed: {
        factor,
        sessionId: member.sessionId,
        expiresAt: Date.now() + SIGN_IN_LIMITS.codeWindowMs,
      },
    }));

  if (input.method === "sms") {
    const phone = checkedMobileNumber(input.phone);
    await sendSmsCode(ctx, user, phone);
    await propose({ method: "sms", phone });
    return {};
  }
  const { secret, otpauthUrl } = newAuthenticator(agency.name, user.username);
  await propose({ method: "totp", sealedSecret: ctx.keyring.seal(secret, user.id) });
  return {
    secret,
    otpauthUrl,
    qrCodeUrl: await toDataURL(otpauthUrl, { scale: 8, errorCorrectionLevel: "L" }),
  };
}

export async function confirmSetup(ctx: Context, member: Member, code: string) {
  const recoveryCodes = Array.from({ length: SIGN_IN_LIMITS.recoveryCodes }, () => readableCode(3));
  await spendCode(ctx, member.id, async (state, tx) => {
    const { unconfirmed } = state;
    if (unconfirmed?.sessionId !== member.sessionId || unconfirmed.expiresAt <= Date.now()) {
      throw new Refusal("wrong_state", { message: "Start the set-up again" });
    }
    const { factor } = unconfirmed;
    // Steps used with an earlier secret say nothing about this one.
    const spent = judgeCode(ctx, { ...state, lastTotpStep: 0 }, factor, code);
    if (!spent) return undefined;
    await tx.update(users).set({ twoFactorMethod: factor.method }).where(eq(users.id, member.id));
    await endSessionsOf(tx, member.id, member.sessionId);
    const recoveryHashes = recoveryCodes.map((recoveryCode) => recoveryHash(ctx, member.id, recoveryCode));
    return { ...spent, factor, unconfirmed: null, recoveryHashes };
  });
  return { recoveryCodes };
}

/** The times of sent messages stay, or turning it off and on would lift the daily cap. */
export async function removeFactor(tx: Database, userId: string): Promise<void> {
  await tx
    .update(twoFactor)
    .set({
      factor: null,
      unconfirmed: null,
      smsCode: null,
      recoveryHashes: [],
      wrongCodes: 0,
      lockedUntil: null,
    })
    .where(eq(twoFactor.userId, userId));
  await tx.update(users).set({ twoFactorMethod: "none" }).where(eq(users.id, userId));
}

export async function turnOffTwoFactor(ctx: Context, member: Member, password: string): Promise<void> {
  await confirmPassword(ctx, member, password, "password");
  await ctx.db.transaction((tx) => removeFactor(tx, member.id));
}
