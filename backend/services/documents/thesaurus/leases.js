/** Leases of homes and business premises. */
export const leases = [
  {
    names: 'rent, base rent, monthly rent, rental',
    wording: [
      'rent, rental',
      'per month, monthly, per annum, installments, in advance, payable, pay',
    ],
  },
  {
    names: 'rent review, rent increase, raise the rent, rent escalation, rent go up',
    wording: ['rent, rental', 'increase, review, adjusted, index, escalate'],
  },
  {
    names: 'security deposit, deposit, bond, damage deposit',
    wording: ['deposit, letter of credit', 'return, refund, deduct, apply, hold, security'],
  },
  {
    names: 'service charge, operating expenses, common area, cam, outgoings, utilities, bills',
    wording: [
      'operating expenses, service charge, common area, utilities, electricity, water, gas',
      'share, pay, responsible',
    ],
  },
  {
    names: 'repairs, maintenance, fix, upkeep, dilapidations, broken',
    wording: [
      'repair, maintain, maintenance',
      'premises, condition, roof, structural, plumbing, heating, wear and tear, landlord, tenant',
    ],
  },
  {
    names: 'alterations, improvements, fit out, renovate, remodel, paint, signage',
    wording: [
      'alterations, improvements, additions, fixtures, signs',
      'consent, approval, remove, premises',
    ],
  },
  {
    names: 'sublet, sublease, subletting, underlet, roommate, lodger',
    wording: [
      'sublet, sublease, underlet, part with possession, share occupation',
      'consent, not, premises',
    ],
  },
  {
    names: 'use of premises, permitted use, occupancy, pets, dog, cat, animals, smoking',
    wording: [
      'used, occupy, pets, animals, smoking',
      'premises, property, building, apartment',
      'only, solely, no, not',
    ],
  },
  {
    names: 'landlord entry, right of entry, landlord access, enter the premises, landlord enter',
    wording: [
      'enter, entry, access',
      'landlord, lessor',
      'notice, emergency, inspect, reasonable times',
    ],
  },
  {
    names: 'quiet enjoyment, disturbance',
    wording: ['quiet enjoyment, peaceably, quietly'],
  },
  {
    names: 'holding over, holdover, overstay, surrender, move out, vacate, yield up',
    wording: [
      'hold over, holdover, remains in possession, surrender, vacate, yield up',
      'expiration, termination, end, month to month',
    ],
  },
  {
    names: 'break clause, break option, break the lease, leave early',
    wording: [
      'break date, break notice, terminate this lease, early termination',
      'notice, months, may',
    ],
  },
  {
    names: 'eviction, evict, forfeiture, re entry, repossess',
    wording: [
      're enter, reenter, evict, forfeit, repossess, recover possession',
      'default, unpaid, breach, fails',
    ],
  },
  {
    names: 'casualty, fire, damage to premises, condemnation, eminent domain, abatement',
    wording: [
      'casualty, fire, condemnation, eminent domain, untenantable',
      'abate, restore, rebuild, terminate',
    ],
  },
  {
    names: 'subordination, estoppel, attornment, non disturbance',
    wording: ['subordinate, estoppel certificate, attorn', 'mortgage, lender, lien, days'],
  },
];
