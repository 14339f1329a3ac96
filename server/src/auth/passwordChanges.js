import { recordAudit } from '../audit/index.js';
import { Problem } from '../platform/problem.js';
import { channelFor, noChannel, queueCode } from './codeDelivery.js';
import { PASSWORD_CODES } from './codes.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { endAccess } from './sessions.js';
import { beginAttempt, finishSignIn, proveCode } from './signIn.js';
import { limitCodes, limitFailures, limitRequests } from './signInLimits.js';
import { findAccount, findPasswordHash, updatePassword } from './usersSql.js';

async function replacePassword(services, by, action, password) {
  const passwordHash = await hashPassword(password);
  await services.db.transaction(async (tx) => {
    await updatePassword(tx, by.user.id, passwordHash);
    await endAccess(services, tx, by.user, { exceptSessionId: by.session?.id });
    await recordAudit(tx, by, action);
  });
}

/** Does the same work, and gives the same answer, whether or not the account exists. */
export async function requestPasswordCode(services, client, { tenantCode, email }) {
  const { db, senders } = services;
  const { tenant, policy, user } = await beginAttempt(services, client, { method: 'password', tenantCode, email });
  // Where SMS is the second step it cannot also reset the first, or holding the phone would be enough.
  const mayUseSms = senders.sms && !policy?.signInCodeRequired;
  if (!senders.mail && !mayUseSms) throw noChannel();
  await limitRequests(services, client.address);
  await limitCodes(services, [PASSWORD_CODES, tenantCode, email]);
  const account = await findAccount(db, tenant?.id, user?.id);
  const channel = channelFor(services, { mobile: mayUseSms && account?.mobile });
  await queueCode(db, {
    tenantId: tenant?.id,
    userId: user?.id,
    occasion: 'reset',
    channel,
    language: client.language,
  });
}

/** Sets a first or a forgotten password by a code, ends every session, and signs the person in. */
export async function resetPassword(services, client, { password, ...claimed }) {
  const attempt = await beginAttempt(services, client, { method: 'password', ...claimed });
  const proof = await proveCode(services, attempt, { purposes: PASSWORD_CODES, ...claimed });
  await replacePassword(services, attempt, 'password.reset', password);
  return finishSignIn(services, attempt, proof);
}

export async function changePassword(services, actor, { address, currentPassword, newPassword }) {
  const { tenant, user } = actor;
  const isRight = await limitFailures(services, { account: [tenant.code, user.email], address }, async () =>
    passwordMatches(await findPasswordHash(services.db, user.id), currentPassword),
  );
  if (!isRight) throw new Problem('wrong_password');
  await replacePassword(services, actor, 'password.changed', newPassword);
}
