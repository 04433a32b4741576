import numberWords from 'number-to-words';

const ROMAN = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const LARGEST_SPELLED = 9999;

function roman(number) {
  if (number === 0) return '';
  const [numeral, value] = ROMAN.find(([, each]) => each <= number);
  return numeral + roman(number - value);
}

/** After z Word counts aa, bb, cc. */
const lettered = (alphabet) => (number) =>
  alphabet[(number - 1) % alphabet.length].repeat(Math.ceil(number / alphabet.length));

const upper = (format) => (number) => format(number).toUpperCase();

const capitalised = (format) => (number) =>
  format(number).replace(/^./, (letter) => letter.toUpperCase());

const latin = lettered('abcdefghijklmnopqrstuvwxyz');
const russian = lettered('абвгдежзиклмнопрстуфхцчшщыэюя');

const FORMATS = new Map(
  Object.entries({
    none: () => '',
    decimalZero: (number) => String(number).padStart(2, '0'),
    '001, 002, 003, ...': (number) => String(number).padStart(3, '0'),
    '0001, 0002, 0003, ...': (number) => String(number).padStart(4, '0'),
    decimalEnclosedParen: (number) => `(${number})`,
    numberInDash: (number) => `- ${number} -`,
    lowerLetter: latin,
    upperLetter: upper(latin),
    russianLower: russian,
    russianUpper: upper(russian),
    lowerRoman: roman,
    upperRoman: upper(roman),
    ordinal: numberWords.toOrdinal,
    cardinalText: capitalised(numberWords.toWords),
    ordinalText: capitalised(numberWords.toWordsOrdinal),
    chicago: lettered('*†‡§'),
  }),
);

/** A number in one of Word's formats. Any other format is written in digits. */
export const formatNumber = (number, format) =>
  FORMATS.has(format) && number > 0 && number <= LARGEST_SPELLED
    ? FORMATS.get(format)(number)
    : String(number);
