import { setTimeout as pause } from "node:timers/promises";
import { HOUR_MS, SECOND_MS } from "@shared/limits";
import { logFailure } from "../config/log";
import type { Context } from "../context";
import { keepHouse } from "./housekeeping";
import { deliver, fanOut, remind } from "./push-jobs";

/** Runs a batch from each queue, and tells how many jobs that was. */
export async function runDueJobs(ctx: Context): Promise<number> {
  const { runDue } = ctx.queue;
  return (
    (await runDue("notices", ({ notices }, id) => fanOut(ctx, notices, id))) +
    (await runDue("reminder", (reminder) => remind(ctx, reminder))) +
    (await runDue("delivery", (delivery, id) => deliver(ctx, delivery, id))) +
    (await runDue("housekeeping", () => keepHouse(ctx)))
  );
}

/** Works the queues until the returned function is called, which waits for the jobs under way. */
export function startJobs(ctx: Context): () => Promise<void> {
  const stop = new AbortController();
  let plannedHour = 0;

  async function turn(): Promise<number> {
    const hour = Math.floor(Date.now() / HOUR_MS);
    if (hour !== plannedHour)
      await ctx.queue.add([{ name: "housekeeping", data: {}, onceKey: `housekeeping ${hour}` }]);
    plannedHour = hour;
    return runDueJobs(ctx);
  }

  const working = (async () => {
    while (!stop.signal.aborted) {
      const done = await turn().catch((error: unknown) => logFailure("jobs", error));
      if (!done) await pause(SECOND_MS, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  })();

  return () => {
    stop.abort();
    return working;
  };
}
