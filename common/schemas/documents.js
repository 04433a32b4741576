import { z } from 'zod';
import { DOCUMENT_TYPES, MAX_DOCUMENT_CHARACTERS, MAX_DOCUMENT_NAME } from '../documents.js';
import { TEXT_LIMITS } from '../limits.js';
import { line, pageSchema, paragraphs } from './fields.js';

export const savedDraftSchema = z.object({
  name: line(MAX_DOCUMENT_NAME, 'Give the document a name.'),
  text: paragraphs(MAX_DOCUMENT_CHARACTERS, 'The draft has no text.'),
});

export const documentChangesSchema = savedDraftSchema.partial();

export const exportSchema = savedDraftSchema.extend({
  format: z.enum(Object.keys(DOCUMENT_TYPES), 'Choose pdf, docx or txt.'),
});

export const passageSearchSchema = pageSchema.extend({
  q: line(TEXT_LIMITS.search, 'Say what to look for.'),
});
