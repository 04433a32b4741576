import * as verification from '../controllers/verificationController.js';
import { moderators } from '../middleware/access.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.addSearch('/moderation/lawyers', moderators, verification.queue);
router.get('/moderation/lawyers/:id', moderators, verification.show);
router.put('/moderation/lawyers/:id/status', moderators, verification.decide);

export default router;
