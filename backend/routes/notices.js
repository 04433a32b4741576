import * as notices from '../controllers/noticeController.js';
import { members } from '../middleware/access.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/notices', members, notices.list);
router.get('/notices/unread', members, notices.unread);
router.post('/notices/read', members, notices.read);
router.get('/me/notice-settings', members, notices.showSettings);
router.patch('/me/notice-settings', members, notices.updateSettings);
router.put('/me/phone', members, notices.savePhone);
// A report proves itself by naming a phone's random id, which only the gateway was given.
router.post('/push/feedback', notices.takePushFeedback);

export default router;
