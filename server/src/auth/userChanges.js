import { recordAudit } from '../audit/index.js';
import { announceAccessChange } from '../tenants/index.js';
import { deleteSessionsOf } from './sessionsSql.js';
import { isLastAdministrator, updateUser } from './usersSql.js';

/** Disables an account and ends its sessions, inside `tx`. Gives false, and does nothing, for the last administrator. */
export async function disableUser(services, tx, by, userId) {
  if (await isLastAdministrator(tx, by.tenant.id, userId)) return false;
  await updateUser(tx, userId);
  await deleteSessionsOf(tx, userId);
  await recordAudit(tx, by, 'user.changed', { userId, disabled: true });
  await announceAccessChange(services, tx, { tenantId: by.tenant.id, userId });
  return true;
}
