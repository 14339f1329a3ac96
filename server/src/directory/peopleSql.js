import { prepared } from '../platform/database.js';
import { searchTextOf, sortKeyOf } from './searchText.js';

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

/** As one string, which costs little to receive and to hand to a thread. */
export async function selectEveryoneAsJson(db, tenantId) {
  const { json } = await db.row(
    `SELECT json_agg(person)::text AS json
     FROM (SELECT ${PERSON} FROM directory_people WHERE tenant_id = $1 ORDER BY arrival) person`,
    [tenantId],
  );
  return json ?? '[]';
}

export const selectRosterEntries = (db, tenantId, afterVersion) =>
  db.rows(
    `SELECT id, unit_id AS "unitId", title, status = 'left' AS "hasLeft", sort_key AS "sortKey", search_text AS text
     FROM directory_people WHERE tenant_id = $1 AND version > $2 ORDER BY sort_key`,
    [tenantId, afterVersion],
  );

export const countPeople = async (db, tenantId) =>
  (await db.row('SELECT count(*)::int FROM directory_people WHERE tenant_id = $1', [tenantId])).count;

// Materialised, so that a planner without fresh statistics cannot start from the company's whole directory.
const BY_PHONE = prepared(
  `WITH holders AS MATERIALIZED (SELECT * FROM directory_people WHERE phones @> ARRAY[$2])
   SELECT name, company, ${UNIT_PATH} FROM holders WHERE tenant_id = $1 AND status = 'active'`,
);

export const selectByPhone = (db, tenantId, number) => db.rows(BY_PHONE, [tenantId, number]);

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
  const record = { sort_key: sortKeyOf(person), search_text: searchTextOf(person) };
  for (const field in COLUMNS) record[COLUMNS[field]] = person[field];
  return record;
}

/** People as `saveBatch` takes them, with what orders them and what finds them. */
export const asBatch = (people) => JSON.stringify(people.map(toRecord));

export const saveBatch = (db, tenantId, batch) =>
  db.query(
    `INSERT INTO directory_people (${STORED}, version)
     SELECT ${STORED}, (SELECT version FROM directory_versions WHERE tenant_id = $1)
     FROM json_populate_recordset(NULL::directory_people, $2)
     ON CONFLICT (id) DO UPDATE SET ${[...STORED.slice(2), 'version'].map((name) => `${name} = excluded.${name}`)}`,
    [tenantId, batch],
  );

export const deletePerson = (db, id) => db.query('DELETE FROM directory_people WHERE id = $1', [id]);

/** Plans made for small tables are ruinous once an import has grown them a thousandfold. */
export const refreshStatistics = (db) =>
  db.query('ANALYZE (SKIP_LOCKED) org_units, directory_people (tenant_id, email)');
