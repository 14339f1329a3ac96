import imapkit from 'imapkit';
import { startSmtpServer } from '../accounts/smtpServer.js';

const PLUGINS = ['SASL-IR', 'AUTH-PLAIN', 'NAMESPACE', 'LITERALPLUS', 'UIDPLUS', 'MOVE', 'SPECIAL-USE', 'LIST-STATUS'];

const STORAGE = {
  INBOX: {},
  '': {
    separator: '/',
    folders: Object.fromEntries(
      ['Drafts', 'Sent', 'Archive', 'Junk', 'Trash'].map((name) => [name, { 'special-use': `\\${name}` }]),
    ),
  },
};

export const smtpRefusal = (responseCode, message) => Object.assign(new Error(message), { responseCode });

const domainOf = (address) => address.split('@')[1];

/**
 * A mail system in memory that speaks real IMAP and SMTP. Mail to its own people lands in their inboxes, unknown
 * addresses in its own domains are refused, and the rest goes nowhere. `delivered` lists all that it accepted.
 */
export async function startMailServer({ imapPort, smtpPort, plugins = [], smtp: smtpOptions }) {
  const imap = imapkit({ plugins: [...PLUGINS, ...plugins], storage: STORAGE, users: {} });
  await imap.start(imapPort, '127.0.0.1');
  const secrets = new Map();
  const mailboxOf = (address) => imap.control.account(address);
  const isUnknown = (address) => !secrets.has(address) && [...secrets.keys()].map(domainOf).includes(domainOf(address));

  const smtp = await startSmtpServer({
    port: smtpPort,
    onAuth: ({ username, password }, _session, done) =>
      secrets.get(username) === password ? done(null, { user: username }) : done(smtpRefusal(535, 'Wrong password')),
    onRcptTo: ({ address }, _session, done) => done(isUnknown(address) ? smtpRefusal(550, 'No such mailbox') : null),
    onMessage: ({ to, raw }) =>
      to
        .filter((address) => secrets.has(address))
        .forEach((address) => mailboxOf(address).addMessage('INBOX', { raw })),
    ...smtpOptions,
  });

  return {
    imapUrl: `imap://127.0.0.1:${imapPort}`,
    smtpUrl: smtp.url,
    delivered: smtp.received,
    /** imapkit's controls: of the server, and of one person's mailbox. */
    control: imap.control,
    mailboxOf,
    addMailbox(address, password) {
      secrets.set(address, password);
      imap.control.addUser(address, { password });
      return mailboxOf(address);
    },
    stop: () => Promise.all([imap.stop(), smtp.stop()]),
  };
}
