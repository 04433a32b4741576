import { DAY, HOUR, MINUTE } from '../../common/time.js';

const TOO_MANY_CODES = 'Too many sign-in e-mails were requested. Try again in 15 minutes.';
const TOO_MANY_TRIES = 'Too many wrong codes. Use the link in the sign-in e-mail instead.';

/**
 * `per` is whose count it is: an e-mail `address`, a `caller` (network address) or an `account`.
 * The caller limits leave room for an office of 100 behind one address.
 */
export const RATE_LIMITS = {
  codesPerCaller: { per: 'caller', limit: 500, windowMs: 15 * MINUTE, message: TOO_MANY_CODES },
  codesPerAddress: { per: 'address', limit: 6, windowMs: 15 * MINUTE, message: TOO_MANY_CODES },
  wrongCodesPerCaller: {
    per: 'caller',
    limit: 300,
    windowMs: 15 * MINUTE,
    message: TOO_MANY_TRIES,
    failuresOnly: true,
  },
  wrongCodesPerAddress: {
    per: 'address',
    limit: 20,
    windowMs: DAY,
    message: TOO_MANY_TRIES,
    failuresOnly: true,
  },
  photos: {
    per: 'account',
    limit: 30,
    windowMs: HOUR,
    message: 'Too many photos were uploaded. Try again in an hour.',
  },
  exports: {
    per: 'account',
    limit: 20,
    windowMs: HOUR,
    message: 'Your data was downloaded too often. Try again in an hour.',
  },
  documents: {
    per: 'account',
    limit: 10_000,
    windowMs: HOUR,
    message: 'Too many documents were added or exported. Try again in an hour.',
  },
  feedReads: {
    per: 'account',
    limit: 300,
    windowMs: HOUR,
    message: 'This calendar was fetched too often. Try again in an hour.',
  },
  attachments: {
    per: 'account',
    limit: 3000,
    windowMs: HOUR,
    message: 'Too many files were attached. Try again in an hour.',
  },
  messageRequests: {
    per: 'account',
    limit: 100,
    windowMs: DAY,
    message: 'You have written to too many new lawyers. Try again tomorrow.',
  },
  bookings: {
    per: 'account',
    limit: 200,
    windowMs: HOUR,
    message: 'Too many bookings were tried. Try again in an hour.',
  },
  proposals: {
    per: 'account',
    limit: 100,
    windowMs: HOUR,
    message: 'Too many new times were proposed. Try again in an hour.',
  },
  posts: {
    per: 'account',
    limit: 300,
    windowMs: HOUR,
    message: 'Too many posts, answers and edits. Try again in an hour.',
  },
  votes: {
    per: 'account',
    limit: 1000,
    windowMs: HOUR,
    message: 'Too many votes. Try again in an hour.',
  },
  reports: {
    per: 'account',
    limit: 100,
    windowMs: HOUR,
    message: 'Too many reports. Try again in an hour.',
  },
};
