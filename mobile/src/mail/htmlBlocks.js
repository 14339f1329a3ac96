import { parseDocument } from 'htmlparser2';
import { dataRowsOf } from './htmlTables.js';
import { createTextFlow } from './textFlow.js';

const DEEPEST_INDENT = 5;

const MARKS = {
  // A cell that centres a table does not centre the text in it.
  table: { align: undefined },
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

const aligned = (side) => ({ align: ['center', 'right'].find((known) => known === side.toLowerCase()) });

const STYLE_MARKS = {
  color: (color) => ({ color }),
  'font-weight': (weight) => ({ bold: weight === 'bold' || weight >= 600 }),
  'font-style': () => ({ italic: true }),
  'text-decoration': (line) => ({ line }),
  'text-align': aligned,
  'white-space': () => ({ keepsSpaces: true }),
};

function marksOf({ name, attribs }, inherited) {
  const styles = [...(attribs.style ?? '').matchAll(/([\w-]+):([^;!]+)/g)];
  const styled = styles.map(([, property, value]) => STYLE_MARKS[property]?.(value.trim()));
  const { align, href } = attribs;
  return Object.assign({}, inherited, align && aligned(align), MARKS[name], href && { href }, ...styled);
}

function lineEndsAround(name) {
  if (/^(p|h\d|pre)$/.test(name)) return 2;
  return /^(div|ul|ol|li|blockquote|table|tr|td|th)$/.test(name) ? 1 : 0;
}

function tableOf(dataRows, marks, depth) {
  const drawn = ({ cell, ...place }) => ({
    ...place,
    blocks: blocksOf(cell.children, marksOf(cell, { ...marks, variant: 'caption' }), depth),
  });
  return { type: 'table', rows: dataRows.map((cells) => cells.map(drawn)) };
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
      const { src, alt, width, height, 'data-remote': remote } = attribs;
      const image = { src, remote, alt, width: Number(width), height: Number(height), href: marks.href };
      return flow.addImage(image, inherited.align);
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
 * Sanitised mail HTML as blocks for the app's own views: `text`, `images`, `rule`, `quote`, `item` and `table`.
 * No web view is involved, so a mail can run nothing, fetch nothing and leave nothing on disk.
 */
export const htmlBlocks = (html) => blocksOf(parseDocument(html).children, {}, 0);
