import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { migrateJobs } from './jobs.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings the database up to date and returns the names applied. Processes that start together take turns. */
export async function migrate(services) {
  const dbClient = await services.db.pool.connect();
  try {
    await dbClient.query(`SELECT pg_advisory_lock(hashtext('inro migrations'))`);
    await migrateJobs(services);
    const applied = await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => services.log.debug(message),
    });
    return applied.map(({ name }) => name);
  } finally {
    // Closing the connection lets go of the lock.
    dbClient.release(true);
  }
}
