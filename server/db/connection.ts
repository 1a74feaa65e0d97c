import { sql } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** The database, or a transaction on it. */
export type Database = PgDatabase<PgQueryResultHKT>;

export type RawQuery = { name?: string; text: string; values?: unknown[] };

export type Connection = {
  db: Database;
  /** For the libraries that bring their own SQL. */
  query(query: RawQuery): Promise<{ rows: unknown[]; rowCount: number | null }>;
  /** Runs work that two server processes must not do at once. */
  alone(work: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
};

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** What the column types and the overlap trigger rely on, whatever the database's own defaults are. */
export const SESSION_SETTINGS = `
  set timezone = 'UTC';
  set datestyle = 'ISO';
  set default_transaction_isolation = 'read committed';
  set jit = off`;

/** Builds a statement once for each database. */
export function prepared<Statement>(build: (db: Database) => Statement): (db: Database) => Statement {
  const built = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = built.get(db) ?? build(db);
    built.set(db, statement);
    return statement;
  };
}

/** Makes transactions that name the same thing wait for each other. */
export const takeTurn = (tx: Database, name: string) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (!row) throw new Error("The statement returned no row");
  return row;
}
