import anyAscii from 'any-ascii';
import { squash } from '../../../common/text.js';
import { wordSet } from '../../utils/collections.js';
import { STATES } from './reporters.js';

/** Small words that a party's name can hold. */
export const CONNECTORS = wordSet(`
  of the and for ex rel re parte et al ux de del della la le du da di van von der den y dba`);

/** Words that one reporter prints and another leaves out. */
const OPTIONAL = wordSet(`
  in on to at inc incorporated co cos company companies corp corporation ltd limited llc llp lp plc
  jr sr ii iii iv mr mrs no case cases matter etc`);

/** Abbreviations that are known for such even when typed without their full stop. */
export const ABBREVIATIONS = new Set([
  ...STATES,
  ...wordSet(`
    admin am assn assoc atl auth bd bhd bros cent chem cnty comm commn commr constr ctr cty def dept
    dev dist div ed educ elec envtl equip exch fed fin gen govt grp hosp indus ins inst intl inv lab
    labs mach med mfg mgmt mkt mt mut nat natl nav org pac pharm prod prods pub res ry sav sch sec
    serv servs soc st sys tel transp twp univ util`),
]);

/** Parties that are also known by a part of their full name, such as "Labor Board". */
const INITIALISMS = new Map(
  Object.entries({
    US: 'United States',
    NLRB: 'National Labor Relations Board',
    FTC: 'Federal Trade Commission',
    FPC: 'Federal Power Commission',
    FCC: 'Federal Communications Commission',
    ICC: 'Interstate Commerce Commission',
    SEC: 'Securities Exchange Commission',
    INS: 'Immigration Naturalization Service',
    RR: 'Railroad',
    SS: 'Steamship',
  }),
);

const STYLE_OF_A_STATE =
  /^\W*(?:the\s+)?(?:(?:people|state|commonwealth|territory)\s+of\s+(?:the\s+)?)+/i;

// The United States Reports call a union by its trade alone: "Teamsters", "Steelworkers".
const STYLE_OF_A_UNION =
  /^\s*(?:united|(?:int\S+\s+)?(?:brotherhood|bhd\.?|ass\S+n|union)\s+of)\s+((?:\S+\s+){0,2}\S*(?:workers|teamsters|machinists|carpenters|trainmen))(?:\s+of\s+Am\S*)?/i;

/** The words that tell a party from others. One that follows "of", "&" or a hyphen `isLinked`. */
export function nameWords(party) {
  const spelt = anyAscii(party)
    .replace(STYLE_OF_A_STATE, '')
    .replace(STYLE_OF_A_UNION, '$1')
    .replace(/^(?:pre|post)-|-\s+(?=[a-z])|(?<=[a-z])\s+[IV]\s*$/g, '')
    // Public bulk data runs a railroad's initials together: "B. & QR Co." for "B. & Q. R. Co.".
    .replace(/\b(?!RR)([A-Z]{1,3}?)RR?(?= C[oO]\b)/g, '$1 Railroad')
    .replace(/United\s+States\s+of\s+America|^\s*U\.?\s?S\.?\s?A\.?\s*$/gi, 'United States')
    .replace(/\bU\.\s?S\b\.?(?!\.?\s?A\b)/g, 'United States ')
    .replace(/\b[A-Z]{2,4}\b(?!\.)/g, (word) => INITIALISMS.get(word) ?? word)
    .replace(/\bRailway\b|\bRy\b\.?|\bR\.\s?R\./gi, 'Railroad ')
    .replace(/\bS\.\s?S\./g, 'Steamship ')
    .replace(/&c\b|'s\b|(?<=s)'(?=[a-z]{3})/gi, ' ');
  return [
    ...spelt.matchAll(/((?:\bof|\band|&)\s+(?:the\s+)?|\b-)?([a-z\d]+(?:'[a-z]{1,12})?\.?)/gi),
  ]
    .map(([, link, word]) => ({
      letters: squash(word),
      isShortened: /[.']|^[a-z]$/i.test(word) || ABBREVIATIONS.has(squash(word)),
      isAcronym: /^[A-Z]{2,7}\.?$/.test(word),
      isLinked: Boolean(link),
    }))
    .filter(
      ({ letters, isShortened }) =>
        !OPTIONAL.has(letters) &&
        (!CONNECTORS.has(letters) || (isShortened && STATES.has(letters))),
    );
}
