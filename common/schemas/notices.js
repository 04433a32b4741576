import { z } from 'zod';
import { id, trueOrFalse } from './fields.js';

export const NOTICE_TOPICS = ['appointments', 'reminders', 'messages', 'community', 'account'];

export const readNoticesSchema = z.object({
  subjectId: id('Give the id of what was opened.').optional(),
});

export const noticeSettingSchema = z.object({
  channel: z.enum(['mail', 'push'], 'Choose mail or push.'),
  topic: z.enum(NOTICE_TOPICS, `Choose one of ${NOTICE_TOPICS.join(', ')}.`),
  isOn: trueOrFalse,
});

const TOKEN_MESSAGE = "Give the device's own push token, or null if push is denied.";

export const phoneSchema = z.object({
  platform: z.enum(['ios', 'android'], 'Choose ios or android.'),
  pushToken: z
    .string(TOKEN_MESSAGE)
    .regex(/^[\w:-]{20,2000}$/, TOKEN_MESSAGE)
    .nullable(),
});
