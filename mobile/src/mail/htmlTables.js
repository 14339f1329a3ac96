import { DomUtils } from 'htmlparser2';

const MOST_COLUMNS = 50;

const wordsIn = (cell) => DomUtils.textContent(cell).replace(/\s+/g, ' ').trim();

const holds = (node, tag) => DomUtils.existsOne(({ name }) => name === tag, node.children);

const isFilled = (cell) => wordsIn(cell) !== '' || holds(cell, 'img');

/** Each cell with its `column` and `span`, by row. */
function placeCells(rows) {
  const coveredUntil = [];
  return rows.map((cells, row) => {
    let next = 0;
    return cells.map((cell) => {
      while (coveredUntil[next] > row) next += 1;
      const column = next;
      const span = Math.max(1, Math.min(parseInt(cell.attribs.colspan) || 1, MOST_COLUMNS - column));
      for (; next < column + span; next += 1)
        coveredUntil[next] = next < MOST_COLUMNS && row + Number(cell.attribs.rowspan);
      return { cell, column, span, words: wordsIn(cell) };
    });
  });
}

/**
 * The filled cells of a table of data, by row: one that has words side by side in most of its rows. Newsletters use
 * tables for layout, often with empty cells as margins; those give null, and are stacked.
 */
export function dataRowsOf(table) {
  if (table.attribs.role || holds(table, 'table')) return null;
  const all = DomUtils.getElementsByTagName('tr', table).map((row) =>
    row.children.filter(({ name }) => name === 'td' || name === 'th'),
  );
  if (all.some((cells) => cells.length > MOST_COLUMNS)) return null;
  const rows = placeCells(all)
    .map((cells) => cells.filter(({ cell }) => isFilled(cell)))
    .filter((cells) => cells.length > 0);
  const sideBySide = rows.filter((cells) => cells.filter(({ words }) => words).length > 1).length;
  const isRuled = parseInt(table.attribs.border) > 0;
  const isData = isRuled ? sideBySide > 0 : rows.length > 1 && sideBySide >= rows.length / 2;
  return isData ? rows : null;
}
