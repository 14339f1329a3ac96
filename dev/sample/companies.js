/** Everyone in the sample companies signs in with this password, to Inro and to the stand-in systems. */
export const SAMPLE_PASSWORD = 'inro-sample';

const peopleOf = (domain, people) =>
  people.map(([displayName, unit, title, role = 'employee']) => ({
    handle: displayName.split(' ')[0].toLowerCase(),
    email: `${displayName.toLowerCase().replace(' ', '.')}@${domain}`,
    displayName,
    unit,
    title,
    role,
  }));

/** Open at all hours, with every feature. */
export const aozora = {
  code: 'AOZORA',
  name: 'Aozora Trading',
  domain: 'aozora.example',
  policy: { timezone: 'Asia/Tokyo', copyPasteAllowed: true },
  people: peopleOf('aozora.example', [
    ['Mika Sato', 'Sales/Sales East', 'Account manager'],
    ['Ken Mori', 'Sales/Sales East', 'Sales engineer'],
    ['Yui Takahashi', 'Sales/Sales East', 'Account manager'],
    ['Hiro Nakamura', 'Sales/Sales East', 'Section chief'],
    ['Aya Kobayashi', 'Corporate/Finance', 'Controller'],
    ['Daniel Okafor', 'Operations/Logistics', 'Section chief'],
    ['Rin Abe', 'Corporate/General Affairs', 'IT administrator', 'admin'],
  ]),
};

/** Office hours only, no copying, an app blocklist and call blocking. */
export const kurogane = {
  code: 'KUROGANE',
  name: 'Kurogane Bank',
  domain: 'kurogane.example',
  policy: {
    timezone: 'Asia/Tokyo',
    usageWindows: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '18:00' })),
    appListMode: 'block',
    appPackages: ['com.example.screenrecorder', 'com.example.filedrop'],
    blockUnknownCalls: true,
    mailLabelMandatory: true,
    sessionIdleMinutes: 5,
    features: { deviceUploads: false },
  },
  people: peopleOf('kurogane.example', [
    ['Naoko Ishii', 'Retail Banking/Marunouchi Branch', 'Loan officer'],
    ['Takeshi Ono', 'Head Office/Risk and Compliance', 'Security officer', 'admin'],
  ]),
};

export const sampleCompanies = { aozora, kurogane };
