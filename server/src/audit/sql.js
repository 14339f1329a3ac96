/** Notes that `by` (an actor, or `{tenant}` for the provider) did something. Details never hold content. */
export async function recordAudit(db, { tenant, user }, action, details = {}) {
  await db.query(
    `INSERT INTO audit_events (tenant_id, user_id, user_email, user_name, action, details)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [tenant.id, user?.id, user?.email, user?.displayName, action, details],
  );
}

export const selectEvents = (db, tenantId, { beforeId, action, userId, from, to }, count) =>
  db.rows(
    `SELECT id, occurred_at AS "occurredAt", action, user_id AS "userId", user_email AS "userEmail",
       user_name AS "userName", details
     FROM audit_events
     WHERE tenant_id = $1 AND ($3::text IS NULL OR starts_with(action, $3))
       AND ($2::bigint IS NULL
         OR (occurred_at, id) < (SELECT occurred_at, id FROM audit_events WHERE tenant_id = $1 AND id = $2))
       AND ($4::text IS NULL OR user_id = $4 OR details ->> 'userId' = $4)
       AND ($5::timestamptz IS NULL OR occurred_at >= $5) AND ($6::timestamptz IS NULL OR occurred_at < $6)
     ORDER BY occurred_at DESC, id DESC LIMIT $7`,
    [tenantId, beforeId, action, userId, from, to, count],
  );
