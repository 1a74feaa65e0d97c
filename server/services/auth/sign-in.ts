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
import { fromKnown, fromStranger, refuseUntil, spentUntil, type Attempt } from "./throttle";

const { placeholder } = sql;

const spentUntilAs = (who: string) =>
  spentUntil({
    account: sql`coalesce(${users.id}::text, ${placeholder("nobody")})`,
    ofSource: placeholder(`${who}Source`),
    ofAccount: placeholder(`${who}Account`),
  });

// Whether the device is known depends on the user that this finds, so it asks the throttle both ways.
const selectByName = prepared((db) =>
  db
    .select({ ...accountColumns, asStranger: spentUntilAs("stranger"), asKnown: spentUntilAs("known") })
    .from(agencies)
    .leftJoin(
      signInNames,
      and(eq(signInNames.agencyId, agencies.id), eq(signInNames.name, placeholder("name"))),
    )
    .leftJoin(users, eq(users.id, signInNames.userId))
    .leftJoin(companies, eq(companies.id, users.customerCompanyId))
    .where(eq(agencies.companyCode, placeholder("companyCode")))
    .prepare("select_account_by_name"),
);

const deviceToken = (ctx: Context, userId: string, deviceId: string) =>
  `${deviceId}.${ctx.keyring.mac("device", userId, deviceId)}`;

export async function admit(
  ctx: Context,
  account: Account,
  session: { deviceName: string | null; deviceId?: string; awaitsCode: boolean },
  attempt?: Attempt,
): Promise<SignInReply> {
  const { deviceName, deviceId = randomToken(), awaitsCode } = session;
  const { id: userId, passwordHash, twoFactorMethod } = account.user;
  const checkedAgainst = { passwordHash, twoFactorMethod };
  const profile = toProfile(ctx, account);
  return {
    ...(await openSession(ctx, { userId, ...checkedAgainst, deviceName, awaitsCode }, attempt)),
    user: awaitsCode ? withoutPersonalFields(profile) : profile,
    twoFactorRequired: awaitsCode,
    deviceToken: awaitsCode ? null : deviceToken(ctx, userId, deviceId),
  };
}

export async function signIn(ctx: Context, input: z.output<typeof signInInput>, address: string) {
  const name = normalSignInName(input.username);
  const { companyCode, deviceName } = input;
  const [claimedId = ""] = input.deviceToken?.split(".") ?? [];
  const [stranger, known] = [fromStranger(ctx.keyring.mac("address", address)), fromKnown(claimedId)];
  // An unknown name is counted like a real one, or the throttle would tell them apart.
  const nobody = ctx.keyring.mac("name", companyCode, name);
  const [row] = await selectByName(ctx.db).execute({
    companyCode,
    name,
    nobody,
    strangerSource: stranger.ofSource,
    strangerAccount: stranger.ofAccount,
    knownSource: known.ofSource,
    knownAccount: known.ofAccount,
  });
  if (!row) throw new Refusal("unknown_company", { field: "companyCode" });
  const { user } = row;

  const account = user?.id ?? nobody;
  const isKnown = input.deviceToken && isSameSecret(input.deviceToken, deviceToken(ctx, account, claimedId));
  const attempt = { account, ...(isKnown ? known : stranger) };
  refuseUntil(isKnown ? row.asKnown : row.asStranger);
  if (!(await matchesPassword(user?.passwordHash, input.password)) || !user) {
    await ctx.throttle.countWrong(attempt);
    throw new Refusal("wrong_credentials");
  }
  if (!user.active) {
    await ctx.throttle.refuseIfSpent(attempt);
    throw new Refusal("account_inactive", { status: 403 });
  }
  const awaitsCode = user.twoFactorMethod !== "none";
  const session = { deviceName, deviceId: isKnown ? claimedId : undefined, awaitsCode };
  return admit(ctx, { ...row, user }, session, attempt);
}

/** Asked again before a change that would let someone with a borrowed phone keep the account. */
export async function confirmPassword(
  ctx: Context,
  member: Member,
  password: string,
  field: string,
): Promise<Account> {
  const account = await accountOf(ctx, member.id);
  const attempt = { account: member.id, ...fromKnown(member.sessionId) };
  await ctx.throttle.refuseIfSpent(attempt);
  if (!(await matchesPassword(account.user.passwordHash, password))) {
    await ctx.throttle.countWrong(attempt);
    throw new Refusal("wrong_credentials", { field });
  }
  await ctx.throttle.refuseIfSpent(attempt);
  return account;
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
