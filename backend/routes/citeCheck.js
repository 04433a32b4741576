import * as citeCheck from '../controllers/citeCheckController.js';
import { verifiedLawyers } from '../middleware/access.js';
import { readJson } from '../middleware/json.js';
import { queued } from '../middleware/queue.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post(
  '/library/cite-check',
  verifiedLawyers,
  queued('citeChecks', readJson, citeCheck.check),
);

export default router;
