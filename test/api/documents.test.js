import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAPS, convert } from '../../backend/services/documents/converter/run.js';
import { MAX_UPLOAD_BYTES } from '../../common/limits.js';
import {
  makeDocx,
  makePdf,
  paragraph,
  scannedPage,
  SUPPLY_AGREEMENT,
  upload,
} from '../support/documentFiles.js';
import { createClient, createLawyer } from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

const saveDraft = (lawyer, fields) =>
  ok(
    lawyer.post('/documents/drafts', {
      name: 'Supply agreement',
      text: SUPPLY_AGREEMENT,
      ...fields,
    }),
  );

const compoundFile = (stream) =>
  Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.alloc(504),
    Buffer.from(stream, 'utf16le'),
  ]);

/** A DOCX whose directory gives its text part this size, true or not. */
function claimingSize(size) {
  const docx = makeDocx(paragraph('a'.repeat(200_000)));
  docx.writeUInt32LE(size, docx.lastIndexOf('word/document.xml') - 22);
  return docx;
}

test('an upload is judged by content, sealed at rest, and downloaded as it came', async () => {
  const lawyer = await createLawyer(world);
  const bytes = await makePdf(['The zebrawood price is confidential.'], { compress: false });
  const { status, body } = await upload(lawyer, bytes, 'Договор аренды (копия).docx');
  assert.equal(status, 201);
  assert.deepEqual(await ok(lawyer.get(`/documents/${body.id}`)), {
    ...body,
    ownerId: lawyer.id,
    kind: 'upload',
    name: 'Договор аренды (копия).docx',
    format: 'pdf',
    sizeBytes: bytes.length,
    text: 'The zebrawood price is confidential.',
    truncated: false,
    notices: [],
  });
  assert.deepEqual(await ok(lawyer.get(`/documents/${body.id}/file`)), bytes);
  await refused(409, lawyer.patch(`/documents/${body.id}`, { text: 'Rewritten' }));
  assert.doesNotMatch((await dumpDatabase(world)) + world.logLines, /zebrawood|Договор|%PDF-/);
});

for (const [what, bytes, status, message] of [
  ['a scan', makePdf([scannedPage, scannedPage]), 422, /scanned/],
  ['a locked PDF', makePdf(['Terms'], { userPassword: 'secret' }), 422, /password/],
  ['a locked DOCX', compoundFile('EncryptedPackage'), 422, /password/],
  ['a renamed .doc', compoundFile('WordDocument'), 415, /\.doc\b/],
  ['a renamed RTF', Buffer.from('{\\rtf1 Terms}'), 415, /RTF/],
  ['an empty file', Buffer.alloc(0), 415, /PDF or DOCX/],
  ['a damaged PDF', Buffer.from('%PDF-1.7 and nothing else'), 422, /damaged/],
  ['a DOCX without words', makeDocx(paragraph(' ')), 422, /no text/],
  ['a zip bomb', claimingSize(2 ** 31), 422, /200 MB/],
  ['a zip bomb that hides its size', claimingSize(100), 422, /damaged/],
  ['endless nesting', makeDocx('<w:sdt>'.repeat(50_000)), 422, /too complex/],
  ['a file over 10 MB', Buffer.alloc(MAX_UPLOAD_BYTES + 1), 413, /10 MB/],
]) {
  test(`${what} is refused with the reason, and nothing is stored`, async () => {
    const lawyer = await createLawyer(world);
    assert.match((await refused(status, upload(lawyer, bytes, 'Lease.docx'))).fields.file, message);
    assert.deepEqual(await allPages(lawyer, '/documents'), []);
  });
}

test('a PDF that only forbids editing is read, also after stray leading bytes', async () => {
  const options = {
    ownerPassword: 'secret',
    permissions: { modifying: false },
    pdfVersion: '1.7ext3',
  };
  const bytes = Buffer.concat([Buffer.from('\r\n'), await makePdf(['Terms'], options)]);
  assert.equal((await ok(upload(await createLawyer(world), bytes))).text, 'Terms');
});

test('text is cut after 100,000 whole characters, with a notice', async () => {
  const lawyer = await createLawyer(world);
  const full = `${'word '.repeat(19_999)}end 𝒜`;
  const read = (text) => ok(upload(lawyer, makeDocx(paragraph(text))));
  const [whole, cut] = await Promise.all([read(full), read(full.repeat(9))]);
  assert.deepEqual([whole.text, whole.truncated, whole.notices], [full, false, []]);
  assert.deepEqual([cut.text, cut.truncated], [full, true]);
  assert.match(cut.notices.join(), /cut at 100,000 characters/);
});

