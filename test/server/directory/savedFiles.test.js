import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { addDirectory, namesOf } from '../../helpers/directory.js';
import { startInro } from '../../helpers/inro.js';

const EUROPEAN = `id,name,unit,phone,extension,status
1001,Jürgen Müller,Vertrieb/Süd,+49 30 1234567,2140,active
1002,Hélène D’Arc,Comptabilité,03-1234-5678,,active
`;

const JAPANESE = `社員番号,氏名,フリガナ,会社名,部署,役職,電話番号,携帯電話,内線,メールアドレス,状態
1,髙橋 由衣,ﾀｶﾊｼ ﾕｲ,㈱日の出,営業本部/東日本営業部,課長,03-1234-5678,090-1234-5678,123,yui@hinode.example,在籍
2,山﨑 健,ヤマザキ ケン,㈱日の出,総務部,主任,,,,ken@hinode.example,退職
`;

const eachCell = (change) => EUROPEAN.replace(/[^,\n]+/g, change);

const SAVED_AS = {
  'with a byte-order mark': `\ufeff${EUROPEAN}`,
  'by Excel in Europe': iconv.encode(EUROPEAN.replaceAll(',', ';').replaceAll('\n', '\r\n'), 'cp1252'),
  'by Excel in Japan': iconv.encode(JAPANESE.replaceAll('\n', '\r\n'), 'cp932'),
  'as big-endian Unicode text': Buffer.from(`\ufeff${JAPANESE}`, 'utf16le').swap16(),
  'as Unicode text': iconv.encode(JAPANESE.replaceAll(',', '\t'), 'utf-16'),
  'with a sep line and bars': `sep=|\r${EUROPEAN.replaceAll(',', '|').replaceAll('\n', '\r')}`,
  'with a title and empty rows': `Staff; "final", by unit\n\n${EUROPEAN.replaceAll('\n', '\n,,,,,\n \n')}`,
  'with a repeated header and a total': `${EUROPEAN}${EUROPEAN.split('\n')[0]}\nTotal,2\n`,
  'with quotes and spaces': eachCell(' " $& "'),
  'in other letter case': EUROPEAN.replace(/^.*|active/g, (words) => words.toUpperCase()),
  'with codes formatted as amounts': EUROPEAN.replace('1001', '"1,001"')
    .replace('1002', '1002.0')
    .replace('2140', '2.140'),
  'with an exponent that lost no digit': EUROPEAN.replace('1001', '1.001E+03'),
  'with a dash for nothing': EUROPEAN.replace(',,active', ',-,active'),
  'typed in full width': JAPANESE.replace(/[\d/]/g, (plain) => String.fromCharCode(plain.charCodeAt(0) + 0xfee0)),
  'with the extension in the number': JAPANESE.replace('03-1234-5678', '03ｰ1234ｰ5678 内線123').replace(',123,', ',,'),
};

describe('a staff list as people save it', () => {
  let inro, company;
  before(async () => {
    inro = await startInro();
    company = await addDirectory(inro, { staff: EUROPEAN });
    await company.importFile(JAPANESE);
  });
  after(() => inro.stop());

  for (const [how, file] of Object.entries(SAVED_AS)) {
    it(`equals the clean file when saved ${how}`, async () => {
      const { message, unchanged, ignoredColumns } = (await company.importFile(file, 'dryRun=true')).body;
      assert.deepEqual([message, unchanged, ignoredColumns], [undefined, 2, []]);
    });
  }

  it('takes several numbers from a cell, but not from the slash within one', async () => {
    await company.importFile('name,unit,phone\nIda,HR,"03-1234-5601\n03-1234-5602"\nUwe,HR,+49 6221 / 123456');
    assert.deepEqual((await company.personNamed('Ida')).phones, ['+81312345601', '+81312345602']);
    assert.deepEqual((await company.personNamed('Uwe')).phones, ['+496221123456']);
  });

  it('reads the smallest files in UTF-8', async () => {
    for (const name of ['林', 'Zoë', 'ﾀｶﾊｼ ﾕｲ', 'Š Novák', '“Ace” Ito']) {
      await company.importFile(`id,name,unit\n77,${name},Tiny`);
      assert.deepEqual(namesOf(await company.search({ q: 'tiny' })), [name]);
    }
  });

  it('asks for the encoding when too little text tells it, and reads the one that it is told', async () => {
    for (const [name, encoding] of [
      ['鈴木 翔太', 'cp932'],
      ['ﾀｶﾊｼ ﾕｲ', 'cp932'],
      ['Hélène Dupont', 'cp1252'],
      ['Иван Петров', 'cp1251'],
    ]) {
      const file = iconv.encode(`name;unit\r\n${name};HR\r\n`, encoding);
      assert.match((await company.importFile(file)).body.message, /could be cp\d+ or cp\d+.* Name its encoding/, name);
      await company.importFile(file, `encoding=${encoding}`);
      assert.deepEqual(namesOf(await company.search({ q: `${name} HR` })), [name]);
    }
  });

  it("reads the code page of the company's own country", async () => {
    for (const [region, encoding, name] of [
      ['CZ', 'cp1250', 'Jiří Dvořák'],
      ['GR', 'cp1253', 'Μαρία Νικολάου'],
      ['LV', 'cp1257', 'Jānis Bērziņš'],
    ]) {
      const { search } = await addDirectory(inro, {
        region,
        staff: iconv.encode(`name;unit\r\n${name};HR\r\n`, encoding),
      });
      assert.deepEqual(namesOf(await search({})), [name]);
    }
  });

  it('reads a name in UTF-8 that comes after a great deal of plain text', async () => {
    await company.importFile(`name,unit\n${`${' '.repeat(100)},\n`.repeat(3000)}Renée Last,HR`);
    assert.deepEqual(namesOf(await company.search({ q: 'last' })), ['Renée Last']);
  });
});
