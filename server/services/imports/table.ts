import { pipeline } from "node:stream/promises";
import { setImmediate } from "node:timers/promises";
import { CsvError, parse } from "csv-parse";
import { Refusal, type RowProblem } from "@shared/errors";
import { findHeader, type Columns } from "./header";
import { importFailure, sharing, type ImportJob } from "./job";
import { textOf } from "./text";

export type Row<Field extends string> = { line: number; cells: Record<Field, string> };

export type Table<Field extends string> = {
  rows: Row<Field>[];
  problems: RowProblem[];
  ignoredColumns: string[];
};

const BYTES_PER_TURN = 4 * 1024;

const BAD_QUOTES =
  'A quotation mark is out of place. Put the whole cell in quotes, and write "" for one inside it';

async function* inTurns(bytes: Buffer) {
  for (let at = 0; at < bytes.length; at += BYTES_PER_TURN) {
    yield bytes.subarray(at, at + BYTES_PER_TURN);
    await setImmediate();
  }
}

/** Pasted text brings line breaks, hard spaces and invisible marks that nobody meant. */
const tidy = (cell: string) =>
  cell
    .normalize("NFC")
    .replace(/[\u200B\u200E\u200F\uFEFF]/g, "")
    .replace(/\s+/g, " ")
    .trim();

const lineBreaksIn = (record: string[]) => record.join("").split("\n").length - 1;

/** Reads a CSV file's rows by their columns' meaning, whatever stands above the header. */
export async function readTable<Field extends string>(
  job: ImportJob,
  columns: Columns<Field>,
  mostRows: number,
): Promise<Table<Field>> {
  const text = textOf(job);
  const header = findHeader(text, columns);
  const places = (Object.keys(columns) as Field[]).map(
    (field) => [field, header.fields.indexOf(field)] as const,
  );
  const headings = header.cells.map(tidy);
  const [rows, problems]: [Row<Field>[], RowProblem[]] = [[], []];
  const unnamed = new Set<number>();

  function take(line: number, values: string[]) {
    const isBlank = values.every((value, at) => !value || (at < headings.length && !header.fields[at]));
    if (isBlank || headings.every((heading, at) => heading === values[at])) return;
    if (rows.length + problems.length >= mostRows) {
      throw new Refusal("too_large", { message: `A file has at most ${mostRows} rows. Split it` });
    }
    if (values.slice(headings.length).some(Boolean)) {
      const message = `The row has more cells than the header. Put quotes around a cell that holds "${header.delimiter}"`;
      return void problems.push({ line, message });
    }
    values.forEach((value, at) => value && !headings[at] && unnamed.add(at));
    const cells = Object.fromEntries(places.map(([field, at]) => [field, values[at] ?? ""]));
    rows.push({ line, cells: cells as Record<Field, string> });
  }

  const tidyOnce = sharing(tidy);
  let linesRead = 0;
  const nextLine = (): number => header.line + linesRead + parser.info.empty_lines;
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: "\n",
    trim: true,
    relax_column_count: true,
    skip_empty_lines: true,
    on_record(record: string[]) {
      take(nextLine(), record.map(tidyOnce));
      linesRead += 1 + lineBreaksIn(record);
      return null;
    },
  });
  const above = text.split("\n", header.line - 1).reduce((length, line) => length + line.length + 1, 0);
  await pipeline(inTurns(Buffer.from(text.slice(above))), parser.resume()).catch((error: unknown) => {
    throw error instanceof CsvError
      ? importFailure([...problems, { line: nextLine(), message: BAD_QUOTES }])
      : error;
  });

  const ignoredColumns = headings.flatMap((heading, at) =>
    header.fields[at] || !(heading || unnamed.has(at)) ? [] : heading || `column ${at + 1}`,
  );
  return { rows, problems, ignoredColumns };
}
