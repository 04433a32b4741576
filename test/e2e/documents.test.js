import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  checkScreen,
  dialog,
  fill,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { makePdf, scannedPage, SUPPLY_AGREEMENT } from '../support/documentFiles.js';
import { createLawyer } from '../support/factories.js';
import { ok } from '../support/http.js';

const world = useBrowserWorld();

async function choosePdf(page, name, pages) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Upload a document'),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: await makePdf(pages) });
}

test('a lawyer uploads a contract, finds a clause in it and deletes it', async () => {
  const page = await world.open(await createLawyer(world), '/documents');
  await sees(page, 'No documents yet');
  await choosePdf(page, 'Scan.pdf', [scannedPage]);
  await sees(page, /it looks scanned/);
  await checkScreen(page, 'documents empty');

  await choosePdf(page, 'Договор поставки.pdf', [SUPPLY_AGREEMENT, scannedPage]);
  await sees(page, 'See reading notes');
  await checkScreen(page, 'documents list');
  await tap(page, /Договор поставки/, 'link');
  await sees(page, /Page 2 could not be read/);
  await checkScreen(page, 'documents reader');

  await fill(page, { 'Find a clause or words': 'Can we assign it?' });
  await sees(page, 'The closest passages, best first');
  await checkScreen(page, 'documents results');
  await tap(page, /Neither party may transfer/);
  await page.waitForURL(/start=\d+&end=\d+/);
  await page.reload();
  assert.match(await page.getByTestId('marked').last().innerText(), /^5\.1 Neither party/);
  await checkScreen(page, 'documents passage');

  await tap(page, 'Delete Договор поставки.pdf');
  await tap(dialog(page), 'Delete');
  await seesNo(page, 'Delete this document?');
  await page.goto('/documents');
  await sees(page, 'No documents yet');
});

test('a saved draft is edited, copied and exported', async () => {
  const lawyer = await createLawyer(world);
  const { id } = await ok(lawyer.post('/documents/drafts', { name: 'Supply', text: 'First try' }));
  const page = await world.open(lawyer, `/documents/${id}`, {
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tap(page, 'Edit', 'link');
  await fill(page, { Name: 'Núñez supply', Text: SUPPLY_AGREEMENT });
  await checkScreen(page, 'documents editor');
  await tap(page, 'Back');
  await tap(dialog(page), 'Keep editing');
  await tap(page, 'Save');
  await sees(page, 'Saved');
  await tap(page, 'Back');

  await tap(page, 'Copy');
  await sees(page, 'Copied');
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), SUPPLY_AGREEMENT);
  await tap(page, 'Export');
  await checkScreen(page, 'documents export');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(dialog(page), 'PDF')]);
  assert.equal(download.suggestedFilename(), 'Núñez supply.pdf');
  assert.match(await readFile(await download.path(), 'latin1'), /^%PDF-/);
});
