import bank from '@iconify-icons/mdi/bank-outline';
import { deferred } from '../../screens/deferred';

export const payments = {
  label: 'Payments',
  icon: bank,
  list: { path: 'payments', title: 'Payments', component: deferred('PaymentsScreen') },
  whenNothingIsOpen: {
    title: 'Choose a payment or a lawyer',
    hint: 'Settle disputes and stuck payments, and record what you have paid out.',
  },
  screens: [
    { path: 'payments/:id', title: 'Payment', component: deferred('CaseScreen') },
    { path: 'payouts/:id', title: 'Payout', component: deferred('BalanceScreen') },
  ],
};
