import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { beginMail } from '../../mobile/src/mail/beginnings.js';
import { columnWidths, sum } from '../../mobile/src/mail/columnWidths.js';
import { firstPieces } from '../../mobile/src/mail/firstPieces.js';
import { htmlBlocks } from '../../mobile/src/mail/htmlBlocks.js';

function outline({ type, runs, marker, blocks, rows, images }) {
  if (type === 'images') return `[${images.map(({ alt }) => alt)}]`;
  if (type === 'text') return runs.map(({ text }) => text).join('');
  if (type === 'table') return rows.map((cells) => cells.map((cell) => `${cell.column}:${cell.blocks.map(outline)}`));
  return [marker ?? type, ...blocks.map(outline)];
}
const outlineOf = (html) => htmlBlocks(html).map(outline);

describe('laying out mail', () => {
  it("follows HTML's white space, and keeps that of plain text", () => {
    assert.deepEqual(outlineOf('\n<p> a \n<b>b</b> <i> c</i></p> <div>d<br>e</div><br><br><br>f'), [
      'a b c\n\nd\ne\n\nf',
    ]);
    assert.deepEqual(outlineOf('<div style="white-space:pre-wrap">a  b<br>  c</div>'), ['a  b\n  c']);
  });

  it('numbers lists and nests quotes', () => {
    const html = '<ol start="3"><li>a<ul><li>b</li></ul></li><li>c</li></ol><blockquote>d</blockquote>';
    assert.deepEqual(outlineOf(html), [
      ['3.', 'a', ['•', 'b']],
      ['4.', 'c'],
      ['quote', 'd'],
    ]);
  });

  it('keeps merged cells in their columns, and stacks a table that is only layout', () => {
    const rows = '<tr><td rowspan="2">a</td><td>b</td><td>c</td></tr><tr><td colspan="2">d</td></tr>';
    assert.deepEqual(outlineOf(`<table>${rows}</table>`), [[['0:a', '1:b', '2:c'], ['1:d']]]);
    assert.deepEqual(outlineOf(`<table role="presentation">${rows}</table>`), ['a\nb\nc\nd']);
  });

  it("makes no columns or gaps of a newsletter's spacers, and keeps its icons in a row", () => {
    const spacer = '<tr><td>&nbsp;</td></tr>'.repeat(3);
    const row = (content) => `<tr><td>&nbsp;</td><td>${content}</td><td></td></tr>${spacer}`;
    const html = `<table>${['a', '\u3000b', '<img alt="c"> &nbsp; <img alt="d">'].map(row).join('')}</table>`;
    assert.deepEqual(outlineOf(html), ['a\n\n\u3000b', '[c,d]']);
  });

  it('keeps the columns of data with icons or empty cells, and wraps them to fit', () => {
    const html = `<table><tr><td>a</td><td></td><td>b</td></tr><tr><td>c</td><td><img alt="ok"></td><td>d</td></tr></table>`;
    assert.deepEqual(outlineOf(html)[0].map(String), ['0:a,2:b', '0:c,1:[ok],2:d']);
    const [{ rows }] = htmlBlocks(html.replace('>a<', `>${'long '.repeat(30)}<`));
    assert.ok(sum(columnWidths(rows, 270)) <= 270);
  });

  it('draws a huge table, quote or log a part at a time, and in the end all of it', () => {
    for (const html of [
      `<table>${'<tr><td>a</td><td>b</td></tr>'.repeat(1000)}</table>`,
      `<blockquote>${'line<br>'.repeat(2000)}</blockquote>`,
      `<pre>${'line\n'.repeat(2000)}</pre>`,
    ]) {
      const blocks = htmlBlocks(html);
      const first = firstPieces(blocks, 100);
      assert.ok(first.isMore && JSON.stringify(first.blocks).length < JSON.stringify(blocks).length / 10);
      assert.deepEqual(firstPieces(blocks, 10_000), { blocks, isMore: false });
    }
  });
});

describe('addressing a reply', () => {
  const original = {
    from: 'jun@x',
    replyTo: [],
    to: ['ME@x', 'ai@x'],
    cc: ['ai@x', 'ren@x'],
    references: [],
    subject: 'RE: Hi',
    bodyText: '',
  };
  function replyTo(fields, mode = 'reply') {
    const { to, cc, subject } = beginMail({
      mode,
      original: { ...original, ...fields },
      ownAddresses: ['me@x'],
      signature: '',
      words: { wrote: String },
    });
    return [to, cc, subject];
  }

  it('leaves out oneself and repeats, and follows Reply-To', () => {
    assert.deepEqual(replyTo({}), [['jun@x'], [], 'RE: Hi']);
    assert.deepEqual(replyTo({ replyTo: ['desk@x'] }, 'replyAll'), [['desk@x', 'ai@x'], ['ren@x'], 'RE: Hi']);
  });

  it("sends a reply to one's own mail to those whom it went to", () => {
    assert.deepEqual(replyTo({ from: 'me@x' })[0], ['ai@x']);
    assert.deepEqual(replyTo({ from: 'me@x', to: ['me@x'] })[0], ['me@x']);
  });
});
