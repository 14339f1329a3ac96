import { z } from 'zod';
import { decodeCursor, PAGE_FETCH, toPage } from '../platform/paging.js';
import { selectPeopleInOrder } from './peopleSql.js';
import { filteredRoster } from './roster.js';
import { termsOf } from './searchText.js';

const BY_START_OF_NAME = 0;
const BY_NAME = 1;
const BY_OTHER_FIELD = 2;
const RANKS = [BY_START_OF_NAME, BY_NAME, BY_OTHER_FIELD];
const NO_MATCH = -1;

const positionSchema = z.tuple([z.literal(RANKS), z.string()]);

function rankOf(entry, terms) {
  let startsName = terms.length === 0;
  let isAllInName = true;
  for (const { term, inUnit } of terms) {
    const at = entry.text.indexOf(term);
    if (at < 0 && !inUnit[entry.node.position]) return NO_MATCH;
    if (at < 0 || at > entry.namesEnd) isAllInName = false;
    else if (at === 0 || entry.text[at - 1] === ' ') startsName = true;
  }
  if (!isAllInName) return BY_OTHER_FIELD;
  return startsName ? BY_START_OF_NAME : BY_NAME;
}

function mayMatch(terms, index, unitPosition) {
  for (const { mayBeIn, inUnit } of terms) if (!mayBeIn(index) && !inUnit[unitPosition]) return false;
  return true;
}

/** The whole records of roster entries, each with its unit's name. */
export async function peopleOf({ db }, entries) {
  if (entries.length === 0) return [];
  const unitNames = new Map(entries.map(({ id, node }) => [id, node.unit.name]));
  const people = await selectPeopleInOrder(db, [...unitNames.keys()]);
  return people.map((person) => ({ ...person, unit: unitNames.get(person.id) }));
}

/** People in the order of their readings, those whose name matches first. */
export async function searchPeople(services, actor, { q, cursor, ...filter }) {
  const [afterRank, afterKey] = decodeCursor(cursor, positionSchema) ?? [BY_START_OF_NAME, ''];
  const { entries, admits, sieve, unitTexts, unitPositions } = await filteredRoster(services, actor, filter);
  const terms = termsOf(q).map((term) => ({
    term,
    mayBeIn: sieve(term),
    inUnit: unitTexts.map((text) => text.includes(term)),
  }));
  const matches = RANKS.map(() => []);
  for (let index = 0; index < entries.length; index += 1) {
    if (!mayMatch(terms, index, unitPositions[index])) continue;
    const entry = entries[index];
    const rank = admits(entry) ? rankOf(entry, terms) : NO_MATCH;
    if (rank < afterRank || (rank === afterRank && entry.sortKey <= afterKey)) continue;
    if (matches[rank].length < PAGE_FETCH) matches[rank].push(entry);
    if (matches[afterRank].length === PAGE_FETCH) break;
  }
  const page = toPage(matches.flat(), (entry) => [rankOf(entry, terms), entry.sortKey]);
  return { ...page, items: await peopleOf(services, page.items) };
}
