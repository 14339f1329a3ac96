import { limits } from '@inro/rules/limits.js';
import { recordAudit } from '../../audit/index.js';
import { Problem } from '../../platform/problem.js';
import { followPeople } from '../accounts.js';
import { blankPerson, withChanges } from '../people.js';
import { refreshStatistics, savePeople, selectEveryone } from '../peopleSql.js';
import { withSearchFields } from '../searchText.js';
import { saveUnits, selectUnits } from '../unitsSql.js';
import { changeDirectory } from '../versionSql.js';
import { readCsv } from './csv.js';
import { collectFaults, unreadableFile } from './faults.js';
import { matchPeople, placeInUnits } from './matching.js';
import { readRows } from './rows.js';
import { isWorkbook, readWorkbook } from './workbook.js';

const PEOPLE_PER_STATEMENT = 2000;
const ROLL_BACK = Symbol('dry run');

async function readTable(bytes, encoding) {
  if (bytes.length > limits.importBytes) {
    throw new Problem('too_large', { message: `A file may have ${limits.importBytes / 2 ** 20} MB.` });
  }
  const table = await (isWorkbook(bytes) ? readWorkbook(bytes) : readCsv(bytes, encoding));
  if (table.rows.length === 0) throw unreadableFile('The file lists nobody below its header.');
  return table;
}

function ignoredHeadings({ columns, headings }) {
  const used = Object.values(columns).map((column) => column.index);
  return headings.filter((heading, index) => heading.trim() && !used.includes(index));
}

/** What to write, as `{before, after}` for each person who is new or differs. */
function planEdits(rows, matches, tenant) {
  return rows.flatMap((row) => {
    const before = matches.get(row) ?? blankPerson(tenant);
    const after = withChanges(before, { mobiles: before.mobiles, ...row.changes }, tenant);
    const isSame = Object.keys(before).every((field) => String(before[field]) === String(after[field]));
    return isSame ? [] : { before, after };
  });
}

async function write(tx, units, people) {
  const isLarge = people.length > PEOPLE_PER_STATEMENT;
  await saveUnits(tx, units);
  if (isLarge) await refreshStatistics(tx);
  // Each batch is prepared while the database stores the one before.
  let storing;
  for (let start = 0; start < people.length; start += PEOPLE_PER_STATEMENT) {
    const batch = people.slice(start, start + PEOPLE_PER_STATEMENT).map(withSearchFields);
    await storing;
    storing = savePeople(tx, batch);
  }
  await storing;
  if (isLarge) await refreshStatistics(tx);
}

async function apply(services, tx, by, { rows, faults, markMissingLeft }) {
  const { tenant } = by;
  const units = placeInUnits(rows, await selectUnits(tx, tenant.id), tenant.id);
  const { matches, missing } = matchPeople(rows, await selectEveryone(tx, tenant.id), faults);
  const absent = missing.filter((person) => person.status === 'active');
  const listed = planEdits(rows, matches, tenant);
  const leaving = markMissingLeft ? absent.map((before) => ({ before, after: { ...before, status: 'left' } })) : [];
  const edits = listed.concat(leaving);

  await write(
    tx,
    units,
    edits.map((edit) => edit.after),
  );
  const accounts = await followPeople(services, tx, by, edits.flatMap(Object.values));
  const added = rows.length - matches.size;
  const counts = {
    added,
    changed: listed.length - added,
    unchanged: rows.length - listed.length,
    missing: absent.length,
    markedLeft: leaving.length,
    unitsAdded: units.length,
  };
  await recordAudit(tx, by, 'directory.imported', counts);
  return { ...counts, accounts };
}

/** Imports a CSV or xlsx file, all of it or none. A dry run does the same work and then rolls it back. */
export async function importDirectory(services, by, bytes, { dryRun = false, markMissingLeft, encoding } = {}) {
  const table = await readTable(bytes, encoding);
  const faults = collectFaults(table.columns);
  const rows = await readRows(table, by.tenant.region, faults);
  let outcome;
  await changeDirectory(services.db, by.tenant.id, async (tx) => {
    outcome = await apply(services, tx, by, { rows, faults, markMissingLeft });
    if (dryRun) throw ROLL_BACK;
  }).catch((error) => {
    if (error !== ROLL_BACK) throw error;
  });
  return { dryRun, ...outcome, ...table.source, ignoredColumns: ignoredHeadings(table) };
}
