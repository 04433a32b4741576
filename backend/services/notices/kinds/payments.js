import { formatMoney } from '../../../../common/money.js';
import { booking, consultation } from './appointments.js';

export default {
  'payment.refunded': {
    ...booking,
    title: 'Consultation refunded',
    text: (notice) =>
      `A moderator has given ${notice.role === 'client' ? 'you' : 'the client'} a full refund for your ${consultation(notice)}.`,
  },
  'payment.dispute_dismissed': {
    ...booking,
    title: 'Report reviewed',
    text: (notice) =>
      `A moderator reviewed the report about your ${consultation(notice)}, and gave no refund.`,
  },
  'payout.recorded': {
    topic: 'account',
    path: () => '/me/payouts',
    action: 'Open your payouts',
    mailAfter: 0,
    title: 'A payout was sent',
    text: ({ details }) =>
      `${formatMoney(details.amountCents, details.currency)} of your fees has been paid out to you.`,
  },
};
