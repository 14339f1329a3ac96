import assert from 'node:assert/strict';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { WebSocket, WebSocketServer } from 'ws';
import { answerWith, sendTo } from '../../helpers/companyApps.js';
import { setUpGateway } from './setUp.js';

const HTML = { 'content-type': 'text/html' };

describe('streams through the gateway', () => {
  const world = setUpGateway();
  const enter = () => world.enter({ signOn: 'none' }, { policy: { copyPasteAllowed: true } });

  it('run both ways, without waiting for a body to end', async () => {
    const { origin, cookie } = await enter();
    const piece = Buffer.alloc(2 * 1024 * 1024, 'a ');
    for (const type of ['video/mp4', 'text/html']) {
      world.crm.pages['/echo'] = (req, res) => req.pipe(res.writeHead(200, { 'content-type': type }));
      const request = sendTo(world.inro, `${origin}/echo`, { method: 'PUT', headers: { cookie }, body: null });
      request.write(piece);
      const [response] = await once(request, 'response');
      await once(response, 'readable');
      request.end(piece);
      assert.equal((await buffer(response)).length, 2 * piece.length);
    }
  });

  it('open an event stream before its first event, and show a slow page as it comes', async () => {
    const { origin, cookie } = await enter();
    world.crm.pages['/events'] = (_req, res) =>
      res.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
    world.crm.pages['/slow'] = (_req, res) => res.writeHead(200, HTML).write('<p>Working</p>');
    const open = async (path) =>
      (await once(sendTo(world.inro, origin + path, { headers: { cookie } }), 'response'))[0];
    const [events, slow] = await Promise.all(['/events', '/slow'].map(open));
    assert.deepEqual([events.statusCode, String(await once(slow, 'data'))], [200, '<p>Working</p>']);
    [events, slow].forEach((response) => response.destroy());
  });

  it('keep the cookies that a WebSocket’s handshake sets', async () => {
    const { ask, origin, cookie } = await enter();
    new WebSocketServer({ server: world.crm.server })
      .on('headers', (lines) => lines.push('Set-Cookie: node=7; HttpOnly; Path=/', 'Set-Cookie: live=1; Path=/'))
      .on('connection', (socket) => socket.send('hello'));
    const headers = { host: new URL(origin).host, origin, cookie };
    const socket = new WebSocket(`ws://127.0.0.1:${world.inro.port}/live`, { headers });
    const [[handshake], [greeting]] = await Promise.all([once(socket, 'upgrade'), once(socket, 'message')]);
    socket.terminate();
    await ask('/');
    assert.deepEqual(
      [handshake.headers['set-cookie'], String(greeting), world.lastRequest().headers.cookie],
      [['live=1; Path=/'], 'hello', 'node=7'],
    );
  });

  it('end in an error, never a short page, when the app breaks off or sends bad gzip', async () => {
    const { ask } = await enter();
    world.crm.pages['/cut'] = (_req, res) => res.writeHead(200, HTML).write('<p>', () => res.destroy());
    world.crm.pages['/bad'] = answerWith({ ...HTML, 'content-encoding': 'gzip' }, 'not gzip');
    for (const path of ['/cut', '/bad']) {
      const { status, code } = await ask(path).catch((error) => error);
      assert.match(String(status ?? code), /^(502|ECONNRESET)$/);
    }
  });
});
