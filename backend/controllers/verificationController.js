import {
  verificationDecisionSchema,
  verificationQueueSchema,
} from '../../common/schemas/lawyers.js';
import {
  decideOnLawyer,
  getApplication,
  listApplications,
} from '../services/lawyers/verificationService.js';
import { parse, parseSearch } from '../utils/input.js';

export async function queue(req, res) {
  res.json(await listApplications(req.context, parseSearch(verificationQueueSchema, req)));
}

export async function show({ context, params }, res) {
  res.json(await getApplication(context, params.id));
}

export async function decide({ context, user, params, body }, res) {
  res.json(await decideOnLawyer(context, user, params.id, parse(verificationDecisionSchema, body)));
}
