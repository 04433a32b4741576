import { AxiosError } from 'axios';
import { match } from 'path-to-regexp';

export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.reply = { status, data: { error: { code, message, fields } } };
  }
}

export const onePage = (items) => ({ items, next: null });

/**
 * An axios adapter that answers from memory. `routes` maps "GET /lawyers/:id" to a function of
 * `{params, query, body}`, which returns the reply's body or throws a Refusal.
 */
export const inMemoryApi = (routes) => async (config) => {
  const request = `${config.method.toUpperCase()} ${config.url}`;
  try {
    for (const [pattern, answer] of Object.entries(routes)) {
      const found = match(pattern)(request);
      if (!found) continue;
      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const data = await answer({ params: found.params, query: config.params, body });
      return { status: 200, data: JSON.stringify(data), config };
    }
    throw new Refusal(404, 'not_found', `The stand-in has no route for ${request}`);
  } catch (error) {
    throw new AxiosError(
      error.message,
      undefined,
      config,
      null,
      error.reply && { ...error.reply, config },
    );
  }
};
