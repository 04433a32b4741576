import * as library from '../controllers/libraryController.js';
import { verifiedLawyers } from '../middleware/access.js';
import { readJson } from '../middleware/json.js';
import { queued } from '../middleware/queue.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/library', verifiedLawyers, library.summary);
router.addSearch('/library/search', verifiedLawyers, queued('searches', readJson, library.search));
router.get('/library/:id', verifiedLawyers, library.authority);
router.get('/library/:id/cites', verifiedLawyers, library.cites);
router.get('/library/:id/cited-by', verifiedLawyers, library.citedBy);

export default router;
