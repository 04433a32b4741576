import { z } from 'zod';
import { parseAmount } from '../../common/money.js';
import { refuse } from '../../common/schemas/fields.js';

// Inputs hold text. These read it, and are then piped into the rule that the server also applies.

/** Cents, or undefined when the input is blank. */
export const typedAmount = (currency) =>
  z.string().transform((text, issues) => {
    const { cents, error } = text.trim() ? parseAmount(text, currency) : {};
    if (error) refuse(issues, [], error);
    return cents;
  });

export const readMinutes = (text) => Number(text.replace(/min\w*\.?\s*$/i, ''));

export const typedMinutes = z.string().transform(readMinutes);
