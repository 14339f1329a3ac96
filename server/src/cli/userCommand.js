import { findUserByEmail } from '../auth/index.js';
import { Problem } from '../platform/problem.js';

/** A command about one person, named by `--email`. Its `run` also gets that `user`. */
export const userCommand = ({ run, ...command }) => ({
  ...command,
  forTenant: true,
  required: { '--email <email>': 'their email address', ...command.required },
  async run({ services, by, options: { email, ...options } }) {
    const user = await findUserByEmail(services.db, by.tenant.id, email);
    if (!user) throw new Problem('not_found', { message: `${by.tenant.code} has no account for ${email}.` });
    return run({ services, by, user, options });
  },
});
