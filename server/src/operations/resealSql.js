// Table and column names come from the domains' own declarations, never from a request.
const sealedByAnother = (column) => `substring(${column} FOR length($1::bytea)) <> $1`;

export const selectStalePlaces = (db, { table, column }, keyId) =>
  db.rows(`SELECT ctid AS place FROM ${table} WHERE ${sealedByAnother(column)}`, [keyId]);

export const lockStaleRow = (tx, { table, column }, keyId, place) =>
  tx.row(
    `SELECT ctid AS place, ${column} AS sealed FROM ${table} WHERE ctid = $2 AND ${sealedByAnother(column)} FOR UPDATE`,
    [keyId, place],
  );

export const replaceSealed = (tx, { table, column }, place, sealed) =>
  tx.query(`UPDATE ${table} SET ${column} = $2 WHERE ctid = $1`, [place, sealed]);
