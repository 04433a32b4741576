import { checkHealth } from '../services/operations/deploymentService.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/health/live', (req, res) => res.json({ status: 'alive' }));
router.get('/health', async (req, res) => res.json(await checkHealth(req.context)));

export default router;
