export const selectUnits = (db, tenantId) =>
  db.rows(
    `SELECT id, tenant_id AS "tenantId", parent_id AS "parentId", name, sort_order AS "sortOrder"
     FROM org_units WHERE tenant_id = $1 ORDER BY sort_order, name, id`,
    [tenantId],
  );

export const saveUnits = (db, units) =>
  db.query(
    `INSERT INTO org_units (id, tenant_id, parent_id, name, sort_order)
     SELECT * FROM json_to_recordset($1) unit (id text, "tenantId" text, "parentId" text, name text, "sortOrder" int)
     ON CONFLICT (id) DO UPDATE SET parent_id = excluded.parent_id, name = excluded.name, sort_order = excluded.sort_order`,
    [JSON.stringify(units)],
  );

export const deleteUnit = (db, id) => db.query('DELETE FROM org_units WHERE id = $1', [id]);
