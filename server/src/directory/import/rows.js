import { setImmediate as letOthersRun } from 'node:timers/promises';
import { CellFault, readCell } from './cells.js';

const ROWS_AT_A_STRETCH = 500;

function toChanges({ unit, ...fields }) {
  for (const field of ['phones', 'mobiles'].filter((name) => fields[name])) {
    const extension = fields[field].find((phone) => phone.extension)?.extension;
    if (extension) fields.extension ||= extension;
    fields[field] = fields[field].map((phone) => phone.number);
  }
  return fields;
}

/** Each row as `{number, unitPath, changes}`. A field whose column the file lacks is not among the changes. */
export async function readRows({ columns, headings, rows }, region, faults) {
  const read = [];
  for (const { number, cells } of rows) {
    const fields = {};
    for (const field in columns) {
      try {
        fields[field] = readCell(field, cells[columns[field].index] ?? '', region);
      } catch (error) {
        if (!(error instanceof CellFault)) throw error;
        faults.add(number, field, error.message);
      }
    }
    if (cells.slice(headings.length).some((cell) => cell.trim())) {
      faults.add(
        number,
        headings.length + 1,
        'the row is longer than the header. Put a value that holds the separator in quotes',
      );
    }
    read.push({ number, unitPath: fields.unit, changes: toChanges(fields) });
    if (read.length % ROWS_AT_A_STRETCH === 0) await letOthersRun();
  }
  faults.throwIfAny();
  return read;
}
