import { setImmediate } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import { chunks } from "@shared/collections";
import { Refusal, type RowProblem } from "@shared/errors";
import type { ImportProgress } from "@shared/schemas/office";

export type ImportJob = {
  bytes: Buffer;
  charset: string | null;
  report(progress: ImportProgress): void;
  /** Throws once the caller has hung up. */
  checkWanted(): void;
};

const ROWS_PER_TURN = 250;

/** Lets other requests through between the pieces of a large file. */
export async function forEachInTurns<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Promise<void> {
  for (const batch of chunks(items, ROWS_PER_TURN)) {
    for (const item of batch) visit(item);
    await setImmediate();
  }
}

/** Remembers the latest results, so that text which a file repeats is worked out and held in memory once. */
export function sharing(make: (text: string) => string): (text: string) => string {
  const made = new LRUCache<string, string>({
    max: 20_000,
    maxSize: 1_000_000,
    sizeCalculation: (_, text) => text.length + 1,
    memoMethod: make,
  });
  return (text) => made.memo(text);
}

/** The message quotes the first problem, for callers that show nothing else. */
export function importFailure(problems: readonly RowProblem[]): Refusal {
  const rows = [...problems].sort((a, b) => a.line - b.line);
  const [first] = rows;
  const where = `Line ${first?.line}${first?.field ? `, ${first.field}` : ""}`;
  const more = rows.length > 1 ? ` (and ${rows.length - 1} more)` : "";
  return new Refusal("import_failed", {
    message: `Nothing was imported. ${where}: ${first?.message}${more}`,
    rows,
  });
}
