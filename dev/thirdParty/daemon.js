import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../ports.js';

async function accepts(port) {
  const socket = connect(port, '127.0.0.1');
  const connected = await once(socket, 'connect').catch(() => null);
  socket.destroy();
  return connected !== null;
}

/**
 * Runs someone else's server on a loopback port, from a folder of its own.
 * `prepare({folder, port})` writes its configuration and returns the command line.
 */
export async function startDaemon(prepare) {
  const port = await freePort();
  const folder = await mkdtemp(join(tmpdir(), 'inro-'));
  // Started as root, some servers go on as another user.
  await chmod(folder, 0o755);
  const [program, ...args] = await prepare({ folder, port });
  const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
  // Its own process group, because some signal their whole group as they stop.
  const child = spawn(program, args, { env, detached: true, stdio: ['ignore', 'ignore', 'pipe'] });
  const kill = () => child.kill();
  process.once('exit', kill);
  const exited = once(child, 'exit');
  let lastWords = '';
  child.stderr.on('data', (chunk) => (lastWords = (lastWords + chunk).slice(-2000)));

  while (!(await accepts(port))) {
    if (await Promise.race([exited, sleep(50)])) throw new Error(`${program} stopped while starting: ${lastWords}`);
  }
  return {
    port,
    folder,
    async stop() {
      process.off('exit', kill);
      kill();
      await exited;
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
