import { useState } from 'react';
import { DOCUMENT_TYPES, fileNameFor } from '../../common/documents.js';
import { api, fetchBytes, uploadFile } from '../services/api';
import { pickFile } from '../services/filePicker';
import { printFile } from '../services/printFile';
import { saveFile } from '../services/saveFile';
import { useAction } from './useAction';
import { refresh, replaceResource, useList, useResource } from './useServerData';

export const documentPath = (id) => `/documents/${id}`;

export const useDocuments = () => useList('/documents');

export const useDocument = (id) => useResource(documentPath(id), { enabled: Boolean(id) });

export const usePassages = (id, q) =>
  useList(`${documentPath(id)}/passages`, { search: { q }, keepPrevious: true });

function remember(document) {
  replaceResource(documentPath(document.id), document);
  refresh('/documents');
  return document;
}

/**
 * `choose` opens the picker and uploads the file, then calls `onUploaded` with the Document.
 * `sending` is `{name, progress}` meanwhile, and a failure is kept in `error`.
 */
export function useDocumentUpload(onUploaded) {
  const [sending, setSending] = useState(null);

  async function pickAndUpload() {
    const file = await pickFile([DOCUMENT_TYPES.pdf, DOCUMENT_TYPES.docx]);
    if (!file) return;
    const onProgress = (progress) => setSending((now) => now && { ...now, progress });
    setSending({ name: file.name, progress: 0 });
    try {
      onUploaded(remember(await uploadFile('/documents', file, { onProgress })));
    } finally {
      setSending(null);
    }
  }

  const { run, error } = useAction(pickAndUpload, { showsOwnError: true });
  return { choose: run, sending, isBusy: sending !== null, error };
}

export const saveAsDocument = async (draft) => remember(await api.post('/documents/drafts', draft));

export const changeDocument = async (id, changes) =>
  remember(await api.patch(documentPath(id), changes));

export async function deleteDocument(id) {
  await api.delete(documentPath(id));
  refresh('/documents');
}

const asFile = (name, format, bytes) => ({
  bytes,
  name: fileNameFor(name, format),
  mimeType: DOCUMENT_TYPES[format],
});

async function fetchExport(draft, format) {
  const data = { ...draft, format };
  return asFile(
    draft.name,
    format,
    await fetchBytes('/documents/export', { method: 'post', data }),
  );
}

export const exportDraft = async (draft, format) => saveFile(await fetchExport(draft, format));

/** Null where the platform cannot print a file. */
export const printDraft =
  printFile && (async (draft) => printFile(await fetchExport(draft, 'pdf')));

export const downloadUpload = async ({ id, name, format }) =>
  saveFile(asFile(name, format, await fetchBytes(`${documentPath(id)}/file`)));
