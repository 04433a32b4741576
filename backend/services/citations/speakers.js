import { typedName } from './matchName.js';

const { raw } = String;

const REACH = 200;
const SAYS = raw`(?:[a-z]+\s){0,2}(?:held|holds|says|states|provides|reads|wrote|puts?\sit|teaches|requires|(?:explain|observ|conclud|reason|rul|recogni[sz]|instruct|declar|emphasi[sz])(?:ed|e?s))\b`;
const PARTY = raw`(\p{Lu}[\p{L}'’-]{2,30})\s{0,2}`;

// A party may also speak as a person, as in "Miranda said", so only a court's verbs count.
const NAMED = new RegExp(
  raw`\b(?:[Ii]n|[Uu]nder)\s{1,3}${PARTY}(?:[,:]|that\b)|\b${PARTY}\s(?:Court\b|${SAYS})`,
  'gu',
);
const UNNAMED = new RegExp(
  raw`\b(?:[Tt]he\s(?:(?:Supreme\s)?Court|majority|opinion|statute)|It)\s(?:${SAYS}|said|stated|noted|added)`,
);
const NO_SHORT_NAME = /^(?:United|States?|City|County|Board|District|Court|Commission|The)$/;

/** The words by which prose may later call a case. */
export const shortNames = ({ kind, name }) =>
  kind === 'case' && name
    ? typedName(name)
        .split(/[\s,]+/)
        .filter((word) => !NO_SHORT_NAME.test(word))
    : [];

/** The names to which the words before a quotation credit it: "As Brown put it". */
export const namedSpeakers = (leadIn) =>
  Array.from(leadIn.slice(-REACH).matchAll(NAMED), (match) => match[1] ?? match[2]);

/** Whether they credit it to the authority under discussion: "There the Court held". */
export const hasUnnamedSpeaker = (leadIn) => UNNAMED.test(leadIn.slice(-REACH));
