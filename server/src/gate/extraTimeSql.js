import { PAGE_FETCH } from '../platform/paging.js';

const GRANTS_OF_TENANT = 'SELECT user_id AS "userId", until FROM extra_time WHERE tenant_id = $1';

export const selectExtraTime = (db, tenantId) => db.rows(GRANTS_OF_TENANT, [tenantId]);

export const selectRunningExtraTime = (db, tenantId, now, afterUserId = '') =>
  db.rows(`${GRANTS_OF_TENANT} AND until > $2 AND user_id > $3 ORDER BY user_id LIMIT ${PAGE_FETCH}`, [
    tenantId,
    now,
    afterUserId,
  ]);

export const upsertExtraTime = (db, tenantId, { userId, until }) =>
  db.query(
    `INSERT INTO extra_time (tenant_id, user_id, until) VALUES ($1, $2, $3)
     ON CONFLICT (tenant_id, user_id) DO UPDATE SET until = $3`,
    [tenantId, userId, until],
  );

export const deleteExtraTime = (db, tenantId, { userId }) =>
  db.query('DELETE FROM extra_time WHERE tenant_id = $1 AND user_id = $2', [tenantId, userId]);

export const deleteSpentExtraTime = (db, now) => db.query('DELETE FROM extra_time WHERE until <= $1', [now]);
