import * as z from "zod";
import { Refusal, type ErrorCode } from "../errors";
import { LIMITS } from "../limits";

// PostgreSQL cannot store NUL, and half a surrogate pair would not come back as it was sent.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const anyText = (max: number) =>
  z
    .string()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), "Must not contain NUL or broken characters");

export const text = (max: number = LIMITS.nameLength) => anyText(max).trim().min(1);

/** Left out, null and blank all mean "none". */
export const orNone = <T>(schema: z.ZodType<T, string>) =>
  z
    .string()
    .trim()
    .nullish()
    .transform((value) => value || null)
    .pipe(schema.nullable());

export const optionalText = (max: number = LIMITS.nameLength) => orNone(text(max));

const { years } = LIMITS;
const hasSaneYear = (value: string) =>
  Number(value.slice(0, 4)) >= years.min && Number(value.slice(0, 4)) <= years.max;
const YEAR_RANGE = `The year must be ${years.min} to ${years.max}`;

export const id = z.guid().toLowerCase();
export const date = z.iso.date("Must be a real date, as YYYY-MM-DD").refine(hasSaneYear, YEAR_RANGE);
export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, "Must be a month, as YYYY-MM")
  .refine(hasSaneYear, YEAR_RANGE);
export const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Must be a time, as HH:MM");
export const timestamp = z.iso
  .datetime({ offset: true })
  .refine(hasSaneYear, YEAR_RANGE)
  .transform((value) => new Date(value).toISOString());
export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, "Must be three letters, such as DKK");
export const money = z.number().refine((value) => Number(value.toFixed(2)) === value, "At most two decimals");
export const phone = text(30).regex(/^(?=(?:\D*\d){4})\+?[\d ()-]+$/, "Must be a phone number");

/** A timestamp in a reply. */
export const moment = z.iso.datetime();

export const byId = z.object({ id });

export const paging = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(100),
});
export type Paging = z.output<typeof paging>;

export type Page<T> = { items: T[]; nextCursor: string | null };

export const pageOf = <T>(item: z.ZodType<T>): z.ZodType<Page<T>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const seenVersion = z.object({ updatedAt: timestamp });
export const rejectionInput = seenVersion.extend({ reason: anyText(LIMITS.jsonBytes).nullish() });

const seenRecord = seenVersion.extend({ id });
export type Seen = z.output<typeof seenRecord>;

export const bulkInput = z.object({ items: z.array(seenRecord).max(LIMITS.bulkItems) });

export const bulkReply = z.object({
  results: z.array(z.object({ id, ok: z.boolean(), code: z.string().optional() })),
});
export type BulkResult = { id: string; ok: boolean; code?: ErrorCode };

export function parsed<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join(".") || undefined;
  throw new Refusal("invalid_input", { field, message: `${field ?? "body"}: ${issue?.message}` });
}
