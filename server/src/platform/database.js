import { createHash } from 'node:crypto';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

/** A statement that each connection plans once. For hot paths. */
export const prepared = (text) => ({ text, name: createHash('sha1').update(text).digest('base64url') });

export const isUniqueViolation = (error) => error.code === '23505';

function queriesOn(client) {
  const query = (statement, values) =>
    client.query(typeof statement === 'string' ? { text: statement, values } : { ...statement, values });
  return {
    query,
    rows: async (statement, values) => (await query(statement, values)).rows,
    row: async (statement, values) => (await query(statement, values)).rows[0],
  };
}

async function inTransaction(pool, work) {
  const client = await pool.connect();
  const committed = [];
  const tx = {
    ...queriesOn(client),
    transaction: (nested) => nested(tx),
    afterCommit: (callback) => committed.push(callback),
  };
  let result;
  try {
    await client.query('BEGIN');
    result = await work(tx);
    await client.query('COMMIT');
    client.release();
  } catch (error) {
    // Releasing with an error discards a connection that could not roll back.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
  committed.forEach((callback) => callback());
  return result;
}

export function createPool({ settings, log }, size) {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const report = (error) => log.warn({ error }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}

/** The database and a transaction on it have the same methods, so SQL functions take either. */
export function createDatabase(services) {
  const pool = createPool(services, services.settings.databasePoolSize);
  services.onStop(() => pool.end());
  return {
    ...queriesOn(pool),
    pool,
    transaction: (work) => inTransaction(pool, work),
    afterCommit: (callback) => callback(),
  };
}
