import { squash } from '../../../common/text.js';
import { wordSet } from '../../utils/collections.js';
import { ABBREVIATIONS, CONNECTORS } from './nameWords.js';
import { BLANK_LINE, endOf, matchAt } from './scanning.js';

const REACH = 400;
const MAX_PARTY_WORDS = 20;
const WORDS = /(?:-\s+(?=\p{Ll})|[^\s—])+/gu;

const VERSUS =
  /(?<=[\s.])(?:vs?\.|vs?(?=\s)|versus\b|V[Ss]\b\.?|(?<=[A-Za-z]{2}\.?\s)V(?:\.(?=\s)|(?=\s[A-Z])))/g;
const PROCEDURAL = /\b(?:in\s+re|ex\s+parte|(?<=in\s+the\s+)matter\s+of)\b[^;()]{1,120}$/i;
const BETWEEN_NAME_AND_CITATION =
  /(?<=((?:[\s,([:–—-]|\bsupra\b|\b(?:reported\s+)?at\b|\((?:1[789]|20)\d\d\)|(?<=,\s)(?:1[789]|20)\d\d(?=,)|(?<=\bthe\s+[A-Z][a-z]+\s+)(?:decision|opinion)|\bNos?\.\s*\d+[-–:][\w-]+)*))$/y;

const GROUP = /\b(?:Citizens|Coalition|Comm(?:ittee|ission|['’]n|\.)|Council|Right)\s{1,9}$/;
const DISCUSSED =
  /\bIn\s{1,3}((?:\p{Lu}[\p{L}'’-]+\s{0,2}){1,3}),\s{1,3}(?:we|th(?:e|is)\s(?:Supreme\s)?Court)\s([^.]+)\.["”]?$/u;
const PARTIES = String.raw`(\p{Lu}[^\d();"“\n]{0,80})\sv\.?\s([^\d();"“\n]{1,80}?)`;
const IN_ASIDE = new RegExp(String.raw`^\s*\(${PARTIES}\)`, 'u');
const ENDING_LINE = new RegExp(String.raw`^ ?[,:–—-] {1,3}${PARTIES}(?<!,)$`, 'u');

/** Capitalised words that come before a name without being part of it. */
const LEAD_INS = wordSet(`
  see cf but compare accord contra also eg ie in under as and or since because although while when
  after before following applying citing quoting like unlike per thus then however
  similarly likewise finally here both from with by for if that this yet so id ibid
  neither nor only even until unless though whether consider read take moreover further indeed
  accordingly notably overruling discussing distinguishing`);
const NOT_A_CASE = wordSet(`
  court courts appeals circuit amendment amendments clause act constitution congress government
  state states rule j jj part january february march april june july august september october
  november december`);

function isNameWord(word) {
  if (/[;:!?"“”()[\]]/.test(word.replace(/^\((\S+)\),?$/, '$1'))) return false;
  return (
    /^\(?(?:\p{Lu}|&|\d+[A-Za-z]|[a-z]['’]?\p{Lu})/u.test(word) || CONNECTORS.has(squash(word))
  );
}

const isProse = (word) =>
  /[;:"“”]/.test(word) || /^(?!against|through|behalf|parte)\p{Ll}{4}/u.test(word);

const endsSentence = (word) => /\p{Ll}{7}\.$/u.test(word) || /^\p{Ll}{4,}\.$/u.test(word);

/** Whether a name could begin after this: a word, and whatever small words follow it. */
const mayEndProse = (words) =>
  !/\brel\b/i.test(words) &&
  (/,|\n|\sand\s/.test(words) || (/\.\s+$/.test(words) && !ABBREVIATIONS.has(squash(words))));

/** Each place at which the name that ends this text may begin, the earliest first. */
function beginnings(text) {
  const words = [...text.matchAll(WORDS)].slice(-MAX_PARTY_WORDS);
  const run = [];
  for (const { 0: word, index } of words.reverse()) {
    const opening = /^["“([]+(?=\p{Lu}[^)]*$)/u.exec(word)?.[0].length ?? 0;
    const bare = word.slice(opening);
    const isAcronym = /^\p{Lu}{2}/u.test(bare) && /\p{Ll}/u.test(text.slice(index));
    const isLeadIn = /^\p{Lu}/u.test(bare) && !isAcronym && LEAD_INS.has(squash(bare));
    const isNumbered = /^\d{1,4},?$/.test(bare) && /(?:No\.|Local)\s*$/.test(text.slice(0, index));
    const isPurpose = /^(?:to|on|against)$/.test(bare) && GROUP.test(text.slice(0, index));
    if (!isNameWord(bare) && !isNumbered && !isPurpose) break;
    if (run.length > 0 && (isLeadIn || endsSentence(bare))) break;
    run.unshift({ word: bare, index: index + opening });
    if (opening || text[index - 1] === '—') break;
  }
  const named = run.filter(({ word }) => !CONNECTORS.has(word.replace(/\W/g, '')));
  return named
    .map(({ index }) => index)
    .filter((index, nth, all) => nth === 0 || mayEndProse(text.slice(all[nth - 1], index)));
}

function nameEnding(text, starts = beginnings(text)) {
  return starts.length > 0 ? { starts, first: starts.map((at) => text.slice(at).trim()) } : null;
}

function twoParties(text, versus) {
  const before = text.slice(0, versus.index).trimEnd();
  const lastWord = [...before.matchAll(/\S+/g)].slice(-1).map(({ index }) => index);
  const name = nameEnding(before) ?? nameEnding(before, lastWord);
  const words = text.slice(endOf(versus)).match(WORDS) ?? [];
  if (!name || words.length === 0) return null;

  const stop = words.findIndex(isProse);
  const isUncapitalised = stop === 0 && words.length <= 6;
  if (stop < 0 || isUncapitalised) return { ...name, second: words.join(' ') };
  // "In Smith v. Jones the Court agreed. 1 U.S. 1." The words between may name the case instead.
  return {
    first: name.first,
    second: words.slice(0, Math.max(stop, 1)).join(' '),
    context: caseWords(words.slice(stop + 1)),
  };
}

const isCaseWord = (word) => !LEAD_INS.has(squash(word)) && !NOT_A_CASE.has(squash(word));

const caseWords = (words) => words.filter((word) => /^\p{Lu}/u.test(word) && isCaseWord(word));

function oneParty(text, joint) {
  const procedural = PROCEDURAL.exec(text);
  if (procedural && !procedural[0].match(WORDS).slice(3).some(isProse))
    return nameEnding(text, [procedural.index]);
  if (/\b(?:Justice|Judge)\s\S+$/i.test(text)) return null;
  const lastWord = text.split(/\s/).at(-1);
  const isJoined = joint.includes(',') || !/[.\n]/.test(lastWord + joint);
  return isJoined && isCaseWord(lastWord) && /^\W?\p{Lu}/u.test(lastWord) ? nameEnding(text) : null;
}

/** "In Brown, the Court agreed. 347 U.S. at 495." */
function discussedCase(text) {
  const [, name, rest] = DISCUSSED.exec(text) ?? [];
  if (!name?.match(WORDS).every(isCaseWord)) return null;
  return { first: [name], context: caseWords(rest.match(WORDS) ?? []) };
}

/** A name that follows its citation in an `aside`, or as the rest of its `line`. */
export function readNameAfter(aside, line) {
  const [typed, first, second] = IN_ASIDE.exec(aside) ?? ENDING_LINE.exec(line) ?? [];
  return first && !`${first} ${second}`.match(WORDS).some(isProse)
    ? { first: [first], second, lengthAfter: typed.length }
    : null;
}

/**
 * The case name typed between `from` and a citation at `to`, or null. Prose runs into a name, so
 * `first` lists each reading of the first party. `starts` is missing when the name stands apart.
 */
export function readCaseName(plain, from, to) {
  const offset = Math.max(from, to - REACH);
  const before = plain.slice(offset, to);
  const [, joint] = matchAt(BETWEEN_NAME_AND_CITATION, before, before.length);
  const text = before
    .slice(0, before.length - joint.length)
    .replace(/(["“][^"“”]{1,80}\sv\.\s[^"“”]{1,80})["”]$/, '$1');

  const versuses = [...text.matchAll(VERSUS)];
  const versus = versuses.findLast(([mark]) => !/^V\.?$/.test(mark)) ?? versuses.at(-1);
  const parties = versus && twoParties(text, versus);
  const name = parties?.starts
    ? parties
    : (oneParty(text, joint) ?? discussedCase(text) ?? parties);
  if (!name) return null;
  if (name === parties && !name.starts && BLANK_LINE.test(text.slice(versus.index))) return null;
  return {
    ...name,
    starts: name.starts?.map((start) => offset + start),
    year: /[( ](\d{4})[),]/.exec(joint)?.[1],
  };
}
