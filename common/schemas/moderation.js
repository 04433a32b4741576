import { z } from 'zod';
import { AUDIT_ACTIONS } from '../audit.js';
import { filter, id, optionalReasonSchema, pageSchema, revision } from './fields.js';

export const auditSearchSchema = pageSchema.extend({
  topic: filter(z.enum(Object.keys(AUDIT_ACTIONS), 'Choose a topic from the list.')),
  moderatorId: filter(id('Choose a moderator from the log.')),
  targetId: filter(id('Choose a subject from the log.')),
});

const AMOUNT_MESSAGE = 'Enter the amount that was sent.';

export const payoutSchema = optionalReasonSchema.extend({
  amountCents: z.int(AMOUNT_MESSAGE).min(1, AMOUNT_MESSAGE),
  number: revision.unwrap(),
});
