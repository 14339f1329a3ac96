import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import { pdfDocument } from '../../documents/pdf.js';
import { slideDeck } from '../../documents/slides.js';
import { wordDocument } from '../../documents/word.js';
import { products, range, sentence } from '../../documents/words.js';
import { workbook } from '../../documents/workbook.js';
import { zipArchive } from '../../documents/zip.js';
import { SAMPLE_PASSWORD } from '../../sample/companies.js';

// Encrypted beforehand with SAMPLE_PASSWORD, because that takes programs which a developer may not have.
const locked = (name) => readFile(new URL(`locked/${name}`, import.meta.url));

function floorPlan() {
  const bay = (index) => {
    const [x, y] = [70 + (index % 4) * 270, 170 + Math.floor(index / 4) * 330];
    return `<rect x="${x}" y="${y}" width="250" height="280" rx="16" fill="${index % 3 ? '#1967ce' : '#007e76'}"/>
      <text x="${x + 125}" y="${y + 155}" fill="white" text-anchor="middle">Bay ${index + 1}</text>`;
  };
  const drawing = `<svg width="1200" height="860" font-family="sans-serif" font-size="44" font-weight="bold">
    <rect width="1200" height="860" fill="white"/><text x="70" y="110">Kawasaki warehouse</text>${range(8).map(bay)}</svg>`;
  return sharp(Buffer.from(drawing)).png().toBuffer();
}

const under = (folder, files) =>
  files.map(([name, daysOld, content, size]) => ({ path: `${folder}/${name}`, daysOld, content, size }));

export function sampleFiles() {
  const pdf = (title, pages = 3) => pdfDocument({ title, pages });
  const quotation = workbook({ sheets: ['御見積'], rows: 8 });
  const weekly = wordDocument({ title: 'Weekly sales report', pages: 1 });
  const notes = ['Minato Foods visit 訪問メモ', '', ...range(6).map((index) => `- ${sentence(index)}`)].join('\n');
  const priceList = ['品番,Product,品名,単価', ...products.map((product, index) => `00${index + 41},${product}`)].join(
    '\r\n',
  );
  const tender = {
    '見積/御見積書.xlsx': quotation,
    'Terms.pdf': pdf('Terms of sale'),
    'Drawings.zip': zipArchive({ 'Warehouse.png': floorPlan() }),
  };
  const passwordNote = `Every locked sample file opens with the password ${SAMPLE_PASSWORD}`;
  return [
    ...under('sales-drive', [
      ['Spring range proposal.docx', 1, wordDocument({ title: 'Spring range proposal', pages: 6 })],
      ['Spring launch.pptx', 2, slideDeck({ title: 'Spring launch', slides: 7 })],
      ['Demand forecast.xlsx', 3, workbook({ sheets: ['East', 'West'], rows: 64, weeks: 13 })],
      ['契約書一式.7z', 5, locked('contracts.7z')],
      ['価格表.csv', 9, iconv.encode(priceList, 'cp932')],
      ['About the locked files.txt', 30, passwordNote],
      ['Minato Foods/御見積書_港フーズ.xlsx', 0, quotation],
      ['Minato Foods/Tender pack.zip', 6, zipArchive(tender, { password: SAMPLE_PASSWORD })],
      [
        'Minato Foods/Supply agreement.pdf',
        21,
        pdfDocument({ title: 'Supply agreement', pages: 4, userPassword: SAMPLE_PASSWORD }),
      ],
      ['Minato Foods/Visit notes.txt', 4, notes],
      ...range(40).map((week) => [`Weekly reports/Week ${week + 1}.docx`, (40 - week) * 7, weekly]),
    ]),
    ...under('company-drive', [
      ['Sales handbook.pdf', 48, pdf('Sales handbook', 24)],
      ['Warehouse plan.png', 12, floorPlan()],
      ['Finance/Cost prices.xlsx', 8, locked('costs.xlsx')],
      ['Catalogue, print quality.pdf', 33, '', 180 * 2 ** 20],
      ['Shelf layout.dwg', 64, 'AC1032', 420_000],
      ['Templates/', 90],
    ]),
    ...under('branch-drive', [
      ['Client review, Aozora Trading.docx', 2, wordDocument({ title: 'Client review: Aozora Trading', pages: 3 })],
      ['契約書一式.7z', 7, locked('contracts.7z')],
      ['About the locked files.txt', 30, passwordNote],
    ]),
  ];
}
