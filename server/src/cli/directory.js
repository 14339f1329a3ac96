import { readFile } from 'node:fs/promises';
import { importDirectory } from '../directory/index.js';

export const directoryCommands = [
  {
    name: 'directory import',
    description: 'add and change people from a CSV or xlsx file',
    forTenant: true,
    argument: '<file>',
    optional: {
      '--dry-run': 'report what would change, and change nothing',
      '--encoding <name>': "a CSV file's encoding, such as cp932 or windows-1252",
      '--mark-missing-left': 'mark everyone whom the file does not list as left',
    },
    run: async ({ services, by, options, argument }) =>
      importDirectory(services, by, await readFile(argument), options),
  },
];
