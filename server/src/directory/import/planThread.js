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

function* inBatches(items) {
  for (let start = 0; start < items.length; start += PEOPLE_PER_BATCH) {
    yield items.slice(start, start + PEOPLE_PER_BATCH);
  }
}

const savingStep = (edits) => ({
  batch: asBatch(edits.map((edit) => edit.after)),
  emails: [...new Set(edits.flatMap(({ before, after }) => [before.email, after.email]))],
});

/** Steps that make a directory match a file: its `newUnits`, each `batch` of people, and last the `counts`. */
async function* plan({ file, encoding, markMissingLeft, tenant, units, peopleJson }) {
  const bytes = Buffer.from(file);
  const table = isWorkbook(bytes) ? await readWorkbook(bytes) : readCsv(bytes, encoding, tenant.region);
  const faults = collectFaults(table.columns);
  const rows = readRows(table, tenant.region, faults);
  const newUnits = placeInUnits(rows, units, tenant.id);
  const { matches, missing } = matchPeople(rows, JSON.parse(peopleJson), faults);
  const added = rows.length - matches.size;
  const isGrowing = added > PEOPLE_PER_BATCH;
  yield { newUnits, isGrowing };

  let edited = 0;
  for (const someRows of inBatches(rows)) {
    const edits = planEdits(someRows, matches, tenant);
    edited += edits.length;
    yield savingStep(edits);
  }
  const absent = missing.filter((person) => person.status === 'active');
  const leaving = markMissingLeft ? absent.map((before) => ({ before, after: { ...before, status: 'left' } })) : [];
  for (const edits of inBatches(leaving)) yield savingStep(edits);

  const counts = {
    added,
    changed: edited - added,
    unchanged: rows.length - edited,
    missing: absent.length,
    markedLeft: leaving.length,
    unitsAdded: newUnits.length,
  };
  yield { counts, isGrowing, source: { ...table.source, ignoredColumns: ignoredHeadings(table) } };
}

/** Posts each step as it is ready, so the database stores one while the next is made. */
export async function postPlan({ port, ...input }) {
  try {
    for await (const step of plan(input)) port.postMessage(step);
  } catch (error) {
    // Thrown across threads, a Problem would lose its code.
    if (!(error instanceof Problem)) throw error;
    port.postMessage({ refusal: error.toJSON() });
  }
}
