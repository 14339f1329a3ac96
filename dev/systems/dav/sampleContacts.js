import sharp from 'sharp';
import { vcard } from './texts.js';

const COMPANIES = {
  minato: ['Minato Foods', 'minato-foods.example', '#b75610', '2-4-1 Konan;Minato-ku;Tokyo;108-0075'],
  hokuto: ['北斗乳業株式会社', 'hokuto-dairy.example', '#1967ce', '北一条西3-2;札幌市中央区;北海道;060-0001'],
  sakura: ['Sakura Hotels', 'sakura-hotels.example', '#c13859', '1-8-3 Umeda;Kita-ku;Osaka;530-0001'],
  pacific: ['Pacific Cold Chain', 'pacific-cold.example', '#007e76', '5-2 Higashi-Ogishima;Kawasaki;Kanagawa;210-0869'],
};

// Family name, given name, reading, company, title, and whether their business card was kept.
const PEOPLE = [
  ['Endo', 'Satomi', '', 'minato', 'Purchasing manager', true],
  ['Fujita', 'Koji', '', 'minato', 'Buyer'],
  ['Carter', 'Alice', '', 'pacific', 'Key account director', true],
  ['Lim', 'Benjamin', '', 'pacific', 'Dispatch planner'],
  ['Moreau', 'Chloé', '', 'sakura', 'Executive chef', true],
  ['Nair', 'Priya', '', 'sakura', 'Head of procurement'],
  ['Ogawa', 'Jun', '', 'sakura', 'Banquet manager'],
  ['青木', '誠', 'アオキ マコト', 'hokuto', '営業部長', true],
  ['加藤', '由美', 'カトウ ユミ', 'hokuto', '品質保証'],
  ['髙田', '翔太', 'タカダ ショウタ', 'hokuto', '物流担当'],
  ['渡邊', '恵', 'ワタナベ メグミ', 'minato', '経理課長'],
];

function drawBusinessCard({ name, title, company, colour, phone, email }) {
  const line = (y, size, text, style = 'fill="#475569"') =>
    `<text x="84" y="${y}" font-size="${size}" ${style}>${text}</text>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="910" height="550" font-family="sans-serif">
    <rect width="910" height="550" fill="#fdfcf8"/><rect width="22" height="550" fill="${colour}"/>
    <circle cx="790" cy="110" r="46" fill="${colour}"/><circle cx="812" cy="94" r="30" fill="#fdfcf8"/>
    ${line(122, 38, company, `font-weight="bold" fill="${colour}"`)}
    ${line(244, 28, title)}${line(316, 60, name, 'font-weight="bold" fill="#102640"')}
    ${line(438, 27, phone)}${line(480, 27, email)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function cardText([family, given, reading, companyKey, title, hasCard], position) {
  const [company, domain, colour, address] = COMPANIES[companyKey];
  const name = reading ? `${family} ${given}` : `${given} ${family}`;
  const email = `${reading ? `sales${position}` : family.toLowerCase()}@${domain}`;
  const phone = `03-5550-${7100 + position}`;
  const picture = hasCard && (await drawBusinessCard({ name, title, company, colour, phone, email }));
  const [familyReading, givenReading] = reading.split(' ');
  return vcard(
    [`UID:contact-${position}`, `FN:${name}`, `N:${family};${given};;;`, `ORG:${company}`, `TITLE:${title}`],
    reading && [`X-PHONETIC-LAST-NAME:${familyReading}`, `X-PHONETIC-FIRST-NAME:${givenReading}`],
    [`TEL;TYPE=WORK:${phone}`, `EMAIL;TYPE=INTERNET:${email}`, `ADR;TYPE=WORK:;;${address};`],
    picture && [
      `TEL;TYPE=CELL:090-5550-${7100 + position}`,
      `X-MS-CARDPICTURE;ENCODING=b;TYPE=JPEG:${picture.toString('base64')}`,
    ],
  );
}

export const sampleCards = () => Promise.all(PEOPLE.map(cardText));
