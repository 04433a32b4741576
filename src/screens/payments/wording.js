import { pluralise } from '../../../common/text.js';
import { formatAgo } from '../../utils/dates';

const CALLS = { hold: 'hold', capture: 'charge', release: 'release', refund: 'refund' };

export const MONEY_STATES = {
  pending: 'Not known to be held',
  held: 'Held',
  captured: 'Charged',
  released: 'Hold released',
  refunded: 'Refunded',
  capture_refused: 'Charge refused, and still held',
  failed: 'Not charged',
};

/** Why a payment needs a person, or how it ended: a badge's `label` and `tone`, and a `note`. */
export function standingOf({ dispute, disputedAt, openCall }) {
  if (dispute === 'open') {
    return {
      label: 'Disputed',
      tone: 'error',
      note: `The client says that the lawyer didn't attend. Reported ${formatAgo(disputedAt)}.`,
    };
  }
  if (openCall) {
    return {
      label: 'No outcome',
      tone: 'warning',
      note: `The payment service has not answered a ${CALLS[openCall.kind]} first sent ${formatAgo(openCall.since)} (${pluralise(openCall.tries, 'try', 'tries')}).`,
    };
  }
  return {
    label: 'Settled',
    tone: 'success',
    note: dispute === 'dismissed' ? 'The dispute was dismissed.' : 'Nothing more is needed.',
  };
}
