import { recordAudit } from '../audit/index.js';
import { findUserByEmail, findUsers } from '../auth/index.js';
import { found } from '../platform/problem.js';
import { deleteIdentitiesOf, insertIdentity, selectIdentity } from './sql.js';

/** The person learns only that it failed. Their administrator needs to know why. */
export const noteRefusal = (db, tenant, details) => recordAudit(db, { tenant }, 'sso.refused', details);

/**
 * The company's user for a provider's subject, or nothing. A trusted `email` counts only the first time: after that
 * the subject decides, so whoever is later given the same address does not inherit the account.
 */
export async function userWithIdentity({ db }, tenant, { issuer, subject, email, isEmailTrusted }) {
  const identity = { tenantId: tenant.id, issuer, subject };
  const bound = await selectIdentity(db, identity);
  if (bound) return (await findUsers(db, tenant.id, [bound.userId]))[0];
  const refuse = (reason) => noteRefusal(db, tenant, { reason, email });
  if (!isEmailTrusted) return refuse('no_verified_email');
  const user = await findUserByEmail(db, tenant.id, email);
  if (!user || user.disabled) return refuse('no_active_account');
  if (!(await insertIdentity(db, identity, user.id))) return refuse('linked_to_another_subject');
  await recordAudit(db, { tenant, user }, 'sso.linked', { issuer });
  return user;
}

/** Lets the next single sign-on match this user by email again. */
export const unlinkIdentity = ({ db }, by, userId) =>
  db.transaction(async (tx) => {
    const { email } = found((await findUsers(tx, by.tenant.id, [userId]))[0]);
    await deleteIdentitiesOf(tx, userId);
    await recordAudit(tx, by, 'sso.unlinked', { userId, email });
  });
