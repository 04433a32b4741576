import * as documents from '../controllers/documentController.js';
import { verifiedLawyers } from '../middleware/access.js';
import { limit } from '../middleware/rateLimit.js';
import { oneFile } from '../middleware/upload.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post('/documents', verifiedLawyers, limit('documents'), oneFile, documents.upload);
router.post('/documents/drafts', verifiedLawyers, limit('documents'), documents.saveDraft);
router.post('/documents/export', verifiedLawyers, limit('documents'), documents.exportFile);
router.get('/documents', verifiedLawyers, documents.list);
router.get('/documents/:id', verifiedLawyers, documents.show);
router.patch('/documents/:id', verifiedLawyers, documents.update);
router.delete('/documents/:id', verifiedLawyers, documents.remove);
router.get('/documents/:id/file', verifiedLawyers, documents.download);
router.addSearch('/documents/:id/passages', verifiedLawyers, documents.passages);

export default router;
