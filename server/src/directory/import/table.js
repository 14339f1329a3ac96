import { limits } from '@inro/rules/limits.js';
import { Problem } from '../../platform/problem.js';
import { unreadableFile } from './faults.js';

export const ROWS_IN_A_SHEET = 2 ** 20;
const TOTAL = /^\s*(?:(?:grand |sub)?total\b|合計|小計|総計|以上)/i;

/** The `headings`, and the `rows` below them that list someone, each with its number in the file. */
export function tableOf(fileRows, { rowIndex, columns }) {
  const headings = fileRows[rowIndex];

  // Printed lists repeat their header on each page, and end in a total.
  function listsSomeone(cells) {
    const firstValue = cells.find((cell, column) => cell.trim() && cell !== headings[column]);
    return firstValue && (cells[columns.unit.index]?.trim() || !TOTAL.test(firstValue));
  }

  const rows = fileRows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }, index) => index > rowIndex && listsSomeone(cells));
  if (rows.length > limits.importRows || fileRows.length > ROWS_IN_A_SHEET) {
    throw new Problem('too_large', { message: `A file may have ${limits.importRows.toLocaleString('en')} rows.` });
  }
  if (rows.length === 0) throw unreadableFile('The file lists nobody below its header.');
  return { columns, headings, rows };
}

export function ignoredHeadings({ columns, headings }) {
  const used = Object.values(columns).map((column) => column.index);
  return headings.filter((heading, index) => heading.trim() && !used.includes(index));
}
