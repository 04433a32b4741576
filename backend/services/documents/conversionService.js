import { DOCUMENT_TYPES } from '../../../common/documents.js';
import { badField, unreadableFile, wrongFileType } from '../../utils/errors.js';
import { hasPdfHeader, requireFileType } from '../../utils/fileTypes.js';
import { NEEDS_PASSWORD } from './converter/refusal.js';
import { convert } from './converter/run.js';

const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const OLD_OFFICE_FILE =
  'This file is in an old Office format, such as Word 97–2003 (.doc). Save it as DOCX or PDF, and upload that.';

async function formatOf(bytes) {
  // Old Word files and encrypted new ones share a container, whose streams tell them apart.
  if (bytes.subarray(0, COMPOUND_FILE.length).equals(COMPOUND_FILE)) {
    throw bytes.includes(Buffer.from('EncryptedPackage', 'utf16le'))
      ? unreadableFile(NEEDS_PASSWORD, { field: 'file' })
      : wrongFileType(OLD_OFFICE_FILE, { field: 'file' });
  }

  if (hasPdfHeader(bytes)) return 'pdf';
  await requireFileType(bytes, [DOCUMENT_TYPES.docx], 'Choose a PDF or DOCX file.');
  return 'docx';
}

/** An upload's `{format, text, truncated, notices}`, or a refusal that says what to do. */
export async function extractText(bytes) {
  const format = await formatOf(bytes);
  const { result, refusal } = await convert('read', { format, bytes });
  if (refusal) throw unreadableFile(refusal, { field: 'file' });
  return { format, ...result };
}

/** The bytes of a file that holds a draft. */
export async function exportDraft(draft) {
  if (draft.format === 'txt') return Buffer.from(`${draft.text}\n`);
  const { result, refusal } = await convert('write', draft);
  if (refusal) throw badField('text', refusal);
  return Buffer.from(result);
}
