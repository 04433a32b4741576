import { fileTypeFromBuffer } from 'file-type';
import { DOCUMENT_TYPES } from '../../common/documents.js';
import { wrongFileType } from './errors.js';

// PDF readers allow other bytes ahead of the header, and some download scripts put them there.
export const hasPdfHeader = (bytes) => /^(?!PK)[^]*%PDF-\d/.test(bytes.toString('latin1', 0, 1024));

/** The media type of an upload, judged by its content, or a 415 that ends with `advice`. */
export async function requireFileType(bytes, allowed, advice) {
  const type = await fileTypeFromBuffer(bytes).catch(() => null);
  if (allowed.includes(type?.mime)) return type.mime;
  if (!type && allowed.includes(DOCUMENT_TYPES.pdf) && hasPdfHeader(bytes))
    return DOCUMENT_TYPES.pdf;
  const problem = type
    ? `${type.ext.toUpperCase()} files are not supported.`
    : 'That kind of file is not supported.';
  throw wrongFileType(`${problem} ${advice}`, { field: 'file' });
}
