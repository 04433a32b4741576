import * as moderation from '../controllers/moderationController.js';
import { moderators } from '../middleware/access.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/moderation/audit-log', moderators, moderation.auditLog);
router.get('/moderation/payments', moderators, moderation.payments);
router.get('/moderation/payments/:id', moderators, moderation.payment);
router.post('/moderation/payments/:id/retry', moderators, moderation.retry);
router.post('/moderation/payments/:id/refund', moderators, moderation.refund);
router.post('/moderation/payments/:id/dismiss', moderators, moderation.dismiss);
router.get('/moderation/balances', moderators, moderation.balances);
router.get('/moderation/balances.csv', moderators, moderation.balanceSheet);
router.get('/moderation/balances/:id', moderators, moderation.balance);
router.get('/moderation/balances/:id/payouts', moderators, moderation.payouts);
router.post('/moderation/balances/:id/payouts', moderators, moderation.payOut);

export default router;
