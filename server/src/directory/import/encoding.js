import { decodeText } from '../../platform/text.js';
import { unreadableFile } from './faults.js';

const USUAL_ANYWHERE = ['cp1252', 'cp932'];
// Excel saves CSV in the code page of its country.
const REGIONS_OF = {
  cp932: ['JP'],
  cp1250: ['AL', 'BA', 'CZ', 'HR', 'HU', 'ME', 'PL', 'RO', 'RS', 'SI', 'SK'],
  cp1251: ['BG', 'BY', 'MK', 'RU', 'UA'],
  cp1253: ['CY', 'GR'],
  cp1254: ['TR'],
  cp1257: ['EE', 'LT', 'LV'],
};

/** Unicode is certain, but a code page is only the library's guess. It has to agree with what the company would use. */
function checkGuess(bytes, { text, encoding }, region) {
  const local = Object.keys(REGIONS_OF).filter((codePage) => REGIONS_OF[codePage].includes(region));
  const usual = [...new Set([...local, ...USUAL_ANYWHERE])]
    .map((codePage) => decodeText(bytes, codePage))
    .find((reading) => !reading.text.includes('\ufffd'));
  if (!usual || usual.text === text) return;
  throw unreadableFile(
    `This file could be ${usual.encoding} or ${encoding}, which spell its names differently. Name its encoding, or save it as CSV UTF-8 or xlsx.`,
  );
}

/** `{text, encoding}` of a file from a company in `region`. */
export function readText(bytes, named, region) {
  const decoded = decodeText(bytes, named);
  if (!decoded && named) throw unreadableFile(`The encoding ${named} is unknown. Try utf-8, cp932 or cp1252.`);
  if (!decoded) throw unreadableFile('This is neither a CSV nor an xlsx file. Save it as one, without a password.');
  if (!named && decoded.encoding.startsWith('cp')) checkGuess(bytes, decoded, region);
  return decoded;
}
