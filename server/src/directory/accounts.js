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
 * Brings the accounts with these emails into line with the directory: each is linked to its person, and a leaver's is
 * disabled. Returns the emails of the accounts `disabled`, and of a last administrator who was `kept`.
 */
export async function followEmails(services, tx, by, emails) {
  const users = await findUsersByEmail(tx, by.tenant.id, emails);
  const holders = await linkAccounts(tx, by.tenant.id, users);
  const leavers = new Set(holders.filter(({ status }) => status === 'left').map(({ email }) => email));

  const accounts = { disabled: [], kept: [] };
  for (const user of users.filter(({ email, disabled }) => leavers.has(email) && !disabled)) {
    accounts[(await disableUser(services, tx, by, user.id)) ? 'disabled' : 'kept'].push(user.email);
  }
  return accounts;
}
