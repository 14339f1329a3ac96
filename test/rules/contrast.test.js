import axe from 'axe-core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brand, palettes, tints } from '../../mobile/src/theme/tokens.js';

const { Color, getContrast } = axe.commons.color;
const SURFACES = ['page', 'card', 'inset', 'selected', 'chatBackdrop', 'ownBubble', 'otherBubble'];

/** Each colour of text, with the grounds that it is written on. */
const GROUNDS = {
  text: SURFACES,
  secondary: SURFACES,
  accent: SURFACES,
  error: ['page', 'card', 'chatBackdrop', 'errorTint'],
  warning: ['page', 'card', 'warningTint'],
  success: ['page', 'card', 'inset'],
  onFill: ['primary', 'badge', 'toast', 'hero', ...Object.keys(tints)],
  toastAccent: ['toast'],
  onPaper: ['paper'],
};

for (const [scheme, palette] of Object.entries(palettes)) {
  test(`text has a contrast of 4.5 in the ${scheme} theme`, () => {
    const colors = { ...palette, ...tints, hero: brand.hero.at(-1) };
    const contrast = (...names) => getContrast(...names.map((name) => new Color().parseString(colors[name])));
    for (const [text, grounds] of Object.entries(GROUNDS)) {
      for (const ground of grounds) assert.ok(contrast(ground, text) >= 4.5, `${text} on ${ground}`);
    }
  });
}
