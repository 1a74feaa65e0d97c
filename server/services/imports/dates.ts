import { readTime } from "@shared/rules/typed-input";
import { date as isoDate } from "@shared/schemas/fields";
import type { DateOrder } from "@shared/schemas/office";
import { importFailure } from "./job";
import type { Row } from "./table";

// A spreadsheet may write a date with its midnight.
const YEAR_FIRST = /^(\d{4})[-./](\d\d?)[-./](\d\d?)(?:[ T]0?0[:.]00(?:[:.]00)?)?$/;
const YEAR_LAST = /^(\d\d?)[-./] ?(\d\d?)[-./] ?(\d{4}|\d\d)(?: 0?0[:.]00(?:[:.]00)?)?$/;
const MONTH_NAMED = /^(\d\d?)[-. ]+([a-z]{3})[a-z]*[-. ]+(\d{4})$/;

/** The first three letters of each month, in English and Danish. */
const MONTHS = "jan feb mar apr may/maj jun jul aug sep oct/okt nov dec".split(" ");

const ORDER_FIX =
  "Write dates as YYYY-MM-DD, or give the order: --date-order dmy or mdy (over HTTP, ?dateOrder=dmy)";

/** The order that the file's own dates prove: 13-01-2027 can only be day first. */
export function settleDateOrder(rows: readonly Row<"date">[]): DateOrder {
  const dates = rows.flatMap(({ line, cells }) => {
    const [, first, second, year] = YEAR_LAST.exec(cells.date) ?? [];
    return year ? { line, text: cells.date, first: Number(first), second: Number(second), year } : [];
  });
  const refuse = ({ line, text }: (typeof dates)[number], cause: string) =>
    importFailure([{ line, field: "date", message: `"${text}" ${cause}. ${ORDER_FIX}` }]);

  const shortYear = dates.find(({ year }) => year.length === 2);
  if (shortYear) throw refuse(shortYear, "has a two-digit year, so day, month and year cannot be told apart");
  const dayFirst = dates.find(({ first, second }) => first > 12 && second <= 12);
  const monthFirst = dates.find(({ first, second }) => second > 12 && first <= 12);
  if (dayFirst && monthFirst)
    throw refuse(monthFirst, `has the month first, and line ${dayFirst.line} the day`);
  const either = dates.find(({ first, second }) => first !== second && Math.max(first, second) <= 12);
  if (either && !dayFirst && !monthFirst) throw refuse(either, "could have the day or the month first");
  return monthFirst ? "mdy" : "dmy";
}

function partsOf(cell: string, order: DateOrder): (string | undefined)[] {
  const [, day, name, year] = MONTH_NAMED.exec(cell.toLowerCase()) ?? [];
  if (name) return [year, String(MONTHS.findIndex((names) => names.includes(name)) + 1), day];
  const [, first, second, last] = YEAR_LAST.exec(cell) ?? [];
  return YEAR_FIRST.exec(cell)?.slice(1) ?? (order === "dmy" ? [last, second, first] : [last, first, second]);
}

export const whyNotDate = (cell: string) =>
  /^\d{5}$/.test(cell)
    ? `${cell} is a spreadsheet's count of days. Format the column as dates`
    : `"${cell}" is not a date such as 2027-01-31`;

export function readDate(cell: string, order: DateOrder): string | undefined {
  const [year, month, day] = partsOf(cell, order);
  if (!year || !month || !day) return undefined;
  return isoDate.safeParse(`${year.padStart(4, "20")}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`)
    .data;
}

/** The times that the app takes, and a spreadsheet's "7:00:00" and "3:00 PM". "7,50" may be decimal hours. */
export function readClockTime(cell: string): string | undefined {
  const [, clock, half] = /^(\d{1,4}|\d\d?[:.]\d\d)(?:(?<=[:.]\d\d)[:.]00)? ?([ap]m)?$/i.exec(cell) ?? [];
  const time = (clock && readTime(clock)) || undefined;
  if (!time || !half) return time;
  const hour = Number(time.slice(0, 2));
  if (hour < 1 || hour > 12) return undefined;
  return `${String((hour % 12) + (half.toLowerCase() === "pm" ? 12 : 0)).padStart(2, "0")}${time.slice(2)}`;
}
