import assert from 'node:assert/strict';
import { test } from 'node:test';
import { likeness } from '../../backend/services/conflicts/likeness.js';
import { readName } from '../../backend/services/conflicts/partyNames.js';

for (const [one, other, expected] of [
  ['José Núñez', 'NUNEZ, jose', 'same'],
  ['Jose\u0301 Łukasz', 'Jose Lukasz', 'same'],
  ['Dr. Sean O’Neil Jr.', 'ONeil Sean', 'same'],
  ['Sean O Neil', "O'Neil, Sean", 'same'],
  ['Imani Lloyd-Baker', 'imani lloyd baker', 'same'],
  ['Ana de la Cruz', 'Delacruz, Ana', 'same'],
  ['The Harrow & Finch Co., L.L.C.', 'Harrow and Finch Inc', 'same'],
  ['Иван Петров', 'Petrov Ivan', 'same'],
  ['王伟', 'Wang Wei', 'same'],
  ['B.K.T. Ltd', 'BKT', 'same'],
  ['BKT', 'Brook Kiln Timber Corporation', 'similar'],
  ['J. Smith', 'John Smith', 'similar'],
  ['Smith, J.R.', 'John Robert Smith', 'similar'],
  ['TJ Okafor', 'Thomas James Okafor', 'similar'],
  ['T.J. Okafor', 'Thomas Okafor', 'similar'],
  ['S.A. Okafor', 'Mary Okafor', null],
  ['John A. Smith', 'John B. Smith', 'similar'],
  ['J. Church', 'John Church', 'similar'],
  ['Dana W.', 'Dana Whitfield', 'similar'],
  ['Rob Tanaka', 'Robert Tanaka', 'similar'],
  ['Jon Smtih', 'John Smith', 'similar'],
  ['Katherine Lee', 'Catherine Lea', 'similar'],
  ['Wei Li', 'Wei Lu', 'similar'],
  ['Mr Whitfeld', 'Dana Whitfield', 'similar'],
  ['Maria Garcia Lopez', 'Maria Elena Garcia', 'similar'],
  ['my landlord Victor Hale and his wife', 'V. Hale', 'similar'],
  ['Harrow Holdings', "Harrow's Property Management LLC", 'similar'],
  ['Harrow Holdngs', 'Harrow Holdings', 'similar'],
  ['City Nationl Bank', 'City National Bank', 'similar'],
  ['National Bank', 'First National Bank', 'similar'],
  ['Harrow Property Management LLC', 'Zenith Property Management LLC', null],
  ['City of Albany', 'City of Troy', null],
  ['John Smith', 'John Carter', null],
  ['J. Smith', 'Mary Smith', null],
  ['J. S.', 'John Smith', null],
  ['???', '!!!', null],
]) {
  test(`${one} and ${other}: ${expected ?? 'unlike'}`, () => {
    const [a, b] = [one, other].map(readName);
    assert.deepEqual([likeness(a, b), likeness(b, a)], [expected, expected]);
  });
}
