import { api, uploadFile } from '../services/api';
import { pickPhoto } from '../services/photoPicker';
import { updateUser } from '../stores/sessionStore';
import { useAction } from './useAction';

async function uploadPhoto() {
  const photo = await pickPhoto({ allowsEditing: true, aspect: [1, 1] });
  if (!photo) return;
  updateUser(await uploadFile('/me/photo', photo, { method: 'put' }));
}

const removePhoto = async () => updateUser(await api.delete('/me/photo'));

export function usePhoto() {
  const { run, isBusy, error } = useAction((change) => change(), { showsOwnError: true });
  return { isBusy, error, choose: () => run(uploadPhoto), remove: () => run(removePhoto) };
}
