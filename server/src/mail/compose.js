import { isEmail } from '@inro/rules/recipients.js';
import MailComposer from 'nodemailer/lib/mail-composer';
import { connectorOf, withAccount } from '../connectors/index.js';
import { readEnclosures } from './enclosures.js';
import { messageIdOf, originHeadersOf } from './identity.js';
import { LABEL_HEADER, labelHeaderOf } from './labels.js';
import { withFormattedOriginal } from './quoting.js';

/** The mailbox's own address where its user name is one, else the person's address in Inro. */
export const senderAddressOf = (services, actor) =>
  withAccount(services, actor, connectorOf(actor, 'mail'), ({ username }) =>
    isEmail(username) ? username.toLowerCase() : actor.user.email,
  );

/** A mail's `source` for its recipients, and its `ownCopy`, which also names the blind ones. */
export async function composeMail(services, actor, mail, { label, isDraft }) {
  const from = await senderAddressOf(services, actor);
  const date = new Date(services.clock.now());
  const messageId = messageIdOf(actor, mail.clientId);
  const { html, inlineIds } = isDraft ? {} : await withFormattedOriginal(services, actor, mail);
  const composer = new MailComposer({
    from: { name: actor.user.displayName, address: from },
    to: mail.to,
    cc: mail.cc,
    subject: mail.subject,
    // Without any text, a lone attachment would become the body.
    text: mail.body.replace(/\r\n?/g, '\n') || '\n',
    html,
    attachments: await readEnclosures(services, actor, { fileIds: mail.attachmentIds, inlineIds, messageId, isDraft }),
    date,
    messageId,
    inReplyTo: mail.references.at(-1),
    references: mail.references,
    headers: {
      ...(label && { [LABEL_HEADER]: labelHeaderOf(connectorOf(actor, 'mail'), label, date) }),
      ...(isDraft && originHeadersOf(mail)),
    },
    normalizeHeaderKey: (key) => (key.toLowerCase() === LABEL_HEADER ? LABEL_HEADER : key),
    newline: 'windows',
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const source = await composer.compile().build();
  const blind = mail.bcc.length > 0 && Buffer.from(`Bcc: ${mail.bcc.join(',\r\n ')}\r\n`);
  return { from, date, messageId, source, ownCopy: blind ? Buffer.concat([blind, source]) : source };
}
