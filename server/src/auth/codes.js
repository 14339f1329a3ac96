import { randomInt } from 'node:crypto';
import { limits } from '@inro/rules/limits.js';
import { deleteCode, spendTry, upsertCode } from './codesSql.js';
import { hashPassword, passwordMatches } from './passwords.js';

const { digits, tries } = limits.signInCodes;

// The purposes of the codes that each step accepts. Anyone can ask for a reset, so that must not replace an invitation.
export const PASSWORD_CODES = ['reset', 'invitation'];
export const SECOND_STEP_CODES = ['secondStep'];

/** A new code, which replaces the last for that purpose. So few digits need a hash as slow as a password's. */
export async function mintCode({ db, clock }, { validMs, ...owner }) {
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  await upsertCode(db, { ...owner, codeHash: await hashPassword(code), expiresAt: new Date(clock.now() + validMs) });
  return code;
}

/**
 * Uses up a code that is right for one of `purposes`, and gives its `{channel}`.
 * A try is counted first, so guessing in parallel gains nothing.
 */
export async function redeemCode({ db, clock }, { userId, purposes, code }) {
  for (const purpose of purposes) {
    const codeHash = await spendTry(db, { userId, purpose, tries, now: new Date(clock.now()) });
    if (await passwordMatches(codeHash, code)) return deleteCode(db, userId, codeHash);
  }
  return null;
}
