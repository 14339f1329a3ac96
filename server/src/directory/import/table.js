import { limits } from '@inro/rules/limits.js';
import { Problem } from '../../platform/problem.js';

const ROWS_IN_A_SHEET = 2 ** 20;
const TOTAL = /^\s*(?:(?:grand |sub)?total\b|合計|小計|総計|以上)/i;

/** Takes a file's rows in turn, and keeps those below the header that list someone, each with its number. */
export function createTable({ rowIndex, columns }) {
  const table = { columns, headings: [], rows: [], rowsRead: 0, addRow };

  // Printed lists repeat their header on each page, and end in a total.
  function listsSomeone(cells) {
    const firstValue = cells.find((cell, column) => cell.trim() && cell !== table.headings[column]);
    return firstValue && (cells[columns.unit.index]?.trim() || !TOTAL.test(firstValue));
  }

  function addRow(cells) {
    const index = table.rowsRead++;
    if (index === rowIndex) table.headings = cells;
    if (index > rowIndex && listsSomeone(cells)) table.rows.push({ number: index + 1, cells });
    if (table.rows.length > limits.importRows || index >= ROWS_IN_A_SHEET) {
      throw new Problem('too_large', { message: `A file may have ${limits.importRows.toLocaleString('en')} rows.` });
    }
  }

  return table;
}
