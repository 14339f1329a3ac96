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

  it('refuses garbled names, and reads the encoding that it is told', async () => {
    const file = iconv.encode('name,unit\n福田 直樹,HR', 'cp932');
    for (const mistaken of ['utf-8', 'cp1252', 'cp1250']) {
      assert.match(
        (await company.importFile(file, `encoding=${mistaken}`)).body.message,
        /^Row 2, column name: .* encoding/,
      );
    }
    await company.importFile(iconv.encode('name,unit\nИван Петров,HR', 'cp1251'), 'encoding=cp1251');
    assert.deepEqual(namesOf(await company.search({ q: 'иван' })), ['Иван Петров']);
  });

  it('reads a name in UTF-8 that comes after a great deal of plain text', async () => {
    await company.importFile(`name,unit\n${`${' '.repeat(100)},\n`.repeat(3000)}Renée Last,HR`);
    assert.deepEqual(namesOf(await company.search({ q: 'last' })), ['Renée Last']);
  });
});
