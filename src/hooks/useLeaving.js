import { EXPORT_NAME } from '../../common/schemas/accounts.js';
import { api } from '../services/api';
import { saveDownload } from '../services/saveFile';
import { leaveAfter } from '../stores/sessionStore';
import { refresh, serverAddress, useResource } from './useServerData';

const PREVIEW = '/me/deletion';

export async function downloadMyData() {
  const { url } = await api.post('/me/exports');
  await saveDownload({ url: serverAddress(url), name: EXPORT_NAME, mimeType: 'application/zip' });
}

export const useDeletionPreview = () => useResource(PREVIEW, { gcTime: 0, staleTime: 0 });

export const deleteAccount = ({ unrefundedCents }) =>
  leaveAfter(() => api.delete('/me', { params: { unrefundedCents } })).catch((error) => {
    refresh(PREVIEW);
    throw error;
  });
