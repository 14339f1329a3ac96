import { disableUser, findUsersByEmail, linkUsersToPeople } from '../auth/index.js';
import { selectEmailHolders } from './peopleSql.js';

async function linkAccounts(tx, tenantId, users) {
  const emails = users.map((user) => user.email);
  const holders = await selectEmailHolders(tx, tenantId, emails);
  await linkUsersToPeople(tx, tenantId, holders);
  return holders;
}

export const linkNewUser = (_services, tx, user) => linkAccounts(tx, user.tenantId, [user]);

/**
 * Brings the accounts of changed people, as they were and as they are, into line: each is linked by its email, and a
 * leaver's is disabled. Returns the emails of the accounts `disabled`, and of a last administrator who was `kept`.
 */
export async function followPeople(services, tx, by, people) {
  const emails = [...new Set(people.map((person) => person.email))];
  const users = await findUsersByEmail(tx, by.tenant.id, emails);
  const holders = await linkAccounts(tx, by.tenant.id, users);
  const leavers = new Set(holders.filter(({ status }) => status === 'left').map(({ email }) => email));

  const accounts = { disabled: [], kept: [] };
  for (const user of users.filter(({ email, disabled }) => leavers.has(email) && !disabled)) {
    accounts[(await disableUser(services, tx, by, user.id)) ? 'disabled' : 'kept'].push(user.email);
  }
  return accounts;
}
