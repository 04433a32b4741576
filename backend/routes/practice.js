import * as practice from '../controllers/practiceController.js';
import { lawyers } from '../middleware/access.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.put('/me/lawyer-profile', lawyers, practice.saveProfile);
router.put('/me/conflict-check', lawyers, practice.saveConflictCheck);
router.get('/me/availability', lawyers, practice.showAvailability);
router.put('/me/availability', lawyers, practice.replaceAvailability);
router.get('/me/reviews', lawyers, practice.reviews);
router.get('/me/payouts', lawyers, practice.payouts);
router.get('/me/payouts/payments', lawyers, practice.payments);
router.get('/me/payouts/history', lawyers, practice.payoutHistory);
router.put('/me/payouts/account', lawyers, practice.savePayoutAccount);

export default router;
