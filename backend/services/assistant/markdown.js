import MarkdownIt from 'markdown-it';
import { findCitations } from '../citations/findCitations.js';
import { readReferences } from '../citations/findReferences.js';

// Read as whole Markdown, a draft would have its clauses renumbered and its signature lines turned
// into rules. So each line is read by itself, and only what is surely markup goes.
const inline = new MarkdownIt('zero').enable(['emphasis', 'backticks', 'escape']);

const DECORATION = /^(?:```\w*|-{3,}|\*{3,}|={3,}|\|(?=.*-)[-:| ]+)$/;

const LINE_RULES = [
  [/^ {0,3}#{1,6} +/, ''],
  [/^( *)[-*+] +(?=[^* ]|\*+\w)/, '$1• '],
  [/\[([^[\]]{1,200})\]\((https?:[^\s()]{1,500})\)/g, '$1 ($2)'],
  [/_{2,}/g, (blank) => '\\_'.repeat(blank.length)],
];

function withoutFrame(line) {
  const trimmed = line.trim();
  if (/^\|.*\|$/.test(trimmed)) {
    const cells = trimmed.slice(1, -1).split('|');
    return cells.map((cell) => cell.trim()).join(' — ');
  }
  return line.trimEnd();
}

/** A block quote claims to be a quotation, so it is marked as one, up to the citation that ends it. */
function inQuotationMarks(line) {
  const last = [...readReferences(line, findCitations(line))].at(-1);
  const end = last?.asidesEnd >= line.length - 2 ? last.start : line.length;
  const words = line.slice(0, end).replace(/[\s(—–-]{1,9}$/, '');
  const hasOwnMarks = /^["“]|(?:^|[:,]\s)["“][^"“”]+["”]\.?$/.test(words);
  return !words || hasOwnMarks ? line : `“${words}”${line.slice(words.length)}`;
}

function plainLine(line) {
  const quoted = /^ {0,3}>(?: +|$)(.*)/.exec(line)?.[1];
  const marked = LINE_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    withoutFrame(quoted ?? line),
  );
  const [{ children }] = inline.parseInline(marked, {});
  const plain = children.map(({ content }) => content).join('');
  return quoted ? inQuotationMarks(plain) : plain;
}

/** Plain text that reads, copies and exports well. Models write Markdown even when asked not to. */
export const withoutMarkdown = (text) =>
  text
    .split('\n')
    .filter((line) => !DECORATION.test(line.trim()))
    .map(plainLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** The lines that the model meant as headings, so that the app can still set them off. */
export const headingsOf = (text) =>
  (text.match(/^(?: {0,3}#{1,6} .+|\*\*[^*\n]+\*\*:? *)$/gm) ?? []).map(plainLine);
