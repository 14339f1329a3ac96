import { parentPort, workerData } from 'node:worker_threads';
import { limits } from '@inro/rules/limits.js';
import { BlobWriter, Uint8ArrayReader, ZipReader, ZipWriter } from '@zip.js/zip.js';
import readExcelFile from 'read-excel-file/universal';

const MOST_UNPACKED_BYTES = 8 * limits.importBytes;

/** The reader takes a formula's error for an empty cell, which would erase a stored value. So errors become text. */
async function withErrorsAsText(parts) {
  const workbook = new ZipWriter(new BlobWriter(), { level: 0 });
  for (const part of parts) {
    const xml = Buffer.from(await part.arrayBuffer()).toString('latin1');
    await workbook.add(
      part.filename,
      new Uint8ArrayReader(Buffer.from(xml.replaceAll(' t="e"', ' t="str"'), 'latin1')),
    );
  }
  return workbook.close();
}

const entries = await new ZipReader(new Uint8ArrayReader(workerData)).getEntries();
const parts = entries.filter((entry) => /\.(xml|rels)$/.test(entry.filename));
if (parts.reduce((sum, part) => sum + part.uncompressedSize, 0) > MOST_UNPACKED_BYTES)
  throw new RangeError('Too large');

const toText = (cells) => cells.map((cell) => String(cell ?? ''));
const sheets = await readExcelFile(await withErrorsAsText(parts));
parentPort.postMessage(sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map(toText) })));
