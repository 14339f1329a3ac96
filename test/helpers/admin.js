import { execFile } from 'node:child_process';
import { projectPath } from '../../dev/expo.js';
import { localEnvironment } from '../../dev/localServer.js';

/** Runs one of the provider's commands as a real process. */
export const runAdmin = (databaseUrl, args, { input = '', environment } = {}) =>
  new Promise((resolve) => {
    const env = { ...localEnvironment({ databaseUrl, port: 4000 }), ...environment };
    const child = execFile(
      process.execPath,
      [projectPath('server/admin.js'), ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });
