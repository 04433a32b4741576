import { once } from 'node:events';
import express from 'express';
import { startMailbox } from './mailbox.js';
import { mailboxPages } from './mailboxPages.js';
import { createModelServer, modelRoutes } from './modelServer.js';
import { paymentPages } from './paymentPages.js';
import { createPaymentService, paymentRoutes } from './paymentService.js';
import { createPushGateway, pushPages, pushRoutes } from './pushGateway.js';

/** Starts every stand-in on loopback. They speak the real protocols, to the real adapters. */
export async function startStandIns({ httpPort = 0, smtpPort = 0, paymentsToken }) {
  const app = express();
  const server = app.listen(httpPort, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const mailbox = await startMailbox(smtpPort);
  const model = createModelServer();
  const payments = createPaymentService(url);
  const pushGateway = createPushGateway();

  app.use(express.json({ limit: '10mb' }), express.urlencoded());
  app.use(mailboxPages(mailbox));
  app.use(paymentRoutes(payments, paymentsToken), paymentPages(payments));
  app.use(pushRoutes(pushGateway), pushPages(pushGateway));
  app.use(modelRoutes(model));
  app.get('/', (req, res) => res.redirect('/mail'));

  return {
    url,
    mailbox,
    model,
    payments,
    pushGateway,
    async stop() {
      server.close().closeAllConnections();
      await mailbox.stop();
    },
  };
}
