/** A refusal whose message is fit to show. `fields` maps an input's name to its own message. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

/** Given a `field`, the message is shown beside that input. */
const refusal =
  (status, defaultCode) =>
  (message, { code = defaultCode, field, fields, cause } = {}) =>
    new ApiError(status, code, message, { fields: field ? { [field]: message } : fields, cause });

export const badInput = refusal(400, 'bad_input');
export const notSignedIn = refusal(401, 'not_signed_in');
export const paymentRefused = refusal(402, 'payment_refused');
export const forbidden = refusal(403, 'forbidden');
export const notFound = refusal(404, 'not_found');
export const conflict = refusal(409, 'conflict');
export const tooLarge = refusal(413, 'too_large');
export const wrongFileType = refusal(415, 'wrong_file_type');
export const unreadableFile = refusal(422, 'unreadable_file');
export const limitReached = refusal(429, 'limit_reached');
export const unavailable = refusal(503, 'unavailable');

export const badField = (field, message, code) => badInput(message, { code, field });

/** Gives a function that passes a row on, or answers 404 with `message` when there is none. */
export const orNotFound = (message) => (row) => {
  if (!row) throw notFound(message);
  return row;
};

/** Races that only the database can settle, by the constraint that the loser breaks. */
const LOST_RACES = {
  account_exists: () => conflict('This account has just been deleted.'),
  paid_out_is_final: () => conflict('This fee has already been paid out to the lawyer.'),
};

/** What the caller is told about any error. An unexpected one keeps its details for the log. */
export function asApiError(error) {
  if (error instanceof ApiError) return error;
  return (
    LOST_RACES[error.constraint]?.() ??
    new ApiError(500, 'internal', 'Something went wrong on our side. Try again.', { cause: error })
  );
}
