import express from 'express';
import { formatCount } from '../../common/text.js';
import { badInput, tooLarge } from '../utils/errors.js';
import { countValues } from '../utils/jsonSize.js';

const MAX_VALUES = 25_000;

export const readJson = express.json({
  limit: '1mb',
  // Otherwise a kilobyte on the wire could cost us a megabyte.
  inflate: false,
  verify(req, res, bytes, charset) {
    if (charset !== 'utf-8') throw badInput('Send JSON as UTF-8.');
    if (bytes.length > MAX_VALUES && countValues(String(bytes)) > MAX_VALUES)
      throw tooLarge(`The request has more than ${formatCount(MAX_VALUES)} values.`);
  },
});
