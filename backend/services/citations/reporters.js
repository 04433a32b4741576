import { squash } from '../../../common/text.js';
import { wordSet } from '../../utils/collections.js';

export const STATES = wordSet(`
  ala alaska ariz ark cal calif colo conn del dc fla ga haw idaho ill ind iowa kan ky la me md mass
  mich minn miss mo mont neb nev nh nj nm ny nc nd ohio okla or ore pa pr ri sc sd tenn tex utah vt
  va wash wva wis wyo`);

const REPORTERS = wordSet(`
  us sct led uslw f fsupp fappx frd br fedcl ctcl clct tc mj vetapp usappdc
  a p ne nw se sw so calrptr nys ad appdiv misc illdec ohiost wn wnapp`);

const STATE_COURT = /(?:app|super|ct|cmwlth|commw|crim|civ|ch|eq)+$/;
const SERIES = /(\d)(?:d|st|nd|rd|th)$/;
const DATABASE = /^wl$|lexis$|slipop$/;

const SPELLINGS = new Map([
  ['supct', 'sct'],
  ['lawed', 'led'],
  ['usreports', 'us'],
  ['fed', 'f'],
  ['fedrep', 'f'],
  ['fedsupp', 'fsupp'],
  ['fedappx', 'fappx'],
  ['atl', 'a'],
  ['pac', 'p'],
]);

/** The United States Reports that are cited by their reporter's name: [first volume, last]. */
const NOMINATIVE = new Map([
  ['dall', [1, 4]],
  ['dallas', [1, 4]],
  ['cranch', [5, 13]],
  ['wheat', [14, 25]],
  ['wheaton', [14, 25]],
  ['pet', [26, 41]],
  ['peters', [26, 41]],
  ['how', [42, 65]],
  ['howard', [42, 65]],
  ['black', [66, 67]],
  ['wall', [68, 90]],
  ['wallace', [68, 90]],
  ['otto', [91, 107]],
]);

/** "347 U. S." as `{book: '347 us', isKnown: true}`, however it is spaced or spelt. */
export function readBook(volume, reporter) {
  const typed = squash(reporter);
  const stem = typed.replace(SERIES, '');
  const name = SPELLINGS.get(stem) ?? stem;

  const [first, last] = NOMINATIVE.get(typed) ?? [];
  const inUsReports = first + volume - 1;
  if (volume > 0 && inUsReports <= last) return { book: `${inUsReports} us`, isKnown: true };

  // "3 or 4" and "2 p. 10" are prose.
  const isProse = /^[a-z](?:[a-z]*|\.)$/.test(reporter) && name !== 'us';
  const isListed =
    REPORTERS.has(name) ||
    NOMINATIVE.has(name) ||
    DATABASE.test(name) ||
    STATES.has(name) ||
    STATES.has(name.replace(STATE_COURT, ''));
  return {
    book: `${volume} ${name}${SERIES.exec(typed)?.[1] ?? ''}`,
    isKnown: isListed && !isProse,
  };
}
