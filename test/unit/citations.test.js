import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { citationKey } from '../../backend/services/citations/citationKey.js';
import { findCitations } from '../../backend/services/citations/findCitations.js';
import { matchesName } from '../../backend/services/citations/matchName.js';
import { readCaseName } from '../../backend/services/citations/readCaseName.js';
import { plainText } from '../../backend/services/citations/scanning.js';

describe('finding citations', () => {
  const CASES = [
    ['347 U.S. 483', '347 us 483'],
    ['347 U. S. 483, 495 (1954)', '347 us 483'],
    ['347 US 483', '347 us 483'],
    ['347 u.s. 483', '347 us 483'],
    ['347U.S.483', '347 us 483'],
    ['347\u00a0U.S.\r\n   483', '347 us 483'],
    ['**347 U.S. 483**', '347 us 483'],
    ['347 _U.S._ 483', '347 us 483'],
    ['> 347 U.S.\n> 483', '347 us 483'],
    ['In 1954 came 347 U.S. 483.', '347 us 483'],
    ['5 U.S. (1 Cranch) 137', '5 us 137'],
    ['4 Wheat. 316', '17 us 316'],
    ['600 U.S. ___ (2023)', '600 us 0'],
    [
      '384 U.S. 436, 444, 86 S. Ct. 1602, 16 L.Ed.2d 694',
      '384 us 436',
      '86 sct 1602',
      '16 led2 694',
    ],
    ['925 F.3d 1339', '925 f3 1339'],
    ['12 F. 4th 5', '12 f4 5'],
    ['678 F. Supp. 3d 443', '678 fsupp3 443'],
    ['360 F. App’x 847', '360 fappx 847'],
    ['12 N.E.3d 34; 56 So. 2d 78', '12 ne3 34', '56 so2 78'],
    ['17 Cal. App. 5th 425', '17 calapp5 425'],
    ['248 N.Y. 339', '248 ny 339'],
    ['2019 WL 1234567, at *3', '2019 wl 1234567'],
    ['2020 U.S. Dist. LEXIS 4321', '2020 usdistlexis 4321'],
    ['2013 IL App (1st) 111279', '2013 ilapp1 111279'],
    ['2018 ND 12, ¶ 4', '2018 nd 12'],
    ['2007-Ohio-814', '2007 ohio 814'],
    ['Ash v. Elm, 14 Marit. Cas. 210', '14 maritcas 210'],
    ['42 U.S.C. § 1983', '42 usc § 1983'],
    ['42 USC 1983', '42 usc § 1983'],
    ['42 U. S. C. A. §1983 (West 2012)', '42 usc § 1983'],
    ['42 U.S. Code Sec. 1983', '42 usc § 1983'],
    ['section 1983 of title 42', '42 usc § 1983'],
    ['§ 1983 of Title 42 of the United States Code', '42 usc § 1983'],
    ['Title 18, United States Code, Section 1343', '18 usc § 1343'],
    ['42 U.S.C. § 2000e–2(a)(1)', '42 usc § 2000e-2'],
    ['42 U.S.C. §§ 1981, 1983(a), and 1985', '42 usc § 1981', '42 usc § 1983', '42 usc § 1985'],
    ['28 U.S.C. §§ 1331-32', '28 usc § 1331', '28 usc § 1332'],
    ['28 U.S.C. § 1331 and § 1367', '28 usc § 1331', '28 usc § 1367'],
    ['28 U.S.C. §§ 1331, 42 U.S.C. § 1983', '28 usc § 1331', '42 usc § 1983'],
    ['I.R.C. § 501(c)(3)', '26 usc § 501'],
    ['17 C.F.R. § 240.10b-5', '17 cfr § 240.10b-5'],
    ['See Cal. Civ. Code § 1950.5(g)', 'calcivcode § 1950.5'],
    ['Under N.Y. Gen. Bus. Law § 349', 'nygenbuslaw § 349'],
    ['Mass. Gen. Laws ch. 93A, § 2', 'massgenlawsch93a § 2'],
    ['TEX. INS. CODE § 4001.003', 'texinscode § 4001.003'],
    ['O.C.G.A. § 9-11-56', 'ocga § 9-11-56'],
    ['8 Del. C. § 102', '8delc § 102'],
    ['735 ILCS 5/2-619', '735ilcs § 5/2-619'],
    ['On 12 March 2020 he paid 3 or 4 times, at 10 a.m. 5 days later.'],
    ['See Section 7.2 of the lease and 73 Harv. L. Rev. 1 (1959).'],
    ['Write to 12 Main St., Albany, or PO Box 4 NY 12207.'],
  ];
  for (const [text, ...keys] of CASES) {
    test(JSON.stringify(text), () => {
      assert.deepEqual(
        findCitations(text).map(({ key }) => key),
        keys,
      );
    });
  }

  test('an authority has one key however it is typed, and shares it with no other', () => {
    assert.equal(citationKey('Fed. R. Civ. P. 12'), citationKey('FED.R.CIV.P. 12'));
    const distinct = [
      ...['Rule 1.2', 'Rule 12', 'ГК РФ ст. 10', 'УК РФ ст. 10'],
      ...['5 U.S.C. § 552(a)', '5 U.S.C. § 552(b)', '5 U.S.C. § 552a', '5 U.S.C. § 552'],
      ...['12 U.S.C. § 1715z-13', '12 U.S.C. § 1715z-13a', '26 U.S.C. § 45', '26 U.S.C. § 45-1'],
    ];
    assert.equal(new Set(distinct.map(citationKey)).size, distinct.length);
  });
});

