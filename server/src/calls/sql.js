import { prepared } from '../platform/database.js';

const PAUSE = prepared('SELECT paused_until FROM call_blocking_pauses WHERE user_id = $1 AND paused_until > $2');

export const selectPausedUntil = async (db, userId, now) => (await db.row(PAUSE, [userId, now]))?.paused_until ?? null;

export const savePause = (db, userId, until) =>
  db.query('INSERT INTO call_blocking_pauses VALUES ($1, $2) ON CONFLICT (user_id) DO UPDATE SET paused_until = $2', [
    userId,
    until,
  ]);

export const deleteEndedPauses = (db, now) =>
  db.query('DELETE FROM call_blocking_pauses WHERE paused_until <= $1', [now]);
