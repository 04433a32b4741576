import { DOCUMENT_TYPES } from '../../../common/documents.js';
import { requireFileType } from '../imageService.js';

export async function extractText(lawyer, bytes) {
  const allowed = [DOCUMENT_TYPES.pdf, DOCUMENT_TYPES.docx];
  await requireFileType(bytes, allowed, 'Choose a PDF or DOCX file.');
  const unpdf = await import('unpdf');
  return {
    format: 'pdf',
    text: (await unpdf.extractText(new Uint8Array(bytes))).text.join('\n\n'),
  };
}

export const exportDraft = async (lawyer, { text }) => Buffer.from(text);
