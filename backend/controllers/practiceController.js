import { availabilitySchema } from '../../common/schemas/availability.js';
import { pageSchema } from '../../common/schemas/fields.js';
import {
  conflictSwitchSchema,
  lawyerProfileSchema,
  payoutAccountSchema,
} from '../../common/schemas/lawyers.js';
import { listReviews } from '../services/appointments/reviewService.js';
import { switchConflictCheck } from '../services/conflicts/conflictService.js';
import { getAvailability, saveAvailability } from '../services/lawyers/availabilityService.js';
import { saveLawyerProfile } from '../services/lawyers/profileService.js';
import {
  getPayouts,
  listEarnings,
  listPayouts,
  setPayoutAccount,
} from '../services/payments/payoutService.js';
import { parse } from '../utils/input.js';

export async function saveProfile({ context, user, body }, res) {
  res.json(await saveLawyerProfile(context, user, parse(lawyerProfileSchema, body)));
}

export async function saveConflictCheck({ context, user, body }, res) {
  res.json(await switchConflictCheck(context, user, parse(conflictSwitchSchema, body)));
}

export async function showAvailability({ context, user }, res) {
  res.json(await getAvailability(context, user));
}

export async function replaceAvailability({ context, user, body }, res) {
  res.json(await saveAvailability(context, user, parse(availabilitySchema, body)));
}

export async function reviews({ context, user, query }, res) {
  res.json(await listReviews(context, user, user.id, parse(pageSchema, query)));
}

export async function payouts({ context, user }, res) {
  res.json(await getPayouts(context, user));
}

export async function payments({ context, user, query }, res) {
  res.json(await listEarnings(context, user, parse(pageSchema, query)));
}

export async function payoutHistory({ context, user, query }, res) {
  res.json(await listPayouts(context, user, parse(pageSchema, query)));
}

export async function savePayoutAccount({ context, user, body }, res) {
  res.json(await setPayoutAccount(context, user, parse(payoutAccountSchema, body)));
}
