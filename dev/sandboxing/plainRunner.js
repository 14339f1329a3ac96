// Stands in for bubblewrap. It confines nothing: it only gives a command an empty folder, and clears up after it.
import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The command ends when the server hangs up; this process must outlive it to clear up.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill('SIGKILL'));

const [program, ...args] = process.argv.slice(2);
const folder = mkdtempSync(join(tmpdir(), 'inro-'));
const child = spawn(program, args, { cwd: folder, detached: true, stdio: 'inherit' });

child.once('exit', () => {
  try {
    process.kill(-child.pid, 'SIGKILL');
  } catch {
    // It had started nothing.
  }
  rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
});
