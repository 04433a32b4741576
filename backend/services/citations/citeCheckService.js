import { MAX_CHECKED_ITEMS } from '../../../common/limits.js';
import { formatCount } from '../../../common/text.js';
import { badField } from '../../utils/errors.js';
import { mapInTurns } from '../../utils/turns.js';
import { attributeQuotations } from './attributeQuotations.js';
import { compareWithSources } from './compareWithSources.js';
import { findQuotations } from './findQuotations.js';
import { findMentions, readReferences } from './findReferences.js';
import { linkShortForms } from './linkShortForms.js';
import { lookUpAuthorities } from './lookUp.js';
import { DOUBLE_MARK, plainText } from './scanning.js';
import { verdictsOn } from './verdicts.js';

// Counting signs is quick, so a text that is far over a limit is refused before it is read.
const SIGNS = { citations: /§|\b[Ii]d\./g, quotations: DOUBLE_MARK };
const SIGNS_PER_ITEM = 3;

function requireFew(count, what) {
  if (count <= MAX_CHECKED_ITEMS) return;
  const limit = formatCount(MAX_CHECKED_ITEMS);
  throw badField('text', `This text has more than ${limit} ${what}. Check it in parts.`);
}

/**
 * Checks a text's citations, case names and quotations against the library. Gives, in order,
 * `{text, start, end, status, reason, authority, quotations, unchecked}` for each citation.
 */
export async function checkCitations({ db }, text) {
  const plain = plainText(text);
  for (const [what, sign] of Object.entries(SIGNS))
    requireFew((plain.match(sign)?.length ?? 0) / SIGNS_PER_ITEM, what);
  const mentions = await findMentions(plain);
  if (mentions.length === 0) return [];
  requireFew(mentions.length, 'citations');
  const references = await mapInTurns(readReferences(plain, mentions), (reference) => ({
    ...reference,
    quotations: [],
  }));
  const citing = references.filter(({ kind }) => kind !== 'section');
  const quotations = findQuotations(text, citing);
  requireFew(quotations.length, 'quotations');

  await linkShortForms(references, quotations);
  await lookUpAuthorities(db, references);
  const attributions = await attributeQuotations(text, plain, quotations, references);
  await compareWithSources(db, plain, references, attributions);
  return (await mapInTurns(references, (reference) => verdictsOn(reference, text))).flat();
}
