const JOB = `id, user_id AS "userId", session_id AS "sessionId", file_id AS "fileId", file_version AS "fileVersion",
  status, error, revision, attempts, page_count AS "pageCount", tries_left AS "triesLeft", fingerprint,
  blob_id AS "blobId", sealed_password AS "sealedPassword", sealed_first_page IS NOT NULL AS "hasFirstPage",
  sealed_entries IS NOT NULL AS "isArchive", created_at AS "createdAt", alive_at AS "aliveAt", expires_at AS "expiresAt"`;

const CHANGEABLE = {
  status: 'status',
  error: 'error',
  sessionId: 'session_id',
  attempts: 'attempts',
  pageCount: 'page_count',
  triesLeft: 'tries_left',
  fingerprint: 'fingerprint',
  blobId: 'blob_id',
  sealedFirstPage: 'sealed_first_page',
  sealedEntries: 'sealed_entries',
  sealedPassword: 'sealed_password',
};

export const insertJob = (db, { id, userId, sessionId, fileId, fileVersion, now, expiresAt }) =>
  db.row(
    `INSERT INTO render_jobs (id, user_id, session_id, file_id, file_version, status, alive_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, 'queued', $6, $7) RETURNING ${JOB}`,
    [id, userId, sessionId, fileId, fileVersion, now, expiresAt],
  );

export const selectJob = (db, id, userId, now) =>
  db.row(`SELECT ${JOB} FROM render_jobs WHERE id = $1 AND user_id = $2 AND expires_at > $3`, [id, userId, now]);

/** A person's jobs that are under way, and those for this file that are ready. */
export const selectCurrentJobs = (db, userId, fileId, livingUntil) =>
  db.rows(
    `SELECT ${JOB} FROM render_jobs WHERE user_id = $1 AND expires_at > $3
     AND (status IN ('queued', 'converting') OR status = 'ready' AND file_id = $2)`,
    [userId, fileId, livingUntil],
  );

export const claimJob = (db, id, now) =>
  db.row(
    `UPDATE render_jobs SET status = 'converting', attempts = attempts + 1, revision = revision + 1, alive_at = $2
     WHERE id = $1 AND status = 'queued' RETURNING ${JOB}`,
    [id, now],
  );

/** The changed job, or nothing if it had moved on from this revision. */
export function updateJob(db, { id, revision }, changes, now) {
  const assignments = Object.keys(changes).map((field, index) => `${CHANGEABLE[field]} = $${index + 4}`);
  return db.row(
    `UPDATE render_jobs SET ${assignments}, revision = revision + 1, alive_at = $3
     WHERE id = $1 AND revision = $2 RETURNING ${JOB}`,
    [id, revision, now, ...Object.values(changes)],
  );
}

export const markAlive = (db, id, now) => db.query('UPDATE render_jobs SET alive_at = $2 WHERE id = $1', [id, now]);

export const selectFirstPage = (db, id) =>
  db.row('SELECT sealed_first_page AS sealed FROM render_jobs WHERE id = $1', [id]);

export const selectEntries = (db, id) => db.row('SELECT sealed_entries AS sealed FROM render_jobs WHERE id = $1', [id]);

export const selectTries = (db, { userId, fingerprint }, now) =>
  db.row('SELECT used FROM password_tries WHERE user_id = $1 AND fingerprint = $2 AND expires_at > $3', [
    userId,
    fingerprint,
    now,
  ]);

/** Uses up one try, or gives nothing if none is left. */
export const spendTry = (db, { userId, fingerprint }, { allowed, now, expiresAt }) =>
  db.row(
    `INSERT INTO password_tries AS tries VALUES ($1, $2, 1, $5) ON CONFLICT (user_id, fingerprint)
     DO UPDATE SET used = CASE WHEN tries.expires_at > $4 THEN tries.used + 1 ELSE 1 END, expires_at = $5
     WHERE tries.used < $3 OR tries.expires_at <= $4 RETURNING used`,
    [userId, fingerprint, allowed, now, expiresAt],
  );

export const refundTry = (db, { userId, fingerprint }) =>
  db.query('UPDATE password_tries SET used = used - 1 WHERE user_id = $1 AND fingerprint = $2 AND used > 0', [
    userId,
    fingerprint,
  ]);

export const deleteTries = (db, { userId, fingerprint }) =>
  db.query('DELETE FROM password_tries WHERE user_id = $1 AND fingerprint = $2', [userId, fingerprint]);

export async function deleteExpired(db, now) {
  await db.query('DELETE FROM render_jobs WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM password_tries WHERE expires_at <= $1', [now]);
}
