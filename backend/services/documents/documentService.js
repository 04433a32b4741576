import { z } from 'zod';
import {
  deleteDocument,
  findDocument,
  findDocuments,
  findUploadedFile,
  insertDocument,
  updateDocument,
} from '../../queries/assistant/documents.js';
import { conflict, orNotFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from '../accounts/sessionService.js';
import { extractText } from './conversionService.js';
import { findPassages } from './passageSearch.js';

const found = orNotFound('This document is no longer available.');

const documentView = ({ cipher }, { name, text, ...document }) => ({
  ...document,
  name: cipher.open(name),
  ...(text && { text: cipher.open(text) }),
});

const storeDocument = (context, lawyer, { name, text, file, ...details }) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, lawyer);
    const now = tx.clock.now();
    const stored = await insertDocument(tx.db, {
      ...details,
      ownerId: lawyer.id,
      name: tx.cipher.seal(name),
      text: tx.cipher.seal(text),
      file: file && (await tx.cipher.sealFile(file)),
      sizeBytes: Buffer.byteLength(file ?? text),
      createdAt: now,
      updatedAt: now,
    });
    return documentView(tx, stored);
  });

export async function uploadDocument(context, lawyer, name, file) {
  const reading = await extractText(file);
  return storeDocument(context, lawyer, { ...reading, kind: 'upload', name, file });
}

export const saveDraft = (context, lawyer, draft) =>
  storeDocument(context, lawyer, { ...draft, kind: 'draft' });

/** The lawyer's own document with its `text`, `truncated` and `notices`, or a 404. */
export const readDocument = async (context, lawyer, id) =>
  documentView(context, found(await findDocument(context.db, lawyer.id, id)));

export async function readUploadedFile({ db, cipher }, lawyer, id) {
  const { name, format, file } = found(await findUploadedFile(db, lawyer.id, id));
  return { name: cipher.open(name), format, bytes: cipher.openBytes(file) };
}

export async function listDocuments(context, lawyer, { page }) {
  return toPage(
    await findDocuments(context.db, lawyer.id, readCursor(page)),
    ({ createdAt, id }) => [createdAt, id],
    (row) => documentView(context, row),
  );
}

export async function changeDocument(context, lawyer, id, { name, text }) {
  const { db, cipher, clock } = context;
  const { kind } = await readDocument(context, lawyer, id);
  if (text && kind !== 'draft') throw conflict('An uploaded document can be renamed, not edited.');
  const changed = await updateDocument(db, lawyer.id, id, {
    name: name && cipher.seal(name),
    text: text && cipher.seal(text),
    sizeBytes: text && Buffer.byteLength(text),
    updatedAt: clock.now(),
  });
  return documentView(context, found(changed));
}

export async function removeDocument({ db }, lawyer, id) {
  found(await deleteDocument(db, lawyer.id, id));
}

export async function searchDocument(context, lawyer, id, { q, page }) {
  const seen = readCursor(page, z.int().min(0)) ?? 0;
  const { text } = await readDocument(context, lawyer, id);
  const passages = findPassages(text, q);
  return toPage(passages.slice(seen), (last) => passages.indexOf(last) + 1);
}
