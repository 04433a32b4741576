import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import quote from '@iconify-icons/mdi/format-quote-close';
import helpCircle from '@iconify-icons/mdi/help-circle-outline';
import minusCircle from '@iconify-icons/mdi/minus-circle-outline';

/** How each status is shown, the most urgent first. */
export const STATUSES = {
  name_mismatch: { label: 'Case does not match', tone: 'error', icon: alertCircle },
  quote_mismatch: { label: 'Quotation differs', tone: 'error', icon: quote },
  not_found: { label: 'Not in this library', tone: 'warning', icon: helpCircle },
  parallel: { label: 'Parallel cite not in this library', tone: 'secondary', icon: minusCircle },
  verified: { label: 'Verified', tone: 'success', icon: checkCircle },
};

export const statusOf = ({ status, isParallel }) => STATUSES[isParallel ? 'parallel' : status];
