import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { MAX_CHECKED_ITEMS, TEXT_LIMITS } from '../../common/limits.js';
import { createClient, createLawyer, setStatus } from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { createAuthority } from '../support/library.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

const MARLOW = 'Marlow v. Tenbrook Mills, 701 U.S. 100 (1984)';
const QUILL = 'Quill v. Harbor Bank, 702 U.S. 50 (1984)';
const TRUE = 'must account for it in writing';
const FALSE = 'must account for it in person';
const [OK, NAME, QUOTE, ABSENT] = ['verified', 'name_mismatch', 'quote_mismatch', 'not_found'];

const BRIEFS = [
  [`See ${MARLOW}.`, OK],
  ['*Marlow v. Tenbrook Mills*, 701 U.S. 100, 104-05 & n.3 (1984)', OK],
  ['"Marlow v. Tenbrook Mills," 701 U.S. 100 (1984)', OK],
  ['Marlow v. Tenbrook Mills (1984) 701 U.S. 100', OK],
  ['Marlow v. Tenbrook Mills, 701 U.S. 101 (1984)', ABSENT],
  ['Marlow v. Tenbrook Mills, 701 F.3d 100 (2d Cir. 1984)', ABSENT],
  ['Marlow v. Harbor Bank, 701 U.S. 100 (1984)', NAME],
  ['Marlow v. Tenbrook Mills, 701 U.S. 100, 104 & n.3 (1994)', NAME],
  ['Marlow v. Tenbrook Mills (1994) 701 U.S. 100', NAME],
  ['Marlow v. Tenbrook Mills, 701 U.S. 100 (9th Cir. 1984)', NAME],
  ['In Ash v. Elm, the Court required an account. 701 U.S. 100.', NAME],
  ['An account is required. 701 U.S. 100 (Ash v. Elm).', NAME],
  ['Marlow v. Tenbrook Mills, 701 U.S. 100, 104, 9 S. Ct. 12 (1984)', OK, ABSENT],
  ['Ash v. Elm, 9 S. Ct. 12, 701 U.S. 100 (1984)', ABSENT, NAME],
  [`A landlord "${TRUE}." ${MARLOW}.`, OK],
  [`A landlord “${FALSE}.” ${MARLOW}.`, QUOTE],
  [`A landlord "${FALSE}" or pay. See ${MARLOW}.`, QUOTE],
  [`In ${MARLOW}, the Court said that he "${FALSE}."`, QUOTE],
  [`${MARLOW}. That settles it. A landlord "${FALSE}."`, QUOTE],
  [`${MARLOW} (he "${FALSE}"); ${QUILL} ("Banks close at noon").`, QUOTE, OK],
  [`He "keeps a security deposit" and "${FALSE}." ${MARLOW}.`, QUOTE],
  [`${MARLOW}. A landlord "${TRUE}." ${QUILL}.`, OK, QUOTE],
  [`He "${TRUE}." ${MARLOW}; see also ${QUILL}.`, OK, OK],
  [`${MARLOW}, says he "${FALSE}." ${QUILL}, says "Banks close at noon."`, QUOTE, OK],
  [`${MARLOW}: "${FALSE}"\n${QUILL}: "Banks close at noon"`, QUOTE, OK],
  [`${MARLOW} explains:\n\n> A landlord who keeps a security deposit\n> ${FALSE}.`, QUOTE],
  [`> A landlord who keeps a security deposit ${TRUE}.\n> — ${MARLOW}`, OK],
  [`It held:\n\nA landlord who keeps a security deposit ${FALSE}.\n\n${MARLOW}. So it is.`, QUOTE],
  [`It held:\n\nA landlord who keeps a security deposit ${TRUE}.\n\n${MARLOW}. So it is.`, OK],
  [`A landlord "${FALSE}. ${MARLOW}.`, QUOTE],
  [`${MARLOW}. He "${TRUE}." Id. at 104. He "${FALSE}." *Id.*`, OK, OK, QUOTE],
  [`${MARLOW} (citing ${QUILL}). He "${TRUE}." Id.`, OK, OK, OK],
  [`${MARLOW}; ${QUILL}. He "${FALSE}." Marlow, 701 U.S. at 104.`, OK, OK, QUOTE],
  [`${MARLOW}; ${QUILL}. He "${FALSE}." Marlow, supra, at 104.`, OK, OK, QUOTE],
  [`${MARLOW}. See Quill, 701 U.S. at 104.`, OK, NAME],
  [`He "${TRUE}." Marlow, 701 U.S., at 104. See Ash, 701 U.S. at 300.`, OK, ABSENT],
  [`Ash v. Elm, 9 F.4th 1 (2021). He "${TRUE}." Id.`, ABSENT, ABSENT],
  [`${MARLOW}. He wrote "I will keep all of it." Ex. 4. And "so sue me now." Id.`, OK],
  [`Acme Ltd. (the "Owner") is bound. ${MARLOW}.`, OK],
  [`"within thirty days. Silence forfeits the claim." ${MARLOW} (cleaned up).`, OK],
  [`"within thirty days. Silence forfeits the claim." ${MARLOW}.`, QUOTE],
  [`"within thirty days. Silence forfeits no claim." ${MARLOW} (citation omitted).`, QUOTE],
  ['61 U.S.C. § 12(a)(2) requires "a signed receipt."', OK],
  ['61 U.S.C. § 12(a)(2) requires "a sealed receipt."', QUOTE],
  ['61 U.S.C. § 12(a)(3); 61 U.S.C. § 12(z); 61 U.S.C. §§ 12(b), 13', ABSENT, ABSENT, OK, ABSENT],
  ['61 U.S.C. § 12-1', ABSENT],
  [`${MARLOW} holds that "A landlord who "keeps a section 8 deposit."`, QUOTE],
  [
    `"thirty days." See Oak v. Pine, 3 U. S. 9, 12 (1795). Delay forfeits" ${MARLOW}`,
    ABSENT,
    QUOTE,
  ],
  [`${MARLOW} (“within thirty days." See Oak v. Elm”)`, QUOTE],
  [`${MARLOW} says he "${FALSE}." Ash v. Elm, 9 F.4th 1 (2021).`, QUOTE, ABSENT],
  ['See 61 U.S.C. § 12.\n\nSection 12 requires "a sealed receipt."', OK, QUOTE],
  ['Ash Vs. Tenbrook Mills, 701 U.S. 100; the Ash decision, 701 U.S. 100', NAME, NAME],
  ['In Ash, the Court agreed. 701 U.S. 100. In Marlow, the Court agreed. 701 U.S. 100.', NAME, OK],
  ['701 U.S. 100 - Ash v. Elm\n702 U.S. 50 - Quill v. Harbor Bank', NAME, OK],
  ['Marlow v. Tenbrook Mills, 701 U.S. 100, 104 fn. 4 (1994)', NAME],
  ['Marlow v. Tenbrook Mills, 701 U.S. 100 (Ariz. 1984)', NAME],
  [
    `${MARLOW} [hereinafter Deposits]. Deposits, 701 U.S. at 104; Marlow I, 701 U.S. at 105.`,
    OK,
    OK,
    OK,
  ],
  ['Noon Cases, 702 U.S. 50; Dusk Cases, 702 U.S. 50', OK, NAME],
  [`${MARLOW}.\n\nThere the Court held that he "may keep the lot."`, QUOTE],
  [`${MARLOW}; ${QUILL}. As Marlow put it, he "${TRUE}."`, OK, OK],
  [`${MARLOW}; ${QUILL}.\n\nThe Marlow Court held that "Banks close at noon."`, QUOTE, OK],
  [`${MARLOW}, overruling ${QUILL}, held that he "${TRUE}."`, OK, OK],
  [`He "may keep the lot." (Emphasis supplied.) ${MARLOW}.`, QUOTE],
  [`Go early.[1] He "${TRUE}."[2]\n\n[1] ${QUILL}.\n\n[2] ${MARLOW}.`, OK, OK],
  [`He "may keep the lot."1 Go early.2\n\n1 ${MARLOW}.\n2 ${QUILL}.`, QUOTE, OK],
  [`He ‘‘${FALSE}.’’ ${MARLOW}.`, QUOTE],
  [`It was blunt.\n\n    A landlord may keep the lot.\n\n${MARLOW}.`, QUOTE],
  [`${MARLOW}. Counsel conceded "we have no case." Tr. of Oral Arg. 14.`, OK],
  [`${QUILL} ("at noon," as the sign warns, and they open "at dawn").`, QUOTE],
  [`${QUILL} ("at noon," as the sign says, and they open "at dawn").`, OK],
  [
    '61 U.S.C. § 12(a)(1), (2); 61 U.S.C. § 12(a), (z); 61 U.S.C. § 12 and 13.',
    OK,
    ABSENT,
    OK,
    ABSENT,
  ],
  ['61 U.S.C. § 12. Id. § 12(b). Id. § 12(z). Id. § 13.', OK, OK, ABSENT, ABSENT],
  ['61 U.S.C. § 12. The lease agrees. Lease § 4. Id. § 5.2.', OK],
  ['Nothing is cited, though "this is quoted".'],
];

