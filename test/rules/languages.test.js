import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { errorCatalogue } from '@inro/rules/errors.js';
import * as en from '../../mobile/src/i18n/en/index.js';
import * as ja from '../../mobile/src/i18n/ja/index.js';

const keysOf = (texts, prefix = '') =>
  Object.entries(texts)
    .flatMap(([key, value]) => (typeof value === 'string' ? prefix + key : keysOf(value, `${prefix}${key}.`)))
    .sort();

describe('the texts of the app', () => {
  it('have the same keys in English and Japanese', () => {
    assert.deepEqual(keysOf(ja), keysOf(en));
  });

  it('have a sentence for every error that the server can give', () => {
    assert.deepEqual(
      Object.keys(errorCatalogue).filter((code) => !en.errors[code]),
      [],
    );
  });
});
