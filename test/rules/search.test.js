import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { foldForSearch, searchTerms } from '@inro/rules/search.js';

describe('search folding', () => {
  it('makes spellings of one name equal', () => {
    const sameNames = [
      ['髙橋', '高橋', '高　橋'],
      ['タカハシ', 'たかはし', 'ﾀｶﾊｼ'],
      ['ゴトウ', 'ｺﾞﾄｳ', 'こ\u3099とう'],
      ['霞ヶ関', '霞ケ関'],
      ['葛\u{e0100}城', '葛城'],
      ['Jürgen Straße', 'JURGEN STRASSE', 'Ｊｕｒｇｅｎ　Ｓｔｒａｓｓｅ'],
      ['Łukasz Søren', 'lukaszsoren'],
    ];
    for (const names of sameNames) assert.equal(new Set(names.map(foldForSearch)).size, 1, names[0]);
  });

  it('keeps voiced kana apart', () => assert.notEqual(foldForSearch('カトウ'), foldForSearch('ガトウ')));

  it('splits a query at any space', () => assert.deepEqual(searchTerms(' 営業　Sato '), ['営業', 'sato']));
});
