import { toE164 } from '@inro/rules/phones.js';
import { foldForSearch, searchTerms } from '@inro/rules/search.js';
import { cardDav, inOrder, readItems, readPage, splitId } from '../dav/index.js';
import { PAGE_FETCH } from '../platform/paging.js';
import { isGroup, readSummary } from './card.js';
import { parseLines } from './lines.js';
import { pictureRef } from './pictures.js';

const SORT_KEY_LENGTH = 80;
// However a number is written, it ends in these digits. Only cards that hold them are worth parsing.
const TELLING_DIGITS = 6;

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

/** A row for each contact whose summary `matches`. */
async function findContacts(services, actor, matches) {
  const { items, unreadable } = await readItems(services, actor, cardDav, { key: 'contacts', read: summarise });
  const rows = items
    .filter(({ value }) => !value.isGroup && matches(value))
    .map(({ id, value }) => ({ id, sortKey: value.sortKey, card: value }));
  return { rows, total: rows.length, unreadable };
}

function matcher(q) {
  const terms = searchTerms(q);
  // The trunk zero is missing from a number that is stored with its country code.
  const digits = /^[\d\s()+.ー-]+$/.test(q.normalize('NFKC')) && digitsOf(q).replace(/^0(?=\d\d)/, '');
  return (card) => terms.every((term) => card.words.includes(term)) || (digits && card.digits.includes(digits));
}

export async function listContacts(services, actor, { q = '', cursor }) {
  const read = () => findContacts(services, actor, matcher(q));
  const page = await readPage(services, actor, cardDav, { key: q, cursor, read });
  return { ...page, items: page.items.map(({ id, card }) => toContact(id, card)) };
}

export async function findCallers(services, actor, e164) {
  const hasNumber = ({ digits, phones }) =>
    digits.includes(e164.slice(-TELLING_DIGITS)) && phones.some((phone) => toE164(phone, actor.tenant.region) === e164);
  const { rows } = await findContacts(services, actor, hasNumber);
  return rows.sort(inOrder).map(({ card }) => ({ name: shownName(card), company: card.company }));
}

export async function suggestContacts(services, actor, q) {
  const { rows } = await findContacts(services, actor, matcher(q));
  return rows
    .sort(inOrder)
    .flatMap(({ card }) => card.emails.map((email) => ({ name: shownName(card), email })))
    .slice(0, PAGE_FETCH);
}
