import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { describeCaller, findCallers, packCallers } from '@inro/rules/calls.js';
import fc from 'fast-check';

const at = (name, unit, company = 'Hinode') => ({ name, company, unitPath: unit.split('/') });

describe('who is calling', () => {
  it('is the one person who has the number', () => {
    assert.deepEqual(describeCaller([at('Emi', 'Sales/East')]), { name: 'Emi', company: 'Hinode', unit: 'East' });
    assert.equal(describeCaller([]), null);
  });

  it('is what several have in common', () => {
    const shared = (...people) => describeCaller([at('Emi', 'Sales/East'), ...people]);
    assert.deepEqual(shared(at('Jun', 'Sales/East')), { name: null, company: 'Hinode', unit: 'East', sharedBy: 2 });
    assert.equal(shared(at('Jun', 'Sales/West')).unit, 'Sales');
    assert.equal(shared(at('Jun', 'Support/East')).unit, null);
    assert.equal(shared(at('Jun', 'Sales/East', 'Minato')).company, null);
    assert.deepEqual(shared(at('Emi', 'Sales/West')), { name: 'Emi', company: 'Hinode', unit: 'Sales' });
  });

  it('is found in a packed list exactly as in the people it was made from', () => {
    // Each number begins or ends another, and may be someone's name.
    const number = fc.constantFrom('+8131234567', '+81312345678', '+1312345678');
    const words = fc.oneof(fc.string({ unit: 'grapheme' }), number);
    const person = fc.record({
      name: words,
      company: words,
      unitPath: fc.array(words, { maxLength: 3 }),
      phones: fc.uniqueArray(number, { minLength: 1 }),
    });
    const agrees = (people, wanted) =>
      assert.deepEqual(
        findCallers(packCallers(people), wanted),
        people.filter(({ phones }) => phones.includes(wanted)).map(({ phones, ...rest }) => rest),
      );
    fc.assert(fc.property(fc.array(person), number, agrees), { seed: 8 });
  });
});
