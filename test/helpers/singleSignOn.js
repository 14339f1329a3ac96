import { freePort } from '../../dev/ports.js';
import { startIdentityProvider } from '../../dev/systems/accounts/identityProvider.js';
import { newId, newSecret } from '../../server/src/platform/ids.js';
import { saveSsoSettings, showSsoSettings } from '../../server/src/sso/index.js';

/** One identity provider that these companies all trust. `enrol(email, claims)` gives someone a login there. */
export async function startSingleSignOn({ services }, companies, configuration) {
  const logins = new Map();
  const clientSecret = newSecret();
  const shown = await Promise.all(companies.map((company) => showSsoSettings(services, company)));
  const { issuer, stop } = await startIdentityProvider({
    port: await freePort(),
    authenticate: (email, password) => logins.get(`${email} ${password}`),
    clients: [
      { client_id: 'inro', client_secret: clientSecret, redirect_uris: shown.map(({ redirectUri }) => redirectUri) },
    ],
    ...configuration,
  });
  const settings = { issuer, clientId: 'inro', clientSecret };
  for (const company of companies) await saveSsoSettings(services, company, settings);

  function enrol(email, claims) {
    const password = newId();
    logins.set(`${email} ${password}`, { sub: newId(), email, email_verified: true, ...claims });
    return { email, password };
  }
  return { settings, enrol, stop };
}
