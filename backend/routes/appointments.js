import * as appointments from '../controllers/appointmentController.js';
import { clients, clientsAndLawyers, lawyers } from '../middleware/access.js';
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

export default router;
