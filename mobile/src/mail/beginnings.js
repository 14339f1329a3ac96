import { MOST_REFERENCES, quoted } from '@inro/rules/mail.js';
import { addressesIn } from '@inro/rules/recipients.js';

const lowerCased = (addresses) => [...new Set(addresses.map((address) => address.toLowerCase()))];

const prefixed = (prefix, pattern, subject) => (pattern.test(subject) ? subject : `${prefix}: ${subject}`.trim());

const senderOf = ({ from, fromName }) => (fromName ? `${fromName} <${from}>` : from);

/** A long thread keeps its first mail and its latest ones. */
const shortened = ([first, ...later]) => (first ? [first, ...later.slice(1 - MOST_REFERENCES)] : []);

const continuing = (original) => ({
  references: shortened([...original.references, original.messageId].filter(Boolean)),
  sensitivityLabelId: original.sensitivityLabelId,
});

function replyRecipients(original, ownAddresses, toAll) {
  const isOwn = (address) => ownAddresses.includes(address);
  const others = (addresses) => lowerCased(addresses).filter((address) => !isOwn(address));
  const authors = lowerCased(original.replyTo.length > 0 ? original.replyTo : [original.from].filter(Boolean));
  // A reply to one's own mail goes to those whom it went to.
  const addressed = others(toAll || isOwn(original.from.toLowerCase()) ? [...authors, ...original.to] : authors);
  const to = addressed.length > 0 ? addressed : authors;
  return { to, cc: toAll ? others(original.cc).filter((address) => !to.includes(address)) : [] };
}

function reply({ mode, original, ownAddresses, words, signed }) {
  return {
    ...continuing(original),
    ...replyRecipients(original, ownAddresses, mode === 'replyAll'),
    subject: prefixed('Re', /^re:/i, original.subject),
    body: `${signed}\n\n${words.wrote(senderOf(original))}\n${quoted(original.bodyText)}`,
    answeredId: original.id,
  };
}

const forward = ({ original, words, signed }) => ({
  ...continuing(original),
  subject: prefixed('Fwd', /^fwd?:/i, original.subject),
  body: `${signed}\n\n${words.forwarded(senderOf(original))}\n\n${original.bodyText}`,
  attachments: original.attachments,
  forwardedId: original.id,
});

const draft = ({ original }) => ({
  to: lowerCased(original.to),
  cc: lowerCased(original.cc),
  bcc: lowerCased(original.bcc),
  subject: original.subject,
  body: original.bodyText,
  attachments: original.attachments,
  sensitivityLabelId: original.sensitivityLabelId,
  references: shortened(original.references),
  answeredId: original.answeredId,
  forwardedId: original.forwardedId,
  draftId: original.id,
});

const fresh = ({ given: { to = '', cc = '', subject = '', body = '' }, signed }) => ({
  to: lowerCased(addressesIn(String(to))),
  cc: lowerCased(addressesIn(String(cc))),
  subject: String(subject),
  body: `${body}${signed}`,
});

const BEGINNINGS = new Map(Object.entries({ reply, replyAll: reply, forward, draft }));

/** What Compose opens with: by `mode` from an `original`, or else from the fields that a link has `given`. */
export function beginMail({ signature, ...start }) {
  const blank = { to: [], cc: [], bcc: [], attachments: [], references: [], sensitivityLabelId: null };
  const begin = (start.original && BEGINNINGS.get(start.mode)) || fresh;
  return { ...blank, ...begin({ ...start, signed: signature.trim() && `\n\n-- \n${signature}` }) };
}
