import {
  verificationDecisionSchema,
  verificationQueueSchema,
} from '../../common/schemas/lawyers.js';
import {
  decideOnLawyer,
  getApplication,
  listApplications,
} from '../services/lawyers/verificationService.js';
import { parse } from '../utils/input.js';

export async function queue({ context, query }, res) {
  res.json(await listApplications(context, parse(verificationQueueSchema, query)));
}

export async function show({ context, params }, res) {
  res.json(await getApplication(context, params.id));
}

export async function decide({ context, user, params, body }, res) {
  res.json(await decideOnLawyer(context, user, params.id, parse(verificationDecisionSchema, body)));
}
