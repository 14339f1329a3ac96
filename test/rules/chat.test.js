import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { deleteRefusal, editRefusal, excerptOf, isValidBody } from '@inro/rules/chat.js';
import fc from 'fast-check';
import { completeMention, mentionBeingTyped, mentionsName, splitBody } from '../../mobile/src/chat/richText.js';
import { snippetOf } from '../../mobile/src/chat/snippet.js';
import { gramsOfTerm, gramsOfTexts } from '../../server/src/chat/grams.js';

describe('message rules', () => {
  it('count characters as code points', () => {
    for (const body of ['a', '😀'.repeat(4000), 'あ'.repeat(4000)]) assert.ok(isValidBody(body));
    for (const body of ['', ' \n\u3000', '😀'.repeat(4001), 'a\0', '\ud83d', 7, null]) assert.ok(!isValidBody(body));
  });

  it('cut an excerpt to one line in any script, and show that it was cut', () => {
    const cut = (body) => excerptOf(excerptOf({ body })).body;
    assert.equal(cut('a'.repeat(48)), 'a'.repeat(48));
    assert.equal(cut('a'.repeat(49)), `${'a'.repeat(47)}…`);
    for (const wide of ['あ', '😀']) assert.equal(cut(wide.repeat(99)), `${wide.repeat(23)}…`);
  });

  it('let only the sender change a message, and nobody edit an inline image', () => {
    const refusals = (message) =>
      [editRefusal, deleteRefusal].map((rule) => rule({ senderId: 'me', ...message }, 'me'));
    assert.deepEqual(refusals({ kind: 'text' }), [null, null]);
    assert.deepEqual(refusals({ kind: 'file' }), [null, null]);
    assert.deepEqual(refusals({ kind: 'inlineImage' }), ['not_editable', null]);
    assert.deepEqual(refusals({ kind: 'text', senderId: 'other' }), ['not_your_message', 'not_your_message']);
    assert.deepEqual(refusals({ kind: 'text', deleted: true }), ['not_found', 'not_found']);
  });
});

describe('links and mentions', () => {
  const linksIn = (body) => splitBody(body).flatMap(({ link }) => link ?? []);

  it('end a link where the sentence goes on', () => {
    assert.deepEqual(linksIn('See https://wiki.example/a?b=1&c=2.'), ['https://wiki.example/a?b=1&c=2']);
    assert.deepEqual(linksIn('https://wiki.example/priceを見てください'), ['https://wiki.example/price']);
    assert.deepEqual(linksIn('(https://wiki.example/Tax_(Japan))'), ['https://wiki.example/Tax_(Japan)']);
    assert.deepEqual(linksIn('Ask emi.kondo@hinode.example, not javascript:alert(1)'), [
      'mailto:emi.kondo@hinode.example',
    ]);
  });

  it('never lose or add a character', () => {
    const parts = fc.array(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('@', 'https://', 'a.b', ' ', ')')),
    );
    const isKept = (body) => splitBody(body).reduce((joined, { text }) => joined + text, '') === body;
    fc.assert(
      fc.property(parts, (list) => isKept(list.join(''))),
      { seed: 1 },
    );
  });

  it('know who is mentioned', () => {
    const typed = completeMention('Thanks @em', 'Emi Kondo');
    for (const body of [typed, '@emi look', '確認お願いします@Kondoさん']) assert.ok(mentionsName(body, 'Emi Kondo'));
    for (const body of ['@Emily', 'Emi', 'taro@emi.example']) assert.ok(!mentionsName(body, 'Emi Kondo'));
    assert.equal(mentionBeingTyped('write to taro@hin'), undefined);
  });
});

describe('search', () => {
  it('marks the match as it was written', () => {
    assert.deepEqual(snippetOf('新しいｶﾞｲﾄﾞです', 'がいど'), ['新しい', 'ｶﾞｲﾄﾞ', 'です']);
    assert.deepEqual(snippetOf(`${'x'.repeat(50)} Café`, 'cafe'), [`…${'x'.repeat(19)} `, 'Café', '']);
  });

  it('indexes every part of a text', () => {
    const piece = (minLength) => fc.string({ unit: fc.constantFrom(...'abc営業部😀é'), minLength });
    const isIndexed = (before, term, after) =>
      gramsOfTerm(term).every((gram) => gramsOfTexts([before + term + after]).includes(gram));
    fc.assert(fc.property(piece(0), piece(1), piece(0), isIndexed), { seed: 1 });
  });
});
