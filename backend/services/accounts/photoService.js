import { deletePhoto, findPhoto, insertPhoto } from '../../queries/accounts/photos.js';
import { updateUser } from '../../queries/accounts/users.js';
import { notFound } from '../../utils/errors.js';
import { requireFileType } from '../../utils/fileTypes.js';
import { IMAGE_TYPES, redrawImage } from '../../utils/images.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from './sessionService.js';

const PHOTO_PIXELS = 400;

/** An image tag sends no token, so the address is unguessable instead. */
export const photoUrl = (photoId) => (photoId ? `/api/photos/${photoId}` : null);

const replacePhoto = (context, user, jpeg) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, user);
    await deletePhoto(tx.db, user.id);
    const photo = jpeg && (await insertPhoto(tx.db, user.id, jpeg));
    await updateUser(tx.db, user.id, { photoId: photo?.id ?? null });
  });

export async function savePhoto(context, user, bytes) {
  await requireFileType(bytes, IMAGE_TYPES, 'Choose a JPEG, PNG or WebP picture.');
  const { data } = await redrawImage(bytes, (image) =>
    image
      .resize(PHOTO_PIXELS, PHOTO_PIXELS, { position: 'attention' })
      .flatten({ background: 'white' })
      .jpeg(),
  );
  await replacePhoto(context, user, data);
}

export const removePhoto = (context, user) => replacePhoto(context, user, null);

export async function getPhoto({ db }, id) {
  const photo = await findPhoto(db, id);
  if (!photo) throw notFound('This photo is no longer available.');
  return photo.jpeg;
}
