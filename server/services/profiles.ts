import { and, eq, isNull, sql } from "drizzle-orm";
import { Refusal } from "@shared/errors";
import type { Profile, User } from "@shared/schemas/auth";
import type { Context } from "../context";
import { only, prepared } from "../db/connection";
import { agencies, companies, users } from "../db/schema";
import { zoneForPhone } from "./zones";

type UserRow = typeof users.$inferSelect;

export type Account = { user: UserRow; agency: typeof agencies.$inferSelect; companyName: string | null };

export function toUser(row: UserRow): User {
  const { passwordHash, shiftReminders, approvalUpdates, erasedAt, purgeOn, ...user } = row;
  return { ...user, authUserId: user.id };
}

export function toProfile(ctx: Context, { user, agency, companyName }: Account): Profile {
  const { name, companyCode, defaultCurrency, timeZone } = agency;
  return {
    ...toUser(user),
    companyName,
    agency: {
      name,
      companyCode,
      defaultCurrency,
      timeZone,
      zone: zoneForPhone(timeZone),
      offersSms: Boolean(ctx.sms),
    },
  };
}

export const accountColumns = { user: users, agency: agencies, companyName: companies.name };

const selectAccount = prepared((db) =>
  db
    .select(accountColumns)
    .from(users)
    .innerJoin(agencies, eq(agencies.id, users.agencyId))
    .leftJoin(companies, eq(companies.id, users.customerCompanyId))
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("select_account"),
);

export const accountOf = async ({ db }: Context, userId: string): Promise<Account> =>
  only(await selectAccount(db).execute({ userId }));

export const profileOf = async (ctx: Context, userId: string) => toProfile(ctx, await accountOf(ctx, userId));

export async function changeProfile(
  ctx: Context,
  userId: string,
  change: Partial<UserRow>,
): Promise<Profile> {
  const [changed] = await ctx.db
    .update(users)
    .set({ ...change, id: userId })
    // A deletion can complete after the access check, and what it erased must stay erased.
    .where(and(eq(users.id, userId), isNull(users.erasedAt)))
    .returning({ id: users.id });
  if (!changed) throw new Refusal("account_inactive");
  return profileOf(ctx, userId);
}
