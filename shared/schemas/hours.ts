import * as z from "zod";
import { LIMITS } from "../limits";
import { ENTRY_ACTIONS, ENTRY_FLAGS, ENTRY_STATUSES } from "../vocabulary";
import { date, id, moment, month, optionalText, paging, text, time, timestamp } from "./fields";

export const entryValues = z.object({
  assignmentId: id,
  workDate: date,
  startTime: time,
  endTime: time,
  breakMinutes: z.int(),
  note: z.string().nullable(),
});
export type EntryValues = z.output<typeof entryValues>;

export const entryNote = optionalText(LIMITS.noteLength);

export const entryInput = entryValues.extend({
  note: entryNote,
  updatedAt: timestamp.nullable().default(null),
});

export const entrySave = entryInput.extend({
  /** Other entries that change in the same step, as two that swap their times must. */
  together: z
    .array(entryInput.extend({ id, updatedAt: timestamp }))
    .max(LIMITS.entriesTogether)
    .optional(),
});
export type EntryInput = z.input<typeof entrySave>;
export type EntrySave = z.output<typeof entrySave>;

export const entryDeletion = z.object({ updatedAt: timestamp.optional() });

export const entryFilter = paging.extend({
  month: month.optional(),
  status: z.enum(ENTRY_STATUSES).optional(),
  /** Part of a worker's name. */
  worker: text().optional(),
});
export type EntryFilter = z.output<typeof entryFilter>;

export const reviewFields = {
  rejectReason: z.string().nullable(),
  reviewedBy: id.nullable(),
  reviewedAt: moment.nullable(),
  updatedAt: moment,
};

export const entryRecord = entryValues.extend({
  id,
  workerId: id,
  hours: z.number(),
  clockChangeMinutes: z.int(),
  status: z.enum(ENTRY_STATUSES),
  ...reviewFields,
});
export type TimeEntry = z.output<typeof entryRecord>;

export const reviewNames = {
  workerName: z.string(),
  orderTitle: z.string(),
  reviewerName: z.string().nullable(),
};

/** An entry as its customer sees it. */
export const reviewedEntryRecord = entryRecord.extend({
  ...reviewNames,
  flags: z.array(z.enum(ENTRY_FLAGS)),
  planned: z.object({ startTime: time, endTime: time }).nullable(),
  previous: entryValues.nullable(),
});
export type ReviewedEntry = z.output<typeof reviewedEntryRecord>;

export const entryEventRecord = z.object({
  id: z.int(),
  at: moment,
  action: z.enum(ENTRY_ACTIONS),
  actorId: id,
  actorName: z.string(),
  values: entryValues.nullable(),
  reason: z.string().nullable(),
});
export type EntryEvent = z.output<typeof entryEventRecord>;

export const monthTotalsRecord = z.object({
  month,
  draft: z.number(),
  pending: z.number(),
  approved: z.number(),
  rejected: z.number(),
});
export type MonthTotals = z.output<typeof monthTotalsRecord>;

export const inboxCountsRecord = z.object({
  entries: z.int(),
  hours: z.number(),
  workers: z.int(),
  expenses: z.int(),
});
export type InboxCounts = z.output<typeof inboxCountsRecord>;
