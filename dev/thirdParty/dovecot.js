import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { startDaemon } from './daemon.js';

function mailOwner() {
  // Dovecot reads no mail as root.
  const isRoot = process.getuid() === 0;
  const user = isRoot ? 'nobody' : userInfo().username;
  return { isRoot, user, group: execFileSync('id', ['-gn', user], { encoding: 'utf8' }).trim() };
}

const oauthSettings = (folder) => `
auth_mechanisms = $auth_mechanisms xoauth2
passdb {
  driver = oauth2
  mechanisms = xoauth2
  args = ${folder}/oauth2.conf
}`;

const settings = ({ folder, port, user, group }) => `
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = /dev/stderr
listen = 127.0.0.1
protocols = imap
ssl = no
disable_plaintext_auth = no
auth_mechanisms = plain
auth_failure_delay = 0
default_login_user = ${user}
default_internal_user = ${user}
default_internal_group = ${group}
first_valid_uid = 1
first_valid_gid = 0
mail_location = maildir:~/Maildir
mail_fsync = never
passdb {
  driver = passwd-file
  mechanisms = plain
  args = ${folder}/passwords
}
userdb {
  driver = static
  args = uid=${user} gid=${group} home=${folder}/homes/%u allow_all_users=yes
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
}`;

/**
 * Dovecot's IMAP server for `passwords`, by address. Mailboxes start with no folder but the inbox.
 * With `introspectionUrl`, it also takes that issuer's tokens by XOAUTH2. `extra` is more of its configuration.
 */
export async function startDovecot({ passwords, introspectionUrl, extra = '' }) {
  const { isRoot, user, group } = mailOwner();
  const handOver = (path) => isRoot && execFileSync('chown', ['-R', `${user}:${group}`, path]);
  const daemon = await startDaemon(async ({ folder, port }) => {
    const write = (name, ...lines) => writeFile(join(folder, name), `${lines.join('\n')}\n`);
    await mkdir(join(folder, 'homes'));
    handOver(join(folder, 'homes'));
    await write(
      'passwords',
      ...Object.entries(passwords).map(([address, password]) => `${address}:{PLAIN}${password}`),
    );
    await write(
      'oauth2.conf',
      `introspection_url = ${introspectionUrl}`,
      'introspection_mode = post',
      'username_attribute = sub',
      'active_attribute = active',
      'active_value = true',
    );
    await write(
      'dovecot.conf',
      settings({ folder, port, user, group }),
      introspectionUrl ? oauthSettings(folder) : '',
      extra,
    );
    return ['dovecot', '-F', '-c', join(folder, 'dovecot.conf')];
  });

  /** Fills an inbox that nobody has opened yet, far quicker than IMAP could. */
  async function preload(address, sources) {
    const home = join(daemon.folder, 'homes', address);
    for (const name of ['cur', 'new', 'tmp']) await mkdir(join(home, 'Maildir', name), { recursive: true });
    sources.forEach((source, position) => writeFileSync(join(home, `Maildir/cur/${1e9 + position}.inro:2,S`), source));
    handOver(home);
  }

  return { ...daemon, preload, url: `imap://127.0.0.1:${daemon.port}` };
}
