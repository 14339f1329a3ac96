import sharp from 'sharp';
import { brand } from '../mobile/src/theme/tokens.js';
import { projectPath } from './expo.js';

const asset = (name) => projectPath(`mobile/assets/${name}`);

async function drawMark(name, { side, share, ground = brand.paper, corner = 0 }) {
  const mark = await sharp(asset('mark.svg'), { density: 800 })
    .resize(Math.round(side * share))
    .toBuffer();
  const backdrop = `<svg width="${side}" height="${side}"><rect width="100%" height="100%" rx="${corner * side}" fill="${ground}"/></svg>`;
  await sharp(Buffer.from(backdrop))
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(asset(name));
}

await drawMark('icon.png', { side: 1024, share: 0.76 });
// Android's launchers crop an adaptive icon to its middle two thirds.
await drawMark('adaptive-icon.png', { side: 1024, share: 0.54, ground: 'none' });
await drawMark('splash.png', { side: 480, share: 0.76, corner: 0.24 });
