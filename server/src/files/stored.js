import { extensionOf, fileKindOf } from '@inro/rules/files.js';
import { DAY, limits } from '@inro/rules/limits.js';
import mimeTypes from 'mime-types';
import { found, Problem } from '../platform/problem.js';
import { askOnce } from '../sandbox/index.js';
import { readBlob, writeBlob } from './blobs.js';
import { fileIdOf, openFile, partsOf, toFileItem } from './items.js';
import { deleteBlob, insertStoredFile, selectPicture, selectStoredFile } from './sql.js';

export const sealedPictures = { table: 'stored_files', column: 'sealed_picture', purpose: 'picture' };

const OWN = 'own';
const MAX_IMAGE_SIDE = 4096;
const MAX_NAME_LENGTH = 255;

// Control and direction characters could make a name read as another kind of file.
const tidyName = (name) =>
  name
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
    .slice(-MAX_NAME_LENGTH)
    .toWellFormed()
    .normalize() || 'file';

/** `{bytes, mime, width, height}` of an image drawn anew, as JPEG or PNG, without its metadata. */
export const cleanImage = (services, bytes, { maxSide = MAX_IMAGE_SIDE } = {}) =>
  askOnce(services, 'cleanImage', { bytes, maxSide });

async function cleanIfImage(services, file) {
  if (file.picture || fileKindOf(file) !== 'image') return file;
  const image = await cleanImage(services, file.bytes);
  const keepsName = mimeTypes.lookup(extensionOf(file.name)) === image.mime;
  const name = keepsName ? file.name : `${file.name.replace(/\.[^.]*$/, '')}.${mimeTypes.extension(image.mime)}`;
  return { ...image, name };
}

async function store(services, file, { sourceName, ownerId = null, expiresAt = null }) {
  const { bytes, picture, name, mime, encrypted, width, height } = await cleanIfImage(services, file);
  const details = { name: tidyName(name), mime, size: bytes.length, encrypted, width, height };
  const sealedPicture = picture && services.sealer.seal(sealedPictures.purpose, picture);
  return services.db.transaction(async (tx) => {
    const id = await writeBlob({ db: tx, sealer: services.sealer }, bytes, expiresAt);
    await insertStoredFile(tx, { id, ownerId, details, sealedPicture });
    return toFileItem({ ...details, id: fileIdOf(sourceName, id) });
  });
}

async function openStored(services, key, ownerId) {
  const { db, clock, sealer } = services;
  const row = await selectStoredFile(db, key, ownerId, new Date(clock.now()));
  if (!row) return null;
  const readPicture = async () =>
    sealer.open(sealedPictures.purpose, found(await selectPicture(db, key)).sealedPicture);
  return { ...row.details, read: () => readBlob(services, key), readPicture: row.details.width && readPicture };
}

/** Seals `{name, mime?, bytes}` for this person alone, for a day, and gives its FileItem. */
export const storeFile = (services, { user }, file) =>
  store(services, file, { sourceName: OWN, ownerId: user.id, expiresAt: new Date(services.clock.now() + DAY) });

export const ownFiles = { name: OWN, open: (services, { user }, key) => openStored(services, key, user.id) };

/**
 * Seals a lasting copy of a file that the actor may open. Its id belongs to the caller's source, which decides who
 * may read it and then calls `openCopy`. Only a re-encoded image has a `width` and a `height`.
 */
export async function keepCopy(services, actor, fileId, sourceName) {
  const { item, read, readPicture } = await openFile(services, actor, fileId);
  if (item.size > limits.viewedFileBytes) throw new Problem('file_too_large');
  return store(services, { ...item, bytes: await read(), picture: await readPicture?.() }, { sourceName });
}

export const openCopy = (services, key) => openStored(services, key, null);

export const destroyCopy = (db, copyId) => deleteBlob(db, partsOf(copyId)[1]);
