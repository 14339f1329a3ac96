import { enabledConnectors } from '@inro/rules/connectors.js';
import { accountFetch, connectorOf, withAccount } from '../connectors/index.js';
import { createClient } from './client.js';
import { discover } from './collections.js';

/** Runs `work(link)`. A link is one person's way into one connector; its `key` names all that is cached for it. */
export const withLink = (services, actor, protocol, connector, work) =>
  withAccount(services, actor, connector, (account) =>
    work({
      services,
      protocol,
      connectorId: connector.id,
      baseUrl: connector.baseUrl,
      key: `${actor.user.id} ${account.id} ${connector.baseUrl}`,
      knownAs: [actor.user.email, account.username],
      client: createClient(accountFetch(services, actor.tenant, connector, account), protocol),
    }),
  );

/** What `work(link)` gives for each of the company's connectors of this protocol, as one list. */
export async function acrossLinks(services, actor, protocol, work) {
  connectorOf(actor, protocol.connectorType);
  const connectors = enabledConnectors(actor.policy, protocol.connectorType);
  const lists = await Promise.all(connectors.map((connector) => withLink(services, actor, protocol, connector, work)));
  return lists.flat();
}

/** Tries a new account. A server's root may answer anyone, so this goes as far as the person's own collections. */
export const accountCheck = (protocol) => ({
  type: protocol.connectorType,
  check(services, tenant, connector, account) {
    const client = createClient(accountFetch(services, tenant, connector, account), protocol);
    return discover({ client, protocol, baseUrl: connector.baseUrl });
  },
});
