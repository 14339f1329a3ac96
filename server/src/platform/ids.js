import { createHash, randomBytes } from 'node:crypto';
import { customAlphabet } from 'nanoid';

/** 71 random bits: short, because every chat frame carries several. Never a secret. */
export const newId = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', 12);

/** 256 random bits, for tokens, tickets and cookies. Store only its hash. */
export const newSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret) => createHash('sha256').update(secret).digest();
