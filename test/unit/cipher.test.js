import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createCipher } from '../../backend/utils/cipher.js';

const [oldKey, newKey] = [randomBytes(32), randomBytes(32)];

test('the first key encrypts and every key decrypts', () => {
  const rotated = createCipher([newKey, oldKey]);
  assert.equal(rotated.open(createCipher([oldKey]).seal('Договор 😀')), 'Договор 😀');
  assert.equal(createCipher([newKey]).open(rotated.seal('')), '');
  assert.throws(() => createCipher([oldKey]).open(rotated.seal('text')), /lacks the key/);
});

test('the same text never seals the same way, and no changed byte goes unnoticed', () => {
  const cipher = createCipher([oldKey]);
  const sealed = cipher.seal('text');
  assert.notDeepEqual(cipher.seal('text'), sealed);
  for (const index of sealed.keys()) {
    const altered = Buffer.from(sealed);
    altered[index] ^= 1;
    assert.throws(() => cipher.open(altered));
  }
});

test('other work runs while a file is sealed, and it opens as any value does', async () => {
  const cipher = createCipher([oldKey]);
  for (const file of [0, 1, 2 ** 17, 1_000_003].map((length) => randomBytes(length))) {
    let hasOtherWorkRun = false;
    setImmediate(() => (hasOtherWorkRun = true));
    assert.ok(cipher.openBytes(await cipher.sealFile(file)).equals(file));
    assert.ok(hasOtherWorkRun);
  }
});
