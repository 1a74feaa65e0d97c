import { createHash } from "node:crypto";
import { sql } from "drizzle-orm";
import PgBoss from "pg-boss";
import { logFailure } from "../config/log";
import type { Connection, Database } from "../db/connection";
import type { Delivery, Notice, Reminder } from "./notices";

export type JobData = {
  notices: { notices: Notice[] };
  reminder: Reminder;
  delivery: Delivery;
  housekeeping: Record<string, never>;
};
export type JobName = keyof JobData;

export type NewJob = {
  [Name in JobName]: {
    name: Name;
    data: JobData[Name];
    startAfter?: Date;
    /** Jobs with the same key are one job, whichever process adds them. */
    onceKey?: string;
  };
}[JobName];

export type Queue = Awaited<ReturnType<typeof openQueue>>;

const JOB_NAMES: JobName[] = ["notices", "reminder", "delivery", "housekeeping"];
const BATCH_SIZE = 20;

const idFor = (key: string) => createHash("sha256").update(key).digest("hex").slice(0, 32);

/** Lets pg-boss, which writes "$1", run inside one of Drizzle's transactions. */
const inside = (tx: Database): PgBoss.Db => ({
  async executeSql(text, values) {
    const parts = text
      .split(/\$(\d+)/)
      .map((part, at) => (at % 2 ? sql.param(values[Number(part) - 1]) : sql.raw(part)));
    await tx.execute(sql.join(parts));
    return { rows: [] };
  },
});

export async function openQueue(connection: Connection) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => connection.query({ text, values }) },
    schedule: false,
    deleteAfterDays: 1,
  });
  boss.on("error", (error) => logFailure("job queue", error));
  await connection.alone(async () => {
    await boss.start();
    for (const name of JOB_NAMES) {
      await boss.createQueue(name, {
        name,
        retryLimit: 8,
        retryDelay: 10,
        retryBackoff: true,
        expireInSeconds: 300,
      });
    }
  });

  return {
    /** Given a transaction, the jobs exist if and only if it commits. */
    async add(jobs: readonly NewJob[], tx?: Database): Promise<void> {
      if (!jobs.length) return;
      const rows = jobs.map(({ onceKey, ...job }) => ({ ...job, id: onceKey && idFor(onceKey) }));
      await boss.insert(rows, { db: tx && inside(tx) });
    },

    /** Runs a batch of the jobs that are due, and tells how many there were. Each fails alone. */
    async runDue<Name extends JobName>(name: Name, run: (data: JobData[Name], id: string) => Promise<void>) {
      const jobs = await boss.fetch<JobData[Name]>(name, { batchSize: BATCH_SIZE });
      const finish = async ({ id, data }: PgBoss.Job<JobData[Name]>) => {
        try {
          await run(data, id);
          await boss.complete(name, id);
        } catch (error) {
          logFailure(`job ${name}`, error);
          await boss.fail(name, id);
        }
      };
      await Promise.all(jobs.map(finish));
      return jobs.length;
    },

    close: () => boss.stop({ graceful: false, close: false }),
  };
}
