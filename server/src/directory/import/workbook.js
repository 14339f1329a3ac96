import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { limits } from '@inro/rules/limits.js';
import pLimit from 'p-limit';
import { bestOf, checkHeader, likeliestHeader } from './columns.js';
import { unreadableFile } from './faults.js';
import { createTable } from './table.js';

// A sheet at the limit of rows needs over a third of this.
const HEAP_MB = 1536;

const oneAtATime = pLimit(1);

export const isWorkbook = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

// On a thread with capped memory and time, since a small file can describe billions of cells.
async function readSheets(bytes) {
  const worker = new Worker(new URL('workbookThread.js', import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    return (await once(worker, 'message', { signal: AbortSignal.timeout(limits.conversionMs) }))[0];
  } catch {
    throw unreadableFile('This workbook is damaged, too large or not xlsx. Save the sheet of people as CSV.');
  } finally {
    await worker.terminate();
  }
}

/** The table on the one sheet of a workbook that has a header. */
export async function readWorkbook(bytes) {
  const sheets = (await oneAtATime(readSheets, bytes)).map((sheet) => ({ ...sheet, ...likeliestHeader(sheet.rows) }));
  const names = sheets.filter((sheet) => sheet.isComplete).map((sheet) => sheet.name);
  if (names.length > 1) throw unreadableFile(`Several sheets list people (${names.join(', ')}). Keep one of them.`);
  const sheet = bestOf(sheets);
  checkHeader(sheet);
  const table = createTable(sheet);
  sheet.rows.forEach(table.addRow);
  return { ...table, source: { sheet: sheet.name } };
}
