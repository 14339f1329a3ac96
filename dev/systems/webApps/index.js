import { once } from 'node:events';
import express from 'express';
import { createRemoteJWKSet, decodeJwt, jwtVerify } from 'jose';
import { addBookmark } from '../../../server/src/browser/bookmarks.js';
import { changePolicy } from '../../../server/src/policy/index.js';
import { SAMPLE_PASSWORD, sampleCompanies } from '../../sample/companies.js';
import { addConnectors, connectAccounts } from '../../sample/connectors.js';
import { customerDesk } from './customerDesk.js';
import { expenses } from './expenses.js';
import { pipeline } from './pipeline.js';

const APPS = [
  { id: 'crm', type: 'crm', name: 'Customer desk', signOn: 'jwt', routes: customerDesk },
  { id: 'pipeline', type: 'sfa', name: 'Sales pipeline', signOn: 'basic', routes: pipeline },
  { id: 'expenses', type: 'webapp', name: 'Expenses', signOn: 'header', routes: expenses },
];

/** How each app learns the visitor's email address, checking what a real one would. */
function emailReaders(serverPort) {
  const keys = Object.fromEntries(
    Object.values(sampleCompanies).map(({ code }) => [
      code,
      createRemoteJWKSet(new URL(`http://127.0.0.1:${serverPort}/tenants/${code}/jwks.json`)),
    ]),
  );
  return {
    header: async (req) => req.get('Remote-User'),
    async jwt(req, company) {
      const token = req.get('Inro-Assertion');
      // The panel can move the server's clock, so the token's own time stands in for this app's.
      const checks = { audience: `http://${req.host}`, currentDate: new Date(decodeJwt(token).iat * 1000) };
      return (await jwtVerify(token, keys[company.code], checks)).payload.email;
    },
    async basic(req) {
      const [email, password] = atob(req.get('Authorization').slice('Basic '.length)).split(':');
      return password === SAMPLE_PASSWORD && email;
    },
  };
}

/** Three company apps for each sample company, told apart by host name, each with another way of signing on. */
export async function startWebApps({ firstPort: port, serverPort }) {
  const readEmail = emailReaders(serverPort);
  const hostOf = (id, company) => `${id}.${company.domain}:${port}`;

  const site = express().use(express.urlencoded());
  for (const company of Object.values(sampleCompanies)) {
    for (const app of APPS) {
      const routes = app.routes({ company, addressOf: (id) => `http://${hostOf(id, company)}` });
      site.use(async (req, res, next) => {
        if (req.host !== hostOf(app.id, company)) return next();
        const email = await readEmail[app.signOn](req, company).catch(() => null);
        req.person = company.people.find((person) => person.email === email);
        return req.person ? routes(req, res, next) : res.status(401).send('Sign in first.');
      });
    }
  }
  const server = site.listen(port, '127.0.0.1');
  await once(server, 'listening');

  async function seed(services, companies) {
    for (const company of Object.values(companies)) {
      const users = Object.values(company.users);
      const connectors = APPS.map(({ id, type, name, signOn }) => {
        return { id, type, name, baseUrl: `http://${hostOf(id, company)}/`, options: { signOn } };
      });
      await addConnectors(services, company, connectors);
      await connectAccounts(services, company, 'pipeline', users);
      const browserAllowlist = APPS.map(({ id }) => hostOf(id, company));
      const policy = await changePolicy(services, { tenant: company.tenant }, { browserAllowlist });
      const bookmark = (id, path, title) =>
        addBookmark(services, { user: users[0], policy }, { url: `http://${hostOf(id, company)}${path}`, title });
      await bookmark('crm', '/customers/minato', 'Minato Foods');
      await bookmark('expenses', '/claims/new', 'New expense claim');
    }
  }

  return { seed, stop: () => server.close().closeAllConnections() };
}
