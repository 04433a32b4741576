import { useRef, useState } from 'react';
import { ATTACHMENT_ADVICE } from '../../common/schemas/messages.js';
import { MINUTE } from '../../common/time.js';
import { api, fetchBytes, SERVER_URL, uploadFile } from '../services/api';
import { pickFile } from '../services/filePicker';
import { readPdf } from '../services/pdfReader';
import { pickPhoto } from '../services/photoPicker';
import { saveFile } from '../services/saveFile';
import { useAction } from './useAction';
import { serverAddress, useResource } from './useServerData';

const PICKERS = { photo: pickPhoto, file: () => pickFile(['application/pdf', 'image/*']) };

// The server judges by content. This only spares an upload that the device knows to be wrong.
const WORTH_UPLOADING = /^(image\/|application\/(pdf|octet-stream)$)/;

/** Picks a `photo` or a `file` and uploads it. `sending` is `{name, share}` while it goes. */
export function useAttachmentUpload(conversationId, onUploaded) {
  const [sending, setSending] = useState(null);
  const upload = useRef(null);

  async function attach(source) {
    const picked = await PICKERS[source]();
    if (!picked) return;
    if (picked.mimeType && !WORTH_UPLOADING.test(picked.mimeType))
      throw new Error(`“${picked.name}” cannot be attached. ${ATTACHMENT_ADVICE}`);

    upload.current = new AbortController();
    const { signal } = upload.current;
    const onProgress = (share) => signal.aborted || setSending({ name: picked.name, share });
    onProgress(0);
    try {
      const path = `/conversations/${conversationId}/attachments`;
      onUploaded(await uploadFile(path, picked, { onProgress, signal }));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setSending(null);
    }
  }

  const { run, error, isBusy } = useAction(attach, { showsOwnError: true });
  return { run, error, sending: isBusy ? sending : null, cancel: () => upload.current.abort() };
}

/** An attachment's `url` and `thumbnailUrl`, signed again well before they expire. */
export const useAttachmentLinks = ({ id }) =>
  useResource(`/attachments/${id}`, { staleTime: 10 * MINUTE });

/** One of the file's addresses, signed at this moment. */
export const signAttachment = async ({ id }, link = 'url') =>
  (await api.get(`/attachments/${id}`))[link];

/** Opens a PDF for reading. It is null where the device can only save one. */
export const readAttachment =
  readPdf &&
  ((attachment) => readPdf(() => signAttachment(attachment, 'readingUrl').then(serverAddress)));

export async function saveAttachment(attachment) {
  const bytes = await fetchBytes(await signAttachment(attachment), { baseURL: SERVER_URL });
  await saveFile({ ...attachment, bytes });
}
