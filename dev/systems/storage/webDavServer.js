import { once } from 'node:events';
import { mkdir, mkdtemp, rm, truncate, utimes, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { DAY } from '@inro/rules/limits.js';
import webDav from 'webdav-server';

const { HTTPBasicAuthentication, PhysicalFileSystem, SimpleUserManager, WebDAVServer } = webDav.v2;

/** Each file is `{path, content?, size?, daysOld?}`. A path that ends in a slash is a folder; `size` takes no disk. */
export async function writeFiles(root, files) {
  for (const { path, content = '', size, daysOld = 0 } of files) {
    const target = join(root, path);
    const modifiedAt = new Date(Date.now() - daysOld * DAY);
    await mkdir(path.endsWith('/') ? target : dirname(target), { recursive: true });
    if (!path.endsWith('/')) await writeFile(target, await content);
    if (size) await truncate(target, size);
    for (const changed of [target, dirname(target)]) await utimes(changed, modifiedAt, modifiedAt);
  }
}

/** A WebDAV server over a temporary folder. `onRequest(req)` is awaited before each request is served. */
export async function startWebDavServer({ port = 0, accounts, onRequest }) {
  const folder = await mkdtemp(join(tmpdir(), 'inro-'));
  const users = new SimpleUserManager();
  for (const { username, password } of accounts) users.addUser(username, password);
  const dav = new WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new HTTPBasicAuthentication(users),
    rootFileSystem: new PhysicalFileSystem(folder),
  });
  const server = createServer(async (req, res) => {
    await onRequest?.(req);
    dav.executeRequest(req, res);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    write: (files) => writeFiles(folder, files),
    async stop() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
