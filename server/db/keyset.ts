import { and, asc, desc, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import * as z from "zod";
import { Refusal } from "@shared/errors";
import { anyText, date, id, time, timestamp, type Page, type Paging } from "@shared/schemas/fields";

const CURSOR_PARTS: Record<string, z.ZodType> = {
  uuid: id,
  date,
  time,
  "timestamp(3) with time zone": timestamp,
  bigint: z.int(),
};

type Listable<Row> = {
  where(condition: SQL | undefined): {
    orderBy(...order: SQL[]): { limit(count: number): PromiseLike<Row[]> };
  };
};

/** Pages by the last row's sort key, so that a deep page costs what the first does and skips nothing. */
export function keyset<Key extends string>(keys: Record<Key, PgColumn>, direction: "asc" | "desc" = "asc") {
  const columns = Object.values<PgColumn>(keys);
  const order = columns.map(direction === "asc" ? asc : desc);

  function keyIn(cursor: string): unknown[] {
    try {
      const parts = z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
      return columns.map((column, at) =>
        (CURSOR_PARTS[column.getSQLType()] ?? anyText(500)).parse(parts[at]),
      );
    } catch {
      throw new Refusal("invalid_input", { field: "cursor", message: "cursor: Must come from this list" });
    }
  }

  const after = (key: unknown[]) =>
    direction === "asc" ? sql`${columns} > ${key}` : sql`${columns} < ${key}`;

  /** Takes one row more than the limit, which tells whether there is a next page. */
  function page<Row extends Record<Key, unknown>>(rows: Row[], limit: number): Page<Row> {
    const last = rows.length > limit && rows[limit - 1];
    const parts = last && Object.keys(keys).map((key) => last[key as Key]);
    return {
      items: rows.slice(0, limit),
      nextCursor: parts ? Buffer.from(JSON.stringify(parts)).toString("base64url") : null,
    };
  }

  async function list<Row extends Record<Key, unknown>>(
    query: Listable<Row>,
    where: SQL | undefined,
    paging: Paging,
  ) {
    const start = paging.cursor ? after(keyIn(paging.cursor)) : undefined;
    return page(
      await query
        .where(and(where, start))
        .orderBy(...order)
        .limit(paging.limit + 1),
      paging.limit,
    );
  }

  return { order, keyIn, page, list };
}

export const mapPage = <From, To>(page: Page<From>, convert: (item: From) => To): Page<To> => ({
  items: page.items.map(convert),
  nextCursor: page.nextCursor,
});
