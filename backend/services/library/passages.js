import { findMentions } from './mentions.js';

const LENGTH = { least: 600, best: 1050, most: 1500 };

const BREAKS = [/\n\s*/g, /(?<=(?:[a-z]{3}|[\d)])[.?]["”']{0,2})\s+(?=["“A-Z])/g, /\s+/g];

const SEPARATE_OPINION =
  /^.{0,60}\b(?:JUSTICE|Justice|JUDGE|Judge|J\.)[ ,].{0,200}\b(?:dissenting|concurring)[^()\n]{0,60}$/gm;

// The heading of an opinion can list who dissented.
const HEADING_LENGTH = 2000;

/** Where the next passage begins: at a paragraph if it can, else a sentence, else a word. */
function nextBreak(text, start, mentions) {
  if (text.length - start <= LENGTH.most) return text.length;
  const from = start + LENGTH.least;
  const stretch = text.slice(from, start + LENGTH.most);
  const distance = (place) => Math.abs(place - start - LENGTH.best);
  const keepsCitation = (place) =>
    !mentions.some(({ claimEnd, end }) => claimEnd < place && place < end);
  for (const pattern of BREAKS) {
    const [place] = Array.from(stretch.matchAll(pattern), (gap) => from + gap.index + gap[0].length)
      .filter((each) => pattern === BREAKS.at(-1) || keepsCitation(each))
      .sort((a, b) => distance(a) - distance(b));
    if (place) return place;
  }
  return from + stretch.replace(/\p{Cs}$/u, '').length;
}

/** An authority's text as passages, each with the citations in it at offsets of its own. */
export function cutPassages(text, ownKey) {
  const mentions = findMentions(text).filter(({ key }) => key !== ownKey);
  SEPARATE_OPINION.lastIndex = HEADING_LENGTH;
  const separateFrom = SEPARATE_OPINION.exec(text)?.index ?? Infinity;

  let placed = 0;
  function mentionsBefore(place) {
    let last = placed;
    while (mentions[last]?.start < place) last += 1;
    return mentions.slice(placed, last);
  }

  const passages = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = nextBreak(text, start, mentionsBefore(start + 2 * LENGTH.most));
    const within = mentionsBefore(end);
    placed += within.length;
    passages.push({
      start,
      text: text.slice(start, end).trimEnd(),
      isSeparateOpinion: start >= separateFrom,
      mentions: within.map((mention) => ({
        key: mention.key,
        order: mention.order,
        claimEnd: mention.claimEnd - start,
        start: mention.start - start,
      })),
    });
  }
  return passages;
}
