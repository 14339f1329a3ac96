import { prepared } from '../platform/database.js';

const VERSION = prepared('SELECT version FROM directory_versions WHERE tenant_id = $1');

export const directoryVersion = async (db, tenantId) => (await db.row(VERSION, [tenantId]))?.version ?? 0;

/** Runs `work(tx)` while no other change to this company's directory can. */
export const changeDirectory = (db, tenantId, work) =>
  db.transaction(async (tx) => {
    await tx.query(
      `INSERT INTO directory_versions VALUES ($1, 1)
       ON CONFLICT (tenant_id) DO UPDATE SET version = directory_versions.version + 1`,
      [tenantId],
    );
    return work(tx);
  });

/** Runs `read(tx, version)` on one version of the directory, whatever is committed meanwhile. */
export const readDirectory = (db, tenantId, read) =>
  db.transaction(async (tx) => {
    await tx.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    return read(tx, await directoryVersion(tx, tenantId));
  });
