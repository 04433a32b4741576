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

export function stateAfter({ state }, kind, outcome) {
  if (kind === 'capture' && outcome === 'failed') return 'capture_refused';
  return state === 'capture_refused' ? 'failed' : outcome;
}

export const SUCCESS_OF = {
  hold: 'held',
  capture: 'captured',
  release: 'released',
  refund: 'refunded',
};
