import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMultistatus } from '../../../server/src/files/multistatus.js';

const answer = `<?xml version="1.0"?><D:multistatus xmlns:D="DAV:" xmlns:lp1="DAV:">
  <D:response><D:href>/営業&amp;企画/</D:href><D:propstat><D:prop>
    <lp1:resourcetype><D:collection/></lp1:resourcetype></D:prop></D:propstat></D:response>
  <response xmlns="DAV:"><href><![CDATA[/a&b.txt]]></href><propstat><prop>
    <resourcetype/><getcontentlength> 12 </getcontentlength></prop></propstat></response>
</D:multistatus>`;

const byteByByte = (text) => [...Buffer.from(text)].map((byte) => Buffer.of(byte));

test('an answer reads the same under any prefixes, however it is cut up', async () => {
  const responses = await readMultistatus(byteByByte(answer));
  assert.deepEqual(
    responses.map((facts) => [facts.get('href'), facts.has('collection'), facts.get('getcontentlength')]),
    [
      ['/営業&企画/', true, undefined],
      ['/a&b.txt', false, '12'],
    ],
  );
});

test('half an answer, or a web page, is not taken for a smaller folder', async () => {
  for (const text of [answer.slice(0, 260), '<html><body>Sign in</body></html>']) {
    await assert.rejects(readMultistatus(byteByByte(text)), { code: 'connector_unavailable' });
  }
});
