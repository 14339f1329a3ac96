import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { projectPath } from './expo.js';
import { localEnvironment } from './localServer.js';
import { freePort } from './ports.js';

/** What `npm start` runs, as a process of its own. `stop('SIGKILL')` is a crash. */
export async function startServerProcess({ databaseUrl, port, environment, nodeArgs = [] }) {
  port ??= await freePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...nodeArgs, projectPath('server/main.js')], {
    env: { PATH: process.env.PATH, ...localEnvironment({ databaseUrl, port }), ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null || child.signalCode) throw new Error('The server stopped while starting.');
    await sleep(50);
  }
  return {
    url,
    port,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
