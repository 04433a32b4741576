import { MAX_DOCUMENT_CHARACTERS } from '../../../../common/documents.js';
import { formatCount, pluralise, tidyParagraphs } from '../../../../common/text.js';
import { Refusal } from '../converter/refusal.js';
import { mendWords } from './words.js';

const READERS = { pdf: () => import('./pdf.js'), docx: () => import('./docx.js') };

// Readers stop soon after this much raw text, which is still past the limit once it is tidied.
const ENOUGH = 3 * MAX_DOCUMENT_CHARACTERS;

const CUT = `This document was cut at ${formatCount(MAX_DOCUMENT_CHARACTERS)} characters. The rest is not searched or reviewed.`;

/** The `{text, truncated, notices}` of a PDF or DOCX file. */
export async function readUpload({ format, bytes }) {
  const { read } = await READERS[format]();
  const reading = await read(bytes, ENOUGH).catch((error) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      `This ${format.toUpperCase()} file is damaged. Save it again, and upload that.`,
    );
  });

  const mended = mendWords(reading.text);
  const characters = Array.from(tidyParagraphs(mended.text.slice(0, ENOUGH)).normalize('NFC'));
  if (characters.length === 0)
    throw new Refusal('This document has no text. Words in pictures and scans cannot be read.');

  const truncated = reading.stoppedEarly || characters.length > MAX_DOCUMENT_CHARACTERS;
  return {
    text: characters.slice(0, MAX_DOCUMENT_CHARACTERS).join(''),
    truncated,
    notices: [
      truncated && CUT,
      ...reading.notices,
      mended.doubtful > 0 &&
        `Letters may be missing from ${pluralise(mended.doubtful, 'word')}, because the file's font does not name them.`,
    ].filter(Boolean),
  };
}
