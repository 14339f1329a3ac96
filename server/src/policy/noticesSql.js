import { PAGE_FETCH } from '../platform/paging.js';

export const upsertNotice = (db, user, { finding, platform, packages, reportedAt }) =>
  db.query(
    `INSERT INTO policy_notices (tenant_id, user_id, finding, display_name, platform, packages, reported_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, finding) DO UPDATE SET display_name = $4, platform = $5, packages = $6, reported_at = $7`,
    [user.tenantId, user.id, finding, user.displayName, platform, packages, reportedAt],
  );

export const selectNotices = (db, tenantId, before = ['infinity', '', '']) =>
  db.rows(
    `SELECT user_id AS "userId", display_name AS "displayName", finding, platform, packages,
       reported_at AS "reportedAt"
     FROM policy_notices WHERE tenant_id = $1 AND (reported_at, user_id, finding) < ($2, $3, $4)
     ORDER BY reported_at DESC, user_id DESC, finding DESC LIMIT ${PAGE_FETCH}`,
    [tenantId, ...before],
  );

export const deleteNoticesBefore = (db, time) => db.query('DELETE FROM policy_notices WHERE reported_at < $1', [time]);
