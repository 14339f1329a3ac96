import { lineNamed, linesNamed, partsOf, textOf } from './lines.js';

/** Where Outlook keeps the picture of a business card. */
export const CARD_PICTURE = 'X-MS-CARDPICTURE';

export const PHONE_TYPES = { fax: 'FAX', mobile: 'CELL', work: 'WORK', home: 'HOME', other: 'VOICE' };

export const writesFamilyFirst = (name) => /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}]/u.test(name);

const joined = (parts, separator = ' ') => parts.filter(Boolean).join(separator);

const nameFromParts = ([family = '', given = '', middle]) =>
  joined(writesFamilyFirst(family + given) ? [family, given] : [given, middle, family]);

export function numberOf(line) {
  const types = line.parameters.toUpperCase();
  return {
    number: textOf(line).replace(/^tel:/i, '').replace(/;ext=/i, ' ext. '),
    kind: Object.keys(PHONE_TYPES).find((kind) => types.includes(PHONE_TYPES[kind])) ?? 'other',
  };
}

// Apple and Google write X-PHONETIC, vCard 4 has SORT-AS, and Japanese phones use SOUND or SORT-STRING.
function readingOf(lines) {
  const text = (name) => textOf(lineNamed(lines, name));
  const sound = linesNamed(lines, 'SOUND').find(({ parameters }) => /X-IRMC-N/i.test(parameters));
  const sortAs = /;SORT-AS="?([^";]*)/i.exec(lineNamed(lines, 'N')?.parameters)?.[1].split(',') ?? [];
  const phonetic = joined([text('X-PHONETIC-LAST-NAME'), text('X-PHONETIC-FIRST-NAME')]);
  return (phonetic || joined(sortAs) || joined(partsOf(sound)) || text('SORT-STRING')).normalize('NFKC');
}

/** The base64 text of a picture kept in the card itself. One that is only linked to is never fetched. */
export function pictureIn(lines, name) {
  const line = lineNamed(lines, name);
  if (!line) return undefined;
  return /;(ENCODING=B|BASE64)/i.test(line.parameters) ? line.value : line.value.split(/^data:[^,]*base64\\?,/i)[1];
}

function addressOf(line) {
  const [box, building, street, city, region, code, country] = partsOf(line);
  return writesFamilyFirst(joined([street, city, region]))
    ? joined([code && `〒${code}`, joined([region, city, street], ''), building, box], '\n')
    : joined([box, building, street, joined([city, region, code]), country], '\n');
}

/** Apple keeps each group of contacts as a card of its own. */
export const isGroup = (lines) =>
  lines.some(({ name, value }) => ['KIND', 'X-ADDRESSBOOKSERVER-KIND'].includes(name) && /^group$/i.test(value));

/** What lists and search need of a card. `name` is empty for a card that has none. */
export function readSummary(lines) {
  const textsOf = (name) => linesNamed(lines, name).map(textOf).filter(Boolean);
  const [company = '', ...departments] = partsOf(lineNamed(lines, 'ORG'));
  return {
    name: textOf(lineNamed(lines, 'FN')) || nameFromParts(partsOf(lineNamed(lines, 'N'))),
    reading: readingOf(lines),
    company,
    department: joined(departments),
    title: textOf(lineNamed(lines, 'TITLE')),
    phones: textsOf('TEL'),
    emails: textsOf('EMAIL'),
    hasCardImage: Boolean(pictureIn(lines, CARD_PICTURE)),
  };
}

export function readCard(lines) {
  const [familyName = '', givenName = ''] = partsOf(lineNamed(lines, 'N'));
  return {
    ...readSummary(lines),
    familyName,
    givenName,
    numbers: linesNamed(lines, 'TEL').filter(textOf).map(numberOf),
    addresses: linesNamed(lines, 'ADR').map(addressOf).filter(Boolean),
    notes: textOf(lineNamed(lines, 'NOTE')),
    hasPhoto: Boolean(pictureIn(lines, 'PHOTO')),
  };
}
