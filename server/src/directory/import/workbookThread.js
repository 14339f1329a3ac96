import { parentPort, workerData } from 'node:worker_threads';
import { limits } from '@inro/rules/limits.js';
import { BlobReader, ZipReader } from '@zip.js/zip.js';
// This build unpacks no more than the size that an entry declares, which is checked first.
import readExcelFile from 'read-excel-file/universal';

const MOST_UNPACKED_BYTES = 8 * limits.importBytes;

const file = new Blob([workerData]);
const entries = await new ZipReader(new BlobReader(file)).getEntries();
if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MOST_UNPACKED_BYTES)
  throw new RangeError('Too large');

const toText = (cells) => cells.map((cell) => String(cell ?? ''));
const sheets = await readExcelFile(file);
parentPort.postMessage(sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map(toText) })));
