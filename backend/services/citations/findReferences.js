import { mapInTurns } from '../../utils/turns.js';
import { findCases } from './findCases.js';
import { findStatutes } from './findStatutes.js';
import { readCaseName, readNameAfter } from './readCaseName.js';
import { endOf, matchAt, withoutOverlaps } from './scanning.js';

const { raw } = String;

/** Forms that point back to an earlier citation, and sources that no library of ours holds. */
const POINTERS = {
  id: /\b(?:[Ii]d\.|[Ii]bid\b\.?|Id(?=,?\sat\s))(?:,?\s?(?:at\s)?§\s?(?<provision>(?<section>\d[\w–-]{0,12}(?:\.\d[\w-]{0,8})?)(?:\(\w{1,4}\)){0,8}))?/g,
  supra: /\bsupra\b|(?<=\p{Lu}\p{Ll}{1,20}\s?,?\s{1,3})at\s\d{1,4}(?=[-–.;)])/gu,
  section: /(?:§|\b[Ss]ection)\s?(?<section>\d\w{0,8}(?:[-.]\d{1,6}){0,3})(?:\(\w{1,4}\)){0,8}/g,
  other:
    /(?<=[.;"”)]\s{1,3}(?:See\s)?|\()(?:(?:J\.\s?A|App|Tr|R|Exh?|Compl|Dkt|Doc|Pet|Br|Mot|Dep|Decl|Aff)\.\s?(?=at\b|to\b|No\b|[\d¶])|Exh?\.\s[A-Z]\b|ECF\sNo|Brief\sfor|[Aa]nte,|[Pp]ost,|Restatement|Fed\.\s?R(?:\.|ule)|U\.\s?S\.\s?Const|[HS]\.\s?(?:R\.\s?)?Rep\.|[A-Z][a-z]{1,20}\s(?:Dep|Decl|Aff)\.)|\b\d{1,3}\s(?:[A-Z][a-z]{0,8}\.?\s){0,3}(?:L\.\s?(?:Rev|J)|Stat|Cong\.\s?Rec|Fed\.\s?Reg)\.\s\d+/g,
};

const PIN = raw`[*¶]{0,2}\s?\d{1,5}(?:\s?[-–—]\s?\d{1,5})?(?!\w)`;
const PINS = new RegExp(
  raw`(?:[\s,]{1,20}(?:(?:and|&)\s)?(?:(?:at|pp?\.|f?nn?\.|(?:foot)?note)\s{0,3}){0,2}${PIN}){0,8}(?:,?\set\sseq\.)?`,
  'y',
);
const ALIAS = /\s{0,3}[([](?:hereinafter,?\s)?["“\s]{0,3}(\p{Lu}[^\d()[\]"”,]{0,40})["”]?[)\]]/uy;
const COURT_AND_YEAR =
  /(?:\s\((?:per\scuriam|en\sbanc)\))?[\s,]{0,20}[([]([^()[\]"“]{0,50}?)\b(1[6-9]\d\d|2\d{3})\s?[)\]]/y;
const ASIDES = /(?:[\s,]{0,20}\((?:[^()]|\([^()]{0,200}\)){0,3000}\)){0,4}/y;
const SIGNAL =
  /(?<=\b((?:see|cf\.|compare|accord|contra|but\s+(?:see|cf\.)|e\.\s?g\.)(?:[\s,]{1,9}(?:also|generally|e\.\s?g\.))?[\s,]{1,9}))/iy;

const findPointers = (plain) =>
  Object.entries(POINTERS).flatMap(([kind, pattern]) =>
    [...plain.matchAll(pattern)].map((match) => ({
      kind,
      start: match.index,
      end: endOf(match),
      provision: match.groups?.provision,
      section: match.groups?.section?.toLowerCase(),
    })),
  );

/** Whatever cites or points to a source, in order. */
export async function findMentions(plain) {
  const found = await mapInTurns([findStatutes, findCases, findPointers], (find) => find(plain));
  return withoutOverlaps(found.flat()).filter(
    // In "Brown, supra, 347 U.S. at 495" the citation says it all.
    ({ kind, end }, index, all) =>
      kind !== 'supra' || !all[index + 1]?.book || all[index + 1].start > end + 3,
  );
}

const reporterOf = ({ book }) => book.split(' ')[1];

const isParallel = (plain, reference, mention) =>
  mention.book &&
  reference?.citations.length < 5 &&
  reference.citations.every((cited) => cited.book && reporterOf(cited) !== reporterOf(mention)) &&
  !reference.year &&
  /^\s*[,[]\s*$/.test(plain.slice(reference.end, mention.start));

function beginReference(plain, mention, from) {
  const { kind } = mention;
  const read = mention.book || kind === 'supra' ? readCaseName(plain, from, mention.start) : null;
  const name = kind === 'case' || read?.starts ? read : null;
  const start = name?.starts?.[0] ?? mention.start;
  const signal = matchAt(SIGNAL, plain, start)?.[1] ?? '';
  return { kind, name, start: start - signal.length, hasSignal: signal !== '', citations: [] };
}

/**
 * Gathers mentions into references. One reference runs from its signal and case name, through its
 * parallel citations and pin cites, to its year. Its parentheticals go on to `asidesEnd`.
 */
export function* readReferences(plain, mentions) {
  let reference = null;
  for (const [index, mention] of mentions.entries()) {
    if (!isParallel(plain, reference, mention)) {
      if (reference) yield reference;
      const from = reference ? reference.end + (reference.name?.lengthAfter ?? 0) : 0;
      reference = beginReference(plain, mention, from);
    }
    const tail = plain.slice(mention.end, mentions[index + 1]?.start);
    const [pins] = mention.kind === 'statute' ? [''] : matchAt(PINS, tail, 0);
    const [dated = '', court, year] = matchAt(COURT_AND_YEAR, tail, pins.length) ?? [];
    const end = mention.end + pins.length + dated.length;
    const [asides] = matchAt(ASIDES, plain, end);
    reference.citations.push({ ...mention, hasPin: pins !== '' || mention.kind === 'short' });
    const alias = matchAt(ALIAS, plain, end)?.[1];
    Object.assign(reference, { end, court, year, alias, asidesEnd: end + asides.length });
    if (mention.kind === 'case' && !reference.name?.starts)
      reference.name = readNameAfter(asides, matchAt(/.{0,200}/y, plain, end)[0]) ?? reference.name;
  }
  if (reference) yield reference;
}
