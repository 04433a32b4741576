import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Writes bytes to the app's cache, for the system's share and print sheets. Gives the URI. */
export function writeCachedFile({ bytes, name }) {
  const file = new File(sharedFolder(), name.replace(/[/\\]/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** Hands a file to the person: the share sheet on a phone, a download on the web. */
export const saveFile = ({ bytes, name, mimeType }) =>
  shareAsync(writeCachedFile({ bytes, name }), { mimeType });

/** As `saveFile`, for a file that is too large to hold in memory. */
export async function saveDownload({ url, name, mimeType }) {
  const file = new File(writeCachedFile({ bytes: [], name }));
  await File.downloadFileAsync(url, file, { idempotent: true });
  await shareAsync(file.uri, { mimeType });
}

export function wipeCachedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}
