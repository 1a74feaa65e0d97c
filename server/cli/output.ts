import type { ImportProgress } from "@shared/schemas/office";

export type Fields = Record<string, unknown>;

// Control characters can move the cursor, and direction marks can reorder a line.
const UNSAFE = /[\p{Cc}\u061C\u200E\u200F\u2028-\u202E\u2066-\u2069]/gu;

const escaped = (sign: string) => `\\u${sign.charCodeAt(0).toString(16).padStart(4, "0")}`;

/** Users' text stays text in a terminal. */
export const harmless = (text: string) => text.replace(/[\t\r\n]+/g, " ").replace(UNSAFE, escaped);

export const asJson = (value: unknown) =>
  JSON.stringify(value, null, 2).replace(UNSAFE, (sign) => (sign === "\n" ? sign : escaped(sign)));

const isFields = (value: unknown): value is Fields =>
  typeof value === "object" && value !== null && !Array.isArray(value);

const isRecords = (value: unknown): value is Fields[] => Array.isArray(value) && isFields(value[0]);

function cellOf(value: unknown, name: string): string {
  if (Array.isArray(value)) return harmless(value.join(", ")) || "-";
  if (isFields(value)) {
    return Object.entries(value)
      .map(([key, part]) => `${key} ${cellOf(part, key)}`)
      .join(", ");
  }
  if (typeof value === "number" && /hours|amount/i.test(name)) return value.toFixed(2);
  return harmless(String(value ?? "-"));
}

function aligned(rows: string[][]): string {
  const widths: number[] = [];
  for (const row of rows) row.forEach((cell, at) => (widths[at] = Math.max(widths[at] ?? 0, cell.length)));
  const lineOf = (row: string[]) => row.map((cell, at) => cell.padEnd(widths[at] ?? 0)).join("  ");
  return rows.map((row) => lineOf(row).trimEnd()).join("\n");
}

export const asTable = (records: Fields[], columns = Object.keys(records[0] ?? {})) =>
  aligned([columns, ...records.map((record) => columns.map((name) => cellOf(record[name], name)))]);

/** One field a line, and under them a table for each list of records. */
export function asDetails(record: Fields): string {
  const fields = Object.entries(record).filter(([, value]) => value !== null);
  return [
    aligned(fields.flatMap(([name, value]) => (isRecords(value) ? [] : [[name, cellOf(value, name)]]))),
    ...fields.flatMap(([name, value]) => (isRecords(value) ? `${name}:\n${asTable(value)}` : [])),
  ].join("\n\n");
}

const PROGRESS_STEPS = 20;
const WORTH_SHOWING = 50;

export function progressPrinter(): (progress: ImportProgress) => void {
  let shown = 0;
  return ({ done, total }) => {
    const step = Math.floor((done / total) * PROGRESS_STEPS);
    if (total >= WORTH_SHOWING && step > shown) console.error(`${done} of ${total} rows`);
    shown = step;
  };
}
