import assert from 'node:assert/strict';
import { on } from 'node:events';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { WebSocket } from 'ws';
import { limits } from '../../../rules/limits.js';
import { openFile } from '../../../server/src/files/index.js';
import { answerWith } from '../../helpers/companyApps.js';
import { outcome } from '../../helpers/http.js';
import { setUpGateway } from './setUp.js';

const AS_NAVIGATION = { headers: { 'sec-fetch-mode': 'navigate', 'sec-fetch-dest': 'document' } };
const AS_FETCH = { headers: { 'sec-fetch-mode': 'cors', 'sec-fetch-dest': 'empty' } };

describe('a download through the gateway', () => {
  const world = setUpGateway();

  it('is refused by its disposition or its type, and no byte gets out', async () => {
    const { ask } = await world.enter({ signOn: 'none' });
    const types = [
      'application/pdf',
      'application/zip',
      'application/octet-stream',
      'Text/CSV; charset=utf-8',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ];
    const dispositions = ['attachment', 'ATTACHMENT; filename="a.txt"', 'download; filename=a.txt'];
    for (const headers of [
      ...types.map((type) => ({ 'content-type': type })),
      ...dispositions.map((value) => ({ 'content-type': 'text/plain', 'content-disposition': value })),
    ]) {
      world.crm.pages['/file'] = answerWith(headers, 'salaries');
      const answers = [await ask('/file'), await ask('/file', AS_FETCH), await ask('/file', AS_NAVIGATION)];
      assert.deepEqual(
        answers.map(({ status }) => status),
        [403, 403, 204],
        JSON.stringify(headers),
      );
      assert.ok(answers.every(({ text }) => !text.includes('salaries')));
    }
  });

  it('is not what a font with a careless type is', async () => {
    const { ask } = await world.enter({ signOn: 'none' });
    world.crm.pages['/font'] = answerWith({ 'content-type': 'application/octet-stream' }, 'glyphs');
    assert.equal((await ask('/font', { headers: { 'sec-fetch-dest': 'font' } })).text, 'glyphs');
  });

  it('is offered to that person’s viewer, unless it is too large', async (t) => {
    const { inro, crm } = world;
    const { ask, person, company } = await world.enter({ signOn: 'none' });
    const socket = new WebSocket(`ws://127.0.0.1:${inro.port}/chat?token=${person.token}`);
    t.after(() => socket.close());
    const frames = on(socket, 'message');
    const next = async () => JSON.parse((await frames.next()).value[0]);
    assert.equal((await next()).type, 'ready');

    const names = {
      [`attachment; filename="quote.pdf"; filename*=UTF-8''${encodeURIComponent('御見積書.pdf')}`]: '御見積書.pdf',
      'attachment; filename="../../100% sure.pdf"': '100% sure.pdf',
      inline: 'quote.pdf',
    };
    for (const [disposition, name] of Object.entries(names)) {
      const headers = {
        'content-type': 'application/pdf',
        'content-encoding': 'gzip',
        'content-disposition': disposition,
      };
      crm.pages['/quote'] = answerWith(headers, gzipSync('%PDF-1.4'));
      await ask('/quote', AS_NAVIGATION);
      const { file } = await next();
      assert.equal(file.name, name);
      const kept = await openFile(inro.services, { tenant: company.tenant, user: person }, file.id);
      assert.equal(String(await kept.read()), '%PDF-1.4');
      assert.equal(outcome(await (await company.addPerson()).get(`/files/${file.id}`)), '404 not_found');
    }

    crm.pages['/huge'] = (_req, res) =>
      res
        .writeHead(200, { 'content-type': 'application/zip', 'content-length': limits.viewedFileBytes + 1 })
        .write('PK');
    assert.equal((await ask('/huge', AS_NAVIGATION)).status, 204);
    assert.deepEqual(await next(), { type: 'download', tooLarge: true });
  });
});
