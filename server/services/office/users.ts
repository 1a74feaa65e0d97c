import { and, eq, inArray, isNull } from "drizzle-orm";
import type * as z from "zod";
import { found, Refusal } from "@shared/errors";
import { normalSignInName } from "@shared/rules/sign-in";
import type { UserChange, userFilter, UserInput } from "@shared/schemas/office";
import type { Context } from "../../context";
import { eqIfGiven } from "../../db/conditions";
import { only, type Database } from "../../db/connection";
import { keyset, mapPage } from "../../db/keyset";
import { assignments, signInNames, timeEntries, users } from "../../db/schema";
import { hashChosenPassword, issuePassword } from "../auth/passwords";
import { endSessionsOf } from "../auth/sessions";
import { clearWrongPasswords } from "../auth/throttle";
import { removeFactor } from "../auth/two-factor";
import type { Office } from "../callers";
import { toUser } from "../profiles";
import { checkOwnCompany } from "./agencies";

type UserRow = typeof users.$inferSelect;

const forOffice = (row: UserRow) => ({ ...toUser(row), purgeOn: row.purgeOn });

/** A deleted user stays in lists until the purge, but can no longer be changed or given work. */
const changeable = (office: Office, id: string) =>
  and(eq(users.agencyId, office.agencyId), eq(users.id, id), isNull(users.erasedAt));

export const workerOf = async (db: Database, office: Office, id: string) =>
  found(
    (
      await db
        .select()
        .from(users)
        .where(and(changeable(office, id), eq(users.role, "worker")))
    )[0],
    "workerId",
  );

export const namesOf = ({ username, email }: Pick<UserRow, "username" | "email">) => [
  ...new Set([username, email ?? username].map(normalSignInName)),
];

async function claimNames(tx: Database, user: UserRow): Promise<void> {
  await tx.delete(signInNames).where(eq(signInNames.userId, user.id));
  for (const [at, name] of namesOf(user).entries()) {
    const [claimed] = await tx
      .insert(signInNames)
      .values({ agencyId: user.agencyId, userId: user.id, name })
      .onConflictDoNothing()
      .returning();
    const field = at ? "email" : "username";
    if (!claimed)
      throw new Refusal("duplicate_request", { field, message: `${field}: Another user signs in with that` });
  }
}

async function checkCompany(db: Database, office: Office, user: Pick<UserRow, "role" | "customerCompanyId">) {
  if ((user.role === "customer") !== Boolean(user.customerCompanyId)) {
    const message = "customerCompanyId: A customer has one, and a worker has none";
    throw new Refusal("invalid_input", { field: "customerCompanyId", message });
  }
  if (user.customerCompanyId) await checkOwnCompany(db, office, user.customerCompanyId);
}

export async function createUser({ db }: Context, office: Office, { password, ...input }: UserInput) {
  await checkCompany(db, office, input);
  const { passwordHash, ...issued } = password
    ? { passwordHash: await hashChosenPassword(password, "password") }
    : await issuePassword();
  return db.transaction(async (tx) => {
    const user = only(
      await tx
        .insert(users)
        .values({ ...input, agencyId: office.agencyId, passwordHash })
        .returning(),
    );
    await claimNames(tx, user);
    return { ...forOffice(user), ...issued };
  });
}

const byUsername = keyset({ username: users.username, id: users.id });

export async function listUsers({ db }: Context, office: Office, filter: z.output<typeof userFilter>) {
  const named = (name: string) =>
    db
      .select({ id: signInNames.userId })
      .from(signInNames)
      .where(and(eq(signInNames.agencyId, office.agencyId), eq(signInNames.name, normalSignInName(name))));
  const where = and(
    eq(users.agencyId, office.agencyId),
    eqIfGiven(users.role, filter.role),
    filter.username ? inArray(users.id, named(filter.username)) : undefined,
  );
  return mapPage(await byUsername.list(db.select().from(users), where, filter), forOffice);
}

async function unsubmittedOf(db: Database, workerId: string) {
  const counted = (status: "draft" | "rejected") =>
    db.$count(timeEntries, and(eq(timeEntries.workerId, workerId), eq(timeEntries.status, status)));
  return { drafts: await counted("draft"), rejected: await counted("rejected") };
}

function applyChange({ db }: Context, office: Office, id: string, change: Partial<UserRow>) {
  return db.transaction(async (tx) => {
    const before = found(
      (await tx.select().from(users).where(changeable(office, id)).for("no key update"))[0],
    );
    const after = { ...before, ...change };
    await checkCompany(tx, office, after);
    if (after.role !== before.role && (await tx.$count(assignments, eq(assignments.workerId, id)))) {
      throw new Refusal("wrong_state", {
        field: "role",
        message: "A worker with assignments cannot become a customer",
      });
    }
    await tx
      .update(users)
      .set({ ...change, id })
      .where(eq(users.id, id));
    await claimNames(tx, after);
    // A deactivated user's sessions stay, so that the next call can say why. They must not come back.
    const isReactivated = after.active && !before.active;
    if (change.passwordHash || isReactivated || after.customerCompanyId !== before.customerCompanyId)
      await endSessionsOf(tx, id);
    if (change.passwordHash) await clearWrongPasswords(tx, id);
    return {
      ...forOffice(after),
      unsubmitted: change.active === false ? await unsubmittedOf(tx, id) : undefined,
    };
  });
}

export async function changeUser(
  ctx: Context,
  office: Office,
  id: string,
  { password, ...change }: UserChange,
) {
  const reset = password && {
    passwordHash: await hashChosenPassword(password, "password"),
    hasIssuedPassword: true,
  };
  return applyChange(ctx, office, id, { ...change, ...reset });
}

export async function resetPassword(ctx: Context, office: Office, id: string) {
  const { initialPassword, passwordHash } = await issuePassword();
  return {
    ...(await applyChange(ctx, office, id, { passwordHash, hasIssuedPassword: true })),
    initialPassword,
  };
}

export function resetTwoFactor({ db }: Context, office: Office, id: string) {
  return db.transaction(async (tx) => {
    const user = found((await tx.select().from(users).where(changeable(office, id)))[0]);
    await removeFactor(tx, id);
    await endSessionsOf(tx, id);
    await clearWrongPasswords(tx, id);
    return forOffice({ ...user, twoFactorMethod: "none" });
  });
}
