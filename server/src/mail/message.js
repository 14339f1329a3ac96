import { MESSAGE_ID } from '@inro/rules/mail.js';
import { describeAttachments } from './attachments.js';
import { withImap } from './connections.js';
import { fetchContent } from './content.js';
import { ownDraftFieldsOf } from './identity.js';
import { locationOf } from './locations.js';
import { addressesOf, headerOf, summaryOf } from './summary.js';

const messageIdsIn = (header = '') => header.match(new RegExp(MESSAGE_ID, 'g')) ?? [];

/** One MailMessage in full. `withText` adds `bodyText`, for quoting. Reading it does not mark it as read. */
export function readMessage(services, actor, id, options) {
  const location = locationOf(id);
  return withImap(services, actor, async (client, connector) => {
    const { outline, files, remoteImages, ...body } = await fetchContent(services, client, location, options);
    const listed = files.filter(({ unlisted }) => !unlisted);
    const { envelope } = outline;
    return {
      ...summaryOf(connector, location, outline),
      ...ownDraftFieldsOf(actor, outline),
      bcc: addressesOf(envelope.bcc),
      replyTo: addressesOf(envelope.replyTo),
      messageId: messageIdsIn(envelope.messageId)[0] ?? null,
      inReplyTo: messageIdsIn(envelope.inReplyTo)[0] ?? null,
      references: messageIdsIn(headerOf(outline, 'references') ?? envelope.inReplyTo),
      isAttached: Boolean(location.part),
      ...body,
      remoteImageCount: remoteImages.length,
      attachments: await describeAttachments(client, connector, location, listed),
    };
  });
}
