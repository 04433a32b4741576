/** Who owns what is made, and who may use it. */
export const intellectualProperty = [
  {
    names: `ip ownership, ownership, owns, intellectual property, ip, work product, inventions,
      work for hire, ip assignment`,
    wording: [
      `hereby assigns, assign, made for hire, work for hire, property of, owned by, vest, belong,
        ownership, shall own`,
      'right title and interest, title, sole, exclusive',
      `intellectual property, inventions, copyright, patent, work product, deliverables,
        improvements, developed, created`,
    ],
  },
  {
    names: `joint ownership, jointly owned, co ownership, joint ip, shared ownership,
      joint inventions, jointly`,
    wording: [
      'jointly own, joint owner, joint ownership, owned jointly, co own, undivided, jointly',
      'own, ownership, property, title, interest',
      'intellectual property, inventions, patent, developed, technology, data, ip',
    ],
  },
  {
    names: 'license, licence, license grant, grant of license, grant of rights, right to use',
    wording: [
      'hereby grants, grants',
      'license, licence, right to use, sublicense, right',
      'non exclusive, nonexclusive, exclusive, royalty free, worldwide, non transferable, limited',
      'use, reproduce, distribute, sell, display, make',
    ],
  },
  {
    names: `non transferable, nontransferable, transferable, transfer the license,
      license transfer, assign the license`,
    wording: [
      `non transferable, nontransferable, non assignable, nonassignable, not transferable,
        non sublicensable, not sublicense, not transfer, not assign, personal`,
      'license, licence, sublicense, right to use',
      'grants',
    ],
  },
  {
    names: 'sublicense, sublicence, affiliate license, affiliates, subsidiaries, group companies',
    wording: [
      'affiliates, subsidiaries, sublicense',
      'license, licence, sublicense',
      'hereby grants, grants',
    ],
  },
  {
    names: 'perpetual license, irrevocable license, perpetual, irrevocable, forever',
    wording: [
      'perpetual, irrevocable, in perpetuity',
      'license, licence, right to use',
      'grants, royalty free, worldwide',
    ],
  },
  {
    names: 'unlimited license, enterprise license, site license, unlimited use, unlimited usage',
    wording: [
      'unlimited, unrestricted, enterprise wide, any number',
      'license, copies, users, use, right, number',
    ],
  },
  {
    names: 'source code escrow, escrow, source code',
    wording: [
      'escrow, source code, deposit materials',
      'deposit, release, agent, bankruptcy, copy',
    ],
  },
  {
    names: 'covenant not to sue, not to sue, no challenge, no contest, challenge, contest',
    wording: [
      `contest, challenge, attack, not to sue, oppose, impair, not assert, not dispute,
        attempt to register, not register`,
      'validity, ownership, title, marks, trademark, patent, rights',
      'not, never, neither, no time',
    ],
  },
  {
    names: 'infringement, infringe, patent enforcement',
    wording: ['infringe, misappropriation', 'notify, action, claim, defend, procure, enforce'],
  },
  {
    names: 'trademarks, branding, logo, brand',
    wording: ['trademark, marks, logo, trade name', 'use, guidelines, approval, goodwill'],
  },
  {
    names: 'open source, copyleft, gpl',
    wording: ['open source, copyleft, gpl, general public license'],
  },
  {
    names: 'reverse engineering, decompile, disassemble',
    wording: [
      'reverse engineer, decompile, disassemble, analyze, analyse, composition',
      'not, neither, no',
    ],
  },
  {
    names: `no license, no licence, no rights, reservation of rights, grant any rights,
      retain ownership, remains the property`,
    wording: [
      'license, licence, property of, title, ownership, rights',
      'nothing, no, not, neither, remain, retain',
      'granted, construed, confer, implied, convey, implication, sole, exclusive property',
      'confidential information, patent, intellectual property, copyright, information',
    ],
  },
];
