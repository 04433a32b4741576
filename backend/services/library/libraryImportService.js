import { createHash, randomUUID } from 'node:crypto';
import * as index from '../../queries/library/libraryIndex.js';
import { sumOf } from '../../utils/sums.js';
import { terms } from '../../utils/terms.js';
import { inTransaction } from '../../utils/transaction.js';
import { citationKey } from '../citations/citationKey.js';
import { nameTerms } from './libraryQuery.js';
import { cutPassages } from './passages.js';
import { addUse, decodePostings, encodePostings } from './postings.js';

const BATCH = { characters: 8_000_000, records: 5000 };
const TITLE_REPEATS = 3;

/** Takes the authorities out of the library, and their passages out of every term's postings. */
async function remove(db, authorities) {
  for (const segment of new Set(authorities.map((authority) => authority.segment))) {
    const gone = new Set(
      authorities
        .filter((authority) => authority.segment === segment)
        .flatMap(({ firstPassage, passageCount: length }) =>
          Array.from({ length }, (_, place) => firstPassage + place),
        ),
    );
    const changes = (await index.readSegment(db, segment)).flatMap(({ term, entries }) => {
      const { ids, counts } = decodePostings(entries);
      const stays = (_, place) => !gone.has(ids[place]);
      if (ids.every(stays)) return [];
      const kept = { ids: ids.filter(stays), counts: counts.filter(stays) };
      return {
        term,
        entries: encodePostings(kept),
        passages: kept.ids.length - ids.length,
        uses: sumOf(kept.counts) - sumOf(counts),
      };
    });
    await index.deletePostings(db, segment, changes);
    await index.insertPostings(db, segment, changes);
  }
  await index.deleteAuthorities(db, authorities);
}

/** The rows that hold `records` and index them, numbering their passages from `segment`. */
function buildSegment(records, segment) {
  const rows = { authorities: [], passages: [], citations: [] };
  const postings = new Map();
  function post(term, id) {
    if (!postings.has(term)) postings.set(term, { ids: [], counts: [] });
    addUse(postings.get(term), id);
  }

  for (const record of records) {
    const firstPassage = segment + rows.passages.length;
    const passages = cutPassages(record.text, record.citationKey);
    const cited = new Map();
    for (const term of terms(`${record.title} `.repeat(TITLE_REPEATS))) post(term, firstPassage);
    passages.forEach((passage, place) => {
      const id = firstPassage + place;
      rows.passages.push({ ...passage, id, authorityId: record.id });
      for (const term of terms(passage.text)) post(term, id);
      for (const { key } of passage.mentions) cited.set(key, (cited.get(key) ?? new Set()).add(id));
    });
    for (const [key, ids] of cited) {
      rows.citations.push({ id: record.id, date: record.date, key, passageIds: [...ids] });
    }
    rows.authorities.push({
      ...record,
      nameTerms: nameTerms(record.title),
      segment,
      firstPassage,
      passageCount: passages.length,
    });
  }
  const changes = Array.from(postings, ([term, list]) => ({
    term,
    entries: encodePostings(list),
    passages: list.ids.length,
    uses: sumOf(list.counts),
  }));
  return { rows, changes };
}

function identify({ kind, title, citation, court, jurisdiction, date, text }) {
  const fields = { kind, title, citation, court, jurisdiction, date };
  const digest = createHash('sha256')
    .update(JSON.stringify(Object.values(fields)))
    .update(text);
  return { ...fields, text, citationKey: citationKey(citation), digest: digest.digest('base64') };
}

async function storeBatch({ db }, batch, counts) {
  const { nextPassage: segment } = await index.lockLibrary(db);
  const stored = await index.findByKeys(db, batch);
  const latest = new Map(stored.map((authority) => [authority.citationKey, authority]));
  const changed = new Map();
  for (const record of batch) {
    const before = changed.get(record.citationKey) ?? latest.get(record.citationKey);
    if (before?.digest === record.digest) counts.unchanged += 1;
    else {
      counts[before ? 'updated' : 'added'] += 1;
      changed.set(record.citationKey, { ...record, id: before?.id ?? randomUUID() });
    }
  }
  if (changed.size === 0) return;

  const outdated = stored.filter((authority) => changed.has(authority.citationKey));
  await remove(db, outdated);
  const { rows, changes } = buildSegment(changed.values(), segment);
  await index.insertAuthorities(db, rows);
  await index.insertPostings(db, segment, changes);
}

/**
 * Stores a stream of records a batch at a time, and gives `{added, updated, unchanged}`. One whose
 * citation is already in the library replaces that authority and keeps its id.
 */
export async function importAuthorities(context, records, onProgress) {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  let batch = [];
  let characters = 0;
  async function store() {
    await inTransaction(context, (tx) => storeBatch(tx, batch, counts));
    [batch, characters] = [[], 0];
  }
  for await (const record of records) {
    batch.push(identify(record));
    characters += record.text.length;
    if (characters < BATCH.characters && batch.length < BATCH.records) continue;
    await store();
    onProgress?.(counts);
  }
  await store();
  await index.refreshStatistics(context.db);
  return counts;
}
