import { clientSecretSchema, passwordAccountSchema } from '@inro/rules/connectors.js';
import { findUserByEmail } from '../auth/index.js';
import { listAccounts, removeAccount, saveAccount, saveClientSecret } from '../connectors/index.js';
import { Problem, validate } from '../platform/problem.js';
import { readSecret } from './input.js';

const CONNECTOR = { '--connector <id>': "the connector's id in the policy" };
const OWNER = { '--email <email>': 'the person whose account it is (default: the whole company)' };

async function ownerOf({ services, by, options: { connector, email } }) {
  if (email === undefined) return { connectorId: connector };
  const user = await findUserByEmail(services.db, by.tenant.id, email);
  if (!user) throw new Problem('not_found', { message: `${email} has no Inro account.` });
  return { connectorId: connector, userId: user.id };
}

export const connectorCommands = [
  {
    name: 'connector set-account',
    description: 'give a connector an account, with its password on standard input',
    forTenant: true,
    required: { ...CONNECTOR, '--username <name>': 'the user name at the connected system' },
    optional: OWNER,
    async run(command) {
      const account = validate(passwordAccountSchema, {
        username: command.options.username,
        password: await readSecret(),
      });
      await saveAccount(command.services, command.by, { ...(await ownerOf(command)), ...account });
    },
  },
  {
    name: 'connector remove-account',
    description: "forget one of a connector's accounts",
    forTenant: true,
    required: CONNECTOR,
    optional: OWNER,
    run: async (command) => removeAccount(command.services, command.by, await ownerOf(command)),
  },
  {
    name: 'connector accounts',
    description: 'list who has an account for a connector, and whether it is still connected',
    forTenant: true,
    required: CONNECTOR,
    run: ({ services, by, options }) => listAccounts(services, by, options.connector),
  },
  {
    name: 'connector set-client-secret',
    description: "read a connector's OAuth client secret from standard input, and print its redirect URI",
    forTenant: true,
    required: CONNECTOR,
    async run({ services, by, options }) {
      const secret = validate(clientSecretSchema, { clientSecret: await readSecret() });
      return saveClientSecret(services, by, { connectorId: options.connector, ...secret });
    },
  },
];
