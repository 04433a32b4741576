import { Router } from 'express';
import { id } from '../../common/schemas/fields.js';
import { answerUnknownRoute } from '../middleware/errors.js';

const idSchema = id();

export function createRouter() {
  const router = Router();

  // An id that is not a UUID names nothing.
  router.param('id', (req, res, next, value) => {
    req.params.id = idSchema.safeParse(value).data ?? answerUnknownRoute();
    next();
  });

  /** A search answers at `GET path` and at `POST path/query`. */
  router.addSearch = (path, ...handlers) =>
    router.get(path, ...handlers).post(`${path}/query`, ...handlers);

  return router;
}
