import { removeSsoSettings, saveSsoSettings, showSsoSettings, unlinkIdentity } from '../sso/index.js';
import { readSecret } from './input.js';
import { userCommand } from './userCommand.js';

export const ssoCommands = [
  {
    name: 'sso show',
    description: 'show the single sign-on settings, and the redirect URI to register',
    forTenant: true,
    run: ({ services, by }) => showSsoSettings(services, by),
  },
  {
    name: 'sso set',
    description: "connect a company's OpenID provider",
    forTenant: true,
    required: { '--issuer <url>': "the provider's issuer", '--client-id <id>': "Inro's client id there" },
    optional: {
      '--secret-stdin': 'read the client secret from standard input',
      '--trust-unverified-email': 'match accounts by an email that the provider does not mark as verified',
    },
    run: async ({ services, by, options: { secretStdin, ...settings } }) =>
      saveSsoSettings(services, by, { ...settings, clientSecret: secretStdin && (await readSecret()) }),
  },
  {
    name: 'sso remove',
    description: 'disconnect the provider',
    forTenant: true,
    run: ({ services, by }) => removeSsoSettings(services, by),
  },
  userCommand({
    name: 'sso unlink',
    description: 'let someone whose account at the provider was made anew be matched by email again',
    run: ({ services, by, user }) => unlinkIdentity(services, by, user.id),
  }),
];
