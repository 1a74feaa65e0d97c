import { and, eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { users } from "../db/schema";

type InAgency = { agencyId: string; timeZone: string; defaultCurrency: string };
type SignedIn = InAgency & { id: string; sessionId: string };

export type Worker = SignedIn & { role: "worker" };
export type Customer = SignedIn & { role: "customer"; companyId: string };
export type Office = InAgency & { role: "office" };
export type Member = Worker | Customer;
export type Caller = Member | Office;

/** Once a worker is deleted, what the law has us keep is open to the agency alone. */
export const isUnerased = (workerId: PgColumn) =>
  sql`not exists (select from ${users} erased where erased.id = ${workerId} and erased.erased_at is not null)`;

/** The rows that a caller may see. Users and companies belong to one agency, so each case implies it. */
export function scopeOf(
  caller: Caller,
  table: Record<"agencyId" | "companyId" | "workerId", PgColumn>,
): SQL | undefined {
  if (caller.role === "office") return eq(table.agencyId, caller.agencyId);
  if (caller.role === "worker") return eq(table.workerId, caller.id);
  return and(eq(table.companyId, caller.companyId), isUnerased(table.workerId));
}

/** A user's name as others in the app see it. */
export const shownName = (userId: PgColumn) =>
  sql<
    string | null
  >`(select named.full_name from ${users} named where named.id = ${userId} and named.erased_at is null)`;
