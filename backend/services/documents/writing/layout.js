/** In points: US Letter with margins of an inch. */
export const PAGE = { width: 612, height: 792, margin: 72 };
export const TYPE = { title: 15, body: 11.5, footer: 9 };
export const INDENT = 32;
export const PARAGRAPH_GAP = 9;

const LABEL = /^(\d{1,2}(?:\.\d{1,2})+\.?|\d{1,2}\.|\((?:[a-z]|[ivx]{2,5}|\d{1,2})\)|[-*•])\s+/;
const MARKED = /\*\*([^*]{1,500})\*\*|(?<![\w*])\*([^*\s][^*]{0,500})(?<!\s)\*(?![\w*])/;
const MAX_HEADING = 80;

/** Models mark emphasis with asterisks, even when they are asked for plain text. */
const toRuns = (text, isHeading) =>
  text
    .split(MARKED)
    .map((part, index) => ({
      text: part,
      bold: isHeading || index % 3 === 1,
      italics: index % 3 === 2,
    }))
    .filter((run) => run.text);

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
    const unmarked = line.replace(/^#{1,6}\s+/, '');
    const [prefix = '', label = ''] = LABEL.exec(unmarked) ?? [];
    const words = unmarked.slice(prefix.length);
    const isHeading = unmarked !== line || (!lines[index - 1] && looksLikeHeading(words, label));
    const endsParagraph = !lines[index + 1] || Boolean(label) || LABEL.test(lines[index + 1]);
    return {
      runs: toRuns(words, isHeading),
      label: label && { text: label.replace(/^[-*]$/, '•'), bold: isHeading },
      depth: label ? (label.startsWith('(') ? 2 : 1) : 0,
      isTitle: index === 0 && isHeading && !label && endsParagraph,
      endsParagraph,
      // Neither a heading nor a line of an address or signature block is left at the foot of a page.
      keepsWithNext: isHeading || (!endsParagraph && line.length <= MAX_HEADING),
    };
  });
}
