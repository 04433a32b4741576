import { z } from 'zod';
import { bookingSchema, checkedBookingSchema } from '../../../common/schemas/appointments.js';
import { tidyLine } from '../../../common/text.js';

/** An empty list says that there is no other party, so a blank field must not become one. */
function namedParties({ otherParties, hasNoOtherParty }) {
  if (hasNoOtherParty) return [];
  const names = otherParties.split(/[\n;]/).map(tidyLine).filter(Boolean);
  return names.length > 0 ? names : undefined;
}

/** Reads Book's inputs as a booking. Names go only to a lawyer who asks for them. */
export const bookingFormSchema = (checksConflicts) =>
  z.preprocess(
    (values) => ({ ...values, otherParties: checksConflicts ? namedParties(values) : undefined }),
    checksConflicts ? checkedBookingSchema : bookingSchema,
  );

/** Book's inputs about the matter: blank, or as they were in an earlier appointment. */
export const matterValues = ({ mode = 'video', summary = '', phone, otherParties } = {}) => ({
  mode,
  summary,
  phone: phone ?? '',
  otherParties: otherParties?.join('\n') ?? '',
  hasNoOtherParty: otherParties?.length === 0,
});
