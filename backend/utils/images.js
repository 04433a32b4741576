import sharp from 'sharp';
import { unreadableFile } from './errors.js';
import { createTurns } from './turns.js';

const MAX_PIXELS = 110_000_000;

// A small file can unpack to hundreds of megabytes, and takes one of Node's four worker threads.
const inTurn = createTurns(1);

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];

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
