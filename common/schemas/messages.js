import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.js';
import {
  filter,
  id,
  line,
  numberFilter,
  pageSchema,
  paragraphs,
  refuse,
  serialNumber,
} from './fields.js';

const WRITE_SOMETHING = 'Write a message.';

export const ATTACHMENT_ADVICE = 'Attach a PDF, or a JPEG, PNG or WebP picture.';

const messageId = id('Give the message a UUID.');

export const sequenceNumber = serialNumber("Give a message's sequence number.");

export const conversationSchema = z.object({ conversationId: id('Name a conversation.') });

export const messageRequestSchema = z.object({
  lawyerId: id('Choose a lawyer.'),
  id: messageId,
  body: paragraphs(TEXT_LIMITS.message, WRITE_SOMETHING),
});

export const messageBody = paragraphs(TEXT_LIMITS.message);

export const messageSchema = conversationSchema
  .extend({
    id: messageId,
    body: filter(messageBody),
    attachmentId: filter(id('Attach the file again.')),
  })
  .superRefine(({ body, attachmentId }, issues) => {
    if (!body && !attachmentId) refuse(issues, ['body'], WRITE_SOMETHING);
  });

export const readMarkSchema = conversationSchema.extend({ messageId: id('Name a message.') });

export const conversationListSchema = pageSchema.extend({
  box: filter(z.enum(['main', 'requests'], 'Choose "main" or "requests".')),
  personId: filter(id('Name a person.')),
});

export const messageListSchema = pageSchema.extend({ before: numberFilter(sequenceNumber) });

export const attachmentNameSchema = z.object({
  file: line(TEXT_LIMITS.attachmentName, 'Give the file a name.'),
});
