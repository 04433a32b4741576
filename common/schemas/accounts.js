import { IANAZone } from 'luxon';
import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH, TEXT_LIMITS } from '../limits.js';
import { tidyLine } from '../text.js';
import { latitude, line, longitude, numberFilter, requireBothCoordinates } from './fields.js';

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com.';
const CODE_MESSAGE = 'Enter the six-digit code from the e-mail.';
const ZONE_MESSAGE = 'Choose a time zone from the list.';

const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

const email = z
  .string(EMAIL_MESSAGE)
  .overwrite((text) => tidyLine(text).toLowerCase())
  .max(TEXT_LIMITS.email, { error: EMAIL_MESSAGE, abort: true })
  .regex(EMAIL_PATTERN, EMAIL_MESSAGE);

export const signInRequestSchema = z.object({ email });

export const signInCodeSchema = z.object({
  email,
  code: z
    .string(CODE_MESSAGE)
    .overwrite((text) => tidyLine(text.normalize('NFKC')).replace(/[\s\p{Pd}]/gu, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE),
});

export const signInLinkSchema = z.object({
  token: line(200, 'This sign-in link is incomplete. Ask for a new one.'),
});

export const personFields = {
  displayName: line(TEXT_LIMITS.displayName, 'Enter your name.'),
  city: line(TEXT_LIMITS.city, 'Enter your city.'),
  timeZone: line(64, ZONE_MESSAGE).refine(
    (zone) => /^[a-z]/i.test(zone) && IANAZone.isValidZone(zone),
    ZONE_MESSAGE,
  ),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
};

export const EXPORT_NAME = 'counselhall-data.zip';

export const deletionSchema = z.object({
  unrefundedCents: numberFilter(z.int('Send the amount as a whole number of cents.')),
});

export const accountChangesSchema = z
  .object({ role: z.enum(['client', 'lawyer'], 'Choose Client or Lawyer.'), ...personFields })
  .partial()
  .superRefine(requireBothCoordinates);
