import * as account from '../controllers/accountController.js';
import { signedIn } from '../middleware/access.js';
import { limit } from '../middleware/rateLimit.js';
import { oneFile } from '../middleware/upload.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/me', signedIn, account.show);
router.patch('/me', signedIn, account.update);
router.put('/me/photo', signedIn, limit('photos'), oneFile, account.replacePhoto);
router.delete('/me/photo', signedIn, account.deletePhoto);
router.get('/photos/:id', account.showPhoto);
router.addSearch('/time-zones', signedIn, account.timeZones);

export default router;
