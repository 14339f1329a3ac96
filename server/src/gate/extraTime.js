import { id, instant } from '@inro/rules/fields.js';
import { DAY, limits } from '@inro/rules/limits.js';
import { z } from 'zod';
import { recordAudit } from '../audit/index.js';
import { findUsers } from '../auth/index.js';
import { decodeCursor, toPage } from '../platform/paging.js';
import { found, validate } from '../platform/problem.js';
import { announceAccessChange } from '../tenants/index.js';
import { deleteExtraTime, selectRunningExtraTime, upsertExtraTime } from './extraTimeSql.js';

const grantSchema = (now) =>
  z.strictObject({
    until: instant.pipe(
      z
        .date()
        .min(now, 'Must be in the future')
        .max(now + limits.extraTimeMs, `Must be within ${limits.extraTimeMs / DAY} days`),
    ),
  });

const changeExtraTime = (services, by, action, grant, store) =>
  services.db.transaction(async (tx) => {
    const tenantId = by.tenant.id;
    found((await findUsers(tx, tenantId, [grant.userId]))[0]);
    await store(tx, tenantId, grant);
    await recordAudit(tx, by, action, grant);
    // For the whole company, because the gate keeps all its grants with it.
    await announceAccessChange(services, tx, { tenantId });
  });

/** Lets one person work from now until `until`, whatever the usage hours say. */
export async function grantExtraTime(services, by, userId, input) {
  const grant = { userId, ...validate(grantSchema(services.clock.now()), input) };
  await changeExtraTime(services, by, 'extraTime.granted', grant, upsertExtraTime);
  return grant;
}

export const revokeExtraTime = (services, by, userId) =>
  changeExtraTime(services, by, 'extraTime.revoked', { userId }, deleteExtraTime);

export async function listExtraTime({ db, clock }, { tenant }, cursor) {
  const rows = await selectRunningExtraTime(db, tenant.id, new Date(clock.now()), decodeCursor(cursor, id));
  return toPage(rows, ({ userId }) => userId);
}
