import { createWriteStream } from 'node:fs';
import { auditFilterSchema, exportAudit, listAudit } from '../audit/index.js';
import { validate } from '../platform/problem.js';

const FILTERS = {
  '--action <prefix>': 'only actions that start so, such as signIn',
  '--user-id <id>': 'only what was done by or to this user',
  '--from <time>': 'from this instant, such as 2027-01-01T00:00:00+09:00',
  '--to <time>': 'before this instant',
};

export const auditCommands = [
  {
    name: 'audit list',
    description: 'show a page of the audit log, newest first',
    forTenant: true,
    optional: { ...FILTERS, '--cursor <cursor>': "the last page's nextCursor" },
    run: ({ services, by, options }) => listAudit(services, by, validate(auditFilterSchema, options)),
  },
  {
    name: 'audit export',
    description: 'write the audit log to a new CSV file',
    forTenant: true,
    argument: '<file>',
    optional: FILTERS,
    run: ({ services, by, options, argument }) =>
      exportAudit(
        services,
        by,
        validate(auditFilterSchema, options),
        createWriteStream(argument, { flags: 'wx', mode: 0o600 }),
      ),
  },
];
