import { nameNumbered } from '../../sample/names.js';

const SELLERS = ['Section chief', 'Account manager', 'Sales engineer', 'Account manager', 'Sales assistant'];
const BRANCH = ['Branch manager', 'Teller', 'Loan officer', 'Financial adviser'];

// [unit, people besides those with logins, titles with the head's first, options]
const UNITS = {
  AOZORA: [
    ['Sales/Sales East', 0, []],
    ['Sales/Sales West/Osaka', 44, SELLERS],
    ['Sales/Sales West/Nagoya', 28, SELLERS],
    ['Sales/Sales West/福岡営業所', 24, ['所長', '営業担当', '主任', '営業事務'], { inJapanese: true }],
    ['Sales/Overseas/Asia Pacific', 36, SELLERS],
    ['Sales/Overseas/Europe', 18, SELLERS, { company: 'Aozora Europe' }],
    ['Marketing', 16, ['Director', 'Product planner', 'Designer', 'Market analyst']],
    ['Operations/Logistics', 26, ['Dispatch lead', 'Planner', 'Customs specialist']],
    ['Operations/Purchasing', 17, ['Section chief', 'Buyer', 'Quality inspector']],
    [
      'Operations/横浜物流センター',
      48,
      ['センター長', '倉庫担当', '主任', '配送担当'],
      { inJapanese: true, company: '青空物流' },
    ],
    ['Corporate', 1, ['President']],
    ['Corporate/Finance', 14, ['Director', 'Accountant', 'Financial analyst']],
    ['Corporate/Human Resources', 9, ['Section chief', 'Recruiter', 'Payroll specialist']],
    ['Corporate/General Affairs', 11, ['Section chief', 'Office coordinator', 'Support engineer']],
    ['Corporate/Legal', 5, ['General counsel', 'Legal counsel']],
  ],
  KUROGANE: [
    ['Head Office/Risk and Compliance', 12, ['Director', 'Compliance officer', 'Auditor']],
    ['Head Office/Treasury', 9, ['Director', 'Dealer', 'Analyst']],
    ['Retail Banking/Marunouchi Branch', 22, BRANCH],
    ['Retail Banking/Shinjuku Branch', 19, BRANCH],
  ],
};

const FIRST_LINE = { AOZORA: 5677, KUROGANE: 7100 };

function colleague(number, domain, { inJapanese, company }) {
  const { family, given } = nameNumbered(number);
  return {
    name: inJapanese ? `${family.kanji} ${given.kanji}` : `${given.latin} ${family.latin}`,
    reading: inJapanese ? `${family.kana} ${given.kana}` : '',
    email: `${given.latin}.${family.latin}@${domain}`,
    company,
  };
}

/** A sample company's people as the rows of an import, those with logins first. */
export function staffOf({ code, domain, people }) {
  const staff = people.map(({ displayName, unit, title, email }) => ({ name: displayName, unit, title, email }));
  for (const [unit, count, [head, ...titles], options = {}] of UNITS[code]) {
    for (let seat = 0; seat < count; seat += 1) {
      const title = seat === 0 ? head : titles[seat % titles.length];
      staff.push({ ...colleague(staff.length, domain, options), unit, title });
    }
  }
  return staff.map((person, number) => ({
    id: 1001 + number,
    reading: '',
    company: '',
    ...person,
    phone: `03-1234-${FIRST_LINE[code] + number}`,
    mobile: number % 3 === 2 ? '' : `090-0123-${FIRST_LINE[code] + number}`,
    extension: 2140 + 4 * number,
  }));
}
