import { prepared } from '../platform/database.js';
import { Problem } from '../platform/problem.js';

const FOREIGN_KEY_VIOLATION = '23503';

const CHECK_IN_OF_SESSION = prepared('SELECT checked_in_at FROM check_ins WHERE session_id = $1');

const UPSERT_CHECK_IN = prepared(
  `INSERT INTO check_ins (session_id, checked_in_at) VALUES ($1, $2)
   ON CONFLICT (session_id) DO UPDATE SET checked_in_at = $2`,
);

export const selectCheckIn = async (db, sessionId) => (await db.row(CHECK_IN_OF_SESSION, [sessionId]))?.checked_in_at;

export const upsertCheckIn = (db, sessionId, time) =>
  db.query(UPSERT_CHECK_IN, [sessionId, time]).catch((error) => {
    // The session ended after this request had passed the gate.
    throw error.code === FOREIGN_KEY_VIOLATION ? new Problem('unauthorized') : error;
  });
