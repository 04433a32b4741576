import { pageSchema, suggestionSchema } from '../../common/schemas/fields.js';
import { lawyerSearchSchema, problemSchema } from '../../common/schemas/lawyers.js';
import { listReviews } from '../services/appointments/reviewService.js';
import {
  listSavedLawyers,
  saveLawyer,
  unsaveLawyer,
} from '../services/directory/savedLawyerService.js';
import { searchLawyers, suggestLabels } from '../services/directory/searchService.js';
import { listSlots } from '../services/lawyers/availabilityService.js';
import { getPublicProfile, requireListedLawyer } from '../services/lawyers/profileService.js';
import { suggestAreas } from '../services/practiceAreas/suggestionService.js';
import { parse, parseSearch } from '../utils/input.js';
import { wholeList } from '../utils/paging.js';

export async function search(req, res) {
  res.json(await searchLawyers(req.context, req.user, parseSearch(lawyerSearchSchema, req)));
}

const suggestions = (kind) => async (req, res) =>
  res.json(await suggestLabels(req.context, kind, parseSearch(suggestionSchema, req)));

export const cities = suggestions('city');
export const languages = suggestions('language');

export async function saved({ context, user, query }, res) {
  res.json(await listSavedLawyers(context, user, parse(pageSchema, query)));
}

export async function save({ context, user, params }, res) {
  await saveLawyer(context, user, params.id);
  res.status(204).end();
}

export async function unsave({ context, user, params }, res) {
  await unsaveLawyer(context, user, params.id);
  res.status(204).end();
}

export function practiceAreas({ body }, res) {
  res.json(wholeList(suggestAreas(parse(problemSchema, body).text)));
}

export async function profile({ context, user, params }, res) {
  res.json(await getPublicProfile(context, user, params.id));
}

export async function reviews({ context, user, params, query }, res) {
  await requireListedLawyer(context, params.id);
  res.json(await listReviews(context, user, params.id, parse(pageSchema, query)));
}

export async function slots({ context, params }, res) {
  res.json(await listSlots(context, params));
}
