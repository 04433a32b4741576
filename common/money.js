// Amounts are integers in the currency's smallest unit, called cents whatever the currency.

const currencyFormat = (currency, options) =>
  new Intl.NumberFormat('en-US', { style: 'currency', currency, ...options });

const decimalPlaces = (currency) =>
  currencyFormat(currency).resolvedOptions().maximumFractionDigits;

export function formatMoney(cents, currency) {
  const amount = cents / 10 ** decimalPlaces(currency);
  const whole = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  return currencyFormat(currency, Number.isInteger(amount) ? whole : {}).format(amount);
}

const currencySymbol = (currency, currencyDisplay = 'symbol') =>
  currencyFormat(currency, { currencyDisplay })
    .format(0)
    .replace(/[\d.\s]/g, '');

/** The text that an amount field starts with. `parseAmount` reads it back exactly. */
export function amountAsText(cents, currency) {
  const places = decimalPlaces(currency);
  const amount = cents / 10 ** places;
  return amount.toFixed(Number.isInteger(amount) ? 0 : places);
}

export const consultationPrice = (hourlyFeeCents, minutes) =>
  Math.floor((hourlyFeeCents * minutes + 30) / 60);

const NOTATIONS = [
  /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
];

function withoutCurrency(text, currency) {
  const marks = [currency, currencySymbol(currency), currencySymbol(currency, 'narrowSymbol')];
  const plain = (value) => value.normalize('NFKC').toUpperCase();
  return marks.reduce((rest, mark) => rest.replace(plain(mark), ''), plain(text)).trim();
}

/** Reads an amount as people type it. Gives `{cents}`, or `{error}` with a message to show. */
export function parseAmount(text, currency) {
  const places = decimalPlaces(currency);
  const typed = withoutCurrency(text, currency);
  const readings = NOTATIONS.map((notation) => notation.exec(typed)).filter(Boolean);
  if (!/\d/.test(typed) || readings.length === 0) {
    return { error: `Enter an amount in ${currency}, such as 250.` };
  }

  // A lone mark before three digits is trusted only in the role that our own screens give it.
  const doubtful = places === 3 ? /^[1-9]\d{0,2},\d{3}$/ : /^[1-9]\d{0,2}\.\d{3}$/;
  if (places > 0 && doubtful.test(typed)) {
    const large = typed.replace(/\D/, '');
    const small = (large / 1000).toFixed(places);
    return { error: `${typed} could mean ${large} or ${small}. Type the one you mean.` };
  }

  const reading = readings.find(([, , fraction = '']) => fraction.length <= places) ?? readings[0];
  const [, whole, fraction = ''] = reading;
  if (/[1-9]/.test(fraction.slice(places))) {
    return { error: `${currency} amounts have ${places || 'no'} decimal places.` };
  }
  return {
    cents: Number(whole.replace(/\D/g, '') + fraction.slice(0, places).padEnd(places, '0')),
  };
}
