import { setImmediate as letOthersRun } from 'node:timers/promises';
import { limits } from '@inro/rules/limits.js';
import { parsePhone } from '@inro/rules/phones.js';
import { notAPhoneNumber } from '../people.js';
import { MOST_PHONES, personSchema, unitSchema } from '../schemas.js';
import { nameKey } from '../unitTree.js';
import { REQUIRED_FIELDS } from './columns.js';

const ROWS_AT_A_STRETCH = 500;
const QUOTED_CHARACTERS = 60;
const STATUSES = new Map(
  Object.entries({ '': 'active', active: 'active', 在籍: 'active', left: 'left', 退職: 'left' }),
);
const NOTHING = /^(?:[\p{Pd}ーｰ−]+|#?n\/a|null|none|なし|無し)$/iu;
const NOT_IN_A_DIRECTORY = /[\ufffd\p{Cc}‚ƒ†‡ˆ‰‹›˜]/u;
const BETWEEN_NUMBERS = /[,;/、，；／]| (?=\+)/;
const LONG_ENOUGH_ALONE = /(?:\d\D*){9}/;

class CellFault extends Error {}

const quoted = (cell) => (cell.length > QUOTED_CHARACTERS ? `${cell.slice(0, QUOTED_CHARACTERS)}…` : cell);

function checked(schema, cell) {
  const { data, error } = schema.safeParse(cell);
  if (error) throw new CellFault(`"${quoted(cell)}" is not accepted (${error.issues[0].message})`);
  return data;
}

function readUnitPath(cell) {
  const names = cell.split(/[/／]/).filter((name) => name.trim());
  if (names.length === 0) throw new CellFault('the cell names no unit');
  if (names.length > limits.unitDepth) throw new CellFault(`units go at most ${limits.unitDepth} levels deep`);
  return names.map((name) => checked(unitSchema.shape.name, name));
}

function readPhones(cell, region) {
  if (!cell) return [];
  // A slash also stands within one number, as in 030/1234567.
  const parts = cell.split(BETWEEN_NUMBERS).filter((part) => part.trim());
  const texts = parts.every((part) => LONG_ENOUGH_ALONE.test(part.normalize('NFKC'))) ? parts : [cell];
  if (texts.length > MOST_PHONES) throw new CellFault(`a cell may hold ${MOST_PHONES} numbers`);
  return texts.map((text) => {
    const phone = parsePhone(text, region);
    if (!phone) throw new CellFault(notAPhoneNumber(quoted(text.trim())));
    return phone;
  });
}

function readStatus(cell) {
  const status = STATUSES.get(nameKey(cell));
  if (!status) throw new CellFault(`"${quoted(cell)}" is neither active (在籍) nor left (退職)`);
  return status;
}

const halfWidth = (field) => (cell) => checked(personSchema.shape[field], cell.normalize('NFKC'));

const READERS = {
  unit: readUnitPath,
  phones: readPhones,
  mobiles: readPhones,
  status: readStatus,
  employeeId: halfWidth('employeeId'),
  extension: halfWidth('extension'),
  email: halfWidth('email'),
};

function readCell(field, raw, region) {
  const isPhones = READERS[field] === readPhones;
  const tidy = raw
    .trim()
    .replace(/[^\S\u3000]+/g, (gap) => (isPhones && gap.includes('\n') ? ';' : ' '))
    .replace(/^(\d+)[.,]0{1,2}$|^="(.*)"$/, '$1$2');
  if (NOT_IN_A_DIRECTORY.test(tidy)) {
    throw new CellFault(`"${quoted(tidy)}" is garbled. Name the file's encoding, such as cp932, or save it as xlsx`);
  }
  const isRequired = REQUIRED_FIELDS.includes(field);
  if (isRequired && !tidy) throw new CellFault('the cell is empty');
  const cell = !isRequired && NOTHING.test(tidy) ? '' : tidy;
  return READERS[field]?.(cell, region) ?? checked(personSchema.shape[field], cell);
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
