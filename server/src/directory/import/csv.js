import { finished } from 'node:stream/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { parse as createParser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { decodeText } from '../../platform/text.js';
import { bestOf, checkHeader, HEADER_WITHIN_ROWS, likeliestHeader } from './columns.js';
import { unreadableFile } from './faults.js';
import { createTable } from './table.js';

const SEPARATORS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 128 * 1024;
const AS_PEOPLE_SAVE = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** A CSV file's table, read with the separator under which it has a header. */
export async function readCsv(bytes, encoding) {
  const decoded = decodeText(bytes, encoding);
  if (!decoded && encoding) throw unreadableFile(`The encoding ${encoding} is unknown. Try utf-8, cp932 or cp1252.`);
  if (!decoded) throw unreadableFile('This is neither a CSV nor an xlsx file. Save it as one, without a password.');
  const text = Buffer.from(decoded.text);

  const firstRows = { ...AS_PEOPLE_SAVE, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
  const start = text.subarray(0, CHUNK_BYTES);
  const header = bestOf(
    SEPARATORS.map((delimiter) => ({ delimiter, ...likeliestHeader(parse(start, { ...firstRows, delimiter })) })),
  );
  checkHeader(header);

  const table = createTable(header);
  const parser = createParser({ ...AS_PEOPLE_SAVE, delimiter: header.delimiter, on_record: table.addRow });
  const failure = finished(parser.resume()).catch((error) => error);
  for (let offset = 0; offset < text.length && !parser.destroyed; offset += CHUNK_BYTES) {
    parser.write(text.subarray(offset, offset + CHUNK_BYTES));
    await letOthersRun();
  }
  parser.end();
  const error = await failure;
  if (error?.code === 'CSV_QUOTE_NOT_CLOSED') {
    throw unreadableFile(`Row ${table.rowsRead + 1}, column ${error.index + 1}: a quotation mark is never closed.`);
  }
  if (error) throw error;
  return { ...table, source: { encoding: decoded.encoding } };
}
