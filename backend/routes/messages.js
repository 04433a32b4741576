import * as messages from '../controllers/messageController.js';
import { clientsAndLawyers } from '../middleware/access.js';
import { queued } from '../middleware/queue.js';
import { limit } from '../middleware/rateLimit.js';
import { oneFile } from '../middleware/upload.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/conversations', clientsAndLawyers, messages.list);
router.get('/conversations/counts', clientsAndLawyers, messages.counts);
router.get('/conversations/:id', clientsAndLawyers, messages.show);
router.get('/conversations/:id/messages', clientsAndLawyers, messages.thread);
router.put('/conversations/:id/block', clientsAndLawyers, messages.setBlock);
router.delete('/conversations/:id/block', clientsAndLawyers, messages.setBlock);
router.post(
  '/conversations/:id/attachments',
  clientsAndLawyers,
  limit('attachments'),
  queued('uploads', oneFile, messages.attach),
);
router.get('/attachments/:id', clientsAndLawyers, messages.showAttachment);

const downloadInTurn = queued('downloads', messages.download);
// A thread's thumbnails are small, and must not wait behind whole files.
router.get('/attachments/:id/:part', (req, res) =>
  (req.params.part === 'thumbnail' ? messages.download : downloadInTurn)(req, res),
);

export default router;
