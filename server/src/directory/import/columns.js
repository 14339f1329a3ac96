import { foldForSearch } from '@inro/rules/search.js';
import { unreadableFile } from './faults.js';

/** A header is looked for in this many rows, since titles and notes may stand above it. */
export const HEADER_WITHIN_ROWS = 50;

// When a file has several headings of one field, the first named here counts.
const HEADINGS = {
  employeeId: ['id', '社員番号', 'employee id', 'employee number', '従業員番号'],
  name: ['name', '氏名', 'full name', '名前'],
  reading: ['reading', 'フリガナ', 'よみがな', '氏名カナ'],
  company: ['company', '会社名', '会社'],
  unit: ['unit', '部署', 'department', '部署名', '所属'],
  title: ['title', '役職', 'job title', 'role'],
  phones: ['phone', '電話番号', 'phone number', 'telephone', 'tel', '電話'],
  mobiles: ['mobile', '携帯電話', 'mobile phone', '携帯電話番号', '携帯番号', '携帯'],
  extension: ['extension', '内線', 'ext', '内線番号'],
  email: ['email', 'メールアドレス', 'email address', 'メール'],
  status: ['status', '状態', '在籍状況'],
};

export const REQUIRED_FIELDS = ['name', 'unit'];

const plain = (heading) => foldForSearch(heading).replace(/[^\p{L}\p{N}]/gu, '');

function columnsOf(cells) {
  const found = cells.map(plain);
  const columns = {};
  for (const [field, headings] of Object.entries(HEADINGS)) {
    const heading = headings.map(plain).find((known) => found.includes(known));
    const index = found.indexOf(heading);
    if (heading)
      columns[field] = { index, heading: cells[index].trim(), isRepeated: found.includes(heading, index + 1) };
  }
  return columns;
}

/** Of a table's first rows, the one that is most like a header: `{rowIndex, columns, known, isComplete}`. */
export function likeliestHeader(rows) {
  const candidates = rows.slice(0, HEADER_WITHIN_ROWS).map((cells, rowIndex) => {
    const columns = columnsOf(cells);
    const isComplete = REQUIRED_FIELDS.every((field) => columns[field]);
    return { rowIndex, columns, known: Object.keys(columns).length, isComplete };
  });
  return bestOf(candidates);
}

export const bestOf = (headers) =>
  headers.find((header) => header.isComplete) ??
  headers.reduce((best, header) => (header.known > best.known ? header : best), { known: 0, columns: {} });

export function checkHeader({ rowIndex, columns, known }) {
  const missing = REQUIRED_FIELDS.filter((field) => !columns[field]).map((field) => `${field} (${HEADINGS[field][1]})`);
  if (known === 0) {
    throw unreadableFile(
      `No header with the columns ${missing.join(' and ')} was found. Save the file as CSV or xlsx, or name its encoding.`,
    );
  }
  if (missing.length > 0)
    throw unreadableFile(`Row ${rowIndex + 1}: the header has no column ${missing.join(' or ')}.`);
  const repeated = Object.values(columns).find((column) => column.isRepeated);
  if (repeated) throw unreadableFile(`Row ${rowIndex + 1}: the header has the column ${repeated.heading} twice.`);
}
