import { pageSchema, suggestionSchema } from '../../common/schemas/fields.js';
import { lawyerSearchSchema, problemSchema } from '../../common/schemas/lawyers.js';
import { listReviews } from '../services/appointments/reviewService.js';
import { listSlots } from '../services/lawyers/availabilityService.js';
import { getPublicProfile, requireListedLawyer } from '../services/lawyers/profileService.js';
import { searchLawyers, suggestCities } from '../services/lawyers/searchService.js';
import { suggestAreas } from '../services/practiceAreas/suggestionService.js';
import { parse, parseSearch } from '../utils/input.js';
import { wholeList } from '../utils/paging.js';

export async function search(req, res) {
  res.json(await searchLawyers(req.context, parseSearch(lawyerSearchSchema, req)));
}

export async function cities(req, res) {
  res.json(await suggestCities(req.context, parseSearch(suggestionSchema, req)));
}

export function practiceAreas({ body }, res) {
  res.json(wholeList(suggestAreas(parse(problemSchema, body).text)));
}

export async function profile({ context, params }, res) {
  res.json(await getPublicProfile(context, params.id));
}

export async function reviews({ context, user, params, query }, res) {
  await requireListedLawyer(context, params.id);
  res.json(await listReviews(context, user, params.id, parse(pageSchema, query)));
}

export async function slots({ context, params }, res) {
  res.json(await listSlots(context, await requireListedLawyer(context, params.id)));
}
