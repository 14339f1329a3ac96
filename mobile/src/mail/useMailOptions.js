import { enabledConnectors } from '@inro/rules/connectors.js';
import { isOutside } from '@inro/rules/recipients.js';
import { usePolicy, useUser } from '../session/context.js';

/** What the company's mail connector says: its sensitivity labels, and which addresses are its own. */
export function useMailOptions() {
  const { email } = useUser();
  const { labels = [], internalDomains = [] } = enabledConnectors(usePolicy(), 'mail')[0]?.options ?? {};
  return { labels, isOutside: (address) => isOutside(address, [email, ...internalDomains]) };
}
