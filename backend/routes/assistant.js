import * as assistant from '../controllers/assistantController.js';
import { verifiedLawyers } from '../middleware/access.js';
import { readJson } from '../middleware/json.js';
import { queued } from '../middleware/queue.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.use('/assistant', verifiedLawyers);
router.get('/assistant/allowance', assistant.allowance);
router.get('/assistant/sessions', assistant.list);
router.post('/assistant/sessions', readJson, assistant.create);
router.get('/assistant/sessions/:id', assistant.show);
router.patch('/assistant/sessions/:id', readJson, assistant.rename);
router.delete('/assistant/sessions/:id', assistant.remove);
router.get('/assistant/sessions/:id/turns', assistant.turns);
router.post('/assistant/sessions/:id/turns', readJson, assistant.ask);
router.post('/assistant/turns/:id/stop', assistant.stop);
router.patch('/assistant/turns/:id', queued('citeChecks', readJson, assistant.edit));

export default router;
