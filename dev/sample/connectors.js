import { saveAccount } from '../../server/src/connectors/index.js';
import { changePolicy, currentPolicy } from '../../server/src/policy/index.js';
import { SAMPLE_PASSWORD } from './companies.js';

export async function addConnectors(services, { tenant }, added) {
  const { connectors } = await currentPolicy(services.db, tenant.id);
  const kept = connectors.filter(({ id }) => !added.some((connector) => connector.id === id));
  await changePolicy(services, { tenant }, { connectors: [...kept, ...added] });
}

/** Connects each of these users' accounts, by their email address and the sample password. */
export async function connectAccounts(services, { tenant }, connectorId, users) {
  for (const { id: userId, email } of users) {
    await saveAccount(services, { tenant }, { connectorId, userId, username: email, password: SAMPLE_PASSWORD });
  }
}
