import * as directory from '../controllers/directoryController.js';
import { signedIn } from '../middleware/access.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/lawyers', signedIn, directory.search);
router.post('/lawyers/query', signedIn, directory.search);
router.get('/lawyers/:id', signedIn, directory.profile);
router.get('/lawyers/:id/reviews', signedIn, directory.reviews);
router.get('/lawyers/:id/slots', signedIn, directory.slots);
router.get('/cities', signedIn, directory.cities);
router.post('/cities/query', signedIn, directory.cities);

export default router;
