import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { dialAddress, formatPhone, parsePhone, toE164 } from '@inro/rules/phones.js';

describe('phone numbers', () => {
  const spellings = [
    '0312345678',
    '+81312345678',
    '81312345678',
    '312345678',
    '03ｰ1234ｰ5678',
    '０３（１２３４）５６７８',
    '(+81) 3 1234 5678',
    '+81 (0)3 1234 5678',
    '℡03.1234.5678',
    'tel:+81-3-1234-5678',
    '\u202a03-1234-5678\u202c',
    '03-1234-5678 内線123',
    '03-1234-5678（代表）',
    '03-1234-5678(直通)',
  ];
  it('reads one number however it is typed', () => {
    for (const text of spellings) assert.equal(toE164(text, 'JP'), '+81312345678', text);
  });

  it('keeps an extension apart', () => {
    for (const suffix of [' 内線123', '（内線：１２３）', ' ext. 123', 'x123', ';ext=123']) {
      assert.deepEqual(parsePhone(`03-1234-5678${suffix}`, 'JP'), { number: '+81312345678', extension: '123' }, suffix);
    }
  });

  it("reads a national number by the company's region", () => {
    assert.equal(toE164('030/1234567-8', 'DE'), '+493012345678');
    assert.equal(toE164('010 44 20 7946 0000', 'JP'), '+442079460000');
  });

  it('finds no number in what is withheld, partial or several', () => {
    for (const text of [null, '', 'anonymous', '-1', '1234-5678', '8.13E+10', '0312345678 / 0312345679']) {
      assert.equal(toE164(text, 'JP'), null, text);
    }
  });

  it('writes a number nationally only at home', () => {
    assert.equal(formatPhone('+81312345678', 'JP'), '03-1234-5678');
    assert.equal(formatPhone('+81312345678', 'DE'), '+81 3 1234 5678');
  });

  it('dials through a prefix without a plus sign, and passes on nothing but digits', () => {
    assert.equal(dialAddress('+81312345678', 'JP'), 'tel:+81312345678');
    assert.equal(dialAddress('+81312345678', 'JP', 'tel:0033'), 'tel:00330312345678');
    assert.equal(dialAddress('+442079460000', 'JP', 'tel:#31#'), 'tel:%2331%23010442079460000');
    assert.equal(dialAddress('*#06#?name=Emi', 'JP'), 'tel:06');
  });
});
