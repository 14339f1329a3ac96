import { createRequire } from 'node:module';
import { products, range, sentence, topic } from './words.js';

// Its ES module build is not marked as one.
const PptxGenJS = createRequire(import.meta.url)('pptxgenjs');

export function slideDeck({ title, slides, hideCover = false }) {
  const deck = new PptxGenJS();
  const cover = deck.addSlide();
  cover.hidden = hideCover;
  cover.background = { color: '0B3A78' };
  cover.addText(title, { x: 0.7, y: 1.7, w: 8.6, h: 1.2, fontSize: 40, bold: true, color: 'FFFFFF' });
  cover.addText('Aozora Trading · 青空商事', { x: 0.7, y: 2.9, w: 8.6, h: 0.6, fontSize: 20, color: '80BCFF' });

  for (const index of range(slides - 1)) {
    const slide = deck.addSlide();
    slide.addText(topic(index), { x: 0.5, y: 0.3, w: 9, h: 0.8, fontSize: 28, bold: true, color: '0B3A78' });
    const points = range(3).map((step) => ({
      text: sentence(index + step),
      options: { bullet: true, breakLine: true },
    }));
    slide.addText(points, { x: 0.5, y: 1.3, w: 4.6, h: 3.6, fontSize: 16, valign: 'top', paraSpaceAfter: 10 });
    for (const bar of range(5)) {
      const height = products[(index + bar) % products.length][2] / 750;
      slide.addShape('rect', { x: 5.6 + bar * 0.8, y: 4.8 - height, w: 0.55, h: height, fill: { color: '1866CE' } });
    }
  }
  return deck.write({ outputType: 'nodebuffer', compression: true });
}
