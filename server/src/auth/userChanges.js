import { userChangeSchema } from '@inro/rules/accounts.js';
import { recordAudit } from '../audit/index.js';
import { found, Problem, validate } from '../platform/problem.js';
import { contributions } from '../platform/process.js';
import { announceAccessChange } from '../tenants/index.js';
import { deleteCodesOf } from './codesSql.js';
import { hashPassword } from './passwords.js';
import { endAccess } from './sessions.js';
import { mobileNumber, searchTextOf } from './users.js';
import { findAccount, isLastAdministrator, mergePreferences, updatePassword, updateUser } from './usersSql.js';

/** The changed account, or null if the company would be left without an administrator. */
async function applyChange(services, tx, by, userId, { passwordHash, ...fields }) {
  const tenantId = by.tenant.id;
  const isLast = await isLastAdministrator(tx, tenantId, userId);
  const before = found(await findAccount(tx, tenantId, userId));
  const changes = Object.entries(fields).filter(([name, value]) => value !== undefined && value !== before[name]);
  const after = { ...before, ...Object.fromEntries(changes) };
  if (isLast && (after.disabled || after.role !== 'admin')) return null;
  const changed = [...changes.map(([name]) => name), ...(passwordHash ? ['password'] : [])];
  if (changed.length === 0) return before;

  if (passwordHash) await updatePassword(tx, userId, passwordHash);
  const account = await updateUser(tx, { ...after, searchText: searchTextOf(after) });
  // A code that went to the old number may be on a lost phone.
  if (changed.includes('mobile')) await deleteCodesOf(tx, userId);
  if (passwordHash || account.disabled) await endAccess(services, tx, account);
  else await announceAccessChange(services, tx, { tenantId, userId });
  const { email, role, disabled } = account;
  if (disabled) {
    for (const onUserDisabled of contributions(services, 'onUserDisabled')) await onUserDisabled(services, tx, account);
  }
  await recordAudit(tx, by, 'user.changed', { userId, email, changed, role, disabled });
  return account;
}

export async function changeUser(services, by, userId, input) {
  const { password, mobile, ...fields } = validate(userChangeSchema, input);
  const change = {
    ...fields,
    mobile: mobileNumber(mobile, by.tenant),
    passwordHash: password && (await hashPassword(password)),
  };
  const account = await services.db.transaction((tx) => applyChange(services, tx, by, userId, change));
  if (!account) throw new Problem('last_administrator');
  return account;
}

/** Disables an account and ends its sessions, inside `tx`. Gives false, and does nothing, for the last administrator. */
export const disableUser = async (services, tx, by, userId) =>
  Boolean(await applyChange(services, tx, by, userId, { disabled: true }));

export const changePreferences = (services, { tenant, user }, preferences) =>
  services.db.transaction(async (tx) => {
    await announceAccessChange(services, tx, { tenantId: tenant.id, userId: user.id });
    return mergePreferences(tx, user.id, preferences);
  });
