import { z } from 'zod';
import { serverAddress } from './addresses.js';
import { email, id, line, text } from './fields.js';
import { limits } from './limits.js';

export const mailOptionsSchema = z.strictObject({
  smtpUrl: serverAddress('smtps', 'smtp'),
  labels: z.array(z.strictObject({ id: z.guid(), name: line(), color: line().optional() })).default([]),
  siteId: z.guid().optional(),
  internalDomains: z.array(z.hostname().toLowerCase()).max(200).optional(),
});

export const mailFilters = ['unread', 'flagged', 'attachments'];

/** A Message-ID header's value, in printable ASCII. */
export const MESSAGE_ID = /<[!-;=?-~]{1,500}>/;
export const MOST_REFERENCES = 50;

const recipients = z.array(email).max(limits.mailRecipients).default([]);
const clientId = z.string().regex(/^[\w-]{1,64}$/, 'Use up to 64 letters, digits or hyphens');

const compositionSchema = z.object({
  to: recipients,
  cc: recipients,
  bcc: recipients,
  subject: text(1000)
    .overwrite((subject) => subject.replace(/[\r\n]+/g, ' ').trim())
    .default(''),
  body: text(limits.mailBodyCharacters).default(''),
  attachmentIds: z.array(id).max(100).default([]),
  sensitivityLabelId: text(200).nullish(),
  references: z
    .array(z.string().regex(new RegExp(`^${MESSAGE_ID.source}$`), 'Not a Message-ID'))
    .max(MOST_REFERENCES)
    .default([]),
  // Names one mail through all its saves and tries, so that it has one draft and is sent once.
  clientId: clientId.optional(),
  draftId: id.optional(),
  answeredId: id.optional(),
  forwardedId: id.optional(),
});

export const recipientsOf = ({ to, cc, bcc }) => [...new Set([...to, ...cc, ...bcc])];

export const draftSchema = compositionSchema.extend({ clientId });

export const outgoingMailSchema = compositionSchema
  .extend({ evenIfMaybeSent: z.boolean().optional() })
  .refine((mail) => recipientsOf(mail).length > 0, { path: ['to'], error: 'Name at least one recipient' })
  .refine((mail) => recipientsOf(mail).length <= limits.mailRecipients, {
    path: ['to'],
    error: `A mail has at most ${limits.mailRecipients} recipients`,
  });

export const quoted = (words) => words.replace(/^/gm, '> ');

export const lacksMandatoryLabel = (policy, mail) => policy.mailLabelMandatory && !mail.sensitivityLabelId;

export const signatureSchema = z.strictObject({ signature: text(2000) });