describe('cite check', () => {
  let lawyer, marlow;
  const send = (text, caller = lawyer) => caller.post('/library/cite-check', { text });
  const check = async (text) => (await ok(send(text))).items;

  before(async () => {
    lawyer = await createLawyer(world);
    marlow = await createAuthority(world, {
      citation: '701 U.S. 100',
      text: `A landlord who keeps a security deposit ${TRUE} within thirty days. See Oak v. Pine, 3 U. S. 9, 12 (1795). Silence forfeits the claim.`,
    });
    await createAuthority(world, {
      title: 'Quill v. Harbor Bank',
      citation: '702 U.S. 50',
      text: '"Banks close at noon," as the sign says, and they open "at dawn or later."',
    });
    for (const [page, name] of ['Noon Cases', 'Noon Cases', 'Dusk Cases'].entries())
      await createAuthority(world, {
        citation: `703 U.S. ${page + 1}`,
        text: `See ${name}, 702 U. S. 50.`,
      });
    await createAuthority(world, {
      kind: 'statute',
      title: 'Deposits',
      citation: '61 U.S.C. § 12',
      text: '(a) A holder gives—\n\n(1) notice; and\n\n(2) a signed receipt.\n\n(b) Fees—\n\n(3) are barred.',
    });
  });

  for (const [text, ...statuses] of BRIEFS) {
    test(JSON.stringify(text), async () => {
      assert.deepEqual(
        (await check(text)).map(({ status }) => status),
        statuses,
      );
    });
  }

  test('an item points into the text as sent, and at the closest words of the source', async () => {
    const text = `\ufeff 😀\0\r\nHe "${FALSE}." Marlow v. Tenbrook Mills, 701\r\nU.S. 100, 104.`;
    const [item] = await check(text);
    assert.equal(text.slice(item.start, item.end), '701\r\nU.S. 100');
    assert.equal(item.authority.id, marlow.id);
    const [{ start, end, passage }] = item.quotations;
    assert.equal(text.slice(start, end), `${FALSE}.`);
    assert.equal(marlow.text.slice(passage.start, passage.end), TRUE);
    assert.match(item.unchecked.join(), /good law.*pin cite/);
  });

  test('any jumble of citation parts gives items in order, each at its offsets', async () => {
    const parts = [
      MARLOW,
      '701 U.S. at 9',
      '61 U.S.C. §§ 12',
      'Id.',
      'supra',
      ' v. ',
      'In re ',
      TRUE,
    ];
    const piece = fc.constantFrom(...parts, '. . .', '\n\n', '\n> ', ':\n', ...'"“”\'()[],;§*1 ');
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { minLength: 8, maxLength: 40 }), async (pieces) => {
        const text = `x ${pieces.join('')}`;
        let reached = 0;
        for (const item of await check(text)) {
          assert.ok(item.start >= reached);
          assert.equal(item.text, text.slice(item.start, item.end));
          reached = item.end;
        }
      }),
      { seed: 4, numRuns: 100 },
    );
  });

  test('only verified lawyers may check', async () => {
    const suspended = await createLawyer(world);
    await setStatus(world, suspended, 'suspended', 'Licence lapsed.');
    await refused(401, send(MARLOW, world.stranger));
    await refused(403, send(MARLOW, await createClient(world)));
    await refused(403, send(MARLOW, suspended));
  });

  test('an empty or oversized text is refused by its field', async () => {
    const tooLong = 'a'.repeat(TEXT_LIMITS.citeCheck + 1);
    for (const text of [undefined, 7, ' \n', tooLong, '1 U.S. 1; '.repeat(MAX_CHECKED_ITEMS + 1)])
      assert.ok((await refused(400, send(text))).fields.text);
  });

  test('the brief is neither stored nor logged', async () => {
    await check(`Zebedee confessed. ${MARLOW}.`);
    assert.doesNotMatch((await dumpDatabase(world)) + world.logLines.join(), /Zebedee/);
  });
});
