import { limits } from '@inro/rules/limits.js';
import { fileIdOf, toFileItem } from '../files/index.js';
import { found } from '../platform/problem.js';
import { withImap } from './connections.js';
import { BY_UID, openFolder } from './folders.js';
import { idOf, locationOf } from './locations.js';
import { describeFile, findFile, isAttachedMail, treeOf } from './parts.js';

// IMAP tells only a part's encoded size. The estimate from it is visibly off for small files, so those are measured.
const MEASURED_BYTES = 200_000;

export const attachmentIdOf = (location, { part }) => fileIdOf('mail', idOf({ ...location, part }));

async function downloadParts(client, uid, files) {
  const parts = files.map(({ part }) => part);
  const downloaded = parts.length > 0 && (await client.downloadMany(uid, parts, BY_UID));
  return parts.map((part) => found(downloaded[part]).content ?? Buffer.alloc(0));
}

/** FileItems. `inline` marks those that the text shows, and `mailId` those that open as a mail. */
export async function describeAttachments(client, connector, location, files) {
  const areSmall = files.reduce((sum, { size = 0 }) => sum + size + 1000, 0) <= MEASURED_BYTES;
  const contents = areSmall ? await downloadParts(client, location.uid, files) : [];
  return files.map((file, position) => ({
    ...toFileItem({
      id: file.fileId,
      connectorId: connector.id,
      ...describeFile(file),
      ...(areSmall && { size: contents[position].length }),
    }),
    inline: file.inline,
    mailId: isAttachedMail(file) && file.envelope ? idOf({ ...location, part: file.part }) : undefined,
  }));
}

export const attachmentSource = {
  name: 'mail',
  open(services, actor, key) {
    const location = locationOf(key);
    const inFolder = (work, options) =>
      withImap(
        services,
        actor,
        (client, connector) => openFolder(client, location).then(() => work(client, connector)),
        options,
      );

    return inFolder(async (client, connector) => {
      const mail = found(await client.fetchOne(location.uid, { bodyStructure: true, internalDate: true }, BY_UID));
      const file = found(location.part && findFile(treeOf(mail.bodyStructure), location.part));
      return {
        ...describeFile(file),
        connectorId: connector.id,
        // The same key names another mail in every mailbox.
        version: `${actor.user.id} ${Number(mail.internalDate)}`,
        read: () =>
          inFolder(async (reader) => (await downloadParts(reader, location.uid, [file]))[0], {
            bytes: Math.min(file.size ?? 0, limits.viewedFileBytes),
          }),
      };
    });
  },
};
