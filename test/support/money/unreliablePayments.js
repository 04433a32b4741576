import { once } from 'node:events';
import { createServer } from 'node:http';
import { basename } from 'node:path';
import { json } from 'node:stream/consumers';
import { createPaymentService } from '../../../dev/standIns/paymentService.js';

/** A card is named by the stand-in's mode for it. */
const CARDS = [...Array(12).fill('succeed'), 'checkout', 'checkout', 'refuseHold', 'refuseCapture'];

const FAULT_SHARE = 0.12;

export const FAULTS = {
  'is down': (act, res) => res.writeHead(503).end(),
  'times out': () => {},
  'acts after the time-out': (act, res) => res.once('close', () => setTimeout(act, 100)),
  'acts and loses its reply': (act, res) => act().then(() => res.destroy()),
  'acts and reports an error': (act, res) =>
    act().then(() => res.writeHead(500).end('{"status":"failed"}')),
};

/** The stand-in payment service, with a card for each booking and a chance of a fault on each call. */
export async function startUnreliablePayments({ random, count }) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const service = createPaymentService(url);
  const cards = new Map();
  const paymentIds = new Map();

  function cardOf(appointmentId) {
    if (!cards.has(appointmentId)) cards.set(appointmentId, random.pick(CARDS));
    return cards.get(appointmentId);
  }

  async function carryOut(kind, request, key) {
    const payment = service.books.get(request.paymentId);
    if (payment?.status === 'failed') return { status: 'failed' };
    const { appointmentId } = payment ?? request;
    service.mode = cardOf(appointmentId);
    const reply = await service.send(kind, request, key);
    if (kind === 'hold') paymentIds.set(appointmentId, reply.paymentId);
    if (reply.status === 'failed') count(`service refuses a ${kind}`);
    // Some services give the payment's present status, and end a hold that they could not capture.
    if (!payment || random.chance(0.5)) return reply;
    if (reply.status === 'failed' && payment.status === 'held') payment.status = 'failed';
    return { status: payment.status };
  }

  async function answer(req, res) {
    const request = await json(req).catch(() => null);
    if (!request) return;
    const act = () => carryOut(basename(req.url), request, req.headers['idempotency-key']);
    if (payments.isDown || random.chance(FAULT_SHARE)) {
      const fault = payments.isDown ? 'is down' : random.pick(Object.keys(FAULTS));
      count(`service ${fault}`);
      FAULTS[fault](act, res);
    } else {
      res.end(JSON.stringify(await act()));
    }
  }

  const payments = {
    url,
    books: service.books,
    calls: service.calls,
    isDown: false,
    cardOf,
    finishCheckout(appointmentId) {
      const paymentId = paymentIds.get(appointmentId);
      if (service.books.get(paymentId)?.status !== 'pending') return;
      const isPaid = random.chance(0.7);
      service.finishCheckout(paymentId, isPaid ? 'held' : 'failed');
      cards.set(appointmentId, isPaid ? 'succeed' : 'refuseHold');
      count(isPaid ? 'checkout paid' : 'checkout declined');
    },
    stop: () => server.close().closeAllConnections(),
  };
  return payments;
}
