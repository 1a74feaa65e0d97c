import { randomUUID } from "node:crypto";
import pg from "pg";
import { connectEmbedded } from "@/server/db/embedded";
import { connectPostgres } from "@/server/db/postgres";

/** A new, empty database on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function createPostgresDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  const name = `timesheet_test_${randomUUID().replaceAll("-", "")}`;
  const administer = async (statement) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await administer(`create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** The test project's database: PostgreSQL in "postgres", and PGlite in the others. */
export async function createTestDatabase() {
  if (process.env.TEST_DATABASE !== "postgres") {
    const embedded = await connectEmbedded();
    return { connect: async () => ({ ...embedded, close: async () => undefined }), drop: embedded.close };
  }
  const database = await createPostgresDatabase();
  return { ...database, connect: () => connectPostgres(database.url) };
}
