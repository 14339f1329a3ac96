import { cursor, line, text } from '@inro/rules/fields.js';
import { draftSchema, mailFilters, outgoingMailSchema, signatureSchema } from '@inro/rules/mail.js';
import { z } from 'zod';
import { eraseMessage, markMessage, moveMessage } from './changes.js';
import { senderAddressOf } from './compose.js';
import { discardDraft, saveDraft } from './drafts.js';
import { countUnread, listFolders } from './folders.js';
import { listMessages } from './list.js';
import { readMessage } from './message.js';
import { fetchRemoteImage } from './remoteImages.js';
import { sendMail } from './send.js';
import { fileWaitingCopies } from './sentCopies.js';
import { selectSignature, upsertSignature } from './sql.js';

const folder = line(1000);

const moveTo = (action, role) => ({
  method: 'POST',
  path: `/mail/messages/:id/${action}`,
  handle: ({ services, actor, params }) => moveMessage(services, actor, params.id, { role }),
});

export const routes = [
  {
    method: 'GET',
    path: '/mail/folders',
    async handle({ services, actor }) {
      await fileWaitingCopies(services, actor);
      return listFolders(services, actor);
    },
  },
  { method: 'GET', path: '/mail/unread', handle: ({ services, actor }) => countUnread(services, actor) },
  {
    method: 'GET',
    path: '/mail/messages',
    query: z.object({
      folder: text(1000).optional(),
      q: text(200).optional(),
      filter: z.enum(mailFilters).optional(),
      cursor,
    }),
    handle: ({ services, actor, query }) =>
      listMessages(services, actor, { ...query, folder: query.folder || 'INBOX' }),
  },
  {
    method: 'GET',
    path: '/mail/messages/:id',
    query: z.object({ withText: z.stringbool().optional() }),
    handle: ({ services, actor, params, query }) => readMessage(services, actor, params.id, query),
  },
  {
    method: 'GET',
    path: '/mail/messages/:id/images/:position',
    async handle({ services, actor, params, res }) {
      const { bytes, mime } = await fetchRemoteImage(services, actor, params.id, Number(params.position));
      res.type(mime).send(bytes);
    },
  },
  {
    method: 'PATCH',
    path: '/mail/messages/:id',
    body: z.strictObject({ unread: z.boolean().optional(), flagged: z.boolean().optional() }),
    handle: ({ services, actor, params, body }) => markMessage(services, actor, params.id, body),
  },
  {
    method: 'POST',
    path: '/mail/messages/:id/move',
    body: z.strictObject({ folder }),
    handle: ({ services, actor, params, body }) => moveMessage(services, actor, params.id, body),
  },
  moveTo('archive', 'Archive'),
  moveTo('trash', 'Trash'),
  {
    method: 'DELETE',
    path: '/mail/messages/:id',
    handle: ({ services, actor, params }) => eraseMessage(services, actor, params.id),
  },
  {
    method: 'PUT',
    path: '/mail/draft',
    body: draftSchema,
    handle: ({ services, actor, body }) => saveDraft(services, actor, body),
  },
  {
    method: 'DELETE',
    path: '/mail/draft',
    query: draftSchema.pick({ clientId: true, draftId: true }),
    handle: ({ services, actor, query }) => discardDraft(services, actor, query),
  },
  {
    method: 'POST',
    path: '/mail/send',
    body: outgoingMailSchema,
    handle: ({ services, actor, body }) => sendMail(services, actor, body),
  },
  {
    method: 'GET',
    path: '/mail/sender',
    handle: async ({ services, actor }) => ({
      address: await senderAddressOf(services, actor),
      signature: await selectSignature(services.db, actor.user.id),
    }),
  },
  {
    method: 'PUT',
    path: '/mail/signature',
    body: signatureSchema,
    handle: ({ services, actor, body }) => upsertSignature(services.db, actor.user.id, body.signature),
  },
];
