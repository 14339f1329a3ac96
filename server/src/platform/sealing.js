import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const KEY_ID_BYTES = 4;
const NONCE_END = KEY_ID_BYTES + 12;
const TAG_END = NONCE_END + 16;

const derive = (secret, label, length) => Buffer.from(hkdfSync('sha256', secret, '', `inro ${label}`, length));

/**
 * Encrypts what the database must not hold in the clear, as key id | nonce | tag | ciphertext.
 * The first key seals and any of them opens. Bytes sealed for one `purpose` do not open for another.
 */
export function createSealer(secretKeys) {
  const keys = secretKeys.map((secret) => ({
    id: derive(secret, 'key id', KEY_ID_BYTES),
    key: derive(secret, 'sealing', 32),
  }));
  const [current] = keys;

  function seal(purpose, bytes) {
    const nonce = randomBytes(NONCE_END - KEY_ID_BYTES);
    const cipher = createCipheriv(CIPHER, current.key, nonce).setAAD(Buffer.from(purpose));
    const body = [cipher.update(bytes), cipher.final()];
    return Buffer.concat([current.id, nonce, cipher.getAuthTag(), ...body]);
  }

  function open(purpose, sealed) {
    const match = keys.find(({ id }) => id.equals(sealed.subarray(0, KEY_ID_BYTES)));
    if (!match) throw new Error('Sealed with a key that is in neither SECRET_KEY nor PREVIOUS_SECRET_KEYS');
    const nonce = sealed.subarray(KEY_ID_BYTES, NONCE_END);
    const decipher = createDecipheriv(CIPHER, match.key, nonce, { authTagLength: TAG_END - NONCE_END });
    decipher.setAAD(Buffer.from(purpose)).setAuthTag(sealed.subarray(NONCE_END, TAG_END));
    return Buffer.concat([decipher.update(sealed.subarray(TAG_END)), decipher.final()]);
  }

  return {
    currentKeyId: current.id,
    seal,
    open,
    sealJson: (purpose, value) => seal(purpose, JSON.stringify(value)),
    openJson: (purpose, sealed) => JSON.parse(open(purpose, sealed)),
  };
}
