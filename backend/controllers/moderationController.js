import { pipeline } from 'node:stream/promises';
import { optionalReasonSchema, pageSchema, reasonSchema } from '../../common/schemas/fields.js';
import { auditSearchSchema, payoutSchema } from '../../common/schemas/moderation.js';
import { listAuditEntries } from '../services/auditService.js';
import { getBalance, listBalances, recordPayout } from '../services/payments/balanceService.js';
import { exportBalances } from '../services/payments/balanceSheet.js';
import * as cases from '../services/payments/caseService.js';
import { listPayouts } from '../services/payments/payoutService.js';
import { parse } from '../utils/input.js';

export async function auditLog({ context, query }, res) {
  res.json(await listAuditEntries(context, parse(auditSearchSchema, query)));
}

export async function payments({ context, query }, res) {
  res.json(await cases.listCases(context, parse(pageSchema, query)));
}

export async function payment({ context, params }, res) {
  res.json(await cases.getCase(context, params.id));
}

const deciding =
  (decide, schema) =>
  async ({ context, user, params, body }, res) => {
    res.json(await decide(context, user, params.id, parse(schema, body)));
  };

export const retry = deciding(cases.retryCase, optionalReasonSchema);
export const refund = deciding(cases.refundCase, reasonSchema);
export const dismiss = deciding(cases.dismissCase, reasonSchema);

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
