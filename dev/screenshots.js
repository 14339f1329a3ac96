// node dev/screenshots.js                  makes the README's pictures in docs/images/
// node dev/screenshots.js small dark ja    writes every stop of the tour to build/screenshots/small-dark-ja/
import { takeTour } from './tour/index.js';
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const WORDS = ['regular', 'small', 'light', 'dark', 'en', 'ja'];
const PICTURES = {
  overview: ['home', 'conversation', 'pop-up', 'outside-hours'],
  work: ['inbox', 'calendar-day', 'directory', 'viewer'],
};

const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP, BEZEL, CORNER] = [390, 844, 28, 6, 22].map((points) => points * SCALE);

const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** The screens side by side, each in a phone's frame, on a clear ground. */
function join(screens) {
  const leftOf = (position) => GAP / 2 + position * (WIDTH + GAP);
  const size = { width: screens.length * (WIDTH + GAP), height: HEIGHT + GAP };
  function shapes(grown) {
    const shape = (_screen, position) =>
      `<rect x="${leftOf(position) - grown}" y="${GAP / 2 - grown}" rx="${CORNER + grown}" fill="#26364b"
        width="${WIDTH + 2 * grown}" height="${HEIGHT + 2 * grown}"/>`;
    return Buffer.from(`<svg width="${size.width}" height="${size.height}">${screens.map(shape).join('')}</svg>`);
  }
  return sharp(shapes(0)).composite([
    ...screens.map((input, position) => ({ input, left: leftOf(position), top: GAP / 2, blend: 'atop' })),
    { input: shapes(BEZEL), blend: 'dest-over' },
  ]);
}

async function makeReadmePictures() {
  const wanted = Object.values(PICTURES).flat();
  const screens = {};
  await takeTour({ deviceScaleFactor: SCALE }, async (name, page) => {
    if (wanted.includes(name)) screens[name] = await page.screenshot();
  });
  await mkdir(inProject('docs/images'), { recursive: true });
  for (const [name, stops] of Object.entries(PICTURES)) {
    await join(stops.map((stop) => screens[stop]))
      .webp({ quality: 88, smartSubsample: true })
      .toFile(inProject(`docs/images/${name}.webp`));
    console.log(`docs/images/${name}.webp`);
  }
}

async function writeEveryStop(words) {
  const folder = `build/screenshots/${words.join('-')}`;
  const look = {
    small: words.includes('small'),
    colorScheme: words.includes('dark') ? 'dark' : 'light',
    language: words.includes('ja') ? 'ja' : 'en',
  };
  let count = 0;
  await takeTour(look, (name, page) =>
    page.screenshot({ path: inProject(`${folder}/${String(++count).padStart(2, '0')}-${name}.png`) }),
  );
  console.log(`${count} screens in ${folder}`);
}

const words = process.argv.slice(2);
if (!words.every((word) => WORDS.includes(word))) {
  console.error(`Give no argument, or any of: ${WORDS.join(', ')}.`);
  process.exit(1);
}
await (words.length > 0 ? writeEveryStop(words) : makeReadmePictures());
