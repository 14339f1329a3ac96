import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { zipArchive } from '../../../dev/documents/zip.js';
import { runAdmin } from '../../helpers/admin.js';
import { addDirectory, crowdOf, namesOf, STAFF } from '../../helpers/directory.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

const tally = ({ body }) => `${body.added} added, ${body.changed} changed, ${body.unchanged} unchanged`;

describe('importing people', () => {
  let inro;
  before(async () => (inro = await startInro()));
  after(() => inro.stop());

  it('changes nothing when repeated, even for namesakes with neither id nor email', async () => {
    const file = `${STAFF},Jun Ito,,,Depot,Driver,,,,,\n,Jun Ito,,,Depot,Packer,,,,,\n`;
    const { importFile } = await addDirectory(inro, { staff: null });
    assert.equal(tally(await importFile(file)), '9 added, 0 changed, 0 unchanged');
    assert.equal(tally(await importFile(file)), '0 added, 0 changed, 9 unchanged');
  });

  it('adds thousands of people once, though their file is sent twice at the same time', async () => {
    const { importFile, admin } = await addDirectory(inro);
    const file = STAFF + crowdOf(2500, 'Depot');
    assert.deepEqual((await Promise.all([importFile(file), importFile(file)])).map(tally).sort(), [
      '0 added, 0 changed, 2507 unchanged',
      '2500 added, 0 changed, 7 unchanged',
    ]);
    assert.equal((await admin.get('/directory/tree')).body.headCount, 2506);
    await importFile(STAFF, 'markMissingLeft=true');
    assert.equal((await admin.get('/directory/tree')).body.headCount, 6);
  });

  it('matches by id, else by email, and keeps the fields whose columns are absent', async () => {
    const { importFile, personNamed } = await addDirectory(inro);
    const ken = await personNamed('Mori');
    await importFile('id,name,unit,email,phone\n005,Ken Hara,sales / SALES WEST,hara@hinode.example,03-1234-5611');
    await importFile('name,unit,email,title\nKen Hara Jr,Sales/Sales West,HARA@hinode.example,');
    assert.deepEqual(await personNamed('Hara'), {
      ...ken,
      employeeId: '005',
      name: 'Ken Hara Jr',
      email: 'hara@hinode.example',
      title: '',
      phones: ['+81312345611', '+819012345605'],
    });
  });

  it('does not take a newcomer for the colleague whose mailbox they share', async () => {
    const { importFile } = await addDirectory(inro);
    const newcomer = await importFile('id,name,unit,email\n50,Ida Berg,Finance,zoe@hinode.example');
    assert.equal(tally(newcomer), '1 added, 0 changed, 0 unchanged');
  });

  it('leaves missing people alone unless asked, and reports a dry run without doing it', async () => {
    const { importFile, search, addPerson, unitNamed } = await addDirectory(inro);
    const ken = await addPerson('Ken Mori', { email: 'ken.mori@hinode.example' });
    const file = 'id,name,unit,Birthday\n4,髙橋 由衣,Audit,1 May';

    const dry = (await importFile(file, 'dryRun=true&markMissingLeft=true')).body;
    assert.deepEqual([dry.markedLeft, dry.accounts.disabled, dry.ignoredColumns], [5, [ken.email], ['Birthday']]);
    assert.equal(outcome(await importFile(file, 'dryrun=true')), '400 invalid_request');
    assert.equal(await unitNamed('Audit'), undefined);

    assert.equal((await importFile(file)).body.missing, 5);
    assert.equal(namesOf(await search({})).length, 6);
    assert.equal(outcome(await ken.get('/policy')), '200');

    await importFile(file, 'markMissingLeft=true');
    assert.deepEqual(namesOf(await search({})), ['髙橋 由衣']);
    assert.equal(outcome(await ken.get('/policy')), '401 unauthorized');
  });

  it('imports nothing from a faulty file, and names row, column and cause', async () => {
    const { importFile, admin } = await addDirectory(inro, { staff: null });
    const top = 'Staff list\n\nid,Name,unit,電話番号,email,status\n1,Ida,HR,,ida@hinode.example,\n\n';
    const faults = [
      ['2,,HR', /^Row 6, column Name: the cell is empty/],
      ['2,Jun,HR,1234-5678', /^Row 6, column 電話番号: "1234-5678" is not a phone number/],
      ['2,Jun,HR,8.13123E+10', /^Row 6, column 電話番号: .* may have lost digits/],
      ['2,#REF!,HR', /^Row 6, column Name: .* error of a formula/],
      ['2,J\0un,HR', /^Row 6, column Name: .* not text/],
      ['2,Jun,HR,,jun.hinode.example', /^Row 6, column email: .*Invalid email/],
      ['2,Jun,HR,,,retired', /^Row 6, column status: "retired" is neither/],
      ['01,Jun,HR', /^Row 6, column id: row 4 has the id/],
      [',Jun,HR,,IDA@hinode.example', /^Row 6, column email: row 4 has ida@/],
      [`2,Jun,${'a/'.repeat(21)}`, /^Row 6, column unit: .* 20 levels/],
      ['2,Ito, Jun,,,,HR', /^Row 6, column 7: the row is longer than the header/],
      ['2,"Jun,HR\n3,Rin,HR', /^Row 6, column 2: a quotation mark is never closed/],
    ];
    for (const [row, message] of faults) assert.match((await importFile(top + row)).body.message, message);
    const { errors } = (await importFile(`${top}2,,HR\n3,Rin,`)).body;
    assert.deepEqual(
      errors.map(({ row, column }) => [row, column]),
      [
        [6, 'Name'],
        [7, 'unit'],
      ],
    );
    assert.deepEqual(namesOf(await admin.get('/directory/units')), []);
  });

  it('says why a whole file is of no use', async () => {
    const { importFile } = await addDirectory(inro, { staff: null });
    const refusal = async (...request) => (await importFile(...request)).body.message;
    assert.match(await refusal('name,phone\nIda,'), /^Row 1: the header has no column unit/);
    assert.match(await refusal('name,unit,Name\nIda,HR,Berg'), /the column name twice/);
    assert.match(await refusal('name,unit\n'), /lists nobody/);
    assert.match(await refusal('\n'), /No header/);
    assert.match(await refusal('PK\x03\x04 cut short'), /workbook is damaged/);
    assert.match(await refusal(STAFF, 'encoding=klingon'), /encoding klingon is unknown/);
    assert.match(await refusal(`name,unit\n${'a,b\n'.repeat(200_001)}`), /200,000 rows/);
  });

  it('refuses at once a workbook with a stray value far from its list', async () => {
    const { importFile } = await addDirectory(inro, { staff: null });
    const sheet = '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
    const { body } = await importFile(await zipArchive({ 'xl/worksheets/sheet1.xml': sheet }));
    assert.match(body.message, /as far as column XFD and row 1048576/);
  });

  it('imports a workbook by command', async () => {
    const { tenant, personNamed } = await addDirectory(inro, { staff: null });
    const run = (file, ...flags) =>
      runAdmin(inro.databaseUrl, ['directory', 'import', '--tenant', tenant.code, file, ...flags]);
    const workbook = fileURLToPath(new URL('staff.xlsx', import.meta.url));
    const { added, sheet } = JSON.parse((await run(workbook, '--json')).stdout);
    assert.deepEqual([added, sheet], [3, '名簿']);
    // The workbook holds these as numbers, without their leading zeros.
    assert.deepEqual((await personNamed('たかはし')).phones, ['+81312345678', '+819012345678']);

    const { exitCode, stderr } = await run(fileURLToPath(new URL('formula-error.xlsx', import.meta.url)));
    assert.equal(exitCode, 1);
    assert.match(stderr, /^Row 2, column phone: .* error of a formula.*\n$/);
  });
});
