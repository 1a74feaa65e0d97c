import { like } from "drizzle-orm";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { SIGN_IN_LIMITS } from "@shared/limits";
import { tooManyAttempts } from "@shared/rules/sign-in";
import type { Connection, Database } from "../../db/connection";
import { wrongPasswords } from "../../db/schema";

/**
 * Devices that have signed in before are counted apart, so that nobody else can lock them out. They still
 * share a limit, or someone who once knew the password could gather devices and guess without end.
 */
export type Attempt = { account: string; source: string; isKnownDevice: boolean };

export type PasswordThrottle = ReturnType<typeof passwordThrottle>;

export function passwordThrottle(connection: Connection) {
  const store = {
    storeClient: connection,
    storeType: "pool",
    tableName: "wrong_passwords",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: "",
  };
  const perSource = new RateLimiterPostgres({ ...store, ...SIGN_IN_LIMITS.wrongPasswordsPerSource });
  const perAccount = new RateLimiterPostgres({ ...store, ...SIGN_IN_LIMITS.wrongPasswordsPerAccount });

  /** Runs the check of a password unless the attempt is over a limit, and counts it when it is wrong. */
  return async function throttled(attempt: Attempt, matches: () => Promise<boolean>): Promise<boolean> {
    const { account, source, isKnownDevice } = attempt;
    const counters = [
      { limiter: perSource, key: `${account} ${source}` },
      { limiter: perAccount, key: isKnownDevice ? `${account} known` : account },
    ];

    async function refuseIfSpent(): Promise<void> {
      const waits = await Promise.all(
        counters.map(async ({ limiter, key }) => {
          const count = await limiter.get(key);
          return count?.remainingPoints === 0 ? count.msBeforeNext : 0;
        }),
      );
      if (waits.some(Boolean)) throw tooManyAttempts(Math.max(...waits));
    }

    async function countWrong(): Promise<void> {
      for (const { limiter, key } of counters) {
        const count = await limiter.penalty(key);
        if (count.consumedPoints > limiter.points) throw tooManyAttempts(count.msBeforeNext);
      }
    }

    await refuseIfSpent();
    const isRight = await matches();
    // Guesses sent at once all pass the first look, so the count decides again before any is answered.
    await (isRight ? refuseIfSpent() : countWrong());
    return isRight;
  };
}

export const clearWrongPasswords = (db: Database, userId: string) =>
  db.delete(wrongPasswords).where(like(wrongPasswords.key, `${userId}%`));
