import { limits, MINUTE } from '@inro/rules/limits.js';
import { hashSecret, newId, newSecret } from '../platform/ids.js';
import { Problem } from '../platform/problem.js';
import { announceAccessChange, findTenant } from '../tenants/index.js';
import { deleteCodesOf } from './codesSql.js';
import {
  deleteByToken,
  deleteSessionsOf,
  insertSession,
  markTokenUsed,
  replaceToken,
  selectByIds,
  selectByToken,
} from './sessionsSql.js';

function mintToken(now) {
  const token = newSecret();
  return { token, tokenHash: hashSecret(token), tokenExpiresAt: new Date(now + limits.tokenMs), now: new Date(now) };
}

/** With `passwordHash`, only while that is still the user's, so that a sign-in cannot slip past a reset. */
export async function startSession({ db, clock }, user, { device, passwordHash } = {}) {
  const { token, ...stored } = mintToken(clock.now());
  const expiresAt = new Date(clock.now() + limits.sessionMs);
  const session = await insertSession(db, { id: newId(), userId: user.id, expiresAt, device, passwordHash, ...stored });
  if (!session) throw new Problem('invalid_credentials');
  return { token, user };
}

/** The `{session, user}` of a live token, noting that it was used. */
export async function checkToken({ db, clock }, token) {
  const now = new Date(clock.now());
  const tokenHash = hashSecret(token);
  const signedIn = await selectByToken(db, tokenHash, now);
  const session = signedIn?.session;
  if (session && (session.justRefreshed || now - session.lastActiveAt > MINUTE))
    await markTokenUsed(db, tokenHash, now);
  return signedIn;
}

/** The `{session, user}` of each of these sessions that still lives. */
export const findSessions = ({ db, clock }, ids) => selectByIds(db, ids, new Date(clock.now()));

/** The replaced token can refresh again until the new one is used, so a lost answer signs nobody out. */
export const refreshSession = ({ db, clock }, presented) =>
  db.transaction(async (tx) => {
    const { token, ...stored } = mintToken(clock.now());
    const session = await replaceToken(tx, hashSecret(presented), stored);
    if (!session) throw new Problem('unauthorized');
    if (!(await findTenant(tx, session.tenantId)).contractActive) throw new Problem('contract_inactive');
    return { token };
  });

export const endSession = (services, token) =>
  services.db.transaction(async (tx) => {
    const owner = await deleteByToken(tx, hashSecret(token));
    if (!owner) throw new Problem('unauthorized');
    await announceAccessChange(services, tx, owner);
  });

/** Ends a user's sessions (all, one `sessionId`, or all but `exceptSessionId`) and unused codes. Gives how many. */
export async function endAccess(services, tx, { tenantId, id: userId }, which = {}) {
  await deleteCodesOf(tx, userId);
  await announceAccessChange(services, tx, { tenantId, userId });
  return deleteSessionsOf(tx, userId, which);
}
