import { z } from 'zod';
import { SECOND } from '../../common/time.js';

export const PAYMENT_TIMEOUT = 10 * SECOND;

const paymentId = z.string().min(1);
const outcome = (status, fields) => z.object({ status: z.literal(status), ...fields });

// A repeated key gives the payment's present status, which may be another call's doing.
const ENDED = ['failed', 'released', 'refunded'];
const settled = outcome(['captured', ...ENDED]);

const REPLIES = {
  hold: z.union([
    outcome('held', { paymentId }),
    outcome('pending', { paymentId, checkoutUrl: z.url({ protocol: /^https?$/ }).nullish() }),
    outcome(ENDED),
  ]),
  capture: settled,
  release: settled,
  refund: settled,
};

export function createPaymentClient({ PAYMENTS_URL, PAYMENTS_TOKEN }, timeout = PAYMENT_TIMEOUT) {
  return {
    timeout,
    /** Resolves with the service's outcome. A rejection means that the outcome is unknown. */
    async send(kind, request, idempotencyKey) {
      const response = await fetch(`${PAYMENTS_URL}/payments/${kind}`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${PAYMENTS_TOKEN}`,
          'Content-Type': 'application/json',
          'Idempotency-Key': idempotencyKey,
        },
        body: JSON.stringify(request),
        redirect: 'error',
        signal: AbortSignal.timeout(timeout),
      });
      const reply = REPLIES[kind].safeParse(await response.json().catch(() => null));
      if (reply.success && (response.ok || response.status === 402)) return reply.data;
      throw new Error(
        `The payment service answered ${kind} with ${response.status} and no outcome`,
      );
    },
  };
}
