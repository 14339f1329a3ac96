import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { METHODS } from 'node:http';
import { projectPath } from '../../dev/expo.js';
import { domains } from '../../server/src/domains.js';

const serverSource = readdirSync(projectPath('server/src'), { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => readFileSync(projectPath(`server/src/${file}`), 'utf8'))
  .join('\n');

const routePatterns = domains.flatMap(({ routes = [] }) => routes.map(({ path }) => path));
const isWrittenInSource = (value) => serverSource.includes(value);
const isIdentifier = (value) => /^\w{1,40}$/.test(value);

const TEXT_FIELDS = {
  hostname: () => true,
  host: (value) => value === '127.0.0.1',
  msg: isWrittenInSource,
  task: isWrittenInSource,
  method: (value) => METHODS.includes(value),
  route: (value) => value === 'none' || routePatterns.includes(value),
  type: isIdentifier,
  code: isIdentifier,
  frames: (value) => /^at .*(:\d+:\d+|<anonymous>|index \d+|native)\)?$/.test(value),
};

function strayText(value, field) {
  if (typeof value === 'string') return TEXT_FIELDS[field]?.(value) ? [] : [`${field}: ${value}`];
  return Object.entries(value ?? {}).flatMap(([key, inner]) => strayText(inner, Array.isArray(value) ? field : key));
}

/** A log may hold numbers, the server's own phrases, route patterns and the kinds and frames of errors. Nothing else. */
export const assertCleanLog = (lines) =>
  assert.deepEqual(
    lines.flatMap((line) => strayText(JSON.parse(line))),
    [],
  );
