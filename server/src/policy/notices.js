import { appListFindings } from '@inro/rules/appList.js';
import { id, instant, line } from '@inro/rules/fields.js';
import { DAY } from '@inro/rules/limits.js';
import { appPackagesSchema } from '@inro/rules/policy.js';
import { z } from 'zod';
import { recordAudit } from '../audit/index.js';
import { decodeCursor, toPage } from '../platform/paging.js';
import { deleteNoticesBefore, selectNotices, upsertNotice } from './noticesSql.js';

const KEPT_MS = 30 * DAY;

export const appCheckSchema = z.strictObject({
  finding: z.enum(appListFindings),
  packages: appPackagesSchema,
  platform: line(20),
});

/** Keeps each person's latest finding of each kind. An app that the policy does not name is never stored. */
export function recordAppCheck({ db, clock }, actor, { finding, platform, packages: reported }) {
  const listed = new Set(actor.policy.appPackages);
  const packages = reported.filter((name) => listed.has(name));
  return db.transaction(async (tx) => {
    await upsertNotice(tx, actor.user, { finding, platform, packages, reportedAt: new Date(clock.now()) });
    if (finding !== 'app_check_skipped') await recordAudit(tx, actor, 'appCheck.failed', { finding, packages });
  });
}

export async function listNotices({ db }, { tenant }, cursor) {
  const rows = await selectNotices(db, tenant.id, decodeCursor(cursor, z.tuple([instant, id, id])));
  return toPage(rows, ({ reportedAt, userId, finding }) => [reportedAt, userId, finding]);
}

export const deleteOldNotices = ({ db, clock }) => deleteNoticesBefore(db, new Date(clock.now() - KEPT_MS));
