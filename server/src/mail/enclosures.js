import { Readable } from 'node:stream';
import { limits } from '@inro/rules/limits.js';
import { openFile } from '../files/index.js';
import { hashSecret } from '../platform/ids.js';
import { Problem } from '../platform/problem.js';
import { attachmentIdOf } from './attachments.js';
import { withImap } from './connections.js';
import { BY_UID } from './folders.js';
import { findDrafts } from './identity.js';
import { filesOf, treeOf } from './parts.js';
import { slicesOf } from './slices.js';

// A draft notes which file each attachment came from, so that it can stand in for one that has gone: an expired
// upload, a part of a mail since moved, or a part of the draft that it replaced.
export const contentIdOf = (fileId) => `${hashSecret(fileId).toString('hex', 0, 16)}@inro`;

const findInDraft = (services, actor, messageId, fileId) =>
  withImap(services, actor, async (client) => {
    const uid = (await findDrafts(client, { messageId })).at(-1);
    const draft = uid && (await client.fetchOne(uid, { bodyStructure: true }, BY_UID));
    const file = draft && filesOf(treeOf(draft.bodyStructure)).find(({ id }) => id === `<${contentIdOf(fileId)}>`);
    if (!file) throw new Problem('not_found', { reason: 'attachmentGone', message: 'An attachment was not found.' });
    return attachmentIdOf({ folder: client.mailbox.path, uidValidity: client.mailbox.uidValidity, uid }, file);
  });

const openEnclosure = (services, actor, messageId, fileId) =>
  openFile(services, actor, fileId).catch(async (error) => {
    if (error.code !== 'not_found') throw error;
    return openFile(services, actor, await findInDraft(services, actor, messageId, fileId));
  });

/** The files to attach, as nodemailer takes them. Their stated sizes are checked before any is read. */
export async function readEnclosures(services, actor, { fileIds, inlineIds = [], messageId, isDraft }) {
  let total = 0;
  function count(bytes) {
    total += bytes;
    if (total <= limits.mailAttachmentBytes) return;
    throw new Problem('too_large', { message: `A mail's attachments are over ${limits.mailAttachmentBytes} bytes.` });
  }

  const files = [];
  const onlyInText = new Set(inlineIds.filter((fileId) => !fileIds.includes(fileId)));
  for (const fileId of [...fileIds, ...onlyInText])
    files.push({ fileId, ...(await openEnclosure(services, actor, messageId, fileId)) });
  files.forEach(({ item }) => count(item.size));

  const enclosures = [];
  for (const { fileId, item, read } of files) {
    const bytes = await read();
    count(bytes.length - item.size);
    const content = Readable.from(slicesOf(bytes));
    const placing = inlineIds.includes(fileId) ? { cid: contentIdOf(fileId) } : { contentDisposition: 'attachment' };
    const headers = isDraft ? { 'Content-ID': `<${contentIdOf(fileId)}>` } : {};
    enclosures.push({ filename: item.name, contentType: item.mime, headers, content, ...placing });
  }
  return enclosures;
}
