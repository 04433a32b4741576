// The model's tokenizer is unknown, and Ollama cuts a long prompt without saying so. So this
// estimate errs high, and what it has no rate for costs its UTF-8 bytes, which is the most it can.

const COMMON_WORDS = `
  agreement been case court date from have information notice other parties party provided rights
  section shall state such terms than that their this time under upon were which will with without`
  .trim()
  .split(/\s+/)
  .map((word) => `[${word[0]}${word[0].toUpperCase()}]${word.slice(1)}\\b`);

const ONE_TOKEN = [...COMMON_WORDS, '[A-Za-z][a-z]{1,2}', '[A-Z]{2}', '[А-Яа-я][а-я]?'].join('|');
const EAST_ASIAN = '[\\u3000-\\u30ff\\u4e00-\\u9fff\\uac00-\\ud7a3]';

// A space joins whatever follows it, unless that is a digit.
const PIECE = new RegExp(` ?(?:${ONE_TOKEN}|(${EAST_ASIAN})|(\\D))|\\d`, 'gu');

function costOf([, eastAsian, other]) {
  if (other) return Buffer.byteLength(other);
  return eastAsian ? 2 : 1;
}

export function estimateTokens(text) {
  let tokens = 0;
  for (const piece of text.matchAll(PIECE)) tokens += costOf(piece);
  return tokens;
}

/** The longest start of `text` that fits in `budget` tokens. */
export function clipToTokens(text, budget) {
  let tokens = 0;
  for (const piece of text.matchAll(PIECE)) {
    tokens += costOf(piece);
    if (tokens > budget) return text.slice(0, piece.index);
  }
  return text;
}
