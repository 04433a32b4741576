/** Clauses that nearly every contract has. */
export const boilerplate = [
  {
    names: `governing law, choice of law, law governs, law applies, governed, jurisdiction,
      proper law`,
    wording: [
      `governed, govern, construed, interpreted, conflict of laws, choice of law,
        enforced in accordance`,
      'law',
      `state of, commonwealth, england, english, province, republic, without regard, accordance,
        principles, substantive`,
    ],
  },
  {
    names: `dispute resolution, disputes, arbitration, mediation, venue, forum, jurisdiction,
      courts, sue, litigation`,
    wording: [
      `arbitration, arbitrator, mediation, exclusive jurisdiction, venue, forum, courts of,
        tribunal`,
      'dispute, controversy, claim, proceeding, action, disagreement',
      'submit, settled, resolved, referred, brought, held in, heard',
    ],
  },
  {
    names: 'jury, jury waiver, class action',
    wording: ['jury, class action', 'waive, waiver'],
  },
  {
    names: `term, duration, expiration, expiry, expire, end date, expiration date, how long, last,
      contract end, agreement end, run out`,
    wording: [
      `term of this agreement, initial term, term, continue, remain in effect, remain in force,
        full force, expire, valid, terminate`,
      'years, months, anniversary, until, december, june',
      `commence, effective date, begin, date hereof, start, date of this agreement, effective,
        ending`,
      `unless, earlier terminated, sooner terminated, terminated earlier, period of,
        agreement shall`,
    ],
  },
  {
    names: 'renewal, renew, renewal term, auto renewal, evergreen, extension, extend, roll over',
    wording: [
      'renew, renewal, renewable, extend, extension, successive, year to year, continue thereafter',
      'automatically, additional, successive, option, further, consecutive, mutual, thereafter',
      'year, month, term, period, annual',
    ],
  },
  {
    names: `non renewal, notice of non renewal, prevent renewal, stop renewal, terminate renewal,
      cancel renewal`,
    wording: [
      'renew, renewal, nonrenewal, extend, successive',
      'notice, notify',
      'days prior, days before, months prior, at least, unless, not less than',
    ],
  },
  {
    names: 'effective date, commencement, start date, take effect, start, agreement date, signed',
    wording: [
      `effective date, commencement date, effective as of, dated, entered into, made as of,
        become effective, commence`,
      `day of, date, january, february, march, april, june, july, august, september, october,
        november, december`,
    ],
  },
  {
    names: 'parties to, who signed, signatories, counterparty',
    wording: [
      'between, among',
      'corporation, company, inc, llc, ltd, limited, individual',
      'principal place, offices, organized, incorporated, registered, address, entered into',
    ],
  },
  {
    names: `termination for convenience, terminate for convenience, without cause, convenience,
      early termination, terminate early, walk away, cancel, get out, end early, no reason,
      any reason, termination`,
    wording: [
      'terminate, cancel',
      `without cause, convenience, any reason, no reason, any time, sole discretion,
        without penalty`,
      'days, months',
      'written notice, notice, either party may, may terminate',
    ],
  },
  {
    names: `termination for cause, termination for breach, cure period, default, material breach,
      termination`,
    wording: [
      'terminate, event of default',
      'breach, default, fails, for cause',
      'cure, remedy, days, immediately, notice',
    ],
  },
  {
    names: 'insolvency, bankruptcy, bankrupt, insolvent, liquidation',
    wording: [
      `bankruptcy, bankrupt, insolvent, insolvency, receivership, liquidation, creditors,
        winding up`,
      'terminate, petition, appointed, proceeding, files',
    ],
  },
  {
    names: `effect of termination, consequences of termination, post termination,
      after termination, upon termination, transition, wind down, sell off, after expiration,
      agreement ends, contract ends, exit assistance`,
    wording: [
      `upon termination, upon expiration, after termination, following termination,
        event of termination, termination or expiration, expiration or termination,
        agreement is terminated, after expiration, following expiration, transition, wind down,
        sell off, date of termination`,
      `continue, transition, assist, inventory, repurchase, transfer, fulfill, support, provide,
        deliver, sell, pay, cooperate`,
      'period, days, months, years, remaining, outstanding',
    ],
  },
  {
    names: `survival, survive, outlast, continuing obligations, after termination, agreement ends,
      contract ends, still apply`,
    wording: [
      `survive, continue, remain in effect, remain in force, full force, remain,
        notwithstanding termination, not affect, in perpetuity, indefinitely`,
      'termination, expiration, expiry, completion, conclusion, return',
      'obligations, provisions, undertakings, duty, restrictions, bound, years',
    ],
  },
  {
    names: `assignment, assign, anti assignment, assignable, assignability, successors, novation,
      transfer the contract, transfer the agreement`,
    wording: [
      'assign, assignable, transfer, delegate, novate',
      'consent, approval, void, notice, permission',
      'not, neither, no, without, nor',
      'this agreement, rights, obligations, hereunder',
    ],
  },
  {
    names: `change of control, change in control, merger, acquired by, takeover,
      change in ownership, sale of business`,
    wording: [
      `change of control, merger, merge, consolidation, substantially all, change in ownership,
        reorganization, voting, controlling interest, acquisition`,
      'terminate, consent, notice, notify, assignment, approval',
      'assets, stock, shares, securities, ownership, control, equity',
    ],
  },
  {
    names: 'subcontracting, subcontract, outsource, delegation',
    wording: [
      'subcontract, subcontractor, delegate, outsource',
      'consent, approval, responsible, liable, may',
    ],
  },
  {
    names: `third party beneficiary, beneficiaries, third party rights, non party,
      non contracting party`,
    wording: [
      'third party beneficiary, beneficiary, rights of third parties, benefit of',
      'intended, enforce, confer, express, deemed',
    ],
  },
  {
    names: 'force majeure, act of god, pandemic, natural disaster, excusable delay',
    wording: [
      `force majeure, act of god, beyond reasonable control, beyond control, epidemic, pandemic,
        flood, war`,
      'delay, failure, excused, prevented, liable, suspend',
    ],
  },
  {
    names: 'notices, give notice, serve notice, address for service, send notice',
    wording: [
      'notices, communications',
      'certified mail, registered mail, courier, email, facsimile, personally, by hand, postage',
      'address, deemed, writing',
    ],
  },
  {
    names: 'amendment, amend, modification, variation, change the agreement, change the contract',
    wording: [
      'amended, modified, modification, varied, variation, changed',
      'writing, written, signed, executed',
    ],
  },
  {
    names: `entire agreement, integration, merger clause, whole agreement, supersede,
      prior agreements`,
    wording: [
      'entire agreement, entire understanding, whole agreement, supersedes',
      'prior, previous, subject matter',
    ],
  },
  {
    names: 'waiver, waive, no waiver',
    wording: ['waiver, waive', 'failure, delay, exercise, enforce, writing'],
  },
  {
    names: 'severability, severable, invalid, unenforceable',
    wording: ['invalid, unenforceable, illegal, severable', 'provision, remaining, remainder'],
  },
  {
    names: 'counterparts, electronic signature, e signature',
    wording: [
      'counterparts, electronic signature, facsimile signature',
      'executed, original, signed',
    ],
  },
  {
    names: 'independent contractor, relationship of the parties, partnership, agency',
    wording: [
      'independent contractor, joint venture, partnership',
      'nothing, not, relationship, neither, no',
    ],
  },
  {
    names: 'order of precedence, precedence, prevail, inconsistency',
    wording: ['conflict, inconsistency', 'prevail, control, precedence, govern'],
  },
  {
    names: 'injunction, injunctive relief, equitable relief, specific performance, remedies',
    wording: [
      'injunction, injunctive, specific performance, equitable, irreparable',
      'breach, remedy, entitled, adequate',
    ],
  },
  {
    names: 'attorneys fees, legal fees, legal costs, fee shifting, prevailing party',
    wording: [
      'attorneys fees, legal fees, legal costs',
      'prevailing, recover, entitled, reimburse',
    ],
  },
  {
    names: 'publicity, press release, announcement, public statement',
    wording: [
      'press release, announcement, public statement, publicize',
      'consent, approval, not, neither',
    ],
  },
  {
    names: 'limitation period, time bar, time limit for claims, statute of limitations',
    wording: [
      'action, claim, suit',
      'brought, commenced, barred, bring',
      'more than, within, years after, accrued',
    ],
  },
];
