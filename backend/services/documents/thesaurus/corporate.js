/** Mergers, share sales, investments and loans. */
export const corporate = [
  {
    names: `purchase price, merger consideration, type of consideration, deal value,
      price per share`,
    wording: [
      'purchase price, merger consideration, offer price, exchange ratio, right to receive',
      'cash, per share, converted, aggregate, stock',
    ],
  },
  {
    names: 'earn out, earnout, deferred consideration, working capital, holdback, milestone',
    wording: [
      'earn out, earnout, working capital, holdback, milestone, contingent',
      'payment, adjustment, closing, amount',
    ],
  },
  {
    names: `closing conditions, conditions precedent, conditions to closing, bring down, closing,
      completion`,
    wording: [
      'conditions, true and correct, performed, complied',
      'closing, completion, effective time, consummate',
      'satisfaction, waiver, material respects, subject to',
    ],
  },
  {
    names: 'material adverse effect, material adverse change, mae, mac',
    wording: [
      'material adverse effect, material adverse change',
      'means, event, circumstance, excluding, taken into account',
    ],
  },
  {
    names: 'no shop, go shop, competing offer, acquisition proposal, other bidders',
    wording: [
      'acquisition proposal, takeover proposal, alternative transaction, competing proposal',
      'solicit, initiate, encourage, negotiations',
    ],
  },
  {
    names: `fiduciary out, superior proposal, superior offer, change of recommendation,
      intervening event, matching right`,
    wording: [
      `superior proposal, superior offer, intervening event, recommendation change,
        fiduciary duties`,
      'board, good faith, means, business days',
    ],
  },
  {
    names: 'break up fee, breakup fee, reverse termination fee, tail',
    wording: ['termination fee, break up fee', 'pay, terminated, months'],
  },
  {
    names: 'ordinary course, interim covenants, conduct of business, operating covenants',
    wording: [
      'ordinary course',
      'conduct, operate, preserve, past practice',
      'closing, effective time, consent',
    ],
  },
  {
    names: 'antitrust, regulatory approval, merger control, hsr, hell or high water',
    wording: [
      'antitrust, hsr, competition law, regulatory approval, divest',
      'efforts, filing, obtain, waiting period',
    ],
  },
  {
    names: 'basket, deductible, de minimis, sandbagging',
    wording: ['basket, deductible, de minimis, threshold', 'losses, indemnification, exceed'],
  },
  {
    names: 'knowledge, knowledge qualifier',
    wording: ['knowledge', 'means, actual, inquiry'],
  },
  {
    names: `right of first refusal, first refusal, first offer, first negotiation, rofr, rofo,
      rofn, pre emption, preemptive, option to purchase`,
    wording: [
      `first refusal, first offer, first negotiation, first right, first option, first opportunity,
        preemptive, pre emption, option to purchase, exclusive option, option, match`,
      'offer, negotiate, exercise, purchase, acquire',
      'notice, days, third party, same terms, notify',
    ],
  },
  {
    names: 'tag along, drag along, co sale, lock up, share transfer, sell shares',
    wording: [
      'tag along, drag along, co sale, lock up, transfer',
      'shares, securities, stock, units',
    ],
  },
  {
    names: 'standstill, hostile bid',
    wording: [
      'standstill, acquire, tender offer, proxies',
      'securities, voting, beneficial ownership',
      'not, period, neither',
    ],
  },
  {
    names: `board seat, voting rights, veto, reserved matters, governance, steering committee,
      deadlock`,
    wording: [
      'board, committee, directors',
      'appoint, designate, vote, majority, unanimous, quorum',
    ],
  },
  {
    names: 'dividends, liquidation preference, anti dilution, dilution',
    wording: ['dividend, liquidation preference, conversion price, dilution'],
  },
  {
    names: 'repayment, prepayment, maturity, loan',
    wording: ['repay, prepay, prepayment, maturity', 'loan, principal, note, borrower'],
  },
  {
    names: 'collateral, security interest, lien, pledge, guarantor, guaranty',
    wording: [
      'security interest, collateral, lien, pledge, guarantor, guaranty',
      'grants, secure, unconditionally, obligations',
    ],
  },
  {
    names: 'financial covenants, leverage, net worth',
    wording: ['ratio, net worth, ebitda, liquidity', 'maintain, not less than, exceed'],
  },
];
