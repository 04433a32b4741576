import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import { amountAsText } from '../../../common/money.js';
import { everyItem } from '../../utils/paging.js';
import { recordModeration } from '../operations/auditService.js';
import { listBalances } from './balanceService.js';

const FORMAT = {
  columns: {
    id: 'Lawyer id',
    displayName: 'Name',
    email: 'E-mail',
    payoutAccountId: 'Payout account',
    owed: 'Owed',
    currency: 'Currency',
    paymentCount: 'Consultations',
  },
  header: true,
  bom: true,
  record_delimiter: 'windows',
  escape_formulas: true,
  // Where a spreadsheet splits at semicolons, an unquoted name could start a cell of its own.
  quoted_string: true,
};

/** What every lawyer is owed, as a stream of CSV. */
export async function exportBalances(context, moderator) {
  await recordModeration(context, moderator, {
    action: 'moderator.exported_payouts',
    targetId: moderator.id,
  });
  return Readable.from(everyItem((paging) => listBalances(context, paging)))
    .map((balance) => ({ ...balance, owed: amountAsText(balance.owedCents, balance.currency) }))
    .compose(stringify(FORMAT));
}
