import { hex as dingbat } from 'dingbat-to-unicode';
import { createNumbering, isOn } from './docxNumbering.js';
import { child, childrenBy, childrenOf, openPackage, valueAt } from './docxPackage.js';
import { formatNumber } from './numberFormats.js';

const NOTICES = [
  [
    ({ name }) => ['ins', 'del', 'moveFrom', 'moveTo'].includes(name),
    'This document has tracked changes. It was read as if they were accepted: insertions are in, and deletions are out.',
  ],
  [({ name }) => name === 'commentReference', 'Its margin comments were left out.'],
  [(node) => isHidden(node) && child(node, 't'), 'It has hidden text, which was left out.'],
  [(node) => isStruck(node) && child(node, 't'), 'It has struck-through text, which was left out.'],
  [({ name }) => name === 'oMath', 'Its equations have lost their layout. Read them in the file.'],
  [({ name }) => name === 'altChunk', 'It has another file embedded in it, which was not read.'],
  [
    ({ name, text }) => name === 'instrText' && /^\s*(?:LISTNUM|AUTONUM)/.test(text),
    'Some of its clause numbers are LISTNUM or AUTONUM fields, which are missing from this text.',
  ],
];

const SIGNS = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
]);

// A longer cell holds clauses rather than a value, so its paragraphs stay apart.
const MAX_VALUE_LENGTH = 120;

const isStruck = (run) => ['strike', 'dstrike'].some((line) => isOn(child(run, 'rPr', line)));

const isHidden = (run) => isOn(child(run, 'rPr', 'vanish'));

const isRemoval = ({ name }) => name === 'del' || name === 'moveFrom';

const contains = (node, test) => test(node) || node.children.some((each) => contains(each, test));

/** The nearest descendants with one of these names, through content controls and insertions. */
const within = (node, ...names) =>
  node.children.flatMap((each) => {
    if (isRemoval(each) || child(each, 'trPr', 'del')) return [];
    return names.includes(each.name) ? each : within(each, ...names);
  });

/** Gives `blocksOf(node)`: the text of each paragraph and table in it. */
function createWalker(labelOf, notes) {
  const cited = [];

  function cite({ byId, format, numbers }, id) {
    if (numbers.has(id)) return numbers.get(id);
    numbers.set(id, `[${formatNumber(numbers.size + 1, format)}]`);
    if (byId.has(id)) cited.push({ mark: numbers.get(id), note: byId.get(id) });
    return numbers.get(id);
  }

  function inline(node) {
    const { name, attributes, children } = node;
    if (name === 'pPr' || isRemoval(node) || isHidden(node) || isStruck(node)) return '';
    if (notes.has(name)) return cite(notes.get(name), attributes.id);
    switch (name) {
      case 't':
        return node.text;
      case 'sym':
        return dingbat(attributes.font ?? '', attributes.char.slice(-2))?.string ?? '\ufffd';
      case 'checkBox':
        return isOn(child(node, 'checked') ?? child(node, 'default')) ? '☒' : '☐';
      case 'ddList':
        return valueAt(childrenOf(node, 'listEntry')[valueAt(node, 'result') ?? 0]) ?? '';
      case 'txbxContent':
        return `\n${blocksOf(node).join('\n')}\n`;
      // The same content in several forms, the plainest last.
      case 'AlternateContent':
        return children.reduceRight((text, form) => text || inline(form), '');
      default:
        return SIGNS.get(name) ?? children.map(inline).join('');
    }
  }

  function cellText(cell) {
    const blocks = blocksOf(cell);
    return blocks.join(blocks.join().length > MAX_VALUE_LENGTH ? '\n' : ' ');
  }

  const tableText = (table) =>
    within(table, 'tr')
      .map((row) => within(row, 'tc').map(cellText))
      .filter((cells) => cells.some(Boolean))
      .map((cells) => cells.join(' | '))
      .join('\n');

  // A note follows the paragraph that cites it, so that a cut or a search does not part them.
  const citedNotes = () =>
    cited.splice(0).map(({ mark, note }) => `${mark} ${blocksOf(note).join('\n')}`);

  function blocksOf(parent) {
    let words = '';
    return within(parent, 'p', 'tbl')
      .flatMap((block, index, blocks) => {
        words += block.name === 'p' ? inline(block) : tableText(block);
        // A paragraph whose mark was deleted runs on into the next, and takes no number.
        const losesMark = child(block, 'pPr', 'rPr')?.children.some(isRemoval);
        if (losesMark && blocks[index + 1]?.name === 'p') return [];
        const text =
          `${losesMark ? '' : labelOf(child(block, 'pPr')).trim()} ${words.trim()}`.trim();
        words = '';
        return parent.name === 'body' ? [text, ...citedNotes()] : text;
      })
      .filter(Boolean);
  }

  return blocksOf;
}

export async function read(bytes, enough) {
  const { document, partsOf } = await openPackage(bytes, enough);
  const [[numbering], [styles], [footnotes], [endnotes], headers, footers] = await Promise.all(
    ['numbering', 'styles', 'footnotes', 'endnotes', 'header', 'footer'].map(partsOf),
  );
  const body = child(document, 'body');
  const notesOf = (kind, part, usualFormat) => [
    `${kind}Reference`,
    {
      byId: childrenBy(part, kind, 'id'),
      format: valueAt(body, 'sectPr', `${kind}Pr`, 'numFmt') ?? usualFormat,
      numbers: new Map(),
    },
  ];
  const blocksOf = createWalker(
    createNumbering(numbering, styles),
    new Map([
      notesOf('footnote', footnotes, 'decimal'),
      notesOf('endnote', endnotes, 'lowerRoman'),
    ]),
  );

  const margins = [...headers, ...footers];
  const parts = [document, footnotes, endnotes, ...margins].filter(Boolean);
  return {
    text: [...blocksOf(body), ...new Set(margins.flatMap(blocksOf))].join('\n\n'),
    stoppedEarly: parts.some((part) => part.stoppedEarly),
    notices: NOTICES.map(([test, notice]) => parts.some((part) => contains(part, test)) && notice),
  };
}
