import { pipeline } from 'node:stream/promises';
import { deletionSchema, EXPORT_NAME } from '../../common/schemas/accounts.js';
import { deleteAccount, previewDeletion } from '../services/accounts/deletionService.js';
import { createExportLink, openExport } from '../services/accounts/exportService.js';
import { parse } from '../utils/input.js';

export async function exportLink({ context, user }, res) {
  res.status(201).json(await createExportLink(context, user));
}

export async function download({ context, params }, res) {
  await pipeline(await openExport(context, params.token), res.attachment(EXPORT_NAME));
}

export async function preview({ context, user }, res) {
  res.json(await previewDeletion(context, user));
}

export async function remove({ context, user, query }, res) {
  res.json(await deleteAccount(context, user, parse(deletionSchema, query)));
}
