import { and, eq, sql } from "drizzle-orm";
import type * as z from "zod";
import { Refusal } from "@shared/errors";
import { normalPassword, normalSignInName, withoutPersonalFields } from "@shared/rules/sign-in";
import type { PasswordChange, signInInput, SignInReply } from "@shared/schemas/auth";
import type { Context } from "../../context";
import { prepared } from "../../db/connection";
import { agencies, companies, signInNames, users } from "../../db/schema";
import type { Member } from "../callers";
import { accountColumns, accountOf, toProfile, type Account } from "../profiles";
import { isSameSecret, randomToken } from "./keyring";
import { hashChosenPassword, matchesPassword } from "./passwords";
import { endSessionsOf, openSession } from "./sessions";

const selectByName = prepared((db) =>
  db
    .select(accountColumns)
    .from(agencies)
    .leftJoin(
      signInNames,
      and(eq(signInNames.agencyId, agencies.id), eq(signInNames.name, sql.placeholder("name"))),
    )
    .leftJoin(users, eq(users.id, signInNames.userId))
    .leftJoin(companies, eq(companies.id, users.customerCompanyId))
    .where(eq(agencies.companyCode, sql.placeholder("companyCode")))
    .prepare("select_account_by_name"),
);

const deviceToken = (ctx: Context, userId: string, deviceId: string) =>
  `${deviceId}.${ctx.keyring.mac("device", userId, deviceId)}`;

function knownDevice(ctx: Context, userId: string, token: string | null): string | undefined {
  const [deviceId] = token?.split(".") ?? [];
  return token && deviceId && isSameSecret(token, deviceToken(ctx, userId, deviceId)) ? deviceId : undefined;
}

export async function admit(
  ctx: Context,
  account: Account,
  session: { deviceName: string | null; deviceId?: string; awaitsCode: boolean },
): Promise<SignInReply> {
  const { deviceName, deviceId = randomToken(), awaitsCode } = session;
  const { id: userId, passwordHash, twoFactorMethod } = account.user;
  const checkedAgainst = { passwordHash, twoFactorMethod };
  const profile = toProfile(ctx, account);
  return {
    ...(await openSession(ctx, { userId, ...checkedAgainst, deviceName, awaitsCode })),
    user: awaitsCode ? withoutPersonalFields(profile) : profile,
    twoFactorRequired: awaitsCode,
    deviceToken: awaitsCode ? null : deviceToken(ctx, userId, deviceId),
  };
}

export async function signIn(ctx: Context, input: z.output<typeof signInInput>, address: string) {
  const name = normalSignInName(input.username);
  const [row] = await selectByName(ctx.db).execute({ companyCode: input.companyCode, name });
  if (!row) throw new Refusal("unknown_company", { field: "companyCode" });
  const { user } = row;

  // An unknown name is counted like a real one, or the throttle would tell them apart.
  const account = user?.id ?? ctx.keyring.mac("name", row.agency.id, name);
  const deviceId = knownDevice(ctx, account, input.deviceToken);
  const attempt = {
    account,
    source: deviceId ?? ctx.keyring.mac("address", address),
    isKnownDevice: Boolean(deviceId),
  };
  const isRight = await ctx.throttle(attempt, () => matchesPassword(user?.passwordHash, input.password));
  if (!isRight || !user) throw new Refusal("wrong_credentials");
  if (!user.active) throw new Refusal("account_inactive", { status: 403 });

  const awaitsCode = user.twoFactorMethod !== "none";
  return admit(ctx, { ...row, user }, { deviceName: input.deviceName, deviceId, awaitsCode });
}

/** Asked again before a change that would let someone with a borrowed phone keep the account. */
export async function confirmPassword(
  ctx: Context,
  member: Member,
  password: string,
  field: string,
): Promise<Account> {
  const account = await accountOf(ctx, member.id);
  const attempt = { account: member.id, source: member.sessionId, isKnownDevice: true };
  if (await ctx.throttle(attempt, () => matchesPassword(account.user.passwordHash, password))) return account;
  throw new Refusal("wrong_credentials", { field });
}

export async function changePassword(ctx: Context, member: Member, change: PasswordChange): Promise<void> {
  const { user } = await confirmPassword(ctx, member, change.currentPassword, "currentPassword");
  const passwordHash = await hashChosenPassword(change.newPassword, "newPassword");
  const isUnchanged = normalPassword(change.newPassword) === normalPassword(change.currentPassword);
  await ctx.db.transaction(async (tx) => {
    const [changed] = await tx
      .update(users)
      .set({ passwordHash, hasIssuedPassword: user.hasIssuedPassword && isUnchanged })
      .where(and(eq(users.id, member.id), eq(users.passwordHash, user.passwordHash ?? "")))
      .returning({ id: users.id });
    // A reset by the agency in the meantime stands.
    if (!changed) throw new Refusal("wrong_credentials", { field: "currentPassword" });
    await endSessionsOf(tx, member.id, member.sessionId);
  });
}
