import { eq } from "drizzle-orm";
import { Refusal } from "@shared/errors";
import { checkDateOrder } from "@shared/rules/assignments";
import { nextVersion, UNDECIDED } from "@shared/rules/review";
import type { AssignmentChange, AssignmentInput, OrderChange, OrderInput } from "@shared/schemas/office";
import type { Context } from "../../context";
import { only } from "../../db/connection";
import { assignments, orders } from "../../db/schema";
import { assignmentFor } from "../assignments";
import type { Office } from "../callers";
import { orderFor } from "../orders";
import { todayIn } from "../zones";
import { checkOwnCompany } from "./agencies";
import { cancelUncovered, changingPlan } from "./shift-plan";
import { workerOf } from "./users";

export async function createOrder({ db }: Context, office: Office, input: OrderInput) {
  await checkOwnCompany(db, office, input.customerCompanyId);
  checkDateOrder(input.startDate, input.endDate, "endDate");
  const { id } = only(
    await db
      .insert(orders)
      .values({ ...input, agencyId: office.agencyId })
      .returning(),
  );
  return orderFor(db, office, id);
}

export function changeOrder(ctx: Context, office: Office, id: string, change: OrderChange) {
  return changingPlan(ctx, office, async (tx) => {
    const order = { ...(await orderFor(tx, office, id)), ...change };
    checkDateOrder(order.startDate, order.endDate, "endDate");
    await tx
      .update(orders)
      .set({ ...change, id })
      .where(eq(orders.id, id));
    await cancelUncovered(ctx, tx, eq(orders.id, id));
    return order;
  });
}

function standing(office: Office, { status, endedOn }: AssignmentChange, endedBefore?: string | null) {
  if (endedOn && status !== "ended") {
    throw new Refusal("invalid_input", {
      field: "endedOn",
      message: "endedOn: Only an ended assignment has one",
    });
  }
  return {
    status,
    endedOn: status === "ended" ? (endedOn ?? endedBefore ?? todayIn(office.timeZone)) : null,
  };
}

export async function createAssignment({ db }: Context, office: Office, input: AssignmentInput) {
  const order = await orderFor(db, office, input.orderId, "orderId");
  await workerOf(db, office, input.workerId);
  const assignment = {
    ...input,
    ...standing(office, input),
    agencyId: office.agencyId,
    companyId: order.customerCompanyId,
    updatedAt: nextVersion(null, new Date()),
  };
  return assignmentFor(db, office, only(await db.insert(assignments).values(assignment).returning()).id);
}

export function changeAssignment(ctx: Context, office: Office, id: string, change: AssignmentChange) {
  return changingPlan(ctx, office, async (tx) => {
    const before = await assignmentFor(tx, office, id);
    await workerOf(tx, office, before.workerId);
    const after = standing(office, change, before.endedOn);
    const reopened = change.status === "candidate" ? UNDECIDED : {};
    const updatedAt = nextVersion(before.updatedAt, new Date());
    await tx
      .update(assignments)
      .set({ ...after, ...reopened, updatedAt })
      .where(eq(assignments.id, id));
    await cancelUncovered(ctx, tx, eq(assignments.id, id));
    return assignmentFor(tx, office, id);
  });
}
