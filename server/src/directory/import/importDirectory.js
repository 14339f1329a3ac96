import { limits, MINUTE } from '@inro/rules/limits.js';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { recordAudit } from '../../audit/index.js';
import { Problem } from '../../platform/problem.js';
import { perProcess } from '../../platform/process.js';
import { followEmails } from '../accounts.js';
import { refreshStatistics, saveBatch, selectEveryoneAsJson } from '../peopleSql.js';
import { saveUnits, selectUnits } from '../unitsSql.js';
import { changeDirectory } from '../versionSql.js';

const IMPORTS_AT_ONCE = 2;
// Memory and time are capped, since a small workbook can describe billions of cells.
const HEAP_MB = 1536;
const LONGEST_PLANNING_MS = 3 * MINUTE;
const PAST_A_CAP = ['ERR_WORKER_OUT_OF_MEMORY', 'AbortError'];
// Nearly all that reading allocates dies young.
const YOUNG_HEAP_MB = 192;
const ROLL_BACK = Symbol('dry run');

// Imports wait here, where they hold no database connection.
const queueOf = perProcess(() => pLimit(IMPORTS_AT_ONCE));

const threadsOf = perProcess((services) => {
  const threads = new Piscina({
    filename: import.meta.resolve('./planThread.js'),
    name: 'planImport',
    minThreads: 0,
    maxThreads: IMPORTS_AT_ONCE,
    idleTimeout: MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB, maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
  });
  services.onStop(() => threads.destroy());
  return threads;
});

async function planOnThread(services, input) {
  const { refusal, ...plan } = await threadsOf(services)
    .run(input, { signal: AbortSignal.timeout(LONGEST_PLANNING_MS) })
    .catch((error) => {
      if (!PAST_A_CAP.includes(error.code ?? error.name)) throw error;
      throw new Problem('too_large', { message: 'This file has too many cells. Save only the people, as CSV.' });
    });
  if (refusal) throw new Problem(refusal.code, refusal);
  return plan;
}

async function write(tx, tenantId, { newUnits, batches }) {
  const isLarge = batches.length > 1;
  await saveUnits(tx, newUnits);
  if (isLarge) await refreshStatistics(tx);
  for (const batch of batches) await saveBatch(tx, tenantId, batch);
  if (isLarge) await refreshStatistics(tx);
}

async function apply(services, tx, by, request) {
  const { id, name, region } = by.tenant;
  const plan = await planOnThread(services, {
    ...request,
    tenant: { id, name, region },
    units: await selectUnits(tx, id),
    peopleJson: await selectEveryoneAsJson(tx, id),
  });
  await write(tx, id, plan);
  const accounts = await followEmails(services, tx, by, plan.emails);
  await recordAudit(tx, by, 'directory.imported', plan.counts);
  return { ...plan.counts, accounts, ...plan.source };
}

/** Imports a CSV or xlsx file, all of it or none. A dry run does the same work and then rolls it back. */
export async function importDirectory(services, by, file, { dryRun = false, markMissingLeft, encoding } = {}) {
  if (file.length > limits.importBytes) {
    throw new Problem('too_large', { message: `A file may have ${limits.importBytes / 2 ** 20} MB.` });
  }
  let report;
  await queueOf(services)(changeDirectory, services.db, by.tenant.id, async (tx) => {
    report = await apply(services, tx, by, { file, markMissingLeft, encoding });
    if (dryRun) throw ROLL_BACK;
  }).catch((error) => {
    if (error !== ROLL_BACK) throw error;
  });
  return { dryRun, ...report };
}
