import assert from 'node:assert/strict';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { before, describe, it } from 'node:test';
import { WebSocket, WebSocketServer } from 'ws';
import { setContractActive } from '../../../server/src/tenants/index.js';
import { sendTo } from '../../helpers/companyApps.js';
import { setUpGateway } from './setUp.js';

const MONDAY_HOURS = { timezone: 'UTC', usageWindows: [{ weekday: 1, start: '09:00', end: '18:00' }] };

describe('access through the gateway', () => {
  const world = setUpGateway();
  before(() => {
    new WebSocketServer({ server: world.crm.server }).on('connection', (socket) =>
      socket.on('message', (data) => socket.send(data)),
    );
    world.crm.pages['/events'] = (_req, res) =>
      res.writeHead(200, { 'content-type': 'text/event-stream' }).write('data: 1\n\n');
  });

  const connect = ({ port }, { origin, cookie }, sender = origin) =>
    new WebSocket(`ws://127.0.0.1:${port}/chat`, 'echo', {
      headers: { host: new URL(origin).host, cookie, origin: sender },
    });

  async function assertEchoes(socket) {
    socket.send('hello');
    assert.equal(String((await once(socket, 'message'))[0]), 'hello');
  }

  const endings = {
    'sign-out': [401, ({ person }) => person.post('/auth/logout')],
    'closing time': [403, () => world.inro.clock.moveTo('2031-03-03T18:00:00Z')],
    'a shorter allowlist': [403, ({ company }) => company.setPolicy({ browserAllowlist: [world.wiki.host] })],
    'a suspended contract': [403, ({ company }) => setContractActive(world.inro.services, company.tenant.id, false)],
    'the feature switch': [403, ({ company }) => company.setPolicy({ features: { browser: false } })],
  };

  for (const [ending, [status, end]] of Object.entries(endings)) {
    it(`ends at once with ${ending}, for open sockets and streams too`, async (t) => {
      t.after(world.inro.clock.reset);
      world.inro.clock.moveTo('2031-03-03T17:45:00Z');
      const visitor = await world.enter({ signOn: 'none' }, { policy: MONDAY_HOURS });
      const socket = connect(world.inro, visitor);
      await once(socket, 'open');
      await assertEchoes(socket);
      const [events] = await once(
        sendTo(world.inro, `${visitor.origin}/events`, { headers: { cookie: visitor.cookie } }),
        'response',
      );
      const cutOff = Promise.all([once(socket, 'close'), assert.rejects(buffer(events))]);

      await end(visitor);
      assert.equal((await visitor.ask('/')).status, status);
      await cutOff;
    });
  }

  it('outlasts other changes of policy, and ends on every process', async () => {
    const visitor = await world.enter({ signOn: 'none' });
    const server = await world.inro.addServer();
    const socket = connect(server, visitor);
    await once(socket, 'open');
    await visitor.company.setPolicy({ sessionIdleMinutes: 7 });
    assert.equal((await visitor.ask('/', { server })).status, 200);
    await assertEchoes(socket);

    await Promise.all([once(socket, 'close'), visitor.person.post('/auth/logout')]);
    assert.equal((await visitor.ask('/', { server })).status, 401);
  });

  it('opens no socket for a page of another site', async () => {
    const socket = connect(world.inro, await world.enter({ signOn: 'none' }), 'https://other.example');
    await assert.rejects(once(socket, 'open'), /403/);
  });
});
