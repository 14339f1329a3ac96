import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { addDirectory, crowdOf, namesOf, STAFF } from '../../helpers/directory.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

async function allPages(person, path) {
  const pages = [await person.get(path)];
  while (pages.at(-1).body.nextCursor) pages.push(await person.get(`${path}&cursor=${pages.at(-1).body.nextCursor}`));
  return pages.map(namesOf);
}

describe('reading the directory', () => {
  let inro, company;
  before(async () => {
    inro = await startInro();
    company = await addDirectory(inro);
  });
  after(() => inro.stop());

  const found = async (query) => namesOf(await company.search(query));

  it('sorts by reading, and finds part of a unit name', async () => {
    assert.deepEqual(await found({ q: '営業' }), ['阿部 凛', '加藤 健', '佐藤 美香']);
  });

  it('finds a person however the query is written', async () => {
    const queries = {
      '髙橋 由衣': ['高橋', 'たかはし', 'ﾀｶﾊｼ', '高橋由衣', 'ゆい　たかはし', 'CONTROLLER', 'finance 高', '２１０４'],
      "Zoë O'Neill-Müller": ['zoe', 'oneill muller', 'O’Neill', '020 7946'],
      'Ken Mori': ['mori, ken', 'ken.mori@hinode', '0312345678', '03ｰ1234ｰ5678', '+81 3 1234 5678', '(03) 1234-5678'],
    };
    for (const [name, spellings] of Object.entries(queries)) {
      for (const q of spellings) assert.deepEqual(await found({ q }), [name], q);
    }
    for (const q of ['%', '_', '\\', '...', "'; --"]) assert.deepEqual(await found({ q }), [], q);
  });

  it('filters by a unit with its sub-units, and by role', async () => {
    const unitId = (await company.unitNamed('Sales')).id;
    assert.equal((await found({ unitId })).length, 4);
    assert.deepEqual(await found({ unitId, role: 'account manager' }), ['Ken Mori']);
    assert.deepEqual((await company.employee.get(`/directory/roles?unitId=${unitId}`)).body.items[0], {
      name: '主任',
      headCount: 2,
    });
  });

  it('counts heads under the filter, and leaves out units with none', async () => {
    const counts = async (query) => {
      const { body } = await company.employee.get(`/directory/tree?${query}`);
      return [body.headCount, ...body.items.map((unit) => `${unit.name} ${unit.headCount}`)];
    };
    assert.deepEqual(await counts(''), [6, 'Sales 4', 'Finance 2']);
    assert.deepEqual(await counts('role=主任'), [2, 'Sales 2']);
    assert.deepEqual(await counts('unitId=removed'), [6, 'Sales 4', 'Finance 2']);
  });

  it('shows leavers only to an administrator who asks for them', async () => {
    const { admin, employee } = company;
    const [leaver] = (await company.search({ status: 'left' })).body.items;
    assert.equal(leaver.name, 'Taro Gone');
    assert.deepEqual(await found({ q: 'gone' }), []);
    assert.deepEqual(namesOf(await employee.get('/people/suggestions?q=gone')), []);
    assert.deepEqual(namesOf(await employee.get('/directory/roles?q=clerk')), []);
    for (const list of ['people', 'tree', 'roles']) {
      assert.equal(outcome(await employee.get(`/directory/${list}?status=left`)), '403 forbidden');
    }
    assert.equal(outcome(await employee.get(`/directory/people/${leaver.id}`)), '404 not_found');
    assert.deepEqual((await admin.get(`/directory/people/${leaver.id}`)).body.unitPath, ['Sales', 'Sales West']);
  });

  it("shows nothing of another company's", async () => {
    const { employee } = await addDirectory(inro, { staff: null });
    const { id, unitId } = await company.personNamed('Mori');
    assert.equal(outcome(await employee.get(`/directory/people/${id}`)), '404 not_found');
    for (const list of [`people?unitId=${unitId}`, `tree?unitId=${unitId}`, `units?ids=${unitId}`]) {
      assert.deepEqual(namesOf(await employee.get(`/directory/${list}`)), []);
    }
  });

  it('pages by 30 with no hole, closer matches first', async () => {
    const others = '8,Abe Ito,,,Depot/Dock,Clerk,,,,,\n9,Ann Leclerk,,,Finance,,,,,,\n';
    const { employee, unitNamed } = await addDirectory(inro, { staff: STAFF + others + crowdOf(59, 'Depot') });
    const clerks = Array.from({ length: 59 }, (_, index) => `Clerk ${100 + index}`);

    const results = await allPages(employee, '/directory/people?q=clerk');
    assert.deepEqual(
      results.map((page) => page.length),
      [30, 30, 1],
    );
    assert.deepEqual(results.flat(), [...clerks, 'Ann Leclerk', 'Abe Ito']);
    const depot = `/directory/tree?unitId=${(await unitNamed('Depot')).id}`;
    assert.deepEqual((await allPages(employee, depot)).flat(), ['Dock', ...clerks]);
    assert.ok(gzipSync(JSON.stringify((await employee.get(depot)).body)).length < 3000);
    assert.equal(outcome(await employee.get(`${depot}&cursor=nonsense`)), '400 invalid_request');
  });

  it('shows a change at once on another server process', async () => {
    const { employee, importFile } = await addDirectory(inro);
    const elsewhere = httpClient((await inro.addServer()).url, employee.token);
    assert.deepEqual(namesOf(await elsewhere.get('/directory/people?q=newcomer')), []);
    await importFile('name,unit\nA Newcomer,Finance');
    assert.deepEqual(namesOf(await elsewhere.get('/directory/people?q=newcomer')), ['A Newcomer']);
  });

  it('suggests addresses, until the directory is switched off', async () => {
    const { employee, setPolicy } = await addDirectory(inro);
    const suggested = async () => (await employee.get('/people/suggestions?q=mori')).body.items;
    assert.deepEqual(await suggested(), [{ name: 'Ken Mori', email: 'ken.mori@hinode.example' }]);
    await setPolicy({ features: { directory: false } });
    assert.deepEqual(await suggested(), []);
    assert.equal(outcome(await employee.get('/directory/people')), '403 feature_disabled');
  });
});
