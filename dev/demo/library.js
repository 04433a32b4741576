import { importAuthorities } from '../../backend/services/library/libraryImportService.js';

// The State of Examplia, its courts and its laws are invented.
const opinion = (title, citation, date, ...paragraphs) => ({
  kind: 'case',
  title,
  citation,
  court: 'Supreme Court of Examplia (fictional)',
  jurisdiction: 'Examplia',
  date,
  text: paragraphs.join('\n\n'),
});

const DEMO_AUTHORITIES = [
  {
    kind: 'statute',
    title: 'Return of security deposits',
    citation: 'Examplia Housing Code § 214',
    jurisdiction: 'Examplia',
    text: [
      '(a) Within thirty days after a tenancy ends, the landlord shall return the security deposit or give the tenant a written statement of each deduction.',
      '(b) A landlord who withholds a deposit in bad faith is liable for twice the amount withheld.',
    ].join('\n\n'),
  },
  opinion(
    'Marlow v. Tenbrook Mills',
    '41 Exm. 2d 118',
    '1984-06-25',
    'The tenant left her apartment in March and asked for her deposit. The landlord kept it, and gave no reason until trial.',
    'A landlord who keeps a security deposit must account for it in writing within thirty days. Examplia Housing Code § 214. One who stays silent forfeits the right to any deduction, however well founded. The judgment for the tenant is affirmed.',
  ),
  opinion(
    'Quillfeather v. Harbor Row Apartments',
    '77 Exm. 2d 402',
    '2003-02-11',
    'A landlord who gives no written account of a security deposit forfeits every deduction. Marlow v. Tenbrook Mills, 41 Exm. 2d 118 (1984). This landlord gave one, and the question is what it may contain.',
    'Ordinary wear and tear is a cost of letting property, and may not be charged to the tenant. Faded paint and a worn carpet after six years are ordinary wear. The landlord bears the burden of proving any damage beyond that. Reversed.',
  ),
  opinion(
    'Vantry Instruments v. Oakhollow',
    '90 Exm. 2d 55',
    '2015-10-06',
    'An employer asks us to bar its former technician from working for any competitor, anywhere, for five years.',
    'A covenant not to compete is enforceable only so far as it protects a legitimate interest and is reasonable in duration and territory. A court will not rewrite an overbroad covenant to save it. The injunction is dissolved.',
  ),
];

export const seedLibrary = (context) => importAuthorities(context, DEMO_AUTHORITIES);
