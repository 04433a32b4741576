import * as calls from '../controllers/callController.js';
import { clientsAndLawyers } from '../middleware/access.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post('/calls/:id/ticket', clientsAndLawyers, calls.issueTicket);
router.post('/calls/:id/pass', calls.redeemTicket);

export default router;
