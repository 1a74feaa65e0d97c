import { and, eq, exists, gt, or } from "drizzle-orm";
import { SECOND_MS } from "@shared/limits";
import { log } from "../config/log";
import type { Context } from "../context";
import { amongIds } from "../db/conditions";
import type { Database } from "../db/connection";
import { sessions, shifts, users } from "../db/schema";
import { isLive } from "../services/auth/sessions";
import { composePush, preferenceFor, type Delivery, type Notice, type Reminder } from "./notices";
import type { NewJob } from "./queue";

const MOST_POSTPONEMENTS = 8;

/** One job for each device, so that retrying one never repeats the push on another. */
export async function fanOut(ctx: Context, notices: readonly Notice[], occasion: string): Promise<void> {
  const ids = notices.map((notice) => notice.to);
  const devices = await ctx.db
    .select({ sessionId: sessions.id, userId: users.id, companyId: users.customerCompanyId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(or(amongIds(users.id, ids), amongIds(users.customerCompanyId, ids)), isLive()));
  const jobs = notices.flatMap(({ to, ...news }) =>
    devices
      .filter((device) => device.userId === to || device.companyId === to)
      .map(({ sessionId }): NewJob => ({
        name: "delivery",
        data: { ...news, sessionId },
        onceKey: `${occasion} ${sessionId}`,
      })),
  );
  await ctx.queue.add(jobs);
}

export async function remind(ctx: Context, { shiftId, startsAt }: Reminder): Promise<void> {
  const [shift] = await ctx.db
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.id, shiftId),
        eq(shifts.startsAt, startsAt),
        gt(shifts.startsAt, new Date().toISOString()),
      ),
    );
  // A moved shift has another reminder, and a cancelled or begun one needs none.
  if (!shift) return;
  const news = { kind: "shift_reminder", date: shift.workDate, time: shift.startTime } as const;
  // Keyed by the start, so that a customer with sixty workers on the shift is reminded once.
  await fanOut(
    ctx,
    [shift.workerId, shift.companyId].map((to) => ({ ...news, to })),
    `reminder ${startsAt}`,
  );
}

/** A push that had to wait must not announce a shift that has been moved or cancelled meanwhile. */
function isStillTrue(db: Database, { kind, date, time, postponed }: Delivery) {
  if (!postponed || !time || kind === "shift_cancelled" || kind === "shifts_changed") return undefined;
  const isTheirs = or(eq(shifts.workerId, users.id), eq(shifts.companyId, users.customerCompanyId));
  return exists(
    db
      .select()
      .from(shifts)
      .where(and(isTheirs, eq(shifts.workDate, date), eq(shifts.startTime, time))),
  );
}

export async function deliver(ctx: Context, delivery: Delivery, jobId: string): Promise<void> {
  const [device] = await ctx.db
    .select({ token: sessions.pushToken, platform: sessions.pushPlatform, language: users.language })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.id, delivery.sessionId),
        users.active.getSQL(),
        users[preferenceFor(delivery)].getSQL(),
        isStillTrue(ctx.db, delivery),
      ),
    );
  if (!device) return;
  const { token, platform } = device;
  const { postponed = 0, firstJobId = jobId } = delivery;
  const push = { ...composePush(delivery, device.language), id: firstJobId };
  // Browsers have no token, so the demo prints what a phone would have got.
  if (ctx.isDemo) console.log(`Push: ${push.title}. ${push.text}`);
  const gateway = platform && ctx.push[platform];
  if (!token || !gateway) return;

  const outcome = await gateway.send(token, push);
  if (outcome.result === "unregistered") {
    await ctx.db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, token));
  } else if (outcome.result === "refused") {
    log.warn("A push was refused", { platform, reason: outcome.reason });
  } else if (outcome.result === "retry") {
    if (postponed >= MOST_POSTPONEMENTS) return void log.warn("A push was given up", { platform });
    const waitSeconds = Math.max(outcome.afterSeconds ?? 0, 15 * 2 ** postponed);
    const startAfter = new Date(Date.now() + waitSeconds * SECOND_MS);
    const data = { ...delivery, postponed: postponed + 1, firstJobId };
    await ctx.queue.add([{ name: "delivery", data, startAfter }]);
  }
}
