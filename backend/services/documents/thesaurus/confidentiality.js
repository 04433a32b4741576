/** Non-disclosure agreements, and the confidentiality clauses of other contracts. */
export const confidentiality = [
  {
    names: `confidentiality obligation, duty of confidence, non disclosure, keep secret, secrecy,
      keep confidential`,
    wording: [
      'confidential, confidence, secret',
      'not disclose, hold, keep, maintain, protect, treat',
    ],
  },
  {
    names: `definition of confidential information, what counts as confidential,
      confidential information defined, confidential information include, technical information,
      business information, trade secrets, definitions`,
    wording: [
      `information means, information shall mean, information includes, information may include,
        material means, term confidential information, means, defined, collectively, referred to,
        including`,
      'confidential information, proprietary information, evaluation material, information',
      `technical, financial, business, know how, trade secrets, data, plans, customers, designs,
        commercial, drawings`,
    ],
  },
  {
    names: 'marking, marked, labelled, labeled, identified, designated, legend, stamped',
    wording: [
      'marked, designated, identified, labeled, labelled, legend, stamped, indicated',
      'confidential, proprietary',
      'whether or not, writing, reasonably, time of disclosure, nature, clearly, regardless',
    ],
  },
  {
    names: 'oral disclosure, oral, verbal, spoken, conversation',
    wording: [
      'oral, verbal, visual, any form, whatever form, intangible',
      'information, disclosed, disclosure',
      'written, writing, electronic, means, whether',
    ],
  },
  {
    names: `use restriction, restrict use, permitted use, limited use, permitted purpose, purpose,
      non use, use of confidential information`,
    wording: [
      'not use, use, utilize, exploit',
      'solely, only, other than, except, exclusively, other purpose, own benefit',
      'purpose, evaluating, connection with',
      'confidential information, information, material',
    ],
  },
  {
    names: 'need to know, employees, staff, permitted recipients, share internally',
    wording: [
      'employees, personnel, staff, officers, representatives',
      'need to know, need, necessary, bound, directors, require',
      'disclose, disclosure, access, share, dissemination, means',
    ],
  },
  {
    names: `advisers, advisors, consultants, third parties, permitted disclosure, contractors,
      agents`,
    wording: [
      `advisors, advisers, consultants, agents, attorneys, accountants, contractors, affiliates,
        third party, representatives, counsel`,
      'need to know, need, consent, bound, except, directors',
      'disclose, disclosure, access, share, means',
    ],
  },
  {
    names: `compelled disclosure, required by law, required disclosure, subpoena, court order,
      legal process, judicial process, legally required, compelled`,
    wording: [
      `required by law, subpoena, court, compelled, legal process, judicial, governmental,
        required by applicable law, protective order, legally, regulation`,
      'notify, notice, promptly, advise, consult',
      'disclose, disclosure',
    ],
  },
  {
    names: 'return of information, return, destroy, destruction, give back, return of materials',
    wording: [
      'return, destroy, destruction, erase, delete, deliver',
      'request, termination, demand, promptly, immediately, completion',
      'copies, information, materials, documents',
    ],
  },
  {
    names: 'retain, retention, keep a copy, keep copies, archival copy, backup, retained copies',
    wording: [
      'retain, archival, backup, back up, one copy, retention, notwithstanding the return, keep',
      'copy, information, material',
      'legal, compliance, regulatory, return, destruction, destroy, notwithstanding',
    ],
  },
  {
    names: 'copies, copy, reproduce, reproduction, duplicate',
    wording: [
      'copy, reproduce, reproduction, duplicate',
      'not copy, make copies, not, except, only, no',
      'necessary, consent, authorized, purpose, approval, permission',
      'information, material',
    ],
  },
  {
    names: 'independent development, independently, develop on our own',
    wording: [
      'independently',
      'developed, created, derived, generated, conceived',
      'without use, without reference, information, without',
    ],
  },
  {
    names: `obtained from a third party, received from a third party, acquire, other sources,
      another source, someone else, obtain information`,
    wording: [
      'third party, source, third person, another',
      `received, obtained, becomes available, acquired, disclosed to, furnished, available,
        becomes known, possession`,
      `lawfully, rightfully, non confidential basis, nonconfidential, without restriction,
        without breach, not bound, not under, right to disclose, not known, no obligation`,
    ],
  },
  {
    names: `exclusions, exceptions, public domain, publicly available, already known,
      prior knowledge`,
    wording: [
      `public domain, publicly available, generally available, publicly known, already known,
        possession, not include, not apply`,
      'information, no fault, breach, prior to',
    ],
  },
  {
    names: `existence of the agreement, existence, fact, confidentiality of agreement,
      terms confidential, negotiations, discussions`,
    wording: [
      `existence, fact that, terms of this agreement, taking place, status, announcement,
        terms conditions`,
      'discussions, negotiations, agreement, transaction, relationship',
      'not disclose, disclose, confidential, consent, public',
    ],
  },
  {
    names: 'residuals, unaided memory, residual knowledge',
    wording: ['residuals, unaided memory'],
  },
  {
    names: 'standard of care, degree of care, safeguard, protect information',
    wording: [
      'degree of care, reasonable care, precautions, measures, safeguard',
      'own, protect, prevent, confidential',
    ],
  },
  {
    names: 'unauthorized disclosure, unauthorised disclosure, leak, misuse',
    wording: [
      'unauthorized, unauthorised, misuse, misappropriation, loss',
      'notify, promptly, immediately, aware',
    ],
  },
  {
    names: 'no obligation to proceed, no commitment, definitive agreement, obliged to proceed',
    wording: [
      'no obligation, obligate, definitive agreement, commitment',
      'enter into, proceed, transaction, relationship, purchase',
    ],
  },
];
