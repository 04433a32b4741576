import { pipeline } from 'node:stream/promises';
import { optionalReasonSchema, pageSchema, reasonSchema } from '../../common/schemas/fields.js';
import { auditSearchSchema, payoutSchema } from '../../common/schemas/moderation.js';
import { listAuditEntries } from '../services/operations/auditService.js';
import { getBalance, listBalances, recordPayout } from '../services/payments/balanceService.js';
import { exportBalances } from '../services/payments/balanceSheet.js';
import * as cases from '../services/payments/caseService.js';
import { listPayouts } from '../services/payments/payoutService.js';
import { parse } from '../utils/input.js';
import { answerWith } from './answerWith.js';

export async function auditLog({ context, query }, res) {
  res.json(await listAuditEntries(context, parse(auditSearchSchema, query)));
}

export async function payments({ context, query }, res) {
  res.json(await cases.listCases(context, parse(pageSchema, query)));
}

export async function payment({ context, params }, res) {
  res.json(await cases.getCase(context, params.id));
}

export const retry = answerWith(cases.retryCase, optionalReasonSchema);
export const refund = answerWith(cases.refundCase, reasonSchema);
export const dismiss = answerWith(cases.dismissCase, reasonSchema);

export async function balances({ context, query }, res) {
  res.json(await listBalances(context, parse(pageSchema, query)));
}

export async function balanceSheet({ context, user }, res) {
  await pipeline(await exportBalances(context, user), res.attachment('owed-to-lawyers.csv'));
}

export async function balance({ context, params }, res) {
  res.json(await getBalance(context, params.id));
}

export async function payouts({ context, params, query }, res) {
  res.json(await listPayouts(context, params, parse(pageSchema, query)));
}

export async function payOut({ context, user, params, body }, res) {
  res.status(201).json(await recordPayout(context, user, params.id, parse(payoutSchema, body)));
}
