import { deleteSaved, findSaved, insertSaved } from '../../queries/lawyers/savedLawyers.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { requireListedLawyer } from '../lawyers/profileService.js';
import { loadCards } from './cardService.js';

export async function saveLawyer(context, client, lawyerId) {
  await requireListedLawyer(context, lawyerId);
  await insertSaved(context.db, { clientId: client.id, lawyerId, createdAt: context.clock.now() });
}

export const unsaveLawyer = ({ db }, client, lawyerId) => deleteSaved(db, client.id, lawyerId);

/** Newest first. A lawyer who leaves the directory is left out until they return. */
export async function listSavedLawyers(context, client, { page }) {
  const rows = await findSaved(context.db, client.id, readCursor(page));
  const { items: ids, next } = toPage(
    rows,
    ({ createdAt, id }) => [createdAt, id],
    ({ id }) => id,
  );
  const cards = await loadCards(context, client, ids);
  return { items: ids.flatMap((id) => cards.get(id) ?? []), next };
}
