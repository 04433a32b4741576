import { Router } from 'express';
import { id } from '../../common/schemas/fields.js';
import { answerUnknownRoute } from '../middleware/errors.js';

const idSchema = id();

/** A router on which an `:id` that is not a UUID is simply absent. */
export const createRouter = () =>
  Router().param('id', (req, res, next, value) => {
    req.params.id = idSchema.safeParse(value).data ?? answerUnknownRoute();
    next();
  });
