import { fileURLToPath } from 'node:url';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { NEEDS_PASSWORD, Refusal } from '../converter/refusal.js';
import { joinPages, toLines } from './pdfLines.js';

const OPTIONS = {
  isEvalSupported: false,
  useSystemFonts: true,
  verbosity: 0,
  // No picture is decoded: only where it lies matters.
  maxImageSize: 0,
  // Without these maps, Chinese, Japanese and Korean text would be dropped unnoticed.
  cMapUrl: fileURLToPath(new URL('cmaps/', import.meta.resolve('pdfjs-dist/package.json'))),
};

// A scanned page often has real text at its head or foot, such as a court's stamp or a Bates number.
const STAMP_ZONE = 0.15;
const MIN_BODY_LETTERS = 20;
const OCR_TEXT_MODE = 3;
const SCAN_COVERAGE = 0.5;

const NO_TEXT =
  'This PDF has no text that can be read: it looks scanned. Run text recognition (OCR) on it, and upload it again.';

const countLetters = (text) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

/** What was typed into a form or onto the page, which is not part of the page's own text. */
async function typedText(page) {
  return (await page.getAnnotations()).flatMap((note) => {
    if (note.subtype === 'FreeText') return note.contentsObj.str;
    const value = [note.fieldValue].flat().join(', ');
    const isUnset = !value || value === 'Off' || (note.radioButton && note.buttonValue !== value);
    return isUnset || note.hidden ? [] : `${note.alternativeText || note.fieldName}: ${value}`;
  });
}

/** Whether a page shows something that its text lacks. A blank page does not. */
async function isUnread(page, items, text) {
  const viewport = page.getViewport({ scale: 1 });
  const body = items.filter(({ transform }) => {
    const down = viewport.convertToViewportPoint(transform[4], transform[5])[1] / viewport.height;
    return down > STAMP_ZONE && down < 1 - STAMP_ZONE;
  });
  if (countLetters(body.map(({ str }) => str).join('')) >= MIN_BODY_LETTERS) return false;
  const { fnArray, argsArray } = await page.getOperatorList();

  // A picture is drawn by stretching a unit square, so the widest stretch is the largest picture.
  const areas = [1];
  let largest = 0;
  fnArray.forEach((operator, index) => {
    const opensForm = operator === OPS.paintFormXObjectBegin;
    if (operator === OPS.save || opensForm) areas.unshift(areas[0]);
    if ([OPS.restore, OPS.paintFormXObjectEnd].includes(operator) && areas.length > 1)
      areas.shift();
    const matrix = opensForm ? argsArray[index][0] : operator === OPS.transform && argsArray[index];
    if (matrix) areas[0] *= Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]);
    largest = Math.max(largest, areas[0]);
  });
  const coverage = largest / (viewport.width * viewport.height);
  const isRecognised = fnArray.some(
    (operator, index) =>
      operator === OPS.setTextRenderingMode && argsArray[index][0] === OCR_TEXT_MODE,
  );
  if (countLetters(text) > 0) return coverage > SCAN_COVERAGE && !isRecognised;
  return coverage > 0.001 || fnArray.includes(OPS.constructPath) || fnArray.includes(OPS.showText);
}

/** "Pages 2, 3 and 7–12". */
function namePages(numbers) {
  const runs = [];
  for (const number of numbers) {
    if (runs.at(-1)?.at(-1) === number - 1) runs.at(-1).push(number);
    else runs.push([number]);
  }
  const names = runs.flatMap((run) =>
    run.length > 3 ? `${run[0]}–${run.at(-1)}` : run.map(String),
  );
  return `${numbers.length > 1 ? 'Pages' : 'Page'} ${new Intl.ListFormat('en-GB').format(names)}`;
}

export async function read(bytes, enough) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), ...OPTIONS }).promise.catch(
    (error) => {
      throw error.name === 'PasswordException' ? new Refusal(NEEDS_PASSWORD) : error;
    },
  );

  const pages = [];
  const unread = [];
  for (let number = 1, length = 0; number <= pdf.numPages && length < enough; number += 1) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const [lines, typed] = [toLines(items), await typedText(page)];
    const text = [...lines.map((line) => line.text), ...typed].join('\n');
    if (await isUnread(page, items, text)) unread.push(number);
    pages.push({ lines, typed, isBlank: !text });
    length += text.length;
    page.cleanup();
  }
  if (pages.every(({ isBlank }, index) => isBlank || unread.includes(index + 1)))
    throw new Refusal(NO_TEXT);

  return {
    text: joinPages(pages),
    stoppedEarly: pages.length < pdf.numPages,
    notices: [
      unread.length > 0 &&
        `${namePages(unread)} could not be read: scanned pages have no text to search or review.`,
    ],
  };
}
