import { Logger, run, runMigrations } from 'graphile-worker';
import { createPool } from './database.js';

// The worker's own lines quote error messages, which may hold content. Failures are logged below instead.
const logger = new Logger(() => () => {});

export const migrateJobs = ({ db }) => runMigrations({ pgPool: db.pool, logger });

/** Queues a task. In a transaction, it runs only after the commit. Payloads are stored in the clear. */
export async function enqueue(db, task, payload, { key, runAt, maxAttempts = 5, priority } = {}) {
  await db.query(
    `SELECT graphile_worker.add_job($1, $2::json, job_key => $3, run_at => $4, max_attempts => $5, priority => $6)`,
    [task, JSON.stringify(payload), key, runAt, maxAttempts, priority],
  );
}

/** Works on `tasks`, each `(services, payload, helpers)`, until the process stops. Each call has its own workers. */
export async function runTasks(services, tasks, { concurrency = 1, crontab = '' } = {}) {
  const logged = (name) => async (payload, helpers) => {
    try {
      await tasks[name](services, payload, helpers);
    } catch (error) {
      services.log.warn({ task: name, error }, 'task failed');
      throw new Error(error.code ?? error.name);
    }
  };
  const pgPool = createPool(services, concurrency + 1);
  services.onStop(() => pgPool.end());
  const taskList = Object.fromEntries(Object.keys(tasks).map((name) => [name, logged(name)]));
  const schedule = crontab ? { crontab } : { parsedCronItems: [] };
  const runner = await run({ pgPool, taskList, concurrency, logger, noHandleSignals: true, ...schedule });
  services.onStop(() => runner.stop());
}

export const countWaitingJobs = async (db) =>
  (
    await db.row(`SELECT count(*)::int FROM graphile_worker.jobs
      WHERE locked_at IS NULL AND run_at <= now() AND attempts < max_attempts`)
  ).count;

/** The queue itself keeps a job that has used up its attempts for ever. */
export const deleteFailedJobs = ({ db }) =>
  db.query(`SELECT graphile_worker.complete_jobs(array(
    SELECT id FROM graphile_worker.jobs WHERE locked_at IS NULL AND attempts >= max_attempts))`);
