import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.js';
import { countCharacters, formatCount } from '../text.js';

const WHEN_MISSING = 'Paste the text to check.';

// The text is not tidied, since the reply's offsets point into it as it was sent.
export const citeCheckSchema = z.object({
  text: z
    .string(WHEN_MISSING)
    .regex(/\S/, WHEN_MISSING)
    .refine(
      (text) => countCharacters(text) <= TEXT_LIMITS.citeCheck,
      `Check at most ${formatCount(TEXT_LIMITS.citeCheck)} characters at a time.`,
    ),
});
