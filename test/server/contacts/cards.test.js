import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readCard } from '../../../server/src/contacts/card.js';
import { changeCard } from '../../../server/src/contacts/cardChanges.js';
import { parseLines, writeLines } from '../../../server/src/contacts/lines.js';

const cardOf = (version, ...lines) =>
  `${['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD'].join('\r\n')}\r\n`;
const read = (text) => readCard(parseLines(text));
const change = (text, changes) => writeLines(changeCard(parseLines(text), changes, 0));

const fromOldPhone = cardOf(
  '2.1',
  'N;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8D=B2=93=',
  '=A1;=95=5C;;;',
  'SOUND;X-IRMC-N;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=BB=C4=B3;;;;',
  'TEL;CELL;PREF:09012345678',
  'TEL;WORK;FAX:0312345679',
  'PHOTO;ENCODING=BASE64;JPEG:',
  ' /9j/4AAQ',
  '',
  'X-DCM-GN:Friends',
);

describe('vCards', () => {
  it('reads version 2.1, with a backslash byte inside a Shift JIS character', () => {
    const { name, reading, numbers, hasPhoto } = read(fromOldPhone);
    assert.deepEqual([name, reading, hasPhoto], ['佐藤 表', 'サトウ', true]);
    assert.deepEqual(
      numbers.map(({ kind }) => kind),
      ['mobile', 'fax'],
    );
  });

  it('reads version 4.0, and never takes a linked photo for its own', () => {
    const lines = ['N;SORT-AS="Berg,Lena":Berg;Lena;;;', 'TEL;VALUE=uri;TYPE="work,voice":tel:+1-555-0100;ext=7'];
    const { name, reading, numbers, hasPhoto } = read(cardOf('4.0', ...lines, 'PHOTO:https://partner.example/a.jpg'));
    assert.deepEqual([name, reading, hasPhoto], ['Lena Berg', 'Berg Lena', false]);
    assert.deepEqual(numbers, [{ number: '+1-555-0100 ext. 7', kind: 'work' }]);
  });

  it('reads the same whatever ends the lines', () => {
    for (const ending of ['\n', '\r', '\r\r\n'])
      assert.deepEqual(read(fromOldPhone.replaceAll('\r\n', ending)), read(fromOldPhone));
  });

  it('leaves every other line byte for byte', () => {
    const changed = change(fromOldPhone, { title: 'Buyer', numbers: read(fromOldPhone).numbers });
    assert.equal(changed.replace(/TITLE:Buyer\r\nREV:.*\r\n/, ''), fromOldPhone);
  });

  it('replaces and clears a reading wherever the card kept it', () => {
    for (const text of [fromOldPhone, cardOf('4.0', 'N;SORT-AS="Berg,Lena":Berg;Lena;;;')]) {
      for (const reading of ['カトウ ユミ', '']) assert.equal(read(change(text, { reading })).reading, reading);
    }
  });
});
