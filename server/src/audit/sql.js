/** Notes that `by` (an actor, or `{tenant}` for the provider) did something. Details never hold content. */
export async function recordAudit(db, by, action, details = {}) {
  await db.query('INSERT INTO audit_events (tenant_id, user_id, action, details) VALUES ($1, $2, $3, $4)', [
    by.tenant.id,
    by.user?.id,
    action,
    details,
  ]);
}
