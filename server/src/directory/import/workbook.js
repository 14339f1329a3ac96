import { limits } from '@inro/rules/limits.js';
import { BlobWriter, Uint8ArrayReader, ZipReader, ZipWriter } from '@zip.js/zip.js';
import readExcelFile from 'read-excel-file/universal';
import { Problem } from '../../platform/problem.js';
import { bestOf, checkHeader, likeliestHeader } from './columns.js';
import { unreadableFile } from './faults.js';
import { tableOf } from './table.js';

const MOST_UNPACKED_BYTES = 8 * limits.importBytes;

const MOST_CELLS = 100 * limits.importRows;

export const isWorkbook = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

const columnNumber = (letters) => [...letters].reduce((number, letter) => 26 * number + parseInt(letter, 36) - 9, 0);

/** The reader fills in every cell up to the last value, and one stray value can make that billions. */
function checkExtent(xml) {
  let [lastColumn, lastRow] = ['A', 0];
  for (const [, column, row] of xml.matchAll(/ r="([A-Z]{1,3})(\d+)"[^<>]*(?<!\/)>/g)) {
    if (column.padStart(3) > lastColumn.padStart(3)) lastColumn = column;
    lastRow = row;
  }
  if (columnNumber(lastColumn) * lastRow > MOST_CELLS) {
    throw unreadableFile(
      `A sheet has values as far as column ${lastColumn} and row ${lastRow}. Delete those outside the list.`,
    );
  }
}

/** The reader takes a formula's error for an empty cell, which would erase a stored value. So errors become text. */
async function withErrorsAsText(parts) {
  const workbook = new ZipWriter(new BlobWriter(), { level: 0 });
  for (const part of parts) {
    const xml = Buffer.from(await part.arrayBuffer()).toString('latin1');
    checkExtent(xml);
    await workbook.add(
      part.filename,
      new Uint8ArrayReader(Buffer.from(xml.replaceAll(' t="e"', ' t="str"'), 'latin1')),
    );
  }
  return workbook.close();
}

async function readSheets(bytes) {
  const entries = await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries();
  const parts = entries.filter((entry) => /\.(xml|rels)$/.test(entry.filename));
  const unpackedBytes = parts.reduce((sum, part) => sum + part.uncompressedSize, 0);
  if (unpackedBytes > MOST_UNPACKED_BYTES) throw new RangeError('Too large');
  return (await readExcelFile(await withErrorsAsText(parts))).map(({ sheet, data }) => {
    const rows = data.map((cells) => cells.map((cell) => String(cell ?? '')));
    return { name: sheet, rows, ...likeliestHeader(rows) };
  });
}

/** The table on the one sheet of a workbook that has a header. */
export async function readWorkbook(bytes) {
  const sheets = await readSheets(bytes).catch((error) => {
    if (error instanceof Problem) throw error;
    throw unreadableFile('This workbook is damaged, too large or not xlsx. Save the sheet of people as CSV.');
  });
  const names = sheets.filter((sheet) => sheet.isComplete).map((sheet) => sheet.name);
  if (names.length > 1) throw unreadableFile(`Several sheets list people (${names.join(', ')}). Keep one of them.`);
  const sheet = bestOf(sheets);
  checkHeader(sheet);
  return { ...tableOf(sheet.rows, sheet), source: { sheet: sheet.name } };
}
