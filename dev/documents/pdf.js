import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { paragraph, range, topic } from './words.js';

/** `options` are PDFKit's, such as `userPassword`. */
export function pdfDocument({ title, pages = 1, ...options }) {
  const pdf = new PDFDocument({ size: 'A4', pdfVersion: '1.7ext3', ...options });
  pdf.font('Helvetica-Bold').fontSize(26).fillColor('#0b3a78').text(title).moveDown(0.5);
  for (const page of range(pages)) {
    if (page > 0) pdf.addPage();
    pdf
      .font('Helvetica-Bold')
      .fontSize(16)
      .fillColor('#1866ce')
      .text(`${page + 1}. ${topic(page)}`);
    pdf.font('Helvetica').fontSize(12).fillColor('black');
    for (const step of range(5)) pdf.moveDown().text(paragraph(page + step), { lineGap: 3 });
  }
  pdf.end();
  return buffer(pdf);
}
