import { toE164 } from '@inro/rules/phones.js';
import { foldForSearch, searchTerms } from '@inro/rules/search.js';
import { z } from 'zod';
import { cardDav, readItems, splitId } from '../dav/index.js';
import { decodeCursor, PAGE_FETCH, toPage } from '../platform/paging.js';
import { isGroup, readSummary } from './card.js';
import { parseLines } from './lines.js';
import { pictureRef } from './pictures.js';

const SORT_KEY_LENGTH = 80;
// However a number is written, it ends in these digits. Only cards that hold them are worth parsing.
const TELLING_DIGITS = 6;

const positionSchema = z.tuple([z.string(), z.string()]);
const positionOf = ({ id, value }) => [value.sortKey, id];
const compare = (a, b) => (a > b) - (a < b);
const inOrder = (a, b) => compare(a.value.sortKey, b.value.sortKey) || compare(a.id, b.id);

const digitsOf = (text) => text.normalize('NFKC').replace(/\D/g, '');
const shownName = ({ name, company, emails, phones }) => name || company || emails[0] || phones[0] || '';

/** A Contact as lists give it. */
export const toContact = (id, card) => ({
  id,
  connectorId: splitId(id).connectorId,
  name: shownName(card),
  reading: card.reading,
  company: card.company,
  title: card.title,
  phones: card.phones,
  email: card.emails[0] ?? '',
  cardImageRef: card.hasCardImage ? pictureRef(id, 'card') : null,
});

function summarise(text) {
  const lines = parseLines(text);
  if (isGroup(lines)) return { isGroup: true };
  const summary = readSummary(lines);
  const { name, reading, company, department, title, phones, emails } = summary;
  summary.sortKey = foldForSearch(reading || shownName(summary)).slice(0, SORT_KEY_LENGTH);
  summary.words = foldForSearch([name, reading, company, department, title, ...emails].join('|'));
  summary.digits = phones.map(digitsOf).join('|');
  // A string cut from a card keeps the whole card in memory, pictures and all.
  return text.length > 10_000 ? structuredClone(summary) : summary;
}

async function readAll(services, actor) {
  const { items, unreadable } = await readItems(services, actor, cardDav, { key: 'contacts', read: summarise });
  return { items: items.filter(({ value }) => !value.isGroup), unreadable };
}

function matcher(q) {
  const terms = searchTerms(q);
  // The trunk zero is missing from a number that is stored with its country code.
  const digits = /^[\d\s()+.ー-]+$/.test(q.normalize('NFKC')) && digitsOf(q).replace(/^0(?=\d\d)/, '');
  return ({ value }) => terms.every((term) => value.words.includes(term)) || (digits && value.digits.includes(digits));
}

export async function listContacts(services, actor, { q = '', cursor }) {
  const after = decodeCursor(cursor, positionSchema);
  const { items, unreadable } = await readAll(services, actor);
  const matches = items.filter(matcher(q));
  const last = after && { value: { sortKey: after[0] }, id: after[1] };
  const rows = matches.filter((item) => !last || inOrder(item, last) > 0).sort(inOrder);
  const page = toPage(rows.slice(0, PAGE_FETCH), positionOf);
  return { ...page, items: page.items.map(({ id, value }) => toContact(id, value)), total: matches.length, unreadable };
}

export async function findCallers(services, actor, e164) {
  const { items } = await readAll(services, actor);
  return items
    .filter(({ value }) => value.digits.includes(e164.slice(-TELLING_DIGITS)))
    .filter(({ value }) => value.phones.some((phone) => toE164(phone, actor.tenant.region) === e164))
    .sort(inOrder)
    .map(({ value }) => ({ name: shownName(value), company: value.company }));
}

export async function suggestContacts(services, actor, q) {
  const { items } = await readAll(services, actor);
  return items
    .filter(matcher(q))
    .sort(inOrder)
    .flatMap(({ value }) => value.emails.map((email) => ({ name: shownName(value), email })))
    .slice(0, PAGE_FETCH);
}
