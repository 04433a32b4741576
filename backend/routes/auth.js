import * as auth from '../controllers/authController.js';
import { signedIn } from '../middleware/access.js';
import { limit } from '../middleware/rateLimit.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post('/auth/request', limit('codesPerCaller'), limit('codesPerAddress'), auth.requestCode);
router.post(
  '/auth/verify',
  limit('wrongCodesPerCaller'),
  limit('wrongCodesPerAddress'),
  auth.verifyCode,
);
router.post('/auth/link', auth.verifyLink);
router.post('/auth/sign-out', signedIn, auth.signOut);

export default router;
