import { findBlanks } from '../../../../common/drafts.js';

/** In points: US Letter with margins of an inch. */
export const PAGE = { width: 612, height: 792, margin: 72 };
export const TYPE = { title: 15, body: 11.5, footer: 9 };
export const INDENT = 32;
export const PARAGRAPH_GAP = 9;

const LABEL = /^(\d{1,2}(?:\.\d{1,2})+\.?|\d{1,2}\.|\((?:[a-z]|[ivx]{2,5}|\d{1,2})\)|[-*•])\s+/;
const CAPTION =
  /^\p{Lu}[\p{L}-]{3,}(?: (?:\p{Lu}[\p{L}-]{2,}|and|of|for|to|on)){0,5}(?<! (?:Inc|Ltd|Corp))\.(?= \p{Lu})/u;
const MAX_HEADING = 80;

/** A clause's caption is set in bold, and so is each blank, so that none is sent unnoticed. */
function toRuns(words, label) {
  const caption = label && CAPTION.exec(words)?.[0];
  const edges = [
    0,
    0,
    caption?.length ?? 0,
    ...findBlanks(words).flatMap(({ start, end }) => [start, end]),
  ];
  return edges
    .map((edge, index) => ({ text: words.slice(edge, edges[index + 1]), bold: index % 2 === 1 }))
    .filter((run) => run.text);
}

function looksLikeHeading(words, label) {
  if (words.length > MAX_HEADING || /[.,;\]_]$/.test(words)) return false;
  const isCapitals = /\p{Lu}{3}/u.test(words) && !/\p{Ll}/u.test(words);
  return (
    isCapitals || (/^\d+\.$/.test(label) && words.split(' ').length <= 6 && !/[,;:]/.test(words))
  );
}

/**
 * A draft's lines as both file formats set them: `{runs, label, depth, isTitle, endsParagraph,
 * keepsWithNext}`. A clause's `label` hangs in the last of its `depth` indents.
 */
export function layOut(text) {
  const lines = text.split('\n').map((line) => line.replaceAll('\t', '    ').trim());
  return lines.flatMap((line, index) => {
    if (!line) return [];
    const [prefix = '', label = ''] = LABEL.exec(line) ?? [];
    const words = line.slice(prefix.length);
    const isHeading = !lines[index - 1] && looksLikeHeading(words, label);
    const endsParagraph = !lines[index + 1] || Boolean(label) || LABEL.test(lines[index + 1]);
    return {
      runs: isHeading ? [{ text: words, bold: true }] : toRuns(words, label),
      label: label && { text: label.replace(/^[-*]$/, '•'), bold: isHeading },
      depth: label ? (label.startsWith('(') ? 2 : 1) : 0,
      isTitle: index === 0 && isHeading && !label && endsParagraph,
      endsParagraph,
      // Neither a heading nor a line of an address or signature block is left at the foot of a page.
      keepsWithNext: isHeading || (!endsParagraph && line.length <= MAX_HEADING),
    };
  });
}
