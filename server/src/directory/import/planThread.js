import { Problem } from '../../platform/problem.js';
import { asBatch } from '../peopleSql.js';
import { blankPerson, withChanges } from '../personRecord.js';
import { readCsv } from './csv.js';
import { collectFaults } from './faults.js';
import { matchPeople, placeInUnits } from './matching.js';
import { readRows } from './rows.js';
import { ignoredHeadings } from './table.js';
import { isWorkbook, readWorkbook } from './workbook.js';

const PEOPLE_PER_BATCH = 2000;

/** `{before, after}` for each person who is new or differs. */
function planEdits(rows, matches, tenant) {
  return rows.flatMap((row) => {
    const before = matches.get(row) ?? blankPerson(tenant);
    const after = withChanges(before, { mobiles: before.mobiles, ...row.changes }, tenant);
    const isSame = Object.keys(before).every((field) => String(before[field]) === String(after[field]));
    return isSame ? [] : { before, after };
  });
}

const inBatches = (people) =>
  Array.from({ length: Math.ceil(people.length / PEOPLE_PER_BATCH) }, (_, index) =>
    asBatch(people.slice(index * PEOPLE_PER_BATCH, (index + 1) * PEOPLE_PER_BATCH)),
  );

async function plan({ file, encoding, markMissingLeft, tenant, units, peopleJson }) {
  const bytes = Buffer.from(file);
  const table = isWorkbook(bytes) ? await readWorkbook(bytes) : readCsv(bytes, encoding, tenant.region);
  const faults = collectFaults(table.columns);
  const rows = readRows(table, tenant.region, faults);
  const newUnits = placeInUnits(rows, units, tenant.id);
  const { matches, missing } = matchPeople(rows, JSON.parse(peopleJson), faults);

  const listed = planEdits(rows, matches, tenant);
  const absent = missing.filter((person) => person.status === 'active');
  const leaving = markMissingLeft ? absent.map((before) => ({ before, after: { ...before, status: 'left' } })) : [];
  const edits = listed.concat(leaving);
  const added = rows.length - matches.size;
  return {
    newUnits,
    batches: inBatches(edits.map((edit) => edit.after)),
    emails: [...new Set(edits.flatMap(({ before, after }) => [before.email, after.email]))],
    counts: {
      added,
      changed: listed.length - added,
      unchanged: rows.length - listed.length,
      missing: absent.length,
      markedLeft: leaving.length,
      unitsAdded: newUnits.length,
    },
    source: { ...table.source, ignoredColumns: ignoredHeadings(table) },
  };
}

/** What to write so that a directory matches a file, or a `refusal`: a Problem cannot be thrown across threads. */
export const planImport = (input) =>
  plan(input).catch((error) => {
    if (!(error instanceof Problem)) throw error;
    return { refusal: error.toJSON() };
  });
