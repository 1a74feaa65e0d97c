import { like } from "drizzle-orm";
import { RateLimiterPostgres, type RateLimiterRes } from "rate-limiter-flexible";
import { SIGN_IN_LIMITS } from "@shared/limits";
import { tooManyAttempts } from "@shared/rules/sign-in";
import type { Connection, Database } from "../../db/connection";
import { wrongPasswords } from "../../db/schema";

/** A device that has signed in before is counted alone, so that nobody else can lock it out. */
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
    const counters = [{ limiter: perSource, key: `${attempt.account} ${attempt.source}` }];
    if (!attempt.isKnownDevice) counters.push({ limiter: perAccount, key: attempt.account });

    async function refuseIfSpent(
      read: (counter: (typeof counters)[number]) => Promise<RateLimiterRes | null>,
      own: number,
    ) {
      for (const counter of counters) {
        const count = await read(counter);
        if (count && count.consumedPoints - own >= counter.limiter.points)
          throw tooManyAttempts(count.msBeforeNext);
      }
    }

    await refuseIfSpent(({ limiter, key }) => limiter.get(key), 0);
    const isRight = await matches();
    // Guesses sent at once all pass the first look, so the count decides again before any is answered.
    if (isRight) await refuseIfSpent(({ limiter, key }) => limiter.get(key), 0);
    else await refuseIfSpent(({ limiter, key }) => limiter.penalty(key), 1);
    return isRight;
  };
}

export const clearWrongPasswords = (db: Database, userId: string) =>
  db.delete(wrongPasswords).where(like(wrongPasswords.key, `${userId}%`));
