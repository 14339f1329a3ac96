import { parse } from 'csv-parse/sync';
import { bestOf, checkHeader, HEADER_WITHIN_ROWS, likeliestHeader } from './columns.js';
import { readText } from './encoding.js';
import { unreadableFile } from './faults.js';
import { ROWS_IN_A_SHEET, tableOf } from './table.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_CHARACTERS = 100_000;
const AS_PEOPLE_SAVE = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function findHeader(text) {
  const firstRows = { ...AS_PEOPLE_SAVE, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
  const start = text.slice(0, HEADER_WITHIN_CHARACTERS);
  return bestOf(
    SEPARATORS.map((delimiter) => ({ delimiter, ...likeliestHeader(parse(start, { ...firstRows, delimiter })) })),
  );
}

function splitRows(text, delimiter) {
  try {
    return parse(text, { ...AS_PEOPLE_SAVE, delimiter, to: ROWS_IN_A_SHEET + 1 });
  } catch (error) {
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    throw unreadableFile(`Row ${error.records + 1}, column ${error.index + 1}: a quotation mark is never closed.`);
  }
}

/** A CSV file's table, read with the separator under which it has a header. */
export function readCsv(bytes, namedEncoding, region) {
  const { text, encoding } = readText(bytes, namedEncoding, region);
  const header = findHeader(text);
  checkHeader(header);
  return { ...tableOf(splitRows(text, header.delimiter), header), source: { encoding } };
}
