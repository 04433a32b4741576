import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** The address of database `name` on the server in DATABASE_URL, or else on the local one. */
export function databaseUrl(name) {
  const { DATABASE_URL, PGHOST, PGPORT = 5432, PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return withDatabase(DATABASE_URL, name);
  const host =
    PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  return `postgresql:///${name}?${new URLSearchParams({ host: host ?? 'localhost', port: PGPORT, user: PGUSER })}`;
}

const withDatabase = (url, name) => url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** One line that says what is wrong and how to put it right. */
export class PostgresError extends Error {
  constructor(cause) {
    super(
      cause instanceof pg.DatabaseError
        ? `PostgreSQL refused: ${cause.message}. Run "sudo -u postgres createuser --createdb $USER", or set DATABASE_URL.`
        : `PostgreSQL is not reachable (${cause.code ?? cause.message}). Start version 15 or newer, or set DATABASE_URL to a running server.`,
      { cause },
    );
  }
}

export async function runStatement(connectionString, statement) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new PostgresError(error);
  } finally {
    await client.end();
  }
}

const quotedName = (connectionString) =>
  pg.escapeIdentifier(new pg.Client({ connectionString }).database);

export async function ensureDatabase(url) {
  try {
    await runStatement(url, 'SELECT');
  } catch (error) {
    if (error.cause.code !== NO_SUCH_DATABASE) throw error;
    await runStatement(
      withDatabase(url, 'postgres'),
      `CREATE DATABASE ${quotedName(url)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export const copyDatabase = (from, to) =>
  runStatement(
    withDatabase(to, 'postgres'),
    `CREATE DATABASE ${quotedName(to)} TEMPLATE ${quotedName(from)} STRATEGY FILE_COPY`,
  );

export const dropDatabase = (url) =>
  runStatement(
    withDatabase(url, 'postgres'),
    `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`,
  );
