import * as citeCheck from '../controllers/citeCheckController.js';
import { verifiedLawyers } from '../middleware/access.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post('/library/cite-check', verifiedLawyers, citeCheck.check);

export default router;