test('the converter is stopped at its cap on time, and at its cap on memory', async () => {
  const input = { format: 'pdf', bytes: await makePdf(Array(200).fill('Terms')) };
  for (const cap of [{ processorMs: 1 }, { memoryBytes: 2 ** 20 }]) {
    const { refusal } = await convert('read', input, { ...CAPS, ...cap });
    assert.match(refusal, /too complex/);
  }
});

test('drafts are saved, listed newest first, edited and deleted', async () => {
  const lawyer = await createLawyer(world);
  await Promise.all(Array.from({ length: 21 }, () => saveDraft(lawyer)));
  world.clock.advance(1000);
  const { id } = await saveDraft(lawyer);
  const path = `/documents/${id}`;
  const listed = await allPages(lawyer, '/documents');
  assert.deepEqual([listed.length, listed[0].id, listed[0].text], [22, id, undefined]);

  await ok(lawyer.patch(path, { text: 'Łódź' }));
  const { name, text, sizeBytes } = await ok(lawyer.patch(path, { name: 'Final' }));
  assert.deepEqual([name, text, sizeBytes], ['Final', 'Łódź', 7]);
  assert.ok((await refused(400, lawyer.patch(path, { text: ' ' }))).fields.text);
  await ok(lawyer.delete(path));
  await refused(404, lawyer.get(path));
});

test("nobody else reaches a lawyer's document", async () => {
  const owner = await createLawyer(world);
  const document = await ok(upload(owner, makeDocx(paragraph('Terms'))));
  const path = `/documents/${document.id}`;
  for (const [status, caller] of [
    [404, await createLawyer(world)],
    [403, await createLawyer(world, { verified: false })],
    [403, await createClient(world)],
    [401, world.stranger],
  ]) {
    for (const suffix of ['', '/file', '/passages?q=terms'])
      await refused(status, caller.get(path + suffix));
    await refused(status, caller.patch(path, { name: 'Mine' }));
    await refused(status, caller.delete(path));
    if (status === 404) assert.deepEqual(await allPages(caller, '/documents'), []);
  }
  assert.deepEqual(await ok(owner.get(path)), document);
});

test('passages come a page at a time, in both forms of the search', async () => {
  const lawyer = await createLawyer(world);
  const { id, text } = await saveDraft(lawyer, { text: 'The 😀 rent is due monthly. '.repeat(45) });
  const path = `/documents/${id}/passages`;
  const passages = await allPages(lawyer, `${path}?q=rent`);
  assert.equal(new Set(passages.map(({ start }) => start)).size, 45);
  assert.ok(passages.every((passage) => passage.text === text.slice(passage.start, passage.end)));
  assert.deepEqual(
    (await ok(lawyer.post(`${path}/query`, { q: 'rent' }))).items,
    passages.slice(0, 20),
  );
  assert.ok((await refused(400, lawyer.get(path))).fields.q);
});

for (const format of ['txt', 'pdf', 'docx']) {
  test(`a ${format} export keeps every word, in Latin, Greek and Cyrillic`, async () => {
    const lawyer = await createLawyer(world);
    const text = `${SUPPLY_AGREEMENT}\n\nŁódź, Nguyễn, Σύμβαση, Договор № 5 — “<b> & €9 § 2” office`;
    const { headers, body } = await lawyer.post('/documents/export', {
      name: 'Договор 1/2',
      text,
      format,
    });
    assert.ok(headers.get('Content-Disposition').endsWith(encodeURI(`Договор 1-2.${format}`)));
    const read = format === 'txt' ? String(body) : (await ok(upload(lawyer, body))).text;
    assert.deepEqual(read.replace(/Page \d? of ?\d?/g, '').match(/\S+/g), text.match(/\S+/g));
  });
}

test('characters that the PDF typeface lacks are named, and DOCX keeps them', async () => {
  const lawyer = await createLawyer(world);
  const exportAs = (format) =>
    lawyer.post('/documents/export', { name: 'Letter', text: 'Dear 王伟', format });
  assert.match((await refused(400, exportAs('pdf'))).message, /王 伟.*Word/);
  assert.match((await ok(upload(lawyer, ok(exportAs('docx'))))).text, /^Dear 王伟/);
});
