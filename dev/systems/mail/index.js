import { simpleParser } from 'mailparser';
import { SAMPLE_PASSWORD, sampleCompanies } from '../../sample/companies.js';
import { addConnectors, connectAccounts } from '../../sample/connectors.js';
import { sampleLabels, SITE_ID } from './labels.js';
import { startMailServer } from './mailServer.js';
import { drawBanner } from './pictures.js';
import { fillMailbox } from './sampleMailbox.js';

// Left for a newcomer to connect.
const NOT_CONNECTED = 'daniel';
const SHOWN_IN_PANEL = 5;

async function describeDelivery({ from, to, raw }) {
  const { subject, headers, attachments } = await simpleParser(raw);
  return {
    from,
    to,
    subject,
    labelHeader: headers.get('msip_labels'),
    attachments: attachments.map(({ filename }) => filename),
  };
}

export async function startMail({ firstPort }) {
  const server = await startMailServer({ imapPort: firstPort, smtpPort: firstPort + 1 });
  for (const company of Object.values(sampleCompanies)) {
    for (const person of company.people)
      await fillMailbox(server.addMailbox(person.email, SAMPLE_PASSWORD), company, person);
  }
  const options = { smtpUrl: server.smtpUrl, labels: Object.values(sampleLabels), siteId: SITE_ID };
  const connector = { id: 'mail', type: 'mail', name: 'Company mail', baseUrl: server.imapUrl, options };

  return {
    // The sample newsletter's images are "on the internet", which nothing here may reach.
    given: { publicFetch: () => async () => new Response(await drawBanner()) },
    async seed(services, companies) {
      for (const company of Object.values(companies)) {
        const users = Object.entries(company.users).filter(([handle]) => handle !== NOT_CONNECTED);
        await addConnectors(services, company, [connector]);
        await connectAccounts(
          services,
          company,
          connector.id,
          users.map(([, user]) => user),
        );
      }
    },
    addControls(router) {
      router.get('/mail', async (_req, res) => {
        const latest = server.delivered.slice(-SHOWN_IN_PANEL).reverse();
        res.json(await Promise.all(latest.map((delivery) => (delivery.described ??= describeDelivery(delivery)))));
      });
    },
    stop: server.stop,
  };
}
