import {
  addUser,
  changeUser,
  inviteUser,
  issueToken,
  listAccounts,
  listDevices,
  revokeDevices,
} from '../auth/index.js';
import { readSecret } from './input.js';
import { userCommand } from './userCommand.js';

const ROLE = { '--role <role>': 'employee or admin' };
const MOBILE = { '--mobile <number>': 'where their sign-in codes go by SMS' };
const PASSWORD = { '--password-stdin': 'read a password from standard input' };
const LANGUAGE = { '--language <language>': "en or ja, for the invitation (default: by the company's region)" };

async function everyItem(list) {
  const items = [];
  let page;
  do {
    page = await list(page?.nextCursor);
    items.push(...page.items);
  } while (page.nextCursor);
  return items;
}

const accountFields = async ({ name, passwordStdin, ...fields }) => ({
  ...fields,
  displayName: name,
  password: passwordStdin && (await readSecret()),
});

export const accountCommands = [
  {
    name: 'user add',
    description: 'give someone an account; without a password, they are invited',
    forTenant: true,
    required: { '--email <email>': 'their email address', '--name <name>': 'their name' },
    optional: { ...ROLE, ...MOBILE, ...PASSWORD, ...LANGUAGE },
    run: async ({ services, by, options }) => addUser(services, by, await accountFields(options)),
  },
  {
    name: 'user list',
    description: "list a company's accounts",
    forTenant: true,
    optional: { '--search <words>': 'only those with these words in their name or email' },
    run: ({ services, by, options: { search = '' } }) =>
      everyItem((cursor) => listAccounts(services, by, { q: search, cursor })),
  },
  userCommand({
    name: 'user invite',
    description: 'send a new invitation, whose code also replaces a forgotten password',
    optional: LANGUAGE,
    run: ({ services, by, user, options }) => inviteUser(services, by, user.id, options),
  }),
  userCommand({
    name: 'user set',
    description: 'change a name, role, mobile number or password',
    optional: { '--name <name>': 'their name', ...ROLE, ...MOBILE, '--no-mobile': 'remove the number', ...PASSWORD },
    async run({ services, by, user, options }) {
      const mobile = options.mobile === false ? null : options.mobile;
      return changeUser(services, by, user.id, await accountFields({ ...options, mobile }));
    },
  }),
  userCommand({
    name: 'user disable',
    description: 'sign someone out everywhere and keep them out',
    run: ({ services, by, user }) => changeUser(services, by, user.id, { disabled: true }),
  }),
  userCommand({
    name: 'user enable',
    description: 'let a disabled account sign in again',
    run: ({ services, by, user }) => changeUser(services, by, user.id, { disabled: false }),
  }),
  userCommand({
    name: 'user token',
    description: 'make an API token for an administrator who cannot sign in',
    run: async ({ services, by, user }) => ({ token: await issueToken(services, by, user) }),
  }),
  userCommand({
    name: 'device list',
    description: 'list where someone is signed in',
    run: ({ services, by, user }) => everyItem((cursor) => listDevices(services, by, { userId: user.id, cursor })),
  }),
  userCommand({
    name: 'device revoke',
    description: "sign out someone's devices, which then wipe themselves",
    optional: { '--id <id>': 'only this device' },
    run: ({ services, by, user, options }) => revokeDevices(services, by, { userId: user.id, sessionId: options.id }),
  }),
];
