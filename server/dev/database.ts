import {Client, escapeIdentifier} from 'pg';
import {migrateDatabase} from '../src/database/migrate-database';

const CONNECT_TIMEOUT_MS = 10_000;
const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/postgres';

async function executeAdminStatement(statement: string): Promise<void> {
  const client = new Client({
    connectionString: ADMIN_DATABASE_URL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}): start it, or set DATABASE_URL to its address.`,
    );
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await executeAdminStatement(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}

/** Replaces the database `name` with one that has no tables, and returns its URL. */
export async function recreateEmptyDatabase(name: string): Promise<string> {
  await dropDatabase(name);
  await executeAdminStatement(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Replaces the database `name` with a migrated one, and returns its URL. */
export async function recreateDatabase(name: string): Promise<string> {
  const databaseUrl = await recreateEmptyDatabase(name);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}
