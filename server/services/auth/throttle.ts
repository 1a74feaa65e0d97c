import { like, sql, type SQLWrapper } from "drizzle-orm";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { SIGN_IN_LIMITS } from "@shared/limits";
import { tooManyAttempts } from "@shared/rules/sign-in";
import { only, type Connection, type Database } from "../../db/connection";
import { wrongPasswords } from "../../db/schema";

const { wrongPasswordsPerSource, wrongPasswordsPerAccount } = SIGN_IN_LIMITS;

/** An attempt has two counts. The key of each is the account, and then one of these endings. */
export type Attempt = { account: string; ofSource: string; ofAccount: string };

export const fromStranger = (address: string) => ({ ofSource: ` ${address}`, ofAccount: "" });

/**
 * Devices that have signed in before are counted apart, so that nobody else can lock them out. They still
 * share a limit, or someone who once knew the password could gather devices and guess without end.
 */
export const fromKnown = (device: string) => ({ ofSource: ` ${device}`, ofAccount: " known" });

/**
 * When the last of the attempt's full counts ends, or null. It is an expression, so that a sign-in can ask
 * within the statements that it sends anyway: a round trip takes the processor from the hashing.
 */
export function spentUntil({ account, ofSource, ofAccount }: Record<keyof Attempt, string | SQLWrapper>) {
  const { key, points, expire } = wrongPasswords;
  const ifFull = (ending: string | SQLWrapper, limit: { points: number }) => sql`(
    select ${expire} from ${wrongPasswords}
    where ${key} = ${account}::text || ${ending}::text and ${points} >= ${sql.raw(String(limit.points))})`;
  const ends = [ifFull(ofSource, wrongPasswordsPerSource), ifFull(ofAccount, wrongPasswordsPerAccount)];
  return sql<number | null>`greatest${ends}::float8`;
}

export function refuseUntil(end: number | null): void {
  const waitMs = (end ?? 0) - Date.now();
  if (waitMs > 0) throw tooManyAttempts(waitMs);
}

export type PasswordThrottle = ReturnType<typeof passwordThrottle>;

/**
 * The counts are asked before a password is checked. Guesses sent at once all pass that look, so each is
 * judged again before it is answered: a wrong one by counting it, and a right one by a second look.
 */
export function passwordThrottle(connection: Connection) {
  const store = {
    storeClient: connection,
    storeType: "pool",
    tableName: "wrong_passwords",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: "",
  };
  const perSource = new RateLimiterPostgres({ ...store, ...wrongPasswordsPerSource });
  const perAccount = new RateLimiterPostgres({ ...store, ...wrongPasswordsPerAccount });

  async function count(limiter: RateLimiterPostgres, key: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
    if (consumedPoints > limiter.points) throw tooManyAttempts(msBeforeNext);
  }

  return {
    async refuseIfSpent(attempt: Attempt): Promise<void> {
      refuseUntil(only(await connection.db.select({ end: spentUntil(attempt) }).from(sql`(select) one`)).end);
    },

    async countWrong({ account, ofSource, ofAccount }: Attempt): Promise<void> {
      await count(perSource, account + ofSource);
      await count(perAccount, account + ofAccount);
    },
  };
}

export const clearWrongPasswords = (db: Database, userId: string) =>
  db.delete(wrongPasswords).where(like(wrongPasswords.key, `${userId}%`));
