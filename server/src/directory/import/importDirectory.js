import { limits } from '@inro/rules/limits.js';
import pLimit from 'p-limit';
import { recordAudit } from '../../audit/index.js';
import { Problem } from '../../platform/problem.js';
import { perProcess } from '../../platform/process.js';
import { followEmails } from '../accounts.js';
import { refreshStatistics, saveBatch, selectEveryoneAsJson } from '../peopleSql.js';
import { saveUnits, selectUnits } from '../unitsSql.js';
import { changeDirectory } from '../versionSql.js';
import { IMPORTS_AT_ONCE, planSteps } from './planSteps.js';

const ROLL_BACK = Symbol('dry run');

// Imports wait here, where they hold no database connection.
const queueOf = perProcess(() => pLimit(IMPORTS_AT_ONCE));

async function apply(services, tx, by, request) {
  const { id, name, region } = by.tenant;
  const steps = planSteps(services, {
    ...request,
    tenant: { id, name, region },
    units: await selectUnits(tx, id),
    peopleJson: await selectEveryoneAsJson(tx, id),
  });
  const touchedEmails = [];
  for await (const { newUnits, batch, emails = [], isGrowing, counts, source } of steps) {
    if (newUnits) await saveUnits(tx, newUnits);
    if (batch) await saveBatch(tx, id, batch);
    if (isGrowing) await refreshStatistics(tx);
    touchedEmails.push(...emails);
    if (counts) {
      const accounts = await followEmails(services, tx, by, touchedEmails);
      await recordAudit(tx, by, 'directory.imported', counts);
      return { ...counts, accounts, ...source };
    }
  }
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
