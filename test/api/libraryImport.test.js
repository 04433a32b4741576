import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { readLibraryFile } from '../../backend/services/library/libraryFile.js';
import { importAuthorities } from '../../backend/services/library/libraryImportService.js';
import { createLawyer } from '../support/factories.js';
import { ok } from '../support/http.js';
import { authorityRecord, createAuthority } from '../support/library.js';
import { runScript } from '../support/processes.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const folder = mkdtempSync(path.join(tmpdir(), 'library-'));
after(() => rmSync(folder, { recursive: true }));

function save(name, content) {
  writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}

async function read(content) {
  const [records, faults] = [[], []];
  const file = save('read', content);
  const onFault = (fault) => faults.push(fault.replace(file, 'FILE'));
  for await (const record of readLibraryFile(file, onFault)) records.push(record);
  return { records, faults };
}

const search = async (lawyer, q) => (await ok(lawyer.post('/library/search/query', { q }))).items;

const RECORDS = [
  authorityRecord({
    citation: '601 U.S. 1',
    title: 'Núñez v. Tenbrook',
    text: 'Wharfage is owed.',
  }),
  authorityRecord({
    citation: '601 U.S. 9',
    text: `Salvage\u2028is owed. ${'§ é '.repeat(40_000)}.`,
  }),
];
const [FIRST, SECOND] = RECORDS.map((record) => JSON.stringify(record));

for (const [form, content] of Object.entries({
  'no last line end': `${FIRST}\n${SECOND}`,
  'a byte-order mark, Windows line ends and blank lines': `\ufeff${FIRST}\r\n\r\n \r\n${SECOND}\r\n`,
  'gzip under any name': gzipSync(`\ufeff${FIRST}\n${SECOND}\n`),
  'two gzip files joined': Buffer.concat([gzipSync(`${FIRST}\n`), gzipSync(`\ufeff${SECOND}\n`)]),
})) {
  test(`a file with ${form} reads as a clean one`, async () => {
    assert.deepEqual(await read(content), { records: RECORDS, faults: [] });
  });
}

test('each bad line is named by number with its cause, and the rest are read', async () => {
  const altered = (fields) => JSON.stringify({ ...RECORDS[0], ...fields });
  const lines = [
    '',
    '{"kind": "case"',
    '[]',
    altered({ kind: 'treatise' }),
    altered({ date: '01/02/1984' }),
    altered({ text: ' ' }),
    Buffer.from(FIRST, 'latin1'),
    Buffer.alloc(33 * 1024 * 1024, 'x'),
    altered({ kind: ' Case', text: 'Wharfage\u0000 is owed.' }),
  ];
  const content = Buffer.concat(lines.flatMap((line) => [Buffer.from(line), Buffer.from('\n')]));
  assert.deepEqual(await read(content), {
    records: [RECORDS[0]],
    faults: [
      'FILE, line 2: The line is cut short, or is not JSON.',
      'FILE, line 3: Write one JSON object on each line.',
      'FILE, line 4: kind: Choose case or statute.',
      'FILE, line 5: date: Give a date such as 2027-03-01.',
      'FILE, line 6: text: Give the text.',
      'FILE, line 7: The line is not UTF-8. Save the file as UTF-8.',
      'FILE, line 8: The line is longer than 32 MB.',
    ],
  });
});

test('an empty file is reported', async () => {
  assert.deepEqual((await read('\n')).faults, ['FILE: The file is empty.']);
});

test('a gzip file that is cut short says so, and gives the lines before the cut', async () => {
  const whole = gzipSync(`${FIRST}\n${randomBytes(200_000).toString('hex')}\n`);
  assert.deepEqual(await read(whole.subarray(0, whole.length - 1000)), {
    records: [RECORDS[0]],
    faults: ['FILE, after line 1: The gzip data is cut short. Fetch the file again.'],
  });
});

test('the command fills a running server, carries on past faults and never duplicates', async () => {
  const lawyer = await createLawyer(world);
  const run = (...files) =>
    runScript(['backend/scripts/admin.js', 'import-library', ...files], world.environment);
  assert.deepEqual(await search(lawyer, 'wharfage salvage'), []);

  const first = await run(
    path.join(folder, 'absent.jsonl'),
    folder,
    save('a.jsonl', `oops\n${FIRST}\n`),
  );
  assert.equal(first.code, 1);
  assert.match(first.output, /absent\.jsonl: There is no such file\./);
  assert.match(first.output, /This is a folder\./);
  assert.match(first.output, /a\.jsonl, line 1: /);
  assert.match(first.output, /Done: 1 added, 0 updated, 0 unchanged, 3 unreadable\./);

  const second = await run(save('b.jsonl.gz', gzipSync(`${FIRST}\n${SECOND}\n`)));
  assert.equal(second.code, 0);
  assert.match(second.output, /Done: 1 added, 0 updated, 1 unchanged, 0 unreadable\./);
  assert.equal((await search(lawyer, 'wharfage salvage')).length, 2);
});

test('an update keeps the id, and leaves nothing of the old text in the index', async () => {
  const lawyer = await createLawyer(world);
  await importAuthorities(world.context, [
    authorityRecord({ citation: '602 U.S. 1', text: 'Demurrage and pilotage. See 602 U.S. 9.' }),
    authorityRecord({ citation: '602 U.S. 9', text: 'Demurrage alone.' }),
  ]);
  const [{ id }] = await search(lawyer, 'pilotage');

  const updated = await createAuthority(world, { citation: '602 U. S. 1', text: 'Towage.' });
  assert.equal(updated.id, id);
  assert.deepEqual(await search(lawyer, 'pilotage'), []);
  assert.equal((await search(lawyer, 'towage'))[0].id, id);
  const [other, ...rest] = await search(lawyer, 'demurrage');
  assert.deepEqual([other.citation, rest], ['602 U.S. 9', []]);
  assert.equal((await ok(lawyer.get(`/library/${other.id}`))).citedByCount, 0);
  assert.deepEqual(
    await world.query(`SELECT FROM library_postings WHERE term LIKE 'pilotag%'`),
    [],
  );
});

test('imports that run at once, or repeat a citation, store it once', async () => {
  const records = ['Old lighterage.', 'New lighterage.'].map((text) =>
    authorityRecord({ citation: '603 U.S. 1', text }),
  );
  await Promise.all([1, 2, 3].map(() => importAuthorities(world.context, records)));
  const found = await search(await createLawyer(world), 'lighterage');
  assert.deepEqual(
    found.map(({ passage }) => passage),
    ['New lighterage.'],
  );
});
