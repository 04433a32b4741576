import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { createModelClient } from '../../backend/adapters/model.js';
import { Refusal } from '../../backend/services/documents/converter/refusal.js';
import { readUpload } from '../../backend/services/documents/reading/readUpload.js';
import { readLibraryFile } from '../../backend/services/library/libraryFile.js';
import { choice, DONE, frame } from '../../dev/standIns/modelServer.js';
import { damaged, fieldsIn, misshapen, sample, spoiled } from '../support/badInput.js';
import { makeDocx, makePdf, paragraph } from '../support/documentFiles.js';
import { serve } from '../support/http.js';
import { authorityRecord, HOLDING } from '../support/library.js';

const spoiledAnywhere = (input) =>
  fc.oneof(misshapen(input), ...fieldsIn(input).map((field) => spoiled(input, field)));

const isStorable = (text) => text.isWellFormed() && !text.includes('\0');

test('each line of an import is a record or a named fault, and none stops the rest', async (t) => {
  const record = authorityRecord({ citation: '1 U.S. 1' });
  const lines = [
    ...sample(spoiledAnywhere(record), 300).map((value) => JSON.stringify(value)),
    ...sample(fc.integer({ min: 1, max: 200 }), 20).map((end) =>
      JSON.stringify(record).slice(0, end),
    ),
    JSON.stringify({ ...record, kind: { toString: 1 } }),
    JSON.stringify(record),
  ];
  const folder = await mkdtemp(path.join(tmpdir(), 'library-'));
  t.after(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'spoiled.jsonl');
  await writeFile(file, lines.join('\n'));

  const faults = [];
  const records = [];
  for await (const each of readLibraryFile(file, (fault) => faults.push(fault))) records.push(each);
  assert.equal(records.length + faults.length, lines.length);
  for (const fault of faults) assert.match(fault, /, line \d+: /);
  assert.ok(records.flatMap(Object.values).filter(Boolean).every(isStorable));
});

test("any run of model frames gives an answer or one of the adapter's own errors", async (t) => {
  const whole = {
    error: undefined,
    choices: [{ delta: { content: 'Yes.' }, finish_reason: 'stop' }],
    usage: { completion_tokens: 2 },
  };
  const piece = fc.oneof(
    spoiledAnywhere(whole).map(frame),
    fc.constantFrom('<think>', '</think>', '<thi').map((content) => choice({ content })),
    fc.constantFrom(
      frame(whole),
      DONE,
      'data:\n\n',
      'data: {',
      ': ping\n\n',
      'error: x\n\n',
      '\r',
      '\0',
    ),
  );
  let stream;
  const model = createModelClient({ ASSISTANT_URL: await serve(t, (req, res) => res.end(stream)) });
  for (const pieces of sample(fc.array(piece, { maxLength: 4 }), 200)) {
    stream = pieces.join('');
    await model.complete({ messages: [] }, { signal: t.signal, onText() {} }).then(
      ({ text, tokens }) => assert.ok(text && !text.includes('</think>') && !(tokens >= 2 ** 31)),
      ({ message }) => assert.match(message, /^The model server /),
    );
  }
});

test('no numbering in a DOCX costs it words, or adds any that are not numbers', async () => {
  const number = fc.constantFrom(0, 1, 1, 2, 9, -1, 1.5, 1e9, 'x', '', 'length', '__proto__');
  const setting = (name, values = number) =>
    fc.option(
      values.map((value) => `<w:${name} w:val="${value}"/>`),
      { nil: '' },
    );
  const element = (name, key, ...children) =>
    fc
      .tuple(number, ...children)
      .map(([id, ...xml]) => `<w:${name} w:${key}="${id}">${xml.join('')}</w:${name}>`);
  const several = (each) => fc.array(each, { minLength: 4 }).map((xml) => xml.join(''));

  const format = setting(
    'numFmt',
    fc.constantFrom('decimal', 'lowerLetter', 'upperRoman', 'ordinalText', 'constructor'),
  );
  const pattern = setting('lvlText', fc.constantFrom('%1.', '%1.%2', '%9%0%'));
  const level = element(
    'lvl',
    'ilvl',
    setting('start'),
    setting('lvlRestart'),
    setting('pStyle'),
    format,
    pattern,
  );
  const place = element('numPr', 'rsid', setting('ilvl'), setting('numId'));
  const parts = fc.tuple(
    several(element('abstractNum', 'abstractNumId', setting('numStyleLink'), several(level))),
    several(
      element(
        'num',
        'numId',
        setting('abstractNumId'),
        element('lvlOverride', 'ilvl', setting('startOverride')),
      ),
    ),
    several(element('style', 'styleId', setting('basedOn'), element('pPr', 'rsid', place))),
    fc.array(fc.oneof(place, setting('pStyle')), { minLength: 10 }),
  );
  for (const [definitions, lists, styles, places] of sample(parts, 100)) {
    const body = places.map((properties) => paragraph('Clause', properties));
    const bytes = makeDocx(body, { numbering: definitions + lists, styles });
    const { text } = await readUpload({ format: 'docx', bytes });
    assert.equal(text.match(/Clause/g).length, places.length);
    assert.doesNotMatch(text, /NaN|undefined/);
  }
});

test('a damaged PDF or DOCX is read or refused', async () => {
  const files = {
    pdf: await makePdf([HOLDING], { compress: false, info: { CreationDate: new Date(0) } }),
    docx: makeDocx(paragraph(HOLDING)),
  };
  for (const [format, file] of Object.entries(files)) {
    for (const bytes of sample(damaged(file), 60)) {
      await readUpload({ format, bytes }).then(
        ({ text }) => assert.ok(text && isStorable(text)),
        (error) => assert.ok(error instanceof Refusal, error),
      );
    }
  }
});
