import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { hashToken } from './tokens.js';
import { joinInTurns } from './turns.js';

// A sealed value is: format (1 byte), key id (8), nonce (12), ciphertext, tag (16).
const ALGORITHM = 'aes-256-gcm';
const FORMAT = 1;
const KEY_ID_BYTES = 8;
const HEADER_BYTES = 1 + KEY_ID_BYTES;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const SLICE_BYTES = 128 * 1024;

const slicesOf = (bytes) =>
  Array.from({ length: Math.ceil(bytes.length / SLICE_BYTES) }, (_, index) =>
    bytes.subarray(index * SLICE_BYTES, (index + 1) * SLICE_BYTES),
  );

const derive = (key, purpose, bytes) => Buffer.from(hkdfSync('sha256', key, '', purpose, bytes));

const signWith = (key, parts) =>
  createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');

// Hashing gives both the same length, which the comparison needs.
const isSameSecret = (a, b) =>
  timingSafeEqual(Buffer.from(hashToken(a)), Buffer.from(hashToken(b)));

/** Encrypts with the first key and decrypts with whichever key a value names. Null stays null. */
export function createCipher(keys) {
  const keyIds = keys.map((key) => derive(key, 'key id', KEY_ID_BYTES).toString('hex'));
  const header = Buffer.concat([Buffer.of(FORMAT), Buffer.from(keyIds[0], 'hex')]);
  const signingKeys = keys.map((key) => derive(key, 'signing', 32));

  function* sealedParts(pieces) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, keys[0], nonce).setAAD(header);
    yield* [header, nonce];
    for (const piece of pieces) yield cipher.update(piece);
    yield* [cipher.final(), cipher.getAuthTag()];
  }

  function seal(textOrBytes) {
    if (textOrBytes === null || textOrBytes === undefined) return null;
    return Buffer.concat([...sealedParts([textOrBytes])]);
  }

  function openBytes(sealed) {
    if (!sealed) return null;
    const keyId = sealed.toString('hex', 1, HEADER_BYTES);
    const key = keys[keyIds.indexOf(keyId)];
    if (!key) throw new Error(`ENCRYPTION_KEYS lacks the key with id ${keyId}`);
    const bodyStart = HEADER_BYTES + NONCE_BYTES;
    const decipher = createDecipheriv(ALGORITHM, key, sealed.subarray(HEADER_BYTES, bodyStart))
      .setAAD(sealed.subarray(0, HEADER_BYTES))
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(sealed.subarray(bodyStart, -TAG_BYTES)),
      decipher.final(),
    ]);
  }

  const open = (sealed) => openBytes(sealed)?.toString() ?? null;

  return {
    keyIds,
    seal,
    sealJson: (value) => value && seal(JSON.stringify(value)),
    /** As `seal`, letting other requests run meanwhile. */
    sealFile: (bytes) =>
      joinInTurns(
        sealedParts(slicesOf(bytes)),
        HEADER_BYTES + NONCE_BYTES + bytes.length + TAG_BYTES,
      ),
    openBytes,
    open,
    openJson: (sealed) => JSON.parse(open(sealed)),
    /** A keyed hash, for values short enough to be guessed from a plain one. */
    sign: (...parts) => signWith(signingKeys[0], parts),
    /** Any key will do, so that codes and links outlast a change of the first one. */
    verify: (signature, ...parts) =>
      signingKeys.some((key) => isSameSecret(String(signature), signWith(key, parts))),
  };
}
