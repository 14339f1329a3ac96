import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { HOUR } from '@inro/rules/limits.js';
import { domains } from '../../../server/src/domains.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

const SECRET = 'Tsukuyomi';
const UNKNOWN_ID = '000000000000';

// Enough to get past a route's validation, so that the walk reaches its look-up. Other routes are sent `{}`.
const BODIES = {
  'PATCH /admin/users/:userId': { displayName: 'Changed' },
  'PUT /admin/users/:userId/extra-time': { until: new Date(Date.now() + HOUR) },
  'PUT /admin/connectors/:id/credentials': { username: 'changed', password: 'changed' },
  'PATCH /rooms/:roomId': { title: 'Changed' },
  'PATCH /admin/directory/units/:id': { name: 'Changed' },
  'PATCH /admin/directory/people/:id': { name: 'Changed' },
};

const routes = domains.flatMap((domain) => domain.routes ?? []).filter(({ access }) => access !== 'public');

/** The path with every combination of these ids in its parameters. */
const fill = (path, ids) =>
  /:\w+/.test(path) ? ids.flatMap((id) => fill(path.replace(/:\w+/, encodeURIComponent(id)), ids)) : [path];

async function furnish(owner) {
  async function create(path, body) {
    const answer = await owner.post(path, body);
    assert.ok(answer.body.id, `${path} answered ${outcome(answer)}`);
    return answer.body.id;
  }
  const form = new FormData();
  form.append('file', new Blob([SECRET]), `${SECRET}.txt`);
  const fileId = await create('/uploads', form);
  const unitId = await create('/admin/directory/units', { name: SECRET });
  await owner.patch('/admin/policy', { connectors: [{ id: 'dial', name: SECRET, type: 'phone', baseUrl: 'tel:0' }] });
  return [
    owner.id,
    'dial',
    fileId,
    unitId,
    await create('/admin/directory/people', { name: SECRET, unitId }),
    await create('/rooms', { title: SECRET, memberIds: [] }),
    (await owner.get('/me/sessions')).body.items[0].id,
  ];
}

describe('every registered route, as the administrator of another company', () => {
  let inro;
  before(async () => (inro = await startInro()));
  after(() => inro.stop());

  it('answers as if nothing of ours existed, and changes none of it', async () => {
    const owner = await (await inro.addCompany({ name: SECRET })).addAdmin(SECRET);
    const stranger = await (await inro.addCompany()).addAdmin();
    const ids = await furnish(owner);

    async function pathsThatShowTheSecret() {
      const paths = routes.filter(({ method }) => method === 'GET').flatMap(({ path }) => fill(path, ids));
      const answers = await Promise.all(paths.map((path) => owner.get(path)));
      return paths.filter((_, position) => JSON.stringify(answers[position].body).includes(SECRET));
    }
    const shownBefore = await pathsThatShowTheSecret();
    assert.ok(shownBefore.length > 10);

    for (const { method, path } of routes) {
      const body = method === 'GET' ? undefined : (BODIES[`${method} ${path}`] ?? {});
      const forUnknown = outcome(await stranger.request(method, fill(path, [UNKNOWN_ID])[0], body));
      assert.notEqual(forUnknown, '500 internal', `${method} ${path}`);
      for (const filled of fill(path, ids)) {
        const answer = await stranger.request(method, filled, body);
        assert.equal(outcome(answer), forUnknown, `${method} ${filled}`);
        const content = Buffer.isBuffer(answer.body) ? answer.body : JSON.stringify(answer.body);
        assert.ok(!content.includes(SECRET), `${method} ${filled}`);
      }
    }
    assert.deepEqual(await pathsThatShowTheSecret(), shownBefore);
  });
});
