import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';
import PdfDocument from 'pdfkit';
import { Refusal } from '../converter/refusal.js';
import { INDENT, layOut, PAGE, PARAGRAPH_GAP, TYPE } from './layout.js';

const LINE_GAP = 2.5;
const MAX_KEPT_LINES = 12;
const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;

// Tinos has the measurements of Times New Roman, and covers Latin, Greek and Cyrillic.
function fontFile({ bold }) {
  const face = bold ? '700Bold' : '400Regular';
  return fileURLToPath(import.meta.resolve(`@expo-google-fonts/tinos/${face}/Tinos_${face}.ttf`));
}

function requireGlyphs(text) {
  const font = openSync(fontFile({}));
  // The font has Hebrew, but PDFKit would set its words in the wrong order.
  const canSet = (character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0)) && !/\p{Script=Hebrew}/u.test(character);
  const missing = [...new Set(text.replace(/[\n\t]/g, ''))].filter((each) => !canSet(each));
  if (missing.length === 0) return;
  throw new Refusal(
    `The PDF typeface cannot show ${missing.slice(0, 8).join(' ')}${missing.length > 8 ? ' and more' : ''}. Export as Word, which keeps every character.`,
  );
}

function setLine(pdf, { runs, label, depth, isTitle, endsParagraph }) {
  const left = PAGE.margin + depth * INDENT;
  const top = pdf.y;
  pdf.fontSize(isTitle ? TYPE.title : TYPE.body);
  if (label)
    pdf.font(fontFile(label)).text(`${label.text} `, left - INDENT, top, { lineBreak: false });
  const indent = label ? Math.max(0, pdf.x - left) : 0;
  Object.assign(pdf, { x: left, y: top });
  for (const run of runs) {
    pdf.font(fontFile(run)).text(run.text, {
      width: TEXT_WIDTH - depth * INDENT,
      indent: run === runs[0] ? indent : 0,
      align: isTitle ? 'center' : 'left',
      lineGap: LINE_GAP,
      continued: run !== runs.at(-1),
    });
  }
  if (endsParagraph) pdf.y += PARAGRAPH_GAP * (isTitle ? 2 : 1);
}

function numberPages(pdf) {
  const { count } = pdf.bufferedPageRange();
  pdf.font(fontFile({})).fontSize(TYPE.footer);
  for (let page = 0; page < count && count > 1; page += 1) {
    const label = `Page ${page + 1} of ${count}`;
    const left = (PAGE.width - pdf.widthOfString(label)) / 2;
    pdf.switchToPage(page);
    pdf.text(label, left, PAGE.height - 0.65 * PAGE.margin, { lineBreak: false });
  }
}

export function write({ name, text }) {
  const printable = text.normalize('NFC').replaceAll('☐', '[  ]').replace(/[☑☒]/g, '[X]');
  requireGlyphs(printable);
  const pdf = new PdfDocument({
    size: [PAGE.width, PAGE.height],
    margin: PAGE.margin,
    font: fontFile({}),
    info: { Title: name },
    bufferPages: true,
  });
  const lines = layOut(printable);
  lines.forEach((line, index) => {
    const kept = lines
      .slice(index, index + MAX_KEPT_LINES)
      .findIndex((each) => !each.keepsWithNext);
    const needed = (Math.max(0, kept) + 2) * (pdf.currentLineHeight(true) + LINE_GAP);
    if (pdf.y + needed + (kept > 0 ? PARAGRAPH_GAP : 0) > PAGE.height - PAGE.margin) pdf.addPage();
    setLine(pdf, line);
  });
  numberPages(pdf);
  pdf.end();
  return buffer(pdf);
}
