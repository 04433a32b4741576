import { z } from 'zod';
import { APPOINTMENT_MODES } from '../appointments.js';
import { MAX_OTHER_PARTIES, MAX_PARTY_WORDS, TEXT_LIMITS } from '../limits.js';
import { digitsOf, wordsOf } from '../text.js';
import {
  filter,
  id,
  instant,
  line,
  list,
  pageSchema,
  paragraphs,
  refuse,
  trueOrFalse,
  wholeNumber,
} from './fields.js';

const PHONE_PATTERN = /^[+\d\s()./\p{Pd}]+(?:(?:,|#|x|,?\s?ext\.?)\s?\d+)?$/iu;

const isPhoneNumber = (text) =>
  PHONE_PATTERN.test(text.normalize('NFKC')) && digitsOf(text).length >= 7;

// The lawyer reads names before clearing them, so the story must not be told here.
const partyName = line(TEXT_LIMITS.partyName, 'Give each party a name.').refine(
  (name) => wordsOf(name).length <= MAX_PARTY_WORDS,
  `Give names only, one on each line, in at most ${MAX_PARTY_WORDS} words each.`,
);

export const PARTIES_NEEDED = 'Name the other parties, or say that there is none.';

export const bookingSchema = z
  .object({
    lawyerId: id('Choose a lawyer.'),
    startAt: instant('Choose a time.'),
    mode: z.enum(APPOINTMENT_MODES, 'Choose video, phone or in person.'),
    summary: paragraphs(TEXT_LIMITS.summary, 'Say briefly what you need help with.'),
    phone: line(TEXT_LIMITS.phone).nullish(),
    // An empty list says that there is no other party.
    otherParties: list(partyName, MAX_OTHER_PARTIES).nullish(),
    // The price that the client was shown. The booking is refused if it has changed.
    priceCents: z.int('Send the price as a whole number of cents.').optional(),
  })
  .superRefine(({ mode, phone }, issues) => {
    if (mode === 'phone' && !isPhoneNumber(phone ?? '')) {
      refuse(issues, ['phone'], 'Enter the phone number that the lawyer should call.');
    }
  });

export const checkedBookingSchema = bookingSchema.refine((booking) => booking.otherParties, {
  path: ['otherParties'],
  error: PARTIES_NEEDED,
});

export const moveAnswerSchema = z.object({ startAt: instant('Give the time that was proposed.') });

export const proposalSchema = z.object({
  startAt: instant('Choose a time.'),
  // The refund deadline that the proposer was shown. The proposal is refused if it has changed.
  refundBy: instant('Give the refund deadline as a date and time.').optional(),
});

export const appointmentListSchema = pageSchema.extend({
  when: filter(z.enum(['upcoming', 'past', 'unmarked'], 'Choose upcoming, past or unmarked.')),
});

export const cancellationSchema = z.object({
  onlyIfRefunded: trueOrFalse.optional(),
});

export const reviewSchema = z.object({
  stars: wholeNumber(1, 5, 'Choose from 1 to 5 stars.'),
  text: paragraphs(TEXT_LIMITS.review).default(''),
  showName: z.boolean('Choose whether to show your name.').default(false),
});
