import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const SHARED_FOLDER = 'shared';
// Expo's pickers keep a copy here of every file that was chosen for upload.
const PICKER_FOLDERS = ['DocumentPicker', 'ImagePicker'];

/** Writes bytes to the app's cache, for the system's share and print sheets. Gives the URI. */
export function writeCachedFile({ bytes, name }) {
  const file = new File(Paths.cache, SHARED_FOLDER, name.replace(/[/\\]/g, '-'));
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
  // Cached portraits would tell which lawyers the account looked at.
  Image.clearDiskCache();
  for (const name of [SHARED_FOLDER, ...PICKER_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
