import * as account from '../controllers/accountController.js';
import * as leaving from '../controllers/leavingController.js';
import { signedIn } from '../middleware/access.js';
import { queued } from '../middleware/queue.js';
import { limit } from '../middleware/rateLimit.js';
import { oneFile } from '../middleware/upload.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/me', signedIn, account.show);
router.patch('/me', signedIn, account.update);
router.delete('/me', signedIn, leaving.remove);
router.get('/me/deletion', signedIn, leaving.preview);
router.post('/me/exports', signedIn, limit('exports'), leaving.exportLink);
router.get('/exports/:token', queued('downloads', leaving.download));
router.put(
  '/me/photo',
  signedIn,
  limit('photos'),
  queued('uploads', oneFile, account.replacePhoto),
);
router.delete('/me/photo', signedIn, account.deletePhoto);
router.get('/photos/:id', account.showPhoto);
router.addSearch('/time-zones', signedIn, account.timeZones);

export default router;
