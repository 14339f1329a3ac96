import { CellFault, readCell } from './cells.js';

const MOST_REMEMBERED = 20_000;

/** Reads a column's cells. Units, titles and blanks repeat, and are read once. */
function columnReader(field, { index }, region) {
  const known = new Map();
  return (cells) => {
    const raw = cells[index] ?? '';
    const value = known.get(raw) ?? readCell(field, raw, region);
    if (known.size < MOST_REMEMBERED) known.set(raw, value);
    return value;
  };
}

function toChanges({ unit, ...fields }) {
  for (const field of ['phones', 'mobiles'].filter((name) => fields[name])) {
    const extension = fields[field].find((phone) => phone.extension)?.extension;
    if (extension) fields.extension ||= extension;
    fields[field] = fields[field].map((phone) => phone.number);
  }
  return fields;
}

/** Each row as `{number, unitPath, changes}`. A field whose column the file lacks is not among the changes. */
export function readRows({ columns, headings, rows }, region, faults) {
  const readers = Object.keys(columns).map((field) => [field, columnReader(field, columns[field], region)]);
  const read = [];
  for (const { number, cells } of rows) {
    const fields = {};
    for (const [field, readFrom] of readers) {
      try {
        fields[field] = readFrom(cells);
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
  }
  faults.throwIfAny();
  return read;
}
