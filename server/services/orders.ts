import { and, eq, getTableColumns, inArray } from "drizzle-orm";
import { found } from "@shared/errors";
import type { Page, Paging } from "@shared/schemas/fields";
import type { Order } from "@shared/schemas/orders";
import type { AssignmentStatus } from "@shared/vocabulary";
import type { Context } from "../context";
import type { Database } from "../db/connection";
import { keyset } from "../db/keyset";
import { assignments, orders } from "../db/schema";
import type { Customer, Office } from "./callers";

function selectOrders(db: Database) {
  const { agencyId, ...columns } = getTableColumns(orders);
  const counted = (...statuses: AssignmentStatus[]) =>
    db.$count(assignments, and(eq(assignments.orderId, orders.id), inArray(assignments.status, statuses)));
  return db
    .select({ ...columns, workerCount: counted("approved", "active"), candidateCount: counted("candidate") })
    .from(orders);
}

const visibleTo = (caller: Customer | Office) =>
  caller.role === "office"
    ? eq(orders.agencyId, caller.agencyId)
    : eq(orders.customerCompanyId, caller.companyId);

const newestFirst = keyset({ startDate: orders.startDate, id: orders.id }, "desc");

export const listOrders = (
  { db }: Context,
  caller: Customer | Office,
  paging: Paging,
): Promise<Page<Order>> => newestFirst.list(selectOrders(db), visibleTo(caller), paging);

export const orderFor = async (
  db: Database,
  caller: Customer | Office,
  id: string,
  field?: string,
): Promise<Order> =>
  found((await selectOrders(db).where(and(visibleTo(caller), eq(orders.id, id))))[0], field);
