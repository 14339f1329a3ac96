import ICAL from 'ical.js';
import iconv from 'iconv-lite';
import { decode as decodeQuotedPrintable } from 'libqp';

// No vCard library reads 2.1, 3.0 and 4.0 alike, or writes back what it did not understand. So a card is kept as its
// lines, `{raw, group, name, parameters, value}`, and an edit replaces only the lines that it must.

const HEAD = /^(?:([\w-]+)\.)?([\w-]+)((?:;(?:[^:;"]|"[^"]*")*)*):/;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const ENCODING_PARAMETERS = /;((ENCODING|CHARSET|VALUE)=[^;]*|QUOTED-PRINTABLE)/gi;
const LONGEST_HEAD = 2000;
const MOST_PROPERTIES = 5000;

function splitIntoProperties(text) {
  const properties = [];
  let isQuoted = false;
  for (const row of text.trim().split(/\r{0,2}\n|\r/)) {
    const rows = properties.at(-1);
    if (rows && ((isQuoted && rows.at(-1).endsWith('=')) || !/^[\w.-]+[;:]/.test(row))) rows.push(row);
    else {
      if (properties.push([row]) > MOST_PROPERTIES) throw new Error('Too many properties');
      isQuoted = QUOTED_PRINTABLE.test(row);
    }
  }
  return properties;
}

function toLine(rows) {
  const raw = rows.join('\r\n');
  const unfolded =
    rows.length === 1 ? raw : raw.replace(QUOTED_PRINTABLE.test(raw) ? /=\r\n|\r\n[ \t]?/g : /\r\n[ \t]?/g, '');
  const [head = '', group = '', name = '', parameters = ''] = HEAD.exec(unfolded.slice(0, LONGEST_HEAD)) ?? [];
  return { raw, group, name: name.toUpperCase(), parameters, value: unfolded.slice(head.length) };
}

export function parseLines(text) {
  const lines = splitIntoProperties(text).map(toLine);
  const isCard = /^BEGIN:VCARD/i.test(lines[0].raw) && /^END:VCARD/i.test(lines.at(-1).raw);
  if (!isCard) throw new Error('Not a vCard');
  return lines;
}

export const writeLines = (lines) => lines.map(({ raw }) => `${raw}\r\n`).join('');

export const linesNamed = (lines, name) => lines.filter((line) => line.name === name);
export const lineNamed = (lines, name) => lines.find((line) => line.name === name);

function decodedValue({ parameters, value }) {
  if (!QUOTED_PRINTABLE.test(parameters)) return value;
  return iconv.decode(decodeQuotedPrintable(value), /CHARSET=([\w-]+)/i.exec(parameters)?.[1] ?? 'utf-8');
}

const unescape = (value) =>
  value.replace(/\\([n\\,;:"])|\r\n/gi, (_, escaped = 'n') => (/n/i.test(escaped) ? '\n' : escaped)).trim();

export const textOf = (line) => (line ? unescape(decodedValue(line)) : '');

/** The parts of a structured value, such as N or ORG. */
export const partsOf = (line) =>
  line ? [...`${decodedValue(line)} ;`.matchAll(/((?:\\.|[^\\;])*);/gs)].map(([, part]) => unescape(part)) : [];

export const escapeText = (text) => text.replace(/[\\,;]/g, '\\$&').replaceAll('\n', '\\n');

/** A line with an already escaped `value`. */
export function newLine({ group, name, parameters = '' }, value) {
  const unfolded = `${group ? `${group}.` : ''}${name}${parameters}:${value}`;
  return { raw: ICAL.helpers.foldline(unfolded), group, name, parameters, value };
}

/** A line with other text, which keeps its group and every parameter but those of the old encoding. */
export const withValue = (line, value) =>
  newLine({ ...line, parameters: line.parameters?.replace(ENCODING_PARAMETERS, '') }, value);
