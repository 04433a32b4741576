import { asApiError, ApiError, badInput, notFound, tooLarge } from '../utils/errors.js';

export function answerUnknownRoute() {
  throw notFound('There is nothing at this address.');
}

/** Express and its body parser mark a caller's faults with a 4xx status. */
function explain(error) {
  if (error instanceof ApiError || !(error.status < 500)) return asApiError(error);
  if (error.status === 413) return tooLarge('The request is larger than 1 MB.');
  if (error.type === 'entity.parse.failed') return badInput('The request is not valid JSON.');
  return badInput('The request could not be read.');
}

export function answerError(error, req, res, _next) {
  const answer = explain(error);
  if (answer.status >= 500) req.context.log.failure('A request failed', answer);
  if (res.headersSent) res.destroy();
  else res.status(answer.status).json(answer);
}
