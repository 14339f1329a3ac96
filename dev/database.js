import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { newId } from '../server/src/platform/ids.js';

const UNFINISHED = 'Inro has not finished its sample data';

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

const urlOf = (name) => Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;

const create = (name) => onServer(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);

const cutConnections = (name) =>
  onServer('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user', [name]);

// WITH (FORCE) would fail for an ordinary role whenever autovacuum is at work in the database.
async function drop(name) {
  await onServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await cutConnections(name);
  await onServer(`DROP DATABASE ${name}`);
}

/** Runs `start(url)` on a database that outlives it. One whose first start was cut short is made afresh. */
export async function startOnKeptDatabase(name, start) {
  const notes = `SELECT shobj_description(oid, 'pg_database') AS note FROM pg_database WHERE datname = $1`;
  const [existing] = (await onServer(notes, [name])).rows;
  if (existing && existing.note !== UNFINISHED) return start(urlOf(name));

  if (existing) await drop(name);
  await create(name);
  await onServer(`COMMENT ON DATABASE ${name} IS '${UNFINISHED}'`);
  const started = await start(urlOf(name));
  await onServer(`COMMENT ON DATABASE ${name} IS NULL`);
  return started;
}

export async function createScratchDatabase() {
  const name = `inro_scratch_${newId().toLowerCase()}`;
  await create(name);
  return { name, url: urlOf(name), cutConnections: () => cutConnections(name), drop: () => drop(name) };
}
