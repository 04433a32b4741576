import * as appointments from '../controllers/appointmentController.js';
import { clients, clientsAndLawyers, lawyers } from '../middleware/access.js';
import { queued } from '../middleware/queue.js';
import { limit } from '../middleware/rateLimit.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post('/appointments', clients, limit('bookings'), appointments.book);
router.get('/appointments', clientsAndLawyers, appointments.list);
router.get('/appointments/:id', clientsAndLawyers, appointments.show);
router.post('/appointments/:id/accept', lawyers, appointments.accept);
router.post('/appointments/:id/decline', lawyers, appointments.decline);
router.post('/appointments/:id/cancel', clientsAndLawyers, appointments.cancel);
router.post('/appointments/:id/complete', lawyers, appointments.complete);
router.post('/appointments/:id/no-show', lawyers, appointments.noShow);
router.post('/appointments/:id/dispute', clients, appointments.dispute);
router.post('/appointments/:id/review', clients, appointments.review);
router.get(
  '/appointments/:id/alternatives',
  clients,
  queued('searches', appointments.alternatives),
);

router.get(
  '/appointments/:id/conflict-matches',
  lawyers,
  queued('searches', appointments.conflictMatches),
);
router.post('/appointments/:id/clear', lawyers, appointments.clear);
router.post('/appointments/:id/decline-conflict', lawyers, appointments.declineConflict);

router.get('/appointments/:id/slots', clientsAndLawyers, appointments.moveSlots);
router.post(
  '/appointments/:id/propose-move',
  clientsAndLawyers,
  limit('proposals'),
  appointments.proposeMove,
);
router.post('/appointments/:id/accept-move', clientsAndLawyers, appointments.acceptMove);
router.post('/appointments/:id/decline-move', clientsAndLawyers, appointments.declineMove);
router.post('/appointments/:id/withdraw-move', clientsAndLawyers, appointments.withdrawMove);

export default router;
