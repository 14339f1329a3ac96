import { checkedTarget } from '../connectors/index.js';

const DEFAULT_PORTS = { 'imap:': 143, 'imaps:': 993, 'smtp:': 587, 'smtps:': 465 };

/** How to reach a mail server: `socket` holds the options that both clients share. */
export function endpointAt(url, { address, servername, isPrivate }) {
  const { port, protocol } = new URL(url);
  return {
    needsTls: !isPrivate,
    socket: {
      host: address,
      port: Number(port) || DEFAULT_PORTS[protocol],
      secure: protocol.endsWith('s:'),
      servername,
      tls: { servername, rejectUnauthorized: !isPrivate },
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
    },
  };
}

export const checkedEndpoint = async (services, tenant, url) =>
  endpointAt(url, await checkedTarget(services, tenant, new URL(url).hostname));
