import * as z from "zod";
import { ERRORS, type ErrorCode } from "@shared/errors";
import { entryValues } from "@shared/schemas/hours";

// What is written here must open in every later release: add a field with a default, or a new version.

const draftRecord = z.object({
  version: z.literal(1),
  kind: z.literal("draft"),
  id: z.string(),
  /** Counts edits on this phone, so that drafts sync in the order that they were made. */
  sequence: z.int(),
  values: entryValues,
  /** The server's last `updatedAt`, or null while the server has never had the entry. */
  seen: z.string().nullable(),
  /** Values that were sent without a reply. They are sent again before anything newer. */
  unacknowledged: entryValues.nullable(),
  /** Values that the server has refused. A copy of the request may still be on its way, and be taken. */
  refused: z.array(entryValues).default([]),
  isDeleted: z.boolean(),
  /** Why the server will not take it. */
  problem: z
    .custom<ErrorCode>((code) => typeof code === "string" && code in ERRORS)
    .nullable()
    .catch("invalid_input"),
});

/** Values that lost to the server's, kept until the worker has seen them. */
const lossRecord = z.object({
  version: z.literal(1),
  kind: z.literal("loss"),
  id: z.string(),
  values: entryValues,
});

const storedRecord = z.discriminatedUnion("kind", [draftRecord, lossRecord]);

export type LocalDraft = z.output<typeof draftRecord>;
export type Loss = z.output<typeof lossRecord>;
type StoredRecord = LocalDraft | Loss;

export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

function readRecord(text: string): StoredRecord | undefined {
  try {
    return storedRecord.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Each record has its own key, so that damage to one never costs another. */
export function draftStorage(storage: KeyValueStorage, scope: string) {
  const prefix = `${scope} hours `;
  const keyOf = ({ kind, id }: Pick<StoredRecord, "kind" | "id">) => `${prefix}${kind} ${id}`;

  return {
    write: (record: StoredRecord) => storage.setItem(keyOf(record), JSON.stringify(record)),
    erase: (record: Pick<StoredRecord, "kind" | "id">) => storage.removeItem(keyOf(record)),

    async readAll(): Promise<{ records: StoredRecord[]; damagedKeys: string[] }> {
      const [records, damagedKeys]: [StoredRecord[], string[]] = [[], []];
      for (const key of (await storage.getAllKeys()).filter((name) => name.startsWith(prefix))) {
        const record = readRecord((await storage.getItem(key).catch(() => null)) ?? "");
        if (record) records.push(record);
        else damagedKeys.push(key);
      }
      return { records, damagedKeys };
    },

    /** Moves what could not be read out of the way, without destroying it. */
    async setAside(key: string): Promise<void> {
      await storage.setItem(`damaged ${key}`, (await storage.getItem(key)) ?? "");
      await storage.removeItem(key);
    },
  };
}
