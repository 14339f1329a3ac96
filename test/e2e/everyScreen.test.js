import { takeTour } from '../../dev/tour/index.js';
import axe from 'axe-core';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { before, describe, it } from 'node:test';
import * as en from '../../mobile/src/i18n/en/index.js';
import { needsChromium } from '../helpers/phones.js';
import { sevenZip } from '../helpers/viewer.js';

const NEVER_SHOWN = [
  // A key, such as mail.send, but no host, address or file name.
  new RegExp(`(?<![\\w@./-])(${Object.keys(en).join('|')})(?!\\.txt)(\\.\\w+)+`, 'g'),
  /\b(undefined|null|NaN|Invalid Date)\b|\[object |\{\{/g,
  /\b\d{4}-\d\d-\d\d(?!\d)/g,
];

/** Such as `/chat/[roomId]/members`. Fixed paths come first, as they do for the router. */
const routes = readdirSync(new URL('../../mobile/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.js') && !/_layout|\+native-intent/.test(file))
  .map((file) => `/${file}`.replace(/\/\([\w-]+\)|(\/index)?\.js$/g, '') || '/')
  .sort((one, other) => one.includes('[') - other.includes('['));

const routeOf = (path) =>
  routes.find((route) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(path)) ?? '/+not-found';

async function seriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () =>
    (await window.axe.run({ resultTypes: ['violations'] })).violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
  );
}

describe('every screen and main sheet', needsChromium(sevenZip), () => {
  const stops = [];
  const findings = (read) => stops.flatMap((stop) => read(stop).map((finding) => `${stop.name}: ${finding}`));

  before(() =>
    takeTour({}, async (name, page) => {
      const [violations, words] = [await seriousViolations(page), await page.locator('body').ariaSnapshot()];
      stops.push({
        name,
        route: routeOf(new URL(page.url()).pathname),
        violations,
        words,
        errors: await page.pageErrors(),
      });
    }),
  );

  it('is on the tour', () => {
    assert.deepEqual(new Set(stops.map(({ route }) => route)), new Set(routes));
  });

  it('opens without an uncaught error', () => {
    assert.deepEqual(
      findings(({ errors }) => errors),
      [],
    );
  });

  it('has nothing that axe-core calls serious or critical', () => {
    assert.deepEqual(
      findings(({ violations }) => violations),
      [],
    );
  });

  it('shows and speaks no translation key, missing value or ISO date', () => {
    assert.deepEqual(
      findings(({ words }) => NEVER_SHOWN.flatMap((pattern) => words.match(pattern) ?? [])),
      [],
    );
  });
});
