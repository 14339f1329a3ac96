import { changeUser } from '../../../server/src/auth/index.js';
import { saveSsoSettings } from '../../../server/src/sso/index.js';
import { localEnvironment } from '../../localServer.js';
import { aozora, SAMPLE_PASSWORD } from '../../sample/companies.js';
import { addAccountControls } from './controls.js';
import { startIdentityProvider } from './identityProvider.js';
import { startOutbox } from './outbox.js';

const CLIENT = { clientId: 'inro', clientSecret: 'a secret for development only' };

function authenticate(email, password) {
  const person = aozora.people.find((candidate) => candidate.email === email);
  return person && password === SAMPLE_PASSWORD && { sub: person.handle, email, email_verified: true };
}

export async function startAccounts({ firstPort, serverPort }) {
  const { PUBLIC_URL } = localEnvironment({ port: serverPort });
  const outbox = await startOutbox({ smtpPort: firstPort, smsPort: firstPort + 1 });
  const provider = await startIdentityProvider({
    port: firstPort + 2,
    authenticate,
    clients: [
      {
        client_id: CLIENT.clientId,
        client_secret: CLIENT.clientSecret,
        redirect_uris: [`${PUBLIC_URL}/auth/sso/${aozora.code}/callback`],
      },
    ],
  });

  return {
    environment: outbox.environment,
    async seed(services, { aozora: { tenant, users } }) {
      await saveSsoSettings(services, { tenant }, { issuer: provider.issuer, ...CLIENT });
      await changeUser(services, { tenant }, users.ken.id, { mobile: '090-1234-0102' });
    },
    addControls: (router, services) => addAccountControls(router, services, outbox),
    stop: () => Promise.all([outbox.stop(), provider.stop()]),
  };
}
