import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { fileTypeFromFile } from 'file-type';
import { authoritySchema } from '../../../common/schemas/library.js';

const NEWLINE = 10;
const MAX_LINE_MB = 32;
const MAX_LINE_BYTES = MAX_LINE_MB * 1024 * 1024;

const FILE_FAULTS = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder. Name the files in it.',
  EACCES: 'You may not read this file.',
  Z_BUF_ERROR: 'The gzip data is cut short. Fetch the file again.',
  Z_DATA_ERROR: 'The gzip data is damaged. Fetch the file again.',
};

const utf8 = new TextDecoder('utf-8', { fatal: true });

async function openBytes(path) {
  const { ext } = (await fileTypeFromFile(path)) ?? {};
  if (!ext) return createReadStream(path);
  if (ext !== 'gz') throw new Error(`This is a .${ext} file. Give JSON Lines, plain or gzipped.`);
  // A failure reaches whoever reads the last stream.
  return pipeline(createReadStream(path), createGunzip(), () => {});
}

/** Each line's bytes, or null for a line too long to hold. */
async function* splitLines(chunks) {
  let parts = [];
  let size = 0;
  function add(part) {
    size += part.length;
    if (size <= MAX_LINE_BYTES) parts.push(part);
  }
  function finish() {
    const line = size <= MAX_LINE_BYTES ? Buffer.concat(parts) : null;
    [parts, size] = [[], 0];
    return line;
  }
  for await (const chunk of chunks) {
    let start = 0;
    for (let end; (end = chunk.indexOf(NEWLINE, start)) >= 0; start = end + 1) {
      add(chunk.subarray(start, end));
      yield finish();
    }
    add(chunk.subarray(start));
  }
  yield finish();
}

function readLine(bytes) {
  if (!bytes) return { fault: `The line is longer than ${MAX_LINE_MB} MB.` };
  let value;
  try {
    const text = utf8.decode(bytes).trim();
    if (!text) return {};
    value = JSON.parse(text);
  } catch (error) {
    return {
      fault:
        error instanceof SyntaxError
          ? 'The line is cut short, or is not JSON.'
          : 'The line is not UTF-8. Save the file as UTF-8.',
    };
  }
  const { data, error } = authoritySchema.safeParse(value);
  if (!error) return { record: data };
  const [{ path, message }] = error.issues;
  return { fault: [...path, message].join(': ') };
}

/** The records of a JSON Lines file, plain or gzipped. What cannot be read goes to `onFault`. */
export async function* readLibraryFile(path, onFault) {
  let number = 0;
  let isEmpty = true;
  try {
    for await (const bytes of splitLines(await openBytes(path))) {
      number += 1;
      const { record, fault } = readLine(bytes);
      if (record) yield record;
      if (fault) onFault(`${path}, line ${number}: ${fault}`);
      isEmpty &&= !record && !fault;
    }
    if (isEmpty) onFault(`${path}: The file is empty.`);
  } catch (error) {
    const place = number > 0 ? `${path}, after line ${number}` : path;
    onFault(`${place}: ${FILE_FAULTS[error.code] ?? error.message}`);
  }
}
