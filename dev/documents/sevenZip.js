import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findSandboxing } from '../../server/src/sandbox/index.js';

/** `files` maps paths to contents. `switches` are 7-Zip's, which must be installed. */
export async function sevenZipArchive(files, ...switches) {
  const folder = await mkdtemp(join(tmpdir(), 'inro-'));
  try {
    for (const [path, content] of Object.entries(files)) {
      await mkdir(dirname(join(folder, 'files', path)), { recursive: true });
      await writeFile(join(folder, 'files', path), await content);
    }
    const options = { cwd: join(folder, 'files'), env: { ...process.env, LC_ALL: 'C.UTF-8' } };
    await promisify(execFile)(findSandboxing().programs.sevenZip, ['a', ...switches, '../archive.7z', '.'], options);
    return await readFile(join(folder, 'archive.7z'));
  } finally {
    await rm(folder, { recursive: true });
  }
}
