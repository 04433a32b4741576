import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Document, Packer, Paragraph } from 'docx';
import { DOCUMENT_TYPES } from '../../common/documents.js';
import { openSession } from '../support/assistant.js';
import {
  checkScreen,
  DESKTOP,
  dialog,
  field,
  fill,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { createLawyer } from '../support/factories.js';
import { eventually, ok } from '../support/http.js';
import { createAuthority } from '../support/library.js';

const world = useBrowserWorld();

const RESEARCH_BOX = 'Ask about case law or statutes';
const QUESTION = 'Must a landlord account for a security deposit in writing?';

async function send(page, text, box = RESEARCH_BOX) {
  await fill(page, { [box]: text });
  await tap(page, 'Send');
}

test('check 9: after 100 turns in a day, the next is refused with a limit message', async () => {
  const lawyer = await createLawyer(world);
  const session = await openSession(lawyer);
  await Promise.all(Array.from({ length: 99 }, () => ok(session.ask('Who owns a meteorite?'))));
  const page = await world.open(lawyer, session.path);
  await sees(page, '1 turn left today');
  world.model.reply = 'The hundredth answer.';
  await send(page, 'The hundredth question?');
  await sees(page, 'The hundredth answer.');
  await sees(page, 'No turns left until 7:00 PM');

  await send(page, 'One too many?');
  await sees(page, /reached the limit of 100 assistant turns a day\. It resets at 7:00 PM EST/);
  assert.equal(await field(page, RESEARCH_BOX).inputValue(), 'One too many?');
  await eventually(async () => {
    const newest = await page.getByRole('article').last().boundingBox();
    assert.ok(newest.y + newest.height < (await field(page, RESEARCH_BOX).boundingBox()).y);
  });
  await checkScreen(page, 'assistant limit');
});

test('research fails, is retried, streams across a reload and opens its source', async () => {
  const marlow = await createAuthority(world);
  const page = await world.open(await createLawyer(world));
  await sees(page, 'No sessions yet');
  await tap(page, 'Research', 'link');
  world.model.mode = 'down';
  await send(page, QUESTION);
  await sees(page, 'Assistant unavailable, retry');
  await sees(page, '100 turns left today');
  await checkScreen(page, 'assistant failure');

  world.model.mode = 'hold';
  await tap(page, 'Retry');
  await sees(page, /The library has authority on point/);
  await page.reload();
  await sees(page, /The library has authority on point/);
  await sees(page, 'AI output; verify before relying.');
  world.model.mode = 'answer';
  await sees(page, 'Verified: 1');
  await sees(page, '99 turns left today');
  await checkScreen(page, 'assistant research');

  await tap(page, /^\[1\] Marlow/, 'link');
  await page.waitForURL(`**/library/${marlow.id}?*`);
  await sees(page, marlow.text);
});

test('an answer is stopped, and its session renamed, taken offline and deleted', async () => {
  const options = { viewport: DESKTOP, colorScheme: 'dark' };
  const page = await world.open(await createLawyer(world), '/assistant/research', options);
  Object.assign(world.model, { mode: 'hold', reply: 'The finder usually does not own it.' });
  await fill(page, { [RESEARCH_BOX]: 'Who owns a meteorite?' });
  await page.keyboard.press('Enter');
  await sees(page, 'The finder usually does');
  await tap(page, 'Stop');
  await sees(page, 'You stopped this answer. It did not use a turn.');
  await sees(page, 'No sources');

  await tap(page, 'Rename session');
  await fill(page, { Title: 'Meteorites' });
  await tap(page, 'Save');
  await seesNo(page, 'Rename session');
  await page.getByRole('link', { name: /^Meteorites/ }).waitFor();
  await page.context().setOffline(true);
  await sees(page, "You're offline");
  assert.ok(await page.getByRole('button', { name: 'Send' }).isDisabled());
  await page.context().setOffline(false);
  await seesNo(page, "You're offline");
  await checkScreen(page, 'assistant stopped');

  await tap(page, 'Delete session');
  await tap(dialog(page), 'Delete');
  await sees(page, 'No sessions yet');
  await checkScreen(page, 'assistant empty');
});

test('a review names the parts read, flags a false quotation and opens a true one', async () => {
  const clauses = Array.from({ length: 300 }, (_, n) => `The tenant shall keep room ${n} clean.`);
  clauses[250] = 'Either party may terminate on sixty days written notice.';
  const children = clauses.map((clause) => new Paragraph(clause));
  const buffer = await Packer.toBuffer(new Document({ sections: [{ children }] }));

  const page = await world.open(await createLawyer(world), '/assistant/review');
  await send(page, 'What notice is needed to terminate?', 'Ask about the document');
  await sees(page, 'Attach a document first.');
  await tap(page, 'Attach a document');
  const picker = page.waitForEvent('filechooser');
  await tap(page, 'Upload a PDF or DOCX');
  await (await picker).setFiles({ name: 'Договор.docx', mimeType: DOCUMENT_TYPES.docx, buffer });
  await sees(page, 'Договор.docx');
  await checkScreen(page, 'assistant new review');

  world.model.reply = 'It takes “sixty days written notice”, and “no fee is owed on leaving”.';
  await tap(page, 'Send');
  await sees(page, '[Not found in the document]');
  await tap(page, 'Show the parts');
  await checkScreen(page, 'assistant review');
  await tap(page, 'sixty days written notice', 'link');
  await page.waitForURL(/\/documents\/.*start=\d+/);
  await sees(page, 'sixty days written notice');

  await page.goto(page.url().split('?')[0]);
  await tap(page, 'Ask about this', 'link');
  await page.getByRole('link', { name: 'Договор.docx' }).waitFor();
});

test('a draft shows its blanks, and is revised, edited and written again from its facts', async () => {
  const page = await world.open(await createLawyer(world), '/assistant/draft');
  await sees(page, 'What are you drafting?');
  await checkScreen(page, 'assistant draft types');
  await tap(page, /^Demand letter/, 'link');
  await fill(page, { Client: 'Zoë Núñez', 'Amount or action demanded': '$2,400' });
  await checkScreen(page, 'assistant facts');
  await tap(page, 'Write the draft');
  await sees(page, '[DEADLINE TO COMPLY]');
  await sees(page, '6 blanks to fill');
  await checkScreen(page, 'assistant draft');

  await tap(page, 'Edit', 'link');
  await fill(page, { Draft: 'Pay $2,400 by [DEADLINE].' });
  await checkScreen(page, 'assistant edit');
  await tap(page, 'Save changes');
  await sees(page, '1 blank to fill');
  await send(page, 'Add interest.', 'Ask for a change');
  await sees(page, /Pay \$2,400 by \[DEADLINE\]\.\s+Revised as asked: Add interest\./);
  assert.equal(await field(page, 'Ask for a change').inputValue(), '');

  await tap(page, 'Change facts', 'link');
  assert.equal(await field(page, 'Client').inputValue(), 'Zoë Núñez');
  await fill(page, { 'Deadline to comply': 'March 1' });
  await tap(page, 'Write it again');
  await sees(page, '5 blanks to fill');
  await tap(page, 'Save to Documents');
  await sees(page, 'Open saved draft');
});
