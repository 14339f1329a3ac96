import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startDaemon } from './daemon.js';

const DOKUWIKI = '/usr/share/dokuwiki';
const DATA_FOLDERS = 'attic cache index locks log media media_attic media_meta meta pages tmp'.split(' ');

export const dokuWikiPrograms = ['php', `${DOKUWIKI}/bin/dwpage.php`];

/** Debian's DokuWiki, unmodified and closed to all but one user. `media` maps file names to their bytes. */
export const startDokuWiki = ({ username, password, fullName, media }) =>
  startDaemon(async ({ folder, port }) => {
    await Promise.all(DATA_FOLDERS.map((name) => mkdir(join(folder, name))));
    const settings = { savedir: folder, useacl: 1, updatecheck: 0, dnslookups: 0 };
    const files = {
      'first.php': `<?php define('DOKU_CONF', '${folder}/');`,
      'local.php': `<?php ${Object.entries(settings)
        .map(([name, value]) => `$conf['${name}'] = '${value}';`)
        .join('')}`,
      'acl.auth.php': '*\t@ALL\t0\n*\t@user\t8\n',
      'users.auth.php': `${username}:${createHash('sha1').update(password).digest('hex')}:${fullName}:a@hinode.example:user\n`,
      ...Object.fromEntries(Object.entries(media).map(([name, bytes]) => [`media/${name}`, bytes])),
    };
    await Promise.all(Object.entries(files).map(([name, content]) => writeFile(join(folder, name), content)));
    const options = [`auto_prepend_file=${folder}/first.php`, `session.save_path=${folder}/tmp`];
    return ['php', ...options.flatMap((option) => ['-d', option]), '-S', `127.0.0.1:${port}`, '-t', DOKUWIKI];
  });
