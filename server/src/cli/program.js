import { inspect } from 'node:util';
import { Command } from 'commander';
import { createLog } from '../platform/log.js';
import { readSettings } from '../platform/settings.js';
import { createServices } from '../services.js';
import { tenantWithCode } from '../tenants/index.js';
import { accountCommands } from './accounts.js';
import { auditCommands } from './audit.js';
import { connectorCommands } from './connectors.js';
import { directoryCommands } from './directory.js';
import { operationCommands } from './operations.js';
import { policyCommands } from './policy.js';
import { ssoCommands } from './sso.js';
import { tenantCommands } from './tenants.js';

/**
 * A command is `{name, description, forTenant?, argument?, required?, optional?, run}`; the options map flags to
 * their help. `run({services, by, options, argument})` returns what to print. With `forTenant`, `by` is `{tenant}`.
 */
const commands = [
  ...operationCommands,
  ...tenantCommands,
  ...accountCommands,
  ...ssoCommands,
  ...auditCommands,
  ...policyCommands,
  ...connectorCommands,
  ...directoryCommands,
];

const forPeople = (result) =>
  typeof result === 'string' ? result : inspect(result, { depth: null, maxArrayLength: null });

async function execute({ forTenant, run }, command) {
  const { json, tenant: code, ...options } = command.optsWithGlobals();
  const services = createServices(readSettings(process.env), { log: createLog('silent') });
  try {
    const by = forTenant && { tenant: await tenantWithCode(services, code) };
    const result = await run({ services, by, options, argument: command.args[0] });
    console.log(json ? JSON.stringify(result ?? {}) : forPeople(result ?? 'Done.'));
  } finally {
    await services.stop();
  }
}

function register(program, definition) {
  const command = definition.name
    .split(' ')
    .reduce((parent, word) => parent.commands.find((child) => child.name() === word) ?? parent.command(word), program);
  command.description(definition.description).action(() => execute(definition, command));
  if (definition.forTenant) command.requiredOption('--tenant <code>', 'the company code');
  if (definition.argument) command.argument(definition.argument);
  Object.entries(definition.required ?? {}).forEach(([flags, help]) => command.requiredOption(flags, help));
  Object.entries(definition.optional ?? {}).forEach(([flags, help]) => command.option(flags, help));
}

export async function runAdminCommand(argv) {
  const program = new Command('npm run admin --').option('--json', 'print JSON').showSuggestionAfterError(false);
  commands.forEach((definition) => register(program, definition));
  await program.parseAsync(argv);
}
