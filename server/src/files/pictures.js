import { fileKindOf } from '@inro/rules/files.js';
import { limits } from '@inro/rules/limits.js';
import { Problem } from '../platform/problem.js';
import { askOnce, FileFault } from '../sandbox/index.js';
import { openToView } from './items.js';

/** An image file drawn anew as a WebP of the size for a bubble or a card. */
export async function pictureOf(services, actor, fileId) {
  const { item, read, readPicture } = await openToView(services, actor, fileId);
  if (readPicture) return readPicture();
  if (fileKindOf(item) !== 'image') throw new FileFault('unsupported');
  if (item.size > limits.viewedFileBytes) throw new Problem('file_too_large');
  return askOnce(services, 'drawPicture', { bytes: await read() });
}
