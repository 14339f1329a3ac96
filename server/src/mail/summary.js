import libmime from 'libmime';
import { LABEL_HEADER, readLabelHeader } from './labels.js';
import { idOf } from './locations.js';
import { filesOf, treeOf } from './parts.js';

/** Where a draft notes which mail it goes on from. A mail that is sent has neither. */
export const ORIGIN_HEADERS = { answeredId: 'x-inro-answers', forwardedId: 'x-inro-forwards' };

export const SUMMARY_QUERY = {
  uid: true,
  flags: true,
  envelope: true,
  internalDate: true,
  bodyStructure: true,
  headers: [LABEL_HEADER, 'references', ...Object.values(ORIGIN_HEADERS)],
};

export const addressesOf = (people = []) =>
  people.map(({ address }) => address).filter((address) => address?.includes('@'));

export const headerOf = ({ headers }, name) => libmime.decodeHeaders(String(headers || ''))[name]?.join('; ');

export const hasAttachments = ({ bodyStructure }) => filesOf(treeOf(bodyStructure)).some((file) => !file.decorates);

const isDate = (date) => date instanceof Date && !Number.isNaN(date.getTime());

/** A MailMessage without its body, from what SUMMARY_QUERY fetched. */
export function summaryOf(connector, location, fetched) {
  const { envelope, flags, internalDate } = fetched;
  return {
    id: idOf(location),
    folder: location.folder,
    from: addressesOf(envelope.from)[0] ?? '',
    fromName: envelope.from?.[0]?.name ?? '',
    to: addressesOf(envelope.to),
    cc: addressesOf(envelope.cc),
    unread: !flags.has('\\Seen'),
    flagged: flags.has('\\Flagged'),
    answered: flags.has('\\Answered'),
    hasAttachments: hasAttachments(fetched),
    ...readLabelHeader(connector, headerOf(fetched, LABEL_HEADER)),
    sentAt: [envelope.date, internalDate].find(isDate) ?? new Date(0),
    subject: envelope.subject ?? '',
  };
}
