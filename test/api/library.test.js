import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { importAuthorities } from '../../backend/services/library/libraryImportService.js';
import { findSources } from '../../backend/services/library/librarySearchService.js';
import { createClient, createLawyer } from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { authorityRecord, createAuthority, createDepositLaw, HOLDING } from '../support/library.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

let lawyer, leading, following, statute;
beforeEach(async () => {
  if (lawyer) return;
  lawyer = await createLawyer(world);
  ({ leading, following, statute } = await createDepositLaw(world));
});

const ask = (fields) => lawyer.post('/library/search/query', fields);
const titles = (authorities) => authorities.map(({ title }) => title);
const found = async (q, filters) => titles((await ok(ask({ q, ...filters }))).items);

test('only verified lawyers reach the library', async () => {
  const others = [await createClient(world), await createLawyer(world, { verified: false })];
  for (const tail of [
    '',
    '/search?q=deposit',
    ...['', '/cites', '/cited-by'].map((end) => `/${leading.id}${end}`),
  ]) {
    await ok(lawyer.get(`/library${tail}`));
    await refused(401, world.stranger.get(`/library${tail}`));
    for (const other of others) await refused(403, other.get(`/library${tail}`));
  }
});

test('a result gives the matching passage, at its offsets in the text', async () => {
  const { items } = await ok(lawyer.get('/library/search?q=Forfeiting+by+SILENCE'));
  const [{ id, passage, start, end, excerpt }] = items;
  assert.equal(id, leading.id);
  assert.ok(passage.includes(HOLDING));
  assert.equal((await ok(lawyer.get(`/library/${id}`))).text.slice(start, end), passage);
  assert.deepEqual(
    excerpt.filter((_, index) => index % 2),
    ['Silence', 'forfeits'],
  );
});

test('a case name or citation comes first, however it is typed', async () => {
  for (const q of [
    'Núñez v. Tenbrook Mills',
    'nunez vs tenbrook',
    'nunez',
    '610 US 118',
    '610 U. S. 118, 121 (1984)',
    'Does Nunez v. Tenbrook Mills cover ordinary wear and tear?',
  ]) {
    assert.equal((await found(q))[0], leading.title, q);
  }
  assert.equal((await found('42 USC 9914(a)'))[0], statute.title);
  assert.deepEqual(await found('610 U.S. 118'), titles([leading, following]));
  assert.deepEqual(await found('610 U.S. 119'), []);
});

test('a pasted sentence finds its own opinion ahead of the authority cited for it', async () => {
  assert.deepEqual((await found(HOLDING)).slice(0, 2), titles([leading, statute]));
});

test('filters narrow by kind, jurisdiction and date', async () => {
  for (const [filters, expected] of [
    [{ kind: 'statute' }, [statute]],
    [{ jurisdiction: 'ohio' }, [following]],
    [{ to: 1984 }, [leading]],
    [{ from: '1984-06-26', to: '' }, [following]],
    [{ kind: 'statute', from: '1900' }, []],
  ]) {
    assert.deepEqual(await found('deposit', filters), titles(expected));
  }
  assert.deepEqual(await found(leading.title, { kind: 'statute' }), []);
  assert.deepEqual((await ok(lawyer.get('/library'))).jurisdictions, ['Ohio', 'US']);
});

test('odd words give a list, and a bad field is named', async () => {
  for (const q of [
    undefined,
    '',
    'the',
    '100%',
    'a & b',
    '"',
    '\\',
    '(',
    '{NULL}',
    '😀',
    '\u0000',
  ]) {
    assert.deepEqual(await found(q), [], q);
  }
  const paragraph = Array.from({ length: 600 }, (_, index) => `w${index}x`).join(' ');
  assert.deepEqual(await found(`${paragraph} silence`), [leading.title]);

  for (const [field, fields] of [
    ['q', { q: 'x'.repeat(5001) }],
    ['kind', { kind: 'treatise' }],
    ['from', { from: '1/2/84' }],
    ['to', { from: '1990', to: '1980' }],
    ['page', { page: 'nonsense' }],
  ]) {
    assert.deepEqual(Object.keys((await refused(400, ask(fields))).fields), [field]);
  }
});

test('an authority lists what it cites and what cites it, whichever was imported first', async () => {
  const { citesCount, citedByCount } = await ok(lawyer.get(`/library/${leading.id}`));
  assert.deepEqual([citesCount, citedByCount], [1, 1]);
  assert.deepEqual(titles(await allPages(lawyer, `/library/${leading.id}/cites`)), [statute.title]);
  assert.deepEqual(titles(await allPages(lawyer, `/library/${leading.id}/cited-by`)), [
    following.title,
  ]);
  for (const tail of ['', '/cites', '/cited-by']) {
    await refused(404, lawyer.get(`/library/${randomUUID()}${tail}`));
  }
});

test('the case that others cite for a point outranks them, and every list pages', async () => {
  const source = await createAuthority(world, {
    title: 'Ashgrove v. Pell',
    citation: '620 U.S. 1',
    date: '1940-01-01',
    text: 'One who sells land that is shut off from the road grants an easement with it.',
  });
  const citing = Array.from({ length: 45 }, (_, index) =>
    authorityRecord({
      title: `Owner ${index} v. Neighbor`,
      citation: `621 U.S. ${index + 1}`,
      date: index > 0 ? `${1950 + index}-01-01` : null,
      text: 'A landlocked parcel has an easement by necessity. Ashgrove v. Pell, 620 U.S. 1 (1940).',
    }),
  );
  await importAuthorities(world.context, citing);
  const survey = await createAuthority(world, {
    text: citing.map(({ citation }) => citation).join('; '),
  });

  const results = await allPages(lawyer, '/library/search?q=landlocked easement by necessity');
  assert.equal(results[0].title, source.title);
  assert.deepEqual(titles(results.slice(1)).sort(), titles(citing).sort());
  const citedBy = await allPages(lawyer, `/library/${source.id}/cited-by`);
  assert.deepEqual(titles(citedBy), titles(citing).reverse());
  const cites = await allPages(lawyer, `/library/${survey.id}/cites`);
  assert.deepEqual(titles(cites).sort(), titles(citing).sort());
});

test('research gets the passages on point, and none for a stray shared word', async () => {
  const [first] = await findSources(
    world.context,
    'Please explain: can a tenant be charged for wear and tear?',
  );
  assert.equal(first.id, following.id);
  assert.equal(following.text.slice(first.start, first.end), first.passage);
  assert.equal((await findSources(world.context, 'Summarize 610 U.S. 118'))[0].id, leading.id);

  for (const question of ['Who owns a mineral deposit on an asteroid?', 'Hello', '?']) {
    assert.deepEqual(await findSources(world.context, question), [], question);
  }
});
