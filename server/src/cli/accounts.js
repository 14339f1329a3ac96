import { addUser } from '../auth/index.js';
import { readSecret } from './input.js';

export const accountCommands = [
  {
    name: 'user add',
    description: 'give someone an account',
    forTenant: true,
    required: { '--email <email>': 'their email address', '--name <name>': 'their name' },
    optional: {
      '--role <role>': 'employee (default) or admin',
      '--password-stdin': 'read a password from standard input',
    },
    async run({ services, by, options: { email, name, role, passwordStdin } }) {
      const password = passwordStdin && (await readSecret());
      return addUser(services, by, { email, displayName: name, role, password });
    },
  },
];
