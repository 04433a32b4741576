import { addTo } from '../../../utils/sums.js';
import { terms } from '../../../utils/terms.js';
import { boilerplate } from './boilerplate.js';
import { commercial } from './commercial.js';
import { confidentiality } from './confidentiality.js';
import { corporate } from './corporate.js';
import { employment } from './employment.js';
import { intellectualProperty } from './intellectualProperty.js';
import { leases } from './leases.js';
import { privacy } from './privacy.js';

const stemmed = (list) => [...new Set(list.split(',').map((phrase) => terms(phrase).join(' ')))];

/**
 * The kinds of clause that lawyers ask about. `names` are what a question or a heading calls one.
 * `wording` lists the ideas that such a clause puts together, the essential one first, each with
 * the ways that drafters say it.
 */
export const CONCEPTS = [
  boilerplate,
  commercial,
  confidentiality,
  corporate,
  employment,
  intellectualProperty,
  leases,
  privacy,
]
  .flat()
  .map(({ names, wording }) => ({
    names: stemmed(names),
    wording: wording.map(stemmed),
    phrases: [names, ...wording].flatMap(stemmed),
  }));

/** How many concepts use each term. */
export const TERM_USES = new Map();
for (const { phrases } of CONCEPTS) {
  for (const term of new Set(phrases.join(' ').split(' '))) addTo(TERM_USES, term, 1);
}
