import { z } from 'zod';
import { jurisdictionInFull } from '../jurisdictions.js';
import {
  MAX_FEE_CENTS,
  MAX_LANGUAGES,
  MAX_OTHER_LICENCES,
  MAX_RADIUS_KM,
  TEXT_LIMITS,
} from '../limits.js';
import { slotMinutes } from './availability.js';
import {
  clearable,
  distinct,
  filter,
  instant,
  latitude,
  line,
  list,
  longitude,
  number,
  numberFilter,
  optionalReasonSchema,
  pageSchema,
  paragraphs,
  practiceArea,
  practiceAreas,
  refuse,
  requireBothCoordinates,
  revision,
  trueOrFalse,
  typedWords,
} from './fields.js';

const feeCents = z
  .int('Enter the hourly fee, or 0 for free consultations.')
  .min(0, 'A fee cannot be negative.')
  .max(MAX_FEE_CENTS, 'That fee is too large.');

const payoutAccountId = clearable(line(TEXT_LIMITS.payoutAccountId));

const licence = z.object(
  {
    jurisdiction: line(TEXT_LIMITS.jurisdiction, 'Enter where you are licensed.'),
    barNumber: line(TEXT_LIMITS.barNumber, 'Enter your bar number.'),
  },
  'Give each licence a jurisdiction and a bar number.',
);

export function requireDistinctLicences({ jurisdiction, otherLicences = [] }, issues) {
  const places = [{ jurisdiction }, ...otherLicences].map((each) =>
    jurisdictionInFull(each.jurisdiction).toLowerCase(),
  );
  if (distinct(places).length < places.length)
    refuse(issues, ['otherLicences'], 'List each jurisdiction once.');
}

export const lawyerProfileFields = z.object({
  bio: paragraphs(TEXT_LIMITS.bio, 'Tell clients about your practice.'),
  practiceAreas: practiceAreas('Choose at least one practice area.'),
  ...licence.shape,
  otherLicences: list(licence, MAX_OTHER_LICENCES).optional(),
  languages: list(
    line(TEXT_LIMITS.language, 'Name each language.'),
    MAX_LANGUAGES,
    'Add at least one language.',
  ).transform(distinct),
  feeCents,
  consultMinutes: slotMinutes,
  officeAddress: clearable(paragraphs(TEXT_LIMITS.officeAddress)),
  payoutAccountId,
});

export const lawyerProfileSchema = lawyerProfileFields.superRefine(requireDistinctLicences);

export const payoutAccountSchema = z.object({ payoutAccountId });

export const conflictSwitchSchema = z.object({ checksConflicts: trueOrFalse });

export const lawyerSearchSchema = pageSchema
  .extend({
    q: typedWords,
    area: filter(practiceArea),
    city: filter(line(TEXT_LIMITS.city)),
    lat: numberFilter(latitude),
    lng: numberFilter(longitude),
    radiusKm: numberFilter(
      number(0, MAX_RADIUS_KM, `Enter a radius of up to ${MAX_RADIUS_KM} km.`),
    ),
    minRating: numberFilter(number(1, 5, 'Choose a minimum rating from 1 to 5.')),
    maxFeeCents: numberFilter(feeCents),
    freeOnly: filter(z.union([z.boolean(), z.stringbool()], 'Send true or false.')),
    language: filter(line(TEXT_LIMITS.language)),
    jurisdiction: filter(line(TEXT_LIMITS.jurisdiction)),
    availableBefore: filter(instant('Give the deadline as a date and time.')),
    sort: filter(
      z.enum(['relevance', 'rating', 'distance'], 'Sort by relevance, rating or distance.'),
    ),
  })
  .superRefine(requireBothCoordinates)
  .superRefine(({ lat, radiusKm, sort }, issues) => {
    if (lat === undefined && (radiusKm !== undefined || sort === 'distance')) {
      refuse(issues, ['lat'], 'Share your location to search by distance, or search by city.');
    }
  });

export const problemSchema = z.object({ text: line(TEXT_LIMITS.search, 'Describe the problem.') });

const DECISIONS = ['verified', 'rejected', 'suspended'];

export const verificationQueueSchema = pageSchema.extend({
  q: filter(line(TEXT_LIMITS.email)),
  status: filter(z.enum(['pending_verification', ...DECISIONS], 'Choose a status from the list.')),
});

export const verificationDecisionSchema = optionalReasonSchema
  .extend({
    status: z.enum(DECISIONS, 'Choose verified, rejected or suspended.'),
    revision,
  })
  .superRefine(({ status, reason }, issues) => {
    if (status !== 'verified' && !reason) {
      refuse(issues, ['reason'], 'Give a reason. The lawyer will see it.');
    }
  });
