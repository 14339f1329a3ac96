import { limits } from '@inro/rules/limits.js';
import { parsePhone } from '@inro/rules/phones.js';
import { notAPhoneNumber } from '../personRecord.js';
import { MOST_PHONES, personSchema, unitSchema } from '../schemas.js';
import { toSearchable } from '../searchText.js';
import { REQUIRED_FIELDS } from './columns.js';

const LONGEST_CELL = 5000;
const QUOTED_CHARACTERS = 60;
const STATUSES = new Map(
  Object.entries({ '': 'active', active: 'active', 在籍: 'active', left: 'left', 退職: 'left' }),
);

const NOTHING = /^(?:[\p{Pd}ーｰ−]+|n\/a|null|none|なし|無し)$/iu;
const NOT_TEXT = /[\ufffd\p{Cc}]/u;
const FORMULA_ERROR = /^#(?:N\/A|[A-Z/0]+[!?])$/;
const WITH_EXPONENT = /^(\d)[.,](\d+)E\+(\d+)$/i;
const FORMATTED_AS_AMOUNT = /^(\d+|\d{1,3}(?:[,. ]\d{3})+)(?:[.,]00?)?$/;
const BETWEEN_NUMBERS = /[,;/、]| (?=\+)/;
const LONG_ENOUGH_ALONE = /(?:\d\D*){9}/;

export class CellFault extends Error {}

const shortened = (cell) => (cell.length > QUOTED_CHARACTERS ? `${cell.slice(0, QUOTED_CHARACTERS)}…` : cell);

const refusal = (cell, why) => new CellFault(`"${shortened(cell).replace(/\p{Cc}/gu, '\ufffd')}" ${why}`);

function checked(schema, cell) {
  const { data, error } = schema.safeParse(cell);
  if (error) throw refusal(cell, `is not accepted (${error.issues[0].message})`);
  return data;
}

/** Undoes what a spreadsheet does to digits that it takes for a quantity. */
function asCode(cell) {
  const plain = cell.normalize('NFKC');
  const [, first, rest, exponent] = WITH_EXPONENT.exec(plain) ?? [];
  if (exponent && rest.length === Number(exponent)) return first + rest;
  if (exponent) throw refusal(cell, 'may have lost digits. Format the column as text');
  return /^nan$/i.test(plain) ? '' : (FORMATTED_AS_AMOUNT.exec(plain)?.[1].replace(/\D/g, '') ?? plain);
}

function readUnitPath(cell) {
  const names = cell.split(/[/／]/).filter((name) => name.trim());
  if (names.length === 0) throw refusal(cell, 'names no unit');
  if (names.length > limits.unitDepth) throw refusal(cell, `is more than ${limits.unitDepth} levels deep`);
  return names.map((name) => checked(unitSchema.shape.name, name));
}

function readPhones(cell, region) {
  const digits = asCode(cell);
  // A slash also stands within one number, as in 030/1234567.
  const parts = digits.split(BETWEEN_NUMBERS).filter((part) => part.trim());
  const texts = parts.every((part) => LONG_ENOUGH_ALONE.test(part)) ? parts : [digits];
  if (texts.length > MOST_PHONES) throw refusal(cell, `holds more than ${MOST_PHONES} numbers`);
  return texts.map((text) => {
    const phone = parsePhone(text, region);
    if (!phone) throw new CellFault(notAPhoneNumber(shortened(text.trim())));
    return phone;
  });
}

function readStatus(cell) {
  const status = STATUSES.get(toSearchable(cell));
  if (!status) throw refusal(cell, 'is neither active (在籍) nor left (退職)');
  return status;
}

const READERS = {
  unit: readUnitPath,
  phones: readPhones,
  mobiles: readPhones,
  status: readStatus,
  employeeId: (cell) => checked(personSchema.shape.employeeId, asCode(cell)),
  extension: (cell) => checked(personSchema.shape.extension, asCode(cell)),
  email: (cell) => checked(personSchema.shape.email, cell.normalize('NFKC')),
};

/** The value of a field from its cell. Throws a CellFault that says what is wrong. */
export function readCell(field, raw, region) {
  if (raw.length > LONGEST_CELL) throw refusal(raw, 'is too long. Is a quotation mark missing?');
  const lineBreak = READERS[field] === readPhones ? ';' : ' ';
  // The ideographic space between a family and a given name stays.
  const cell = raw
    .trim()
    .replace(/[^\S\u3000]+/g, (gap) => (gap.includes('\n') ? lineBreak : ' '))
    .replace(/^="(.*)"$/, '$1');
  if (NOT_TEXT.test(cell)) throw refusal(cell, "holds a character that is not text. Check the file's encoding");
  if (FORMULA_ERROR.test(cell)) throw refusal(cell, 'is the error of a formula');
  const isRequired = REQUIRED_FIELDS.includes(field);
  if (isRequired && !cell) throw new CellFault('the cell is empty');
  const value = !isRequired && NOTHING.test(cell) ? '' : cell;
  return READERS[field]?.(value, region) ?? checked(personSchema.shape[field], value);
}
