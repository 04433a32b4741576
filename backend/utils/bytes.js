import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_BYTES = 128 * 1024;

export const slicesOf = (bytes) =>
  Array.from({ length: Math.ceil(bytes.length / SLICE_BYTES) }, (_, index) =>
    bytes.subarray(index * SLICE_BYTES, (index + 1) * SLICE_BYTES),
  );

/** Joins chunks as they come, letting other requests run in between. One big copy would stall them. */
export async function joinInTurns(chunks, mostBytes) {
  const whole = Buffer.alloc(mostBytes);
  let length = 0;
  for await (const chunk of chunks) {
    whole.set(chunk, length);
    length += chunk.length;
    await nextTurn();
  }
  return whole.subarray(0, length);
}
