import {
  Document,
  Footer,
  HeadingLevel,
  Packer,
  PageNumber,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import { paragraph, products, range, topic } from './words.js';

const COLUMN_WIDTHS = [3600, 3400, 2000];

const tableRow = (cells, fill) =>
  new TableRow({
    children: cells.map(
      (text) =>
        new TableCell({
          shading: fill && { fill },
          margins: { top: 60, bottom: 60, left: 100 },
          children: [new Paragraph(text.toLocaleString('en'))],
        }),
    ),
  });

const page = (index) => [
  new Paragraph({ text: `${index + 1}. ${topic(index)}`, heading: HeadingLevel.HEADING_1, pageBreakBefore: index > 0 }),
  ...range(4).map((step) => new Paragraph({ text: paragraph(index + step), spacing: { before: 120, after: 160 } })),
  new Table({
    width: { size: 100, type: 'pct' },
    columnWidths: COLUMN_WIDTHS,
    rows: [
      tableRow(['Product', '品名', 'Unit price (¥)'], 'E1EFFF'),
      ...products.slice(0, 6).map((row) => tableRow(row)),
    ],
  }),
];

/** A report with a table on each page, and "Page X of Y" below. */
export function wordDocument({ title, pages }) {
  const counter = new TextRun({ children: ['Page ', PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES] });
  const section = {
    footers: { default: new Footer({ children: [new Paragraph({ alignment: 'center', children: [counter] })] }) },
    children: [
      new Paragraph({ text: title, heading: HeadingLevel.TITLE, spacing: { after: 240 } }),
      ...range(pages).flatMap(page),
    ],
  };
  const styles = { default: { document: { run: { font: 'Calibri', size: 22 } } } };
  return Packer.toBuffer(new Document({ styles, sections: [section] }));
}
