import { limits } from '@inro/rules/limits.js';
import { Problem } from '../platform/problem.js';
import { noChannel, queueCode } from './codeDelivery.js';
import { SECOND_STEP_CODES } from './codes.js';
import { limitCodes } from './signInLimits.js';

const PURPOSE = 'second step';

/** Sends a code and refuses with a challenge: sealed proof of the first step, which must come back with the code. */
export async function demandCode(services, { tenant, user, method, language }, channel) {
  const { db, clock, sealer } = services;
  if (!channel) throw noChannel();
  await limitCodes(services, [SECOND_STEP_CODES, tenant.code, user.email]);
  await queueCode(db, { tenantId: tenant.id, userId: user.id, occasion: 'secondStep', channel, language });
  const expiresAt = clock.now() + limits.signInCodes.validMs;
  const sealed = sealer.sealJson(PURPOSE, { method, tenantCode: tenant.code, email: user.email, expiresAt });
  throw new Problem('code_required', { challenge: sealed.toString('base64url'), channel });
}

export function readChallenge({ clock, sealer }, challenge) {
  let claimed;
  try {
    claimed = sealer.openJson(PURPOSE, Buffer.from(challenge, 'base64url'));
  } catch {
    throw new Problem('invalid_code');
  }
  if (clock.now() >= claimed.expiresAt) throw new Problem('invalid_code');
  return claimed;
}
