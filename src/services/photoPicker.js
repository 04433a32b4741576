import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

/** The chosen picture in the form that `uploadFile` takes, or null when none is chosen. */
export async function pickPhoto(options) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: 0.9,
    // Makes an iPhone hand over a JPEG in place of a HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    ...options,
  });
  if (!assets?.length) return null;
  const [{ file, uri, fileName, fileSize, mimeType }] = assets;
  return {
    file,
    uri,
    name: fileName ?? 'photo.jpg',
    size: fileSize,
    mimeType: mimeType ?? 'image/jpeg',
  };
}
