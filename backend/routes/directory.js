import * as directory from '../controllers/directoryController.js';
import { clients, signedIn } from '../middleware/access.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.addSearch('/lawyers', signedIn, directory.search);
router.get('/lawyers/:id', signedIn, directory.profile);
router.get('/lawyers/:id/reviews', signedIn, directory.reviews);
router.get('/lawyers/:id/slots', signedIn, directory.slots);
router.addSearch('/cities', signedIn, directory.cities);
router.addSearch('/languages', signedIn, directory.languages);
router.get('/me/saved-lawyers', clients, directory.saved);
router.put('/me/saved-lawyers/:id', clients, directory.save);
router.delete('/me/saved-lawyers/:id', clients, directory.unsave);
router.post('/practice-areas/suggest', signedIn, directory.practiceAreas);

export default router;
