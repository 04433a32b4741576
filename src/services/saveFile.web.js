import { MINUTE } from '../../common/time.js';

export const saveDownload = ({ url, name }) =>
  Object.assign(document.createElement('a'), { href: url, download: name }).click();

// A browser keeps no copy besides the download itself.
export const wipeCachedFiles = () => {};

export function saveFile({ bytes, name, mimeType }) {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  saveDownload({ url, name });
  setTimeout(() => URL.revokeObjectURL(url), MINUTE);
}
