import sharp from 'sharp';
import { workbook } from '../../documents/workbook.js';

const PACKS = ['#e9b949', '#5b9a5b', '#d9738a', '#c96f2d'];

function shelfPicture() {
  const pack = (_, index) => {
    const [row, column] = [Math.floor(index / 9), index % 9];
    const [x, y] = [56 + column * 96, 44 + row * 196];
    return `<rect x="${x}" y="${y}" width="80" height="148" rx="10" fill="${PACKS[(row + Math.floor(column / 3)) % 4]}"/>
      <circle cx="${x + 40}" cy="${y + 58}" r="23" fill="#fffaf0"/>
      <rect x="${x + 16}" y="${y + 104}" width="48" height="9" rx="4" fill="#fffaf0"/>
      <rect x="${x - 24}" y="${y + 148}" width="128" height="18" fill="#8a6240"/>`;
  };
  const packs = Array.from({ length: 27 }, pack).join('');
  return sharp(
    Buffer.from(`<svg width="960" height="640"><rect width="960" height="640" fill="#f1e7d6"/>${packs}</svg>`),
  )
    .png()
    .toBuffer();
}

export const attachments = {
  quote: { kind: 'file', name: '御見積書_港フーズ.xlsx', make: () => workbook({ sheets: ['御見積'], rows: 8 }) },
  shelf: { kind: 'inlineImage', name: 'Spring shelf.png', make: shelfPicture },
};
