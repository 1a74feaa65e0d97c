import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { failureCode, logFailure } from "../config/log";
import { MIGRATIONS_DIR } from "../config/paths";
import { StartError } from "../config/settings";
import { DRIZZLE_OPTIONS, SESSION_SETTINGS, type Connection } from "./connection";

export async function connectPostgres(connectionString: string): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    connectionTimeoutMillis: 10_000,
    onConnect: async (client) => {
      // A lost connection fails its query. Without a listener it would also end the process.
      client.on("error", () => undefined);
      await client.query(SESSION_SETTINGS);
    },
  });
  pool.on("error", (error) => logFailure("idle database connection", error));
  const db = drizzle(pool, DRIZZLE_OPTIONS);

  // Drizzle's own never gives back a connection that dies at "begin", so the pool would run dry.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client, DRIZZLE_OPTIONS)
      .transaction(work, config)
      .finally(() => client.release());
  };

  async function alone(work: () => Promise<void>) {
    const client = await pool.connect();
    try {
      await client.query("select pg_advisory_lock(hashtextextended('start', 0))");
      await work();
    } finally {
      // Closing the connection frees the lock.
      client.release(true);
    }
  }

  await pool.query("select 1").catch((error: unknown) => {
    throw new StartError(`DATABASE_URL: could not connect (${failureCode(error) ?? "no answer"})`);
  });
  await alone(() => migrate(db, { migrationsFolder: MIGRATIONS_DIR }));
  return { db, query: (query) => pool.query(query), alone, close: () => pool.end() };
}
