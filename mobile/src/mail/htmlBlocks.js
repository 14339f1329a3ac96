import { DomUtils, parseDocument } from 'htmlparser2';
import { createTextFlow } from './textFlow.js';

const DEEPEST_INDENT = 5;
const MOST_COLUMNS = 50;

const MARKS = {
  b: { bold: true },
  strong: { bold: true },
  th: { bold: true },
  i: { italic: true },
  em: { italic: true },
  u: { line: 'underline' },
  s: { line: 'line-through' },
  strike: { line: 'line-through' },
  del: { line: 'line-through' },
  small: { variant: 'caption' },
  sub: { variant: 'meta' },
  sup: { variant: 'meta' },
  code: { fixedWidth: true },
  pre: { fixedWidth: true, keepsSpaces: true, variant: 'caption' },
  h1: { variant: 'section' },
  h2: { variant: 'section' },
  ...Object.fromEntries(['h3', 'h4', 'h5', 'h6'].map((tag) => [tag, { bold: true }])),
};

const STYLE_MARKS = {
  color: (color) => ({ color }),
  'font-weight': (weight) => ({ bold: weight === 'bold' || weight >= 600 }),
  'font-style': () => ({ italic: true }),
  'text-decoration': (line) => ({ line }),
  'text-align': (align) => ({ align }),
  'white-space': () => ({ keepsSpaces: true }),
};

function marksOf({ name, attribs }, inherited) {
  const styles = [...(attribs.style ?? '').matchAll(/([\w-]+):([^;!]+)/g)];
  const styled = styles.map(([, property, value]) => STYLE_MARKS[property]?.(value.trim()));
  return Object.assign({}, inherited, MARKS[name], attribs.href && { href: attribs.href }, ...styled);
}

function lineEndsAround(name) {
  if (/^(p|h\d|pre)$/.test(name)) return 2;
  return /^(div|ul|ol|li|blockquote|table|tr|td|th)$/.test(name) ? 1 : 0;
}

const childrenNamed = (node, pattern) => node.children.filter(({ name }) => pattern.test(name));

/** The cells of a table of data, by row. Newsletters use tables for layout; those give null, and are stacked. */
function dataRowsOf(table) {
  if (table.attribs.role || DomUtils.existsOne(({ name }) => /^(table|img)$/.test(name), table.children)) return null;
  const rows = DomUtils.getElementsByTagName('tr', table).map((row) => childrenNamed(row, /^t[dh]$/));
  const fits = rows.every((cells) => cells.length <= MOST_COLUMNS);
  const isGrid = rows.length > 1 && rows.filter((cells) => cells.length > 1).length >= rows.length / 2;
  return fits && isGrid ? rows : null;
}

function tableOf(dataRows, marks, depth) {
  const coveredUntil = [];
  const rows = dataRows.map((cells, row) => {
    let next = 0;
    return cells.map((cell) => {
      while (coveredUntil[next] > row) next += 1;
      const column = next;
      const span = Math.max(1, Math.min(parseInt(cell.attribs.colspan) || 1, MOST_COLUMNS - column));
      for (; next < column + span; next += 1)
        coveredUntil[next] = next < MOST_COLUMNS && row + Number(cell.attribs.rowspan);
      const blocks = blocksOf(cell.children, marksOf(cell, { ...marks, variant: 'caption' }), depth);
      return { column, span, length: DomUtils.textContent(cell).trim().length, blocks };
    });
  });
  return { type: 'table', columns: coveredUntil.length, rows };
}

function blocksOf(nodes, outerMarks, depth) {
  const flow = createTextFlow();

  function visit(node, inherited, list) {
    if (node.type === 'text') return flow.write(node.data, inherited);
    const { name, attribs, children } = node;
    const marks = marksOf(node, inherited);
    const indented = (block) => flow.add({ ...block, blocks: blocksOf(children, marks, depth + 1) });
    const dataRows = name === 'table' && dataRowsOf(node);

    if (name === 'br') return flow.addLineEnd();
    if (name === 'hr') return flow.add({ type: 'rule' });
    if (name === 'img') {
      const { src, alt, width, 'data-remote': remote } = attribs;
      return flow.add({ type: 'image', src, remote, alt, width: Number(width) || undefined, href: marks.href });
    }
    if (dataRows) return flow.add(tableOf(dataRows, marks, depth));
    if (name === 'blockquote' && depth < DEEPEST_INDENT) return indented({ type: 'quote' });
    if (name === 'li' && depth < DEEPEST_INDENT) {
      return indented({ type: 'item', marker: list?.isNumbered ? `${list.next++}.` : '•' });
    }
    const isList = name === 'ol' || name === 'ul';
    const innerList = isList ? { isNumbered: name === 'ol', next: parseInt(attribs.start) || 1 } : list;
    flow.ensureLineEnds(lineEndsAround(name));
    children.forEach((child) => visit(child, marks, innerList));
    flow.ensureLineEnds(lineEndsAround(name));
  }

  nodes.forEach((node) => visit(node, outerMarks));
  return flow.blocks;
}

/**
 * Sanitised mail HTML as blocks for the app's own views: `text`, `image`, `rule`, `quote`, `item` and `table`.
 * No web view is involved, so a mail can run nothing, fetch nothing and leave nothing on disk.
 */
export const htmlBlocks = (html) => blocksOf(parseDocument(html).children, {}, 0);
