import { CARD_PICTURE, numberOf, PHONE_TYPES, readCard, writesFamilyFirst } from './card.js';
import { escapeText, lineNamed, linesNamed, newLine, partsOf, textOf, withValue } from './lines.js';

/** Puts `line` in the place of `old`, or before END. Without a line, removes `old`. */
function put(lines, old, line) {
  lines.splice(old ? lines.indexOf(old) : -1, old ? 1 : 0, ...(line ? [line] : []));
}

function setParts(lines, name, parts) {
  const old = lineNamed(lines, name);
  put(lines, old, parts.some(Boolean) && withValue(old ?? { name }, parts.map(escapeText).join(';')));
}

/** Other programs show N, so it follows the name. Its parts stay for as long as the name still holds them. */
function setName(lines, name) {
  let rest = ` ${name.replace(/\s+/g, ' ')} `;
  const oldParts = partsOf(lineNamed(lines, 'N'));
  const parts = Array.from({ length: 5 }, (_, position) => {
    const words = ` ${oldParts[position]?.replaceAll(',', ' ')} `;
    if (!oldParts[position] || !rest.includes(words)) return '';
    rest = rest.replace(words, ' ');
    return oldParts[position];
  });
  const words = rest.split(' ').filter(Boolean);
  parts[0] ||= (writesFamilyFirst(name) ? words.shift() : words.pop()) ?? '';
  parts[1] = [parts[1], ...words].join(' ').trim();
  setParts(lines, 'FN', [name]);
  setParts(lines, 'N', parts);
}

function setReading(lines, reading) {
  const [family, ...given] = reading.split(/\s+/);
  setParts(lines, 'X-PHONETIC-LAST-NAME', [family]);
  setParts(lines, 'X-PHONETIC-FIRST-NAME', [given.join(' ')]);
  // The other places for a reading would go on giving the old one.
  for (const line of [...lines]) {
    const isReading = line.name === 'SORT-STRING' || (line.name === 'SOUND' && /X-IRMC-N/i.test(line.parameters));
    if (isReading) put(lines, line, reading && withValue(line, escapeText(reading)));
    const parameters = line.parameters.replace(/;SORT-AS=("[^"]*"|[^;]*)/i, '');
    if (line.name === 'N' && parameters !== line.parameters)
      put(lines, line, newLine({ ...line, parameters }, line.value));
  }
}

/**
 * Makes the lines of one name hold the `wanted` entries, each `{value, type}`. An entry that is there already keeps
 * its line, and an edited one takes over a line of its type, with that line's label.
 */
function setEntries(lines, name, entryOf, wanted) {
  const spare = linesNamed(lines, name);
  function claim(matches) {
    const position = spare.findIndex((line) => matches(entryOf(line)));
    return position < 0 ? undefined : spare.splice(position, 1)[0];
  }
  const changed = wanted.filter(({ value, type }) => !claim((old) => old.value === value && old.type === type));
  for (const { value, type } of changed) {
    const old = claim((entry) => entry.type === type);
    put(lines, old, withValue(old ?? { name, parameters: `;TYPE=${type}` }, escapeText(value)));
  }
  for (const gone of spare) {
    const labels = linesNamed(lines, 'X-ABLABEL').filter(({ group }) => group && group === gone.group);
    for (const line of [gone, ...labels]) put(lines, line);
  }
}

const phoneEntry = ({ number, kind }) => ({ value: number, type: PHONE_TYPES[kind] });
const emailEntry = (value) => ({ value, type: 'INTERNET' });

function setCardImage(lines, image) {
  const parameters = `;ENCODING=b;TYPE=${image?.mime.split('/')[1].toUpperCase()}`;
  const line = image && newLine({ name: CARD_PICTURE, parameters }, image.bytes.toString('base64'));
  put(lines, lineNamed(lines, CARD_PICTURE), line);
}

/** Applies the fields that differ from the card's. `cardImage` is `{bytes, mime}`, or null to remove it. */
export function changeCard(lines, { numbers, emails, cardImage, ...texts }, now) {
  const card = readCard(lines);
  const differs = (field) => texts[field] !== undefined && texts[field] !== card[field];
  if (differs('name')) setName(lines, texts.name);
  if (differs('reading')) setReading(lines, texts.reading);
  if (differs('company') || differs('department')) {
    const departments = differs('department') ? [texts.department] : partsOf(lineNamed(lines, 'ORG')).slice(1);
    setParts(lines, 'ORG', [texts.company ?? card.company, ...departments.filter(Boolean)]);
  }
  if (differs('title')) setParts(lines, 'TITLE', [texts.title]);
  if (differs('notes')) setParts(lines, 'NOTE', [texts.notes]);
  if (numbers) setEntries(lines, 'TEL', (line) => phoneEntry(numberOf(line)), numbers.map(phoneEntry));
  if (emails) setEntries(lines, 'EMAIL', (line) => emailEntry(textOf(line)), emails.map(emailEntry));
  if (cardImage !== undefined) setCardImage(lines, cardImage);
  setParts(lines, 'REV', [new Date(now).toISOString().replace(/[-:]|\.\d+/g, '')]);
  return lines;
}
