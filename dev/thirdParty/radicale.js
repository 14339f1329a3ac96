import { appendFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { otherProgram } from '../systems/dav/server.js';
import { startDaemon } from './daemon.js';

const NEW_ADDRESS_BOOK = `<mkcol xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:carddav">
  <set><prop><resourcetype><collection/><c:addressbook/></resourcetype></prop></set></mkcol>`;

/** Radicale, with the interface of the stand-in in dev/systems/dav. */
export async function startRadicale() {
  const { port, folder, stop } = await startDaemon(async ({ folder, port }) => {
    const settings = [
      `[server]\nhosts = 127.0.0.1:${port}`,
      `[auth]\ntype = htpasswd\nhtpasswd_filename = ${folder}/users\nhtpasswd_encryption = plain\ndelay = 0`,
      `[storage]\nfilesystem_folder = ${folder}`,
    ];
    await writeFile(join(folder, 'users'), '');
    await writeFile(join(folder, 'config'), settings.join('\n'));
    return ['radicale', '--config', join(folder, 'config')];
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    stop,
    folderOf: (username, collection) => join(folder, 'collection-root', username, collection),
    async addAccount(account) {
      await appendFile(join(folder, 'users'), `${account.username}:${account.password}\n`);
      const calendar = otherProgram(`${url}/${account.username}/calendar/`, account);
      const contacts = otherProgram(`${url}/${account.username}/contacts/`, account);
      await calendar.request('MKCALENDAR', '');
      await contacts.request('MKCOL', '', { body: NEW_ADDRESS_BOOK });
      return { calendar, contacts };
    },
  };
}
