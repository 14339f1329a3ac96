import { withTrunkZero } from '@inro/rules/phones.js';
import { foldForSearch, searchTerms } from '@inro/rules/search.js';

// What people put into a name or a number, or leave out, as they please.
const OPTIONAL_MARKS = /[\p{Pd}ー−().,・'’/]/gu;
const VOICING_MARKS = /[\u3099\u309a]/g;
const SORTED_CHARACTERS = 100;

/** In a search text, this parts the name and its reading from the rest. */
export const AFTER_NAMES = '\t';

export const toSearchable = (value) => foldForSearch(value).replace(OPTIONAL_MARKS, '');

export function termsOf(query) {
  const terms = searchTerms(query);
  const words = terms.map(toSearchable).filter(Boolean);
  return [...new Set(words.length > 0 ? words : terms)];
}

export function sortKeyOf({ id, name, reading }) {
  const words = searchTerms(reading || name).join(' ');
  // A phone book files ga with ka. Past U+FFFF, PostgreSQL and JavaScript would disagree on the order.
  const key = words
    .normalize('NFD')
    .replace(VOICING_MARKS, '')
    .replace(/[\u{10000}-\u{10ffff}]/gu, '\uffff');
  return `${key.slice(0, SORTED_CHARACTERS)}\t${id}`;
}

export function searchTextOf({ name, reading, title, email, extension, phones }) {
  const rest = [...[title, email, extension].map(toSearchable), ...phones, ...phones.map(withTrunkZero)];
  return `${toSearchable(name)} ${toSearchable(reading)}${AFTER_NAMES}${rest.join(' ')}`;
}
