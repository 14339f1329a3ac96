// A sandbox's entry point that stands in for LibreOffice: it sets the words of a .docx on plain pages, and says so.
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { FileFault } from '../../server/src/sandbox/fault.js';
import { serve } from '../../server/src/sandbox/inside/serve.js';

const LABEL = 'Rough preview by a development stand-in. Install LibreOffice for the real layout.';

async function roughPdfOf(bytes) {
  const [{ default: mammoth }, { default: PDFDocument }, { JAPANESE_FONT }] = await Promise.all([
    import('mammoth'),
    import('pdfkit'),
    import('../../server/src/sandbox/inside/pdf.js'),
  ]);
  const { value: words } = await mammoth.extractRawText({ buffer: bytes });
  const pdf = new PDFDocument({ size: 'A4' }).font(fileURLToPath(JAPANESE_FONT));
  pdf.fontSize(10).fillColor('firebrick').text(LABEL).moveDown();
  pdf.fontSize(11).fillColor('black').text(words).end();
  return buffer(pdf);
}

async function open({ extension, container, bytes }) {
  if (extension !== 'docx' || container !== 'zip') throw new FileFault('no_libreoffice');
  const pdf = await roughPdfOf(bytes);
  return { toPdf: () => pdf };
}

await serve({ startOffice: async () => ({ open }) });
