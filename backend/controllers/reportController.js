import { reportQueueSchema, reportSchema } from '../../common/schemas/community.js';
import { optionalReasonSchema, pageSchema, reasonSchema } from '../../common/schemas/fields.js';
import { getOwnItem } from '../services/community/itemService.js';
import * as reports from '../services/community/reportService.js';
import { parse } from '../utils/input.js';

export async function report({ context, user, body }, res) {
  res.status(201).json(await reports.reportItem(context, user, parse(reportSchema, body)));
}

export async function showOwn({ context, user, params }, res) {
  res.json(await getOwnItem(context, user, params.id));
}

export async function queue({ context, user, query }, res) {
  res.json(await reports.listReportedItems(context, user, parse(reportQueueSchema, query)));
}

export async function show({ context, user, params }, res) {
  res.json(await reports.getReportedItem(context, user, params.id));
}

export async function listReports({ context, params, query }, res) {
  res.json(await reports.listReportsOn(context, params.id, parse(pageSchema, query)));
}

const decide =
  (decision, schema) =>
  async ({ context, user, params, body }, res) =>
    res.json(await reports.decideOnItem(context, user, params.id, decision, parse(schema, body)));

export const hide = decide('hide', reasonSchema);
export const restore = decide('restore', optionalReasonSchema);
export const dismiss = decide('dismiss', optionalReasonSchema);
