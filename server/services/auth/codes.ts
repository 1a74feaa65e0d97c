import { randomInt } from "node:crypto";
import { eq } from "drizzle-orm";
import { Refusal } from "@shared/errors";
import { MINUTE_MS, SIGN_IN_LIMITS } from "@shared/limits";
import { authenticatorStep } from "@shared/rules/authenticator";
import { checkUnlocked, countSms, countWrongCode, NO_CODE_ATTEMPTS } from "@shared/rules/sign-in";
import type { Language } from "@shared/vocabulary";
import type { Context } from "../../context";
import { only, type Database } from "../../db/connection";
import { twoFactor, type Factor } from "../../db/schema";

export type FactorState = typeof twoFactor.$inferSelect;

/** What using a right code changes. A wrong code has nothing. */
type Spent = Partial<FactorState> | undefined;

/** Holds the account's row while deciding, so that codes sent at once are counted one by one. */
export function changeFactorState(
  ctx: Context,
  userId: string,
  change: (state: FactorState, tx: Database) => Partial<FactorState> | Promise<Partial<FactorState>>,
): Promise<FactorState> {
  return ctx.db.transaction(async (tx) => {
    const own = eq(twoFactor.userId, userId);
    await tx.insert(twoFactor).values({ userId }).onConflictDoNothing();
    const state = only(await tx.select().from(twoFactor).where(own).for("update"));
    return only(
      await tx
        .update(twoFactor)
        .set(await change(state, tx))
        .where(own)
        .returning(),
    );
  });
}

export async function spendCode(
  ctx: Context,
  userId: string,
  judge: (state: FactorState, tx: Database) => Spent | Promise<Spent>,
): Promise<void> {
  let refusal: Refusal | undefined;
  await changeFactorState(ctx, userId, async (state, tx) => {
    checkUnlocked(state, new Date());
    const spent = await judge(state, tx);
    if (spent) return { ...spent, ...NO_CODE_ATTEMPTS };
    const [attempts, wrong] = countWrongCode(state, new Date());
    // Thrown after the commit, or the count would be rolled back.
    refusal = wrong;
    return attempts;
  });
  if (refusal) throw refusal;
}

export function judgeCode(ctx: Context, state: FactorState, factor: Factor, code: string): Spent {
  if (factor.method === "totp") {
    const secret = ctx.keyring.unseal(factor.sealedSecret, state.userId);
    const lastTotpStep = authenticatorStep(secret, code, state.lastTotpStep, new Date());
    return lastTotpStep ? { lastTotpStep } : undefined;
  }
  const sent = state.smsCode;
  const isRight = sent?.hash === ctx.keyring.mac("sms", state.userId, factor.phone, code);
  return isRight && sent.expiresAt > Date.now() ? { smsCode: null } : undefined;
}

const MINUTES = SIGN_IN_LIMITS.codeWindowMs / MINUTE_MS;

const SMS_TEXTS: Record<Language, (code: string) => string> = {
  da: (code) =>
    `${code} er din kode til Vikartimer. Den gælder i ${MINUTES} minutter. Del den ikke med nogen.`,
  en: (code) => `${code} is your Temp Worker Timesheet code. It lasts ${MINUTES} minutes. Do not share it.`,
};

export async function sendSmsCode(ctx: Context, user: { id: string; language: Language }, phone: string) {
  if (!ctx.sms) throw new Refusal("sms_unavailable");
  const { codeDigits, codeWindowMs } = SIGN_IN_LIMITS;
  const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, "0");
  const now = new Date();
  const smsCode = {
    hash: ctx.keyring.mac("sms", user.id, phone, code),
    expiresAt: now.getTime() + codeWindowMs,
  };
  let earlierCode: FactorState["smsCode"] = null;
  await changeFactorState(ctx, user.id, (state) => {
    checkUnlocked(state, now);
    earlierCode = state.smsCode;
    return { smsSentAt: countSms(state.smsSentAt, now), smsCode };
  });
  try {
    await ctx.sms(phone, SMS_TEXTS[user.language](code));
  } catch (error) {
    // Or ten tries while the gateway is down would shut the user out for a day.
    await changeFactorState(ctx, user.id, (state) => ({
      smsSentAt: state.smsSentAt.filter((time) => time !== now.getTime()),
      smsCode: state.smsCode?.hash === smsCode.hash ? earlierCode : state.smsCode,
    }));
    throw error;
  }
}
