import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { newId } from '../server/src/platform/ids.js';

function localServerUrl() {
  // A local PostgreSQL usually trusts its socket, but asks for a password over TCP.
  const socketFolder = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  return `postgres:///postgres?${new URLSearchParams({ host: socketFolder ?? '127.0.0.1', user: userInfo().username })}`;
}

const serverUrl = process.env.DATABASE_URL || localServerUrl();

async function onServer(statement, values) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** The address of a database of this name on the developer's server, created if need be. */
export async function ensureDatabase(name) {
  const { rowCount } = await onServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await onServer(`CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`);
  return Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
}

export async function createScratchDatabase() {
  const name = `inro_scratch_${newId().toLowerCase()}`;
  return {
    url: await ensureDatabase(name),
    cutConnections: () =>
      onServer('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user', [name]),
    drop: () => onServer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
