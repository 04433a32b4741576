const short = (name, label) => ({ name, label, isLong: false });
const long = (name, label) => ({ name, label, isLong: true });

const LETTER_DATE = short('date', 'Date of letter');
const EFFECTIVE_DATE = short('date', 'Effective date');
const GOVERNING_LAW = short('law', 'Governing law');
const RECIPIENT = [short('recipient', 'Recipient'), short('address', "Recipient's address")];

/**
 * What the assistant can draft. The form, its checks and the prompt all follow from an entry.
 * `researches` names the fact that the library is searched for.
 */
export const DRAFT_TYPES = {
  'engagement-letter': {
    label: 'Engagement letter',
    kind: 'letter',
    hint: 'The scope and fees of a new matter',
    parties: [
      short('client', 'Client'),
      short('address', "Client's address"),
      short('firm', 'Lawyer or firm'),
    ],
    facts: [
      LETTER_DATE,
      long('scope', 'Scope of work'),
      long('exclusions', 'Work not included'),
      short('fees', 'Fees'),
      short('retainer', 'Retainer'),
      GOVERNING_LAW,
    ],
    outline:
      "who the client is, scope and exclusions, fees and expenses, retainer and billing, the client's duties, no guarantee of outcome, ending the engagement, file retention, countersignature",
  },
  'demand-letter': {
    label: 'Demand letter',
    kind: 'letter',
    hint: 'Ask for payment or performance before suing',
    parties: [short('client', 'Client'), ...RECIPIENT],
    facts: [
      LETTER_DATE,
      long('events', 'What happened'),
      long('basis', 'Basis of the claim'),
      short('demand', 'Amount or action demanded'),
      short('deadline', 'Deadline to comply'),
    ],
    outline:
      'whom we represent, the facts, the basis of liability, the demand and its deadline, next steps, reservation of rights, signature',
  },
  nda: {
    label: 'Non-disclosure agreement',
    kind: 'agreement',
    hint: 'An NDA, one-way or mutual',
    parties: [short('discloser', 'Disclosing party'), short('recipient', 'Receiving party')],
    facts: [
      EFFECTIVE_DATE,
      short('direction', 'One-way or mutual'),
      long('purpose', 'Purpose of disclosure'),
      long('information', 'Information covered'),
      short('term', 'Confidentiality period'),
      GOVERNING_LAW,
    ],
    outline:
      'definitions, exclusions, permitted use, compelled disclosure, return or destruction, no licence, term, remedies, governing law, signatures',
  },
  'services-agreement': {
    label: 'Services agreement',
    kind: 'agreement',
    hint: 'Work, payment and ownership between two businesses',
    parties: [short('provider', 'Service provider'), short('customer', 'Customer')],
    facts: [
      EFFECTIVE_DATE,
      long('services', 'Services and deliverables'),
      long('payment', 'Fees and payment terms'),
      short('term', 'Term and notice period'),
      short('ownership', 'Owner of the work product'),
      short('cap', 'Liability cap'),
      GOVERNING_LAW,
    ],
    outline:
      'services, payment, term and termination, independent contractor, intellectual property, confidentiality, warranties, indemnity, limit of liability, governing law, signatures',
  },
  'lease-notice': {
    label: 'Lease notice',
    kind: 'letter',
    hint: 'To pay, cure, quit, renew or change the rent',
    parties: [short('landlord', 'Landlord'), short('tenant', 'Tenant')],
    facts: [
      short('date', 'Date of notice'),
      short('sender', 'Party giving notice'),
      short('premises', 'Address of the premises'),
      short('leaseDate', 'Date of the lease'),
      long('reason', 'Reason for the notice'),
      long('action', 'Action required'),
      short('deadline', 'Deadline to comply'),
      GOVERNING_LAW,
    ],
    outline:
      'the lease and premises, the reason, what must be done and by when, what follows otherwise, reservation of rights, signature, proof of service',
  },
  'cease-and-desist': {
    label: 'Cease and desist letter',
    kind: 'letter',
    hint: 'Demand that harmful conduct stop',
    parties: [short('client', 'Client'), ...RECIPIENT],
    facts: [
      LETTER_DATE,
      long('rights', "Client's rights"),
      long('conduct', 'Conduct to stop'),
      long('steps', 'Steps demanded'),
      short('deadline', 'Deadline to comply'),
    ],
    outline:
      "whom we represent, the client's rights, the conduct, the demands and their deadline, preserving evidence, reservation of rights, signature",
  },
  'settlement-agreement': {
    label: 'Settlement agreement',
    kind: 'agreement',
    hint: 'End a dispute with payment and a release',
    parties: [short('claimant', 'Claimant'), short('respondent', 'Respondent')],
    facts: [
      EFFECTIVE_DATE,
      long('dispute', 'The dispute'),
      short('proceeding', 'Court and case number'),
      long('payment', 'Settlement sum and schedule'),
      long('release', 'Scope of the release'),
      short('confidentiality', 'Confidentiality terms'),
      GOVERNING_LAW,
    ],
    outline:
      'recitals, payment, release, dismissal, no admission, confidentiality, costs, default, entire agreement, governing law, signatures',
  },
  'legal-memo': {
    label: 'Legal memo',
    kind: 'memo',
    hint: 'Analyse a question with sources from the library',
    parties: [short('client', 'Client or matter'), short('to', 'Reader'), short('from', 'Author')],
    facts: [
      short('date', 'Date of memo'),
      long('question', 'Question presented'),
      long('events', 'Relevant facts'),
      short('law', 'Jurisdiction'),
    ],
    outline: 'heading, question presented, brief answer, facts, analysis of both sides, conclusion',
    researches: 'question',
  },
};
