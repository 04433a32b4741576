import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import {
  checkScreen,
  dialog,
  field,
  fill,
  sees,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { makeDocx, paragraph } from '../support/documentFiles.js';
import { createLawyer } from '../support/factories.js';
import { createAuthority } from '../support/library.js';

const world = useBrowserWorld();

const BRIEF = `A landlord “must account for it in person within thirty days.” Marlow v. Tenbrook Mills, 701 U.S. 100, 104, 9 S. Ct. 12 (1984). The rule reaches anyone “who keeps a security deposit.” Id. at 105.

Other courts agree. See Ash v. Elm Holdings, 925 F.3d 1339 (11th Cir. 2019); Quill v. Harbor Bank, 701 U.S. 100 (1984).`;

describe('Cite check', () => {
  let lawyer;

  before(async () => {
    lawyer = await createLawyer(world);
    await createAuthority(world, { citation: '701 U.S. 100' });
  });

  test('a pasted brief shows each status in place, and a misquotation opens at its source', async () => {
    const page = await world.open(lawyer, '/cite-check');
    await tap(page, 'Check citations');
    await sees(page, 'Paste the text to check.');
    await fill(page, { 'Text to check': BRIEF });
    await checkScreen(page, 'cite check form');
    await tap(page, 'Check citations');
    await sees(page, '5 citations checked');
    await sees(page, 'Not in this library: 1');
    await checkScreen(page, 'cite check text');

    await page.getByRole('link', { name: /Quotation differs/ }).press('Enter');
    await sees(dialog(page), 'must account for it in writing within thirty days');
    await checkScreen(page, 'cite check reason');
    await tap(dialog(page), 'Open at this passage', 'link');
    assert.equal(
      await page.getByTestId('marked').textContent(),
      'must account for it in writing within thirty days',
    );

    await page.goBack();
    await tap(page, 'Edit text');
    assert.equal(await field(page, 'Text to check').inputValue(), BRIEF);
  });

  test('an uploaded brief is checked at once, and says that it was cut', async () => {
    const page = await world.open(lawyer, '/cite-check', { colorScheme: 'dark' });
    const choosing = page.waitForEvent('filechooser');
    await tap(page, 'Upload a PDF or DOCX');
    const buffer = await makeDocx(paragraph(BRIEF) + paragraph('And so on. '.repeat(10_000)));
    await (await choosing).setFiles({ name: 'Brief.docx', mimeType: 'application/zip', buffer });
    await sees(page, /100,000 characters/);
    await tap(page, 'Problems first', 'tab');
    await sees(page, /is “Marlow v. Tenbrook Mills”, not “Quill v. Harbor Bank”/);
    await checkScreen(page, 'cite check findings');
  });
});
