import { migrate } from '../platform/migrate.js';

export const operationCommands = [
  {
    name: 'migrate',
    description: 'bring the database up to date',
    run: async ({ services }) => ({ applied: await migrate(services) }),
  },
];
