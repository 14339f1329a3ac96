import { cardDav, createItem, orUnreadable, withItem } from '../dav/index.js';
import { readCard } from './card.js';
import { changeCard } from './cardChanges.js';
import { parseLines, writeLines } from './lines.js';
import { toContact } from './listing.js';
import { pictureRef, readCardImage } from './pictures.js';

const blankCard = (uid) => `BEGIN:VCARD\nVERSION:3.0\nPRODID:-//Inro//EN\nUID:${uid}\nEND:VCARD`;

/** Gives a function from a card's text to its text with these fields. */
async function editorFor(services, actor, { cardImageRef, ...fields }) {
  const cardImage = cardImageRef && (await readCardImage(services, actor, cardImageRef));
  const now = services.clock.now();
  return (text) => orUnreadable(() => writeLines(changeCard(parseLines(text), { ...fields, cardImage }, now)));
}

export const readContact = (services, actor, request) =>
  withItem(services, actor, cardDav, request, ({ id, text, version, collection }) => {
    const card = orUnreadable(() => readCard(parseLines(text)));
    const { hasCardImage, hasPhoto, ...details } = card;
    const photoRef = hasPhoto ? pictureRef(id, 'photo') : null;
    return { ...details, ...toContact(id, card), photoRef, version, writable: collection.writable };
  });

export async function createContact(services, actor, fields) {
  const edit = await editorFor(services, actor, fields);
  return { id: await createItem(services, actor, cardDav, undefined, (uid) => edit(blankCard(uid))) };
}

/** Changes only the fields given. */
export async function updateContact(services, actor, { id, version, ...fields }) {
  const edit = await editorFor(services, actor, fields);
  await withItem(services, actor, cardDav, { id, version }, (item) => item.save(edit(item.text)));
  return { id };
}

export const deleteContact = (services, actor, request) =>
  withItem(services, actor, cardDav, request, (item) => item.remove());
