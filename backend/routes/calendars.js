import * as calendars from '../controllers/calendarController.js';
import { clientsAndLawyers } from '../middleware/access.js';
import { limit } from '../middleware/rateLimit.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/me/calendar-feed', clientsAndLawyers, calendars.showFeed);
router.post('/me/calendar-feed', clientsAndLawyers, calendars.renewFeed);
router.delete('/me/calendar-feed', clientsAndLawyers, calendars.revokeFeed);
router.get('/calendars/:token.ics', calendars.admitByToken, limit('feedReads'), calendars.sendFeed);

export default router;
