import { limits } from '@inro/rules/limits.js';
import { Problem } from '../../platform/problem.js';

const ROWS_IN_A_SHEET = 2 ** 20;

/** Takes a file's rows in turn, and keeps those below the header that hold anything, each with its number. */
export function createTable({ rowIndex, columns }) {
  const table = { columns, headings: [], rows: [], rowsRead: 0, addRow };

  function addRow(cells) {
    const index = table.rowsRead++;
    if (index === rowIndex) table.headings = cells;
    // Printed lists repeat their header on each page.
    const holdsSomething = cells.some((cell, column) => cell.trim() && cell !== table.headings[column]);
    if (index > rowIndex && holdsSomething) table.rows.push({ number: index + 1, cells });
    if (table.rows.length > limits.importRows || index >= ROWS_IN_A_SHEET) {
      throw new Problem('too_large', { message: `A file may have ${limits.importRows.toLocaleString('en')} rows.` });
    }
  }

  return table;
}
