import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { amountAsText, consultationPrice, formatMoney, parseAmount } from '../../common/money.js';

for (const [text, currency, expected] of [
  ['$1,250', 'USD', 125_000],
  ['1250.00', 'USD', 125_000],
  ['99,50', 'USD', 9950],
  ['99.5', 'USD', 9950],
  [' usd 1,250.75 ', 'USD', 125_075],
  ['0', 'USD', 0],
  ['1.250,50 €', 'EUR', 125_050],
  ['1\u202f250,50', 'EUR', 125_050],
  ["1'250.50", 'CHF', 125_050],
  ['₹1,25,000', 'INR', 12_500_000],
  ['$80', 'CAD', 8000],
  ['5000', 'JPY', 5000],
  ['￥５，０００', 'JPY', 5000],
  ['5.000', 'JPY', 5000],
  ['5000.00', 'JPY', 5000],
  ['1.250', 'KWD', 1250],
  ['1.250', 'USD', /could mean 1250 or 1.25/],
  ['1,250', 'KWD', /could mean/],
  ['12.3456', 'USD', /2 decimal places/],
  ['50.5', 'JPY', /no decimal places/],
  ['€50', 'USD', /amount in USD/],
  ['-5', 'USD', /amount/],
  ['1,2,3', 'USD', /amount/],
  ['.', 'USD', /amount/],
]) {
  test(`${JSON.stringify(text)} in ${currency} gives ${expected}`, () => {
    const { cents, error } = parseAmount(text, currency);
    if (expected instanceof RegExp) assert.match(error, expected);
    else assert.equal(cents, expected);
  });
}

test('any amount that the app shows reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'CAD'),
      (cents, currency) => {
        for (const show of [formatMoney, amountAsText])
          assert.deepEqual(parseAmount(show(cents, currency), currency), { cents });
      },
    ),
    { seed: 1 },
  );
});

test('a price rounds half up', () => {
  assert.deepEqual(
    [consultationPrice(101, 30), consultationPrice(101, 15), consultationPrice(10_000, 35)],
    [51, 25, 5833],
  );
});
