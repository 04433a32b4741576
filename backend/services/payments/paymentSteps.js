// A payment has a goal, which appointments set, and a state, which the payment service reports.
// These rules walk the state towards the goal one call at a time, so the order in which people
// and replies arrive cannot leave the two at odds.

/** The call that a payment needs next, or null when it needs none. */
export function nextCall({ state, goal, paymentId }) {
  switch (state) {
    case 'pending':
      // Until the service has named the payment, only repeating the hold can tell what it did.
      return goal === 'return' && paymentId ? 'release' : 'hold';
    case 'held':
      return { capture: 'capture', return: 'release' }[goal] ?? null;
    case 'captured':
      return goal === 'return' ? 'refund' : null;
    case 'capture_refused':
      return 'release';
    default:
      return null;
  }
}

const withoutMoney = (state) => ({ failed: state, released: state, refunded: state });

/** By state, call and reply. A checkout or hold can lapse, and an operator can step in by hand. */
const NEXT_STATES = {
  pending: {
    hold: { pending: 'pending', held: 'held', ...withoutMoney('failed') },
    release: withoutMoney('released'),
  },
  held: {
    capture: { captured: 'captured', ...withoutMoney('capture_refused') },
    release: { released: 'released', captured: 'captured', refunded: 'refunded' },
  },
  capture_refused: { release: withoutMoney('failed') },
  captured: { refund: { refunded: 'refunded', released: 'refunded' } },
};

/** Throws if the reply does not show where the money is, so that the call is repeated. */
export function stateAfter({ state, kind }, status) {
  const next = NEXT_STATES[state][kind][status];
  if (next) return next;
  throw new Error(`The payment service answered the ${kind} of a ${state} payment with ${status}`);
}

export const SUCCESS_OF = {
  hold: 'held',
  capture: 'captured',
  release: 'released',
  refund: 'refunded',
};
