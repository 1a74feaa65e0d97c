import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** A filter that the request may leave out. */
export const eqIfGiven = (column: PgColumn, value: string | undefined) =>
  value === undefined ? undefined : eq(column, value);

/** One parameter however many ids there are, so that the statement stays the same. */
export const amongIds = (column: SQLWrapper, ids: readonly string[] | SQLWrapper): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** A list as a JSON parameter. Sent as text, because the two drivers encode JSON differently. */
export const jsonParameter = (json: string | SQLWrapper) => sql`${json}::text::json`;
