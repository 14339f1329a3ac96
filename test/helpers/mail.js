import { simpleParser } from 'mailparser';
import { freePort } from '../../dev/ports.js';
import { buildMail } from '../../dev/systems/mail/buildMail.js';
import { startMailServer } from '../../dev/systems/mail/mailServer.js';
import { saveAccount } from '../../server/src/connectors/index.js';
import { newId } from '../../server/src/platform/ids.js';

export const SITE_ID = 'aa11bb22-cc33-4d44-8e55-ff6677889900';

export const labels = {
  general: { id: '1b2c3d4e-5f60-4172-8394-a5b6c7d8e9f0', name: 'General', color: '#1967ce' },
  secret: { id: '9f8e7d6c-5b4a-4392-8170-f6e5d4c3b2a1', name: '社外秘', color: 'red' },
};

export const mailConnector = ({ imapUrl, smtpUrl }, fields) => ({
  id: 'post',
  type: 'mail',
  name: 'Hinode Mail',
  baseUrl: imapUrl,
  options: { smtpUrl, labels: Object.values(labels), siteId: SITE_ID },
  ...fields,
});

export const startTestMailServer = async (options) =>
  startMailServer({ imapPort: await freePort(), smtpPort: await freePort(), ...options });

/** A company whose mail is on `server`. `addMailUser` gives someone with a mailbox, connected unless told otherwise. */
export async function addMailCompany(inro, server, policy) {
  const company = await inro.addCompany({ policy: { connectors: [mailConnector(server)], ...policy } });

  async function addMailUser(name, { connected = true, ...user } = {}) {
    const person = await company.addPerson(name, user);
    const mailPassword = newId();
    const mailbox = server.addMailbox(person.email, mailPassword);
    const account = { connectorId: 'post', userId: person.id, username: person.email, password: mailPassword };
    if (connected) await saveAccount(inro.services, company, account);
    const list = async (query = '') => (await person.get(`/mail/messages?${new URLSearchParams(query)}`)).body;
    return {
      ...person,
      mailPassword,
      mailbox,
      list,
      /** Puts a mail in a folder, from its `raw` source or from nodemailer's fields. */
      async receive({ folder = 'INBOX', flags, raw, ...fields }) {
        const defaults = { from: 'Jun Ota <jun@partner.example>', to: person.email };
        mailbox.addMessage(folder, { raw: raw ?? (await buildMail({ ...defaults, ...fields })), flags });
      },
      openNewest: async (folder = 'INBOX') =>
        (await person.get(`/mail/messages/${(await list({ folder })).items[0].id}?withText=true`)).body,
      /** What the SMTP server took from this person, parsed, with its envelope's `recipients` and its `raw` text. */
      delivered: () =>
        Promise.all(
          server.delivered
            .filter(({ from }) => from === person.email)
            .map(async ({ to, raw }) => ({ ...(await simpleParser(raw)), recipients: to, raw: String(raw) })),
        ),
      countIn: (folder) => mailbox.listMessages(folder).length,
    };
  }

  return { ...company, addMailUser };
}

export const subjectsOf = ({ items }) => items.map(({ subject }) => subject);
