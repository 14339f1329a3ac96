import ExcelJS from 'exceljs';
import { products, range } from './words.js';

const HEADER_FILL = { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF007E76' } };

/** Order lines on each of `sheets`, with a column of cases for each of `weeks`. */
export async function workbook({ sheets, rows, weeks = 1 }) {
  const book = new ExcelJS.Workbook();
  for (const name of sheets) {
    const sheet = book.addWorksheet(name, { pageSetup: { paperSize: 9, showGridLines: true } });
    sheet.columns = [
      { header: 'Product', width: 24 },
      { header: '品名', width: 18 },
      ...['Unit price', 'Amount', ...range(weeks).map((week) => `Week ${week + 1}`)].map((header) => ({
        header,
        width: 11,
        style: { numFmt: '#,##0', alignment: { horizontal: 'right' } },
      })),
    ];
    for (const row of range(rows)) {
      const product = products[row % products.length];
      const cases = range(weeks).map((week) => 40 + (((row + 3) * (week + 7) * 37) % 48) * 10);
      const formula = `C${row + 2}*SUM(E${row + 2}:${sheet.lastColumn.letter}${row + 2})`;
      sheet.addRow([...product, { formula, result: product[2] * cases.reduce((a, b) => a + b) }, ...cases]);
    }
    sheet.eachRow((row) => row.eachCell((cell) => (cell.font = { name: 'Calibri', size: 11 })));
    sheet.getRow(1).eachCell((cell) => {
      cell.fill = HEADER_FILL;
      cell.font = { ...cell.font, bold: true, color: { argb: 'FFFFFFFF' } };
    });
  }
  return Buffer.from(await book.xlsx.writeBuffer());
}
