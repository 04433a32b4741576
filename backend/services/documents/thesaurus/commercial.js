/** Money, risk and restraints in sales, services and distribution. */
export const commercial = [
  {
    names: `payment, payment terms, fees, price, compensation, cost, how much, pay, invoices,
      consideration`,
    wording: [
      'pay, payable, payment, fee, price, invoice, compensation',
      'within, due, per, amount, net, monthly, rate, sum, dollars',
    ],
  },
  {
    names: 'late payment, late fee, overdue, default interest, pay late, interest rate',
    wording: [
      'late, overdue, past due, unpaid, not paid',
      'interest, charge, per month, per annum, fee',
    ],
  },
  {
    names: `price increase, price adjustment, price restriction, price change, raise prices,
      reduce prices, indexation, escalation, price protection`,
    wording: [
      'increase, adjust, decrease, change, reduce, fixed, consumer price index, cpi, raise',
      'price, fee, rate, charges',
      'not exceed, no more than, not, percent, once, annual, year',
    ],
  },
  {
    names: `most favored nation, most favoured nation, most favored customer, mfn, best price,
      price parity, better terms`,
    wording: [
      `most favored, most favoured, more favorable, less favorable, more favourable, lowest,
        lower price, better, as favorable, best price`,
      'other customer, third party, other, similar, comparable',
      'price, terms, rates, fees',
    ],
  },
  {
    names: `revenue share, revenue sharing, profit sharing, share revenue, share profit, royalty,
      royalties, commission`,
    wording: [
      'royalty, percent, percentage, share, commission, split',
      'revenue, net sales, profit, gross, receipts, proceeds, sales, income, margin',
      'pay, receive, entitled, equal to, retain, payable',
    ],
  },
  {
    names: `minimum commitment, minimum purchase, minimum order, minimum, take or pay, quota,
      sales target`,
    wording: [
      'minimum, at least, not less than, no less than, quota, commit, guaranteed',
      `purchase, order, units, quantity, sales, volume, royalty, amount, spend, impressions,
        provide, deliver, buy`,
      'year, annual, month, quarter, per, period',
    ],
  },
  {
    names: 'volume restriction, volume limit, usage limit, overage, usage cap, volume, threshold',
    wording: [
      'exceed, excess of, maximum, more than, up to, limited to',
      'number, units, hours, users, volume, quantity, days, appearances, capacity, usage',
      'additional, per, fee, charge, each',
    ],
  },
  {
    names: 'taxes, tax, vat, withholding, gross up',
    wording: ['tax, vat, duties, levies', 'responsible, pay, exclusive, bear, withhold, borne'],
  },
  {
    names: 'expenses, reimbursement, reimburse, out of pocket, travel costs',
    wording: ['expenses, costs', 'reimburse, bear, borne, out of pocket, own'],
  },
  {
    names: 'set off, setoff, offset, deduction',
    wording: ['set off, setoff, offset, deduct', 'amounts, owed, due, payment'],
  },
  {
    names: 'audit, audit rights, inspection, books and records, records, inspect',
    wording: [
      'audit, inspect, examine, auditor, access, review',
      'books, records, accounts, facilities, premises, accountant',
      'right, business hours, notice, permit, available, expense, once, underpayment, may, request',
    ],
  },
  {
    names: 'insurance, insured, coverage, insure',
    wording: [
      'insurance, insured, coverage',
      'maintain, carry, obtain, procure, certificate, additional insured, policy, keep',
      'liability, occurrence, limits, aggregate, workers compensation, cancellation, amount',
    ],
  },
  {
    names: `limitation of liability, liability cap, cap on liability, limit of liability,
      liability limited, maximum liability, cap, consequential damages, exclusion of damages,
      liability, damages, exposure`,
    wording: [
      'liable, liability, damages, sole remedy, exclusive remedy',
      `no event, not be liable, neither party, under no circumstances, not exceed, limited to,
        no liability, maximum, sole`,
      `consequential, indirect, incidental, punitive, lost profits, exceed, aggregate, total,
        amount paid, special`,
    ],
  },
  {
    names: 'uncapped liability, unlimited liability, uncapped, not capped, exceptions to the cap',
    wording: [
      'liable, liability, limitations',
      'except, not apply, nothing in, excluding, other than',
      `gross negligence, willful misconduct, wilful, fraud, indemnification, confidentiality,
        death, personal injury`,
      'consequential, exceed, no event, limit, indirect',
    ],
  },
  {
    names: 'indemnity, indemnification, indemnify, hold harmless, third party claims',
    wording: [
      'indemnify, hold harmless, indemnification, indemnity, defend',
      'claims, losses, damages, liabilities',
      'arising, resulting, against',
    ],
  },
  {
    names: 'liquidated damages, termination fee, penalty, cancellation fee, break fee, kill fee',
    wording: [
      `liquidated damages, termination fee, penalty, cancellation fee, cancellation charge,
        early termination, termination charge`,
      'pay, amount, equal to, sum, per',
    ],
  },
  {
    names: 'warranty, warranty period, warranty duration, guarantee, defects, defective',
    wording: [
      'warranty, warrants, guarantee, defect, nonconforming',
      'days, months, year, warranty period, period of',
      'defects, free from, workmanship, conform, specifications, repair, replace, delivery',
    ],
  },
  {
    names: 'disclaimer, warranty disclaimer, implied warranties, merchantability',
    wording: [
      'disclaim, merchantability, fitness, no warranty, no representation',
      'express, implied, accuracy, completeness',
    ],
  },
  {
    names: 'representations, representations and warranties, reps, authority',
    wording: ['represents, representation', 'warrants, authority, duly, power, good standing'],
  },
  {
    names: `non compete, noncompete, non competition, compete, competition, competitor,
      restrictive covenant, restraint of trade`,
    wording: [
      'compete, competitor, competitive, competition, noncompetition, similar to',
      'not, neither, refrain, no, prohibited',
      `directly or indirectly, engage, sell, market, promote, distribute, business, develop,
        enter into`,
      'during the term, period, territory, years, months',
    ],
  },
  {
    names: 'exclusivity, exclusive, exclusive dealing, sole supplier, sole source',
    wording: [
      `exclusive right, exclusive license, exclusive distributor, exclusive basis,
        exclusive provider, exclusive supplier, exclusive, sole, not grant, not appoint,
        not enter into`,
      'grant, appoint, purchase, sell, distribute, market, supply, promote, provider, endorse',
      'territory, during the term, third party, any other, field',
    ],
  },
  {
    names: `non solicitation, nonsolicitation, no solicit, solicit, poach, no hire, hire,
      solicit employees`,
    wording: [
      'solicit, hire, entice, induce, recruit, offer employment',
      'employee, employment, personnel, staff, officer, representatives',
      'not, neither, period, directly or indirectly',
    ],
  },
  {
    names: `solicit customers, solicit clients, non dealing, non circumvention, circumvent,
      poach customers, non solicitation`,
    wording: [
      'solicit, divert, entice, induce, interfere, circumvent, contact, target',
      'customer, client, supplier, users, business relationship',
      'not, neither, directly or indirectly',
    ],
  },
  {
    names: 'non disparagement, disparage, criticize, negative statements, badmouth',
    wording: [
      'disparage, derogatory, defame, tarnish, disrepute, negative, unfavorably, detrimental',
      'reputation, goodwill, statement, not, image',
    ],
  },
  {
    names: 'delivery, shipping, shipment, risk of loss, incoterms, lead time, title passes',
    wording: [
      'delivery, deliver, ship, shipment, risk of loss',
      'fob, exw, carrier, title, days, freight, pass',
    ],
  },
  {
    names: 'acceptance, rejection, acceptance testing, returns, refund',
    wording: [
      'accept, reject, refund, return',
      'days, test, nonconforming, inspect, deemed, credit',
    ],
  },
  {
    names: 'service levels, sla, uptime, service credits, response time, support, downtime',
    wording: [
      'service level, uptime, availability, downtime, response time, support',
      'percent, hours, credit, within, month',
    ],
  },
  {
    names: 'forecast, purchase orders, ordering',
    wording: ['forecast, purchase order', 'submit, binding, rolling, accept, provide'],
  },
  {
    names: 'recall, product recall',
    wording: ['recall, market withdrawal', 'product, costs, notify'],
  },
  {
    names: 'compliance with laws, anti bribery, corruption, sanctions, export control, bribery',
    wording: [
      'bribery, corrupt practices, export, sanctions, applicable laws, money laundering',
      'comply, compliance, violate',
    ],
  },
];
