import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { addDirectory, namesOf } from '../../helpers/directory.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

const UNITS = '/admin/directory/units';
const PEOPLE = '/admin/directory/people';

describe('editing the directory', () => {
  let inro;
  before(async () => (inro = await startInro()));
  after(() => inro.stop());

  it('adds, changes, moves and removes a unit and a person', async () => {
    const { admin, employee, unitNamed } = await addDirectory(inro);
    const unit = (await admin.post(UNITS, { name: 'Lab' })).body;
    const fields = { name: 'Ida Berg', unitId: unit.id, phones: ['03-1234-5699 内線12'], mobiles: ['09012345699'] };
    const { id } = (await admin.post(PEOPLE, fields)).body;
    await admin.patch(`${PEOPLE}/${id}`, { title: 'Chemist', mobiles: ['08012345699'] });
    await admin.patch(`${UNITS}/${unit.id}`, { name: 'Research', parentId: (await unitNamed('Finance')).id });

    const { title, company, phones, extension, unitPath } = (await employee.get(`/directory/people/${id}`)).body;
    assert.deepEqual([title, company, extension], ['Chemist', 'Hinode Works', '12']);
    assert.deepEqual(phones, ['+81312345699', '+818012345699']);
    assert.deepEqual(unitPath, ['Finance', 'Research']);

    assert.equal(outcome(await admin.delete(`${UNITS}/${unit.id}`)), '409 conflict');
    assert.equal(outcome(await admin.delete(`${PEOPLE}/${id}`)), '204');
    assert.equal(outcome(await admin.delete(`${UNITS}/${unit.id}`)), '204');
    assert.equal(await unitNamed('Research'), undefined);
  });

  it('lists people in order and under their units after each kind of change', async () => {
    const staff = 'name,unit\nBea,HR\nDan,HR\nFay,Lab';
    const { admin, search, personNamed, unitNamed } = await addDirectory(inro, { staff });
    const [bea, dan, lab] = await Promise.all([personNamed('Bea'), personNamed('Dan'), unitNamed('Lab')]);
    const listed = async (q = '') => namesOf(await search({ q })).join(' ');

    await admin.patch(`${PEOPLE}/${bea.id}`, { name: 'Eva', unitId: lab.id });
    assert.equal(await listed(), 'Dan Eva Fay');
    await admin.patch(`${UNITS}/${lab.id}`, { name: 'Research' });
    assert.equal(await listed('research'), 'Eva Fay');
    await admin.delete(`${PEOPLE}/${dan.id}`);
    await admin.post(PEOPLE, { name: 'Ada', unitId: lab.id });
    assert.equal((await admin.get('/directory/tree')).body.headCount, 3);
    assert.equal(await listed(), 'Ada Eva Fay');
  });

  it('refuses employees, other companies and bad values', async () => {
    const { admin, employee, personNamed } = await addDirectory(inro);
    const { admin: outsider } = await addDirectory(inro, { staff: null });
    const { id, unitId } = await personNamed('Mori');
    assert.equal(outcome(await employee.delete(`${PEOPLE}/${id}`)), '403 forbidden');
    assert.equal(outcome(await outsider.delete(`${PEOPLE}/${id}`)), '404 not_found');
    assert.equal(outcome(await outsider.post(PEOPLE, { name: 'Ida', unitId })), '404 not_found');
    assert.equal(outcome(await outsider.post(UNITS, { name: 'Lab', parentId: unitId })), '404 not_found');
    assert.equal(outcome(await admin.patch(`${PEOPLE}/${id}`, { employeeId: '1' })), '409 already_exists');
    assert.equal(outcome(await admin.post(UNITS, { name: 'ＳＡＬＥＳ' })), '409 already_exists');
    for (const change of [{ phones: ['12'] }, { email: 'nobody' }, { name: 'a\0' }, { title: 7 }, { status: 'gone' }]) {
      assert.equal(outcome(await admin.patch(`${PEOPLE}/${id}`, change)), '400 invalid_request');
    }
  });

  it('never lets a unit become its own ancestor, even by two moves at once', async () => {
    const { admin, unitNamed } = await addDirectory(inro);
    const [sales, west, finance] = await Promise.all(['Sales', 'Sales West', 'Finance'].map(unitNamed));
    const move = async (unit, parent) => outcome(await admin.patch(`${UNITS}/${unit.id}`, { parentId: parent.id }));
    assert.equal(await move(sales, sales), '400 invalid_request');
    assert.equal(await move(sales, west), '400 invalid_request');
    assert.deepEqual((await Promise.all([move(sales, finance), move(finance, west)])).sort(), [
      '200',
      '400 invalid_request',
    ]);
  });

  it('refuses a move that would go deeper than 20 levels', async () => {
    const path = Array.from({ length: 19 }, (_, level) => `L${level + 1}`).join('/');
    const { admin, unitNamed } = await addDirectory(inro, { staff: `name,unit\nIda,${path}\nJun,Sales/East` });
    const parentId = (await unitNamed('L19')).id;
    const move = async (name) => outcome(await admin.patch(`${UNITS}/${(await unitNamed(name)).id}`, { parentId }));
    assert.equal(await move('Sales'), '400 limit_reached');
    assert.equal(await move('East'), '200');
  });

  it('links accounts by email, whichever comes first, and follows a change', async () => {
    const { admin, employee, addPerson, personNamed } = await addDirectory(inro);
    const { id } = await personNamed('Mori');
    const linkOf = async (user) => (await user.get('/policy')).body.user.directoryPersonId;
    const ken = await addPerson('Ken Mori', { email: 'Ken.Mori@hinode.example' });
    assert.equal(ken.directoryPersonId, id);
    assert.equal((await admin.patch(`${PEOPLE}/${id}`, { email: employee.email })).body.userId, employee.id);
    assert.deepEqual([await linkOf(ken), await linkOf(employee)], [null, id]);
    await admin.delete(`${PEOPLE}/${id}`);
    assert.equal(await linkOf(employee), null);
  });

  it("disables a leaver's account, but never the last administrator's", async () => {
    const { admin, employee, importFile, personNamed } = await addDirectory(inro, { staff: null });
    await importFile(`name,unit,email\nEmi,HR,${employee.email}\nSora,HR,${admin.email}`);
    const leave = async (email) =>
      (await admin.patch(`${PEOPLE}/${(await personNamed(email)).id}`, { status: 'left' })).body;
    assert.deepEqual((await leave(employee.email)).accounts, { disabled: [employee.email], kept: [] });
    assert.equal(outcome(await employee.get('/policy')), '401 unauthorized');
    assert.deepEqual((await leave(admin.email)).accounts, { disabled: [], kept: [admin.email] });
    assert.equal(outcome(await admin.get('/policy')), '200');
  });

  it('keeps the account of someone who was hired again under a new id', async () => {
    const { employee, importFile, personNamed } = await addDirectory(inro, { staff: null });
    await importFile(`id,name,unit,email,status\n1,Emi,HR,${employee.email},left\n2,Emi,HR,${employee.email},active`);
    assert.equal((await employee.get('/policy')).body.user.directoryPersonId, (await personNamed('Emi')).id);
  });
});
