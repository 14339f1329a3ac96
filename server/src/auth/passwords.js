import { hash, verify } from '@node-rs/argon2';
import { newSecret } from '../platform/ids.js';

let decoyHash;

/** Argon2id at the library's default cost. Keyboards differ in how they compose the same characters. */
export const hashPassword = (password) => hash(password.normalize('NFKC'));

/** Takes as long without a hash as with one, so that timing does not tell whether an account exists. */
export async function passwordMatches(passwordHash, password) {
  decoyHash ??= hashPassword(newSecret());
  return verify(passwordHash ?? (await decoyHash), password.normalize('NFKC'));
}
