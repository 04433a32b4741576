import { z } from 'zod';
import { DRAFT_TYPES } from '../draftTypes.js';
import { fieldsOf } from '../drafts.js';
import { TEXT_LIMITS } from '../limits.js';
import { filter, id, line, paragraphs, refuse, trueOrFalse } from './fields.js';

const NO_QUESTION = 'Write your question.';

const mode = z.enum(['research', 'review', 'draft'], 'Choose research, review or draft.');

export const newSessionSchema = z.object({ mode });

export const sessionTitleSchema = z.object({
  title: line(TEXT_LIMITS.sessionTitle, 'Enter a title.'),
});

export const questionSchema = z.object({
  text: paragraphs(TEXT_LIMITS.assistantQuestion, NO_QUESTION),
});

export const editedDraftSchema = z.object({
  content: paragraphs(TEXT_LIMITS.assistantAnswer, 'A draft cannot be empty.'),
});

/** Every fact is optional, since a missing one becomes a blank. */
export const factsSchema = (type) =>
  z.strictObject(
    Object.fromEntries(
      fieldsOf(type).map(({ name, isLong }) => [
        name,
        (isLong ? paragraphs(TEXT_LIMITS.longFact) : line(TEXT_LIMITS.shortFact)).default(''),
      ]),
    ),
    'Give only the facts that this document type asks for.',
  );

const draftSchema = z.discriminatedUnion(
  'type',
  Object.keys(DRAFT_TYPES).map((type) =>
    z.object({ type: z.literal(type), facts: factsSchema(type) }),
  ),
  'Choose a document type from the list.',
);

/** A turn is either typed `text` or the answers of a `draft` form. */
export const turnSchema = z
  .object({
    mode: filter(mode),
    text: filter(questionSchema.shape.text),
    documentId: filter(id('Choose one of your documents.')),
    draft: filter(draftSchema),
    wait: trueOrFalse.default(true),
  })
  .superRefine(({ text, draft }, issues) => {
    if (!text && !draft) refuse(issues, ['text'], NO_QUESTION);
    if (text && draft) refuse(issues, ['text'], 'Send either text or the facts of a draft.');
  });
