import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { it } from 'node:test';
import { createScratchDatabase } from '../../../dev/database.js';
import { startLocalServer } from '../../../dev/localServer.js';
import { freePort } from '../../../dev/ports.js';
import { findAccount } from '../../../server/src/connectors/index.js';
import { httpClient } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';
import { needs } from '../../helpers/programs.js';
import { openSocket } from '../../helpers/socket.js';

async function say(server, person, roomId, body) {
  const socket = await openSocket(server, person);
  socket.send({ type: 'send', roomId, body });
  await socket.next('message');
}

it(
  'a backup restored into an empty database carries on where it was taken',
  needs('pg_dump', 'pg_restore'),
  async (t) => {
    const [inro, empty] = await Promise.all([startInro(), createScratchDatabase()]);
    let restored = null;
    t.after(async () => {
      await Promise.all([inro.stop(), restored?.stop()]);
      await empty.drop();
    });
    const company = await inro.addCompany();
    const policy = await company.setPolicy({
      connectors: [{ id: 'drive', type: 'storage', baseUrl: 'https://drive.example' }],
    });
    const [sora, emi] = [await company.addAdmin(), await company.addPerson()];
    await sora.put('/admin/connectors/drive/credentials', { username: 'sora', password: 'open sesame' });
    const room = (await sora.post('/rooms', { title: 'Quotes', memberIds: [emi.id] })).body;
    await say(inro, sora, room.id, 'Before the backup');

    const dump = execFileSync('pg_dump', ['--format=custom', inro.databaseUrl]);
    execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', empty.url], { input: dump });
    const environment = { LOG_LEVEL: 'silent', CONVERSION_WORKERS: '0' };
    restored = await startLocalServer({ databaseUrl: empty.url, port: await freePort(), environment });

    await say(restored, emi, room.id, 'After the restore');
    const again = httpClient(restored.url, sora.token);
    const { items } = (await again.get(`/rooms/${room.id}/messages`)).body;
    assert.deepEqual(
      items.map(({ body }) => body),
      ['After the restore', 'Before the backup'],
    );
    assert.equal((await again.get('/policy')).body.version, policy.version);
    const account = await findAccount(restored.services, { tenant: company.tenant, user: emi }, policy.connectors[0]);
    assert.equal(account.password, 'open sesame');
  },
);
