import { toProblem } from '../platform/http/errors.js';
import { runTasks } from '../platform/jobs.js';
import { closeSandboxes, prepareSpares } from '../sandbox/index.js';
import { convert } from './conversion.js';
import { announce, changeJob, failure, queueAgain, SILENT_IS_DEAD_MS } from './jobs.js';
import { claimJob, markAlive, refundTry } from './sql.js';

// A file that takes its server down must not do so for ever.
const MAX_ATTEMPTS = 3;
// A sandbox also dies when a service manager stops all of the server's processes at once.
const WORTH_ANOTHER_ATTEMPT = ['interrupted', 'crashed'];

async function render(services, { id }) {
  const { db, clock, log } = services;
  let job = await claimJob(db, id, new Date(clock.now()));
  if (!job) return;
  const report = async (changes) => void (job = (await changeJob(services, job, changes)) ?? job);
  const showLife = () => markAlive(db, id, new Date(clock.now())).catch((error) => log.warn({ error }, 'no heartbeat'));
  const heartbeat = setInterval(showLife, SILENT_IS_DEAD_MS / 3);
  try {
    await announce(services, db, job);
    await report(job.attempts > MAX_ATTEMPTS ? failure('crashed') : await convert(services, job, report));
  } catch (error) {
    const { code, reason = code } = toProblem(error, log);
    if (WORTH_ANOTHER_ATTEMPT.includes(reason)) return void (await queueAgain(services, job));
    // The password was not found wrong, so it must not count towards a lock-out.
    if (job.sealedPassword) await refundTry(db, job);
    await report(failure(reason));
  } finally {
    clearInterval(heartbeat);
  }
}

export async function startConverting(services) {
  const concurrency = services.settings.conversionWorkers;
  if (concurrency === 0) return;
  prepareSpares(services);
  await runTasks(services, { render }, { concurrency });
  // Runs before the workers are waited for, so their jobs go back in the queue at once.
  services.onStop(() => closeSandboxes(services));
}
