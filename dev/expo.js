import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless would switch this on, and then warn of it at every start.
  EXPO_NO_WEB_SETUP: '0',
  BROWSER: 'none',
};

export const projectPath = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const spawnExpo = (project, args, { environment, stdio = ['ignore', 'inherit', 'inherit'] } = {}) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: projectPath(project),
    env: { ...process.env, ...OFFLINE, ...environment },
    stdio,
  });

export async function runExpo(project, args, options) {
  const [exitCode] = await once(spawnExpo(project, args, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
