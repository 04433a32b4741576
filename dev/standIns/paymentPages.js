import { Router } from 'express';
import { formatMoney } from '../../common/money.js';
import { modeForm, page } from './page.js';
import { PAYMENT_MODES } from './paymentService.js';

const amountOf = ({ amountCents, currency }) => formatMoney(amountCents, currency);

function booksPage({ mode, books }) {
  const rows = [...books.values()]
    .reverse()
    .map(
      (payment) =>
        `<tr><td>${payment.paymentId.slice(0, 12)}<td>${amountOf(payment)}<td>${payment.status}`,
    );
  return page(
    'Payments',
    `<section><h2>Behaviour</h2>${modeForm('/payments/mode', PAYMENT_MODES, mode)}</section>
<section><h2>Books</h2><table><tr><th>Payment<th>Amount<th>Status${rows.join('')}</table></section>`,
  );
}

const checkoutForm = (payment) => `<form method="post">
<h2>${amountOf(payment)}</h2>
<p>A real payment service would ask for a card here.</p>
<button name="status" value="held">Approve the card</button>
<button name="status" value="failed">Decline the card</button>
</form>`;

export const paymentPages = (service) =>
  Router()
    .get('/payments', (req, res) => res.send(booksPage(service)))
    .post('/payments/mode', (req, res) => {
      service.mode = req.body.mode;
      res.redirect('/payments');
    })
    .get('/checkout/:id', (req, res) => {
      const payment = service.books.get(req.params.id);
      const body =
        payment?.status === 'pending'
          ? checkoutForm(payment)
          : 'This checkout is finished. Go back to Counselhall.';
      res.send(page('Checkout', `<section>${body}</section>`));
    })
    .post('/checkout/:id', (req, res) => {
      service.finishCheckout(req.params.id, req.body.status);
      res.redirect(req.path);
    });
