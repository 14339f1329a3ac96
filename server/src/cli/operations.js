import { resealAll } from '../operations/index.js';
import { migrate } from '../platform/migrate.js';

export const operationCommands = [
  {
    name: 'migrate',
    description: 'bring the database up to date',
    run: async ({ services }) => ({ applied: await migrate(services) }),
  },
  {
    name: 'reseal',
    description: 'seal with SECRET_KEY everything that an earlier key sealed',
    run: async ({ services }) => ({ resealed: await resealAll(services) }),
  },
];
