import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startDaemon } from './daemon.js';

const MODULES = 'mpm_event authn_core authz_core authz_user auth_openidc dir include mime ssl'.split(' ');

/** Apache with mod_auth_openidc in front of one page, which greets whoever it let in. `directives(port)` set it up. */
export const startApacheOpenId = (directives, { pem } = {}) =>
  startDaemon(async ({ folder, port }) => {
    await mkdir(join(folder, 'site'));
    await writeFile(join(folder, 'site/index.html'), 'Apache knows <!--#echo var="REMOTE_USER" -->');
    if (pem) await writeFile(join(folder, 'site.pem'), pem);
    const configuration = `
      ${MODULES.map((name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`).join('\n')}
      ServerName hinode.example
      Listen 127.0.0.1:${port}
      User nobody
      Group nogroup
      PidFile ${folder}/pid
      DefaultRuntimeDir ${folder}
      ErrorLog ${folder}/error.log
      TypesConfig /dev/null
      AddType text/html .html
      DocumentRoot ${folder}/site
      Options Includes
      SetOutputFilter INCLUDES
      ${pem ? `SSLEngine on\nSSLCertificateFile ${folder}/site.pem` : ''}
      OIDCCryptoPassphrase only-for-this-run
      ${directives(port)}`;
    await writeFile(join(folder, 'apache.conf'), configuration);
    return ['apache2', '-DFOREGROUND', '-f', join(folder, 'apache.conf')];
  });
