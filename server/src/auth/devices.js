import { id, instant } from '@inro/rules/fields.js';
import { z } from 'zod';
import { recordAudit } from '../audit/index.js';
import { decodeCursor, toPage } from '../platform/paging.js';
import { found, Problem } from '../platform/problem.js';
import { endAccess, startSession } from './sessions.js';
import { selectDevices } from './sessionsSql.js';
import { findAccount } from './usersSql.js';

/** A person's live sessions, newest first. To them, each is a device. */
export async function listDevices({ db, clock }, by, { userId, cursor }) {
  found(await findAccount(db, by.tenant.id, userId));
  const rows = await selectDevices(db, userId, new Date(clock.now()), decodeCursor(cursor, z.tuple([instant, id])));
  const devices = rows.map((device) => ({ ...device, current: device.id === by.session?.id }));
  return toPage(devices, (device) => [device.startedAt, device.id]);
}

/** Signs out one of a person's devices or, without `sessionId`, all of them. */
export const revokeDevices = (services, by, { userId, sessionId }) =>
  services.db.transaction(async (tx) => {
    const user = found(await findAccount(tx, by.tenant.id, userId));
    const count = await endAccess(services, tx, user, { sessionId });
    if (sessionId) found(count);
    await recordAudit(tx, by, 'device.revoked', { userId, email: user.email, count });
  });

/** An API token for an administrator who cannot sign in, as when single sign-on is the only way and is broken. */
export async function issueToken(services, by, user) {
  if (user.role !== 'admin' || user.disabled) {
    throw new Problem('forbidden', { message: `${user.email} is not an active administrator.` });
  }
  await recordAudit(services.db, by, 'token.issued', { userId: user.id, email: user.email });
  return (await startSession(services, user)).token;
}
