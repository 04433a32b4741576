import { z } from 'zod';
import { amountAsText } from '../../../common/money.js';
import { personFields } from '../../../common/schemas/accounts.js';
import { lawyerProfileFields, requireDistinctLicences } from '../../../common/schemas/lawyers.js';
import { saveAccount } from '../../hooks/useAccount';
import { saveLawyerProfile } from '../../hooks/usePractice';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { deviceZone } from '../../utils/dates';
import { typedAmount, typedMinutes } from '../../utils/typedFields';

const { displayName, city, timeZone, lat, lng } = personFields;
const { feeCents, consultMinutes, languages } = lawyerProfileFields.shape;

const typedPlace = z
  .string()
  .transform((text) => (text.trim() ? parseCoordinates(text) : { lat: null, lng: null }))
  .pipe(z.object({ lat, lng }, 'Enter the latitude and longitude, such as 40.7128, -74.0060.'));

const typedList = z
  .string()
  .transform((text) => text.split(/[,;/&]|\band\b/).filter((part) => part.trim()));

const lawyerSchema = (currency) =>
  lawyerProfileFields
    .extend({
      displayName,
      city,
      timeZone,
      place: typedPlace,
      languages: typedList.pipe(languages),
      feeCents: typedAmount(currency).pipe(feeCents),
      consultMinutes: typedMinutes.pipe(consultMinutes),
    })
    .superRefine(requireDistinctLicences);

const personDefaults = (user) => ({
  displayName: user.displayName ?? '',
  city: user.city ?? '',
  timeZone: user.displayName ? user.timeZone : deviceZone(),
});

function lawyerDefaults(user) {
  const profile = user.lawyerProfile;
  return {
    ...personDefaults(user),
    place: formatCoordinates(user),
    jurisdiction: profile?.jurisdiction ?? '',
    barNumber: profile?.barNumber ?? '',
    otherLicences: profile?.licences.slice(1) ?? [],
    practiceAreas: profile?.practiceAreas ?? [],
    languages: profile?.languages.join(', ') ?? 'English',
    bio: profile?.bio ?? '',
    feeCents: profile ? amountAsText(profile.feeCents, user.currency) : '',
    consultMinutes: String(profile?.consultMinutes ?? 60),
    officeAddress: profile?.officeAddress ?? '',
    ...profile?.pendingChanges,
  };
}

/** The `useForm` options for a user's profile, at onboarding and afterwards. */
export function profileForm(user) {
  if (user.role === 'lawyer') {
    return {
      schema: lawyerSchema(user.currency),
      defaults: lawyerDefaults(user),
      onSubmit: saveLawyerProfile,
    };
  }
  const schema = z.object({ displayName, timeZone, ...(user.role === 'client' && { city }) });
  return { schema, defaults: personDefaults(user), onSubmit: saveAccount };
}
