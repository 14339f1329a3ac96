import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { HOUR } from '@inro/rules/limits.js';
import { runAdmin } from '../../helpers/admin.js';
import { startInro } from '../../helpers/inro.js';
import { openSocket } from '../../helpers/socket.js';

describe("the provider's policy commands", { concurrency: true }, () => {
  let inro, folder;
  before(async () => {
    inro = await startInro();
    folder = await mkdtemp(join(tmpdir(), 'inro-policy-'));
  });
  after(() => Promise.all([inro.stop(), rm(folder, { recursive: true })]));

  async function newCompany() {
    const company = await inro.addCompany();
    const file = join(folder, `${company.tenant.code}.json`);
    const run = (...args) => runAdmin(inro.databaseUrl, [...args, '--tenant', company.tenant.code, '--json']);
    return { ...company, file, run, read: async (...args) => JSON.parse((await run(...args)).stdout) };
  }

  it('takes back an edited copy of what it showed, saved with a byte-order mark, and pushes it', async () => {
    const { file, read, addPerson } = await newCompany();
    const socket = await openSocket(inro, await addPerson());
    await writeFile(file, `\ufeff${JSON.stringify({ ...(await read('policy', 'show')), copyPasteAllowed: true })}`);
    const { changes } = await read('policy', 'set', file, '--dry-run');
    assert.deepEqual(changes, [{ field: 'copyPasteAllowed', from: false, to: true }]);
    assert.equal((await read('policy', 'set', file)).version, 2);
    assert.equal((await socket.next('policy')).version, 2);
  });

  it('rolls back, and lists the history', async () => {
    const { read, setPolicy } = await newCompany();
    await setPolicy({ copyPasteAllowed: true });
    assert.equal((await read('policy', 'rollback', '--to', '1')).copyPasteAllowed, false);
    assert.equal((await read('policy', 'history')).items[0].restoredFrom, 1);
  });

  it('refuses a broken file in one line', async () => {
    const { file, run } = await newCompany();
    await writeFile(file, '{\n"timezone": Asia\n}');
    const { exitCode, stderr } = await run('policy', 'set', file);
    assert.equal(exitCode, 1);
    assert.match(stderr, /^.*is not a JSON object.*\n$/);
  });

  it('grants and revokes extra time', async () => {
    const { read, addPerson } = await newCompany();
    const person = await addPerson();
    const until = new Date(Date.now() + HOUR).toISOString();
    await read('extra-time', 'grant', '--email', person.email, '--until', until);
    assert.equal((await person.get('/policy')).body.extraTimeUntil, until);
    await read('extra-time', 'revoke', '--email', person.email);
    assert.equal((await person.get('/policy')).body.extraTimeUntil, null);
  });
});
