import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { DOCUMENT_TYPES } from '../../common/documents.js';
import { unreadableFile, wrongFileType } from '../utils/errors.js';
import { createTurns } from '../utils/fairQueue.js';

const MAX_PIXELS = 110_000_000;

// A small file can unpack to hundreds of megabytes, and takes one of Node's four worker threads.
const inTurn = createTurns(1);

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];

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

/** Encodes a picture anew through `shape(sharpImage)`: upright, and without its metadata. */
export async function redrawImage(bytes, shape) {
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error', autoOrient: true });
    return await inTurn(() => shape(image).toBuffer({ resolveWithObject: true }));
  } catch (cause) {
    throw unreadableFile('That picture is damaged, or larger than 110 megapixels. Try another.', {
      field: 'file',
      cause,
    });
  }
}
