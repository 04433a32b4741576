import { randomUUID } from 'node:crypto';
import { Router } from 'express';

export const PAYMENT_MODES = {
  succeed: 'Hold at once',
  checkout: 'Ask for a card on a checkout page',
  refuseHold: 'Refuse holds',
  refuseCapture: 'Refuse captures',
  loseReply: 'Act, but lose the reply',
  down: 'Be down',
};

const STEPS = {
  capture: { from: ['held'], to: 'captured' },
  release: { from: ['held', 'pending', 'failed'], to: 'released' },
  refund: { from: ['captured'], to: 'refunded' },
};

/** A payment service with books of its own: `books` by payment id, and every call in `calls`. */
export function createPaymentService(url) {
  const replies = new Map();

  function hold(request) {
    const paymentId = `pay_${randomUUID()}`;
    const status = { checkout: 'pending', refuseHold: 'failed' }[service.mode] ?? 'held';
    const payment = { ...request, paymentId, status };
    service.books.set(paymentId, payment);
    return () => ({
      paymentId,
      status: payment.status,
      ...(payment.status === 'pending' && { checkoutUrl: `${url}/checkout/${paymentId}` }),
    });
  }

  function advance(kind, { paymentId }) {
    const { from, to } = STEPS[kind];
    // The books are in memory, so a payment from before a restart is taken on trust.
    const payment = service.books.get(paymentId) ?? { status: from[0] };
    const isRefused =
      !from.includes(payment.status) || (kind === 'capture' && service.mode === 'refuseCapture');
    if (!isRefused) payment.status = to;
    return () => ({ status: isRefused ? 'failed' : to });
  }

  const service = {
    mode: 'succeed',
    books: new Map(),
    calls: [],

    /** Repeating a key repeats no effect, and gives the present outcome. */
    async send(kind, request, key) {
      service.calls.push({ kind, request, key });
      if (!replies.has(key))
        replies.set(key, kind === 'hold' ? hold(request) : advance(kind, request));
      return replies.get(key)();
    },

    finishCheckout(paymentId, status) {
      const payment = service.books.get(paymentId);
      if (payment?.status === 'pending') payment.status = status;
    },
  };
  return service;
}

export const paymentRoutes = (service, token) =>
  Router().post(/^\/payments\/(hold|capture|release|refund)$/, async (req, res) => {
    const key = req.get('Idempotency-Key');
    if (req.get('Authorization') !== `Bearer ${token}`) return res.sendStatus(401);
    if (!key) return res.sendStatus(400);
    if (service.mode === 'down') return res.sendStatus(503);
    const reply = await service.send(req.params[0], req.body, key);
    return service.mode === 'loseReply' ? res.destroy() : res.json(reply);
  });
