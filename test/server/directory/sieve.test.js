import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createSieve } from '../../../server/src/directory/sieve.js';

describe("the search's sieve", () => {
  it('never rules out a text for a part of itself', () => {
    const someTexts = fc.array(fc.string({ unit: 'binary' }), { maxLength: 100, size: 'max' });
    const keepsMatches = (texts, start, length) => {
      const sieve = createSieve(texts);
      return texts.every((text, index) => sieve(text.slice(start, start + length))(index));
    };
    fc.assert(fc.property(someTexts, fc.nat(5), fc.nat(8), keepsMatches), { seed: 8 });
  });

  it('rules out unrelated texts', () => {
    const texts = ['東日本営業部', '総務部', 'sales east'];
    assert.deepEqual([0, 1, 2].map(createSieve(texts)('営業')), [true, false, false]);
  });
});
