import assert from 'node:assert/strict';

export const STAFF = `id,name,reading,company,unit,title,phone,mobile,extension,email,status
1,佐藤 美香,サトウ ミカ,,Sales/東日本営業部,課長,03-1234-5601,090-1234-5601,2101,sato@hinode.example,
2,阿部 凛,アベ リン,,Sales/東日本営業部,主任,03-1234-5600,,2102,abe@hinode.example,
3,加藤 健,カトウ ケン,,Sales/東日本営業部,主任,03-1234-5600,,2103,kato@hinode.example,
4,髙橋 由衣,タカハシ ユイ,,Finance,Controller,,,2104,yui@hinode.example,
5,Ken Mori,,Hinode Trading,Sales/Sales West,Account manager,+81312345678,090-1234-5605,2105,ken.mori@hinode.example,
6,Zoë O'Neill-Müller,,,Finance,Account manager,+44 20 7946 0000,,,zoe@hinode.example,
7,Taro Gone,,,Sales/Sales West,Clerk,03-1234-5607,,,gone@hinode.example,left
`;

export const namesOf = ({ body }) => body.items.map((item) => item.name);

/** A company with an administrator, an employee and, unless `staff` is null, a directory. */
export async function addDirectory(inro, { staff = STAFF, ...options } = {}) {
  const company = await inro.addCompany(options);
  const [admin, employee] = await Promise.all([company.addAdmin(), company.addPerson()]);
  const importFile = (file, query = '') => admin.post(`/admin/directory/import?${query}`, new Blob([file]));
  if (staff) assert.equal((await importFile(staff)).status, 200);

  const search = (query) => admin.get(`/directory/people?${new URLSearchParams(query)}`);
  const personNamed = async (q) => (await search({ q })).body.items[0];
  const unitNamed = async (name) => (await admin.get('/directory/units')).body.items.find((unit) => unit.name === name);
  return { ...company, admin, employee, importFile, search, personNamed, unitNamed };
}

/** Rows for `count` people of one unit, named in order. */
export const crowdOf = (count, unit) =>
  Array.from({ length: count }, (_, index) => `${100 + index},Clerk ${100 + index},,,${unit},,,,,,\n`).join('');
