import { createHash } from 'node:crypto';

const HOST_SOURCE = /^(?:([a-z]+):\/\/)?(\*\.)?([\w.-]+)(?::(\d+|\*))?(\/.*)?$/i;
const SCRIPT_DIRECTIVES = ['script-src-elem', 'script-src', 'default-src'];

/** A source that names company apps names their gateway hosts as well. */
function withGatewayHosts(source, apps) {
  const [, scheme, wildcard, host, port = '', path = ''] = HOST_SOURCE.exec(source) ?? [];
  const isNamed = ({ origin }) => {
    const url = new URL(origin);
    const hasHost = wildcard ? url.hostname.endsWith(`.${host.toLowerCase()}`) : url.hostname === host.toLowerCase();
    return hasHost && (port === '*' || url.port === port.replace(/^(80|443)$/, ''));
  };
  const origins = host ? apps.filter(isNamed).map((app) => app.gatewayOrigin + path) : [];
  return [source, ...origins.map((origin) => (scheme?.startsWith('ws') ? origin.replace('http', 'ws') : origin))];
}

function allowScripts(directives, scripts) {
  const governing = SCRIPT_DIRECTIVES.map((wanted) => directives.find(([name]) => name.toLowerCase() === wanted)).find(
    Boolean,
  );
  if (!governing || scripts.length === 0) return;
  // A hash would switch off an 'unsafe-inline' that the app relies on.
  const isStrict = governing.some((source) => /^'(nonce-|sha\d+-|strict-dynamic)/.test(source));
  if (governing.includes("'unsafe-inline'") && !isStrict) return;
  if (governing[1] === "'none'") governing.pop();
  governing.push(...scripts.map((script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`));
}

/** One of the app's own policies, meaning the same behind the gateway and admitting the scripts that it adds. */
export function adaptPolicy(policy, apps, scripts) {
  const directives = policy
    .split(';')
    .map((directive) => directive.trim().split(/\s+/))
    .filter(([name]) => name)
    .map(([name, ...sources]) => [name, ...sources.flatMap((source) => withGatewayHosts(source, apps))]);
  allowScripts(directives, scripts);
  return directives.map((directive) => directive.join(' ')).join('; ');
}

/** The gateway's own policy, which a browser applies on top of the app's: nothing off the allowlist. */
export function confiningPolicy(reachable) {
  const forms = reachable.filter((source) => source.startsWith('http'));
  return `default-src 'unsafe-inline' 'unsafe-eval' data: blob: ${reachable.join(' ')}; form-action ${forms.join(' ')}`;
}
