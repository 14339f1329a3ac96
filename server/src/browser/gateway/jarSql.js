export const selectCookies = async (db, sessionId, origin) =>
  (
    await db.rows('SELECT sealed_cookie FROM web_cookies WHERE session_id = $1 AND origin = $2', [sessionId, origin])
  ).map((row) => row.sealed_cookie);

export const upsertCookie = (db, { sessionId, origin, slot }, sealedCookie) =>
  db.query(
    `INSERT INTO web_cookies VALUES ($1, $2, $3, $4)
     ON CONFLICT (session_id, origin, slot) DO UPDATE SET sealed_cookie = $4`,
    [sessionId, origin, slot, sealedCookie],
  );

export const deleteCookie = (db, { sessionId, origin, slot }) =>
  db.query('DELETE FROM web_cookies WHERE session_id = $1 AND origin = $2 AND slot = $3', [sessionId, origin, slot]);
