import * as documents from '../controllers/documentController.js';
import { verifiedLawyers } from '../middleware/access.js';
import { readJson } from '../middleware/json.js';
import { queued } from '../middleware/queue.js';
import { limit } from '../middleware/rateLimit.js';
import { oneFile } from '../middleware/upload.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post(
  '/documents',
  verifiedLawyers,
  limit('documents'),
  queued('conversions', oneFile, documents.upload),
);
router.post(
  '/documents/drafts',
  verifiedLawyers,
  limit('documents'),
  readJson,
  documents.saveDraft,
);
router.post(
  '/documents/export',
  verifiedLawyers,
  limit('documents'),
  queued('conversions', readJson, documents.exportFile),
);
router.get('/documents', verifiedLawyers, documents.list);
router.get('/documents/:id', verifiedLawyers, documents.show);
router.patch('/documents/:id', verifiedLawyers, readJson, documents.update);
router.delete('/documents/:id', verifiedLawyers, documents.remove);
router.get('/documents/:id/file', verifiedLawyers, queued('downloads', documents.download));
router.addSearch(
  '/documents/:id/passages',
  verifiedLawyers,
  queued('searches', readJson, documents.passages),
);

export default router;