describe('case names', () => {
  const NAMES = {
    'Brown v. Board of Education': {
      right: [
        'See Brown v. Bd. of Educ.',
        'as held in *Brown v. Board of Education of Topeka*',
        'It violates the Clause. BROWN et al. v. BOARD OF EDUCATION',
        'Similarly, Brown vs Board of Ed',
        'Brown v.\nBoard of Edu-\ncation',
        'brown v. board of education',
        'the rule of Brown',
      ],
      wrong: [
        'Browning v. Board of Education',
        'Brown v. Board of Regents',
        'Board of Education v. Brown',
        'Brown Shoe Co. v. Board of Education',
        'Smith & Brown v. Board of Education',
        'Brown v. Edwards',
        'smith v. jones',
        'In re Brown',
        'Plessy',
      ],
    },
    'NLRB v. Jones & Laughlin Steel Corp.': {
      right: [
        'National Labor Relations Board v. Jones and Laughlin Steel Corporation',
        'N.L.R.B. v. Jones & Laughlin',
        'Labor Board v. Jones & Laughlin Steel Corp.',
      ],
      wrong: ['FTC v. Jones & Laughlin Steel Corp.', 'NLRB v. Bethlehem Steel Corp.'],
    },
    'Chevron USA Inc. v. Natural Resources Defense Council, Inc.': {
      right: ['Chevron, U.S.A., Inc. v. Nat. Res. Def. Council, Inc.', 'Chevron v. NRDC'],
      wrong: ['Exxon U.S.A. Inc. v. NRDC', 'Chevron v. EPA'],
    },
    'United States v. Virginia': {
      right: ['U.S. v. Virginia', 'United States of America v. Commonwealth of Virginia'],
      wrong: ['United States v. West Virginia', 'United States Steel Corp. v. Virginia'],
    },
    'Ohio Ex Rel. Eaton v. Price': {
      right: ['Ohio ex rel. Eaton v. Price', 'Eaton v. Price'],
      wrong: ['Ohio ex rel. Clarke v. Price', 'Iowa ex rel. Eaton v. Price'],
    },
    'Volpe v. Citizens to Preserve Overton Park': {
      right: ['Volpe, Secretary of Transportation v. Citizens to Pres. Overton Park, Inc.'],
      wrong: ['Adams v. Citizens to Preserve Overton Park'],
    },
    'Teamsters v. Burger King Corp.': {
      right: ['Int’l Bhd. of Teamsters v. Burger King', 'BARRED UNDER TEAMSTERS V. BURGER KING'],
      wrong: ['Teamsters v. King', 'Ash-Teamsters v. Burger King Corp.'],
    },
    'Citizens to Preserve Overton Park, Inc. v. Volpe': {
      right: ['According to Citizens to Pres. Overton Park v. Volpe'],
      wrong: ['Committee to Pave Overton Park v. Volpe'],
    },
    'In Re WINSHIP': {
      right: ['In re Winship', 'Matter of Winship', 'In the Matter of Samuel Winship'],
      wrong: ['In re Gault', 'Winship v. New York'],
    },
  };
  for (const [title, { right, wrong }] of Object.entries(NAMES)) {
    for (const typed of [...right, ...wrong]) {
      test(`${JSON.stringify(typed)} ${right.includes(typed) ? 'is' : 'is not'} ${title}`, () => {
        const before = plainText(`${typed}, `);
        const name = readCaseName(before, 0, before.length);
        assert.equal(matchesName(name, title), right.includes(typed));
      });
    }
  }
});
