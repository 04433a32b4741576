import { posix } from 'node:path';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { Refusal, TOO_COMPLEX } from '../converter/refusal.js';

const MAX_UNPACKED_MB = 200;
const MAX_PARTS = 10_000;
const MAX_DEPTH = 300;

const localName = (name) => name.slice(name.indexOf(':') + 1);

export const childrenOf = (node, name) => node?.children.filter((each) => each.name === name) ?? [];

/** The first element at a path of names below `node`. */
export const child = (node, ...path) =>
  path.reduce((parent, name) => parent?.children.find((each) => each.name === name), node);

export const valueAt = (node, ...path) => child(node, ...path)?.attributes.val;

export const childrenBy = (node, name, key) =>
  new Map(childrenOf(node, name).map((each) => [each.attributes[key], each]));

/** XML as `{name, attributes, children, text}` without prefixes, read until it has `enough` words. */
async function parseXml(stream, enough) {
  const open = [{ children: [] }];
  let length = 0;
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const node = { name: localName(name), attributes: {}, children: [], text: '' };
    for (const key in attributes) node.attributes[localName(key)] = attributes[key];
    open.at(-1).children.push(node);
    if (open.push(node) > MAX_DEPTH) throw new Refusal(TOO_COMPLEX);
  });
  parser.on('closetag', () => open.pop());
  for (const event of ['text', 'cdata']) {
    parser.on(event, (text) => {
      open.at(-1).text += text.slice(0, enough);
      if (open.at(-1).name === 't') length += text.length;
    });
  }
  for await (const chunk of stream.setEncoding('utf8')) {
    parser.write(chunk);
    if (length > enough) return { ...open[0].children[0], stoppedEarly: true };
  }
  parser.close();
  return { ...open[0].children[0], stoppedEarly: false };
}

/** A DOCX file's main `document`, and `partsOf(kind)` for its styles, footnotes and the like. */
export async function openPackage(bytes, enough) {
  const zip = await yauzl.fromBufferPromise(Buffer.from(bytes));
  if (zip.entryCount > MAX_PARTS) throw new Refusal(TOO_COMPLEX);

  // yauzl fails an entry that turns out larger than it claimed to be.
  const entries = new Map();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    entries.set(`/${entry.fileName.toLowerCase()}`, entry);
    unpacked += entry.uncompressedSize;
  }
  if (unpacked > MAX_UNPACKED_MB * 2 ** 20)
    throw new Refusal(`This file unpacks to more than ${MAX_UNPACKED_MB} MB, which is too large.`);

  async function readPart(path) {
    const entry = entries.get(path.toLowerCase());
    return entry && parseXml(await zip.openReadStreamPromise(entry), enough);
  }

  /** The paths that the part at `from` links to as `kind`, or else where Word puts that kind. */
  async function locate(from, kind, usualName = kind) {
    const { dir, base } = posix.parse(from);
    const links = await readPart(posix.join(dir, '_rels', `${base}.rels`));
    const paths = childrenOf(links, 'Relationship')
      .filter(({ attributes }) => attributes.Type.endsWith(`/${kind}`))
      .map(({ attributes }) => posix.resolve(dir, attributes.Target));
    return paths.length > 0 ? paths : [`/word/${usualName}.xml`];
  }

  const [main] = await locate('/', 'officeDocument', 'document');
  return {
    document: await readPart(main),
    partsOf: async (kind) =>
      (await Promise.all((await locate(main, kind)).map(readPart))).filter(Boolean),
  };
}
