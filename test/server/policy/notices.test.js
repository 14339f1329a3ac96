import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { appListFindings } from '@inro/rules/appList.js';
import { DAY } from '@inro/rules/limits.js';
import { cleanUp } from '../../../server/src/operations/cleanUp.js';
import { startInro } from '../../helpers/inro.js';

describe('notices to the administrator', () => {
  let inro;
  before(async () => (inro = await startInro()));
  after(() => inro.stop());

  const report = (person, finding, packages = []) =>
    person.post('/policy/app-check', { finding, packages, platform: 'android' });

  it('pages through every notice once', async () => {
    const company = await inro.addCompany();
    const people = await Promise.all(Array.from({ length: 8 }, () => company.addAdmin()));
    await Promise.all(people.flatMap((person) => appListFindings.map((finding) => report(person, finding))));
    const { body: first } = await people[0].get('/admin/policy/notices');
    const { body: second } = await people[0].get(`/admin/policy/notices?cursor=${first.nextCursor}`);
    const notices = [...first.items, ...second.items].map(({ userId, finding }) => userId + finding);
    assert.deepEqual([notices.length, new Set(notices).size], [32, 32]);
  });

  it('keeps one for a repeated finding, with listed apps only, for 30 days', async () => {
    const company = await inro.addCompany({ policy: { appListMode: 'block', appPackages: ['com.listed'] } });
    const admin = await company.addAdmin('Sora Ueda');
    await report(admin, 'app_blocked', ['com.listed']);
    await report(admin, 'app_blocked', ['com.listed', 'com.private']);
    const { items } = (await admin.get('/admin/policy/notices')).body;
    assert.deepEqual(
      items.map(({ displayName, packages }) => [displayName, packages]),
      [['Sora Ueda', ['com.listed']]],
    );

    inro.clock.advance(31 * DAY);
    await cleanUp(inro.services);
    assert.deepEqual((await (await company.addAdmin()).get('/admin/policy/notices')).body.items, []);
  });
});
