import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { sanitizeMail } from '../../../server/src/mail/sanitize.js';

const clean = (html) => sanitizeMail(html).bodyHtml;

const ACTIVE = [
  '<script>fetch("//leak.example")</script>',
  '<img src=x onerror="alert(1)">',
  '<img src="https://leak.example/p.gif" srcset="https://leak.example/2x.gif 2x">',
  '<img src="//leak.example/p.gif"><img src="/admin/users">',
  '<img src="data:image/svg+xml;base64,PHN2Zz4=">',
  '<a href="jav&#x09;ascript:alert(1)" ping="https://leak.example">a</a>',
  '<a href="data:text/html,x">a</a><a href="intent://x">b</a>',
  '<iframe src="https://leak.example"></iframe><object data="https://leak.example"></object>',
  '<link rel="stylesheet" href="https://leak.example/a.css"><style>@import "https://leak.example";</style>',
  '<div style="background:url(https://leak.example);color:url(//leak.example);position:fixed">a</div>',
  '<table background="https://leak.example/b.png"><tr><td>a',
  '<meta http-equiv="refresh" content="0;url=https://leak.example"><base href="https://leak.example">',
  '<form action="https://leak.example"><input name="password" type="image" src="https://leak.example"></form>',
  '<svg><image href="https://leak.example"/></svg><video poster="https://leak.example"></video>',
  '<font color="red;background:url(//leak.example)">a</font>',
];

describe('sanitising mail', () => {
  it('leaves no tag that runs or fetches, however active content is mixed and broken', () => {
    const pieces = fc.constantFrom(...ACTIVE, '<', '"', '<!--', '-->', '<noscript>', '</div>', '<math>', '<p title="');
    const isInert = (html) =>
      (clean(html).match(/<[^>]*>/g) ?? []).every((tag) =>
        /^<\/?(a|p|div|span|table|tr|td|img)( data-remote="\d+"| style="color:red")?( \/)?>$/.test(tag),
      );
    ACTIVE.forEach((html) => assert.ok(isInert(html), clean(html)));
    fc.assert(
      fc.property(fc.array(pieces), (parts) => isInert(parts.join(''))),
      { seed: 9, numRuns: 300 },
    );
  });

  it('keeps structure, emphasis and links, but no widths or backgrounds', () => {
    const html =
      '<center><p style="width:900px;background:#000;font-weight:bold">A <a href="https://a.example/" target="_blank">b</a></p></center>';
    assert.equal(clean(html), '<div><p style="font-weight:bold">A <a href="https://a.example/">b</a></p></div>');
  });

  it('drops hidden text and tracking pixels', () => {
    const unseen = ['width="1" height="1"', 'style="width:1px;height:1px"', 'style="display:none !important"'];
    const { bodyHtml, remoteImages } = sanitizeMail(
      `<div style="display: none !important">Teaser</div><a href="https://t.example" style="display:none">Trap</a>Text` +
        unseen.map((attributes) => `<img src="https://t.example/o" ${attributes}>`).join(''),
    );
    assert.deepEqual([bodyHtml, remoteImages], ['Text', []]);
  });
});
