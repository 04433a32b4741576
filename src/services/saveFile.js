import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes bytes to the app's cache, for the system's share and print sheets. Gives the URI. */
export function writeCachedFile({ bytes, name }) {
  const file = new File(Paths.cache, 'shared', name.replace(/[/\\]/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** Hands a file to the person: the share sheet on a phone, a download on the web. */
export const saveFile = ({ bytes, name, mimeType }) =>
  shareAsync(writeCachedFile({ bytes, name }), { mimeType });
