import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ContextOverflow, createModelClient } from '../../backend/adapters/model.js';
import { fieldsOf, findBlanks } from '../../common/drafts.js';
import { DRAFT_TYPES } from '../../common/draftTypes.js';
import { openSession, turnsLeft } from '../support/assistant.js';
import { createLawyer } from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { createAuthority } from '../support/library.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const MARLOW = { citation: '901 U.S. 12' };
const DEPOSIT_QUESTION = 'Must a landlord account for a security deposit in writing?';
const NOTICE_CLAUSE = 'Either party may terminate this lease on sixty days written notice.';
const FILLER = Array.from(
  { length: 400 },
  (_, index) =>
    `${index + 1}. The tenant shall keep room ${index} clean, aired and in good repair.`,
);

const lastPrompt = () => world.model.lastRequest.messages.at(-1).content;
const sliceOf = (text, { start, end }) => text.slice(start, end);

async function review(text) {
  const lawyer = await createLawyer(world);
  const document = await ok(lawyer.post('/documents/drafts', { name: 'Lease', text }));
  return { lawyer, document, session: await openSession(lawyer, 'review') };
}

test('research numbers its sources, and checks each citation and quotation', async () => {
  const marlow = await createAuthority(world, MARLOW);
  const session = await openSession(await createLawyer(world));
  world.model.reply = [
    '## Answer',
    '- He must “account for it in **writing**.” *Marlow v. Tenbrook Mills*, 901 U.S. 12 (1984) [1].',
    '- See also *Pruitt v. Vance*, 950 U.S. 1 (1990).',
    'It binds one “who keeps a security deposit” [1].',
    'It adds that “treble damages always follow” [1].',
  ].join('\n\n');
  const { content, headings, sources, citations, quotations, hasNoSources } = await ok(
    session.ask(DEPOSIT_QUESTION),
  );

  assert.doesNotMatch(content, /[*#]/);
  assert.deepEqual(headings, ['Answer']);
  assert.deepEqual([sources[0].number, sources[0].id, hasNoSources], [1, marlow.id, false]);
  assert.ok(lastPrompt().includes(sliceOf(marlow.text, sources[0])));
  assert.deepEqual(
    citations.map((citation) => [sliceOf(content, citation), citation.status]),
    [
      ['901 U.S. 12', 'verified'],
      ['950 U.S. 1', 'not_found'],
    ],
  );
  assert.deepEqual(
    quotations.map(({ foundIn }) => foundIn && sliceOf(marlow.text, foundIn)),
    ['who keeps a security deposit', null],
  );
});

test('a follow-up keeps its topic, and a question with no source says so and counts', async () => {
  const marlow = await createAuthority(world, MARLOW);
  const lawyer = await createLawyer(world);
  const session = await openSession(lawyer);
  await ok(session.ask(DEPOSIT_QUESTION));
  assert.equal((await ok(session.ask('Is that so?'))).sources[0].id, marlow.id);

  const { sources, hasNoSources } = await ok(session.ask('Who owns salvaged meteorites?'));
  assert.deepEqual([sources, hasNoSources, await turnsLeft(lawyer)], [[], true, 97]);
});

test('a review locates true quotations in the document and flags the rest', async () => {
  const { lawyer, session, document } = await review(`Договор аренды\n\n${NOTICE_CLAUSE}`);
  world.model.reply = 'It allows "sixty days written notice".\n\n> The tenant may leave at will.';
  await ok(session.ask({ text: 'How does it end?', documentId: document.id }));
  const { reading, quotations } = await ok(session.ask('Are you sure?'));

  assert.deepEqual([reading.documentId, reading.isWhole], [document.id, true]);
  assert.deepEqual(
    quotations.map(({ foundIn }) => foundIn && sliceOf(document.text, foundIn)),
    ['sixty days written notice', null],
  );

  const other = await openSession(await createLawyer(world), 'review');
  await refused(404, other.ask({ text: 'Read it to me.', documentId: document.id }));
  await ok(lawyer.delete(`/documents/${document.id}`));
  assert.equal((await ok(session.ask('And now?'))).reading, null);
  assert.ok(!lastPrompt().includes(NOTICE_CLAUSE));
});

test('a long document is read in the parts that the answer names', async () => {
  const { session, document } = await review(FILLER.toSpliced(300, 0, NOTICE_CLAUSE).join('\n\n'));
  const { reading } = await ok(
    session.ask({ text: 'What notice is needed to terminate?', documentId: document.id }),
  );
  const parts = reading.parts.map((part) => sliceOf(document.text, part));
  assert.equal(reading.isWhole, false);
  assert.ok(parts.some((part) => part.includes(NOTICE_CLAUSE)));
  assert.ok(parts.every((part) => lastPrompt().includes(part)));
  assert.ok(!lastPrompt().includes(FILLER[200]));
});

test('a prompt that the server finds too long is sent again at half the size', async (t) => {
  const { lawyer, session, document } = await review(FILLER.join('\n\n'));
  const { mock } = t.mock.method(world.context.model, 'complete');
  mock.mockImplementationOnce(() => Promise.reject(new ContextOverflow('Too long')));
  const { reading } = await ok(session.ask({ text: 'Summarise.', documentId: document.id }));

  const [first, second] = mock.calls.map((call) => call.arguments[0].messages.at(-1).content);
  assert.ok(second.length < first.length / 2);
  assert.ok(reading.parts.every((part) => second.includes(sliceOf(document.text, part))));
  assert.equal(await turnsLeft(lawyer), 99);
});

test('without a model server a turn is unavailable, and is not counted', async (t) => {
  t.mock.method(world.context.model, 'complete', createModelClient({}).complete);
  const lawyer = await createLawyer(world);
  await refused(503, (await openSession(lawyer)).ask(DEPOSIT_QUESTION));
  assert.equal(await turnsLeft(lawyer), 100);
});

test('every missing fact of every type is a blank, even where the model drops it', async () => {
  const session = await openSession(await createLawyer(world), 'draft');
  world.model.reply = 'A draft that names nobody.';
  for (const type of Object.keys(DRAFT_TYPES)) {
    const [given, ...missing] = fieldsOf(type);
    const facts = { [given.name]: 'Zoë Núñez' };
    const { content } = await ok(session.ask({ draft: { type, facts } }));
    assert.ok(lastPrompt().includes(`${given.label}: Zoë Núñez`));
    assert.deepEqual(
      findBlanks(content).map((blank) => sliceOf(content, blank)),
      missing.map(({ label }) => `[${label.toUpperCase()}]`),
    );
  }
});

test('an edit is cite-checked without a turn, and is what the next revision starts from', async () => {
  await createAuthority(world, MARLOW);
  const lawyer = await createLawyer(world);
  const session = await openSession(lawyer, 'draft');
  const facts = { client: 'ООО «Ромашка»', question: DEPOSIT_QUESTION };
  const draft = await ok(session.ask({ draft: { type: 'legal-memo', facts } }));
  assert.equal(draft.sources[0].citation, MARLOW.citation);
  const stored = await ok(lawyer.get(session.path));
  assert.deepEqual(
    [stored.title, stored.draft.facts.question],
    ['Legal memo: ООО «Ромашка»', DEPOSIT_QUESTION],
  );

  const content = 'We rely on Quill v. Harbor Bank, 901 U.S. 12.';
  const edited = await ok(lawyer.patch(`/assistant/turns/${draft.id}`, { content }));
  assert.deepEqual([edited.isEdited, edited.citations[0].status], [true, 'name_mismatch']);
  assert.equal(await turnsLeft(lawyer), 99);

  await ok(session.ask('Make it firmer.'));
  assert.ok(lastPrompt().includes(content));
  const research = await ok(session.ask({ mode: 'research', text: DEPOSIT_QUESTION }));
  await refused(409, lawyer.patch(`/assistant/turns/${research.id}`, { content }));
});
