import { accountChangesSchema } from '../../common/schemas/accounts.js';
import { suggestionSchema } from '../../common/schemas/fields.js';
import { getAccount, updateAccount } from '../services/accounts/accountService.js';
import { getPhoto, removePhoto, savePhoto } from '../services/accounts/photoService.js';
import { suggestTimeZones } from '../services/accounts/timeZoneService.js';
import { parse, parseSearch } from '../utils/input.js';

export async function show({ context, user }, res) {
  res.json(await getAccount(context, user.id));
}

export async function update({ context, user, body }, res) {
  res.json(await updateAccount(context, user, parse(accountChangesSchema, body)));
}

export function timeZones(req, res) {
  res.json(suggestTimeZones(parseSearch(suggestionSchema, req)));
}

export async function replacePhoto({ context, user, file }, res) {
  await savePhoto(context, user, file.buffer);
  res.json(await getAccount(context, user.id));
}

export async function deletePhoto({ context, user }, res) {
  await removePhoto(context, user);
  res.json(await getAccount(context, user.id));
}

export async function showPhoto({ context, params }, res) {
  const jpeg = await getPhoto(context, params.id);
  // A new photo gets a new address.
  res.set('Cache-Control', 'private, max-age=31536000, immutable').type('jpeg').send(jpeg);
}
