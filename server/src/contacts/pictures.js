import { limits } from '@inro/rules/limits.js';
import { cardDav, orUnreadable, SEPARATOR, splitId, withItem } from '../dav/index.js';
import { cleanImage, fileIdOf, openFile } from '../files/index.js';
import { Problem } from '../platform/problem.js';
import { CARD_PICTURE, pictureIn } from './card.js';
import { lineNamed, parseLines } from './lines.js';

const PROPERTIES = new Map([
  ['card', CARD_PICTURE],
  ['photo', 'PHOTO'],
]);
// Enough to read the small print, and little enough for servers that limit the size of a card.
const CARD_IMAGE_SIDE = 1200;

/** The file id of a contact's business `card` or `photo`. */
export const pictureRef = (contactId, kind) => fileIdOf('contact', contactId + SEPARATOR + kind);

export const contactPictures = {
  name: 'contact',
  open: (services, actor, key) =>
    withItem(services, actor, cardDav, { id: key }, ({ text, version, collection }) => {
      const [kind] = splitId(key).rest;
      const lines = orUnreadable(() => parseLines(text));
      const encoded = PROPERTIES.has(kind) && pictureIn(lines, PROPERTIES.get(kind));
      if (!encoded) return null;
      const bytes = Buffer.from(encoded, 'base64');
      const extension = /^[^,]{0,80}png/i.test(lineNamed(lines, PROPERTIES.get(kind)).raw) ? 'png' : 'jpg';
      const { connectorId } = collection;
      return { name: `${kind}.${extension}`, size: bytes.length, connectorId, version, read: async () => bytes };
    }),
};

/** A picked file as an image fit to keep in a card. */
export async function readCardImage(services, actor, fileId) {
  const file = await openFile(services, actor, fileId);
  if (file.item.size > limits.uploadBytes) throw new Problem('too_large');
  return cleanImage(services, await file.read(), { maxSide: CARD_IMAGE_SIDE });
}
