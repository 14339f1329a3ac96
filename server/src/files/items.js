import { extensionOf, fileKindOf } from '@inro/rules/files.js';
import mimeTypes from 'mime-types';
import { found, Problem } from '../platform/problem.js';
import { contributions } from '../platform/process.js';

export const fileIdOf = (sourceName, key) => `${sourceName}_${key}`;

/** `[sourceName, key]`, or an empty list for what is no file id. */
export const partsOf = (fileId) => /^([a-z]+)_(.+)$/i.exec(fileId)?.slice(1) ?? [];

export function toFileItem({ id, connectorId = null, name, mime, size, encrypted = false, width, height, modifiedAt }) {
  const type = mimeTypes.lookup(extensionOf(name)) || mime || 'application/octet-stream';
  const isArchive = fileKindOf({ name, mime: type }) === 'archive';
  return { id, connectorId, name, mime: type, size, encrypted, isArchive, width, height, modifiedAt };
}

/**
 * Finds a file with the actor's own rights. Domains contribute `fileSources`, each `{name, open}`, where
 * `open(services, actor, key)` checks those rights and gives nothing, or `{name, size, read}` with any of `mime`,
 * `connectorId`, `version` (if the bytes behind a key can change) and `viewOnly`.
 */
export async function openToView(services, actor, fileId) {
  const [sourceName, key] = partsOf(fileId);
  const source = found(contributions(services, 'fileSources').find(({ name }) => name === sourceName));
  const file = found(await source.open(services, actor, key));
  return { ...file, version: String(file.version ?? ''), item: toFileItem({ ...file, id: fileId }) };
}

/** `{item, read}` of a file that the actor may pass on, as an attachment. */
export async function openFile(services, actor, fileId) {
  const file = await openToView(services, actor, fileId);
  if (file.viewOnly) throw new Problem('not_found');
  return file;
}
