import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { grantExtraTime, revokeExtraTime } from '../gate/index.js';
import { Problem, validate } from '../platform/problem.js';
import { changePolicy, currentPolicy, policyHistory, rollBackPolicy, versionSchema } from '../policy/index.js';
import { userCommand } from './userCommand.js';

const CHANGE_OPTIONS = {
  '--dry-run': 'show the difference and change nothing',
  '--if-version <number>': 'refuse unless this version is in force',
};

const changeOptions = z.object({ dryRun: z.boolean().optional(), ifVersion: versionSchema.optional() });

/** The fields in a JSON file. What `policy show` printed will do: its id and version are not the file's to set. */
async function readPatch(path) {
  const json = new TextDecoder().decode(await readFile(path));
  try {
    const { id, version, ...patch } = validate(z.looseObject({}), JSON.parse(json));
    return patch;
  } catch (error) {
    throw new Problem('invalid_request', { message: `${path} is not a JSON object in UTF-8: ${error.message}` });
  }
}

export const policyCommands = [
  {
    name: 'policy show',
    description: 'print the policy in force',
    forTenant: true,
    run: ({ services, by }) => currentPolicy(services.db, by.tenant.id),
  },
  {
    name: 'policy set',
    description: 'change the fields given in a JSON file',
    forTenant: true,
    argument: '<file>',
    optional: CHANGE_OPTIONS,
    run: async ({ services, by, options, argument }) =>
      changePolicy(services, by, await readPatch(argument), validate(changeOptions, options)),
  },
  {
    name: 'policy history',
    description: 'list the versions, newest first, with who changed what',
    forTenant: true,
    optional: { '--cursor <cursor>': 'go on from the nextCursor of the page before' },
    run: ({ services, by, options }) => policyHistory(services, by, options.cursor),
  },
  {
    name: 'policy rollback',
    description: "bring back an earlier version's rules, as a new version",
    forTenant: true,
    required: { '--to <version>': 'the version to bring back' },
    optional: CHANGE_OPTIONS,
    run({ services, by, options }) {
      const { to, ...rest } = validate(changeOptions.extend({ to: versionSchema }), options);
      return rollBackPolicy(services, by, to, rest);
    },
  },
  userCommand({
    name: 'extra-time grant',
    description: 'let one person work outside usage hours',
    required: { '--until <instant>': 'when it ends, such as 2030-01-31T22:00:00+09:00' },
    run: ({ services, by, user, options: { until } }) => grantExtraTime(services, by, user.id, { until }),
  }),
  userCommand({
    name: 'extra-time revoke',
    description: "end one person's extra time",
    run: ({ services, by, user }) => revokeExtraTime(services, by, user.id),
  }),
];
