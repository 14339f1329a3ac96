const COLUMNS = {
  id: 'id',
  tenantId: 'tenant_id',
  unitId: 'unit_id',
  employeeId: 'employee_id',
  name: 'name',
  reading: 'reading',
  company: 'company',
  title: 'title',
  phones: 'phones',
  mobiles: 'mobiles',
  extension: 'extension',
  email: 'email',
  status: 'status',
};
const PERSON = Object.entries(COLUMNS).map(([field, column]) => `${column} AS "${field}"`);
const STORED = [...Object.values(COLUMNS), 'sort_key', 'search_text'];

const UNIT_PATH = `(
  WITH RECURSIVE upward AS (
    SELECT parent_id, ARRAY[name] AS names FROM org_units WHERE id = unit_id
    UNION ALL
    SELECT parent.parent_id, parent.name || names FROM upward JOIN org_units parent ON parent.id = upward.parent_id
  ) SELECT names FROM upward WHERE parent_id IS NULL) AS "unitPath"`;

export const selectPerson = (db, tenantId, id) =>
  db.row(`SELECT ${PERSON}, ${UNIT_PATH} FROM directory_people WHERE tenant_id = $1 AND id = $2`, [tenantId, id]);

export const selectPeopleInOrder = (db, ids) =>
  db.rows(`SELECT ${PERSON} FROM directory_people WHERE id = ANY ($1) ORDER BY array_position($1, id)`, [ids]);

export const selectEveryone = (db, tenantId) =>
  db.rows(`SELECT ${PERSON} FROM directory_people WHERE tenant_id = $1 ORDER BY arrival`, [tenantId]);

export const selectRosterEntries = (db, tenantId) =>
  db.rows(
    `SELECT id, unit_id AS "unitId", title, status = 'left' AS "hasLeft", sort_key AS "sortKey", search_text AS text
     FROM directory_people WHERE tenant_id = $1 ORDER BY sort_key`,
    [tenantId],
  );

// Materialised, so that a planner without fresh statistics cannot start from the company's whole directory.
export const selectByPhone = (db, tenantId, number) =>
  db.rows(
    `WITH holders AS MATERIALIZED (SELECT * FROM directory_people WHERE phones @> ARRAY[$2])
     SELECT name, company, ${UNIT_PATH} FROM holders WHERE tenant_id = $1 AND status = 'active'`,
    [tenantId, number],
  );

export const selectPhoneHolders = (db, tenantId) =>
  db.rows(
    `SELECT name, company, unit_id AS "unitId", to_json(phones) AS phones FROM directory_people
     WHERE tenant_id = $1 AND status = 'active' AND phones <> '{}' ORDER BY unit_id, arrival`,
    [tenantId],
  );

/** The person whom each address stands for, preferring one who has not left. `personId` is null for nobody. */
export const selectEmailHolders = (db, tenantId, emails) =>
  db.rows(
    `SELECT DISTINCT ON (wanted) wanted AS email, id AS "personId", status
     FROM unnest($2::text[]) wanted LEFT JOIN directory_people ON tenant_id = $1 AND email = wanted
     ORDER BY wanted, status, arrival`,
    [tenantId, emails],
  );

export const hasPeople = async (db, unitId) =>
  Boolean(await db.row('SELECT id FROM directory_people WHERE unit_id = $1 LIMIT 1', [unitId]));

function toRecord(person) {
  const record = { sort_key: person.sortKey, search_text: person.searchText };
  for (const field in COLUMNS) record[COLUMNS[field]] = person[field];
  return record;
}

export const savePeople = (db, people) =>
  db.query(
    `INSERT INTO directory_people (${STORED}) SELECT ${STORED} FROM json_populate_recordset(NULL::directory_people, $1)
     ON CONFLICT (id) DO UPDATE SET ${STORED.slice(2).map((column) => `${column} = excluded.${column}`)}`,
    [JSON.stringify(people.map(toRecord))],
  );

export const deletePerson = (db, id) => db.query('DELETE FROM directory_people WHERE id = $1', [id]);

/** Plans made for small tables are ruinous once an import has grown them a thousandfold. */
export const refreshStatistics = (db) =>
  db.query('ANALYZE (SKIP_LOCKED) org_units, directory_people (tenant_id, email)');
