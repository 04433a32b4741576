import { getDocumentAsync } from 'expo-document-picker';

/** The chosen file in the form that `uploadFile` takes, or null when none is chosen. */
export async function pickFile(mediaTypes) {
  const { assets } = await getDocumentAsync({ type: mediaTypes, base64: false });
  return assets?.[0] ?? null;
}
