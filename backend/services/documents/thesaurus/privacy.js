/** Privacy policies and data processing terms. */
export const privacy = [
  {
    names: 'data collected, information collected, collect, gather, what data',
    wording: [
      'collect, gather, obtain, receive',
      'personal information, personal data, name, email address, device, information',
    ],
  },
  {
    names: `data sharing, share data, sell data, share my information, sell my information,
      who can see, advertisers`,
    wording: [
      'share, sell, disclose, rent, visible',
      'personal information, personal data, data, information',
      'third parties, partners, service providers, advertisers, other users',
    ],
  },
  {
    names: 'data retention, keep my data, store my data, retention period, data kept, data stored',
    wording: [
      'retain, retention, store, keep',
      'data, personal information, account',
      'long as, period, days, years, necessary',
    ],
  },
  {
    names: `data subject rights, delete my data, delete my account, erasure, opt out, unsubscribe,
      access my data, portability`,
    wording: [
      `delete, erasure, opt out, unsubscribe, rectification, portability, withdraw consent,
        correct`,
      'request, right, settings, contact, account',
    ],
  },
  {
    names: 'cookies, tracking, track, analytics, location, gps',
    wording: ['cookies, pixel, beacons, tracking, analytics, geolocation, location data, gps'],
  },
  {
    names: 'data security, security, encryption, encrypted, safe, secure',
    wording: [
      `encrypt, security measures, safeguards, technical and organizational,
        technical and organisational, firewall, ssl`,
      'protect, data, information, unauthorized',
    ],
  },
  {
    names: 'data breach, security incident, breach notification, hacked',
    wording: [
      'data breach, security incident, security breach, unauthorized access',
      'notify, hours, undue delay, promptly',
    ],
  },
  {
    names: 'international transfers, cross border, overseas, abroad, data residency',
    wording: [
      'transfer, processed, stored',
      'outside, countries, standard contractual clauses, european economic area, adequacy',
    ],
  },
  {
    names: 'children, minors, kids, age limit, coppa',
    wording: ['children, child, minor, under the age, parental'],
  },
  {
    names: 'data protection, gdpr, ccpa, hipaa, privacy, personal data, subprocessors',
    wording: [
      `personal data, data protection, gdpr, privacy, subprocessor, sub processor,
        protected health information`,
      'process, comply, controller, instructions',
    ],
  },
  {
    names: 'policy changes, changes to this policy, policy updates',
    wording: ['update, change, revise', 'policy, privacy notice', 'notify, post, time to time'],
  },
];
