import { fileNameFor } from '../../common/documents.js';
import {
  documentChangesSchema,
  exportSchema,
  passageSearchSchema,
  savedDraftSchema,
} from '../../common/schemas/documents.js';
import { pageSchema } from '../../common/schemas/fields.js';
import { attachmentNameSchema } from '../../common/schemas/messages.js';
import { exportDraft } from '../services/documents/conversionService.js';
import * as documents from '../services/documents/documentService.js';
import { parse, parseSearch } from '../utils/input.js';

const sendFile = (res, { name, format, bytes }) =>
  res.attachment(fileNameFor(name, format)).send(bytes);

export async function upload({ context, user, file }, res) {
  const name = parse(attachmentNameSchema, { file: file.originalname }).file;
  res.status(201).json(await documents.uploadDocument(context, user, name, file.buffer));
}

export async function saveDraft({ context, user, body }, res) {
  res.status(201).json(await documents.saveDraft(context, user, parse(savedDraftSchema, body)));
}

export async function exportFile({ body }, res) {
  const draft = parse(exportSchema, body);
  sendFile(res, { ...draft, bytes: await exportDraft(draft) });
}

export async function list({ context, user, query }, res) {
  res.json(await documents.listDocuments(context, user, parse(pageSchema, query)));
}

export async function show({ context, user, params }, res) {
  res.json(await documents.readDocument(context, user, params.id));
}

export async function download({ context, user, params }, res) {
  sendFile(res, await documents.readUploadedFile(context, user, params.id));
}

export async function update({ context, user, params, body }, res) {
  const changes = parse(documentChangesSchema, body);
  res.json(await documents.changeDocument(context, user, params.id, changes));
}

export async function remove({ context, user, params }, res) {
  await documents.removeDocument(context, user, params.id);
  res.status(204).end();
}

export async function passages(req, res) {
  const search = parseSearch(passageSearchSchema, req);
  res.json(await documents.searchDocument(req.context, req.user, req.params.id, search));
}
