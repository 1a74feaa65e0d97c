import { and, eq, isNull } from "drizzle-orm";
import { found } from "@shared/errors";
import type { Database } from "../../db/connection";
import { users } from "../../db/schema";

/**
 * A slow request can pass the access check and arrive after its user's deletion. The lock makes the write
 * either come first and be erased, or come second and be refused.
 */
export const writingFor = <Result>(
  db: Database,
  user: { id: string },
  write: (tx: Database) => Promise<Result>,
) =>
  db.transaction(async (tx) => {
    const unerased = and(eq(users.id, user.id), isNull(users.erasedAt));
    found((await tx.select({ id: users.id }).from(users).where(unerased).for("share"))[0]);
    return write(tx);
  });
