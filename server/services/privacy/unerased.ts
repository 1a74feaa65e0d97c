import { and, eq, isNull } from "drizzle-orm";
import { found } from "@shared/errors";
import type { Database } from "../../db/connection";
import { users } from "../../db/schema";

/**
 * Refuses a write that arrives after its user's deletion. A trigger does so for every insert, so this is
 * for updates, and for callers that must clean up after the refusal.
 */
export const writingFor = <Result>(
  db: Database,
  user: { id: string },
  write: (tx: Database) => Promise<Result>,
) =>
  db.transaction(async (tx) => {
    const unerased = and(eq(users.id, user.id), isNull(users.erasedAt));
    found((await tx.select({ id: users.id }).from(users).where(unerased).for("key share"))[0]);
    return write(tx);
  });
