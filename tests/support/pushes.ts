import { randomBytes } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { HOUR_MS } from "@shared/limits";

/** Eight hours that start so many hours from now. */
export function shiftTimes(inHours) {
  const start = Date.now() + inHours * HOUR_MS;
  return { startsAt: new Date(start).toISOString(), endsAt: new Date(start + 8 * HOUR_MS).toISOString() };
}

export const addShift = (office, assignment, values) =>
  office.must.post("/office/shifts", { assignmentId: assignment.id, ...values });

/** Gives the user's session a new device token, with shift notifications on unless told otherwise. */
export async function bindDevice(user, choices = {}) {
  const pushToken = randomBytes(32).toString("hex");
  await user.must.put("/notification-prefs", {
    shiftReminders: true,
    pushPlatform: "android",
    pushToken,
    ...choices,
  });
  return pushToken;
}

/** The queue goes by the database's clock, so time passes for it by bringing every job forward. */
export const passQueueTime = (sql, interval) =>
  sql("update pgboss.job set start_after = start_after - $1::interval where state < 'active'", [interval]);

/** Waits until running servers have done every job that is due. */
export async function queueSettles(sql) {
  while ((await sql("select from pgboss.job where state <= 'active' and start_after <= now()")).length)
    await pause(50);
}
